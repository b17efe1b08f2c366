package soundtrack

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/soundtrack/ambience"
	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/audiotest"
	"quibble/backend/internal/soundtrack/compose"
	"quibble/backend/internal/soundtrack/synth"
)

// composeExcerpt returns the start of a track as a short loop. It ends mid-phrase, so notes and reverb
// are sounding at its loop point.
func composeExcerpt(t *testing.T, mood compose.Mood, seconds float64) Track {
	t.Helper()
	track, err := ComposeTrack("13", Pastoral, mood)
	require.NoError(t, err)
	track.score.Seconds = seconds
	track.score.Notes = slices.DeleteFunc(track.score.Notes, func(note synth.Note) bool {
		return note.StartSeconds >= seconds
	})
	return track
}

func measureInKeyEnergy(loop audio.Loop, key compose.Key) float64 {
	var fraction float64
	for pitch, energy := range audiotest.MeasurePitchEnergy(loop) {
		if key.ContainsPitch(pitch) {
			fraction += energy
		}
	}
	return fraction
}

func TestEveryMood(t *testing.T) {
	for _, mood := range compose.Moods {
		track := composeExcerpt(t, mood, 4)
		loop := track.renderLoop()

		t.Run(string(mood)+" has the target loudness", func(t *testing.T) {
			assert.InDelta(t, targetLUFS, loop.MeasureLoudness(), 0.1)
		})
		t.Run(string(mood)+" does not clip", func(t *testing.T) {
			assert.Less(t, audiotest.MeasurePeak(loop), audio.PeakCeiling)
		})
		t.Run(string(mood)+" has no click at the loop point", func(t *testing.T) {
			assert.Less(t, audiotest.MeasureLoopPointClick(loop), 1.2)
		})
		t.Run(string(mood)+" is stereo and does not cancel in mono", func(t *testing.T) {
			assert.InDelta(t, 0.55, audiotest.MeasureCorrelation(loop), 0.4)
		})
		t.Run(string(mood)+" has its energy on the pitches of its key", func(t *testing.T) {
			assert.Greater(t, measureInKeyEnergy(loop, track.score.Key), 0.9)
		})
	}
}

func TestRenderingTwiceGivesIdenticalFiles(t *testing.T) {
	first, err := composeExcerpt(t, compose.Original, 1).RenderFLAC()
	require.NoError(t, err)
	second, err := composeExcerpt(t, compose.Original, 1).RenderFLAC()
	require.NoError(t, err)

	assert.Equal(t, first, second)
}

func TestEveryThemeGivesATitledTrackWithAnAmbience(t *testing.T) {
	themes := []Theme{Parlor}
	for _, rule := range themeRules {
		themes = append(themes, rule.theme)
	}
	for _, theme := range themes {
		track, err := ComposeTrack("13", theme, compose.Original)

		require.NoError(t, err)
		assert.Regexp(t, `^\S+ \S+$`, track.Title)
		assert.Contains(t, ambience.ListNames(), track.Ambience)
		assert.GreaterOrEqual(t, track.Duration(), 3*time.Minute)
	}
}

func TestComposeTrackRejectsAnUnknownMood(t *testing.T) {
	_, err := ComposeTrack("13", Parlor, "furious")

	assert.ErrorContains(t, err, `unknown mood "furious"`)
}

func TestComposeTrackRejectsAnUnknownTheme(t *testing.T) {
	_, err := ComposeTrack("13", "arctic", compose.Original)

	assert.ErrorContains(t, err, `unknown theme "arctic"`)
}
