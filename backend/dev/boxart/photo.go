package boxart

import (
	"image"
	"math"
)

const photoWidth, photoHeight = 1024, 768

// Photo is one view from above of a game on a table.
type Photo struct {
	Caption string
	surface Color
	draw    func(c canvas, cover image.Image, p Palette)
}

// BoxPhotos show only a game's cover, so they suit any game and need no Palette.
var BoxPhotos = []Photo{
	{"Ready for game night", "#9A6238", drawBoxPhoto},
	{"A closer look", "#4B3328", drawCloseUpPhoto},
	{"Keeping score on a rainy Sunday", "#D2AC7C", drawScorePhoto},
}

// ComponentPhotos show invented components in a game's Palette.
var ComponentPhotos = []Photo{
	{"Four players, final round", "#C89B68", drawBoardPhoto},
	{"A promising opening hand", "#5B3B2A", drawCardsPhoto},
	{"Everything in the box, sorted by colour", "#3A4150", drawPiecesPhoto},
}

// Draw returns the photo of the game with this cover and palette. seed varies the arrangement.
func (p Photo) Draw(cover image.Image, palette Palette, seed uint64) image.Image {
	c := newCanvas(photoWidth, photoHeight, seed)
	drawTable(c, p.surface)
	p.draw(c, cover, palette)
	return c.Image()
}

func drawBoxPhoto(c canvas, cover image.Image, _ Palette) {
	c.drawAt(47, 38, 1, c.pickNumber(-10, -3), func() { drawBox(c, cover) })
	c.drawAt(87, 16, 1, 30, func() { drawMug(c) })
	c.drawAt(90, 58, 0.8, 12, func() { drawScorePad(c) })
}

func drawCloseUpPhoto(c canvas, cover image.Image, _ Palette) {
	c.drawAt(54, 22, 1.9, c.pickNumber(8, 16), func() { drawBox(c, cover) })
}

func drawScorePhoto(c canvas, cover image.Image, _ Palette) {
	c.drawAt(24, 28, 0.9, -14, func() { drawBox(c, cover) })
	c.drawAt(66, 42, 1.4, c.pickNumber(4, 12), func() { drawScorePad(c) })
	c.drawAt(32, 66, 1, 160, func() { drawMug(c) })
}

func drawBoardPhoto(c canvas, cover image.Image, p Palette) {
	c.drawAt(4, 8, 0.55, -18, func() { drawBox(c, cover) })
	c.drawAt(52, 38, 1, c.pickNumber(-9, 9), func() {
		drawRaisedRect(c, p.Near, 62, 58, 2)
		terrains := []Color{p.Sky, p.Horizon, p.Far, p.Accent, p.Light}
		for row := -2.0; row <= 2; row++ {
			halfSpan := (4 - math.Abs(row)) / 2
			for column := -halfSpan; column <= halfSpan; column++ {
				x, y, terrain := column*11.2, row*9.7, terrains[c.random.IntN(len(terrains))]
				c.fillHexagon(terrain.blend(white, 0.35), x, y, 6.2)
				c.fillHexagon(terrain, x, y, 5.4)
				if playerIndex := c.random.IntN(2 * len(playerColors)); playerIndex < len(playerColors) {
					c.drawAt(x, y, 0.8, c.pickNumber(-30, 30), func() { drawMeeple(c, playerColors[playerIndex]) })
				}
			}
		}
	})
	c.drawAt(91, 54, 1, 20, func() { drawDie(c) })
	c.drawAt(93, 64, 1, -12, func() { drawDie(c) })
	c.drawAt(9, 60, 1, 120, func() { drawMug(c) })
}

func drawCardsPhoto(c canvas, cover image.Image, p Palette) {
	c.drawAt(92, 6, 0.6, 16, func() { drawBox(c, cover) })
	for index, suit := range []Color{p.Sky, p.Far, p.Accent, p.Near, p.Horizon} {
		c.drawAt(48, 92, 1, float64(index-2)*15, func() {
			c.drawAt(0, -54, 1, 0, func() { drawCard(c, suit, index+3) })
		})
	}
	for index, playerColor := range playerColors {
		c.drawAt(33+float64(index)*10, c.pickNumber(64, 69), 1, c.pickNumber(-40, 40), func() { drawMeeple(c, playerColor) })
	}
}

func drawPiecesPhoto(c canvas, cover image.Image, p Palette) {
	c.drawAt(16, 36, 0.85, -5, func() { drawBox(c, cover) })
	for index, playerColor := range playerColors {
		y := 15 + float64(index)*15
		for x := 48.0; x < 75; x += 11 {
			c.drawAt(x, y, 1.15, c.pickNumber(-16, 16), func() { drawMeeple(c, playerColor) })
		}
		c.fillHexagon(p.Light, 82, y, 4.6)
		c.fillHexagon(p.Accent, 82, y, 3.4)
		c.drawAt(93, y, 0.9, c.pickNumber(0, 90), func() { drawDie(c) })
	}
}
