package boxart

func drawCastle(c canvas, p Palette) {
	c.drawGlow(p.Light, 50, 62, 22)
	c.fillWave(p.Far, 78, 4, 70, 2)
	c.fillRect(p.Near, 18, 76, 64, 24, 0)
	for index, top := range []float64{68, 59, 53, 45, 55, 61, 67} {
		x := 20 + float64(index)*10
		c.fillRect(p.Near, x-3.4, top, 6.8, 100-top, 0)
		c.fillPolygon(p.Accent, x-4.8, top, x, top-13, x+4.8, top)
		c.fillPolygon(black.withOpacity(0.2), x, top, x, top-13, x+4.8, top)
		c.fillRect(p.Light, x-0.9, top+4, 1.8, 4, 0.9)
	}
	c.fillRect(p.Light, 45.5, 81, 9, 20, 4.5)
	c.fillWave(p.Near.blend(black, 0.4), 94, 2, 90, 1)
}

func drawBazaar(c canvas, p Palette) {
	c.drawGlow(p.Light, 24, 48, 9)
	c.fillWave(p.Far.blend(p.Horizon, 0.5), 72, 4, 85, 0)
	for _, tower := range []placement{{31, 66, 0.5}, {81, 50, 0.32}, {71, 66, 0.5}, {52, 54, 1}} {
		c.fillRect(p.Near, tower.x-11*tower.scale, tower.y, 22*tower.scale, 45, 0)
		c.drawAt(tower.x, tower.y, tower.scale, 0, func() {
			c.MoveTo(-10, 1)
			c.CubicTo(-20, -12, -3, -15, 0, -22)
			c.CubicTo(3, -15, 20, -12, 10, 1)
			c.fillPath(p.Accent)
			c.fillRect(p.Light, -12, 0, 24, 1.8, 0.9)
			c.fillRect(p.Light, -4.5, 10, 9, 26, 4.5)
		})
	}
	c.fillWave(p.Far, 83, 3, 95, 3)
	c.fillWave(p.Far.blend(p.Near, 0.45), 93, 4, 110, 0)
}

func drawSkyline(c canvas, p Palette) {
	c.drawStars(45)
	c.drawGlow(p.Accent, 50, 58, 21)
	for x := -3.0; x < 100; x += 9 {
		c.fillRect(p.Far, x, c.pickNumber(55, 70), 9.2, 50, 0)
	}
	for index, top := range []float64{54, 70, 62, 76, 50, 72, 60} {
		left := float64(index) * 14.5
		c.fillRect(p.Near, left, top, 13, 100-top, 0)
		c.fillRect(p.Near, left+6, top-6, 0.7, 6, 0)
		for y := top + 3; y < 98; y += 4.5 {
			for x := left + 2; x < left+11; x += 3.5 {
				c.fillRect(p.Light.withOpacity(max(0.08, c.pickNumber(-0.7, 1))), x, y, 2, 2.4, 0.2)
			}
		}
	}
}

func drawManor(c canvas, p Palette) {
	c.drawStars(60)
	c.drawGlow(p.Light, 56, 54, 20)
	drawPines(c, p.Far, 84, 1)
	c.fillPolygon(p.Near, 24, 92, 24, 68, 21, 68, 31, 56, 40, 65, 40, 53, 37, 53, 48, 34, 59, 53, 56, 53,
		56, 62, 66, 62, 66, 55, 70, 55, 70, 62, 79, 71, 76, 71, 76, 92)
	for _, window := range []placement{{48, 55, 1.2}, {31, 72, 1}, {62, 75, 1}, {70, 75, 1}, {48, 82, 2}} {
		c.drawAt(window.x, window.y, window.scale, 0, func() {
			c.fillRect(p.Accent, -1.8, -3, 3.6, 6, 1.4)
			c.fillRect(p.Near, -0.2, -3, 0.4, 6, 0)
		})
	}
	c.fillWave(p.Near, 89, 2, 120, 2)
	c.drawCloud(p.Light.withOpacity(0.18), 16, 88, 1.8)
	c.drawCloud(p.Light.withOpacity(0.18), 84, 91, 1.5)
}
