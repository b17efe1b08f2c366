package main

import (
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"quibble/backend/dev/publishersite"
	"quibble/backend/internal/app"
	"quibble/backend/internal/httpapi"
)

// addDevRoutes admits the browser preview, which has another origin, and adds the routes under /dev.
func addDevRoutes(router *gin.Engine, server *app.App, services standIns) {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization", "Cache-Control", "Range")
	corsConfig.AddExposeHeaders("Retry-After")
	router.Use(cors.New(corsConfig))

	router.PUT("/dev/pro", httpapi.RequireUser(server.Accounts), newProHandler(server.Accounts))
	router.GET("/dev/mail", newMailHandler(services.inbox))
	router.Any(bggSitePath+"/*path", gin.WrapH(services.bggSite))
	router.GET(publisherSitePath+"/*path", gin.WrapH(http.StripPrefix(publisherSitePath, publishersite.NewHandler())))
}
