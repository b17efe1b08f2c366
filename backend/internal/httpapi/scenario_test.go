package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
	"quibble/backend/internal/media"
	"quibble/backend/internal/music"
	"quibble/backend/internal/pdf/pdftest"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/soundtrack"
	"quibble/backend/internal/starter"
	"quibble/backend/internal/testsupport"
)

const (
	// privateText is in each of the owner's records, and in no request of operationCases.
	privateText    = "Confidential"
	memberName     = privateText + "Member"
	memberPassword = "password-of-the-member"
)

// scenario is a server with every optional feature, and an owner who has a record of every kind.
type scenario struct {
	*appleFixture
	tb    testing.TB
	size  scenarioSize
	owner *apitest.Client
	shop  *apitest.Client
	// parameters holds a value for each path and query parameter of the API. Ids are those of the owner's records.
	parameters map[string]string
	// secrets lists the credentials that have been sent or received.
	secrets          []string
	credentialRef    *uuid.UUID
	publicRulebookID uuid.UUID
	rulebookPDF      []byte
	photoJPEG        []byte
	logPath          string
}

// scenarioSize is the number of the owner's further plays, and of the pages of their rulebook.
type scenarioSize struct{ playCount, pageCount int }

var minimalSize = scenarioSize{pageCount: 1}

// buildDensePDF fills each page with the rules of harborPages. A page with little text would go through OCR.
func buildDensePDF(tb testing.TB, pageCount int) []byte {
	tb.Helper()
	page := strings.Repeat(strings.Join(harborPages, " ")+"\n", 7)
	return pdftest.BuildPDF(tb, slices.Repeat([]string{page}, pageCount)...)
}

func raiseRateLimits(deps *app.Dependencies) {
	deps.Limiter = ratelimit.NewLimiter(deps.Redis, 10_000)
}

func startScenario(tb testing.TB, size scenarioSize) *scenario {
	tb.Helper()
	game := starter.Games()[0]
	s := &scenario{
		tb: tb, size: size, secrets: []string{shopSecret, memberPassword}, logPath: filepath.Join(tb.TempDir(), "server.log"),
		rulebookPDF: buildDensePDF(tb, size.pageCount),
		parameters: map[string]string{
			"gameId": strconv.FormatInt(game.ID, 10), "q": game.Name, "limit": "25", "language": "de",
			"size": "header", "page": "1", "order": "0", "name": "sea", "version": "1", "carriedQuestionCount": "3",
		},
	}
	s.startServer()
	require.NoError(tb, s.Catalog.SeedCatalog(tb.Context(), []starter.Game{game}))
	// The public rulebook shares its file with the owner's, so addRulebook never waits for extraction.
	publicRulebook, err := s.Rulebooks.Import(tb.Context(), "other-game", "Rules", bytes.NewReader(s.rulebookPDF), func(int, int) {})
	require.NoError(tb, err)
	s.publicRulebookID = publicRulebook.ID
	s.photoJPEG, err = media.EncodeJPEG(image.NewGray(image.Rect(0, 0, 640, 480)))
	require.NoError(tb, err)
	s.shop = s.NewClient(tb)
	s.shop.UseSession(api.Session{Token: shopSecret})
	s.createOwner()
	return s
}

func (s *scenario) startServer() {
	site := bggsite.Start(s.tb, bggsite.Options{})
	site.SetAccount(bggsite.Account{Username: memberName, Password: memberPassword})
	// The server fetches the cover of each hot game, and drawing them all takes seconds.
	site.SetHotGames(s.parameters["gameId"])
	logFile, err := os.Create(s.logPath)
	require.NoError(s.tb, err)
	s.tb.Cleanup(func() { logFile.Close() })
	s.appleFixture = startAppleFixture(s.tb, appleBundleID, raiseRateLimits, func(deps *app.Dependencies) {
		deps.Logger = slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
		deps.BGG = site.NewClient()
		deps.Billing = config.Billing{CheckoutURL: "https://shop.example", ShopSecret: shopSecret, Currency: "EUR", MonthlyPrice: 4, YearlyPrice: 30}
		deps.Music = music.NewSettings(1)
		deps.Music.RenderTrack = func(soundtrack.Track) ([]byte, error) { return []byte(testTrackAudio), nil }
	})
}

