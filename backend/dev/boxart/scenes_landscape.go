package boxart

func drawPines(c canvas, fill Color, y, scale float64) {
	for x := 0.0; x < 106; x += 10 * scale {
		c.drawAt(x, y, scale*c.pickNumber(0.8, 1.25), 0, func() {
			c.fillPolygon(fill, 0, -22, 4, -13, 2.3, -13, 6, -5, 4, -5, 8, 3, -8, 3, -4, -5, -6, -5, -2.3, -13, -4, -13)
		})
	}
	c.fillRect(fill, 0, y, 100, 100-y, 0)
}

func drawForest(c canvas, p Palette) {
	c.drawGlow(p.Light, 50, 56, 20)
	drawPines(c, p.Far, 72, 1.1)
	drawPines(c, p.Near, 90, 1.3)
	c.drawAt(64, 84, 1, -32, func() {
		c.fillEllipse(p.Accent.blend(black, 0.12), 0, 0, 14, 6)
		c.fillPolygon(cream, 8, -5, 19, 0, 8, 5, 10, 0)
	})
	c.fillEllipse(p.Accent, 48, 79, 11, 15)
	c.fillEllipse(cream, 48, 77, 5.5, 10)
	for _, side := range []float64{-1, 1} {
		c.fillPolygon(p.Accent, 48-side, 52, 48+side*5, 52, 48+side*12, 43, 48+side*14, 62, 48, 72)
		c.fillPolygon(p.Near, 48+side*7.5, 52.5, 48+side*11, 47.5, 48+side*11.6, 55)
		c.fillPolygon(cream, 48+side*14, 62, 48+side*4, 63.5, 48, 72)
		c.fillCircle(black, 48+side*5, 60.5, 1.1)
	}
	c.fillCircle(black, 48, 71, 1.6)
}

func drawMountains(c canvas, p Palette) {
	c.drawGlow(p.Light, 78, 46, 8)
	for _, peak := range []placement{{14, 54, 0.75}, {88, 57, 0.7}, {49, 39, 1.1}} {
		c.drawAt(peak.x, peak.y, peak.scale, 0, func() {
			c.fillPolygon(p.Far, 0, 0, 48, 64, -48, 64)
			c.fillPolygon(white, 0, 0, 13.5, 18, 7, 15, 3, 21, -2, 15, -7, 20, -9, 15, -13.5, 18)
			c.fillPolygon(p.Near.withOpacity(0.35), 0, 0, 48, 64, 10, 64, -1, 30, 3, 18)
		})
	}
	c.fillRect(p.Near, 48.7, 30.5, 0.6, 9, 0)
	c.fillPolygon(p.Accent, 49.3, 30.5, 57, 33, 49.3, 35.5)
	c.drawCloud(white.withOpacity(0.85), 24, 69, 1.1)
	c.drawCloud(white.withOpacity(0.85), 76, 74, 0.9)
	drawPines(c, p.Near, 97, 0.6)
}

func drawRailway(c canvas, p Palette) {
	c.drawGlow(p.Light, 70, 51, 13)
	c.fillPolygon(p.Far, 0, 46, 13, 46, 17, 58, 24, 60, 29, 74, 80, 76, 86, 54, 100, 52, 100, 100, 0, 100)
	c.fillRect(p.Near, 0, 75, 100, 25, 0)
	for x := 3.0; x < 100; x += 20 {
		c.fillRect(p.Far, x, 80, 14, 30, 7)
	}
	for _, puff := range []placement{{64, 46, 0.45}, {53, 40, 0.7}, {35, 36, 0.95}} {
		c.drawCloud(cream, puff.x, puff.y, puff.scale)
	}
	c.fillRect(p.Accent, 4, 58, 26, 13, 1.5)
	c.fillRect(p.Near, 44, 59, 28, 12, 5)
	c.fillRect(p.Accent, 33, 54, 14, 17, 1)
	c.fillRect(p.Near, 31, 52.5, 18, 2.2, 1)
	c.fillPolygon(p.Near, 63, 51, 71, 51, 68.5, 60, 65.5, 60)
	c.fillPolygon(p.Accent, 70, 67, 78, 75, 70, 75)
	for _, x := range []float64{7, 14.5, 22, 37.5} {
		c.fillRect(p.Light, x, 60, 5, 4.5, 0.8)
	}
	for _, x := range []float64{10, 24, 39, 50, 58, 66} {
		c.fillCircle(black, x, 71.7, 3.4)
		c.fillCircle(p.Light, x, 71.7, 1)
	}
}

