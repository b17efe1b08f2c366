package wordvector

import (
	"math"

	"gonum.org/v1/gonum/floats"
)

// commonStemCount is the number of most frequent stems whose mean vector is subtracted from all.
// Without that step all common words are similar to each other.
const commonStemCount = 3000

// Word is a word's stem and its GloVe vector of DimensionCount components.
type Word struct {
	Stem   string
	Vector []float64
}

// EncodeTable returns the records of a table for words, which are ordered by descending frequency.
// The vector of a stem is the mean of its words' vectors, in which frequent words weigh more.
func EncodeTable(words []Word) []byte {
	var stems []string
	vectorByStem := map[string][]float64{}
	for index, word := range words {
		if vectorByStem[word.Stem] == nil {
			stems = append(stems, word.Stem)
			vectorByStem[word.Stem] = make([]float64, DimensionCount)
		}
		floats.AddScaled(vectorByStem[word.Stem], 1/math.Sqrt(float64(index+1)), word.Vector)
	}
	for _, vector := range vectorByStem {
		floats.Scale(1/floats.Norm(vector, 2), vector)
	}

	commonStems := stems[:min(commonStemCount, len(stems))]
	mean := make([]float64, DimensionCount)
	for _, stem := range commonStems {
		floats.AddScaled(mean, 1/float64(len(commonStems)), vectorByStem[stem])
	}

	var records []byte
	for _, stem := range stems {
		vector := vectorByStem[stem]
		floats.Sub(vector, mean)
		floats.Scale(quantizedNorm/floats.Norm(vector, 2), vector)
		records = append(records, stem+" "...)
		for _, component := range vector {
			records = append(records, byte(int8(max(math.MinInt8, min(math.MaxInt8, math.Round(component))))))
		}
	}
	return records
}
