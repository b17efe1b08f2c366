package bggsite

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
)

const (
	sessionMaxAgeSeconds = 60 * 60
	loginMaxAgeSeconds   = 30 * 24 * 60 * 60
)

func (s *Site) handleLogin(e exchange) {
	var body struct {
		Credentials struct{ Username, Password string }
	}
	err := json.NewDecoder(e.Body).Decode(&body)
	target := s.findMember(body.Credentials.Username)
	if err != nil || target == nil || target.Password != body.Credentials.Password {
		e.sendText(http.StatusBadRequest, "application/json", `{"errors":{"message":"Invalid username or password"}}`)
		return
	}
	loginToken := rand.Text()
	target.loginTokens = append(target.loginTokens, loginToken)
	for _, cookie := range []*http.Cookie{
		{Name: "SessionID", Value: rand.Text(), MaxAge: sessionMaxAgeSeconds},
		{Name: "bggusername", Value: url.QueryEscape(target.Username), MaxAge: loginMaxAgeSeconds},
		{Name: "bggpassword", Value: loginToken, MaxAge: loginMaxAgeSeconds},
		// The live site sends these too, and they make a cookie jar discard the real ones.
		{Name: "bggusername", Value: "deleted", MaxAge: -1},
		{Name: "bggpassword", Value: "deleted", MaxAge: -1},
	} {
		http.SetCookie(e.writer, cookie)
	}
	e.writer.WriteHeader(http.StatusNoContent)
}

// findSignedInMember returns nil unless the request has the cookies of a current login.
func (s *Site) findSignedInMember(e exchange) *member {
	usernameCookie, usernameErr := e.Cookie("bggusername")
	tokenCookie, tokenErr := e.Cookie("bggpassword")
	if usernameErr != nil || tokenErr != nil {
		return nil
	}
	for _, candidate := range s.members {
		if url.QueryEscape(candidate.Username) == usernameCookie.Value && slices.Contains(candidate.loginTokens, tokenCookie.Value) {
			return candidate
		}
	}
	return nil
}
