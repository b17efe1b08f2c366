// Package bggsite is a stand-in for BoardGameGeek that speaks its HTTP protocol, quirks included,
// so that development and tests run the real client. It keeps its members' data in memory.
package bggsite

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"testing"

	"quibble/backend/internal/bgg"
)

// Token is the one application token that the site accepts.
const Token = "stand-in-token"

// Options configures a Site.
type Options struct {
	// URL is the address at which the Site is served. It may have a path.
	URL string
	// PublisherURL and RulesURL are the official page and the rules link of LinkedGameID.
	PublisherURL, RulesURL string
}

// Site is the stand-in. It is safe for concurrent use.
type Site struct {
	options  Options
	basePath string
	handler  http.Handler
	// imageCache holds the encoded image for each request path.
	imageCache sync.Map

	// mutex guards the fields below, and is held while a request other than for an image is handled.
	mutex             sync.Mutex
	gameByID          map[string]game
	hotGameIDs        []string
	members           []*member
	lastID            int
	statusChangeCount int
	faults            map[Endpoint][]Fault
	faultsCleared     *sync.Cond
	requestCount      map[Endpoint]int
}

// New returns a Site with the invented games, the starter games and the development account.
func New(options Options) (*Site, error) {
	siteURL, err := url.Parse(options.URL)
	if err != nil {
		return nil, fmt.Errorf("parse Options.URL: %w", err)
	}
	gameByID, err := getSharedGames()
	if err != nil {
		return nil, err
	}
	s := &Site{
		options:      options,
		basePath:     siteURL.Path,
		gameByID:     maps.Clone(gameByID),
		hotGameIDs:   HotGameIDs,
		faults:       map[Endpoint][]Fault{},
		requestCount: map[Endpoint]int{},
	}
	s.faultsCleared = sync.NewCond(&s.mutex)
	s.handler = http.StripPrefix(s.basePath, s.buildRouter())
	s.SetAccount(buildDevAccount(gameByID))
	return s, nil
}

// Start serves a new Site on a loopback port until the test ends. It sets options.URL.
func Start(tb testing.TB, options Options) *Site {
	tb.Helper()
	server := httptest.NewUnstartedServer(nil)
	tb.Cleanup(server.Close)
	options.URL = "http://" + server.Listener.Addr().String()
	site, err := New(options)
	if err != nil {
		tb.Fatal(err)
	}
	server.Config.Handler = site
	server.Start()
	// Close would wait for a request that FaultNoResponse holds.
	tb.Cleanup(site.ClearFaults)
	return site
}

func (s *Site) buildRouter() *http.ServeMux {
	router := http.NewServeMux()
	for endpoint, handle := range map[Endpoint]endpointHandler{
		EndpointSearch:          requireToken(s.handleSearch),
		EndpointHot:             requireToken(s.handleHot),
		EndpointThing:           requireToken(s.handleThing),
		EndpointUser:            requireToken(s.handleUser),
		EndpointCollection:      requireToken(s.handleCollection),
		EndpointPlays:           requireToken(s.handlePlays),
		EndpointGallery:         s.handleGallery,
		EndpointItem:            s.handleItem,
		EndpointWebLinks:        s.handleWebLinks,
		EndpointLogin:           s.handleLogin,
		EndpointPlayWrite:       s.handlePlayWrite,
		EndpointCollectionWrite: s.handleCollectionWrite,
	} {
		router.HandleFunc(string(endpoint), s.applyFaults(endpoint, handle))
	}
	router.HandleFunc("GET /covers/{gameID}", s.serveCover)
	router.HandleFunc("GET /photos/{gameID}/{index}/{size}", s.servePhoto)
	return router
}

func (s *Site) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.handler.ServeHTTP(writer, request)
}

// BuildClientOptions returns the options of a client of this site that is not paced and retries at once.
func (s *Site) BuildClientOptions() bgg.Options {
	return bgg.Options{SiteURL: s.options.URL, JSONAPIURL: s.options.URL, Token: Token, Limiter: unlimited{}}
}

// NewClient returns a client with BuildClientOptions.
func (s *Site) NewClient() *bgg.Client {
	return bgg.NewClient(s.BuildClientOptions())
}

// ListGameIDs returns the id of every game on the site.
func (s *Site) ListGameIDs() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Sorted(maps.Keys(s.gameByID))
}

// SetHotGames replaces the hot list.
func (s *Site) SetHotGames(gameIDs ...string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.hotGameIDs = gameIDs
}

type unlimited struct{}

func (unlimited) Wait(context.Context) error { return nil }
