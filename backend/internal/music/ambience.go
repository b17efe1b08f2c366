package music

import (
	"sync"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/soundtrack/ambience"
)

// ambienceLoaders render each ambience at most once in a process, and keep about 5 MB in memory in all.
var ambienceLoaders = newAmbienceLoaders()

func newAmbienceLoaders() map[ambience.Name]func() ([]byte, error) {
	loaders := map[ambience.Name]func() ([]byte, error){}
	for _, name := range ambience.ListNames() {
		loaders[name] = sync.OnceValues(func() ([]byte, error) { return ambience.RenderFLAC(name) })
	}
	return loaders
}

// GetAmbience returns the audio of an ambience, or an apperror.NotFound error.
func GetAmbience(name ambience.Name) ([]byte, error) {
	loadAudio, isKnown := ambienceLoaders[name]
	if !isKnown {
		return nil, apperror.New(apperror.NotFound, "no ambience is named %q", name)
	}
	return loadAudio()
}

// PreloadAmbiences renders every ambience, so that no request waits for one. It takes about two
// seconds, so call it in a goroutine.
func PreloadAmbiences() {
	for _, loadAudio := range ambienceLoaders {
		_, _ = loadAudio() // GetAmbience returns the same error
	}
}
