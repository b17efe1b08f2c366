// Package random provides the seeded choices that make a soundtrack reproducible.
package random

import (
	"crypto/sha256"
	"math"
	"math/rand/v2"
	"strings"
)

// New returns a generator whose sequence depends only on seedParts.
func New(seedParts ...string) *rand.Rand {
	seed := sha256.Sum256([]byte(strings.Join(seedParts, "\n")))
	return rand.New(rand.NewChaCha8(seed))
}

// PickItem returns one of items, which must not be empty.
func PickItem[T any](rng *rand.Rand, items []T) T {
	return items[rng.IntN(len(items))]
}

// DrawUniform returns a value in [low, high).
func DrawUniform(rng *rand.Rand, low, high float64) float64 {
	return low + (high-low)*rng.Float64()
}

// DrawLogUniform returns a value in [low, high) for which every octave is equally likely.
func DrawLogUniform(rng *rand.Rand, low, high float64) float64 {
	return low * math.Pow(high/low, rng.Float64())
}
