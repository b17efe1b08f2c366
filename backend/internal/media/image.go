// Package media decodes, resizes and analyses images.
package media

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

// MaxPixelCount is the size of the largest image that DecodeImage accepts.
const MaxPixelCount = 50_000_000

const jpegQuality = 85

var (
	// ErrInvalidImage reports data that is not a complete image in a supported format.
	ErrInvalidImage = errors.New("invalid image")
	// ErrImageTooLarge reports an image of more than MaxPixelCount pixels.
	ErrImageTooLarge = errors.New("image too large")
)

// DecodeImage decodes a JPEG, PNG, GIF, WebP, BMP or TIFF file and applies its EXIF orientation.
// It returns ErrInvalidImage, or ErrImageTooLarge before allocating any pixels.
func DecodeImage(data []byte) (image.Image, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	if config.Width <= 0 || config.Height <= 0 {
		return nil, fmt.Errorf("%w: %d x %d pixels", ErrInvalidImage, config.Width, config.Height)
	}
	if config.Width > MaxPixelCount/config.Height {
		return nil, fmt.Errorf("%w: %d x %d exceeds %d pixels", ErrImageTooLarge, config.Width, config.Height, MaxPixelCount)
	}
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	return decoded, nil
}

// FitImage scales source down until neither edge exceeds maxEdge pixels. It never enlarges.
func FitImage(source image.Image, maxEdge int) image.Image {
	return imaging.Fit(source, maxEdge, maxEdge, imaging.CatmullRom)
}

// EncodeJPEG encodes source without metadata. Transparent pixels become white.
func EncodeJPEG(source image.Image) ([]byte, error) {
	background := imaging.New(source.Bounds().Dx(), source.Bounds().Dy(), color.White)
	var buffer bytes.Buffer
	opaque := imaging.Overlay(background, source, image.Point{}, 1)
	if err := imaging.Encode(&buffer, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
