// Package publishersite is a stand-in for the web site of the publisher of Lantern Harbor, an invented game.
package publishersite

import (
	_ "embed"
	"net/http"
	"strings"
	"time"

	"quibble/backend/internal/pdf/pdftest"
)

// The paths of the site, below the prefix that it is mounted at.
const (
	GamePagePath = "/games/lantern-harbor"
	RulebookPath = "/files/lantern-harbor-rules.pdf"
	// CatalogPath is a product catalogue that is named like the game, which a search must skip.
	CatalogPath = "/files/lantern-harbor.pdf"
)

var (
	//go:embed content/game.html
	gamePage string
	//go:embed content/rules.txt
	rulesText string
	//go:embed content/catalog.txt
	catalogText string
)

// NewHandler returns the site.
func NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET "+GamePagePath, func(writer http.ResponseWriter, request *http.Request) {
		http.ServeContent(writer, request, "game.html", time.Time{}, strings.NewReader(gamePage))
	})
	mux.Handle("GET "+RulebookPath, newPDFHandler(rulesText))
	mux.Handle("GET "+CatalogPath, newPDFHandler(catalogText))
	return mux
}

// newPDFHandler serves source as a PDF. A blank line starts a page.
func newPDFHandler(source string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		document := pdftest.NewWriter()
		for page := range strings.SplitSeq(source, "\n\n") {
			pdftest.AddTextPage(document, page)
		}
		if err := document.Output(writer); err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
		}
	}
}