func drawFarm(c canvas, p Palette) {
	c.drawCloud(white, 16, 43, 1)
	c.drawCloud(white, 86, 53, 0.8)
	c.fillWave(p.Far, 72, 1.5, 60, 0)
	rowColors := []Color{p.Accent, p.Light, p.Accent.blend(white, 0.5)}
	for index := range 11 {
		offset := float64(index - 5)
		c.fillPolygon(rowColors[index%3], 46.5+offset*10, 77, 53.5+offset*10, 77, 59+offset*24, 100, 41+offset*24, 100)
	}
	c.fillPolygon(p.Near, 45, 51, 55, 51, 60, 78, 40, 78)
	c.fillCircle(p.Near, 50, 51, 5)
	c.fillRect(p.Light, 48, 70, 4, 8, 1.5)
	for degrees := 35.0; degrees < 360; degrees += 90 {
		c.drawAt(50, 51, 1, degrees, func() {
			c.fillRect(cream, 0, -22, 6, 17, 0.5)
			c.fillRect(p.Near.blend(black, 0.4), -0.5, -23, 1, 23, 0.5)
		})
	}
	c.fillCircle(p.Accent, 50, 51, 1.7)
}

func drawBalloons(c canvas, p Palette) {
	c.fillWave(p.Far, 86, 4, 80, 1)
	c.fillWave(p.Near, 94, 3, 65, 4)
	c.drawCloud(white.withOpacity(0.8), 18, 72, 1.2)
	c.drawCloud(white.withOpacity(0.8), 84, 38, 0.9)
	for _, balloon := range []placement{{15, 44, 0.38}, {84, 62, 0.48}, {50, 51, 1}} {
		c.drawAt(balloon.x, balloon.y, balloon.scale, 0, func() {
			c.fillRect(p.Near, -3.6, 22, 0.5, 9, 0)
			c.fillRect(p.Near, 3.1, 22, 0.5, 9, 0)
			c.fillRect(Color("#7A4A2B"), -4.5, 29, 9, 6, 1.4)
			c.fillPolygon(p.Accent.blend(black, 0.15), -14.5, 12, 14.5, 12, 4.5, 24, -4.5, 24)
			c.fillCircle(p.Accent, 0, 0, 19)
			c.fillEllipse(p.Light, 0, 0, 13, 19)
			c.fillEllipse(p.Accent, 0, 0, 5.5, 19)
		})
	}
}

func drawPlanet(c canvas, p Palette) {
	c.drawStars(100)
	c.drawGlow(p.Far, 85, 84, 5)
	c.fillCircle(p.Light, 16, 41, 2.5)
	c.drawAt(50, 62, 1, -18, func() {
		c.drawGlow(p.Accent, 0, 0, 21)
		c.SetFillRuleEvenOdd()
		c.DrawEllipse(0, 0, 42, 11)
		c.DrawEllipse(0, -0.6, 31, 6.5)
		c.fillPath(p.Light)
		// The upper hemisphere hides the far side of the ring.
		c.DrawArc(0, 0, 21, -3.1, -0.04)
		c.fillPath(p.Accent)
		c.fillRect(p.Light.withOpacity(0.4), -12, -14, 19, 2.4, 1.2)
		c.fillRect(p.Near.withOpacity(0.2), -8, -8, 25, 3, 1.5)
		c.fillRect(p.Light.withOpacity(0.3), -18, -2, 20, 2, 1)
	})
}
