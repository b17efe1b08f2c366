package rulebook_test

import (
	"bytes"
	"context"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"quibble/backend/internal/download"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ocr"
	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/rulebook/finder"
	"quibble/backend/internal/testsupport"
)

const (
	gameID   = "13"
	ruleText = "Each player takes one boat and three coins, and places the boat at the lighthouse."
)

// publisher is a web site of PDFs, and the GameSource that links to all of them.
type publisher struct {
	server      *httptest.Server
	files       sync.Map
	searchCount atomic.Int64
}

func (p *publisher) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if content, exists := p.files.Load(request.URL.Path); exists {
		_, _ = writer.Write(content.([]byte))
		return
	}
	http.NotFound(writer, request)
}

func (p *publisher) DescribeGame(context.Context, string) (finder.Game, error) {
	p.searchCount.Add(1)
	return finder.Game{
		Names: []string{"Lantern Harbor"},
		Links: []finder.Link{{URL: p.server.URL + "/first.pdf"}, {URL: p.server.URL + "/second.pdf"}},
	}, nil
}

// fixture is a Service on stores of its own, whose jobs wait for startWorkers.
type fixture struct {
	*rulebook.Service
	t         *testing.T
	deps      rulebook.Dependencies
	clock     *testsupport.Clock
	publisher *publisher
	userID    uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	site := &publisher{}
	site.server = httptest.NewServer(site)
	t.Cleanup(site.server.Close)
	clock, redis, logger := testsupport.NewClock(), testsupport.NewRedis(t), testsupport.NewLogger(t)
	deps := rulebook.Dependencies{
		DB: testsupport.NewDatabase(t), Bucket: testsupport.NewBucket(t), Queue: jobs.NewQueue(redis, logger),
		Limiter: ratelimit.NewLimiter(redis, 10), Logger: logger, Now: clock.Now,
		PDFEngine: pdftest.Engine, Recognizer: ocr.NewTesseract(), Games: site,
		Downloader: download.NewClient(func(address netip.AddrPort) bool { return address.String() == site.server.Listener.Addr().String() }),
	}
	return &fixture{
		Service: rulebook.NewService(deps), t: t, deps: deps, clock: clock, publisher: site, userID: testsupport.CreateUser(t, deps.DB).ID,
	}
}

func (f *fixture) startWorkers() { testsupport.StartWorkers(f.t, f.deps.Queue) }

// discardJobs replaces the queue with an empty one, as when Redis loses its data.
func (f *fixture) discardJobs() {
	f.deps.Queue = testsupport.NewQueue(f.t)
	f.Service = rulebook.NewService(f.deps)
}

func (f *fixture) uploadPDF(userID uuid.UUID, title string, content []byte) rulebook.Rulebook {
	f.t.Helper()
	source, err := f.ReceiveUpload(f.t.Context(), userID, bytes.NewReader(content))
	require.NoError(f.t, err)
	defer source.Remove()
	added, err := f.AddUpload(f.t.Context(), userID, gameID, title, source)
	require.NoError(f.t, err)
	return added
}

func (f *fixture) importPDF(content []byte) rulebook.Rulebook {
	f.t.Helper()
	imported, err := f.Import(f.t.Context(), gameID, "Rules", bytes.NewReader(content), func(int, int) {})
	require.NoError(f.t, err)
	return imported
}

func (f *fixture) addLink(url string) rulebook.Rulebook {
	f.t.Helper()
	added, err := f.AddLink(f.t.Context(), f.userID, gameID, "", url)
	require.NoError(f.t, err)
	return added
}

func (f *fixture) getOverview() rulebook.Overview {
	f.t.Helper()
	overview, err := f.GetOverview(f.t.Context(), f.userID, gameID)
	require.NoError(f.t, err)
	return overview
}

func (f *fixture) waitUntilProcessed(rulebookID uuid.UUID) (latest rulebook.Rulebook) {
	f.t.Helper()
	testsupport.WaitUntil(f.t, "the rulebook is processed", func() bool {
		var err error
		latest, err = f.Get(f.t.Context(), f.userID, rulebookID)
		require.NoError(f.t, err)
		return latest.Status != rulebook.StatusProcessing
	})
	return latest
}

func (f *fixture) countBlobs(suffix string) int {
	f.t.Helper()
	objects, _, err := f.deps.Bucket.ListPage(f.t.Context(), blob.FirstPageToken, 100, nil)
	require.NoError(f.t, err)
	count := 0
	for _, object := range objects {
		if strings.HasSuffix(object.Key, suffix) {
			count++
		}
	}
	return count
}
