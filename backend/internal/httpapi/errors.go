package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"quibble/backend/api"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. Only the log shows it.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.InvalidRequest:  http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.PaymentRequired: http.StatusPaymentRequired,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.RequestTooLarge: http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.Internal:        http.StatusInternalServerError,
}

// AbortWithError ends the request with err, which is logged and, unless the response has started, sent.
func AbortWithError(c *gin.Context, err error) {
	_ = c.Error(err) // returns its argument
	c.Abort()
}

func abortWithPanic(c *gin.Context, recovered any) {
	AbortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// writeErrors is the one place where an error becomes a response.
func writeErrors(c *gin.Context) {
	connectionCtx := c.Request.Context()
	c.Next()
	if len(c.Errors) == 0 || c.Writer.Written() {
		return
	}
	err := c.Errors[0].Err
	if errors.Is(err, context.Canceled) && connectionCtx.Err() != nil {
		c.Status(statusClientClosedRequest)
		return
	}

	appError := classifyError(err)
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.JSON(statusByKind[appError.Kind], api.Error{Code: appError.Code, Message: appError.Message})
}

// classifyError tells a timeout, an outage and a concurrent deletion apart from an internal error.
func classifyError(err error) *apperror.Error {
	switch appError := apperror.From(err); {
	case appError.Kind != apperror.Internal:
		return appError
	case errors.Is(err, context.DeadlineExceeded):
		return apperror.New(apperror.Unavailable, "the request timed out")
	case database.IsUnavailable(err):
		return apperror.New(apperror.Unavailable, "a store is unreachable")
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		return apperror.New(apperror.Conflict, "a record that the request refers to was deleted meanwhile")
	default:
		return appError
	}
}

// newRequestError converts a failure to read or parse a request to 413 or 400.
func newRequestError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.RequestTooLarge, "the request body exceeds %d bytes", tooLarge.Limit)
	}
	return apperror.New(apperror.InvalidRequest, "%v", err)
}
