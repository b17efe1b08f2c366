package pdf

import (
	"fmt"
	"slices"
	"unicode"
	"unicode/utf16"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"quibble/backend/internal/layout"
)

const (
	// maxPageCharacterCount is about ten times the text of a dense rulebook page.
	maxPageCharacterCount = 100_000
	// lineEndHyphen is how PDFium reports a hyphen at the end of a line. No line break follows it.
	lineEndHyphen = 0x0002
)

// textReader reads the words of one page. A WebAssembly call is the main cost, so it measures
// the first and last character of each word instead of all of them.
type textReader struct {
	instance  pdfium.Pdfium
	textPage  references.FPDF_TEXTPAGE
	transform pageTransform
	// codeUnits has the UTF-16 code unit of each PDFium character index.
	codeUnits []uint16
	style     textStyle
	words     []layout.Word
}

func readPage(instance pdfium.Pdfium, page requests.Page) (layout.Page, error) {
	size, err := instance.GetPageSize(&requests.GetPageSize{Page: page})
	if err != nil {
		return layout.Page{}, err
	}
	width, height := float32(size.Width), float32(size.Height)
	transform, err := measureTransform(instance, page, width, height)
	if err != nil {
		return layout.Page{}, err
	}
	loaded, err := instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return layout.Page{}, err
	}
	reader := textReader{instance: instance, textPage: loaded.TextPage, transform: transform}
	if err := reader.readCodeUnits(); err != nil {
		return layout.Page{}, err
	}
	if err := reader.readWords(); err != nil {
		return layout.Page{}, err
	}
	_, err = instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return layout.Page{Width: width, Height: height, Words: reader.words}, err
}

func (r *textReader) readCodeUnits() error {
	total, err := r.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: r.textPage})
	if err != nil {
		return err
	}
	if total.Count > maxPageCharacterCount {
		return fmt.Errorf("page has %d characters, limit is %d", total.Count, maxPageCharacterCount)
	}
	for index := range total.Count {
		character, err := r.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: r.textPage, Index: index})
		if err != nil {
			return err
		}
		r.codeUnits = append(r.codeUnits, uint16(min(character.Unicode, unicode.ReplacementChar)))
	}
	return nil
}

func (r *textReader) readWords() error {
	start := 0
	for index, codeUnit := range r.codeUnits {
		end := index
		if codeUnit == lineEndHyphen {
			r.codeUnits[index] = '-'
			end++
		} else if !unicode.IsSpace(rune(codeUnit)) {
			continue
		}
		if err := r.appendWord(start, end); err != nil {
			return err
		}
		start = index + 1
	}
	return r.appendWord(start, len(r.codeUnits))
}

// appendWord adds the characters from start up to end as one word, or as several when PDFium put
// no space between characters that are far apart.
func (r *textReader) appendWord(start, end int) error {
	if start == end {
		return nil
	}
	firstBox, err := r.readBox(start)
	if err != nil {
		return err
	}
	lastBox, err := r.readBox(end - 1)
	if err != nil {
		return err
	}
	if !areAdjacent(firstBox, lastBox, end-start-2) {
		return r.appendSplitWord(start, end, firstBox)
	}
	return r.appendMeasuredWord(start, end, firstBox.Union(lastBox))
}

func (r *textReader) appendSplitWord(start, end int, wordBox layout.Box) error {
	previousBox := wordBox
	for index := start + 1; index < end; index++ {
		box, err := r.readBox(index)
		if err != nil {
			return err
		}
		if !areAdjacent(previousBox, box, 0) {
			if err := r.appendMeasuredWord(start, index, wordBox); err != nil {
				return err
			}
			start, wordBox = index, box
		}
		previousBox, wordBox = box, wordBox.Union(box)
	}
	return r.appendMeasuredWord(start, end, wordBox)
}

// areAdjacent reports whether two characters can be in one word with betweenCount characters between them.
func areAdjacent(first, last layout.Box, betweenCount int) bool {
	maxGap := max(first.Height(), last.Height()) * 0.6 * float32(max(betweenCount, 0)+1)
	return first == last || first.SharesRow(last) && last.Right >= first.Left && last.Left-first.Right <= maxGap
}

func (r *textReader) appendMeasuredWord(start, end int, fontBox layout.Box) error {
	if err := r.updateStyle(r.selectStyleIndex(start, end), fontBox); err != nil {
		return err
	}
	r.words = append(r.words, r.style.buildWord(string(utf16.Decode(r.codeUnits[start:end])), fontBox))
	return nil
}

// selectStyleIndex returns the character that stands for the font of a word. That is its first lowercase
// letter, since a drop cap, the initial of small capitals and punctuation often have another font.
func (r *textReader) selectStyleIndex(start, end int) int {
	for _, isPreferred := range []func(rune) bool{unicode.IsLower, unicode.IsLetter} {
		if offset := slices.IndexFunc(r.codeUnits[start:end], func(codeUnit uint16) bool { return isPreferred(rune(codeUnit)) }); offset >= 0 {
			return start + offset
		}
	}
	return start
}

func (r *textReader) readBox(index int) (layout.Box, error) {
	result, err := r.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: r.textPage, Index: index})
	if err != nil {
		return layout.Box{}, err
	}
	return r.transform.mapRect(result.Rect), nil
}
