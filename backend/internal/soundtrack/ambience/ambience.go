// Package ambience synthesises the environmental loops that play beneath a soundtrack.
// They hold no sustained pitch, so they suit music in any key.
package ambience

import (
	"fmt"
	"maps"
	"slices"

	"quibble/backend/internal/soundtrack/audio"
	"quibble/backend/internal/soundtrack/random"
)

// Name identifies an ambience.
type Name string

// The available ambiences.
const (
	Fireside Name = "fireside"
	Forest   Name = "forest"
	Rain     Name = "rain"
	Sea      Name = "sea"
	Space    Name = "space"
	Tavern   Name = "tavern"
	Wind     Name = "wind"
)

const (
	loopSeconds = 24
	// targetLUFS keeps an ambience at full volume below the music.
	targetLUFS = -26
	// significantBits is sufficient because noise masks its own quantisation error.
	significantBits = 12
)

var sceneBuilders = map[Name]func(scene){
	Fireside: buildFireside,
	Forest:   buildForest,
	Rain:     buildRain,
	Sea:      buildSea,
	Space:    buildSpace,
	Tavern:   buildTavern,
	Wind:     buildWind,
}

// ListNames returns every ambience in alphabetical order.
func ListNames() []Name {
	return slices.Sorted(maps.Keys(sceneBuilders))
}

// RenderFLAC returns an ambience as a seamless FLAC loop. It fails if name is not one of ListNames.
func RenderFLAC(name Name) ([]byte, error) {
	if _, isKnown := sceneBuilders[name]; !isKnown {
		return nil, fmt.Errorf("unknown ambience %q", name)
	}
	return renderLoop(name).EncodeFLAC(significantBits)
}

func renderLoop(name Name) audio.Loop {
	loop := audio.NewLoop(loopSeconds)
	sceneBuilders[name](scene{loop: loop, rng: random.New("ambience", string(name))})
	loop.NormalizeLoudness(targetLUFS)
	return loop
}
