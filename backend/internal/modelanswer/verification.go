package modelanswer

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"quibble/backend/internal/answer"
)

// minQuoteWordCount keeps a word such as "the" from passing as support.
const minQuoteWordCount = 3

var (
	wordPattern = regexp.MustCompile(`[\p{L}\p{M}]+|\p{N}+`)
	// quotationPattern takes single marks only outside words, where they cannot be apostrophes.
	quotationPattern = regexp.MustCompile(`["“„«»][^"“”«»]+["“”«»]|(?:^|\s)['‘‚].+?['’‘](?:$|[\s\p{P}])`)
)

// verifySentence checks that the sentence's supporting quote occurs in passage, and that each quotation
// and number in its text occurs in passage or in question. It cannot check that the text follows from them.
func verifySentence(candidate sentence, passage answer.Source, question answer.Question) error {
	if len(splitWords(candidate.Text)) == 0 || strings.ContainsRune(candidate.Text, 0) {
		return errors.New("text is empty or contains U+0000")
	}
	if len(splitWords(candidate.Quote)) < min(minQuoteWordCount, len(splitWords(passage.Excerpt))) {
		return fmt.Errorf("quote has fewer than %d words", minQuoteWordCount)
	}
	if !containsPhrase(passage.Excerpt, candidate.Quote) {
		return errors.New("quote does not occur in the passage")
	}

	passageText := strings.Join([]string{passage.RulebookTitle, passage.Section, passage.Excerpt}, "\n")
	questionText := question.PreviousText + "\n" + question.Text
	for _, quotation := range quotationPattern.FindAllString(candidate.Text, -1) {
		if !containsPhrase(passageText, quotation) && !containsPhrase(questionText, quotation) {
			return errors.New("text has a quotation that occurs in neither the passage nor the question")
		}
	}

	knownNumbers := slices.Concat(findPossibleNumbers(passageText, passage.Language), findPossibleNumbers(questionText, question.Language))
	for _, number := range findNumbers(candidate.Text, question.Language) {
		if !slices.Contains(knownNumbers, number) {
			return fmt.Errorf("number %s occurs in neither the passage nor the question", number)
		}
	}
	return nil
}

// containsPhrase reports whether the words of phrase are consecutive in text, ignoring case and punctuation.
func containsPhrase(text, phrase string) bool {
	phraseWords := splitWords(phrase)
	return len(phraseWords) > 0 &&
		strings.Contains(" "+strings.Join(splitWords(text), " ")+" ", " "+strings.Join(phraseWords, " ")+" ")
}

func splitWords(text string) []string {
	return wordPattern.FindAllString(strings.ToLower(norm.NFKC.String(text)), -1)
}
