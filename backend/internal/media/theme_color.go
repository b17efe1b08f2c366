package media

import (
	"image"
	"math"
	"strings"

	"github.com/disintegration/imaging"
	"github.com/lucasb-eyer/go-colorful"
)

// Distances and chroma are in CIELAB units divided by 100.
const (
	samplesPerEdge = 40
	clusterRadius  = 0.16
	// neutralWeight lets a grey win only when an image has almost no colour.
	neutralWeight = 0.02
	// maxChromaWeight keeps a small vivid detail from outweighing a coloured background.
	maxChromaWeight = 0.45
)

type colorSample struct {
	lightness, a, b float64
	weight          float64
}

// ExtractThemeColor returns the characteristic colour of source as "#RRGGBB": the centre of its
// heaviest cluster of similar colours, where colourful mid-tones weigh more than greys, shadows
// and highlights. Dissimilar colours are never averaged. A fully transparent image gives white.
func ExtractThemeColor(source image.Image) string {
	samples := sampleColors(source)
	heaviest := colorSample{lightness: 1}
	for _, center := range samples {
		if cluster := mergeCluster(samples, center); cluster.weight > heaviest.weight {
			heaviest = cluster
		}
	}
	return strings.ToUpper(colorful.Lab(heaviest.lightness, heaviest.a, heaviest.b).Clamped().Hex())
}

func sampleColors(source image.Image) []colorSample {
	// Any other filter would blend neighbouring pixels into colours that the image lacks.
	grid := imaging.Resize(source, samplesPerEdge, samplesPerEdge, imaging.NearestNeighbor)
	var samples []colorSample
	for y := range samplesPerEdge {
		for x := range samplesPerEdge {
			pixel, isVisible := colorful.MakeColor(grid.At(x, y))
			if !isVisible {
				continue
			}
			lightness, a, b := pixel.Lab()
			midToneWeight := math.Sin(math.Pi * lightness)
			weight := neutralWeight + min(math.Hypot(a, b), maxChromaWeight)*midToneWeight
			samples = append(samples, colorSample{lightness, a, b, weight})
		}
	}
	return samples
}

// mergeCluster returns the weighted mean and the total weight of the samples near center.
func mergeCluster(samples []colorSample, center colorSample) colorSample {
	var sum colorSample
	for _, sample := range samples {
		deltaLightness, deltaA, deltaB := sample.lightness-center.lightness, sample.a-center.a, sample.b-center.b
		if deltaLightness*deltaLightness+deltaA*deltaA+deltaB*deltaB <= clusterRadius*clusterRadius {
			sum.lightness += sample.lightness * sample.weight
			sum.a += sample.a * sample.weight
			sum.b += sample.b * sample.weight
			sum.weight += sample.weight
		}
	}
	return colorSample{sum.lightness / sum.weight, sum.a / sum.weight, sum.b / sum.weight, sum.weight}
}
