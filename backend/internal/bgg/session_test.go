package bgg_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
)

const (
	username = "Ana María"
	password = `p&ss "word"`
)

// startSession logs in to a site where the member username has the data of account.
func startSession(t *testing.T, account bggsite.Account) (*bggsite.Site, *bgg.Client, bgg.Session) {
	t.Helper()
	site, client := startSite(t)
	account.Username, account.Password = username, password
	site.SetAccount(account)
	session, err := client.LogIn(t.Context(), username, password)
	require.NoError(t, err)
	return site, client, session
}

func TestGetUserReturnsTheRegisteredLetterCase(t *testing.T) {
	_, client := startSite(t)

	user, err := client.GetUser(t.Context(), "MEEPLE")

	require.NoError(t, err)
	assert.Equal(t, bggsite.DevUsername, user.Username)
}

func TestEveryReadReportsAnUnknownUser(t *testing.T) {
	_, client := startSite(t)

	_, userErr := client.GetUser(t.Context(), "nobody")
	_, emptyUserErr := newFixtureClient(t, `<user id="" name=""/>`).GetUser(t.Context(), "nobody")
	_, collectionErr := client.ListCollection(t.Context(), "nobody")
	_, playsErr := client.ListPlays(t.Context(), bgg.PlayFilter{Username: "nobody"})

	for _, err := range []error{userErr, emptyUserErr, collectionErr, playsErr} {
		assert.ErrorIs(t, err, bgg.ErrUserNotFound)
	}
}

func TestLogInReportsAWrongPassword(t *testing.T) {
	_, client := startSite(t)

	_, err := client.LogIn(t.Context(), bggsite.DevUsername, "wrong")

	assert.ErrorIs(t, err, bgg.ErrAuthenticationFailed)
}

func TestLogInDoesNotBlameThePasswordForAChallenge(t *testing.T) {
	site, client := startSite(t)
	site.InjectFaults(bggsite.EndpointLogin, bggsite.FaultChallenge)

	_, err := client.LogIn(t.Context(), bggsite.DevUsername, bggsite.DevPassword)

	assert.ErrorIs(t, err, bgg.ErrUnreachable)
}

func TestLogInKeepsTheCookiesThatTheSiteAlsoDeletes(t *testing.T) {
	_, _, session := startSession(t, bggsite.Account{})

	assert.Equal(t, "Ana+Mar%C3%ADa", session.Cookies["bggusername"])
}

func TestFormattedSessionRevealsNoCookie(t *testing.T) {
	session := bgg.Session{Cookies: map[string]string{"bggpassword": "secret"}}

	assert.NotContains(t, fmt.Sprintf("%+v", session), "secret")
}
