package main

import (
	"gorm.io/gorm"

	"quibble/backend/internal/billing"
	"quibble/backend/internal/config"
)

// devBilling has prices but no shop: the app's fake billing buys through PUT /dev/pro.
var devBilling = config.Billing{
	Currency: "EUR", MonthlyPrice: 3.99, YearlyPrice: 29.99, EarlyAccessFeatures: []string{"teamSplit"},
}

// seedAd stores an ad for the stand-in publisher's page at pageURL, unless there are ads already.
func seedAd(db *gorm.DB, pageURL string) error {
	ads, err := billing.ListAds(db)
	if err != nil || len(ads) > 0 {
		return err
	}
	_, err = billing.AddAd(db, billing.Ad{Title: "New for your next game night", Text: "Read the rules before you buy", URL: pageURL})
	return err
}
