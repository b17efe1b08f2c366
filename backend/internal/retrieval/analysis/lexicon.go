package analysis

import (
	"slices"
	"strings"
	"sync"
	"unicode"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"
	"github.com/blevesearch/snowballstem/french"
	"github.com/blevesearch/snowballstem/german"
	"github.com/blevesearch/snowballstem/italian"
	"github.com/blevesearch/snowballstem/spanish"
)

type stemmer func(*snowballstem.Env) bool

var lexiconLoaders = map[string]func() *Lexicon{
	"en": sync.OnceValue(func() *Lexicon { return loadLexicon("en", english.Stem) }),
	"de": sync.OnceValue(func() *Lexicon { return loadLexicon("de", german.Stem) }),
	"fr": sync.OnceValue(func() *Lexicon { return loadLexicon("fr", french.Stem) }),
	"es": sync.OnceValue(func() *Lexicon { return loadLexicon("es", spanish.Stem) }),
	"it": sync.OnceValue(func() *Lexicon { return loadLexicon("it", italian.Stem) }),
}

// Lexicon is the general vocabulary of players in one language. It is immutable.
type Lexicon struct {
	stem        stemmer
	classByWord map[string]WordClass
	isLightStem map[string]bool
	verbEndings []string
	// baseByForm maps an irregular form, contraction or variant spelling to its regular words.
	baseByForm      map[string]string
	phrases         phraseNode
	relationsByTerm map[string][]Relation
	words           []string
	isKnownStem     map[string]bool
}

// Relation leads from a player's term to a term that a rulebook may use instead.
type Relation struct {
	Term string
	Kind RelationKind
}

// RelationKind says where the two terms of a relation stand in their line of synonyms.txt.
type RelationKind uint8

// The kinds of relation.
const (
	// RelationSynonym joins two terms before the ">".
	RelationSynonym RelationKind = iota
	// RelationForward leads from a term before the ">" to one after it, and RelationBackward the other way.
	RelationForward
	RelationBackward
)

// GetLexicon returns the lexicon of an ISO 639-1 language.
// An unsupported language gets an empty lexicon, with which words match only as they are spelled.
func GetLexicon(language string) *Lexicon {
	if load, isSupported := lexiconLoaders[language]; isSupported {
		return load()
	}
	return &Lexicon{stem: func(*snowballstem.Env) bool { return false }}
}

// ListRelations returns the terms that a rulebook may use for term.
func (l *Lexicon) ListRelations(term string) []Relation { return l.relationsByTerm[term] }

// HasStem reports whether stem occurs in an entry of the lexicon.
func (l *Lexicon) HasStem(stem string) bool { return l.isKnownStem[stem] }

// ListWords returns the sorted words of the lexicon. The caller must not modify them.
func (l *Lexicon) ListWords() []string { return l.words }

// HasVerbEnding reports whether word looks like a verb or an adverb.
func (l *Lexicon) HasVerbEnding(word string) bool {
	return slices.ContainsFunc(l.verbEndings, func(ending string) bool { return strings.HasSuffix(word, ending) })
}

// StemWord returns the Snowball stem of a lower-case word, with diacritics only if word is short.
func (l *Lexicon) StemWord(word string) string {
	env := snowballstem.NewEnv(word)
	l.stem(env)
	if isShortWord(word) {
		return env.Current()
	}
	return removeDiacritics(env.Current())
}

func (l *Lexicon) classifyWord(word, stem string) WordClass {
	if class, isListed := l.classByWord[word]; isListed {
		return class
	}
	if l.isLightStem[stem] {
		return ClassLight
	}
	if strings.TrimFunc(word, unicode.IsDigit) == "" {
		return ClassNumber
	}
	return ClassContent
}

func (l *Lexicon) tokenizeWord(word string) []Token {
	var tokens []Token
	for part := range strings.SplitSeq(l.getBaseForm(normalizeWord(word)), "'") {
		for base := range strings.FieldsSeq(l.getBaseForm(part)) {
			token := Token{Word: foldWord(base), Stem: l.StemWord(base)}
			token.Class = l.classifyWord(token.Word, token.Stem)
			tokens = append(tokens, token)
		}
	}
	return tokens
}

func (l *Lexicon) getBaseForm(word string) string {
	if base, isIrregular := l.baseByForm[word]; isIrregular {
		return base
	}
	return word
}
