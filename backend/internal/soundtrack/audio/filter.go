package audio

import "math"

const (
	// butterworthQ gives the flattest passband.
	butterworthQ = math.Sqrt2 / 2
	// filterWarmUpSeconds exceeds the impulse response of every filter in use.
	filterWarmUpSeconds = 0.5
)

// Filter is a biquad with the coefficients of Robert Bristow-Johnson's Audio EQ Cookbook.
type Filter struct {
	b0, b1, b2, a1, a2 float64
	state1, state2     float64
}

// NewLowPass returns a filter that falls by 12 dB per octave above cutoffHz.
func NewLowPass(cutoffHz float64) Filter {
	cosine, alpha := computeFilterTerms(cutoffHz, butterworthQ)
	return newFilter((1-cosine)/2, 1-cosine, (1-cosine)/2, 1+alpha, -2*cosine, 1-alpha)
}

// NewHighPass returns a filter that falls by 12 dB per octave below cutoffHz.
func NewHighPass(cutoffHz float64) Filter {
	return newResonantHighPass(cutoffHz, butterworthQ)
}

// NewBandPass returns a filter with unit gain at centerHz and a bandwidth of centerHz/q.
func NewBandPass(centerHz, q float64) Filter {
	cosine, alpha := computeFilterTerms(centerHz, q)
	return newFilter(alpha, 0, -alpha, 1+alpha, -2*cosine, 1-alpha)
}

func newResonantHighPass(cutoffHz, q float64) Filter {
	cosine, alpha := computeFilterTerms(cutoffHz, q)
	return newFilter((1+cosine)/2, -1-cosine, (1+cosine)/2, 1+alpha, -2*cosine, 1-alpha)
}

func newHighShelf(cornerHz, gainDecibels float64) Filter {
	cosine, alpha := computeFilterTerms(cornerHz, butterworthQ)
	gain := ConvertDecibels(gainDecibels / 2)
	sum, difference, slope := gain+1, gain-1, 2*math.Sqrt(gain)*alpha
	return newFilter(
		gain*(sum+difference*cosine+slope), -2*gain*(difference+sum*cosine), gain*(sum+difference*cosine-slope),
		sum-difference*cosine+slope, 2*(difference-sum*cosine), sum-difference*cosine-slope,
	)
}

func computeFilterTerms(frequencyHz, q float64) (cosine, alpha float64) {
	sine, cosine := math.Sincos(2 * math.Pi * frequencyHz / SampleRate)
	return cosine, sine / (2 * q)
}

func newFilter(b0, b1, b2, a0, a1, a2 float64) Filter {
	return Filter{b0: b0 / a0, b1: b1 / a0, b2: b2 / a0, a1: a1 / a0, a2: a2 / a0}
}

// ProcessSample advances the filter by one sample and returns its output.
func (f *Filter) ProcessSample(input float64) float64 {
	output := f.b0*input + f.state1
	f.state1 = f.b1*input + f.state2 - f.a1*output
	f.state2 = f.b2*input - f.a2*output
	return output
}

// ProcessSamples filters samples in place.
func (f *Filter) ProcessSamples(samples []float64) {
	for index, sample := range samples {
		samples[index] = f.ProcessSample(sample)
	}
}

// ApplyFilter filters both channels. The filter enters the first frame in the state in which it leaves the last.
func (l Loop) ApplyFilter(filter Filter) {
	for _, samples := range l {
		channelFilter := filter
		for _, sample := range samples[max(0, len(samples)-CountFrames(filterWarmUpSeconds)):] {
			channelFilter.ProcessSample(sample)
		}
		channelFilter.ProcessSamples(samples)
	}
}
