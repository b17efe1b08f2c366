package pdf

import (
	"errors"
	"math"
	"regexp"

	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"

	"quibble/backend/internal/layout"
)

var (
	boldFontName   = regexp.MustCompile(`(?i:bold|bld|black|heavy|demi)|-Bd|[a-z]BI?$`)
	italicFontName = regexp.MustCompile(`(?i:italic|oblique|kursiv)|[a-z-]It$`)
	// subsetTag is the prefix that tells the embedded subsets of one font apart.
	subsetTag = regexp.MustCompile(`^[A-Z]{6}\+`)
)

// textStyle is what consecutive words in one font on one line have in common.
type textStyle struct {
	rawFontName string
	fontBox     layout.Box
	font        layout.Font
	baseline    float32
	isRotated   bool
}

// buildWord takes only the horizontal extent from fontBox, since some fonts declare a height of over 5 em.
func (s textStyle) buildWord(text string, fontBox layout.Box) layout.Word {
	word := layout.Word{Text: text, Box: fontBox, Font: s.font, IsRotated: s.isRotated}
	if !s.isRotated {
		word.Box = layout.NewTextBox(fontBox.Left, fontBox.Right, s.baseline, s.font.Size)
	}
	return word
}

// buildFont applies the text matrix, which scales nominalSize and can slant an upright font into an italic one.
func buildFont(name string, nominalSize float64, matrix structs.FPDF_FS_MATRIX) layout.Font {
	const minItalicSlant = 0.1
	area := math.Abs(float64(matrix.A*matrix.D - matrix.B*matrix.C))
	shear := math.Abs(float64(matrix.A*matrix.C + matrix.B*matrix.D))
	return layout.Font{
		Name:     subsetTag.ReplaceAllString(name, ""),
		Size:     float32(math.Abs(nominalSize) * area / math.Hypot(float64(matrix.A), float64(matrix.B))),
		IsBold:   boldFontName.MatchString(name),
		IsItalic: italicFontName.MatchString(name) || shear > minItalicSlant*area,
	}
}

// updateStyle sets r.style to that of the character at index, whose word occupies fontBox.
func (r *textReader) updateStyle(index int, fontBox layout.Box) error {
	// FPDFText_GetFontInfo fails for a font without a name, which is valid.
	var fontName string
	if info, err := r.instance.FPDFText_GetFontInfo(&requests.FPDFText_GetFontInfo{TextPage: r.textPage, Index: index}); err == nil {
		fontName = info.FontName
	}
	if fontName == r.style.rawFontName && fontBox.Top == r.style.fontBox.Top && fontBox.Bottom == r.style.fontBox.Bottom {
		return nil
	}

	size, sizeErr := r.instance.FPDFText_GetFontSize(&requests.FPDFText_GetFontSize{TextPage: r.textPage, Index: index})
	result, matrixErr := r.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: r.textPage, Index: index})
	origin, originErr := r.instance.FPDFText_GetCharOrigin(&requests.FPDFText_GetCharOrigin{TextPage: r.textPage, Index: index})
	if err := errors.Join(sizeErr, matrixErr, originErr); err != nil {
		return err
	}
	matrix := result.Matrix
	direction := r.transform.mapVector(matrix.A*float32(size.FontSize), matrix.B*float32(size.FontSize))
	r.style = textStyle{
		rawFontName: fontName,
		fontBox:     fontBox,
		font:        buildFont(fontName, size.FontSize, matrix),
		baseline:    r.transform.origin.y + r.transform.mapVector(float32(origin.X), float32(origin.Y)).y,
		isRotated:   direction.x < max(direction.y, -direction.y),
	}
	return nil
}
