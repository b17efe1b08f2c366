// Package billing sells Pro through the operator's shop, and serves the operator's ads to free users.
package billing

import (
	"fmt"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/config"
)

// CheckoutAudience is the `aud` claim of a checkout reference.
const CheckoutAudience = "quibble-checkout"

const checkoutLifetime = time.Hour

// ErrNotOnSale is returned by a server without a checkout page.
var ErrNotOnSale = apperror.NewWithCode(apperror.Conflict, "notOnSale", "Pro is not on sale: CHECKOUT_URL is not set")

// Plan is a billing period with its price.
type Plan struct {
	ID       string
	Price    float64
	Currency string
}

// Offer describes Pro on this server.
type Offer struct {
	// Plans is empty when Pro is not on sale.
	Plans               []Plan
	EarlyAccessFeatures []string
}

// CheckoutClaims is the content of a checkout reference. Its subject is the user's id.
type CheckoutClaims struct {
	jwt.RegisteredClaims
	Plan string `json:"plan"`
}

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB       *gorm.DB
	Now      func() time.Time
	Settings config.Billing
}

// Service serves the offer, checkouts, the shop's events and ads.
type Service struct {
	deps Dependencies
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// GetOffer returns the operator's prices and the features that only Pro users have so far.
func (s *Service) GetOffer() Offer {
	offer := Offer{EarlyAccessFeatures: append([]string{}, s.deps.Settings.EarlyAccessFeatures...)}
	if s.deps.Settings.MonthlyPrice > 0 {
		offer.Plans = []Plan{
			{ID: "yearly", Price: s.deps.Settings.YearlyPrice, Currency: s.deps.Settings.Currency},
			{ID: "monthly", Price: s.deps.Settings.MonthlyPrice, Currency: s.deps.Settings.Currency},
		}
	}
	return offer
}

// BuildCheckoutURL returns the checkout page with a `reference` parameter: a JWT of CheckoutClaims,
// signed with the shop's secret. It returns account.ErrSignInRequired or ErrNotOnSale.
func (s *Service) BuildCheckoutURL(user account.User, planID string) (string, error) {
	if user.IsAnonymous {
		return "", account.ErrSignInRequired
	}
	if s.deps.Settings.CheckoutURL == "" {
		return "", ErrNotOnSale
	}
	claims := CheckoutClaims{
		Plan: planID,
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   user.ID.String(),
			Audience:  jwt.ClaimStrings{CheckoutAudience},
			ExpiresAt: jwt.NewNumericDate(s.deps.Now().Add(checkoutLifetime)),
		},
	}
	reference, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.deps.Settings.ShopSecret))
	if err != nil {
		return "", fmt.Errorf("sign checkout reference: %w", err)
	}
	checkoutURL, err := url.Parse(s.deps.Settings.CheckoutURL)
	if err != nil {
		return "", fmt.Errorf("parse CHECKOUT_URL: %w", err)
	}
	query := checkoutURL.Query()
	query.Set("reference", reference)
	checkoutURL.RawQuery = query.Encode()
	return checkoutURL.String(), nil
}
