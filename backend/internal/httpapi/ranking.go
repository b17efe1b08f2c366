package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime/types"

	"quibble/backend/api"
	"quibble/backend/internal/catalog"
)

func (h *handlers) GetRanking(c *gin.Context) {
	ranking, err := h.Catalog.GetRanking(buildCatalogContext(c))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Ranking{
		Date:   types.Date{Time: ranking.Date},
		Source: api.RankingSource(ranking.Source),
		Items:  mapSlice(ranking.Entries, toAPIRankingEntry),
	})
}

func toAPIRankingEntry(entry catalog.RankingEntry) api.RankingEntry {
	return api.RankingEntry{Rank: entry.Rank, Movement: entry.Movement, Game: toAPIGame(entry.Game)}
}
