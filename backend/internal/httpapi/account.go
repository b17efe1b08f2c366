package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime/types"

	"quibble/backend/api"
	"quibble/backend/internal/account"
	"quibble/backend/internal/optional"
)

func (h *handlers) GetCurrentUser(c *gin.Context) {
	c.JSON(http.StatusOK, toAPIUser(GetCaller(c)))
}

func (h *handlers) UpdateCurrentUser(c *gin.Context) {
	body, ok := bindJSON[api.UserChanges](c)
	if !ok {
		return
	}
	preferences := account.Preferences{Language: optional.GetValue(body.Language), IconChoice: string(optional.GetValue(body.IconChoice))}
	user, err := h.Accounts.UpdatePreferences(c.Request.Context(), GetCaller(c), preferences)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPIUser(user))
}

func (h *handlers) DeleteCurrentUser(c *gin.Context) {
	if err := h.Accounts.DeleteUser(c.Request.Context(), GetCaller(c)); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func toAPIUser(user account.User) api.User {
	return api.User{
		ID:                    user.ID,
		IsAnonymous:           user.IsAnonymous,
		Email:                 user.Email,
		IsPro:                 user.IsPro,
		ProExpiresAt:          user.ProExpiresAt,
		WeeklyQuota:           user.WeeklyQuota,
		QuestionsUsedThisWeek: user.QuestionsUsedThisWeek,
		WeekStart:             types.Date{Time: user.WeekStart},
		Language:              user.Language,
		IconChoice:            user.IconChoice,
	}
}
