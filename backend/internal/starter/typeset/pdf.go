package typeset

import (
	"bytes"
	"fmt"
	"image/color"
	"io/fs"
	"path"
	"strconv"
	"strings"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

// documentDate replaces the current time in the PDF's metadata, which keeps the output deterministic.
var documentDate = time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC)

// Options holds the inputs of [RenderPDF] that the Markdown source lacks.
type Options struct {
	// Language is the ISO 639-1 code of the text.
	Language     string
	HeadingColor color.RGBA
	// Images holds the cover and the figures, as JPEG or PNG files of different pixel widths.
	// fpdf orders images by width alone, so equal widths would make the output vary between calls.
	Images fs.FS
	// CoverPath is the path of a square image in Images.
	CoverPath string
}

// RenderPDF typesets document. Equal arguments give equal bytes.
// It returns an error when an image is missing or malformed.
func RenderPDF(document Document, options Options) ([]byte, error) {
	pdf := fpdf.NewCustom(&fpdf.InitType{UnitStr: fpdf.UnitPoint, Size: fpdf.SizeType{Wd: pageWidth, Ht: pageHeight}})
	pdf.SetCatalogSort(true)
	pdf.SetCreationDate(documentDate)
	pdf.SetModificationDate(documentDate)
	pdf.SetTitle(document.Title, true)
	pdf.SetLang(options.Language)
	// fpdf writes into the font's bytes while it builds a subset, so each document gets a copy.
	pdf.AddUTF8FontFromBytes(headingFamily, "", bytes.Clone(headingFont))
	pdf.AddUTF8FontFromBytes(bodyFamily, "", bytes.Clone(bodyFont))
	pdf.SetMargins(pageMargin, pageMargin, pageMargin)
	pdf.SetCellMargin(0)
	pdf.SetAutoPageBreak(true, pageHeight-columnBottom)

	writer := pageWriter{pdf: pdf, options: options, styles: newStyleSheet(options.HeadingColor)}
	pdf.SetHeaderFunc(writer.drawBackground)
	pdf.SetFooterFunc(func() { writer.drawFooter(document.Title) })
	pdf.AddPage()
	writer.drawTitle(document)
	writer.drawBlocks(document.Blocks)

	var output bytes.Buffer
	if err := pdf.Output(&output); err != nil {
		return nil, fmt.Errorf("render %q: %w", document.Title, err)
	}
	return output.Bytes(), nil
}

// pageWriter draws on pdf, which retains the first error and returns it from Output.
type pageWriter struct {
	pdf     *fpdf.Fpdf
	options Options
	styles  styleSheet
}

func (w pageWriter) drawBackground() {
	w.pdf.SetFillColor(splitChannels(paperColor))
	w.pdf.Rect(0, 0, pageWidth, pageHeight, "F")
}

func (w pageWriter) drawFooter(title string) {
	w.pdf.SetDrawColor(splitChannels(dividerColor))
	w.pdf.Line(pageMargin, footerTop, pageWidth-pageMargin, footerTop)
	w.pdf.SetY(footerTop)
	w.drawText("Quibble · "+title, w.styles.footer)

	numberStyle := w.styles.footer
	numberStyle.alignment = "R"
	w.pdf.SetY(footerTop)
	w.drawText(strconv.Itoa(w.pdf.PageNo()), numberStyle)
}

// drawTitle draws the cover with the title and the summary beside it.
func (w pageWriter) drawTitle(document Document) {
	w.pdf.ClipRoundedRect(pageMargin, pageMargin, coverSize, coverSize, coverCornerRadius, false)
	w.drawImage(w.options.CoverPath, coverSize)
	w.pdf.ClipEnd()
	coverBottom := w.pdf.GetY()

	w.pdf.SetY(pageMargin)
	w.drawText(document.Title, w.styles.title)
	w.drawText(document.Summary, w.styles.summary)
	w.pdf.SetY(max(coverBottom, w.pdf.GetY()) + coverGap/2)
}

func (w pageWriter) drawBlocks(blocks []Block) {
	for index, block := range blocks {
		style := w.styles.blocks[block.Kind]
		requiredHeight := w.measureBlock(block)
		if block.Kind == Heading && index+1 < len(blocks) {
			requiredHeight += style.spaceAfter + w.measureBlock(blocks[index+1])
		}
		if w.pdf.GetY()+requiredHeight > columnBottom {
			w.pdf.AddPage()
		} else {
			w.pdf.Ln(style.spaceBefore)
		}

		if block.Kind == Figure {
			w.drawImage(block.ImagePath, columnWidth)
			w.pdf.Ln(captionGap)
		}
		if block.Kind == ListItem {
			w.pdf.SetFillColor(splitChannels(w.options.HeadingColor))
			w.pdf.Circle(pageMargin+2*bulletRadius, w.pdf.GetY()+style.lineHeight/2, bulletRadius, "F")
		}
		w.drawText(block.Text, style)
	}
}

// measureBlock returns the height of block, including the space before it.
func (w pageWriter) measureBlock(block Block) float64 {
	style := w.styles.blocks[block.Kind]
	height := style.spaceBefore + float64(len(w.wrapText(block.Text, style)))*style.lineHeight
	if block.Kind == Figure {
		height += columnWidth*w.registerImage(block.ImagePath) + captionGap
	}
	return height
}

func (w pageWriter) drawText(content string, style textStyle) {
	w.pdf.SetTextColor(splitChannels(style.color))
	for _, line := range w.wrapText(content, style) {
		w.pdf.SetX(pageMargin + style.indent)
		w.pdf.CellFormat(columnWidth-style.indent, style.lineHeight, line, "", 1, style.alignment, false, 0, "")
	}
	w.pdf.Ln(style.spaceAfter)
}

// wrapText selects the font of style and splits content into lines that fit the column.
// Unlike fpdf's SplitText, it does not break at the no-break spaces of French punctuation.
func (w pageWriter) wrapText(content string, style textStyle) []string {
	w.pdf.SetFont(style.family, "", style.size)
	words := strings.Split(content, " ")
	lines := []string{words[0]}
	for _, word := range words[1:] {
		extendedLine := lines[len(lines)-1] + " " + word
		if w.pdf.GetStringWidth(extendedLine) <= columnWidth-style.indent {
			lines[len(lines)-1] = extendedLine
		} else {
			lines = append(lines, word)
		}
	}
	return lines
}

// drawImage draws an image at the left margin and moves the cursor below it.
func (w pageWriter) drawImage(imagePath string, width float64) {
	height := width * w.registerImage(imagePath)
	w.pdf.ImageOptions(imagePath, pageMargin, 0, width, height, true, fpdf.ImageOptions{}, 0, "")
}

// registerImage adds an image to the PDF unless it is there, and returns its ratio of height to width.
func (w pageWriter) registerImage(imagePath string) float64 {
	content, err := fs.ReadFile(w.options.Images, imagePath)
	if err != nil {
		w.pdf.SetError(err)
		return 0
	}
	imageOptions := fpdf.ImageOptions{ImageType: strings.TrimPrefix(path.Ext(imagePath), ".")}
	info := w.pdf.RegisterImageOptionsReader(imagePath, imageOptions, bytes.NewReader(content))
	if w.pdf.Err() {
		return 0
	}
	return info.Height() / info.Width()
}

func splitChannels(value color.RGBA) (red, green, blue int) {
	return int(value.R), int(value.G), int(value.B)
}
