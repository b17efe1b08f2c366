package rulebook_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/testsupport"
)

func TestStoredDocumentKeepsPagesSectionsAndRectangles(t *testing.T) {
	f := newFixture(t)

	document, err := f.LoadDocument(t.Context(), f.importPDF(pdftest.BuildPDF(t, "First "+ruleText, "# Setup\n"+ruleText)))

	require.NoError(t, err)
	require.Len(t, document.Passages, 2)
	last := document.Passages[1]
	assert.Equal(t, []any{2, "Setup", ruleText, 2}, []any{last.Page, last.Section, last.Text(), len(last.Sentences[0].Rects)})
}

func TestProcessingRulebookIsNotListedAsReady(t *testing.T) {
	f := newFixture(t)
	f.uploadPDF(f.userID, "Mine", pdftest.BuildPDF(t, ruleText))

	ready, err := f.ListReady(t.Context(), f.userID, gameID)

	require.NoError(t, err)
	assert.Empty(t, ready)
}

func TestUploadsAndLinksResumeAfterRedisLosesItsData(t *testing.T) {
	f := newFixture(t)
	f.publisher.files.Store("/linked.pdf", pdftest.BuildPDF(t, "Linked. "+ruleText))
	uploaded, linked := f.uploadPDF(f.userID, "Mine", pdftest.BuildPDF(t, ruleText)), f.addLink(f.publisher.server.URL+"/linked.pdf")
	f.discardJobs()
	f.startWorkers()

	require.NoError(t, f.ResumeUnfinishedWork(t.Context()))

	assert.Equal(t, rulebook.StatusReady, f.waitUntilProcessed(uploaded.ID).Status)
	assert.Equal(t, rulebook.StatusReady, f.waitUntilProcessed(linked.ID).Status)
}

// abandonUpload returns an upload whose worker died attemptCount times, the last time just now.
func abandonUpload(t *testing.T, f *fixture, attemptCount int) rulebook.Rulebook {
	t.Helper()
	added := f.uploadPDF(f.userID, "Mine", pdftest.BuildPDF(t, ruleText))
	f.discardJobs()
	f.startWorkers()
	leaseEnd := f.clock.Now().Add(20 * time.Second)
	require.NoError(t, f.deps.DB.Exec("UPDATE rulebook_files SET attempt_count = ?, lease_expires_at = ?", attemptCount, leaseEnd).Error)
	return added
}

func TestIngestionResumesWhenTheLeaseOfADeadWorkerExpires(t *testing.T) {
	f := newFixture(t)
	added := abandonUpload(t, f, 1)
	f.clock.Advance(time.Minute)

	require.NoError(t, f.ResumeUnfinishedWork(t.Context()))

	assert.Equal(t, rulebook.StatusReady, f.waitUntilProcessed(added.ID).Status)
}

func TestFileThatKeepsKillingItsWorkerFails(t *testing.T) {
	f := newFixture(t)
	added := abandonUpload(t, f, 8)
	f.clock.Advance(time.Minute)

	require.NoError(t, f.ResumeUnfinishedWork(t.Context()))

	assert.Equal(t, rulebook.FailureUnreadable, f.waitUntilProcessed(added.ID).Failure)
}

func TestAddingAFailedFileAgainRetriesIt(t *testing.T) {
	f := newFixture(t)
	content := pdftest.BuildPDF(t, ruleText)
	f.uploadPDF(f.userID, "Mine", content)
	require.NoError(t, f.deps.DB.Exec("UPDATE rulebook_files SET status = 'failed', failure = 'timedOut', attempt_count = 9").Error)

	added := f.uploadPDF(f.userID, "Mine", content)
	f.startWorkers()

	assert.Equal(t, rulebook.StatusReady, f.waitUntilProcessed(added.ID).Status)
}

func TestBadLinkFailsWithItsCause(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()
	forbidden := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("the forbidden server received a request") }))
	defer forbidden.Close()
	f.publisher.files.Store("/page.html", []byte("<html></html>"))

	for url, expected := range map[string]rulebook.Failure{
		f.publisher.server.URL + "/missing.pdf": rulebook.FailureDownloadFailed,
		f.publisher.server.URL + "/page.html":   rulebook.FailureNotPDF,
		forbidden.URL + "/rules.pdf":            rulebook.FailureDownloadFailed,
	} {
		assert.Equal(t, expected, f.waitUntilProcessed(f.addLink(url).ID).Failure, url)
	}
}

func TestPagesAreRenderedInTheBackground(t *testing.T) {
	f := newFixture(t)
	f.startWorkers()

	f.uploadPDF(f.userID, "Mine", pdftest.BuildPDF(t, "First "+ruleText, "# Setup\n"+ruleText))

	testsupport.WaitUntil(t, "both pages are rendered", func() bool { return f.getOverview().Rulebooks[0].RenderedPageCount == 2 })
	assert.Equal(t, 2, f.countBlobs(".jpg"))
}

func TestCitedPageIsRenderedBeforeEarlierOnes(t *testing.T) {
	f := newFixture(t)
	imported := f.importPDF(pdftest.BuildPDF(t, "First "+ruleText, "# Setup\n"+ruleText))
	f.discardJobs()
	f.startWorkers()

	require.NoError(t, f.PrioritizePages(t.Context(), imported, []int{2}))

	testsupport.WaitUntil(t, "page 2 is rendered", func() bool { return f.countBlobs("page-2.jpg") == 1 })
	assert.Zero(t, f.countBlobs("page-1.jpg"))
}
