package main

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/httpapi"
)

// newProHandler returns the handler that sets the caller's entitlement, in place of a purchase.
func newProHandler(accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body struct {
			IsPro     *bool      `json:"isPro" binding:"required"`
			ExpiresAt *time.Time `json:"expiresAt"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			httpapi.AbortWithError(c, apperror.New(apperror.InvalidRequest, "isPro must be true or false, and expiresAt an RFC 3339 time"))
			return
		}
		if err := accounts.SetEntitlement(c.Request.Context(), httpapi.GetCaller(c).ID, *body.IsPro, body.ExpiresAt); err != nil {
			httpapi.AbortWithError(c, err)
			return
		}
		c.Status(http.StatusNoContent)
	}
}
