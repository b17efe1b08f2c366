package httpapi_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
)

// operationCase is a request to one operation that names the records of a scenario's owner.
type operationCase struct {
	id string
	// ownerStatus is the reply to the owner, and otherStatus the reply to another signed-in user.
	ownerStatus, otherStatus int
	// isInvitation marks an operation that serves anyone who has the room's code.
	isInvitation bool
	// requiresPublicRulebook makes the owner name a public rulebook instead of their own.
	requiresPublicRulebook bool
	// buildBody returns an encodedBody, or a value to send as JSON.
	buildBody func(s *scenario, caller *apitest.Client) any
	// restoreState undoes a successful request of the owner.
	restoreState func(*scenario)
}

func useBody(body any) func(*scenario, *apitest.Client) any {
	return func(*scenario, *apitest.Client) any { return body }
}

// operationCases drives the tests of isolation, invalid input and logs, and BenchmarkOperations.
var operationCases = []operationCase{
	{id: "getHealth", ownerStatus: 200, otherStatus: 200},

	{id: "searchGames", ownerStatus: 200, otherStatus: 200},
	{id: "getGame", ownerStatus: 200, otherStatus: 200},
	{id: "getGameArt", ownerStatus: 200, otherStatus: 200},
	{id: "listGamePhotos", ownerStatus: 200, otherStatus: 200},
	{id: "getRanking", ownerStatus: 200, otherStatus: 200},

	{id: "listRulebooks", ownerStatus: 200, otherStatus: 200},
	{id: "getRulebookPage", ownerStatus: 200, otherStatus: 404},
	{id: "reportRulebook", ownerStatus: 204, otherStatus: 404, requiresPublicRulebook: true, buildBody: useBody(api.RulebookReport{Reason: "outdated"})},
	{id: "startRulebookSearch", ownerStatus: 202, otherStatus: 202, buildBody: useBody(api.RulebookSearchRequest{Language: "en"})},
	{id: "uploadRulebook", ownerStatus: 202, otherStatus: 202, buildBody: func(s *scenario, _ *apitest.Client) any {
		contentType, content := apitest.EncodeRulebookForm(s.tb, "Rules", s.rulebookPDF)
		return encodedBody{contentType, content}
	}},
	{id: "addRulebookLink", ownerStatus: 202, otherStatus: 202, buildBody: func(s *scenario, _ *apitest.Client) any {
		return api.RulebookLinkRequest{URL: s.URL + "/rules.pdf"}
	}},
	{id: "updateRulebook", ownerStatus: 200, otherStatus: 404, restoreState: (*scenario).addRulebook, buildBody: useBody(api.RulebookUpdate{Title: new("Rules")})},
	{id: "deleteRulebook", ownerStatus: 204, otherStatus: 404, restoreState: (*scenario).addRulebook},

	{id: "askQuestion", ownerStatus: 200, otherStatus: 409, buildBody: func(s *scenario, _ *apitest.Client) any {
		return api.AskRequest{GameID: s.parameters["gameId"], Text: harvestQuestion.Text, Language: "en"}
	}},
	{id: "listAlternativePassages", ownerStatus: 200, otherStatus: 404},
	{id: "eraseQuestion", ownerStatus: 204, otherStatus: 204, restoreState: (*scenario).addQuestion},

	{id: "getRoom", ownerStatus: 200, otherStatus: 403},
	{id: "watchRoom", ownerStatus: 200, otherStatus: 403},
	{id: "setPlayerLife", ownerStatus: 200, otherStatus: 403, buildBody: useBody(api.SetLifeRequest{Life: 7})},
	{id: "releaseRoomSeat", ownerStatus: 200, otherStatus: 403},
	{id: "restartRoom", ownerStatus: 200, otherStatus: 403},
	{id: "endRoom", ownerStatus: 200, otherStatus: 403, restoreState: (*scenario).addRoom},
	{id: "openRoomInvitation", ownerStatus: 302, otherStatus: 302},
	{id: "listRoomSeats", ownerStatus: 200, isInvitation: true},
	{id: "joinRoom", ownerStatus: 200, isInvitation: true, buildBody: func(s *scenario, _ *apitest.Client) any {
		return api.JoinRoomRequest{RoomCode: s.parameters["roomCode"]}
	}},
	{id: "createRoom", ownerStatus: 200, otherStatus: 200, buildBody: useBody(fourPlayerRoom)},

	{id: "getTrackAudio", ownerStatus: 200, otherStatus: 200},
	{id: "getAmbienceAudio", ownerStatus: 200, otherStatus: 200},
	{id: "requestSoundtrack", ownerStatus: 200, otherStatus: 200, buildBody: useBody(api.SoundtrackRequest{Mood: api.MoodOriginal})},

	{id: "getCommunityState", ownerStatus: 200, otherStatus: 200},
	{id: "decideCommunityReview", ownerStatus: 200, otherStatus: 404, restoreState: (*scenario).linkCommunityAccount, buildBody: func(s *scenario, _ *apitest.Client) any {
		return api.CommunityDecision{CredentialRef: s.credentialRef}
	}},
	{id: "startCommunitySync", ownerStatus: 200, otherStatus: 404},
	{id: "linkCommunityAccount", ownerStatus: 200, otherStatus: 400, buildBody: func(s *scenario, caller *apitest.Client) any {
		if caller == s.owner {
			return api.CommunityLinkRequest{Username: memberName, Password: new(memberPassword)}
		}
		return api.CommunityLinkRequest{Username: memberName, Password: new(s.recordSecret("wrong-password"))}
	}},
	{id: "unlinkCommunityAccount", ownerStatus: 200, otherStatus: 200, restoreState: (*scenario).linkCommunityAccount},

	{id: "getPlayPhoto", ownerStatus: 200, otherStatus: 404},
	{id: "uploadPlayPhoto", ownerStatus: 204, otherStatus: 409, buildBody: func(s *scenario, _ *apitest.Client) any {
		return encodedBody{"image/jpeg", s.photoJPEG}
	}},
	{id: "syncRecords", ownerStatus: 200, otherStatus: 200, buildBody: func(s *scenario, _ *apitest.Client) any {
		staleDeletion := api.SyncChange{ChangeID: uuid.New(), Type: api.RecordTypePlay, ID: s.parameters["playId"]}
		return api.SyncRequest{Changes: &[]api.SyncChange{buildNewRecordChange(api.RecordTypeGame), staleDeletion}}
	}},

	{id: "getProOffer", ownerStatus: 200, otherStatus: 200},
	{id: "listAds", ownerStatus: 200, otherStatus: 200},
	{id: "createCheckout", ownerStatus: 200, otherStatus: 200, buildBody: useBody(yearlyCheckout)},
	{id: "applyEntitlementEvent", ownerStatus: 204, otherStatus: 401, buildBody: func(s *scenario, _ *apitest.Client) any {
		return buildShopEvent(s.Server, s.owner, true)
	}},

	{id: "getSignInMethods", ownerStatus: 200, otherStatus: 200},
	{id: "createDeviceSession", ownerStatus: 200, otherStatus: 200},
	{id: "sendSignInCode", ownerStatus: 204, otherStatus: 204, buildBody: useBody(api.SignInCodeRequest{Email: playerEmail})},
	{id: "signInWithCode", ownerStatus: 200, otherStatus: 400, buildBody: func(s *scenario, caller *apitest.Client) any {
		return api.SignInCodeVerification{Email: playerEmail, Code: s.recordSecret(caller.RequestCode(*caller.User.Email))}
	}},
	{id: "signInWithApple", ownerStatus: 200, otherStatus: 200, buildBody: func(s *scenario, caller *apitest.Client) any {
		credential := s.issueCredential(jwt.MapClaims{"sub": caller.User.ID, "email": playerEmail, "email_verified": caller == s.owner})
		s.recordSecret(credential.IdentityToken)
		return credential
	}},
	{id: "getCurrentUser", ownerStatus: 200, otherStatus: 200},
	{id: "updateCurrentUser", ownerStatus: 200, otherStatus: 200, buildBody: useBody(api.UserChanges{Language: new("de")})},
	{id: "revokeSession", ownerStatus: 204, otherStatus: 204, restoreState: (*scenario).signInOwner},
	{id: "deleteCurrentUser", ownerStatus: 204, otherStatus: 204, restoreState: (*scenario).createOwner},
}

func TestEveryOperationHasACase(t *testing.T) {
	t.Parallel()
	var caseIDs []string
	for _, operation := range operationCases {
		caseIDs = append(caseIDs, operation.id)
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(loadDefinitions(t))), caseIDs)
}

func TestEveryOperationServesTheOwner(t *testing.T) {
	t.Parallel()
	s := startScenario(t, minimalSize)

	for _, operation := range operationCases {
		response := s.sendAndRestore(s.buildRequest(operation, s.owner))

		assert.Equal(t, operation.ownerStatus, response.Status, "%s: %.200s", operation.id, response.Body)
	}
}
