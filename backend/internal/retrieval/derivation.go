package retrieval

import "strings"

const (
	// minBaseLength is the length in bytes from which a stem matches the longer stems that start or end with it.
	minBaseLength = 4
	// minSharedPrefixLength is the length from which a common start relates two stems, as in "science" and "scientific".
	minSharedPrefixLength = 5
	// minDerivationSimilarity is the vector similarity that tells "sale" in "resale" from "port" in "support".
	minDerivationSimilarity = 0.25
)

// getDerivationStrength returns the strength of the link between two stems that share a root, and 0 for any others.
// similarity is that of their word vectors, and hasVectors reports whether both have one.
func getDerivationStrength(left, right string, similarity float64, hasVectors bool) float64 {
	base, derived := left, right
	if len(base) > len(derived) {
		base, derived = derived, base
	}
	switch {
	case similarity >= minVectorSimilarity && len(base) >= minSharedPrefixLength && strings.HasPrefix(derived, base[:minSharedPrefixLength]):
		return synonymStrength
	case isReversedOrRepeated(base, derived), (!hasVectors || similarity >= minDerivationSimilarity) && hasAffix(base, derived):
		return derivationStrength
	default:
		return 0
	}
}

// mayShareRoot reports whether the spelling of two stems allows a derivation link, whatever their vectors are.
func mayShareRoot(left, right string) bool { return getDerivationStrength(left, right, 1, true) > 0 }

// hasAffix reports whether derived is base with a prefix, a suffix or the other part of a compound.
func hasAffix(base, derived string) bool {
	affixLength := len(derived) - len(base)
	return len(base) >= minBaseLength && affixLength > 0 &&
		(strings.HasPrefix(derived, base) || (affixLength > 1 && strings.HasSuffix(derived, base)))
}

// isReversedOrRepeated holds for "tap" and "untap", or "roll" and "reroll".
func isReversedOrRepeated(base, derived string) bool {
	return len(derived) == len(base)+2 && (derived[:2] == "un" || derived[:2] == "re") && derived[2:] == base
}
