package retrieval

import (
	"strings"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval/analysis"
)

// The memory of a collection for each of its parts, fitted to the heap size of real rulebooks.
const (
	bytesPerSentence = 280
	bytesPerTextByte = 4
	bytesPerTerm     = 380
)

// Collection is the index of a game's rulebooks in one language. Callers must not modify it.
type Collection struct {
	// Language is an ISO 639-1 code.
	Language  string
	Lexicon   *analysis.Lexicon
	Rulebooks []*Rulebook
	// Sections and Sentences are in reading order, rulebook by rulebook.
	Sections  []*Section
	Sentences []*Sentence

	passageCount int
	headings     []*Heading
	vocabulary   *vocabulary
	copiedShares map[rulebookPair]float64
}

// Heading is the title of a section, or the label that opens a passage.
type Heading struct {
	Text string
	Cues analysis.Cues

	id    int
	terms []occurrence
}

// Section is a run of passages under one heading.
type Section struct {
	Rulebook *Rulebook
	// Heading and ParentHeading have empty text where the rulebook has none.
	Heading       *Heading
	ParentHeading *Heading
	Passages      []*Passage

	id int
}

// Passage is an indexed paragraph, list item, table row or caption.
type Passage struct {
	Section   *Section
	Page      int
	Kind      passage.Kind
	Marker    string
	Sentences []*Sentence

	id int
	// introduction is the sentence that leads into the list of which the passage is an item, or nil.
	introduction *Sentence
}

// Sentence is an indexed sentence.
type Sentence struct {
	*passage.Sentence
	// ID is the index in Collection.Sentences.
	ID      int
	Passage *Passage
	Cues    analysis.Cues
	// IsExample reports whether the sentence illustrates a rule rather than stating it.
	IsExample bool
	WordCount int

	// terms lists the sentence's tokens in order, then its phrases.
	terms      []occurrence
	tokenCount int
	// label is the passage's latest lead-in that ends in a colon, as in "Steel: pays for buildings".
	label *Heading
}

// occurrence is a term at a token position of a sentence or heading.
type occurrence struct {
	termID   int32
	position uint16
	class    analysis.WordClass
	roles    analysis.Roles
}

// PageCount returns the number of pages of all rulebooks of the collection.
func (c *Collection) PageCount() int {
	pageCount := 0
	for _, rulebook := range c.Rulebooks {
		pageCount += rulebook.Document.PageCount
	}
	return pageCount
}

// GetNeighbor returns the sentence at offset from sentence, or nil if that is outside the sentence's section.
func (c *Collection) GetNeighbor(sentence *Sentence, offset int) *Sentence {
	id := sentence.ID + offset
	if id < 0 || id >= len(c.Sentences) || c.Sentences[id].Passage.Section != sentence.Passage.Section {
		return nil
	}
	return c.Sentences[id]
}

func (c *Collection) estimateByteSize() int {
	byteSize := bytesPerTerm * len(c.vocabulary.terms)
	for _, sentence := range c.Sentences {
		byteSize += bytesPerSentence + bytesPerTextByte*len(sentence.Text)
	}
	return byteSize
}

// IsItem reports whether the passage is an item of a list or a row of a table.
func (p *Passage) IsItem() bool {
	return p.Kind == passage.KindListItem || p.Kind == passage.KindTableRow
}

// Rulebook returns the rulebook that contains the sentence.
func (s *Sentence) Rulebook() *Rulebook { return s.Passage.Section.Rulebook }

// OpensPassage reports whether the sentence is the first of its passage.
func (s *Sentence) OpensPassage() bool { return s.Passage.Sentences[0] == s }

// IntroducesNext reports whether the sentence is a question or a lead-in, which the following text completes.
func (s *Sentence) IntroducesNext() bool {
	return strings.HasSuffix(s.Text, "?") || strings.HasSuffix(s.Text, ":")
}

func (s *Sentence) listTokens() []occurrence { return s.terms[:s.tokenCount] }
