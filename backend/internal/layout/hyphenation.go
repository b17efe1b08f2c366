package layout

import "strings"

// vocabulary is the set of a document's words that no line break divides, in lower case.
type vocabulary map[string]bool

func buildVocabulary(pageLines [][]*line) vocabulary {
	words := vocabulary{}
	isAfterHyphen := false
	for _, lines := range pageLines {
		for _, current := range lines {
			for _, word := range current.words {
				isHyphenated := strings.HasSuffix(word.Text, "-")
				if !isHyphenated && !isAfterHyphen {
					words.add(foldWord(word.Text))
				}
				isAfterHyphen = isHyphenated
			}
		}
	}
	return words
}

// add records word, and for "face-down" also "face-" and "-down".
func (v vocabulary) add(word string) {
	v[word] = true
	if head, tail, isCompound := strings.Cut(word, "-"); isCompound {
		v[head+"-"], v["-"+tail] = true, true
	}
}

// formatLineEnd returns the last word of a line as it is written before next, the first word of the
// following line: with a space, without one, or without its hyphen. The document's own spelling
// decides between "face-down" and "facedown".
func (v vocabulary) formatLineEnd(last, next string) string {
	stem, isHyphenated := strings.CutSuffix(last, "-")
	head, tail := foldWord(stem), foldWord(next)
	switch {
	case head == "":
		return last + " "
	case strings.HasSuffix(last, "/") || strings.HasSuffix(last, "—"):
		return last
	case !isHyphenated:
		return last + " "
	case v[head+tail]:
		return stem
	case tail == "and" || tail == "or" || tail == "und" || tail == "oder":
		return last + " "
	case v[head+"-"+tail], CountLetters(head) < 2, !startsWithLowercase(next) && !isUppercase(stem),
		len(head) > 2 && len(tail) > 3 && (v["-"+tail] || v[tail] && (v[head] || v[head+"-"])):
		return last
	default:
		return stem
	}
}
