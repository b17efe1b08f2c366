package rulebook_test

import (
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/testsupport"
)

func TestRepeatedUploadReturnsTheSameRulebook(t *testing.T) {
	f := newFixture(t)
	content := pdftest.BuildPDF(t, ruleText)

	first, second := f.uploadPDF(f.userID, "Mine", content), f.uploadPDF(f.userID, "Mine", content)

	assert.Equal(t, first, second)
}

func TestUsersShareTheFileButNotTheRulebook(t *testing.T) {
	f := newFixture(t)
	content := pdftest.BuildPDF(t, ruleText)
	f.uploadPDF(testsupport.CreateUser(t, f.deps.DB).ID, "Theirs", content)

	own := f.uploadPDF(f.userID, "Mine", content)

	assert.Equal(t, 1, f.countBlobs(".pdf"))
	assert.Equal(t, "Mine", own.Title)
	assert.Equal(t, []rulebook.Rulebook{own}, f.getOverview().Rulebooks)
}

func TestFileIsDeletedWithItsLastRulebook(t *testing.T) {
	f := newFixture(t)
	content := pdftest.BuildPDF(t, ruleText)
	public, own := f.importPDF(content), f.uploadPDF(f.userID, "Mine", content)
	_, err := f.GetPageImage(t.Context(), f.userID, own.ID, 1)
	require.NoError(t, err)

	require.NoError(t, f.Remove(t.Context(), public.ID))
	assert.Equal(t, 2, f.countBlobs(""))
	require.NoError(t, f.Delete(t.Context(), f.userID, own.ID))
	assert.Zero(t, f.countBlobs(""))
}

func TestGarbageCollectionDeletesTheFilesOfADeletedUser(t *testing.T) {
	f := newFixture(t)
	f.uploadPDF(f.userID, "Mine", pdftest.BuildPDF(t, ruleText))
	require.NoError(t, f.deps.DB.Exec("DELETE FROM users WHERE id = ?", f.userID).Error)

	require.NoError(t, f.CollectGarbage(t.Context()))

	assert.Zero(t, f.countBlobs(""))
}

func TestGarbageCollectionKeepsReferencedFiles(t *testing.T) {
	f := newFixture(t)
	f.uploadPDF(f.userID, "Mine", pdftest.BuildPDF(t, ruleText))
	f.clock.Advance(48 * time.Hour)

	require.NoError(t, f.CollectGarbage(t.Context()))

	assert.Equal(t, 1, f.countBlobs(".pdf"))
}

func createTempFile(t *testing.T, modifiedAt time.Time) (path string) {
	t.Helper()
	file, err := os.CreateTemp("", "quibble-rulebook-*.tmp") //nolint:usetesting // the service looks in the default directory
	require.NoError(t, err)
	t.Cleanup(func() { os.Remove(file.Name()) })
	require.NoError(t, file.Close())
	require.NoError(t, os.Chtimes(file.Name(), modifiedAt, modifiedAt))
	return file.Name()
}

func TestGarbageCollectionDeletesTheTemporaryFileOfAKilledProcess(t *testing.T) {
	f := newFixture(t)
	path := createTempFile(t, f.clock.Now().Add(-2*time.Hour))

	require.NoError(t, f.CollectGarbage(t.Context()))

	assert.NoFileExists(t, path)
}

func TestTransferKeepsRulebookIDs(t *testing.T) {
	f := newFixture(t)
	anonymousID := testsupport.CreateUser(t, f.deps.DB).ID
	added := f.uploadPDF(anonymousID, "Mine", pdftest.BuildPDF(t, ruleText))

	require.NoError(t, rulebook.TransferRulebooks(f.deps.DB, anonymousID, f.userID))

	assert.Equal(t, []rulebook.Rulebook{added}, f.getOverview().Rulebooks)
}

func TestUserCannotExceedTheRulebookLimit(t *testing.T) {
	f := newFixture(t)
	for index := range rulebook.MaxRulebooksPerUser {
		f.addLink(fmt.Sprintf("%s/%d.pdf", f.publisher.server.URL, index))
	}

	_, err := f.AddLink(t.Context(), f.userID, gameID, "", f.publisher.server.URL+"/extra.pdf")

	assert.Equal(t, "tooManyRulebooks", apperror.From(err).Code)
}
