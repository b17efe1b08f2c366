package modelanswer

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/language"
)

var numeralPattern = regexp.MustCompile(`\p{N}+(?:[.,]\p{N}+)*`)

// numberWords lists the words for 0 to 20 in each language. A word's index is its value.
var numberWords = map[string][]string{
	"en": strings.Fields(`zero one two three four five six seven eight nine ten
		eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`),
	"de": strings.Fields(`null eins zwei drei vier fünf sechs sieben acht neun zehn
		elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn zwanzig`),
	"fr": strings.Fields(`zéro un deux trois quatre cinq six sept huit neuf dix
		onze douze treize quatorze quinze seize dix-sept dix-huit dix-neuf vingt`),
	"es": strings.Fields(`cero uno dos tres cuatro cinco seis siete ocho nueve diez
		once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte`),
	"it": strings.Fields(`zero uno due tre quattro cinque sei sette otto nove dieci
		undici dodici tredici quattordici quindici sedici diciassette diciotto diciannove venti`),
}

// ambiguousWords may state a number, but are as often articles, pronouns or verbs.
var ambiguousWords = map[string]map[string]int{
	"en": {"a": 1, "an": 1, "one": 1, "once": 1, "single": 1, "both": 2, "twice": 2},
	"de": {"ein": 1, "eine": 1, "einem": 1, "einen": 1, "einer": 1, "eines": 1},
	"fr": {"un": 1, "une": 1},
	"es": {"un": 1, "una": 1, "uno": 1},
	"it": {"un": 1, "una": 1, "uno": 1, "sei": 6},
}

// numberWordPattern keeps the French words for 17 to 19 whole, and splits any other word at a hyphen.
var numberWordPattern = regexp.MustCompile(`dix-(?:sept|huit|neuf)|\p{L}+`)

// findNumbers returns, in digits, the numbers that text certainly states.
func findNumbers(text, languageTag string) []string {
	certain, _ := classifyNumbers(text, languageTag)
	return certain
}

// findPossibleNumbers returns, in digits, the numbers that text may state.
func findPossibleNumbers(text, languageTag string) []string {
	certain, ambiguous := classifyNumbers(text, languageTag)
	return append(certain, ambiguous...)
}

func classifyNumbers(text, languageTag string) (certain, ambiguous []string) {
	for _, numeral := range numeralPattern.FindAllString(text, -1) {
		// Languages swap the roles of the comma and the point.
		certain = append(certain, strings.ReplaceAll(numeral, ",", "."))
	}
	base, _ := language.Make(languageTag).Base()
	for _, word := range numberWordPattern.FindAllString(strings.ToLower(text), -1) {
		if value, ok := ambiguousWords[base.String()][word]; ok {
			ambiguous = append(ambiguous, strconv.Itoa(value))
		} else if value := slices.Index(numberWords[base.String()], word); value >= 0 {
			certain = append(certain, strconv.Itoa(value))
		}
	}
	return certain, ambiguous
}
