package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/testsupport"
)

// UploadRulebook sends content as the file rules.pdf, and title after it unless that is empty.
func (c *Client) UploadRulebook(gameID, title string, content []byte) Response {
	c.tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "rules.pdf")
	require.NoError(c.tb, err)
	_, err = file.Write(content)
	require.NoError(c.tb, err)
	if title != "" {
		require.NoError(c.tb, form.WriteField("title", title))
	}
	require.NoError(c.tb, form.Close())
	return c.SendBody(http.MethodPost, "/games/"+gameID+"/rulebooks", form.FormDataContentType(), &body)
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
