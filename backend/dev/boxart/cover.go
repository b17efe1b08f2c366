// Package boxart draws the box art and table photos of the stand-in site's invented games.
package boxart

import (
	"fmt"
	"image"

	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/opentype"
)

const coverEdge = 800

// Palette holds the colours of a scene.
type Palette struct {
	Sky, Horizon, Far, Near, Accent, Light Color
}

// Design describes the box art of one game.
type Design struct {
	// Scene is a key of sceneByName.
	Scene string
	// Title is the large line of text, and Subtitle the small one below it.
	Title, Subtitle string
	Palette         Palette
}

var sceneByName = map[string]func(canvas, Palette){
	"balloons": drawBalloons, "bazaar": drawBazaar, "castle": drawCastle, "farm": drawFarm,
	"forest": drawForest, "gears": drawGears, "harbor": drawHarbor, "hive": drawHive,
	"lighthouse": drawLighthouse, "manor": drawManor, "mosaic": drawMosaic, "mountains": drawMountains,
	"planet": drawPlanet, "potions": drawPotions, "railway": drawRailway, "reef": drawReef,
	"skyline": drawSkyline, "speech": drawSpeechBubbles,
}

// DrawCover returns the square box art of design. The same design always gives the same image.
func DrawCover(design Design) (image.Image, error) {
	drawScene, isKnown := sceneByName[design.Scene]
	if !isKnown {
		return nil, fmt.Errorf("unknown scene %q", design.Scene)
	}
	c := newCanvas(coverEdge, coverEdge, 1)
	c.fillGradient(design.Palette.Sky, design.Palette.Horizon, 0, 75)
	c.fillRect(design.Palette.Horizon, 0, 75, 100, 25, 0)
	drawScene(c, design.Palette)

	titleSize := min(13, 100/float64(len([]rune(design.Title))))
	if err := c.drawTitle(design.Title, 18, titleSize, 0.6); err != nil {
		return nil, err
	}
	if err := c.drawTitle(design.Subtitle, 25.5, 4, 1); err != nil {
		return nil, err
	}
	return c.Image(), nil
}

// drawTitle centres text on baseline. It draws in pixels, since scaled glyphs would be blurred.
func (c canvas) drawTitle(text string, baseline, size, letterSpacing float64) error {
	font, err := opentype.Parse(gobold.TTF)
	if err != nil {
		return fmt.Errorf("parse title font: %w", err)
	}
	face, err := opentype.NewFace(font, &opentype.FaceOptions{Size: size * c.unit, DPI: 72})
	if err != nil {
		return fmt.Errorf("create title font face: %w", err)
	}
	c.Push()
	defer c.Pop()
	c.Identity()
	c.SetFontFace(face)

	spacing := letterSpacing * c.unit
	textWidth, _ := c.MeasureString(text)
	x := (float64(c.Width()) - textWidth - spacing*float64(len([]rune(text))-1)) / 2
	for _, letter := range text {
		c.SetColor(black.withOpacity(0.35))
		c.DrawString(string(letter), x, (baseline+size*0.06)*c.unit)
		c.SetColor(cream.withOpacity(1))
		c.DrawString(string(letter), x, baseline*c.unit)
		letterWidth, _ := c.MeasureString(string(letter))
		x += letterWidth + spacing
	}
	return nil
}
