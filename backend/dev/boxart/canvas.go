package boxart

import (
	"image/color"
	"math"
	"math/rand/v2"

	"github.com/fogleman/gg"
	"github.com/lucasb-eyer/go-colorful"
)

// Color is a colour written as "#RRGGBB".
type Color string

const (
	white Color = "#FFFFFF"
	black Color = "#14101C"
	cream Color = "#FFF6E3"
)

// RGBA implements color.Color. An invalid Color is black.
func (c Color) RGBA() (r, g, b, a uint32) { return c.parse().RGBA() }

func (c Color) parse() colorful.Color {
	parsed, _ := colorful.Hex(string(c))
	return parsed
}

func (c Color) blend(other Color, fraction float64) Color {
	return Color(c.parse().BlendRgb(other.parse(), fraction).Hex())
}

func (c Color) withOpacity(opacity float64) color.Color {
	r, g, b := c.parse().RGB255()
	return color.NRGBA{R: r, G: g, B: b, A: uint8(opacity * 255)}
}

// canvas draws in units of one hundredth of its width, from the top left corner.
type canvas struct {
	*gg.Context
	unit   float64
	random *rand.Rand
}

func newCanvas(width, height int, seed uint64) canvas {
	c := canvas{gg.NewContext(width, height), float64(width) / 100, rand.New(rand.NewPCG(seed, 1))}
	c.Scale(c.unit, c.unit)
	return c
}

func (c canvas) pickNumber(low, high float64) float64 {
	return low + c.random.Float64()*(high-low)
}

// drawAt runs draw with its origin at (x, y), scaled and rotated clockwise.
func (c canvas) drawAt(x, y, scale, degrees float64, draw func()) {
	c.Push()
	defer c.Pop()
	c.Translate(x, y)
	c.Rotate(gg.Radians(degrees))
	c.Scale(scale, scale)
	draw()
}

func (c canvas) fillPath(fill color.Color) {
	c.SetColor(color.NRGBAModel.Convert(fill))
	c.Fill()
}

func (c canvas) fillCircle(fill color.Color, x, y, radius float64) {
	c.fillEllipse(fill, x, y, radius, radius)
}

func (c canvas) fillEllipse(fill color.Color, x, y, radiusX, radiusY float64) {
	c.DrawEllipse(x, y, radiusX, radiusY)
	c.fillPath(fill)
}

func (c canvas) fillRect(fill color.Color, x, y, width, height, cornerRadius float64) {
	c.DrawRoundedRectangle(x, y, width, height, cornerRadius)
	c.fillPath(fill)
}

// fillPolygon takes its vertices as x, y pairs.
func (c canvas) fillPolygon(fill color.Color, coordinates ...float64) {
	c.NewSubPath()
	for index := 0; index+1 < len(coordinates); index += 2 {
		c.LineTo(coordinates[index], coordinates[index+1])
	}
	c.fillPath(fill)
}

func (c canvas) fillHexagon(fill color.Color, x, y, radius float64) {
	c.DrawRegularPolygon(6, x, y, radius, math.Pi/6)
	c.fillPath(fill)
}

// fillGradient fills the full width from top to bottom.
func (c canvas) fillGradient(topColor, bottomColor color.Color, top, bottom float64) {
	gradient := gg.NewLinearGradient(0, top*c.unit, 0, bottom*c.unit)
	gradient.AddColorStop(0, color.NRGBAModel.Convert(topColor))
	gradient.AddColorStop(1, color.NRGBAModel.Convert(bottomColor))
	c.SetFillStyle(gradient)
	c.DrawRectangle(0, top, 100, bottom-top)
	c.Fill()
}

// fillWave fills everything below a sine curve around y.
func (c canvas) fillWave(fill color.Color, y, amplitude, wavelength, phase float64) {
	c.MoveTo(0, 100)
	for x := 0.0; x <= 100; x += 0.5 {
		c.LineTo(x, y+amplitude*math.Sin(phase+2*math.Pi*x/wavelength))
	}
	c.LineTo(100, 100)
	c.fillPath(fill)
}

func (c canvas) drawGlow(glow Color, x, y, radius float64) {
	for _, scale := range []float64{1.9, 1.55, 1.25} {
		c.fillCircle(glow.withOpacity(0.11), x, y, radius*scale)
	}
	c.fillCircle(glow, x, y, radius)
}

func (c canvas) drawStars(bottom float64) {
	for range 70 {
		c.fillCircle(white.withOpacity(c.pickNumber(0.25, 0.8)), c.pickNumber(0, 100), c.pickNumber(0, bottom), c.pickNumber(0.1, 0.35))
	}
}

func (c canvas) drawCloud(fill color.Color, x, y, scale float64) {
	c.drawAt(x, y, scale, 0, func() {
		c.DrawRoundedRectangle(-10, 0, 20, 5, 2.5)
		c.DrawCircle(-3, 0, 4.5)
		c.DrawCircle(3.5, 1, 3.3)
		c.fillPath(fill)
	})
}

// placement positions one of several copies of a shape.
type placement struct{ x, y, scale float64 }
