package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/optional"
	"quibble/backend/internal/rulebook"
)

func (h *handlers) ListRulebooks(c *gin.Context, gameID api.GameID) {
	h.writeRulebookList(c, http.StatusOK, gameID)
}

func (h *handlers) StartRulebookSearch(c *gin.Context, gameID api.GameID) {
	body, ok := bindJSON[api.RulebookSearchRequest](c)
	if !ok {
		return
	}
	if err := h.Rulebooks.StartSearch(c.Request.Context(), GetCaller(c).ID, gameID, body.Language); err != nil {
		AbortWithError(c, err)
		return
	}
	h.writeRulebookList(c, http.StatusAccepted, gameID)
}

func (h *handlers) writeRulebookList(c *gin.Context, status int, gameID api.GameID) {
	overview, err := h.Rulebooks.GetOverview(c.Request.Context(), GetCaller(c).ID, gameID)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	topics, err := h.listSuggestedQuestions(c, gameID)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(status, api.RulebookList{
		Items:              mapSlice(overview.Rulebooks, toAPIRulebook),
		SearchStatus:       api.RulebookListSearchStatus(overview.SearchStatus),
		SuggestedQuestions: topics,
	})
}

func (h *handlers) AddRulebookLink(c *gin.Context, gameID api.GameID) {
	body, ok := bindJSON[api.RulebookLinkRequest](c)
	if !ok {
		return
	}
	added, err := h.Rulebooks.AddLink(c.Request.Context(), GetCaller(c).ID, gameID, optional.GetValue(body.Title), body.URL)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusAccepted, toAPIRulebook(added))
}

func (h *handlers) UpdateRulebook(c *gin.Context, rulebookID api.RulebookID) {
	body, ok := bindJSON[api.RulebookUpdate](c)
	if !ok {
		return
	}
	changes := rulebook.Changes{Title: optional.GetValue(body.Title), GameID: optional.GetValue(body.GameID)}
	updated, err := h.Rulebooks.Update(c.Request.Context(), GetCaller(c).ID, rulebookID, changes)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPIRulebook(updated))
}

func (h *handlers) DeleteRulebook(c *gin.Context, rulebookID api.RulebookID) {
	if err := h.Rulebooks.Delete(c.Request.Context(), GetCaller(c).ID, rulebookID); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) GetRulebookPage(c *gin.Context, rulebookID api.RulebookID, page int) {
	image, err := h.Rulebooks.GetPageImage(c.Request.Context(), GetCaller(c).ID, rulebookID, page)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.Header("Cache-Control", "private, max-age=31536000, immutable")
	c.Data(http.StatusOK, "image/jpeg", image)
}

func (h *handlers) ReportRulebook(c *gin.Context, rulebookID api.RulebookID) {
	body, ok := bindJSON[api.RulebookReport](c)
	if !ok {
		return
	}
	if err := h.Rulebooks.Report(c.Request.Context(), GetCaller(c).ID, rulebookID, string(body.Reason)); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func toAPIRulebook(source rulebook.Rulebook) api.Rulebook {
	return api.Rulebook{
		ID:                 source.ID,
		GameID:             source.GameID,
		Title:              source.Title,
		Status:             api.RulebookStatus(source.Status),
		Failure:            optional.OmitZero(api.RulebookFailure(source.Failure)),
		Origin:             api.RulebookOrigin(source.Origin),
		SourceURL:          optional.OmitZero(source.SourceURL),
		Lang:               source.Language,
		PageCount:          source.PageCount,
		ProcessedPageCount: source.ProcessedPageCount,
	}
}
