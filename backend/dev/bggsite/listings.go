package bggsite

import (
	"encoding/xml"
	"fmt"

	"quibble/backend/internal/bgg"
)

// LoadListing appends the rows of a collection or plays response of the XML API to the account.
func (a *Account) LoadListing(document []byte) error {
	var listing struct {
		Items []struct {
			bgg.CollectionItem
			Subtype string `xml:"subtype,attr"`
		} `xml:"item"`
		Plays []bgg.Play `xml:"play"`
	}
	if err := xml.Unmarshal(document, &listing); err != nil {
		return fmt.Errorf("decode listing: %w", err)
	}
	for _, item := range listing.Items {
		item.IsExpansion = item.Subtype == subtypeExpansion
		a.Collection = append(a.Collection, item.CollectionItem)
	}
	a.Plays = append(a.Plays, listing.Plays...)
	return nil
}
