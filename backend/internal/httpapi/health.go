package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *handlers) GetHealth(c *gin.Context) {
	if err := h.CheckHealth(c.Request.Context()); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusOK)
}
