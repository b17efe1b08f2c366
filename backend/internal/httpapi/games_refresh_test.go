package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/api"
	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
)

func TestOneNetworkStartsALimitedNumberOfSiteSearches(t *testing.T) {
	t.Parallel()
	site := bggsite.Start(t, bggsite.Options{})
	site.SetHotGames()
	client := apitest.StartServer(t, func(deps *app.Dependencies) { deps.BGG = site.NewClient() }).NewClient(t)

	startedCount := 0
	for startedCount < 300 && apitest.DecodeJSON[api.GameList](client.Get(fmt.Sprintf("/games?q=absent%d", startedCount)), http.StatusOK).IsRefreshing != nil {
		startedCount++
	}

	assert.InDelta(t, 175, startedCount, 25, "the limit is 150, and refills during the test")
}
