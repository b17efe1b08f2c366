package httpapi

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/music"
	"quibble/backend/internal/optional"
	"quibble/backend/internal/soundtrack"
	"quibble/backend/internal/soundtrack/ambience"
	"quibble/backend/internal/soundtrack/compose"
)

func (h *handlers) RequestSoundtrack(c *gin.Context, gameID string) {
	body, ok := bindJSON[api.SoundtrackRequest](c)
	if !ok {
		return
	}
	request := music.Request{GameID: gameID, GameName: optional.GetValue(body.GameName), Mood: compose.Mood(body.Mood)}
	result, err := h.Music.RequestSoundtrack(c.Request.Context(), GetCaller(c), request)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPISoundtrack(result))
}

func (h *handlers) GetTrackAudio(c *gin.Context, trackID string, params api.GetTrackAudioParams) {
	grant := music.Grant{TrackID: trackID, ExpiresAt: params.Expires, Signature: params.Signature}
	audio, err := h.Music.OpenTrack(c.Request.Context(), grant)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	defer audio.Close()
	serveAudio(c, audio, trackID, fmt.Sprintf("private, max-age=%.0f, immutable", music.GrantLifetime.Seconds()))
}

func (h *handlers) GetAmbienceAudio(c *gin.Context, name api.AmbienceName, _ api.GetAmbienceAudioParams) {
	audio, err := music.GetAmbience(ambience.Name(name))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	serveAudio(c, bytes.NewReader(audio), buildAmbienceID(ambience.Name(name)), "public, max-age=31536000, immutable")
}

// serveAudio answers conditional requests and requests for one range.
func serveAudio(c *gin.Context, audio io.ReadSeeker, entityTag, cacheControl string) {
	// Each range of a list would be a request to the blob store, so a list gets the whole file.
	if strings.Contains(c.GetHeader("Range"), ",") {
		c.Request.Header.Del("Range")
	}
	c.Header("Content-Type", music.ContentType)
	c.Header("Cache-Control", cacheControl)
	c.Header("ETag", strconv.Quote(entityTag))
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, audio)
}

func buildAmbienceID(name ambience.Name) string {
	return fmt.Sprintf("%s-%d", name, soundtrack.Version)
}

func toAPISoundtrack(result music.Soundtrack) api.Soundtrack {
	response := api.Soundtrack{
		ID:              result.TrackID,
		Title:           result.Title,
		DurationSeconds: result.Duration().Seconds(),
		Status:          api.SoundtrackStatusRendering,
		ByteCount:       optional.OmitZero(int(result.ByteCount)),
		Ambience: api.Ambience{
			ID:   buildAmbienceID(result.Ambience),
			Name: api.AmbienceName(result.Ambience),
			URL:  fmt.Sprintf("/music/ambiences/%s/audio.flac?version=%d", result.Ambience, soundtrack.Version),
		},
	}
	if grant := result.Grant; grant != nil {
		response.Status = api.SoundtrackStatusReady
		response.TrackURL = new(fmt.Sprintf(
			"/music/tracks/%s/audio.flac?expires=%d&signature=%s", grant.TrackID, grant.ExpiresAt, grant.Signature,
		))
	}
	return response
}
