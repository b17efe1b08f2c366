package answer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const maxTitleWordCount = 6

var numberPattern = regexp.MustCompile(`\d+`)

// listExcerpts returns the titled paragraphs of the finding, without the sentences that are already quoted.
func (f Finding) listExcerpts(quoted []*retrieval.Sentence) []excerpt {
	excerpts := groupExcerpts(excludeSentences(f.Sentences, quoted))
	var previous *retrieval.Section
	for index := range excerpts {
		current := &excerpts[index]
		section := current.sentences[0].Passage.Section
		// Without its heading, a rule for another card or variant would read as part of the ruling before it.
		if (previous != nil && previous.Heading != section.Heading) || (previous != section && f.needsHeading(*current)) {
			current.title = formatHeading(section.Heading, *current)
		}
		if f.isConflicting() && (previous == nil || previous.Rulebook != section.Rulebook) {
			current.title = strings.TrimSuffix(section.Rulebook.Title+", "+current.title, ", ")
		}
		previous = section
	}
	return excerpts
}

// needsHeading reports whether only the heading of quoted names something that the question asks about.
func (f Finding) needsHeading(quoted excerpt) bool {
	heading := quoted.sentences[0].Passage.Section.Heading
	return listHeadingValues(f.Query, heading) != nil || slices.ContainsFunc(f.Query.Terms, func(term *retrieval.QueryTerm) bool {
		hasTerm := func(sentence *retrieval.Sentence) bool { return term.GetSentenceMatch(sentence) == 1 }
		return isContent(term) && term.GetHeadingMatch(heading) == 1 && !slices.ContainsFunc(quoted.sentences, hasTerm)
	})
}

// listHeadingValues returns the numbers in a heading such as "5: Captain" if query asks what that thing is worth.
func listHeadingValues(query *retrieval.Query, heading *retrieval.Heading) []string {
	namesHeading := func(term *retrieval.QueryTerm) bool { return isContent(term) && term.GetHeadingMatch(heading) == 1 }
	if !query.Cues.Has(analysis.AsksCount) || !query.Cues.Has(analysis.NamesAnswerType) || !slices.ContainsFunc(query.Terms, namesHeading) {
		return nil
	}
	return numberPattern.FindAllString(heading.Text, -1)
}

// formatHeading returns heading as a title, or an empty string if it is too long or quoted opens with it anyway.
func formatHeading(heading *retrieval.Heading, quoted excerpt) string {
	title := strings.TrimRightFunc(heading.Text, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(".:!?…", character)
	})
	if len(strings.Fields(title)) > maxTitleWordCount || strings.HasPrefix(strings.ToLower(quoted.sentences[0].Text), strings.ToLower(title)) {
		return ""
	}
	return title
}
