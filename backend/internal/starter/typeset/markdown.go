// Package typeset turns the Markdown source of a rulebook into a PDF that is legible at phone width.
//
// A source starts with a level-1 title and a summary paragraph. The rest consists of level-2
// headings, paragraphs, bulleted lists and figures. A figure is an image alone in its paragraph,
// and its alternative text is the caption. Text is plain, with no emphasis or links.
package typeset

import (
	"errors"
	"fmt"
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/text"
)

// BlockKind is the role of a [Block] in a document.
type BlockKind int

// The kinds of block.
const (
	Paragraph BlockKind = iota
	Heading
	ListItem
	Figure
)

// Block is a unit of a document that is never split across pages.
type Block struct {
	Kind BlockKind
	// Text is the block's content, or the caption of a figure.
	Text string
	// ImagePath is set for a figure only.
	ImagePath string
}

// Document is a parsed rulebook.
type Document struct {
	Title   string
	Summary string
	Blocks  []Block
}

// ParseMarkdown parses source. It returns an error for Markdown outside the package's subset.
func ParseMarkdown(source []byte) (Document, error) {
	root := goldmark.DefaultParser().Parse(text.NewReader(source))
	titleNode, isHeading := root.FirstChild().(*ast.Heading)
	if !isHeading || titleNode.Level != 1 {
		return Document{}, errors.New("source must start with a level-1 heading")
	}
	title, err := readPlainText(titleNode, source)
	if err != nil {
		return Document{}, err
	}
	blocks, err := parseBlocks(titleNode.NextSibling(), source)
	if err != nil {
		return Document{}, err
	}
	if len(blocks) == 0 || blocks[0].Kind != Paragraph {
		return Document{}, errors.New("a summary paragraph must follow the title")
	}
	return Document{Title: title, Summary: blocks[0].Text, Blocks: blocks[1:]}, nil
}

// parseBlocks converts firstNode and its following siblings, replacing each list with its items.
func parseBlocks(firstNode ast.Node, source []byte) ([]Block, error) {
	var blocks []Block
	for node := firstNode; node != nil; node = node.NextSibling() {
		if list, isList := node.(*ast.List); isList && !list.IsOrdered() {
			items, err := parseBlocks(list.FirstChild(), source)
			if err != nil {
				return nil, err
			}
			blocks = append(blocks, items...)
			continue
		}
		block, err := parseBlock(node, source)
		if err != nil {
			return nil, err
		}
		blocks = append(blocks, block)
	}
	return blocks, nil
}

func parseBlock(node ast.Node, source []byte) (Block, error) {
	heading, isHeading := node.(*ast.Heading)
	image, startsWithImage := node.FirstChild().(*ast.Image)

	var block Block
	textParent := node
	switch {
	case isHeading && heading.Level == 2:
		block.Kind = Heading
	case startsWithImage && node.ChildCount() == 1:
		block = Block{Kind: Figure, ImagePath: string(image.Destination)}
		textParent = image
	case node.Kind() == ast.KindListItem && node.ChildCount() == 1:
		block.Kind = ListItem
		textParent = node.FirstChild()
	case node.Kind() == ast.KindParagraph:
		block.Kind = Paragraph
	default:
		return Block{}, fmt.Errorf("unsupported Markdown block %s", node.Kind())
	}

	var err error
	block.Text, err = readPlainText(textParent, source)
	return block, err
}

// readPlainText joins the source lines of parent's text with spaces.
func readPlainText(parent ast.Node, source []byte) (string, error) {
	var content strings.Builder
	for node := parent.FirstChild(); node != nil; node = node.NextSibling() {
		textNode, isText := node.(*ast.Text)
		if !isText {
			return "", fmt.Errorf("unsupported Markdown inline %s after %q", node.Kind(), content.String())
		}
		content.Write(textNode.Value(source))
		if textNode.SoftLineBreak() || textNode.HardLineBreak() {
			content.WriteByte(' ')
		}
	}
	return content.String(), nil
}
