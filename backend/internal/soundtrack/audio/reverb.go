package audio

import "math"

const (
	reverbLineCount = 8
	// reverbLowCutHz keeps the bass out of the reverb, where it would blur the harmony.
	reverbLowCutHz = 170
	// reverbWarmUpDecays is the length of audio, in decay times, whose tail wraps to the start: down to -90 dB.
	reverbWarmUpDecays = 1.5
	diffuserGain       = 0.62
)

// Delays are prime frame counts, so that echoes do not coincide.
var (
	reverbLineDelays = [reverbLineCount]int{887, 1123, 1427, 1747, 2099, 2521, 2969, 3457}
	diffuserDelays   = [2][3]int{{113, 293, 499}, {131, 271, 541}}
)

// Room describes a reverb.
type Room struct {
	// DecaySeconds is the time in which the tail falls by 60 dB.
	DecaySeconds float64
	// DampingHz is the frequency above which the tail decays faster.
	DampingHz float64
	// WetGain is the approximate amplitude of the tail relative to the direct sound.
	WetGain float64
}

// ApplyReverb adds the reverberation of room. The tail of the loop's end sounds over its start.
func (l Loop) ApplyReverb(room Room) {
	network := newDelayNetwork(room)
	left, right := l[0], l[1]
	for frame := -CountFrames(reverbWarmUpDecays * room.DecaySeconds); frame < 0; frame++ {
		index := WrapIndex(frame, len(left))
		network.processFrame(left[index], right[index])
	}
	for index := range left {
		wetLeft, wetRight := network.processFrame(left[index], right[index])
		left[index] += wetLeft
		right[index] += wetRight
	}
}

type delayLine struct {
	samples []float64
	index   int
}

func (d *delayLine) readSample() float64 {
	return d.samples[d.index]
}

func (d *delayLine) writeSample(sample float64) {
	d.samples[d.index] = sample
	if d.index++; d.index == len(d.samples) {
		d.index = 0
	}
}

// delayNetwork is a feedback delay network with a Householder matrix, fed through all-pass diffusers.
type delayNetwork struct {
	lowCuts       [2]Filter
	diffusers     [2][3]delayLine
	lines         [reverbLineCount]delayLine
	feedbackGains [reverbLineCount]float64
	dampedOutputs [reverbLineCount]float64
	damping       float64
	outputGain    float64
}

func newDelayNetwork(room Room) *delayNetwork {
	network := &delayNetwork{damping: 1 - math.Exp(-2*math.Pi*room.DampingHz/SampleRate)}
	for channel, delays := range diffuserDelays {
		network.lowCuts[channel] = NewHighPass(reverbLowCutHz)
		for index, delay := range delays {
			network.diffusers[channel][index].samples = make([]float64, delay)
		}
	}
	var meanEnergyLoss float64
	for index, delay := range reverbLineDelays {
		gain := ComputeDecayGain(delay, room.DecaySeconds)
		network.lines[index].samples = make([]float64, delay)
		network.feedbackGains[index] = gain
		meanEnergyLoss += (1 - gain*gain) / reverbLineCount
	}
	// A longer decay stores more energy, and each output sums half of the lines.
	network.outputGain = room.WetGain * math.Sqrt(meanEnergyLoss/(1-meanEnergyLoss)/(reverbLineCount/2))
	return network
}

func (n *delayNetwork) diffuseSample(channel int, input float64) float64 {
	sample := n.lowCuts[channel].ProcessSample(input)
	for index := range n.diffusers[channel] {
		diffuser := &n.diffusers[channel][index]
		delayed := diffuser.readSample()
		stored := sample + diffuserGain*delayed
		diffuser.writeSample(stored)
		sample = delayed - diffuserGain*stored
	}
	return sample
}

func (n *delayNetwork) processFrame(left, right float64) (wetLeft, wetRight float64) {
	inputs := [2]float64{n.diffuseSample(0, left), n.diffuseSample(1, right)}
	outputs := &n.dampedOutputs
	var sum float64
	for index := range n.lines {
		outputs[index] += n.damping * (n.lines[index].readSample()*n.feedbackGains[index] - outputs[index])
		sum += outputs[index]
	}
	reflection := sum * 2 / reverbLineCount
	for index := range n.lines {
		n.lines[index].writeSample(inputs[index%2] + outputs[(index+1)%reverbLineCount] - reflection)
	}
	wetLeft = n.outputGain * (outputs[0] - outputs[3] + outputs[4] - outputs[7])
	wetRight = n.outputGain * (outputs[1] - outputs[2] + outputs[5] - outputs[6])
	return wetLeft, wetRight
}
