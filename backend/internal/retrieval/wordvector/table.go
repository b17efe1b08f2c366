// Package wordvector holds quantized GloVe vectors of English stems, with which words of similar meaning match.
//
// GloVe is by Jeffrey Pennington, Richard Socher and Christopher D. Manning (Stanford), and is in the public
// domain under the ODC Public Domain Dedication and License 1.0. `go run ./cmd/train vectors` derives the table.
package wordvector

import (
	"bytes"
	_ "embed"
	"sync"
)

const (
	// DimensionCount is the length of a vector.
	DimensionCount = 100
	// quantizedNorm is the Euclidean norm of each stored vector. Components of a unit GloVe vector rarely exceed 0.5.
	quantizedNorm = 254
)

// englishTable is a sequence of records, most frequent stem first: the stem, a space and DimensionCount signed bytes.
//
//go:embed english.bin
var englishTable []byte

// Vector is a quantized vector of unit direction. Each byte is a signed component.
type Vector [DimensionCount]byte

// Entry describes a stem.
type Entry struct {
	// Vector is nil for a stem that the table lacks.
	Vector *Vector
	// Rank is 1 for the most frequent stem of the language, and 0 for a stem that the table lacks.
	Rank int
}

// Table maps stems to their entries.
type Table map[string]Entry

var loadEnglishTable = sync.OnceValue(func() Table { return parseTable(englishTable) })

// GetTable returns the table of an ISO 639-1 language. It is empty for every language but English.
func GetTable(language string) Table {
	if language != "en" {
		return nil
	}
	return loadEnglishTable()
}

func parseTable(records []byte) Table {
	table := make(Table, len(records)/DimensionCount)
	for len(records) > 0 {
		stem, rest, _ := bytes.Cut(records, []byte(" "))
		table[string(stem)] = Entry{Vector: (*Vector)(rest), Rank: len(table) + 1}
		records = rest[DimensionCount:]
	}
	return table
}

// ComputeSimilarity returns the cosine of the angle between two vectors, or 0 if either is nil.
func ComputeSimilarity(left, right *Vector) float64 {
	if left == nil || right == nil {
		return 0
	}
	var dotProduct int32
	// Four products an iteration take a quarter off this loop, which runs for each pair of question and rulebook words.
	for index := 0; index <= DimensionCount-4; index += 4 {
		dotProduct += multiplyComponents(left[index], right[index]) + multiplyComponents(left[index+1], right[index+1]) +
			multiplyComponents(left[index+2], right[index+2]) + multiplyComponents(left[index+3], right[index+3])
	}
	return float64(dotProduct) / (quantizedNorm * quantizedNorm)
}

func multiplyComponents(left, right byte) int32 { return int32(int8(left)) * int32(int8(right)) }
