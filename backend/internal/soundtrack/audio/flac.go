package audio

import (
	"bytes"
	"fmt"
	"math"
	"math/bits"
	"slices"

	"github.com/mewkiz/flac"
	"github.com/mewkiz/flac/frame"
	"github.com/mewkiz/flac/meta"
)

const (
	bitDepth          = 16
	flacBlockSize     = 2048
	maxPredictorOrder = 4
	maxRiceParameter  = 14
)

// EncodeFLAC returns the loop as a FLAC file with exactly its frame count. Samples must be within
// ±PeakCeiling. They are rounded to significantBits, at most 16; the other bits take no space.
func (l Loop) EncodeFLAC(significantBits uint) ([]byte, error) {
	var output bytes.Buffer
	encoder, err := flac.NewEncoder(&output, &meta.StreamInfo{
		BlockSizeMin:  flacBlockSize,
		BlockSizeMax:  flacBlockSize,
		SampleRate:    SampleRate,
		NChannels:     uint8(len(l)),
		BitsPerSample: bitDepth,
		NSamples:      uint64(len(l[0])),
	})
	if err != nil {
		return nil, fmt.Errorf("write FLAC header: %w", err)
	}
	for start := 0; start < l.FrameCount(); start += flacBlockSize {
		end := min(start+flacBlockSize, l.FrameCount())
		err := encoder.WriteFrame(&frame.Frame{
			Header: frame.Header{
				HasFixedBlockSize: true,
				BlockSize:         uint16(end - start),
				SampleRate:        SampleRate,
				Channels:          frame.ChannelsLR,
				BitsPerSample:     bitDepth,
			},
			Subframes: []*frame.Subframe{
				buildSubframe(l[0][start:end], significantBits),
				buildSubframe(l[1][start:end], significantBits),
			},
		})
		if err != nil {
			return nil, fmt.Errorf("write FLAC block at frame %d: %w", start, err)
		}
	}
	if err := encoder.Close(); err != nil {
		return nil, fmt.Errorf("close FLAC encoder: %w", err)
	}
	return output.Bytes(), nil
}

func buildSubframe(samples []float64, significantBits uint) *frame.Subframe {
	fullScale := float64(int(1) << (significantBits - 1))
	quantized := make([]int32, len(samples))
	for index, sample := range samples {
		quantized[index] = int32(math.RoundToEven(sample * fullScale))
	}
	header := choosePredictor(quantized)
	header.Wasted = bitDepth - significantBits
	for index := range quantized {
		quantized[index] <<= header.Wasted
	}
	return &frame.Subframe{SubHeader: header, Samples: quantized, NSamples: len(quantized)}
}

// choosePredictor selects the fixed predictor with the smallest residuals and estimates the Rice
// parameter from their mean. The encoder's own exhaustive search would dominate the render time.
func choosePredictor(samples []int32) frame.SubHeader {
	residuals := slices.Clone(samples)
	bestOrder, bestSum := 0, uint(math.MaxUint)
	for order := 1; order <= maxPredictorOrder && order < len(samples); order++ {
		// The residuals of each order are the differences between those of the previous order.
		var sum uint
		for index := range len(residuals) - 1 {
			difference := residuals[index+1] - residuals[index]
			residuals[index] = difference
			sum += uint(max(difference, -difference))
		}
		residuals = residuals[:len(residuals)-1]
		if sum < bestSum {
			bestOrder, bestSum = order, sum
		}
	}
	riceParameter := min(uint(bits.Len(bestSum/uint(len(samples)))), maxRiceParameter)
	return frame.SubHeader{
		Pred:                 frame.PredFixed,
		Order:                bestOrder,
		ResidualCodingMethod: frame.ResidualCodingMethodRice1,
		RiceSubframe:         &frame.RiceSubframe{Partitions: []frame.RicePartition{{Param: riceParameter}}},
	}
}
