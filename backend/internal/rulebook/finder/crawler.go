package finder

import (
	"bufio"
	"bytes"
	"cmp"
	"context"
	"io"
	"iter"
	"log/slog"
	"slices"
	"strings"
	"time"

	"quibble/backend/internal/download"
)

const (
	maxRequestCount = 20
	maxPDFCount     = 6
	// maxDepth reaches a PDF from a home page by way of the game's page and its download page.
	maxDepth = 3
	// catalogLinkBonus ranks the catalogue's own links, whose labels say little, with a page's good ones.
	catalogLinkBonus = 5
	sniffedByteCount = 1024
)

// Crawler follows links politely: one request at a time, few of them, and only where robots.txt allows.
type Crawler struct {
	Client *download.Client
	Logger *slog.Logger
	// MaxFileBytes and Timeout limit each request.
	MaxFileBytes int64
	Timeout      time.Duration
}

// Candidate is a PDF that a link led to.
type Candidate struct {
	Link
	// Content is valid until the iteration continues.
	Content io.Reader
}

type queuedLink struct {
	Link
	depth, score int
}

// crawl is the state of one call of FindPDFs.
type crawl struct {
	Crawler
	game     Game
	language string
	robots   robotsChecker
	queue    []queuedLink
	isQueued map[string]bool
	pdfCount int
}

// FindPDFs yields the PDFs that the links of game lead to, first those likeliest to be its rulebook in
// the ISO 639-1 language. It skips a link that fails.
func (c Crawler) FindPDFs(ctx context.Context, game Game, language string) iter.Seq[Candidate] {
	return func(yield func(Candidate) bool) {
		state := crawl{
			Crawler: c, game: game, language: language, isQueued: map[string]bool{},
			robots: robotsChecker{client: c.Client, resultByOrigin: map[string]robotsResult{}},
		}
		state.enqueueLinks(game.Links, 0)
		for range maxRequestCount {
			if len(state.queue) == 0 || state.pdfCount == maxPDFCount || ctx.Err() != nil {
				return
			}
			next := state.queue[0]
			state.queue = state.queue[1:]
			if err := state.visitLink(ctx, next, yield); err != nil {
				c.Logger.InfoContext(ctx, "rulebook link is skipped", "url", next.URL, "reason", err)
			}
		}
	}
}

func (c *crawl) enqueueLinks(links []Link, depth int) {
	for _, link := range links {
		if c.isQueued[link.URL] {
			continue
		}
		c.isQueued[link.URL] = true
		queued := queuedLink{Link: link, depth: depth, score: scoreLink(link, c.game, c.language)}
		if depth == 0 {
			queued.score += catalogLinkBonus
		}
		c.queue = append(c.queue, queued)
	}
	slices.SortStableFunc(c.queue, func(first, second queuedLink) int { return cmp.Compare(second.score, first.score) })
}

// visitLink yields a PDF, and enqueues the links of a web page. It empties the queue when yield ends the iteration.
func (c *crawl) visitLink(ctx context.Context, link queuedLink, yield func(Candidate) bool) error {
	response, err := c.Client.Get(ctx, download.Request{URL: link.URL, MaxBytes: c.MaxFileBytes, Timeout: c.Timeout, CheckURL: c.robots.checkURL})
	if err != nil {
		return err
	}
	defer response.Body.Close()

	// Servers label PDFs inconsistently, so the content decides. A short body makes Peek return an error with its bytes.
	body := bufio.NewReader(response.Body)
	head, _ := body.Peek(sniffedByteCount)
	if bytes.Contains(head, []byte("%PDF-")) {
		c.pdfCount++
		if !yield(Candidate{Link: link.Link, Content: body}) {
			c.queue = nil
		}
		return nil
	}
	if link.depth == maxDepth || !strings.Contains(response.Header.Get("Content-Type"), "html") {
		return nil
	}
	links, err := extractLinks(body, response.Request.URL, c.game)
	c.enqueueLinks(links, link.depth+1)
	return err
}
