package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
)

func TestDeviceSessionBelongsToFreeAnonymousUser(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	user := apitest.DecodeJSON[api.User](client.Get("/me"), http.StatusOK)

	assert.Equal(t, client.User, user)
	assert.True(t, user.IsAnonymous)
	assert.False(t, user.IsPro)
	assert.Equal(t, 10, user.WeeklyQuota)
	assert.Equal(t, "2026-03-02", user.WeekStart.String())
}

func TestDeviceSessionsAreLimitedByAddressDespiteForwardedHeader(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	for index := range 30 {
		client.Post("/auth/device", nil).RequireStatus(http.StatusOK)
		client.Header.Set("X-Forwarded-For", fmt.Sprintf("203.0.113.%d", index))
	}

	response := client.Post("/auth/device", nil)

	response.RequireError(http.StatusTooManyRequests, "rateLimited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}
