package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
)

const playerEmail = "player@example.com"

func buildWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func TestMailedCodeSignsIn(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewSignedInClient(t, playerEmail)

	user := apitest.DecodeJSON[api.User](client.Get("/me"), http.StatusOK)

	assert.False(t, user.IsAnonymous)
	assert.Equal(t, new(playerEmail), user.Email)
}

func TestEmailIgnoresLetterCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	first := server.NewSignedInClient(t, playerEmail)

	second := server.NewSignedInClient(t, "  Player@EXAMPLE.com ")

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestCodeRequestRefusesMalformedEmail(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	for _, email := range []string{
		"", "player", "a@example.com, b@example.com", "Player <a@example.com>",
		"a@example.com\r\nBcc: b@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		client.Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireError(http.StatusBadRequest, "invalidEmail")
	}
}

func TestCodeMailUsesRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for language, expectedSubject := range map[string]string{
		"en": "sign-in code", "de-AT": "Anmeldecode für", "FR": "code de connexion", "es": "código de acceso", "ja": "sign-in code",
	} {
		request := api.SignInCodeRequest{Email: playerEmail, Language: &language}
		server.NewClient(t).Post("/auth/code", request).RequireStatus(http.StatusNoContent)

		message, _ := server.Mailbox.GetLatestMessage(playerEmail)
		assert.Contains(t, message.Subject, expectedSubject)
		assert.Contains(t, message.Body, "\r\n"+message.Code+"\r\n")
	}
}

func TestCodeIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.NewClient(t).RequestCode(playerEmail)

	var storedCode string
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM sign_in_codes").Scan(&storedCode).Error)

	assert.Regexp(t, "^[0-9a-f]{64}$", storedCode)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	code := client.RequestCode(playerEmail)

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 5 {
		group.Go(func() {
			if client.VerifyCode(playerEmail, code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestResentCodeHasItsOwnTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.NewClient(t)
	client.RequestCode(playerEmail)
	server.Clock.Advance(9 * time.Minute)

	resentCode := client.RequestCode(playerEmail)
	server.Clock.Advance(9 * time.Minute)

	client.VerifyCode(playerEmail, resentCode).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.NewClient(t)
	earlyCode, lateCode := client.RequestCode("early@example.com"), client.RequestCode("late@example.com")

	server.Clock.Advance(10*time.Minute - time.Second)
	client.VerifyCode("early@example.com", earlyCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	client.VerifyCode("late@example.com", lateCode).RequireError(http.StatusBadRequest, "signInCodeExpired")
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := client.RequestCode(playerEmail)
		for range wrongCount {
			client.VerifyCode(playerEmail, buildWrongCode(code)).RequireStatus(http.StatusBadRequest)
		}

		client.VerifyCode(playerEmail, code).RequireStatus(expectedStatus)
	}
}

func TestWrongCodeDoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.NewSignedInClient(t, playerEmail)
	client := server.NewClient(t)

	known := client.VerifyCode(playerEmail, buildWrongCode(client.RequestCode(playerEmail)))
	unknown := client.VerifyCode("new@example.com", buildWrongCode(client.RequestCode("new@example.com")))

	known.RequireError(http.StatusBadRequest, "wrongSignInCode")
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodesAreLimitedByEmail(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	for range 5 {
		client.RequestCode(playerEmail)
	}

	response := client.Post("/auth/code", api.SignInCodeRequest{Email: strings.ToUpper(playerEmail)})

	response.RequireError(http.StatusTooManyRequests, "rateLimited")
}

func TestCodesAreLimitedByAddress(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	for index := range 30 {
		client.RequestCode(fmt.Sprintf("player%d@example.com", index))
	}

	client.Post("/auth/code", api.SignInCodeRequest{Email: playerEmail}).RequireError(http.StatusTooManyRequests, "rateLimited")
}

func TestSignInAttemptsAreLimitedByAddress(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	for index := range 60 {
		client.VerifyCode(fmt.Sprintf("player%d@example.com", index), "000000").RequireStatus(http.StatusBadRequest)
	}

	client.VerifyCode(playerEmail, "000000").RequireError(http.StatusTooManyRequests, "rateLimited")
}

func TestExpiredCodesAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.NewClient(t).RequestCode("expired@example.com")
	server.Clock.Advance(time.Hour)
	server.NewClient(t).RequestCode(playerEmail)

	require.NoError(t, server.Accounts.DeleteExpiredCredentials(t.Context()))

	var emails []string
	require.NoError(t, server.DB.Table("sign_in_codes").Pluck("email", &emails).Error)
	assert.Equal(t, []string{playerEmail}, emails)
}

func TestServerWithoutSMTPReportsEmailSignInAsUnavailable(t *testing.T) {
	t.Parallel()
	mailer, err := app.NewMailer(config.SMTP{})
	require.NoError(t, err)
	client := apitest.StartServer(t, func(deps *app.Dependencies) { deps.Mailer = mailer }).NewClient(t)

	response := client.Post("/auth/code", api.SignInCodeRequest{Email: playerEmail})

	response.RequireError(http.StatusServiceUnavailable, "emailSignInUnavailable")
	assert.False(t, apitest.DecodeJSON[api.SignInMethods](client.Get("/auth/methods"), http.StatusOK).Email)
}
