package retrieval

import "slices"

const (
	// minCopiedShare is the share of a rulebook's sentences that a revision of it repeats word for word.
	minCopiedShare = 0.3
	// minCopiedWordCount leaves out labels and stock phrases, which independent texts share too.
	minCopiedWordCount = 8
)

type rulebookPair [2]*Rulebook

// AreRevisions reports whether two rulebooks are largely the same text, rather than the same rules in other words.
func (c *Collection) AreRevisions(left, right *Rulebook) bool {
	return max(c.copiedShares[rulebookPair{left, right}], c.copiedShares[rulebookPair{right, left}]) >= minCopiedShare
}

// computeCopiedShares returns, for each pair of rulebooks, the share of the first one's sentences that the second has too.
func computeCopiedShares(sentences []*Sentence) map[rulebookPair]float64 {
	rulebooksByText := map[string][]*Rulebook{}
	sentenceCounts := map[*Rulebook]float64{}
	for _, sentence := range sentences {
		if sentence.WordCount >= minCopiedWordCount && !slices.Contains(rulebooksByText[sentence.Text], sentence.Rulebook()) {
			rulebooksByText[sentence.Text] = append(rulebooksByText[sentence.Text], sentence.Rulebook())
			sentenceCounts[sentence.Rulebook()]++
		}
	}
	shares := map[rulebookPair]float64{}
	for _, rulebooks := range rulebooksByText {
		for _, first := range rulebooks {
			for _, second := range rulebooks {
				shares[rulebookPair{first, second}] += 1 / sentenceCounts[first]
			}
		}
	}
	return shares
}
