package boxart

import (
	"image"
	"image/color"
)

var (
	playerColors = []Color{"#E5484D", "#3E8FE0", "#F5C33B", "#3DB67A"}
	shadowColor  = black.withOpacity(0.3)
)

func drawTable(c canvas, wood Color) {
	const plankHeight = 15
	for top := 0.0; top < 75; top += plankHeight {
		c.fillRect(wood.blend(black, c.pickNumber(0, 0.12)), 0, top, 100, plankHeight+1, 0)
		for range 26 {
			c.fillEllipse(black.withOpacity(0.06), c.pickNumber(0, 100), top+c.pickNumber(0, plankHeight), c.pickNumber(10, 40), 0.14)
		}
		c.fillRect(shadowColor, 0, top, 100, 0.25, 0)
	}
}

// drawRaisedRect draws a rectangle with a soft shadow, centred on the origin.
func drawRaisedRect(c canvas, fill Color, width, height, cornerRadius float64) {
	for _, spread := range []float64{0.2, 0.6, 1} {
		c.fillRect(black.withOpacity(0.12), 0.4-width/2-spread, 0.8-height/2-spread, width+2*spread, height+2*spread, cornerRadius+spread)
	}
	c.fillRect(fill, -width/2, -height/2, width, height, cornerRadius)
}

func drawBox(c canvas, cover image.Image) {
	const edge = 52
	drawRaisedRect(c, black, edge+0.4, edge+0.4, 0.4)
	c.drawAt(0, 0, edge/float64(cover.Bounds().Dx()), 0, func() { c.DrawImageAnchored(cover, 0, 0, 0.5, 0.5) })
}

func drawMug(c canvas) {
	c.fillCircle(shadowColor, 0.5, 0.5, 7.4)
	c.fillRect(cream, 5, -1.3, 6, 2.6, 1.3)
	c.fillCircle(cream, 0, 0, 7)
	c.fillCircle(Color("#B98551"), 0, 0, 5.8)
	c.fillCircle(Color("#4A2A18"), 0.2, 0.2, 5.2)
}

func drawScorePad(c canvas) {
	const ink Color = "#39456B"
	drawRaisedRect(c, cream, 22, 30, 0.8)
	c.fillRect(playerColors[0], -11, -15, 22, 4, 0.8)
	c.fillRect(ink.withOpacity(0.3), 0, -9, 0.2, 22, 0)
	for y := -8.0; y < 10; y += 5.5 {
		c.fillRect(ink.withOpacity(0.3), -9, y+4, 18, 0.2, 0)
		for _, left := range []float64{-8, 2.5} {
			for markIndex := range 1 + c.random.IntN(4) {
				c.drawAt(left+float64(markIndex)*1.4, y, 1, c.pickNumber(-4, 12), func() { c.fillRect(ink, 0, 0, 0.35, 3, 0.15) })
			}
		}
	}
	c.fillRect(playerColors[2], 13, -11, 1.5, 21, 0.3)
	c.fillPolygon(ink, 13, 10, 14.5, 10, 13.75, 13)
}

func drawMeeple(c canvas, fill Color) {
	fillOutline := func(outlineFill color.Color) {
		c.DrawCircle(0, -2.6, 1.6)
		c.fillPolygon(outlineFill, -1.2, -1.6, 1.2, -1.6, 3.9, -0.2, 3.5, 1, 1.9, 0.8, 3.3, 4, 0.9, 4, 0, 2.5,
			-0.9, 4, -3.3, 4, -1.9, 0.8, -3.5, 1, -3.9, -0.2)
	}
	c.drawAt(0.5, 0.8, 1.08, 0, func() { fillOutline(shadowColor) })
	c.drawAt(0.2, 0.4, 1, 0, func() { fillOutline(fill.blend(black, 0.35)) })
	fillOutline(fill)
}

func drawDie(c canvas) {
	drawRaisedRect(c, white, 6.4, 6.4, 1.3)
	pips := [][2]float64{{0, 0}, {-1.7, -1.7}, {1.7, 1.7}, {-1.7, 1.7}, {1.7, -1.7}}
	faces := [][][2]float64{pips[:1], pips[1:3], pips[:3], pips[1:], pips}
	for _, pip := range faces[c.random.IntN(len(faces))] {
		c.fillCircle(black, pip[0], pip[1], 0.62)
	}
}

func drawCard(c canvas, suit Color, value int) {
	drawRaisedRect(c, cream, 23, 34, 1.8)
	c.fillRect(suit, -10, -15.5, 20, 23, 1)
	c.fillCircle(white.withOpacity(0.2), 0, -4, 8)
	c.DrawRegularPolygon(value, 0, -4, 5.5, 0)
	c.fillPath(cream)
	for index := range value {
		c.fillCircle(suit, -8.4+float64(index)*2.8, 10.5, 1)
	}
	c.fillRect(black.withOpacity(0.2), -9.4, 13.4, 15, 0.8, 0.4)
}
