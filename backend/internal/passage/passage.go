// Package passage defines the extracted text of a rulebook, which layout produces and retrieval indexes.
package passage

import "strings"

// Document is the text of one PDF.
type Document struct {
	// Language is an ISO 639-1 code.
	Language  string `json:"language"`
	PageCount int    `json:"pageCount"`
	// Passages are in reading order.
	Passages []Passage `json:"passages"`
}

// Kind is the typographic role of a passage.
type Kind string

// The kinds of passage. Headings are not passages: they appear in Section and ParentSection.
const (
	KindParagraph Kind = "paragraph"
	KindListItem  Kind = "listItem"
	KindTableRow  Kind = "tableRow"
	// KindCaption is text outside the body: a figure label, text on a pictured component or small print.
	KindCaption Kind = "caption"
)

// Passage is a paragraph, list item, table row or caption on one page.
// A paragraph that spans two pages is split at a sentence boundary.
type Passage struct {
	// Page is the 1-based page of the PDF.
	Page int `json:"page"`
	// Section is the nearest preceding heading, or empty before the first heading.
	Section string `json:"section,omitempty"`
	// ParentSection is the heading one level above Section, or empty at the top level.
	ParentSection string `json:"parentSection,omitempty"`
	Kind          Kind   `json:"kind"`
	// Marker is the bullet or number of a list item, such as "•", "3." or "702.19b". Sentences exclude it.
	Marker    string     `json:"marker,omitempty"`
	Sentences []Sentence `json:"sentences"`
}

// Text returns the sentences joined by spaces.
func (p Passage) Text() string {
	texts := make([]string, len(p.Sentences))
	for index, sentence := range p.Sentences {
		texts[index] = sentence.Text
	}
	return strings.Join(texts, " ")
}

// Sentence is the unit that an answer quotes and highlights.
type Sentence struct {
	Text string `json:"text"`
	// Rects has one rectangle for each line that the sentence occupies on its passage's page.
	Rects []Rect `json:"rects"`
	// IsAside is true for text in italics or smaller than the body, as examples, notes and story text usually are.
	IsAside bool `json:"isAside,omitempty"`
}

// Rect is a rectangle in fractions of the rendered page, from its top left corner.
type Rect struct {
	X      float32 `json:"x"`
	Y      float32 `json:"y"`
	Width  float32 `json:"width"`
	Height float32 `json:"height"`
}
