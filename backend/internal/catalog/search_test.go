package catalog_test

import (
	"context"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/catalog"
)

const searchCSV = `id,name,usersrated,is_expansion
1,Catan,100000,0
2,Catan: Seafarers,20000,1
3,Catnip,100,0
4,Ticket to Ride,90000,0
5,Ticket to Ride: Europe,95000,0
6,7 Wonders,80000,0
7,Seven Little Wonders,50,0
8,Orléans,30000,0
9,New Orleans Nights,500,0
10,Axis & Allies,10000,0
11,Tzolk'in: The Mayan Calendar,40000,0
12,Cogwright II,2000,0
13,Cogwright,3000,0
14,Wingspan,70000,0
15,Terraforming Mars,60000,0
16,1830,5000,0
17,Die Safranstraße,10,0
18,Шашки,10,0
19,Harbor Lights: Fog,1200,1
20,Harbor Tales: Dawn,1000,0
`

func TestSearchPutsTheExpectedGameFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	f.importCSV(searchCSV)

	for query, expectedName := range map[string]string{
		"catn": "Catan", "ctaan": "Catan", "katan": "Catan", "CA": "Catan", "catan board game": "Catan",
		"settlers of catan": "Catan", "catnip": "Catnip", "seafarers catan": "Catan: Seafarers",
		"ticket ride": "Ticket to Ride", "ticket to ride eu": "Ticket to Ride: Europe", "tickettoride": "Ticket to Ride",
		"seven wonders": "7 Wonders", "orleans": "Orléans", "axis and allies": "Axis & Allies",
		"tzolkin": "Tzolk'in: The Mayan Calendar", "cogwright 2": "Cogwright II", "cogwright two": "Cogwright II",
		"wing span": "Wingspan", "terafor": "Terraforming Mars", "teraformng mars": "Terraforming Mars",
		"safranstrasse": "Die Safranstraße", "шашки": "Шашки", "harbor": "Harbor Tales: Dawn",
	} {
		names := listNames(f.pollSearch(query))

		if assert.NotEmpty(t, names, "query %q", query) {
			assert.Equal(t, expectedName, names[0], "query %q", query)
		}
	}
}

func TestSearchFindsNothingForUnrelatedOrHostileText(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	f.importCSV(searchCSV)

	for _, query := range []string{"1831", "xylophone", "%_", `':*|!(\`, "🎲", strings.Repeat("ﷺ", 200), strings.Repeat("zq ", 66)} {
		assert.Empty(t, f.pollSearch(query), "query %q", query)
	}
}

func TestSearchFindsAnUnratedExactNameAmongManyMatches(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{})
	rows := []string{"id,name,usersrated", "1,War,0"}
	for index := range 200 {
		rows = append(rows, fmt.Sprintf("%d,Warlords %d,100", index+2, index))
	}
	f.importCSV(strings.Join(rows, "\n"))

	assert.Equal(t, "War", f.pollSearch("war")[0].Name)
}

func TestABlankSearchListsFeaturedGamesThenPopularOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t, catalog.Dependencies{
		ListFeaturedGameIDs: func(context.Context, int) ([]string, error) { return []string{"3", "custom-1", "4"}, nil },
	})
	f.importCSV(searchCSV)

	expected := []string{"Catnip", "Ticket to Ride", "Catan", "Ticket to Ride: Europe", "7 Wonders"}
	assert.Equal(t, expected, listNames(f.pollSearch(" ")))
}

func TestSearchAddsAGameThatTheSiteFindsByAnAlternateName(t *testing.T) {
	t.Parallel()
	f, _ := newSiteFixture(t)

	assert.Equal(t, []string{"Lantern Harbor"}, listNames(f.pollSearch("Laternenhafen")))
}

func TestARepeatedSearchAsksTheSiteOnce(t *testing.T) {
	t.Parallel()
	f, site := newSiteFixture(t)

	f.pollSearch("pocket parl")
	f.pollSearch(" Pocket  Parl")

	assert.Equal(t, 1, site.CountRequests(bggsite.EndpointSearch))
}
