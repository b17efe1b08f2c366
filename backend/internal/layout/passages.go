package layout

import (
	"strings"

	"quibble/backend/internal/passage"
)

// maxSectionWordCount ends an unnumbered section at the next page. In a longer one, later headings are usually pictures.
const maxSectionWordCount = 700

// buildPassages converts paragraphs, which are in reading order, and gives each its headings.
func buildPassages(paragraphs []*paragraph, pages []Page, words vocabulary, bodyFont Font) []passage.Passage {
	var passages []passage.Passage
	var headings outline
	sectionWordCount := 0
	for index, current := range paragraphs {
		startsPage := index > 0 && current.lines[0].pageNumber != paragraphs[index-1].lines[0].pageNumber
		if startsPage && exampleTitle.MatchString(headings.getTitle(0)) {
			headings = headings[:len(headings)-1]
		}
		if startsPage && sectionWordCount > maxSectionWordCount && !outlineNumber.MatchString(headings.getTitle(0)) {
			headings = nil
		}
		tokens := tokenizeLines(current.lines, words)
		sectionWordCount += len(tokens)
		if current.kind == kindHeading {
			headings = headings.push(strings.Trim(joinTokens(tokens), bulletCharacters+".:>- "), getProminence(current))
			sectionWordCount = 0
			continue
		}
		if current.kind != passage.KindTableRow && CountLetters(current.text) < 2 {
			continue
		}

		ownHeadings := headings
		if label := findRunInHeading(current); label != "" && current.kind == passage.KindParagraph {
			ownHeadings = headings.push(label, 0)
			// A label in capitals opens a section, and a bold one titles its own paragraph only.
			if isUppercase(label) {
				headings, sectionWordCount = ownHeadings, 0
			}
		}
		template := passage.Passage{Kind: current.kind, Section: ownHeadings.getTitle(0), ParentSection: ownHeadings.getTitle(1)}
		if current.kind == passage.KindListItem {
			template.Marker, tokens = normalizeMarker(tokens[0].text), tokens[1:]
		}
		passages = append(passages, splitByPage(template, tokens, pages, bodyFont)...)
	}
	return passages
}

func normalizeMarker(text string) string {
	if foldWord(text) == "" {
		return bullet
	}
	return strings.TrimSpace(text)
}

// splitByPage returns a copy of template for each page that the sentences of tokens lie on.
func splitByPage(template passage.Passage, tokens []token, pages []Page, bodyFont Font) []passage.Passage {
	var passages []passage.Passage
	for _, sentence := range splitSentences(tokens) {
		if pageNumber := findMainPage(sentence); pageNumber != template.Page {
			template.Page = pageNumber
			passages = append(passages, template)
			template.Marker = ""
		}
		last := &passages[len(passages)-1]
		last.Sentences = append(last.Sentences, passage.Sentence{
			Text:    joinTokens(sentence),
			Rects:   buildRects(sentence, last.Page, pages[last.Page-1]),
			IsAside: isAside(sentence, bodyFont),
		})
	}
	return passages
}
