package finder

import (
	"fmt"
	"io"
	"net/url"
	"slices"
	"strings"

	"github.com/PuerkitoBio/goquery"
)

const (
	maxPageBytes = 2 << 20
	maxURLLength = 2000
)

// extractLinks returns the links of an HTML page that can lead to the rulebook of game.
func extractLinks(page io.Reader, pageURL *url.URL, game Game) ([]Link, error) {
	document, err := goquery.NewDocumentFromReader(io.LimitReader(page, maxPageBytes))
	if err != nil {
		return nil, fmt.Errorf("parse HTML: %w", err)
	}
	var links []Link
	for _, anchor := range document.Find("a[href]").EachIter() {
		target, err := pageURL.Parse(strings.TrimSpace(anchor.AttrOr("href", "")))
		if err != nil || target.Scheme != "http" && target.Scheme != "https" {
			continue
		}
		target.Fragment = ""
		link := Link{
			URL:   strings.ToValidUTF8(target.String(), ""),
			Label: anchor.Text() + " " + anchor.AttrOr("title", "") + " " + anchor.Find("img").AttrOr("alt", ""),
		}
		if language, _, _ := strings.Cut(anchor.AttrOr("hreflang", ""), "-"); language != "" {
			link.Languages = []string{strings.ToLower(language)}
		}
		words := link.getWords()
		isRelatedPage := target.Host == pageURL.Host && (containsWord(words, downloadWord) || game.isNamedIn(words))
		if len(link.URL) <= maxURLLength && (slices.Contains(words, "pdf") || containsWord(words, rulesWord) || isRelatedPage) {
			links = append(links, link)
		}
	}
	return links, nil
}

// scoreLink estimates how directly link leads to the rulebook of game in language. Higher is better.
func scoreLink(link Link, game Game, language string) int {
	words := link.getWords()
	languages := link.Languages
	if len(languages) == 0 {
		for code, pattern := range languageWords {
			if containsWord(words, pattern) {
				languages = append(languages, code)
			}
		}
	}
	signals := []struct {
		isPresent bool
		weight    int
	}{
		{slices.Contains(languages, language), 3},
		{len(languages) > 0 && !slices.Contains(languages, language), -3},
		{slices.Contains(languages, "en"), 1},
		{game.isNamedIn(words), 5},
		{containsWord(words, rulesWord), 3},
		{slices.Contains(words, "pdf"), 1},
		{containsWord(words, supplementWord), -5},
		{containsWord(words, catalogWord), -8},
		{containsWord(words, expansionWord) && !game.IsExpansion, -8},
	}
	score := 0
	for _, signal := range signals {
		if signal.isPresent {
			score += signal.weight
		}
	}
	return score
}
