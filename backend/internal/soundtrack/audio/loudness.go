package audio

import "math"

// The K-weighting curve and the calibration offset of ITU-R BS.1770.
const (
	weightingShelfHz       = 1500
	weightingShelfDecibels = 4
	weightingLowCutHz      = 38
	weightingLowCutQ       = 0.5
	loudnessOffsetDecibels = -0.691
)

const (
	// PeakCeiling (-1 dBFS) is the amplitude that no sample exceeds after NormalizeLoudness.
	PeakCeiling = 0.89
	// limiterKnee is the amplitude above which samples are compressed towards PeakCeiling.
	limiterKnee = 0.7
)

// MeasureLoudness returns the K-weighted loudness in LUFS. It applies no gate, since loops hold no silence.
func (l Loop) MeasureLoudness() float64 {
	var energy float64
	for _, samples := range l {
		shelf := newHighShelf(weightingShelfHz, weightingShelfDecibels)
		lowCut := newResonantHighPass(weightingLowCutHz, weightingLowCutQ)
		for _, sample := range samples {
			weighted := lowCut.ProcessSample(shelf.ProcessSample(sample))
			energy += weighted * weighted
		}
	}
	return loudnessOffsetDecibels + 10*math.Log10(energy/float64(l.FrameCount()))
}

// NormalizeLoudness scales a loop that is not silent to targetLUFS and limits its peaks to PeakCeiling.
func (l Loop) NormalizeLoudness(targetLUFS float64) {
	gain := ConvertDecibels(targetLUFS - l.MeasureLoudness())
	for _, samples := range l {
		for index, sample := range samples {
			samples[index] = limitPeak(sample * gain)
		}
	}
}

// MeasureRMS returns the root mean square of samples.
func MeasureRMS(samples []float64) float64 {
	var energy float64
	for _, sample := range samples {
		energy += sample * sample
	}
	return math.Sqrt(energy / float64(len(samples)))
}

func limitPeak(sample float64) float64 {
	const kneeWidth = PeakCeiling - limiterKnee
	excess := math.Abs(sample) - limiterKnee
	if excess <= 0 {
		return sample
	}
	return math.Copysign(limiterKnee+kneeWidth*math.Tanh(excess/kneeWidth), sample)
}
