package config_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/config"
)

func buildBilling() config.Billing {
	return config.Billing{
		CheckoutURL: "https://shop.example/checkout", ShopSecret: "0123456789abcdef0123456789abcdef",
		Currency: "EUR", MonthlyPrice: 3.99, YearlyPrice: 29.99,
	}
}

func TestBillingAcceptsNoSettingsOrAll(t *testing.T) {
	t.Parallel()
	for _, settings := range []config.Billing{{}, buildBilling()} {
		assert.NoError(t, settings.Validate())
	}
}

func TestBillingNamesTheInvalidVariable(t *testing.T) {
	t.Parallel()
	for variableName, invalidateSettings := range map[string]func(*config.Billing){
		"CHECKOUT_URL":      func(b *config.Billing) { b.CheckoutURL = "" },
		"SHOP_SECRET":       func(b *config.Billing) { b.ShopSecret = "secret" },
		"PRO_CURRENCY":      func(b *config.Billing) { b.Currency = "€" },
		"PRO_MONTHLY_PRICE": func(b *config.Billing) { b.MonthlyPrice = 0 },
		"PRO_YEARLY_PRICE":  func(b *config.Billing) { b.YearlyPrice = math.NaN() },
	} {
		settings := buildBilling()
		invalidateSettings(&settings)

		assert.ErrorContains(t, settings.Validate(), variableName)
	}
}
