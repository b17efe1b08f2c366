package pdf

import (
	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"

	"quibble/backend/internal/layout"
)

type point struct{ x, y float32 }

// pageTransform maps PDF user space to points on the rendered page, applying its crop box and rotation.
type pageTransform struct {
	origin, xAxis, yAxis point
}

// measureTransform derives the transform from the device positions of three user space points.
func measureTransform(instance pdfium.Pdfium, page requests.Page, width, height float32) (pageTransform, error) {
	// FPDF_PageToDevice returns integers, so a large device keeps the rounding error negligible.
	const deviceSize, axisLength = 100_000, 1000
	var positions [3]point
	for index, sample := range [3]point{{0, 0}, {axisLength, 0}, {0, axisLength}} {
		result, err := instance.FPDF_PageToDevice(&requests.FPDF_PageToDevice{
			Page: page, SizeX: deviceSize, SizeY: deviceSize, PageX: float64(sample.x), PageY: float64(sample.y),
		})
		if err != nil {
			return pageTransform{}, err
		}
		positions[index] = point{float32(result.DeviceX) * width / deviceSize, float32(result.DeviceY) * height / deviceSize}
	}
	origin := positions[0]
	return pageTransform{
		origin: origin,
		xAxis:  point{(positions[1].x - origin.x) / axisLength, (positions[1].y - origin.y) / axisLength},
		yAxis:  point{(positions[2].x - origin.x) / axisLength, (positions[2].y - origin.y) / axisLength},
	}, nil
}

func (t pageTransform) mapVector(x, y float32) point {
	return point{x*t.xAxis.x + y*t.yAxis.x, x*t.xAxis.y + y*t.yAxis.y}
}

func (t pageTransform) mapRect(rect structs.FPDF_FS_RECTF) layout.Box {
	first, second := t.mapVector(rect.Left, rect.Top), t.mapVector(rect.Right, rect.Bottom)
	return layout.Box{
		Left: t.origin.x + min(first.x, second.x), Top: t.origin.y + min(first.y, second.y),
		Right: t.origin.x + max(first.x, second.x), Bottom: t.origin.y + max(first.y, second.y),
	}
}
