package bgg_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
)

func TestWriteWhoseResponseIsLostIsNotRepeated(t *testing.T) {
	site, client, session := startSession(t, bggsite.Account{})
	site.InjectFaults(bggsite.EndpointPlayWrite, bggsite.FaultLostResponse)

	_, err := client.SavePlay(t.Context(), session, buildPlay("171", "2026-01-02"))

	require.ErrorIs(t, err, bgg.ErrOutcomeUnknown)
	assert.Len(t, site.GetAccount(username).Plays, 1)
}

func TestThrottledOrChallengedWriteIsKnownNotToBeApplied(t *testing.T) {
	site, client, session := startSession(t, bggsite.Account{})
	for _, fault := range []bggsite.Fault{bggsite.FaultRateLimited, bggsite.FaultChallenge} {
		site.InjectFaults(bggsite.EndpointPlayWrite, fault)

		_, err := client.SavePlay(t.Context(), session, buildPlay("171", "2026-01-02"))

		require.ErrorIs(t, err, bgg.ErrUnreachable)
		assert.NotErrorIs(t, err, bgg.ErrOutcomeUnknown)
	}
}

func TestEveryWriteReportsAnExpiredLogin(t *testing.T) {
	site, client, session := startSession(t, buildPlayerAccount(1))
	play := site.GetAccount(username).Plays[0]
	site.ExpireLogins()

	_, saveErr := client.SavePlay(t.Context(), session, play)
	deleteErr := client.DeletePlay(t.Context(), session, play.ID)
	addErr := client.AddCollectionItem(t.Context(), session, "171", bgg.CollectionStatus{Own: true})

	for _, err := range []error{saveErr, deleteErr, addErr} {
		assert.ErrorIs(t, err, bgg.ErrAuthenticationFailed)
	}
}

func TestWriteForAnUnknownGameIsRejected(t *testing.T) {
	_, client, session := startSession(t, bggsite.Account{})

	_, saveErr := client.SavePlay(t.Context(), session, buildPlay("404", "2026-01-02"))
	addErr := client.AddCollectionItem(t.Context(), session, "404", bgg.CollectionStatus{Own: true})

	for _, err := range []error{saveErr, addErr} {
		assert.ErrorAs(t, err, new(*bgg.RejectedError))
	}
}

func TestWholePageDoesNotConfirmAWrite(t *testing.T) {
	client := newFixtureClient(t, "<!DOCTYPE html><html><body>Back soon</body></html>")

	err := client.AddCollectionItem(t.Context(), bgg.Session{}, "171", bgg.CollectionStatus{Own: true})

	assert.ErrorIs(t, err, bgg.ErrOutcomeUnknown)
}

func TestPromptDoesNotConfirmADeletion(t *testing.T) {
	err := newFixtureClient(t, "<form>Delete?</form>").DeletePlay(t.Context(), bgg.Session{}, "1")

	assert.ErrorIs(t, err, bgg.ErrOutcomeUnknown)
}
