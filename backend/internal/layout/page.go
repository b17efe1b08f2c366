package layout

// Page is the positioned text of one page, as a PDF parser or an OCR program reports it.
type Page struct {
	// Width and Height are in points.
	Width, Height float32
	// Words are in content order.
	Words []Word
}

// Word is a run of characters without white space.
type Word struct {
	Text string
	Box  Box
	Font Font
	// IsRotated is true when the baseline is closer to vertical or upside down than to horizontal.
	IsRotated bool
}

// Font is the typeface of a word.
type Font struct {
	// Name is empty when it is unknown.
	Name string
	// Size is the rendered size in points.
	Size     float32
	IsBold   bool
	IsItalic bool
}

// Box is a rectangle in points, from the top left corner of the rendered page.
type Box struct {
	Left, Top, Right, Bottom float32
}

// NewTextBox returns the box of text on baseline. It is one fontSize high, whatever the letters are.
func NewTextBox(left, right, baseline, fontSize float32) Box {
	const ascent = 0.78
	return Box{Left: left, Top: baseline - ascent*fontSize, Right: right, Bottom: baseline + (1-ascent)*fontSize}
}

// Width returns the horizontal extent of b.
func (b Box) Width() float32 { return b.Right - b.Left }

// Height returns the vertical extent of b.
func (b Box) Height() float32 { return b.Bottom - b.Top }

// Union returns the smallest box that contains b and other.
func (b Box) Union(other Box) Box {
	return Box{
		Left: min(b.Left, other.Left), Top: min(b.Top, other.Top),
		Right: max(b.Right, other.Right), Bottom: max(b.Bottom, other.Bottom),
	}
}

// SharesRow reports whether b and other overlap vertically by more than half of the smaller height.
func (b Box) SharesRow(other Box) bool {
	return min(b.Bottom, other.Bottom)-max(b.Top, other.Top) > min(b.Height(), other.Height())/2
}

func (b Box) sharesColumn(other Box) bool {
	return min(b.Right, other.Right) > max(b.Left, other.Left)
}

func (b Box) centerX() float32 { return (b.Left + b.Right) / 2 }

func (b Box) centerY() float32 { return (b.Top + b.Bottom) / 2 }
