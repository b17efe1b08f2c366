package media_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/media"
)

var (
	red   = color.NRGBA{R: 0xC8, G: 0x28, B: 0x28, A: 0xFF}
	green = color.NRGBA{R: 0x1E, G: 0x78, B: 0x50, A: 0xFF}
	grey  = color.NRGBA{R: 0x80, G: 0x80, B: 0x80, A: 0xFF}
)

func buildStripedImage(background, stripe color.Color, stripePercent int) image.Image {
	return imaging.Paste(imaging.New(100, 100, background), imaging.New(100, stripePercent, stripe), image.Point{})
}

func TestExtractThemeColor(t *testing.T) {
	tests := map[string]struct {
		source   image.Image
		expected string
	}{
		"picks the larger of two colours instead of their mean": {buildStripedImage(green, red, 35), "#1E7850"},
		"prefers a colour to a white background":                {buildStripedImage(color.White, red, 15), "#C82828"},
		"prefers a colour to a black background":                {buildStripedImage(color.Black, green, 15), "#1E7850"},
		"ignores transparent pixels":                            {buildStripedImage(color.Transparent, grey, 10), "#808080"},
		"gives white for a fully transparent image":             {imaging.New(1, 1, color.Transparent), "#FFFFFF"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, media.ExtractThemeColor(test.source))
		})
	}
}

func TestDecodeImageRefusesTooManyPixelsFromTheHeader(t *testing.T) {
	headerOfHugeGIF := []byte("GIF89a\xff\xff\xff\xff\x00\x00\x00")

	_, err := media.DecodeImage(headerOfHugeGIF)

	assert.ErrorIs(t, err, media.ErrImageTooLarge)
}

func TestDecodeImageRefusesATruncatedFile(t *testing.T) {
	data, err := media.EncodeJPEG(buildStripedImage(green, red, 35))
	require.NoError(t, err)

	_, err = media.DecodeImage(data[:len(data)-100])

	assert.ErrorIs(t, err, media.ErrInvalidImage)
}

func TestFitImageKeepsTheAspectRatio(t *testing.T) {
	assert.Equal(t, image.Pt(50, 25), media.FitImage(imaging.New(200, 100, red), 50).Bounds().Size())
}

func TestFitImageNeverEnlarges(t *testing.T) {
	assert.Equal(t, image.Pt(20, 10), media.FitImage(imaging.New(20, 10, red), 50).Bounds().Size())
}

func TestEncodeJPEGMakesTransparentPixelsWhite(t *testing.T) {
	data, err := media.EncodeJPEG(imaging.New(8, 8, color.Transparent))
	require.NoError(t, err)

	decoded, err := media.DecodeImage(data)

	require.NoError(t, err)
	assert.Equal(t, color.Gray{Y: 0xFF}, color.GrayModel.Convert(decoded.At(4, 4)))
}

func BenchmarkExtractThemeColor(b *testing.B) {
	source := imaging.Resize(buildStripedImage(green, red, 35), 1024, 1024, imaging.Linear)
	for b.Loop() {
		media.ExtractThemeColor(source)
	}
}
