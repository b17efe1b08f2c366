// Package app assembles the server from the implementations that an entry point passes in.
package app

import (
	"context"
	"log/slog"
	"net"
	"sync/atomic"
	"time"

	"quibble/backend/internal/account"
	"quibble/backend/internal/answer"
	"quibble/backend/internal/apple"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/billing"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/community"
	"quibble/backend/internal/config"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/download"
	"quibble/backend/internal/httpapi"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/music"
	"quibble/backend/internal/ocr"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/question"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/room"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/rulebook/finder"
)

// Dependencies holds everything that differs between production, development and tests.
type Dependencies struct {
	Stores
	Logger        *slog.Logger
	Now           func() time.Time
	Limiter       *ratelimit.Limiter
	SessionSecret string
	Generator     answer.Generator
	// Translator is nil on a server without a language model.
	Translator catalog.Translator
	Music      music.Settings
	// BGG is nil on a server that does not contact BoardGameGeek.
	BGG       *bgg.Client
	PDFEngine *pdf.Engine
	// DownloadPolicy selects the addresses from which rulebooks may be downloaded.
	DownloadPolicy download.AddressPolicy
	// Mailer is nil on a server without email sign-in.
	Mailer account.Mailer
	// Apple is nil on a server without Apple sign-in.
	Apple   *apple.Verifier
	Billing config.Billing
	// MetricsListener is nil on a server that exposes no metrics.
	MetricsListener net.Listener
}

// App is the assembled server.
type App struct {
	httpapi.Services
	Queue *jobs.Queue

	deps         Dependencies
	startupTasks []func(context.Context) error
	isReady      atomic.Bool
}

// New constructs the service of each subject and registers its jobs and startup tasks. It starts nothing.
func New(deps Dependencies) *App {
	a := &App{deps: deps, Queue: jobs.NewQueue(deps.Redis, deps.Logger)}
	a.CheckHealth = a.checkHealth

	a.Accounts = a.newAccountService()
	a.Billing = billing.NewService(billing.Dependencies{DB: deps.DB, Now: deps.Now, Settings: deps.Billing})
	a.Catalog = catalog.NewService(catalog.Dependencies{
		DB: deps.DB, Bucket: deps.Bucket, Queue: a.Queue, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now, BGG: deps.BGG,
		Translator: deps.Translator, CountUsersByGame: a.countUsersByGame, ListFeaturedGameIDs: a.listFeaturedGameIDs,
	})
	var rulebookGames rulebook.GameSource
	if deps.BGG != nil {
		rulebookGames = finder.CatalogSource{Catalog: a.Catalog, BGG: deps.BGG}
	}
	a.Rulebooks = rulebook.NewService(rulebook.Dependencies{
		DB: deps.DB, Bucket: deps.Bucket, Queue: a.Queue, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now,
		PDFEngine: deps.PDFEngine, Recognizer: ocr.NewTesseract(), Downloader: download.NewClient(deps.DownloadPolicy),
		Games: rulebookGames,
	})
	a.Questions = question.NewService(question.Dependencies{
		DB: deps.DB, Queue: a.Queue, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now,
		Library: a.Rulebooks, Generator: deps.Generator, GetGameName: a.getGameName,
	})
	a.Sync = devicesync.NewService(devicesync.Dependencies{
		DB: deps.DB, Bucket: deps.Bucket, Queue: a.Queue, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now,
		ValidateSchema: httpapi.ValidateSchema, EraseQuestions: question.EraseTexts,
	})
	a.Community = community.NewService(community.Dependencies{
		DB: deps.DB, Queue: a.Queue, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now,
		Secret: deps.SessionSecret, BGG: deps.BGG, Records: a.Sync, AddGames: a.Catalog.AddGames,
	})
	a.Rooms = room.NewService(room.Dependencies{
		DB: deps.DB, Redis: deps.Redis, Queue: a.Queue, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now,
	})
	a.AddStartupTask(a.Rooms.Events.WaitUntilReady)
	a.Music = music.NewService(music.Dependencies{
		Settings: deps.Music, DB: deps.DB, Bucket: deps.Bucket, Queue: a.Queue, Limiter: deps.Limiter, Now: deps.Now,
		Secret: deps.SessionSecret, GetGame: a.Catalog.GetGame,
	})

	return a
}

// AddStartupTask makes Serve run task before it reports the server as healthy.
// Tasks run in order while the workers are running, on every start, so each must be idempotent.
func (a *App) AddStartupTask(task func(context.Context) error) {
	a.startupTasks = append(a.startupTasks, task)
}
