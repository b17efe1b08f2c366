package finder_test

import (
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/download"
	"quibble/backend/internal/rulebook/finder"
)

const pdfHeader = "%PDF-1.7"

// buildSite serves each body at its path, and any other path that ends in .pdf as a PDF.
func buildSite(bodyByPath map[string]string) *http.ServeMux {
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		if body, exists := bodyByPath[request.URL.Path]; exists {
			_, _ = io.WriteString(writer, body)
		} else if strings.HasSuffix(request.URL.Path, ".pdf") {
			_, _ = io.WriteString(writer, pdfHeader)
		} else {
			http.NotFound(writer, request)
		}
	})
	return mux
}

// crawlSite returns the paths of the PDFs that a search from the site's home page yields.
func crawlSite(t *testing.T, site http.Handler, language string) []string {
	t.Helper()
	server := httptest.NewServer(site)
	defer server.Close()
	crawler := finder.Crawler{
		Client: download.NewClient(func(address netip.AddrPort) bool { return address.String() == server.Listener.Addr().String() }),
		Logger: slog.New(slog.DiscardHandler), MaxFileBytes: 1 << 20, Timeout: time.Minute,
	}
	game := harborGame
	game.Links = []finder.Link{{URL: server.URL + "/"}}
	var paths []string
	for candidate := range crawler.FindPDFs(t.Context(), game, language) {
		paths = append(paths, strings.TrimPrefix(candidate.URL, server.URL))
	}
	return paths
}

func TestRulesInTheUsersLanguageComeFirst(t *testing.T) {
	site := buildSite(map[string]string{"/": `<a href="catalog.pdf">Catalog</a> <a href="rules_fr.pdf">Règles</a>
		<a href="rules_en.pdf">Rules</a> <a href="4711.pdf">Spielregeln (Deutsch)</a>`})

	assert.Equal(t, []string{"/4711.pdf", "/rules_en.pdf", "/rules_fr.pdf", "/catalog.pdf"}, crawlSite(t, site, "de"))
}

func TestCrawlerFollowsOnlyPagesAboutTheGame(t *testing.T) {
	site := buildSite(map[string]string{
		"/":      `<a href="/jobs">Jobs</a> <a href="/game">Lantern Harbor</a>`,
		"/jobs":  `<a href="/form.pdf">Form</a>`,
		"/game":  `<a href="/files">Downloads</a>`,
		"/files": `<a href="/get">Rulebook</a>`,
		"/get":   pdfHeader,
	})

	assert.Equal(t, []string{"/get"}, crawlSite(t, site, "en"))
}

func TestCrawlerSkipsWhatRobotsTxtDisallows(t *testing.T) {
	site := buildSite(map[string]string{
		"/robots.txt": "User-agent: QuibbleBot\nDisallow: /private/",
		"/":           `<a href="/private/rules.pdf">Rules</a> <a href="/moved.pdf">Rules</a> <a href="/public.pdf">Rules</a>`,
	})
	site.Handle("/moved.pdf", http.RedirectHandler("/private/other.pdf", http.StatusFound))

	assert.Equal(t, []string{"/public.pdf"}, crawlSite(t, site, "en"))
}

func TestCrawlerSkipsSiteWhoseRobotsTxtFails(t *testing.T) {
	site := buildSite(map[string]string{"/": pdfHeader})
	site.HandleFunc("/robots.txt", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusServiceUnavailable) })

	assert.Empty(t, crawlSite(t, site, "en"))
}

func TestCrawlerStopsOnAnEndlessSite(t *testing.T) {
	var requestCount atomic.Int64
	site := buildSite(nil)
	site.HandleFunc("/{$}", func(writer http.ResponseWriter, _ *http.Request) {
		pageNumber := requestCount.Add(1)
		for index := range 10 {
			fmt.Fprintf(writer, `<a href="/?page=%d-%d">More rules</a>`, pageNumber, index)
		}
	})

	crawlSite(t, site, "en")

	assert.EqualValues(t, 20, requestCount.Load())
}
