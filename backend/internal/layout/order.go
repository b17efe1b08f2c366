package layout

import (
	"cmp"
	"slices"

	"quibble/backend/internal/passage"
)

// orderNode is a paragraph in the topological sort of a page.
type orderNode struct {
	paragraph *paragraph
	extent    Box
	// blockerCount is the number of unread paragraphs above this one in its column.
	blockerCount int
}

func (n *orderNode) isAbove(other *orderNode) bool {
	return n.extent.Top < other.extent.Top && n.extent.sharesColumn(other.extent)
}

// sortByReadingOrder sorts a page's paragraphs topologically: each comes after everything above it in
// its column, and the leftmost column comes first. Captions, which can straddle columns, take no part;
// each follows the text nearest to it.
func sortByReadingOrder(paragraphs []*paragraph, pageWidth float32) []*paragraph {
	var body, captions []*paragraph
	for _, current := range paragraphs {
		if current.kind == passage.KindCaption {
			captions = append(captions, current)
		} else {
			body = append(body, current)
		}
	}
	if len(body) == 0 {
		return captions
	}
	captionsByAnchor := map[*paragraph][]*paragraph{}
	for _, caption := range captions {
		anchor := findNearestParagraph(body, caption.box)
		captionsByAnchor[anchor] = append(captionsByAnchor[anchor], caption)
	}

	var sorted, pendingCaptions []*paragraph
	for _, current := range sortBody(body, pageWidth) {
		// A caption waits for the end of a list or table.
		if current.kind != passage.KindListItem && current.kind != passage.KindTableRow {
			sorted, pendingCaptions = append(sorted, pendingCaptions...), nil
		}
		sorted = append(sorted, current)
		pendingCaptions = append(pendingCaptions, captionsByAnchor[current]...)
	}
	return append(sorted, pendingCaptions...)
}

func sortBody(body []*paragraph, pageWidth float32) []*paragraph {
	unread := make([]*orderNode, len(body))
	for index, current := range body {
		unread[index] = &orderNode{paragraph: current, extent: getExtent(current, body, pageWidth)}
	}
	for _, upper := range unread {
		adjustBlockerCounts(unread, upper, 1)
	}

	sorted := make([]*paragraph, 0, len(body))
	var previous *paragraph
	for len(unread) > 0 {
		next := selectNextNode(unread, previous)
		unread = slices.DeleteFunc(unread, func(node *orderNode) bool { return node == next })
		adjustBlockerCounts(unread, next, -1)
		sorted, previous = append(sorted, next.paragraph), next.paragraph
	}
	return sorted
}

func adjustBlockerCounts(nodes []*orderNode, upper *orderNode, delta int) {
	for _, node := range nodes {
		if upper.isAbove(node) {
			node.blockerCount += delta
		}
	}
}

// selectNextNode returns the leftmost unblocked node. Content order overrides that for a node that
// lies wholly higher, as when the right column of one section precedes the next section's heading.
func selectNextNode(unread []*orderNode, previous *paragraph) *orderNode {
	var leftmost, successor *orderNode
	for _, node := range unread {
		if node.blockerCount > 0 {
			continue
		}
		if leftmost == nil || node.extent.Left < leftmost.extent.Left {
			leftmost = node
		}
		if previous == nil && isPageTitle(node, unread) || previous != nil && node.paragraph.follows(previous) {
			successor = node
		}
	}
	if successor != nil && successor.extent.Bottom <= leftmost.extent.Top {
		return successor
	}
	return leftmost
}

// isPageTitle reports whether node is the first in content order and larger than all of nodes.
func isPageTitle(node *orderNode, nodes []*orderNode) bool {
	return node == nodes[0] && !slices.ContainsFunc(nodes[1:], func(other *orderNode) bool {
		return !isLarger(node.paragraph.font, other.paragraph.font)
	})
}

// getExtent returns the area that target governs, less a margin, so that columns which touch stay separate.
// A heading with nothing beside it governs its whole section, or the page's width when it is centered.
func getExtent(target *paragraph, body []*paragraph, pageWidth float32) Box {
	extent := target.box
	for titled := target.titled; titled != nil && titled.box.sharesColumn(target.box); titled = titled.titled {
		extent.Right = max(extent.Right, titled.box.Right)
	}
	isBeside := func(other *paragraph) bool { return other != target && other.box.SharesRow(extent) }
	if target.kind == kindHeading && !slices.ContainsFunc(body, isBeside) {
		extent.Right = max(extent.Right, findSectionRight(target, body))
		if getDistance(target.box.centerX(), pageWidth/2) < 0.04*pageWidth {
			extent.Left, extent.Right = 0, pageWidth
		}
	}
	extent.Right -= min(target.font.Size, extent.Width()/4)
	return extent
}

// findSectionRight returns the right edge of the text below heading, up to the next heading of its rank.
func findSectionRight(heading *paragraph, body []*paragraph) float32 {
	below := slices.DeleteFunc(slices.Clone(body), func(other *paragraph) bool {
		return other.box.Top <= heading.box.Top || !other.box.sharesColumn(heading.box)
	})
	slices.SortStableFunc(below, func(first, second *paragraph) int { return cmp.Compare(first.box.Top, second.box.Top) })
	right := heading.box.Right
	for _, other := range below {
		if other.kind == kindHeading && getProminence(other) >= getProminence(heading) {
			break
		}
		right = max(right, other.box.Right)
	}
	return right
}

func findNearestParagraph(paragraphs []*paragraph, box Box) *paragraph {
	getGap := func(other Box) float32 {
		return max(other.Left-box.Right, box.Left-other.Right, 0) + max(other.Top-box.Bottom, box.Top-other.Bottom, 0)
	}
	return slices.MinFunc(paragraphs, func(first, second *paragraph) int {
		return cmp.Compare(getGap(first.box), getGap(second.box))
	})
}
