package ambience

import "quibble/backend/internal/soundtrack/audio"

func buildFireside(s scene) {
	flames := noiseBand{lowHz: 60, highHz: 320, rms: 0.65, envelope: s.drawEnvelope(110, 0.55)}
	hiss := noiseBand{lowHz: 700, highHz: 3200, rms: 0.08, envelope: s.drawEnvelope(260, 0.3)}
	crackles := burstSet{
		clusterCount: 260, maxClusterSize: 4,
		centerHz: valueRange{1400, 5500}, decaySeconds: valueRange{0.004, 0.02}, gain: valueRange{0.5, 7},
	}
	pops := burstSet{
		clusterCount: 22, maxClusterSize: 2,
		centerHz: valueRange{450, 1600}, decaySeconds: valueRange{0.02, 0.06}, gain: valueRange{5, 14},
	}
	s.addBursts(crackles)
	s.addBursts(pops)
	s.loop.ApplyReverb(audio.Room{DecaySeconds: 0.6, DampingHz: 4000, WetGain: 0.25})
	s.addNoiseBand(flames)
	s.addNoiseBand(hiss)
}

func buildRain(s scene) {
	distantRain := noiseBand{lowHz: 500, highHz: 2800, rms: 1, envelope: s.drawEnvelope(7, 0.78), sweepSeconds: 1}
	roof := noiseBand{lowHz: 90, highHz: 500, rms: 0.7, envelope: s.drawEnvelope(5, 0.7)}
	drops := burstSet{
		clusterCount: 2400, maxClusterSize: 2,
		centerHz: valueRange{1200, 5500}, decaySeconds: valueRange{0.004, 0.018}, gain: valueRange{1.5, 12},
	}
	drips := burstSet{
		clusterCount: 70, maxClusterSize: 1,
		centerHz: valueRange{500, 1300}, decaySeconds: valueRange{0.03, 0.07}, gain: valueRange{6, 16},
	}
	s.addNoiseBand(distantRain)
	s.addNoiseBand(roof)
	s.addBursts(drops)
	s.addBursts(drips)
	s.loop.ApplyFilter(audio.NewLowPass(5000))
}

// buildSea has three waves of different heights. Each swells, breaks, and recedes as foam.
func buildSea(s scene) {
	swell := envelope{
		0.4, 0.6, 0.95, 0.9, 0.6, 0.45, 0.35, 0.35,
		0.5, 0.75, 0.7, 0.5, 0.4, 0.35, 0.35,
		0.45, 0.7, 1, 0.95, 0.7, 0.5, 0.4, 0.35, 0.35,
	}
	surf, foam := make(envelope, len(swell)), make(envelope, len(swell))
	for index, gain := range swell {
		surf[(index+1)%len(swell)] = gain * gain
		foam[(index+2)%len(swell)] = gain * gain
	}
	s.addNoiseBand(noiseBand{lowHz: 60, highHz: 380, rms: 1, envelope: swell, sweepSeconds: 0.2})
	s.addNoiseBand(noiseBand{lowHz: 300, highHz: 1400, rms: 0.85, envelope: surf, sweepSeconds: 0.5})
	s.addNoiseBand(noiseBand{lowHz: 1500, highHz: 3800, rms: 0.3, envelope: foam, sweepSeconds: 0.7})
}

func buildWind(s scene) {
	gusts := s.drawEnvelope(9, 0.3)
	s.addNoiseBand(noiseBand{lowHz: 50, highHz: 240, rms: 0.8, envelope: s.drawEnvelope(40, 0.6)})
	s.addNoiseBand(noiseBand{lowHz: 380, highHz: 520, rms: 1, envelope: gusts, sweepSeconds: 0.8})
	s.addNoiseBand(noiseBand{lowHz: 900, highHz: 1400, rms: 0.35, envelope: gusts, sweepSeconds: 1.3})
}

// buildSpace is the hum of a spacecraft with faint, distant signals.
func buildSpace(s scene) {
	const signalCount = 9
	for index := range signalCount {
		startHz := s.drawValue(valueRange{600, 1900})
		signal := generateChirp(startHz, startHz*s.drawValue(valueRange{0.6, 0.85}), s.drawValue(valueRange{1.5, 3.5}))
		startSeconds := (float64(index) + s.rng.Float64()) * loopSeconds / signalCount
		s.loop.MixMono(signal, startSeconds, s.drawValue(valueRange{0.07, 0.16}), s.drawPan())
	}
	s.loop.ApplyReverb(audio.Room{DecaySeconds: 6, DampingHz: 5000, WetGain: 3})
	s.addNoiseBand(noiseBand{lowHz: 55, highHz: 130, rms: 1, envelope: s.drawEnvelope(4, 0.75)})
	s.addNoiseBand(noiseBand{lowHz: 280, highHz: 380, rms: 0.6, envelope: s.drawEnvelope(5, 0.35), sweepSeconds: 3})
}

// birdSong is a run of similar chirps.
type birdSong struct {
	startHz, endHz           float64
	chirpSeconds, gapSeconds float64
	chirpCount               int
	// pitchRatio transposes each chirp relative to the one before.
	pitchRatio float64
}

var birdSongs = []birdSong{
	{startHz: 3300, endHz: 3050, chirpSeconds: 0.28, gapSeconds: 0.08, chirpCount: 2, pitchRatio: 0.86},
	{startHz: 4600, endHz: 3100, chirpSeconds: 0.045, gapSeconds: 0.03, chirpCount: 12, pitchRatio: 0.985},
	{startHz: 2100, endHz: 3200, chirpSeconds: 0.12, gapSeconds: 0.14, chirpCount: 4, pitchRatio: 1.02},
	{startHz: 2700, endHz: 1900, chirpSeconds: 0.16, gapSeconds: 0.07, chirpCount: 3, pitchRatio: 1.08},
}

func buildForest(s scene) {
	const repeatCount = 3
	for _, song := range birdSongs {
		pan := s.drawPan()
		for repeat := range repeatCount {
			s.addBirdSong(song, (float64(repeat)+s.rng.Float64())*loopSeconds/repeatCount, pan)
		}
	}
	s.loop.ApplyReverb(audio.Room{DecaySeconds: 1.8, DampingHz: 7000, WetGain: 0.9})
	leaves := noiseBand{lowHz: 1100, highHz: 3400, rms: 0.2, envelope: s.drawEnvelope(10, 0.35), sweepSeconds: 1.2}
	breeze := noiseBand{lowHz: 110, highHz: 600, rms: 0.45, envelope: s.drawEnvelope(6, 0.6), sweepSeconds: 1.2}
	s.addNoiseBand(leaves)
	s.addNoiseBand(breeze)
}

func (s scene) addBirdSong(song birdSong, startSeconds, pan float64) {
	variation := valueRange{0.97, 1.03}
	gain, pitchRatio := s.drawValue(valueRange{0.4, 1.3}), 1.0
	for range song.chirpCount {
		ratio := pitchRatio * s.drawValue(variation)
		s.loop.MixMono(generateChirp(song.startHz*ratio, song.endHz*ratio, song.chirpSeconds), startSeconds, gain, pan)
		startSeconds += (song.chirpSeconds + song.gapSeconds) * s.drawValue(variation)
		pitchRatio *= song.pitchRatio
	}
}
