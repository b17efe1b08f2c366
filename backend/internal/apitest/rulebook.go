package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/testsupport"
)

// EncodeRulebookForm returns a form with content as the file rules.pdf, and title after it unless that is empty.
func EncodeRulebookForm(tb testing.TB, title string, content []byte) (contentType string, body []byte) {
	tb.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	file, err := form.CreateFormFile("file", "rules.pdf")
	require.NoError(tb, err)
	_, err = file.Write(content)
	require.NoError(tb, err)
	if title != "" {
		require.NoError(tb, form.WriteField("title", title))
	}
	require.NoError(tb, form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

// UploadRulebook sends the form of EncodeRulebookForm.
func (c *Client) UploadRulebook(gameID, title string, content []byte) Response {
	c.tb.Helper()
	contentType, body := EncodeRulebookForm(c.tb, title, content)
	return c.SendBody(http.MethodPost, "/games/"+gameID+"/rulebooks", contentType, bytes.NewReader(body))
}

// AddRulebook uploads content and returns its rulebook once that is ready.
func (c *Client) AddRulebook(gameID, title string, content []byte) api.Rulebook {
	c.tb.Helper()
	added := c.WaitForRulebook(c.UploadRulebook(gameID, title, content))
	require.Equal(c.tb, api.RulebookStatusReady, added.Status)
	return added
}

// WaitForRulebook returns the rulebook of a 202 response once it is ready or has failed.
func (c *Client) WaitForRulebook(accepted Response) api.Rulebook {
	c.tb.Helper()
	latest := DecodeJSON[api.Rulebook](accepted, http.StatusAccepted)
	testsupport.WaitUntil(c.tb, "the rulebook is processed", func() bool {
		for _, listed := range c.ListRulebooks(latest.GameID).Items {
			if listed.ID == latest.ID {
				latest = listed
			}
		}
		return latest.Status != api.RulebookStatusProcessing
	})
	return latest
}

// ListRulebooks returns the rulebooks of gameID that the client's user can see.
func (c *Client) ListRulebooks(gameID string) api.RulebookList {
	c.tb.Helper()
	return DecodeJSON[api.RulebookList](c.Get("/games/"+gameID+"/rulebooks"), http.StatusOK)
}
