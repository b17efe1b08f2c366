package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"quibble/backend/internal/apperror"
)

// ErrStarting is the result of Services.CheckHealth until the startup tasks have run.
var ErrStarting = apperror.New(apperror.Unavailable, "the server is starting")

func (h *handlers) GetHealth(c *gin.Context) {
	if err := h.CheckHealth(c.Request.Context()); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusOK)
}
