package httpapi_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/pdf/pdftest"
)

// buildHarborPDF returns two pages with enough text not to go through OCR.
func buildHarborPDF(t *testing.T) []byte {
	t.Helper()
	return pdftest.BuildPDF(t,
		"# Setup\nEach player takes one boat and three coins from the supply, and places the boat at the lighthouse.",
		"# Scoring\nA lantern is worth two points, and every coin that remains at the end of the game is worth one.",
	)
}

func TestUploadedRulebookBecomesReady(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	added := client.WaitForRulebook(client.UploadRulebook("13", "House rules", buildHarborPDF(t)))

	assert.Equal(t, api.Rulebook{
		ID: added.ID, GameID: "13", Title: "House rules", Status: "ready", Origin: "player", Lang: "en", PageCount: 2, ProcessedPageCount: 2,
	}, added)
}

func TestUploadWithoutTitleIsNamedAfterItsFile(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	assert.Equal(t, "Rules", client.AddRulebook("13", "", buildHarborPDF(t)).Title)
}

func TestUploadOfBadFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	contentByCode := map[string][]byte{
		"notPdf":            []byte("<html>Not found</html>"),
		"truncated":         buildHarborPDF(t)[:300],
		"unreadable":        []byte("%PDF-1.7\nnonsense\n%%EOF"),
		"passwordProtected": pdftest.BuildProtectedPDF(t),
		"tooManyPages":      pdftest.BuildPDF(t, make([]string, 1001)...),
	}

	for code, content := range contentByCode {
		client.UploadRulebook("13", "", content).RequireError(http.StatusBadRequest, code)
	}

	assert.Empty(t, client.ListRulebooks("13").Items)
}

func TestUploadOfEmptyFileIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	client.UploadRulebook("13", "", nil).RequireError(http.StatusBadRequest, "notPdf")
}

func TestUploadOverTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	client.UploadRulebook("13", "", make([]byte, 100<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "fileTooLarge")
}

func TestUploadWithoutTextFails(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	added := client.WaitForRulebook(client.UploadRulebook("13", "", pdftest.BuildPDF(t, "")))

	assert.Equal(t, api.RulebookStatusFailed, added.Status)
	assert.Equal(t, new(api.RulebookFailure("noText")), added.Failure)
}

func TestUploadWithInvalidTitleIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	for _, title := range []string{strings.Repeat("ü", 121), "nul\x00", "\xff"} {
		client.UploadRulebook("13", title, buildHarborPDF(t)).RequireError(http.StatusBadRequest, "invalidRequest")
	}
}

func TestUploadWithMalformedFormIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	withoutFile, unterminated := "--b--\r\n", "--b\r\nContent-Disposition: form-data; name=file\r\n\r\n%PDF-1.7"

	for _, body := range []string{"", withoutFile, unterminated} {
		response := client.SendBody(http.MethodPost, "/games/13/rulebooks", "multipart/form-data; boundary=b", bytes.NewBufferString(body))
		response.RequireError(http.StatusBadRequest, "invalidRequest")
	}
}

func TestUploadsAreRateLimited(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	for range 60 {
		client.UploadRulebook("13", "", nil).RequireStatus(http.StatusBadRequest)
	}

	client.UploadRulebook("13", "", nil).RequireError(http.StatusTooManyRequests, "rateLimited")
}
