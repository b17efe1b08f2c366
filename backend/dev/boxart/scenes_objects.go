package boxart

func drawHive(c canvas, p Palette) {
	for row := range 6 {
		for column := range 8 {
			x, y := float64(column)*16+float64(row%2)*8-6, 40+float64(row)*13.8
			c.fillHexagon(p.Far.blend(p.Accent, c.pickNumber(0, 0.7)), x, y, 8.4)
		}
	}
	c.drawAt(50, 65, 1.15, 20, func() {
		for _, side := range []float64{-1, 1} {
			c.drawAt(side*14, -2, 1, side*22, func() { c.fillEllipse(white.withOpacity(0.88), 0, 0, 13, 6.5) })
			c.drawAt(side*2, -19, 1, side*25, func() { c.fillRect(p.Near, -0.4, -7, 0.8, 8, 0.4) })
		}
		c.fillPolygon(p.Near, -2, 17, 2, 17, 0, 23)
		c.fillEllipse(p.Near, 0, 3, 10.5, 15.5)
		c.fillCircle(p.Near, 0, -14, 6.3)
		c.fillRect(p.Light, -9, -5, 18, 3.6, 1.8)
		c.fillRect(p.Light, -10, 2, 20, 3.6, 1.8)
		c.fillRect(p.Light, -8.4, 9, 16.8, 3.6, 1.8)
	})
}

func drawMosaic(c canvas, p Palette) {
	for row := range 3 {
		for column := range 5 {
			ground, petal := p.Light, p.Near
			if (row+column)%2 == 0 {
				ground, petal = p.Far, p.Light
			}
			x, y := float64(column)*23+4, 44+float64(row)*23
			c.fillRect(ground, x-11, y-11, 22, 22, 1.5)
			for degrees := 0.0; degrees < 360; degrees += 90 {
				c.drawAt(x, y, 1, degrees+45, func() { c.fillEllipse(petal, 0, -7, 2.6, 4.8) })
				c.drawAt(x, y, 1, degrees, func() { c.fillPolygon(p.Accent, 0, -4.5, 1.8, -7.5, 0, -10, -1.8, -7.5) })
			}
			c.fillCircle(p.Accent, x, y, 2.2)
		}
	}
}

func drawPotions(c canvas, p Palette) {
	c.drawStars(85)
	c.fillRect(p.Near, 0, 87, 100, 13, 0)
	liquids := []Color{p.Far, p.Light, p.Accent}
	glass := p.Horizon.blend(white, 0.45)
	for index, flask := range []placement{{18, 77, 0.62}, {82, 76, 0.68}, {50, 69, 1.1}} {
		c.drawAt(flask.x, flask.y, flask.scale, 0, func() {
			c.fillCircle(liquids[index].withOpacity(0.16), 0, 0, 22)
			c.fillRect(Color("#B07A4A"), -3.5, -33, 7, 7, 1.2)
			c.fillRect(glass, -4.5, -28, 9, 15, 0)
			c.fillRect(glass, -6.5, -29, 13, 3, 1.5)
			c.fillCircle(glass, 0, 0, 17)
			c.DrawArc(0, 0, 15, -0.3, 3.44)
			c.fillPath(liquids[index])
			for _, bubble := range []placement{{-5, 5, 2}, {5, 1, 1.4}, {2, 9, 1}, {1, -10, 1.8}, {-1, -18, 1.2}} {
				c.fillCircle(white.withOpacity(0.65), bubble.x, bubble.y, bubble.scale)
			}
		})
	}
}

func drawGears(c canvas, p Palette) {
	metals := []Color{p.Far, p.Far, p.Light, p.Light, p.Accent}
	for index, gear := range []placement{{6, 92, 1.1}, {92, 92, 1}, {81, 48, 0.62}, {13, 48, 0.5}, {46, 65, 1.15}} {
		c.drawAt(gear.x, gear.y, gear.scale, c.pickNumber(0, 30), func() {
			for degrees := 0.0; degrees < 360; degrees += 30 {
				c.drawAt(0, 0, 1, degrees, func() { c.fillPolygon(metals[index], -3.2, -17, -2, -23, 2, -23, 3.2, -17) })
			}
			c.fillCircle(metals[index], 0, 0, 18.5)
			c.fillCircle(metals[index].blend(black, 0.2), 0, 0, 15)
			for degrees := 0.0; degrees < 360; degrees += 72 {
				c.drawAt(0, 0, 1, degrees, func() { c.fillCircle(p.Near, 0, -9.5, 3.7) })
			}
			c.fillHexagon(cream, 0, 0, 3.2)
		})
	}
}

func drawSpeechBubbles(c canvas, p Palette) {
	for range 45 {
		c.drawAt(c.pickNumber(0, 100), c.pickNumber(31, 100), 1, c.pickNumber(0, 180), func() {
			c.fillRect(p.Far, 0, 0, 3, 1.1, 0.5)
		})
	}
	c.drawAt(38, 52, 1, -8, func() {
		c.fillRect(p.Light, -26, -15, 52, 30, 12)
		c.fillPolygon(p.Light, -16, 13, -20, 25, -3, 13)
		for _, x := range []float64{-12, 0, 12} {
			c.fillCircle(p.Near, x, 0, 3.4)
		}
	})
	c.drawAt(68, 74, 1, 10, func() {
		c.fillCircle(p.Accent, 0, 0, 17)
		c.fillPolygon(p.Accent, 5, 14, 21, 18, 14, 5)
		c.fillRect(p.Near, -2.3, -11, 4.6, 14, 2.3)
		c.fillCircle(p.Near, 0, 8.5, 2.7)
	})
}
