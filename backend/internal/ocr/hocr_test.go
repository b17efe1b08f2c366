package ocr

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/testsupport"
)

const samplePage = `<div class="ocr_page" title="bbox 0 0 1000 1400"><p class="ocr_par">
<span title="bbox 100 200 400 220; baseline 0 -4; x_size 20">
<span class="ocrx_word" title="bbox 100 200 200 220; x_wconf 96">Draw</span>
<span class="ocrx_word" title="bbox 208 200 400 220; x_wconf 91">cards.</span></span>
<span title="bbox 100 600 400 620; baseline 0 -4; x_size 20">
<span class="ocrx_word" title="bbox 100 600 200 620; x_wconf 12">wvv</span></span></p></div>`

func TestWordsAreScaledToThePageWidth(t *testing.T) {
	t.Parallel()

	words, err := parseHOCR([]byte(samplePage), 500)

	require.NoError(t, err)
	assert.Equal(t, layout.Word{Text: "Draw", Font: layout.Font{Size: 10}, Box: layout.NewTextBox(50, 100, 108, 10)}, words[0])
}

func TestLineWithLowConfidenceIsDropped(t *testing.T) {
	t.Parallel()

	words, err := parseHOCR([]byte(samplePage), 500)

	require.NoError(t, err)
	assert.Len(t, words, 2)
}

func FuzzAnyOutputGivesAStorableDocument(f *testing.F) {
	f.Add([]byte(samplePage))

	f.Fuzz(func(t *testing.T, output []byte) {
		words, err := parseHOCR(output, 500)
		if err != nil {
			t.Skip()
		}

		testsupport.RequireStorable(t, layout.Analyze([]layout.Page{{Width: 500, Height: 700, Words: words}}))
	})
}
