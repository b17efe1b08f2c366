package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/billing"
	"quibble/backend/internal/config"
)

const shopSecret = "shop-secret-of-the-API-tests"

var yearlyCheckout = api.CheckoutRequest{Plan: "yearly"}

func startShopServer(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.StartServer(t, func(deps *app.Dependencies) {
		deps.Billing = config.Billing{
			CheckoutURL: "https://shop.example/checkout?store=1", ShopSecret: shopSecret,
			Currency: "EUR", MonthlyPrice: 3.99, YearlyPrice: 29.99, EarlyAccessFeatures: []string{"teamSplit"},
		}
	})
}

func buildShopEvent(server *apitest.Server, buyer *apitest.Client, isPro bool) api.EntitlementEvent {
	return api.EntitlementEvent{EventID: uuid.NewString(), OccurredAt: server.Clock.Now(), UserID: buyer.User.ID, IsPro: isPro}
}

func sendShopEvent(t *testing.T, server *apitest.Server, event api.EntitlementEvent) apitest.Response {
	t.Helper()
	shop := server.NewClient(t)
	shop.UseSession(api.Session{Token: shopSecret})
	return shop.Post("/shop/entitlements", event)
}

func requestCheckoutQuery(t *testing.T, buyer *apitest.Client) url.Values {
	t.Helper()
	checkoutURL, err := url.Parse(apitest.DecodeJSON[api.Checkout](buyer.Post("/pro/checkout", yearlyCheckout), http.StatusOK).URL)
	require.NoError(t, err)
	return checkoutURL.Query()
}

func TestOfferListsPricesAndEarlyAccessFeatures(t *testing.T) {
	t.Parallel()

	offer := apitest.DecodeJSON[api.ProOffer](startShopServer(t).NewClient(t).Get("/pro/offer"), http.StatusOK)

	assert.Equal(t, api.ProOffer{
		Plans:               []api.Plan{{ID: "yearly", Price: 29.99, Currency: "EUR"}, {ID: "monthly", Price: 3.99, Currency: "EUR"}},
		EarlyAccessFeatures: []string{"teamSplit"},
	}, offer)
}

func TestProIsNotOnSaleWithoutCheckoutURL(t *testing.T) {
	t.Parallel()
	buyer := apitest.StartServer(t).NewSignedInClient(t, playerEmail)

	assert.JSONEq(t, `{"plans": [], "earlyAccessFeatures": []}`, string(buyer.Get("/pro/offer").Body))
	buyer.Post("/pro/checkout", yearlyCheckout).RequireError(http.StatusConflict, "notOnSale")
}

func TestCheckoutRequiresSignIn(t *testing.T) {
	t.Parallel()

	startShopServer(t).NewUserClient(t).Post("/pro/checkout", yearlyCheckout).RequireError(http.StatusForbidden, "signInRequired")
}

func TestCheckoutURLCarriesReferenceThatShopCanVerify(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	buyer := server.NewSignedInClient(t, playerEmail)

	query := requestCheckoutQuery(t, buyer)

	var claims billing.CheckoutClaims
	_, err := jwt.ParseWithClaims(query.Get("reference"), &claims, func(*jwt.Token) (any, error) { return []byte(shopSecret), nil },
		jwt.WithTimeFunc(server.Clock.Now), jwt.WithExpirationRequired(),
		jwt.WithAudience(billing.CheckoutAudience), jwt.WithSubject(buyer.User.ID.String()))
	require.NoError(t, err)
	assert.Equal(t, "yearly", claims.Plan)
	assert.Equal(t, "1", query.Get("store"))
}

func TestNoRequestFromTheAppGrantsPro(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	buyer := server.NewSignedInClient(t, playerEmail)
	referenceHolder := server.NewClient(t)
	referenceHolder.UseSession(api.Session{Token: requestCheckoutQuery(t, buyer).Get("reference")})

	buyer.SendJSON(http.MethodPatch, "/me", map[string]bool{"isPro": true}).RequireStatus(http.StatusBadRequest)
	buyer.SendJSON(http.MethodPut, "/dev/pro", map[string]bool{"isPro": true}).RequireStatus(http.StatusNotFound)
	for _, client := range []*apitest.Client{buyer, referenceHolder} {
		client.Post("/shop/entitlements", buildShopEvent(server, buyer, true)).RequireStatus(http.StatusUnauthorized)
	}

	assert.False(t, getUser(buyer).IsPro)
}

func TestServerWithoutShopSecretRefusesEmptyToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	event := buildShopEvent(server, server.NewUserClient(t), true)

	server.NewClient(t).Post("/shop/entitlements", event).RequireStatus(http.StatusUnauthorized)
}

func TestShopEventGrantsProUntilItsExpiry(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	buyer := server.NewSignedInClient(t, playerEmail)
	purchase := buildShopEvent(server, buyer, true)
	purchase.ExpiresAt = new(server.Clock.Now().Add(time.Hour))

	sendShopEvent(t, server, purchase).RequireStatus(http.StatusNoContent)

	assert.True(t, getUser(buyer).IsPro)
	server.Clock.Advance(time.Hour)
	assert.False(t, getUser(buyer).IsPro)
}

func TestRepeatedShopEventChangesNothing(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	buyer := server.NewSignedInClient(t, playerEmail)
	purchase, refund := buildShopEvent(server, buyer, true), buildShopEvent(server, buyer, false)
	purchase.ExpiresAt = new(server.Clock.Now().Add(time.Hour + 999*time.Nanosecond))

	for _, event := range []api.EntitlementEvent{purchase, refund, refund, purchase} {
		sendShopEvent(t, server, event).RequireStatus(http.StatusNoContent)
	}

	assert.False(t, getUser(buyer).IsPro)
}

func TestLateShopEventDoesNotOverwriteLaterOne(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	buyer := server.NewSignedInClient(t, playerEmail)
	cancellation := buildShopEvent(server, buyer, false)
	server.Clock.Advance(time.Minute)
	sendShopEvent(t, server, buildShopEvent(server, buyer, true)).RequireStatus(http.StatusNoContent)

	sendShopEvent(t, server, cancellation).RequireStatus(http.StatusNoContent)

	assert.True(t, getUser(buyer).IsPro)
}

func TestInvalidShopEventIsRefused(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	buyer := server.NewSignedInClient(t, playerEmail)
	earlier := buildShopEvent(server, buyer, false)
	sendShopEvent(t, server, earlier).RequireStatus(http.StatusNoContent)
	for name, testCase := range map[string]struct {
		changeEvent    func(*api.EntitlementEvent)
		expectedStatus int
	}{
		"reused id":    {func(e *api.EntitlementEvent) { e.EventID = earlier.EventID }, http.StatusConflict},
		"unknown user": {func(e *api.EntitlementEvent) { e.UserID = uuid.New() }, http.StatusNotFound},
		"future time":  {func(e *api.EntitlementEvent) { e.OccurredAt = e.OccurredAt.AddDate(1, 0, 0) }, http.StatusBadRequest},
		"year 9999":    {func(e *api.EntitlementEvent) { e.ExpiresAt = new(time.Date(9999, 12, 31, 0, 0, 0, 0, time.UTC)) }, http.StatusBadRequest},
	} {
		event := buildShopEvent(server, buyer, true)
		testCase.changeEvent(&event)

		assert.Equal(t, testCase.expectedStatus, sendShopEvent(t, server, event).Status, name)
	}
	assert.False(t, getUser(buyer).IsPro)
}
