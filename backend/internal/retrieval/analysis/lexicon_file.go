package analysis

import (
	"embed"
	"fmt"
	"iter"
	"slices"
	"strings"
)

// lexiconFiles holds a directory for each language. lexicons/README.md describes the format.
//
//go:embed lexicons/*/*.txt
var lexiconFiles embed.FS

// loadLexicon parses the embedded files of language. It panics if one is malformed, as regexp.MustCompile does.
func loadLexicon(language string, stem stemmer) *Lexicon {
	lexicon := &Lexicon{
		stem:            stem,
		classByWord:     map[string]WordClass{},
		isLightStem:     map[string]bool{},
		baseByForm:      map[string]string{},
		relationsByTerm: map[string][]Relation{},
		isKnownStem:     map[string]bool{},
	}
	for base, forms := range readEntries(language, "forms.txt", ":") {
		for _, form := range splitList(forms) {
			lexicon.baseByForm[form] = base
			lexicon.words = append(lexicon.words, foldWord(form))
		}
	}
	for className, words := range readEntries(language, "classes.txt", ":") {
		lexicon.addWordClass(className, splitList(words))
	}
	for synonyms, relatedPhrases := range readEntries(language, "synonyms.txt", ">") {
		lexicon.addRelations(lexicon.addTerms(splitList(synonyms)), lexicon.addTerms(splitList(relatedPhrases)))
	}
	for cueName, phrases := range readEntries(language, "cues.txt", ":") {
		lexicon.addCue(cueName, splitList(phrases))
	}
	if language != English {
		for english, phrases := range readEntries(language, "english.txt", ":") {
			lexicon.addTranslation(english, splitList(phrases))
		}
	}
	slices.Sort(lexicon.words)
	lexicon.words = slices.Compact(lexicon.words)
	return lexicon
}

// readEntries yields the text before and after separator for each line that is not blank or a comment.
func readEntries(language, fileName, separator string) iter.Seq2[string, string] {
	content, err := lexiconFiles.ReadFile("lexicons/" + language + "/" + fileName)
	if err != nil {
		panic(err)
	}
	return func(yield func(string, string) bool) {
		for line := range strings.Lines(string(content)) {
			if strings.TrimSpace(line) == "" || strings.HasPrefix(line, "//") {
				continue
			}
			key, value, _ := strings.Cut(line, separator)
			if !yield(key, value) {
				return
			}
		}
	}
}

func splitList(list string) []string {
	var items []string
	for item := range strings.SplitSeq(list, ",") {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, item)
		}
	}
	return items
}

func (l *Lexicon) addWordClass(className string, words []string) {
	if className == "verbEnding" {
		l.verbEndings = words
		return
	}
	for _, word := range words {
		switch className {
		case "determiner":
			l.classByWord[foldWord(word)] = classDeterminer
		case "stop":
			l.classByWord[foldWord(word)] = ClassStop
		case "light":
			l.isLightStem[l.StemWord(word)] = true
		default:
			panic(fmt.Sprintf("classes.txt: unknown word class %q", className))
		}
		l.addWords(word)
	}
}

func (l *Lexicon) addTerms(phrases []string) []string {
	terms := make([]string, len(phrases))
	for index, phrase := range phrases {
		edges := l.addWords(phrase)
		terms[index] = strings.ReplaceAll(strings.Join(edges, " "), " "+gapWildcard, "")
		l.phrases.insertPath(edges).term = terms[index]
	}
	return terms
}

func (l *Lexicon) addRelations(synonyms, relatedTerms []string) {
	for _, term := range synonyms {
		for _, synonym := range synonyms {
			l.relationsByTerm[term] = append(l.relationsByTerm[term], Relation{Term: synonym, Kind: RelationSynonym})
		}
		for _, relatedTerm := range relatedTerms {
			l.relationsByTerm[term] = append(l.relationsByTerm[term], Relation{Term: relatedTerm, Kind: RelationForward})
			l.relationsByTerm[relatedTerm] = append(l.relationsByTerm[relatedTerm], Relation{Term: term, Kind: RelationBackward})
		}
	}
}

func (l *Lexicon) addCue(cueName string, phrases []string) {
	cue, isDefined := cuesByName[cueName]
	if !isDefined {
		panic(fmt.Sprintf("cues.txt: unknown cue %q", cueName))
	}
	for _, phrase := range phrases {
		l.phrases.insertPath(l.addWords(phrase)).cues |= cue
	}
}

func (l *Lexicon) addTranslation(english string, phrases []string) {
	for _, phrase := range phrases {
		l.phrases.insertPath(l.addWords(phrase)).english = english
	}
}

// addWords records the words of phrase as known, and returns its stems and wildcards.
func (l *Lexicon) addWords(phrase string) []string {
	var edges []string
	for word := range strings.FieldsSeq(phrase) {
		if word == startWildcard || word == numberWildcard || word == gapWildcard {
			edges = append(edges, word)
			continue
		}
		for _, token := range l.tokenizeWord(word) {
			l.words, l.isKnownStem[token.Stem] = append(l.words, token.Word), true
			if token.Class != classDeterminer {
				edges = append(edges, token.Stem)
			}
		}
	}
	return edges
}
