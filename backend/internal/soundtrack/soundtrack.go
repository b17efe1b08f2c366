// Package soundtrack composes and renders a game's music. It performs no I/O, and its output depends
// only on its arguments.
package soundtrack

import (
	"fmt"
	"slices"
	"time"

	"quibble/backend/internal/soundtrack/ambience"
	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/compose"
	"quibble/backend/internal/soundtrack/random"
	"quibble/backend/internal/soundtrack/synth"
)

// Version identifies the sound of this package and its subpackages. Increment it with any change to
// their output, so that servers and phones replace the audio that they have stored.
const Version = 1

const (
	// targetLUFS leaves room for the peaks of plucked notes.
	targetLUFS = -20
	// significantBits puts the quantisation noise 65 dB below the music.
	significantBits = 14
	// rumbleCutoffHz removes energy that uses headroom and that no small speaker reproduces.
	rumbleCutoffHz = 45
)

// Track is one game's music in one mood.
type Track struct {
	// Title is the same in every mood.
	Title    string
	Ambience ambience.Name
	gameID   string
	score    compose.Score
}

// ComposeTrack writes a track's score, which takes about a millisecond, without rendering it.
// It fails if theme or mood is unknown.
func ComposeTrack(gameID string, theme Theme, mood compose.Mood) (Track, error) {
	profile, isKnown := themeProfiles[theme]
	if !isKnown {
		return Track{}, fmt.Errorf("unknown theme %q", theme)
	}
	if !slices.Contains(compose.Moods, mood) {
		return Track{}, fmt.Errorf("unknown mood %q", mood)
	}
	rng := random.New(gameID, "title")
	return Track{
		Title:    random.PickItem(rng, profile.titleModifiers) + " " + random.PickItem(rng, profile.titleNouns),
		Ambience: profile.ambience,
		gameID:   gameID,
		score:    compose.NewPiece(gameID, profile.style).ArrangeScore(mood),
	}, nil
}

// Duration returns the length of the loop, which is at least three minutes.
func (t Track) Duration() time.Duration {
	return time.Duration(t.score.Seconds * float64(time.Second))
}

// RenderFLAC returns the track as a seamless FLAC loop.
func (t Track) RenderFLAC() ([]byte, error) {
	return t.renderLoop().EncodeFLAC(significantBits)
}

func (t Track) renderLoop() audio.Loop {
	loop := synth.RenderNotes(random.New(t.gameID, "synthesis"), t.score.Notes, t.score.Seconds)
	loop.ApplyReverb(t.score.Room)
	loop.ApplyFilter(audio.NewHighPass(rumbleCutoffHz))
	loop.NormalizeLoudness(targetLUFS)
	return loop
}
