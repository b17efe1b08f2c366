package retrieval

import (
	"cmp"
	"math"
	"strings"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval/analysis"
)

const maxLabelWordCount = 5

type collectionBuilder struct {
	*Collection
	analyzer      *analysis.Analyzer
	headingByText map[string]*Heading
}

func buildCollection(language string, rulebooks []*Rulebook) *Collection {
	lexicon := analysis.GetLexicon(language)
	builder := collectionBuilder{
		Collection:    &Collection{Language: language, Lexicon: lexicon, Rulebooks: rulebooks, vocabulary: newVocabulary(language)},
		analyzer:      analysis.NewAnalyzer(lexicon),
		headingByText: map[string]*Heading{},
	}
	for _, rulebook := range rulebooks {
		var section *Section
		for _, block := range rulebook.Document.Passages {
			if len(block.Sentences) == 0 {
				continue
			}
			if section == nil || section.Heading.Text != block.Section || section.ParentHeading.Text != block.ParentSection {
				section = builder.addSection(rulebook, block)
			}
			builder.addPassage(section, block)
		}
	}
	builder.vocabulary.computeWeights(len(builder.Sentences), lexicon)
	builder.copiedShares = computeCopiedShares(builder.Sentences)
	return builder.Collection
}

func (b *collectionBuilder) addSection(rulebook *Rulebook, block passage.Passage) *Section {
	section := &Section{
		Rulebook:      rulebook,
		Heading:       b.addHeading(block.Section),
		ParentHeading: b.addHeading(block.ParentSection),
		id:            len(b.Sections),
	}
	b.Sections = append(b.Sections, section)
	return section
}

func (b *collectionBuilder) addHeading(text string) *Heading {
	if heading := b.headingByText[text]; heading != nil {
		return heading
	}
	analyzed := b.analyzer.AnalyzeText(text)
	heading := &Heading{Text: text, Cues: analyzed.Cues, id: len(b.headings), terms: b.addTerms(analyzed, text)}
	for _, occurrence := range heading.terms {
		term := &b.vocabulary.terms[occurrence.termID]
		term.headingIDs = appendPosting(term.headingIDs, heading.id)
	}
	b.headings = append(b.headings, heading)
	b.headingByText[text] = heading
	return heading
}

func (b *collectionBuilder) addPassage(section *Section, block passage.Passage) {
	indexed := &Passage{
		Section: section,
		Page:    block.Page,
		Kind:    block.Kind,
		Marker:  block.Marker,
		id:      b.passageCount,
	}
	b.passageCount++
	indexed.introduction = findIntroduction(indexed, section.Passages)
	section.Passages = append(section.Passages, indexed)
	label := ""
	for index := range block.Sentences {
		label = cmp.Or(findLabel(block.Sentences[index].Text), label)
		b.addSentence(indexed, &block.Sentences[index], b.addHeading(label))
	}
}

func (b *collectionBuilder) addSentence(parent *Passage, source *passage.Sentence, label *Heading) {
	analyzed := b.analyzer.AnalyzeText(source.Text)
	continuesExample := len(parent.Sentences) > 0 && parent.Sentences[len(parent.Sentences)-1].IsExample
	sentence := &Sentence{
		Sentence:   source,
		ID:         len(b.Sentences),
		Passage:    parent,
		Cues:       analyzed.Cues,
		IsExample:  (analyzed.Cues | label.Cues | parent.Section.Heading.Cues).Has(analysis.MarksExample) || continuesExample,
		WordCount:  strings.Count(source.Text, " ") + 1,
		terms:      b.addTerms(analyzed, source.Text),
		tokenCount: len(analyzed.Tokens),
		label:      label,
	}
	for _, occurrence := range sentence.terms {
		term := &b.vocabulary.terms[occurrence.termID]
		term.sentenceIDs = appendPosting(term.sentenceIDs, sentence.ID)
	}
	parent.Sentences = append(parent.Sentences, sentence)
	b.Sentences = append(b.Sentences, sentence)
}

// addTerms adds the tokens and phrases of text to the vocabulary, and returns them in that order.
func (b *collectionBuilder) addTerms(text analysis.Text, source string) []occurrence {
	occurrences := make([]occurrence, len(text.Tokens), len(text.Tokens)+2)
	for index, roles := range text.AssignRoles(source) {
		token := text.Tokens[index]
		occurrences[index] = occurrence{termID: b.vocabulary.addToken(token), position: uint16(min(index, math.MaxUint16)), class: token.Class, roles: roles}
	}
	for _, match := range text.Matches {
		if match.IsPhrase() {
			// A phrase has the class of a function word, so that its words are not counted twice.
			phrase := occurrences[match.Start]
			phrase.termID, phrase.class = b.vocabulary.addTerm(match.Term), analysis.ClassStop
			occurrences = append(occurrences, phrase)
		}
	}
	return occurrences
}

func appendPosting(postings []int32, id int) []int32 {
	if len(postings) > 0 && postings[len(postings)-1] == int32(id) {
		return postings
	}
	return append(postings, int32(id))
}

func findIntroduction(item *Passage, earlierPassages []*Passage) *Sentence {
	if !item.IsItem() || len(earlierPassages) == 0 {
		return nil
	}
	previous := earlierPassages[len(earlierPassages)-1]
	if last := previous.Sentences[len(previous.Sentences)-1]; last.IntroducesNext() {
		return last
	}
	return previous.introduction
}

func findLabel(text string) string {
	label, _, hasColon := strings.Cut(text, ":")
	if !hasColon || len(strings.Fields(label)) > maxLabelWordCount {
		return ""
	}
	return label
}
