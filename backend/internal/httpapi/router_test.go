package httpapi

import (
	"context"
	"database/sql/driver"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/logging"
)

// serveTestRoute sends request to a router that has handler at /test/:code, and returns the response and the log.
func serveTestRoute(t *testing.T, request *http.Request, handler gin.HandlerFunc) (*httptest.ResponseRecorder, string) {
	t.Helper()
	var log strings.Builder
	router, err := NewRouter(Services{}, logging.NewLogger(slog.NewTextHandler(&log, nil)), Options{
		TrustedProxies: []string{"192.0.2.0/24"},
		ExtendRouter:   func(router *gin.Engine) { router.GET("/test/:code", handler) },
	})
	require.NoError(t, err)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response, log.String()
}

func newGetRequest(t *testing.T, path string) *http.Request {
	t.Helper()
	return httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
}

func TestUnexpectedFailureIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	for name, handler := range map[string]gin.HandlerFunc{
		"error": func(c *gin.Context) { AbortWithError(c, errors.New("internal detail")) },
		"panic": func(*gin.Context) { panic("internal detail") },
	} {
		response, log := serveTestRoute(t, newGetRequest(t, "/test/1"), handler)

		assert.Equal(t, http.StatusInternalServerError, response.Code, name)
		assert.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, response.Body.String(), name)
		assert.Contains(t, log, "internal detail", name)
	}
}

func TestTransientFailureIsNoInternalError(t *testing.T) {
	t.Parallel()
	for err, expectedStatus := range map[error]int{
		context.DeadlineExceeded:   http.StatusServiceUnavailable,
		driver.ErrBadConn:          http.StatusServiceUnavailable,
		gorm.ErrForeignKeyViolated: http.StatusConflict,
	} {
		response, _ := serveTestRoute(t, newGetRequest(t, "/test/1"), func(c *gin.Context) { AbortWithError(c, err) })

		assert.Equal(t, expectedStatus, response.Code, "error: %v", err)
	}
}

func TestUnknownPathGetsJSONError(t *testing.T) {
	t.Parallel()

	response, _ := serveTestRoute(t, newGetRequest(t, "/absent"), func(*gin.Context) {})

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.Contains(t, response.Body.String(), `"code":"notFound"`)
}

func TestLogCarriesRequestIDOfResponse(t *testing.T) {
	t.Parallel()

	response, log := serveTestRoute(t, newGetRequest(t, "/test/1"), func(*gin.Context) {})

	assert.Contains(t, log, "requestId="+response.Header().Get("X-Request-Id")+"\n")
}

func TestLogOmitsParametersAndToken(t *testing.T) {
	t.Parallel()
	request := newGetRequest(t, "/test/confidential?q=confidential")
	request.Header.Set("Authorization", "Bearer confidential")

	_, log := serveTestRoute(t, request, func(*gin.Context) {})

	assert.Contains(t, log, "route=/test/:code")
	assert.NotContains(t, log, "confidential")
}

func TestClientNetworkIsTheAddressThatTrustedProxyAppended(t *testing.T) {
	t.Parallel()
	for forwardedFor, expected := range map[string]string{
		"198.51.100.1, 203.0.113.7": "203.0.113.7",
		"2001:db8:1:2:3:4:5:6":      "2001:db8:1:2::/64",
	} {
		request := newGetRequest(t, "/test/1")
		request.Header.Set("X-Forwarded-For", forwardedFor)

		response, _ := serveTestRoute(t, request, func(c *gin.Context) { c.String(http.StatusOK, getClientNetwork(c)) })

		assert.Equal(t, expected, response.Body.String())
	}
}

func TestClientCannotChooseItsNetworkWithHeaders(t *testing.T) {
	t.Parallel()
	const clientAddress, proxyAddress = "203.0.113.7", "192.0.2.1"
	for _, peerAddress := range []string{clientAddress, proxyAddress} {
		request := newGetRequest(t, "/test/1")
		request.RemoteAddr = peerAddress + ":1234"
		for _, name := range []string{"X-Forwarded-For", "X-Real-IP", "Forwarded", "CF-Connecting-IP", "True-Client-IP"} {
			request.Header.Set(name, "198.51.100.1")
		}
		if peerAddress == proxyAddress {
			// HAProxy adds a header line instead of extending the client's.
			request.Header.Add("X-Forwarded-For", clientAddress)
		}

		response, _ := serveTestRoute(t, request, func(c *gin.Context) { c.String(http.StatusOK, getClientNetwork(c)) })

		assert.Equal(t, clientAddress, response.Body.String(), "peer %s", peerAddress)
	}
}

func TestEscapedBackslashBeforeU0000IsValidText(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", strings.NewReader(`{"text": "\\u0000"}`))

	assert.NoError(t, validateJSONText(request))
}
