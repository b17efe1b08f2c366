package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func getUser(client *apitest.Client) api.User {
	return apitest.DecodeJSON[api.User](client.Get("/me"), http.StatusOK)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstDevice, secondDevice := server.NewSignedInClient(t, playerEmail), server.NewSignedInClient(t, playerEmail)

	firstDevice.SendJSON(http.MethodDelete, "/auth/session", nil).RequireStatus(http.StatusNoContent)

	firstDevice.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	secondDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestUserUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	expected := client.User
	expected.Language = "de-AT"

	client.SendJSON(http.MethodPatch, "/me", api.UserChanges{Language: new("de-AT")}).RequireStatus(http.StatusOK)
	client.SendJSON(http.MethodPatch, "/me", api.UserChanges{}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getUser(client))
}

func TestAlternateIconRequiresPro(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.NewUserClient(t)
	changes := map[string]string{"iconChoice": "gold"}
	client.SendJSON(http.MethodPatch, "/me", changes).RequireError(http.StatusForbidden, "proRequired")

	require.NoError(t, server.Accounts.SetEntitlement(t.Context(), client.User.ID, true, nil))
	client.SendJSON(http.MethodPatch, "/me", changes).RequireStatus(http.StatusOK)

	assert.Equal(t, "gold", getUser(client).IconChoice)
}
