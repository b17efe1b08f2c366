package finder

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"quibble/backend/internal/passage"
)

const (
	minWordCount = 120
	// minRuleWordShare is the share of ruleTopics words in the least technical rulebooks.
	minRuleWordShare = 0.025
	maxOfferCount    = 3
	// openingWordCount is about the first two pages, where a rulebook names its game.
	openingWordCount = 600
	minMentionCount  = 3
)

// ErrMismatch means that a PDF is not the rulebook of the game.
var ErrMismatch = errors.New("PDF is not this game's rulebook")

// offerPattern matches what a product listing states for each product: a price with cents, a stock code or an age rating.
var offerPattern = regexp.MustCompile(`(?i)[$€£] ?\d+[.,]\d\d\b|\d[.,]\d\d ?€|\b(msrp|rrp|uvp|sku|ean|upc)\b|\bages? \d+ ?\+|\bab \d+ jahren`)

// VerifyRulebook returns nil when document, the first pages of the PDF at link, holds the rules of game.
// Otherwise it returns ErrMismatch with the reason.
func VerifyRulebook(game Game, link Link, document passage.Document) error {
	text := joinText(document)
	words := splitWords(text)
	opening := words[:min(len(words), openingWordCount)]
	switch {
	case len(offerPattern.FindAllStringIndex(text, maxOfferCount+1)) > maxOfferCount:
		return fmt.Errorf("%w: it lists products", ErrMismatch)
	case !statesRules(words):
		return fmt.Errorf("%w: it states no rules", ErrMismatch)
	case !game.IsExpansion && (countWords(opening, expansionWord) > 1 || containsWord(link.getWords(), expansionWord)):
		return fmt.Errorf("%w: it belongs to an expansion", ErrMismatch)
	case !isAboutGame(game, link, text):
		return fmt.Errorf("%w: it belongs to another game", ErrMismatch)
	default:
		return nil
	}
}

// joinText returns the text of document with each heading once.
func joinText(document passage.Document) string {
	var parts []string
	isWritten := map[string]bool{}
	for _, current := range document.Passages {
		for _, heading := range []string{current.ParentSection, current.Section} {
			if !isWritten[heading] {
				parts, isWritten[heading] = append(parts, heading), true
			}
		}
		parts = append(parts, current.Text())
	}
	return strings.Join(parts, "\n")
}

// statesRules tolerates one missing topic, since the end of the game can lie past the first pages.
func statesRules(words []string) bool {
	ruleWordCount, missingTopicCount := 0, 0
	for _, topic := range ruleTopics {
		count := countWords(words, topic)
		if count == 0 {
			missingTopicCount++
		}
		ruleWordCount += count
	}
	return len(words) >= minWordCount && missingTopicCount <= 1 && float64(ruleWordCount) >= minRuleWordShare*float64(len(words))
}

// isAboutGame accepts a name in the link as well as in the text, because a title is often a picture.
// One late mention in the text is not enough: rulebooks advertise their publisher's other games.
func isAboutGame(game Game, link Link, text string) bool {
	words, casedWords := splitWords(text), splitCasedWords(text)
	var mentionEnds []int
	for _, name := range game.Names {
		mentionEnds = append(mentionEnds, findMentionEnds(words, name)...)
	}
	slices.Sort(mentionEnds)
	// In lower case, a name such as Risk is an ordinary word.
	mentionEnds = slices.DeleteFunc(slices.Compact(mentionEnds), func(end int) bool { return unicode.IsLower([]rune(casedWords[end-1])[0]) })
	if continuesName(casedWords, mentionEnds) {
		return false
	}
	return len(mentionEnds) >= minMentionCount || len(mentionEnds) > 0 && mentionEnds[0] <= min(openingWordCount, len(words)/2) ||
		game.isNamedIn(link.getWords())
}

// continuesName reports whether one capitalized word follows most mentions, as in the name of a sequel.
func continuesName(casedWords []string, mentionEnds []int) bool {
	counts := map[string]int{}
	for _, end := range mentionEnds {
		// The next word belongs to this game when a longer one of its names ends there.
		if end == len(casedWords) || slices.Contains(mentionEnds, end+1) {
			continue
		}
		next := strings.ToLower(casedWords[end])
		if next == casedWords[end] || genericWord.MatchString(next) || rulesWord.MatchString(next) {
			continue
		}
		if counts[next]++; counts[next] > max(len(mentionEnds)/2, 1) {
			return true
		}
	}
	return false
}
