package boxart

func drawHarbor(c canvas, p Palette) {
	c.drawStars(55)
	c.fillWave(p.Far, 67, 3, 70, 1)
	c.fillGradient(p.Far.blend(p.Horizon, 0.4), p.Near, 72, 100)
	for _, lantern := range []placement{{14, 42, 1.3}, {29, 56, 0.7}, {86, 39, 1.1}, {76, 55, 0.8}, {92, 60, 0.5}, {7, 61, 0.5}} {
		c.drawAt(lantern.x, lantern.y, lantern.scale, c.pickNumber(-8, 8), func() {
			c.drawGlow(p.Accent, 0, 0, 4.6)
			c.fillEllipse(p.Light, 0, 0, 2.4, 4.4)
			c.fillRect(p.Near, -2, -5.2, 4, 1.3, 0.4)
			c.fillRect(p.Near, -2, 3.9, 4, 1.3, 0.4)
		})
		for y := 75.0; y < 96; y += 3.5 {
			width := c.pickNumber(3, 9) * lantern.scale
			c.fillRect(p.Accent.withOpacity((100-y)/40), lantern.x-width/2, y, width, 0.8, 0.4)
		}
	}
	c.fillRect(p.Near, 50.4, 35, 1.2, 46, 0.5)
	c.fillPolygon(p.Light, 53, 37, 53, 75, 73, 75)
	c.fillPolygon(p.Accent, 49, 44, 49, 75, 33, 75)
	c.fillPolygon(p.Near.blend(black, 0.5), 27, 78, 77, 78, 69, 87, 34, 87)
}

func drawLighthouse(c canvas, p Palette) {
	c.drawStars(60)
	c.fillPolygon(p.Light.withOpacity(0.35), 62, 42, 0, 31, 0, 58)
	c.fillPolygon(p.Light.withOpacity(0.35), 62, 42, 100, 35, 100, 51)
	c.fillWave(p.Far, 78, 1.2, 16, 0)
	c.drawGlow(p.Light, 62, 42, 4.5)
	c.fillPolygon(cream, 57, 47, 67, 47, 71, 83, 53, 83)
	c.fillPolygon(p.Accent, 56.2, 54, 67.8, 54, 68.6, 61, 55.4, 61)
	c.fillPolygon(p.Accent, 54.6, 68, 69.4, 68, 70.2, 75, 53.8, 75)
	c.fillPolygon(p.Accent, 55.5, 39, 62, 32, 68.5, 39)
	c.fillRect(p.Near, 55, 45.5, 14, 2, 0.6)
	c.fillEllipse(p.Near, 52, 93, 38, 13)
	c.drawAt(36, 77, 1, 0, func() { drawCat(c, p) })
	c.fillWave(p.Far.blend(p.Sky, 0.5), 93, 1.6, 20, 2)
}

func drawCat(c canvas, p Palette) {
	c.fillEllipse(p.Near, 0, 0, 4.6, 7)
	c.fillCircle(p.Near, 0, -8.5, 3.8)
	c.fillPolygon(p.Near, -3.7, -9, -3.4, -14.5, 0, -11, 3.4, -14.5, 3.7, -9)
	c.fillRect(p.Near, -8.5, -4, 1.7, 11, 0.85)
	c.fillEllipse(p.Light, -1.5, -8.8, 0.6, 0.8)
	c.fillEllipse(p.Light, 1.5, -8.8, 0.6, 0.8)
}

func drawReef(c canvas, p Palette) {
	for x := 5.0; x < 110; x += 27 {
		c.fillPolygon(white.withOpacity(0.07), x, 0, x+9, 0, x-4, 100, x-24, 100)
	}
	for _, x := range []float64{5, 13, 22, 80, 88, 96} {
		for y, side := c.pickNumber(50, 72), 1.0; y < 100; y, side = y+4, -side {
			c.drawAt(x+side*1.6, y, 1, side*32, func() { c.fillEllipse(p.Far, 0, 0, 1.7, 4.6) })
		}
	}
	c.fillWave(p.Near, 92, 3, 45, 0)
	for range 14 {
		c.fillCircle(white.withOpacity(0.25), c.pickNumber(60, 90), c.pickNumber(30, 55), c.pickNumber(0.4, 1.5))
	}
	for _, fish := range []placement{{52, 58, 2}, {24, 38, 0.7}, {36, 82, 0.8}, {68, 81, 0.6}} {
		c.drawAt(fish.x, fish.y, fish.scale, -8, func() {
			c.fillPolygon(p.Accent.blend(black, 0.15), -7, 0, -14, -5, -12.5, 0, -14, 5)
			c.fillPolygon(p.Accent.blend(black, 0.15), -5, -8, 4, -5, 3, 5, -4, 7.5)
			c.fillEllipse(p.Accent, 0, 0, 10, 6)
			c.fillEllipse(p.Light, 2, 0, 1.3, 5.8)
			c.fillEllipse(p.Light, -4, 0, 1.1, 5.4)
			c.fillCircle(p.Near, 6.3, -1.3, 0.9)
		})
	}
}
