// Package httpapi serves the operations of api/openapi.yaml, with a file of handlers per resource.
//
// Before a handler runs, its request has been limited, authenticated and validated as the
// operation specifies. A handler converts between wire types and a service, and holds no rules.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/apperror"
)

func init() {
	// The mode is global, and the default one prints every route.
	gin.SetMode(gin.ReleaseMode)
}

// Options holds what differs between the entry points that serve the API.
type Options struct {
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// ExtendRouter, when set, adds middleware and routes before those of the API are registered.
	ExtendRouter func(*gin.Engine)
}

// handlers implements api.ServerInterface.
type handlers struct {
	Services
}

// NewRouter returns the handler of the whole API.
func NewRouter(services Services, logger *slog.Logger, options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(logger), measureRequest, writeErrors, gin.CustomRecoveryWithWriter(nil, abortWithPanic))
	router.NoRoute(func(c *gin.Context) {
		AbortWithError(c, apperror.New(apperror.NotFound, "no operation has this method and path"))
	})
	if options.ExtendRouter != nil {
		options.ExtendRouter(router)
	}

	apiRoutes := router.Group("", enforceOperations(operations, services.Accounts))
	api.RegisterHandlersWithOptions(apiRoutes, &handlers{Services: services}, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { AbortWithError(c, newRequestError(err)) },
	})
	return router, nil
}
