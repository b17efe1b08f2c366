package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"quibble/backend/internal/account"
)

// An operation overrides these limits with x-max-body-bytes and x-timeout-seconds in openapi.yaml.
const (
	defaultMaxBodyBytes = 64 << 10
	defaultTimeout      = 30 * time.Second
)

// errorWriteTimeout is the time left for writing the response after an operation's timeout.
const errorWriteTimeout = 5 * time.Second

// operation is what openapi.yaml requires of the requests to one method and path.
type operation struct {
	route        *routers.Route
	requiresUser bool
	hasJSONBody  bool
	maxBodyBytes int64
	timeout      time.Duration
}

// routeKey identifies an operation by its method and its path in Gin's syntax.
type routeKey struct{ method, path string }

var loadOperations = sync.OnceValues(func() (map[routeKey]operation, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, err
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[routeKey{method, ginPathReplacer.Replace(path)}] = newOperation(route)
		}
	}
	return operations, nil
})

func newOperation(route *routers.Route) operation {
	definition := route.Operation
	security := route.Spec.Security
	if definition.Security != nil {
		security = *definition.Security
	}
	result := operation{
		route:        route,
		requiresUser: slices.ContainsFunc(security, isUserRequirement),
		hasJSONBody:  definition.RequestBody != nil && definition.RequestBody.Value.Content[gin.MIMEJSON] != nil,
		maxBodyBytes: defaultMaxBodyBytes,
		timeout:      defaultTimeout,
	}
	if byteCount, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(byteCount)
	}
	if seconds, ok := definition.Extensions["x-timeout-seconds"].(float64); ok {
		result.timeout = time.Duration(seconds) * time.Second
	}
	return result
}

// isUserRequirement reports whether requirement is a session token. The handler checks any other scheme.
func isUserRequirement(requirement openapi3.SecurityRequirement) bool {
	_, ok := requirement["bearerAuth"]
	return ok
}

// enforceOperations applies the timeout, security, body limit and schemas of each request's operation.
func enforceOperations(operations map[routeKey]operation, accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[routeKey{c.Request.Method, c.FullPath()}]
		ctx, cancel := context.WithTimeout(c.Request.Context(), operation.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		if err := operation.admitRequest(c, accounts); err != nil {
			AbortWithError(c, err)
			return
		}
		defer removeMultipartFiles(c)
		c.Next()
	}
}

func (o operation) admitRequest(c *gin.Context, accounts *account.Service) error {
	if err := setConnectionDeadlines(c.Writer, o.timeout); err != nil {
		return err
	}
	if o.requiresUser {
		if err := authenticateRequest(c, accounts); err != nil {
			return err
		}
	}
	if c.Request.ContentLength > o.maxBodyBytes {
		return newRequestError(&http.MaxBytesError{Limit: o.maxBodyBytes})
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, o.maxBodyBytes)
	if err := o.validateRequest(c); err != nil {
		return newRequestError(err)
	}
	return nil
}

// setConnectionDeadlines stops a client that sends or receives slowly from outlasting timeout.
func setConnectionDeadlines(writer http.ResponseWriter, timeout time.Duration) error {
	controller := http.NewResponseController(writer)
	deadline := time.Now().Add(timeout)
	err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(errorWriteTimeout)))
	if err != nil {
		return fmt.Errorf("set connection deadlines: %w", err)
	}
	return nil
}

// removeMultipartFiles deletes the temporary files of an upload.
// net/http does so only for the original request, and handlers get a copy.
func removeMultipartFiles(c *gin.Context) {
	if form := c.Request.MultipartForm; form != nil {
		if err := form.RemoveAll(); err != nil {
			AbortWithError(c, fmt.Errorf("remove multipart files: %w", err))
		}
	}
}
