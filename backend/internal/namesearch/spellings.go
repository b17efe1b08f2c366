package namesearch

import (
	"strings"
	"unicode"

	"github.com/hbollon/go-edlib"
)

// The lengths from which a query word may have one typo, and two.
const (
	oneTypoMinLength  = 4
	twoTyposMinLength = 8
)

// equivalentSpellings omits "i", which is more often the pronoun than the numeral.
var equivalentSpellings = [][]string{
	{"0", "zero"},
	{"1", "one"},
	{"2", "two", "ii"},
	{"3", "three", "iii"},
	{"4", "four", "iv"},
	{"5", "five", "v"},
	{"6", "six", "vi"},
	{"7", "seven", "vii"},
	{"8", "eight", "viii"},
	{"9", "nine", "ix"},
	{"10", "ten", "x"},
	{"11", "eleven", "xi"},
	{"12", "twelve", "xii"},
	{"13", "thirteen", "xiii"},
	{"14", "fourteen", "xiv"},
	{"15", "fifteen", "xv"},
	{"16", "sixteen", "xvi"},
	{"17", "seventeen", "xvii"},
	{"18", "eighteen", "xviii"},
	{"19", "nineteen", "xix"},
	{"20", "twenty", "xx"},
	{"100", "hundred"},
	{"1000", "thousand"},
	{"1st", "first"},
	{"2nd", "second"},
	{"3rd", "third"},
	{"4th", "fourth"},
	{"5th", "fifth"},
	{"6th", "sixth"},
	{"7th", "seventh"},
	{"8th", "eighth"},
	{"9th", "ninth"},
	{"10th", "tenth"},
	{"vs", "versus"},
	{"mr", "mister"},
	{"dr", "doctor"},
	{"st", "saint"},
}

var spellingsByWord = indexSpellings()

func indexSpellings() map[string][]string {
	index := map[string][]string{}
	for _, spellings := range equivalentSpellings {
		for _, spelling := range spellings {
			index[spelling] = spellings
		}
	}
	return index
}

// listSpellings returns word and its equivalents, with the canonical one first.
func listSpellings(word string) []string {
	if spellings, hasEquivalents := spellingsByWord[word]; hasEquivalents {
		return spellings
	}
	return []string{word}
}

// GetTypoLimit returns the number of typos that are tolerated in queryWord. A number has none,
// since 1830 and 1846 are different games.
func GetTypoLimit(queryWord string) int {
	switch length := len([]rune(queryWord)); {
	case length < oneTypoMinLength || strings.ContainsFunc(queryWord, unicode.IsDigit):
		return 0
	case length < twoTyposMinLength:
		return 1
	default:
		return 2
	}
}

// ComputeTypoCost returns the cost of reading queryWord as a misspelling of nameWord or of its
// beginning. isMatch is false when they differ by more than GetTypoLimit allows.
func ComputeTypoCost(queryWord, nameWord string) (cost float64, isMatch bool) {
	typoLimit := GetTypoLimit(queryWord)
	queryLength, nameLetters := len([]rune(queryWord)), []rune(nameWord)
	if typoLimit == 0 || len(nameLetters) < queryLength-typoLimit {
		return 0, false
	}
	if len(nameLetters) <= queryLength+typoLimit {
		if typoCount := edlib.OSADamerauLevenshteinDistance(queryWord, nameWord); typoCount <= typoLimit {
			return float64(typoCount) * typoCost, true
		}
	}
	if queryLength > oneTypoMinLength {
		for length := queryLength; length <= min(queryLength+1, len(nameLetters)); length++ {
			if edlib.OSADamerauLevenshteinDistance(queryWord, string(nameLetters[:length])) <= 1 {
				return typoCost + 2*prefixCost, true
			}
		}
	}
	return 0, false
}
