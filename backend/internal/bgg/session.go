package bgg

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"slices"
)

var sessionCookieNames = []string{"SessionID", "bggusername", "bggpassword"}

// User is a member of the site.
type User struct {
	ID string
	// Username has the letter case that the member registered.
	Username string
}

// Session authorizes writes for one member. Its cookies are as secret as a password: encode it as
// JSON and store it encrypted.
type Session struct {
	Cookies map[string]string `json:"cookies"`
}

// String keeps the cookies out of formatted output.
func (Session) String() string { return "bgg.Session" }

// LogValue keeps the cookies out of JSON logs.
func (s Session) LogValue() slog.Value { return slog.StringValue(s.String()) }

// GetUser looks up username. It returns ErrUserNotFound when there is no such member.
func (c *Client) GetUser(ctx context.Context, username string) (User, error) {
	var document struct {
		ID   string `xml:"id,attr"`
		Name string `xml:"name,attr"`
	}
	err := c.getXML(ctx, "user", url.Values{"name": {username}}, "user", &document)
	// An unknown member is a 404 page or a document with an empty id.
	if _, isRejected := errors.AsType[*RejectedError](err); isRejected || (err == nil && document.ID == "") {
		err = ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("get user %q: %w", username, err)
	}
	return User{ID: document.ID, Username: document.Name}, nil
}

// LogIn exchanges a password for a Session. It returns ErrAuthenticationFailed for wrong
// credentials, and ErrUnreachable for a challenge page, which says nothing about them.
func (c *Client) LogIn(ctx context.Context, username, password string) (Session, error) {
	body, err := json.Marshal(map[string]any{"credentials": map[string]string{"username": username, "password": password}})
	if err != nil {
		return Session{}, fmt.Errorf("encode credentials: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.siteURL+"/login/api/v1", bytes.NewReader(body))
	if err != nil {
		return Session{}, fmt.Errorf("build login request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	result, err := sendRequest(c.writeClient, request)
	if err != nil {
		return Session{}, fmt.Errorf("%w: %w", ErrUnreachable, err)
	}
	if result.statusCode == http.StatusBadRequest || result.isUnauthenticated() {
		return Session{}, ErrAuthenticationFailed
	}
	session := buildSession(result.cookies)
	if result.statusCode >= http.StatusMultipleChoices || len(session.Cookies) == 0 {
		return Session{}, fmt.Errorf("%w: login returned no session: %s", ErrUnreachable, result.describeStatus())
	}
	return session, nil
}

// buildSession skips the "deleted" values that the site sends beside the real ones, which would
// replace them in a cookie jar.
func buildSession(cookies []*http.Cookie) Session {
	session := Session{Cookies: map[string]string{}}
	for _, cookie := range cookies {
		if slices.Contains(sessionCookieNames, cookie.Name) && cookie.Value != "deleted" {
			session.Cookies[cookie.Name] = cookie.Value
		}
	}
	return session
}

func (r response) isUnauthenticated() bool {
	return !r.isChallenge() && (r.statusCode == http.StatusUnauthorized || r.statusCode == http.StatusForbidden)
}
