package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/account"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/soundtrack"
	"quibble/backend/internal/soundtrack/ambience"
	"quibble/backend/internal/soundtrack/compose"
	"quibble/backend/internal/testsupport"
)

const (
	soundtrackPath = "/games/custom-7f3b0c52-1d0e-4a55-9c1b-3e2f6a8d9b10/soundtrack"
	testTrackAudio = "0123456789"
)

func startMusicServer(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.StartServer(t, func(deps *app.Dependencies) {
		deps.Music.RenderTrack = func(soundtrack.Track) ([]byte, error) { return []byte(testTrackAudio), nil }
	})
}

func requestSoundtrack(client *apitest.Client, mood api.Mood) api.Soundtrack {
	request := api.SoundtrackRequest{Mood: mood, GameName: new("Pirate Cove")}
	return apitest.DecodeJSON[api.Soundtrack](client.Post(soundtrackPath, request), http.StatusOK)
}

func waitForTrackURL(tb testing.TB, client *apitest.Client, mood api.Mood) string {
	tb.Helper()
	testsupport.WaitUntil(tb, "the track is ready", func() bool {
		return requestSoundtrack(client, mood).Status == api.SoundtrackStatusReady
	})
	return *requestSoundtrack(client, mood).TrackURL
}

func TestAmbienceIsPlayableWhileANewTrackRenders(t *testing.T) {
	t.Parallel()
	server := startMusicServer(t)

	result := requestSoundtrack(server.NewUserClient(t), api.MoodOriginal)
	response := server.NewClient(t).Get(result.Ambience.URL)

	assert.Equal(t, api.SoundtrackStatusRendering, result.Status)
	assert.Nil(t, result.TrackURL)
	assert.Equal(t, api.AmbienceNameSea, result.Ambience.Name)
	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "fLaC", string(response.Body[:4]))
	assert.Contains(t, response.Header.Get("Cache-Control"), "public")
}

func TestTrackURL(t *testing.T) {
	t.Parallel()
	server := startMusicServer(t)
	trackURL := waitForTrackURL(t, server.NewUserClient(t), api.MoodOriginal)

	t.Run("serves the audio without a session", func(t *testing.T) {
		response := server.NewClient(t).Get(trackURL)

		assert.Equal(t, testTrackAudio, string(response.Body))
		assert.Equal(t, "audio/flac", response.Header.Get("Content-Type"))
		assert.Equal(t, "private, max-age=43200, immutable", response.Header.Get("Cache-Control"))
	})
	t.Run("serves a range", func(t *testing.T) {
		client := server.NewClient(t)
		client.Header.Set("Range", "bytes=2-5")

		response := client.Get(trackURL)

		response.RequireStatus(http.StatusPartialContent)
		assert.Equal(t, "2345", string(response.Body))
		assert.Equal(t, "bytes 2-5/10", response.Header.Get("Content-Range"))
	})
	t.Run("serves the whole file for a list of ranges", func(t *testing.T) {
		client := server.NewClient(t)
		client.Header.Set("Range", "bytes=0-1,4-5")

		assert.Equal(t, testTrackAudio, string(client.Get(trackURL).Body))
	})
	t.Run("confirms a cached copy", func(t *testing.T) {
		client := server.NewClient(t)
		client.Header.Set("If-None-Match", client.Get(trackURL).Header.Get("ETag"))

		client.Get(trackURL).RequireStatus(http.StatusNotModified)
	})
	t.Run("is refused once altered", func(t *testing.T) {
		alteredURL := strings.Replace(trackURL, "expires=", "expires=1", 1)

		server.NewClient(t).Get(alteredURL).RequireError(http.StatusForbidden, "invalidSignature")
	})
	t.Run("is refused without its signature", func(t *testing.T) {
		unsignedURL, _, _ := strings.Cut(trackURL, "&signature=")

		server.NewUserClient(t).Get(unsignedURL).RequireError(http.StatusBadRequest, "invalidRequest")
	})
}

func TestMoodsAreRefusedToAFreeUser(t *testing.T) {
	t.Parallel()
	client := startMusicServer(t).NewUserClient(t)

	for _, mood := range []api.Mood{api.MoodCalm, api.MoodTense, api.MoodEpic, api.MoodWhimsical} {
		client.Post(soundtrackPath, api.SoundtrackRequest{Mood: mood}).RequireError(http.StatusForbidden, "proRequired")
	}
}

func TestProUserCanPlayAMood(t *testing.T) {
	t.Parallel()
	server := startMusicServer(t)
	client := server.NewUserClient(t)
	require.NoError(t, server.DB.Model(&account.User{ID: client.User.ID}).Update("is_pro", true).Error)

	response := client.Get(waitForTrackURL(t, client, api.MoodEpic))

	assert.Equal(t, testTrackAudio, string(response.Body))
}

func TestUnknownMoodIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	client := startMusicServer(t).NewUserClient(t)

	client.Post(soundtrackPath, api.SoundtrackRequest{Mood: "furious"}).RequireError(http.StatusBadRequest, "invalidRequest")
}

func TestAPIListsEveryMoodAndAmbience(t *testing.T) {
	t.Parallel()
	for _, mood := range compose.Moods {
		assert.True(t, api.Mood(mood).Valid(), mood)
	}
	for _, name := range ambience.ListNames() {
		assert.True(t, api.AmbienceName(name).Valid(), name)
	}
}
