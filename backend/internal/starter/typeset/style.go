package typeset

import (
	_ "embed"
	"image/color"
)

// Lengths are in points. A page is about as wide as a phone's screen, so it is shown near full size.
const (
	pageWidth    = 340.0
	pageHeight   = 554.0
	pageMargin   = 26.0
	columnWidth  = pageWidth - 2*pageMargin
	columnBottom = pageHeight - 38
	footerTop    = pageHeight - 30

	coverSize         = 96.0
	coverCornerRadius = 8.0
	coverGap          = 14.0
	bulletRadius      = 1.6
	captionGap        = 3.0
)

const (
	headingFamily = "Poppins"
	bodyFamily    = "PTSerif"
)

// Both fonts are under the SIL Open Font License, whose text is beside each file.
var (
	//go:embed fonts/Poppins-SemiBold.ttf
	headingFont []byte
	//go:embed fonts/PTSerif-Regular.ttf
	bodyFont []byte
)

var (
	paperColor   = color.RGBA{R: 0xFB, G: 0xF6, B: 0xE9, A: 0xFF}
	bodyColor    = color.RGBA{R: 0x2E, G: 0x26, B: 0x20, A: 0xFF}
	mutedColor   = color.RGBA{R: 0x66, G: 0x59, B: 0x4B, A: 0xFF}
	dividerColor = color.RGBA{R: 0xDD, G: 0xD1, B: 0xB6, A: 0xFF}
)

type textStyle struct {
	family      string
	size        float64
	lineHeight  float64
	color       color.RGBA
	indent      float64
	spaceBefore float64
	spaceAfter  float64
	// alignment is an fpdf alignment string. Empty means left.
	alignment string
}

type styleSheet struct {
	title   textStyle
	summary textStyle
	footer  textStyle
	blocks  map[BlockKind]textStyle
}

func newStyleSheet(headingColor color.RGBA) styleSheet {
	const coverIndent = coverSize + coverGap
	return styleSheet{
		title:   textStyle{family: headingFamily, size: 19, lineHeight: 22, color: headingColor, indent: coverIndent, spaceAfter: 4},
		summary: textStyle{family: bodyFamily, size: 9.5, lineHeight: 12.5, color: mutedColor, indent: coverIndent},
		footer:  textStyle{family: headingFamily, size: 7, lineHeight: 16, color: mutedColor},
		blocks: map[BlockKind]textStyle{
			Heading:   {family: headingFamily, size: 13.5, lineHeight: 18, color: headingColor, spaceBefore: 7, spaceAfter: 3},
			Paragraph: {family: bodyFamily, size: 10.25, lineHeight: 13.5, color: bodyColor, spaceAfter: 6},
			ListItem:  {family: bodyFamily, size: 10.25, lineHeight: 13.5, color: bodyColor, indent: 12, spaceAfter: 5},
			Figure:    {family: bodyFamily, size: 8.5, lineHeight: 11.5, color: mutedColor, spaceBefore: 2, spaceAfter: 7, alignment: "C"},
		},
	}
}
