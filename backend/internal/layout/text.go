package layout

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	closingPunctuation = `"'”’»“)]* `
	bulletCharacters   = "•·▪■□●○◦◆◊►▶➢➤❖❧✓✔★→"
)

// listMarker matches a bullet, "3.", "b)", "(iv)" or an outline number such as "702.19b".
var listMarker = regexp.MustCompile(
	`^([` + bulletCharacters + `*–-]|\(?(\d{1,2}|[a-zA-Z]|[ivx]{2,4})\.?\)|(\d{1,3}|[a-hA-H]|[IVX]{1,4})\.|\d{1,3}(\.\d{1,3})+[a-z.]?)$`)

func joinWords(words []Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	return strings.Join(texts, " ")
}

// endsWithAny reports whether text ends in one of characters, disregarding closing quotes and brackets.
func endsWithAny(text, characters string) bool {
	last, _ := utf8.DecodeLastRuneInString(strings.TrimRight(text, closingPunctuation))
	return strings.ContainsRune(characters, last)
}

func endsSentence(text string) bool { return endsWithAny(text, ".!?:…") }

func startsWithLowercase(text string) bool {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeft(text, `("“„«‘`))
	return unicode.IsLower(first)
}

func isUppercase(text string) bool {
	return CountLetters(text) >= 2 && !strings.ContainsFunc(text, unicode.IsLower)
}

// isTitleCase reports whether every word of more than three letters is capitalized.
func isTitleCase(text string) bool {
	for index, word := range strings.Fields(text) {
		if startsWithLowercase(word) && (index == 0 || CountLetters(word) > 3) {
			return false
		}
	}
	return true
}

// CountLetters returns the number of letters in text.
func CountLetters(text string) int {
	count := 0
	for _, character := range text {
		if unicode.IsLetter(character) {
			count++
		}
	}
	return count
}

// foldWord returns text in lower case without the punctuation around it.
func foldWord(text string) string {
	return strings.ToLower(strings.TrimFunc(text, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	}))
}
