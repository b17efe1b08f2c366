package ocr

import (
	"bytes"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/PuerkitoBio/goquery"

	"quibble/backend/internal/layout"
)

// minLineConfidence is the mean word confidence, of 100, below which a line is a misread picture.
const minLineConfidence = 60

// parseHOCR converts Tesseract's hOCR output to words on a page that is pageWidth points wide.
func parseHOCR(output []byte, pageWidth float32) ([]layout.Word, error) {
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(output))
	if err != nil {
		return nil, fmt.Errorf("parse hOCR: %w", err)
	}
	scale := pageWidth / max(readProperty(document.Find(".ocr_page"), "bbox")[2], 1)
	var words []layout.Word
	for _, line := range document.Find(".ocr_par > span").EachIter() {
		words = append(words, parseLine(line, scale)...)
	}
	equalizeBodySize(words)
	return words, nil
}

func parseLine(line *goquery.Selection, scale float32) []layout.Word {
	lineBox, slopeAndOffset := readProperty(line, "bbox"), readProperty(line, "baseline")
	baseline := lineBox[3] + slopeAndOffset[1] + slopeAndOffset[0]*(lineBox[2]-lineBox[0])/2
	font := layout.Font{Size: readProperty(line, "x_size")[0] * scale}

	var words []layout.Word
	var confidenceSum float32
	for _, word := range line.Find(".ocrx_word").EachIter() {
		// Table rules are recognized as vertical bars.
		text := strings.Trim(word.Text(), "| \n")
		if text == "" {
			continue
		}
		box := readProperty(word, "bbox")
		words = append(words, layout.Word{Text: text, Font: font, Box: layout.NewTextBox(box[0]*scale, box[2]*scale, baseline*scale, font.Size)})
		confidenceSum += readProperty(word, "x_wconf")[0]
	}
	if confidenceSum < minLineConfidence*float32(len(words)) {
		return nil
	}
	return words
}

// readProperty returns the values of name in a title such as "bbox 0 0 90 20; x_size 18". Absent values are 0.
func readProperty(element *goquery.Selection, name string) (values [4]float32) {
	for property := range strings.SplitSeq(element.AttrOr("title", ""), ";") {
		fields := strings.Fields(property)
		if len(fields) == 0 || fields[0] != name {
			continue
		}
		for index, field := range fields[1:min(len(fields), len(values)+1)] {
			if value, err := strconv.ParseFloat(field, 32); err == nil {
				values[index] = float32(value)
			}
		}
	}
	return values
}

// equalizeBodySize gives the median size to all words near it, since Tesseract's estimate varies from line to line.
func equalizeBodySize(words []layout.Word) {
	if len(words) == 0 {
		return
	}
	sizes := make([]float32, len(words))
	for index, word := range words {
		sizes[index] = word.Font.Size
	}
	slices.Sort(sizes)
	median := sizes[len(sizes)/2]
	for index, word := range words {
		if word.Font.Size > 0.75*median && word.Font.Size < 1.25*median {
			words[index].Font.Size = median
		}
	}
}
