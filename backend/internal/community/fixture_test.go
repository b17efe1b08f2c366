package community_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/account"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/httpapi"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/optional"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/testsupport"
)

const (
	username = "member"
	password = "member-password"

	chessID      = "171"
	goID         = "188"
	backgammonID = "2397"

	// rateLimitMultiplier lets a test sync more often than a user may.
	rateLimitMultiplier = 1000
)

// fixture is a signed-in user and a member of the stand-in site. No worker runs: a test runs each sync itself.
type fixture struct {
	tb            testing.TB
	deps          community.Dependencies
	service       *community.Service
	site          *bggsite.Site
	clock         *testsupport.Clock
	user          account.User
	credentialRef uuid.UUID
}

func newFixture(tb testing.TB, member bggsite.Account) *fixture {
	tb.Helper()
	return newFixtureInDatabase(tb, getSharedDatabase(tb), member)
}

func newFixtureInDatabase(tb testing.TB, db *gorm.DB, member bggsite.Account) *fixture {
	tb.Helper()
	redis, logger, clock := testsupport.NewRedis(tb), testsupport.NewLogger(tb), testsupport.NewClock()
	queue := jobs.NewQueue(redis, logger)
	site := bggsite.Start(tb, bggsite.Options{})
	member.Username, member.Password = username, password
	site.SetAccount(member)
	user := testsupport.CreateUser(tb, db)
	user.IsAnonymous = false

	deps := community.Dependencies{
		DB: db, Queue: queue, Limiter: ratelimit.NewLimiter(redis, rateLimitMultiplier), Logger: logger, Now: clock.Now,
		Secret: "secret of the community tests", BGG: site.NewClient(),
		Records:  devicesync.NewService(devicesync.Dependencies{DB: db, Queue: queue, Now: clock.Now, ValidateSchema: httpapi.ValidateSchema}),
		AddGames: catalog.NewService(catalog.Dependencies{DB: db, Queue: queue, Logger: logger, Now: clock.Now}).AddGames,
	}
	return &fixture{tb: tb, deps: deps, service: community.NewService(deps), site: site, clock: clock, user: user}
}

// newSyncedFixture returns a fixture that has imported member and may upload.
func newSyncedFixture(tb testing.TB, member bggsite.Account) *fixture {
	tb.Helper()
	f := newFixture(tb, member)
	f.linkAccount(username, password)
	f.decideReview(community.ReviewFirstUpload, true)
	return f
}

// restartService applies a change to f.deps.
func (f *fixture) restartService() {
	f.deps.Queue = testsupport.NewQueue(f.tb)
	f.service = community.NewService(f.deps)
}

func (f *fixture) linkAccount(name, secret string) {
	f.tb.Helper()
	credentialRef, err := f.service.LinkAccount(f.tb.Context(), f.user, name, secret)
	require.NoError(f.tb, err)
	f.credentialRef = optional.GetValue(credentialRef)
	f.runDueSync()
}

func (f *fixture) unlinkAccount() {
	f.tb.Helper()
	require.NoError(f.tb, f.service.UnlinkAccount(f.tb.Context(), f.user.ID))
}

func (f *fixture) runDueSync() {
	f.tb.Helper()
	require.NoError(f.tb, f.service.RunDueSync(f.tb.Context(), f.user.ID))
}

func (f *fixture) syncNow() {
	f.tb.Helper()
	require.NoError(f.tb, f.service.StartSync(f.tb.Context(), f.user.ID))
	f.runDueSync()
}

// syncFor syncs now, and then runs whatever that schedules within duration.
func (f *fixture) syncFor(duration time.Duration) {
	f.tb.Helper()
	deadline := f.clock.Now().Add(duration)
	f.syncNow()
	for dueAt := f.getAccount().DueAt; dueAt != nil && dueAt.Before(deadline); dueAt = f.getAccount().DueAt {
		f.clock.Set(*dueAt)
		f.runDueSync()
	}
}

// syncUntilIdle syncs until no run is scheduled.
func (f *fixture) syncUntilIdle() {
	f.tb.Helper()
	f.syncFor(30 * time.Hour)
	require.Nil(f.tb, f.getAccount().DueAt)
}

func (f *fixture) getAccount() community.Account {
	f.tb.Helper()
	linked, err := f.service.GetAccount(f.tb.Context(), f.user.ID)
	require.NoError(f.tb, err)
	return linked
}

func (f *fixture) getReview(kind community.ReviewKind) community.Review {
	f.tb.Helper()
	reviews := f.getAccount().Reviews
	require.NotEmpty(f.tb, reviews)
	require.Equal(f.tb, kind, reviews[0].Kind)
	return reviews[0]
}

func (f *fixture) decideReview(kind community.ReviewKind, isApproved bool) {
	f.tb.Helper()
	decision := community.Decision{Digest: f.getReview(kind).Digest, IsApproved: isApproved, CredentialRef: f.credentialRef}
	require.NoError(f.tb, f.service.DecideReview(f.tb.Context(), f.user.ID, decision))
	f.runDueSync()
}

func (f *fixture) getMember() bggsite.Account { return f.site.GetAccount(username) }

// editMember changes the member's data as the website would.
func (f *fixture) editMember(edit func(*bggsite.Account)) {
	member := f.getMember()
	edit(&member)
	f.site.SetAccount(member)
}

func (f *fixture) countSiteWrites() int {
	return f.site.CountRequests(bggsite.EndpointPlayWrite, bggsite.EndpointCollectionWrite)
}
