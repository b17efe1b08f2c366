package community_test

import (
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

const simulationStepCount = 40

var (
	seedCount = flag.Int("seeds", 2, "the number of seeds of the sync simulation")

	readFaults = []bggsite.Fault{
		bggsite.FaultChallenge, bggsite.FaultRateLimited, bggsite.FaultEmptyListing,
		bggsite.FaultPartialListing, bggsite.FaultUndeclaredPartialListing, bggsite.FaultStaleListing,
	}
	writeFaults = []bggsite.Fault{bggsite.FaultChallenge, bggsite.FaultRateLimited, bggsite.FaultServerError, bggsite.FaultLostResponse}
)

// recordValues holds the edited field of each record that exists, by a name that both sides share.
type recordValues map[string]string

// simulation edits both sides at random. The latest edit of a record must last, unless the user chooses against it.
type simulation struct {
	*fixture
	random    *rand.Rand
	expected  recordValues
	editCount int
	// namesByKey includes deleted records.
	namesByKey map[devicesync.Key]string
}

func TestEditsOnBothSidesConvergeDespiteFailures(t *testing.T) {
	t.Parallel()
	for seed := range *seedCount {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := newSimulation(t, seed)
			for range simulationStepCount {
				s.runStep()
			}
			for isIdle := false; !isIdle; isIdle = s.makeDecisions() == 0 {
				s.syncUntilIdle()
			}

			maps.DeleteFunc(s.expected, func(_, value string) bool { return value == "" })
			assert.Equal(t, s.expected, s.readLocalValues())
			assert.Equal(t, s.expected, s.readSiteValues())
			for _, row := range s.getMember().Collection[:len(listedGameIDs)] {
				assert.True(t, row.Status.WantToPlay && row.Comment == "Kept", "row of game %s", row.GameID)
			}
		})
	}
}

func newSimulation(t *testing.T, seed int) *simulation {
	t.Helper()
	member := bggsite.Account{Plays: buildSitePlays(4)}
	for _, gameID := range listedGameIDs {
		member.Collection = append(member.Collection, bgg.CollectionItem{GameID: gameID, Status: bgg.CollectionStatus{WantToPlay: true}, Comment: "Kept"})
	}
	s := &simulation{fixture: newSyncedFixture(t, member), random: rand.New(rand.NewPCG(uint64(seed), 0)), namesByKey: map[devicesync.Key]string{}}
	s.expected = s.readLocalValues()
	return s
}

func (s *simulation) runStep() {
	edits := []func(){s.addLocalPlay, s.addSitePlay, s.changeLocalPlay, s.changeSitePlay, s.changeLocalGame, s.changeSiteGame}
	for range s.random.IntN(6) {
		pickItem(s, edits)()
	}
	s.injectFault(bggsite.EndpointCollection, readFaults, 10)
	s.injectFault(bggsite.EndpointPlays, readFaults, 4)
	s.injectFault(bggsite.EndpointCollectionWrite, writeFaults, 4)
	s.injectFault(bggsite.EndpointPlayWrite, writeFaults, 4)
	s.clock.Advance(time.Duration(s.random.IntN(40)) * time.Minute)
	s.syncNow()
	s.site.ClearFaults()
	s.readLocalValues()
	if s.random.IntN(3) == 0 {
		s.makeDecisions()
	}
}

// injectFault makes one of the next requestCount requests to endpoint fail.
func (s *simulation) injectFault(endpoint bggsite.Endpoint, faults []bggsite.Fault, requestCount int) {
	s.site.InjectFaults(endpoint, slices.Repeat([]bggsite.Fault{bggsite.FaultNone}, s.random.IntN(requestCount))...)
	s.site.InjectFaults(endpoint, pickItem(s, faults))
}

// makeDecisions settles each conflict at random and approves a review. It returns the number of decisions.
func (s *simulation) makeDecisions() int {
	var conflicts []devicesync.Record
	require.NoError(s.tb, s.deps.DB.Order("version").Find(&conflicts, "user_id = ?", s.user.ID).Error)
	conflicts = slices.DeleteFunc(conflicts, func(record devicesync.Record) bool { return record.CommunityConflict == nil })
	valuesByChoice := map[bool]recordValues{true: s.readLocalValues(), false: s.readSiteValues()}
	for _, record := range conflicts {
		name, keepsLocal := s.namesByKey[record.Key], s.random.IntN(2) == 0
		s.resolveConflict(record.Key, keepsLocal)
		s.expected[name] = valuesByChoice[keepsLocal][name]
	}
	reviews := s.getAccount().Reviews
	if len(reviews) > 0 {
		s.decideReview(reviews[0].Kind, true)
	}
	return len(conflicts) + len(reviews)
}

func (s *simulation) readLocalValues() recordValues {
	values := recordValues{}
	addValue := func(key devicesync.Key, name, value string) {
		require.NotContains(s.tb, values, name, "duplicate in Quibble")
		values[name], s.namesByKey[key] = value, name
	}
	for _, play := range s.listPlays() {
		addValue(play.Key(), play.Note, play.Place)
	}
	for _, item := range listValues[devicesync.CollectionItem](s.fixture) {
		addValue(item.Key(), "Owned "+item.GameID, ownedValue)
	}
	for _, item := range listValues[devicesync.WishlistItem](s.fixture) {
		addValue(item.Key(), "Wish "+item.GameID, item.Note)
	}
	return values
}

func (s *simulation) readSiteValues() recordValues {
	values, member := recordValues{}, s.getMember()
	for _, play := range member.Plays {
		require.NotContains(s.tb, values, play.Comments, "duplicate on the site")
		values[play.Comments] = play.Location
	}
	var gameIDs []string
	for _, row := range member.Collection {
		require.NotContains(s.tb, gameIDs, row.GameID, "duplicate on the site")
		gameIDs = append(gameIDs, row.GameID)
		if row.Status.Own {
			values["Owned "+row.GameID] = ownedValue
		}
		if row.Status.Wishlist {
			values["Wish "+row.GameID] = row.WishlistComment
		}
	}
	return values
}

func pickItem[Item any](s *simulation, items []Item) Item { return items[s.random.IntN(len(items))] }