func (s *scenario) readLog() string {
	log, err := os.ReadFile(s.logPath)
	require.NoError(s.tb, err)
	return string(log)
}

func (s *scenario) recordSecret(secret string) string {
	s.secrets = append(s.secrets, secret)
	return secret
}

func (s *scenario) encodeJSON(value any) json.RawMessage {
	encoded, err := json.Marshal(value)
	require.NoError(s.tb, err)
	return encoded
}

func (s *scenario) createOwner() {
	s.signInOwner()
	require.NoError(s.tb, s.DB.Exec("UPDATE users SET weekly_quota = 1e9 WHERE id = ?", s.owner.User.ID).Error)
	s.addRulebook()
	s.addQuestion()
	s.addRoom()
	s.addPlays()
	s.addSoundtrack()
	s.linkCommunityAccount()
}

func (s *scenario) signInOwner() {
	s.owner = s.NewSignedInClient(s.tb, playerEmail)
	s.recordSecret(s.owner.Token)
}

func (s *scenario) addRulebook() {
	s.parameters["rulebookId"] = s.owner.AddRulebook(s.parameters["gameId"], privateText, s.rulebookPDF).ID.String()
}

func (s *scenario) addQuestion() {
	request := harvestQuestion
	request.ID, request.GameID, request.PreviousText = new(uuid.New()), s.parameters["gameId"], new(privateText)
	askQuestion(s.owner, request)
	s.parameters["questionId"] = request.ID.String()
}

func (s *scenario) addRoom() {
	players := slices.Repeat([]api.NewLifePlayer{{Name: privateText}}, 4)
	room := decodeRoom(s.owner.Post("/rooms", api.CreateRoomRequest{StartingLife: 20, Players: players}))
	s.parameters["roomCode"], s.parameters["playerId"] = s.recordSecret(room.RoomCode), room.Players[1].ID.String()
}

func (s *scenario) addPlays() {
	const maxChangeCount = 500
	playID, photoID := uuid.NewString(), uuid.NewString()
	s.parameters["playId"], s.parameters["photoId"] = playID, photoID
	changes := []api.SyncChange{buildPlayChange(playID, privateText, photoID)}
	for range s.size.playCount {
		changes = append(changes, buildPlayChange(uuid.NewString(), privateText, uuid.NewString()))
	}
	for batch := range slices.Chunk(changes, maxChangeCount) {
		s.owner.Post("/sync", api.SyncRequest{Changes: &batch}).RequireStatus(http.StatusOK)
	}
	photoPath := fmt.Sprintf("/plays/%s/photos/0?photoId=%s", playID, photoID)
	s.owner.SendBody(http.MethodPut, photoPath, "image/jpeg", bytes.NewReader(s.photoJPEG)).RequireStatus(http.StatusNoContent)
}

func (s *scenario) addSoundtrack() {
	trackURL, err := url.Parse(waitForTrackURL(s.tb, s.owner, api.MoodOriginal))
	require.NoError(s.tb, err)
	s.parameters["trackId"] = filepath.Base(filepath.Dir(trackURL.Path))
	s.parameters["expires"], s.parameters["signature"] = trackURL.Query().Get("expires"), s.recordSecret(trackURL.Query().Get("signature"))
}

// linkCommunityAccount makes a new link, whose first upload waits for the owner's review.
func (s *scenario) linkCommunityAccount() {
	s.owner.SendJSON(http.MethodDelete, "/community/account", nil).RequireStatus(http.StatusOK)
	request := api.CommunityLinkRequest{Username: memberName, Password: new(memberPassword)}
	state := apitest.DecodeJSON[api.Community](s.owner.SendJSON(http.MethodPut, "/community/account", request), http.StatusOK)
	s.credentialRef = state.CredentialRef
	s.recordSecret(s.credentialRef.String())
	testsupport.WaitUntil(s.tb, "the community sync has ended", func() bool {
		state = apitest.DecodeJSON[api.Community](s.owner.Get("/community"), http.StatusOK)
		return state.Account.Progress == nil
	})
	require.NotEmpty(s.tb, state.Account.Reviews)
	s.parameters["reviewId"] = state.Account.Reviews[0].ID
}
