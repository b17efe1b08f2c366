package layout_test

import (
	"slices"
	"strings"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/passage"
)

var (
	bodyFont    = layout.Font{Name: "Serif", Size: 10}
	boldFont    = layout.Font{Name: "Serif-Bold", Size: 10, IsBold: true}
	italicFont  = layout.Font{Name: "Serif-Italic", Size: 10, IsItalic: true}
	titleFont   = layout.Font{Name: "Sans", Size: 16}
	captionFont = layout.Font{Name: "Sans", Size: 8}
)

// typesetText lays out lines from baseline down. Every character is half an em wide.
func typesetText(left, baseline float32, font layout.Font, lines ...string) []layout.Word {
	var words []layout.Word
	for _, line := range lines {
		x := left
		for text := range strings.SplitSeq(line, " ") {
			right := x + float32(len([]rune(text)))*font.Size/2
			if text != "" {
				words = append(words, layout.Word{Text: text, Font: font, Box: layout.NewTextBox(x, right, baseline, font.Size)})
			}
			x = right + font.Size/2
		}
		baseline += 1.2 * font.Size
	}
	return words
}

// buildPage returns a page of 600 by 800 points whose content order is that of frames.
func buildPage(frames ...[]layout.Word) layout.Page {
	return layout.Page{Width: 600, Height: 800, Words: slices.Concat(frames...)}
}

func analyzeFrames(frames ...[]layout.Word) []passage.Passage {
	return layout.Analyze([]layout.Page{buildPage(frames...)}).Passages
}

func analyzeLines(lines ...string) []passage.Passage {
	return analyzeFrames(typesetText(60, 200, bodyFont, lines...))
}

func mapPassages[Value any](passages []passage.Passage, convert func(passage.Passage) Value) []Value {
	values := make([]Value, len(passages))
	for index, current := range passages {
		values[index] = convert(current)
	}
	return values
}

func listTexts(passages []passage.Passage) []string {
	return mapPassages(passages, passage.Passage.Text)
}

func listKinds(passages []passage.Passage) []passage.Kind {
	return mapPassages(passages, func(current passage.Passage) passage.Kind { return current.Kind })
}

func listSections(passages []passage.Passage) []string {
	return mapPassages(passages, func(current passage.Passage) string { return current.ParentSection + "/" + current.Section })
}
