package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime/types"

	"quibble/backend/api"
	"quibble/backend/internal/account"
)

func (h *handlers) CreateDeviceSession(c *gin.Context) {
	user, token, err := h.Accounts.CreateAnonymousUser(c.Request.Context(), getClientNetwork(c))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.Session{Token: token, User: toAPIUser(user)})
}

func (h *handlers) GetCurrentUser(c *gin.Context) {
	c.JSON(http.StatusOK, toAPIUser(GetCaller(c)))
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
