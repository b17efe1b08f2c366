package answer

import (
	"slices"
	"strings"

	"quibble/backend/internal/retrieval/analysis"
)

const (
	// maxClauseCount is the number of questions in one text that are searched separately.
	maxClauseCount      = 3
	minClauseTokenCount = 2
	// maxFollowUpWordCount is the number of content words beyond which a question stands on its own.
	maxFollowUpWordCount = 2
)

// splitClauses cuts text wherever a question is followed by another, after a conjunction or a question mark.
// The "and" of a scenario, as in "I rolled a 7 and have 9 cards, what now?", cuts nothing.
func splitClauses(analyzer *analysis.Analyzer, text string) []string {
	analyzed := analyzer.AnalyzeText(text)
	tokens := analyzed.Tokens
	var clauses []string
	startIndex, startOffset, isInQuestion := 0, 0, false
	for _, match := range analyzed.Matches {
		if !match.Cues.Has(analysis.OpensQuestion) {
			continue
		}
		index := match.Start
		separator := analyzed.GetSeparator(text, index)
		endOffset := -1
		if isInQuestion && index > 0 && analyzed.GetTokenCues(index-1).Has(analysis.JoinsClauses) {
			endOffset = tokens[index-1].Start
		} else if isInQuestion && strings.Contains(separator, "?") {
			endOffset = tokens[index].Start
		}
		if endOffset > startOffset && min(index-startIndex, len(tokens)-index) >= minClauseTokenCount && len(clauses)+1 < maxClauseCount {
			clauses = append(clauses, strings.Trim(text[startOffset:endOffset], " ,;¿"))
			startIndex, startOffset = index, tokens[index].Start
		}
		isInQuestion = isInQuestion || index == 0 || strings.ContainsAny(separator, ",.")
	}
	return append(clauses, strings.TrimSpace(text[startOffset:]))
}

// isFollowUp reports whether a question is incomplete without the one before it:
// "And with two players?", "Can it move backwards?" or "How many?".
func isFollowUp(question analysis.Text) bool {
	contentWordCount := 0
	var hasQuestionWord, hasPronoun, hasNoun, hasTerm bool
	for index, token := range question.Tokens {
		cues := question.GetTokenCues(index)
		hasQuestionWord = hasQuestionWord || (cues.Has(analysis.OpensQuestion) && !cues.Has(analysis.OpensFollowUp))
		hasPronoun = hasPronoun || (cues.Has(analysis.RefersBack) && !cues.Has(analysis.RefersToNothing))
		hasNoun = hasNoun || token.FollowsDeterminer
		hasTerm = hasTerm || token.Class != analysis.ClassStop
		if token.Class == analysis.ClassContent {
			contentWordCount++
		}
	}
	hasTerm = hasTerm || slices.ContainsFunc(question.Matches, analysis.Match.IsPhrase)
	isElliptical := question.Cues.Has(analysis.OpensFollowUp) && (!hasQuestionWord || hasPronoun)
	return contentWordCount <= maxFollowUpWordCount && (isElliptical || (hasPronoun && !hasNoun) || (hasQuestionWord && !hasTerm))
}

// removeGameName drops the name from "How do you win in chess?". It stays in "What is a backgammon worth?".
func removeGameName(analyzer *analysis.Analyzer, text, gameName string) string {
	name, analyzed := analyzer.TokenizeText(gameName), analyzer.AnalyzeText(text)
	isSameWord := func(left, right analysis.Token) bool { return left.Word == right.Word }
	for _, match := range analyzed.Matches {
		following := analyzed.Tokens[match.End:min(len(analyzed.Tokens), match.End+len(name))]
		if len(name) > 0 && match.Cues.Has(analysis.PrecedesGameName) && slices.EqualFunc(following, name, isSameWord) {
			return text[:following[0].Start] + text[following[len(name)-1].End:]
		}
	}
	return text
}
