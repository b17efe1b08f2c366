package analysis

// The wildcards of a lexicon phrase.
const (
	startWildcard  = "^"
	numberWildcard = "#"
	gapWildcard    = "*"
	maxGapLength   = 3
)

// Match is an occurrence of a lexicon entry.
type Match struct {
	// Term is the entry's stems joined by spaces. It is empty for an entry that only gives cues.
	Term string
	Cues Cues
	// Start and End delimit the matched tokens.
	Start, End int
	// gapStart and gapEnd delimit the tokens that the gap wildcard skipped.
	gapStart, gapEnd int
	english          string
}

// Contains reports whether the token at tokenIndex is one of the entry's own words.
func (m Match) Contains(tokenIndex int) bool {
	return m.Start <= tokenIndex && tokenIndex < m.End && (tokenIndex < m.gapStart || tokenIndex >= m.gapEnd)
}

// WordCount returns the number of the entry's own words.
func (m Match) WordCount() int { return m.End - m.Start - (m.gapEnd - m.gapStart) }

// IsPhrase reports whether the match is an index term of several words.
func (m Match) IsPhrase() bool { return m.Term != "" && m.WordCount() > 1 }

// phraseNode is a node of a trie whose edges are stems and wildcards.
type phraseNode struct {
	children map[string]*phraseNode
	term     string
	cues     Cues
	english  string
}

func (n *phraseNode) insertPath(edges []string) *phraseNode {
	node := n
	for _, edge := range edges {
		if node.children == nil {
			node.children = map[string]*phraseNode{}
		}
		if node.children[edge] == nil {
			node.children[edge] = &phraseNode{}
		}
		node = node.children[edge]
	}
	return node
}

// appendMatches appends each entry at or below n that continues prefix in tokens.
func (n *phraseNode) appendMatches(matches []Match, tokens []Token, prefix Match) []Match {
	if n == nil {
		return matches
	}
	if n.term != "" || n.cues != 0 || n.english != "" {
		prefix.Term, prefix.Cues, prefix.english = n.term, n.cues, n.english
		matches = append(matches, prefix)
	}
	if prefix.End == len(tokens) || n.children == nil {
		return matches
	}
	token, extended := tokens[prefix.End], prefix
	extended.End++
	matches = n.children[token.Stem].appendMatches(matches, tokens, extended)
	if token.Class == ClassNumber {
		matches = n.children[numberWildcard].appendMatches(matches, tokens, extended)
	}
	if gap := n.children[gapWildcard]; gap != nil {
		for end := prefix.End; end <= min(prefix.End+maxGapLength, len(tokens)-1); end++ {
			matches = gap.appendMatches(matches, tokens, Match{Start: prefix.Start, End: end, gapStart: prefix.End, gapEnd: end})
		}
	}
	return matches
}

// GetStemCues returns the cues that stem gives by itself.
func (l *Lexicon) GetStemCues(stem string) Cues {
	if node := l.phrases.children[stem]; node != nil {
		return node.cues
	}
	return 0
}

// AnalyzeTokens finds the phrases and cues of tokens.
func (l *Lexicon) AnalyzeTokens(tokens []Token) Text {
	text := Text{Tokens: tokens, Matches: make([]Match, 0, len(tokens))}
	text.Matches = l.phrases.children[startWildcard].appendMatches(text.Matches, tokens, Match{})
	for start := range tokens {
		text.Matches = l.phrases.appendMatches(text.Matches, tokens, Match{Start: start, End: start})
	}
	for _, match := range text.Matches {
		text.Cues |= match.Cues
	}
	return text
}
