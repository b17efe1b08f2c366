package main

import (
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"quibble/backend/internal/app"
	"quibble/backend/internal/httpapi"
)

// addDevRoutes admits the browser preview, which has another origin, and adds the routes under /dev.
func addDevRoutes(router *gin.Engine, server *app.App) {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization", "Cache-Control", "Range")
	corsConfig.AddExposeHeaders("Retry-After")
	router.Use(cors.New(corsConfig))

	router.PUT("/dev/pro", httpapi.RequireUser(server.Accounts), newProHandler(server.Accounts))
}
