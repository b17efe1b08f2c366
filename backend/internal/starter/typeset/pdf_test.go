package typeset_test

import (
	"io/fs"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/starter/typeset"
)

func TestRenderPDFFailsForAMissingImage(t *testing.T) {
	t.Parallel()
	options := typeset.Options{Images: fstest.MapFS{}, CoverPath: "cover.jpg"}

	_, err := typeset.RenderPDF(typeset.Document{Title: "Nim rules"}, options)

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestRenderPDFFailsForAMalformedImage(t *testing.T) {
	t.Parallel()
	images := fstest.MapFS{"cover.jpg": {Data: []byte("not an image")}}

	_, err := typeset.RenderPDF(typeset.Document{Title: "Nim rules"}, typeset.Options{Images: images, CoverPath: "cover.jpg"})

	assert.ErrorContains(t, err, "invalid JPEG")
}
