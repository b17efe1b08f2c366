package analysis

import "strings"

// English is the language into which the other lexicons translate.
const English = "en"

// TranslateToEnglish replaces the table talk of text with English words, for searching an English rulebook.
// Other content words stay, since players use a rulebook's own terms for its cards and pieces.
func (l *Lexicon) TranslateToEnglish(text string) string {
	analyzed := NewAnalyzer(l).AnalyzeText(text)
	var words []string
	for index := 0; index < len(analyzed.Tokens); {
		token := analyzed.Tokens[index]
		translation, end, isTranslated := "", index+1, false
		if token.Class == ClassContent || token.Class == ClassNumber {
			translation = token.Word
		}
		for _, match := range analyzed.Matches {
			if english := l.findEnglish(match); match.Start == index && english != "" && (match.End > end || !isTranslated) {
				translation, end, isTranslated = english, match.End, true
			}
		}
		if token.FollowsDeterminer {
			words = append(words, "the")
		}
		words, index = append(words, strings.Fields(translation)...), end
	}
	return strings.Join(words, " ")
}

// findEnglish returns the translation of match or of one of its synonyms, or an empty string.
func (l *Lexicon) findEnglish(match Match) string {
	if match.english != "" {
		return match.english
	}
	for _, relation := range l.relationsByTerm[match.Term] {
		if node := l.phrases.children[relation.Term]; relation.Kind == RelationSynonym && node != nil && node.english != "" {
			return node.english
		}
	}
	return ""
}
