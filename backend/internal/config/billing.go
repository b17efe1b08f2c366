package config

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
)

// maxPrice is above any subscription's price in any currency.
const maxPrice = 1e9

var currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)

// Billing holds the settings of the Pro subscription. Pro is on sale when a price is set.
type Billing struct {
	CheckoutURL string `env:"CHECKOUT_URL"`
	// ShopSecret signs checkout references and authenticates the shop. When it is empty, no shop is accepted.
	ShopSecret          string   `env:"SHOP_SECRET"`
	Currency            string   `env:"PRO_CURRENCY"`
	MonthlyPrice        float64  `env:"PRO_MONTHLY_PRICE"`
	YearlyPrice         float64  `env:"PRO_YEARLY_PRICE"`
	EarlyAccessFeatures []string `env:"EARLY_ACCESS_FEATURES" envDefault:"teamSplit"`
}

// Validate refuses a weak ShopSecret, and settings with which a purchase could start but not complete.
func (b Billing) Validate() error {
	isOnSale := b.CheckoutURL != "" || b.MonthlyPrice != 0 || b.YearlyPrice != 0
	if isOnSale || b.ShopSecret != "" {
		if err := validateSecret("SHOP_SECRET", b.ShopSecret); err != nil {
			return err
		}
	}
	if !isOnSale {
		return nil
	}
	if checkoutURL, err := url.Parse(b.CheckoutURL); err != nil || checkoutURL.Scheme != "https" || checkoutURL.Host == "" {
		return errors.New("CHECKOUT_URL must be an https URL to sell Pro")
	}
	if !isValidPrice(b.MonthlyPrice) || !isValidPrice(b.YearlyPrice) {
		return errors.New("PRO_MONTHLY_PRICE and PRO_YEARLY_PRICE must be positive amounts, such as 3.99, to sell Pro")
	}
	if !currencyPattern.MatchString(b.Currency) {
		return fmt.Errorf("PRO_CURRENCY must be an ISO 4217 code, such as EUR, not %q", b.Currency)
	}
	return nil
}

func isValidPrice(price float64) bool {
	return price > 0 && price < maxPrice
}
