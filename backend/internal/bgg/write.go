package bgg

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"github.com/PuerkitoBio/goquery"
)

// signedOutPattern matches the errors that the site gives a write whose session has expired.
var signedOutPattern = regexp.MustCompile(`(?i)login|not permitted to edit|can't delete this play`)

// postForm sends a write once and returns the body of its successful response.
func (c *Client) postForm(ctx context.Context, session Session, path string, form url.Values) ([]byte, error) {
	form.Set("ajax", "1")
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.siteURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, fmt.Errorf("build request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	for name, value := range session.Cookies {
		request.AddCookie(&http.Cookie{Name: name, Value: value})
	}

	result, err := sendRequest(c.writeClient, request)
	switch {
	case err != nil:
		return nil, fmt.Errorf("%w: %w", ErrOutcomeUnknown, err)
	case result.isChallenge() || result.statusCode == http.StatusTooManyRequests:
		return nil, fmt.Errorf("%w: POST %s: %s", ErrUnreachable, path, result.describeStatus())
	case result.isUnauthenticated():
		return nil, ErrAuthenticationFailed
	case result.statusCode == http.StatusBadRequest || result.statusCode == http.StatusRequestEntityTooLarge:
		return nil, &RejectedError{Message: http.StatusText(result.statusCode)}
	case result.statusCode != http.StatusOK:
		return nil, fmt.Errorf("%w: POST %s: %s", ErrOutcomeUnknown, path, result.describeStatus())
	}

	switch message := findErrorMessage(result.body); {
	case message == "" && bytes.Contains(result.body, []byte("<html")):
		// A write is answered with JSON or an HTML fragment, and a maintenance notice with a page.
		return nil, fmt.Errorf("%w: POST %s: unexpected HTML page", ErrOutcomeUnknown, path)
	case message == "":
		return result.body, nil
	case signedOutPattern.MatchString(message):
		return nil, fmt.Errorf("%w: %s", ErrAuthenticationFailed, message)
	default:
		return nil, &RejectedError{Message: message}
	}
}

// findErrorMessage returns the error in the JSON or HTML body of an HTTP 200 response, or "".
// The site's content type does not tell the two formats apart.
func findErrorMessage(body []byte) string {
	var jsonBody struct {
		Error string `json:"error"`
	}
	if json.Unmarshal(body, &jsonBody) == nil {
		return jsonBody.Error
	}
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(body))
	if err != nil {
		return err.Error()
	}
	return strings.Join(strings.Fields(document.Find("div.messagebox.error").Text()), " ")
}

func formatFlag(isSet bool) string {
	if isSet {
		return "1"
	}
	return "0"
}
