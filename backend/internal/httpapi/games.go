package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/optional"
)

const defaultGameLimit = 25

// artCacheControl can be long because the URL of box art changes with its version.
const artCacheControl = "public, max-age=31536000, immutable"

func (h *handlers) SearchGames(c *gin.Context, params api.SearchGamesParams) {
	limit := cmp.Or(optional.GetValue(params.Limit), defaultGameLimit)
	result, err := h.Catalog.SearchGames(buildCatalogContext(c), optional.GetValue(params.Q), limit)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.GameList{Items: mapSlice(result.Games, toAPIGame), IsRefreshing: optional.OmitZero(result.IsRefreshing)})
}

func (h *handlers) GetGame(c *gin.Context, gameID api.GameID, params api.GetGameParams) {
	page, err := h.Catalog.GetGamePage(buildCatalogContext(c), gameID, optional.GetValue(params.Language))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	game := toAPIGame(page.Game)
	game.Description, game.DescriptionLang = page.Description.Text, page.Description.Language
	game.IsRefreshing = optional.OmitZero(page.IsRefreshing)
	c.JSON(http.StatusOK, game)
}

func (h *handlers) GetGameArt(c *gin.Context, gameID api.GameID, params api.GetGameArtParams) {
	data, version, err := h.Catalog.ReadArt(buildCatalogContext(c), gameID, catalog.ArtSize(params.Size))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.Header("Cache-Control", artCacheControl)
	c.Header("ETag", `"`+version+`"`)
	http.ServeContent(c.Writer, c.Request, "art.jpg", time.Time{}, bytes.NewReader(data))
}

func (h *handlers) ListGamePhotos(c *gin.Context, gameID api.GameID) {
	photos, isRefreshing, err := h.Catalog.ListPhotos(buildCatalogContext(c), gameID)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.GamePhotoList{Items: mapSlice(photos, toAPIGamePhoto), IsRefreshing: optional.OmitZero(isRefreshing)})
}

func buildCatalogContext(c *gin.Context) context.Context {
	return catalog.WithClientNetwork(c.Request.Context(), getClientNetwork(c))
}

func toAPIGame(game catalog.Game) api.Game {
	return api.Game{
		ID:             game.ID,
		Name:           game.Name,
		Year:           optional.OmitZero(game.Year),
		ImageURL:       buildArtPath(game, catalog.ArtHeader),
		ThumbnailURL:   buildArtPath(game, catalog.ArtThumbnail),
		ThemeColor:     game.ThemeColor,
		Complexity:     optional.OmitZero(game.Complexity),
		Rating:         optional.OmitZero(game.Rating),
		SoundtrackID:   &game.ID,
		MinPlayers:     optional.OmitZero(game.MinPlayers),
		MaxPlayers:     optional.OmitZero(game.MaxPlayers),
		PlayingTimeMin: optional.OmitZero(game.PlayingTimeMin),
		MinAge:         optional.OmitZero(game.MinAge),
		IsExpansion:    game.IsExpansion,
	}
}

func buildArtPath(game catalog.Game, size catalog.ArtSize) string {
	if game.ArtVersion == "" {
		return ""
	}
	return fmt.Sprintf("/games/%s/art?size=%s&version=%s", game.ID, size, game.ArtVersion)
}

func toAPIGamePhoto(photo bgg.Photo) api.GamePhoto {
	return api.GamePhoto{
		ID:           photo.ID,
		ThumbnailURL: photo.ThumbnailURL,
		ImageURL:     photo.ImageURL,
		Caption:      photo.Caption,
		PageURL:      photo.PageURL,
	}
}
