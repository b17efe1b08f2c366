package main

import (
	"context"
	"log/slog"
	"os"
	"time"

	"github.com/spf13/cobra"

	"quibble/backend/internal/account"
	"quibble/backend/internal/app"
	"quibble/backend/internal/apple"
	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/internal/download"
	"quibble/backend/internal/httpapi"
	"quibble/backend/internal/logging"
	"quibble/backend/internal/music"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/starter"
	"quibble/backend/migrations"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then run the API and the job workers",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	stores, err := app.OpenStores(ctx, settings.Stores)
	if err != nil {
		return err
	}
	defer stores.Close()
	if err := database.Migrate(ctx, stores.DB, migrations.Files); err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings.Port)
	if err != nil {
		return err
	}
	metricsListener, err := app.ListenForMetrics(ctx, settings.MetricsAddress)
	if err != nil {
		return err
	}
	pdfEngine := pdf.NewEngine(pdf.Options{})
	defer pdfEngine.Close()

	logger := logging.NewLogger(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailer, err := app.NewMailer(settings.SMTP)
	if err != nil {
		return err
	}
	if mailer == nil {
		logger.WarnContext(ctx, account.ErrEmailUnavailable.Message)
	}
	appleVerifier, err := app.NewAppleVerifier(ctx, apple.KeySetURL, settings.AppleBundleID, time.Now)
	if err != nil {
		return err
	}
	limiter := ratelimit.NewLimiter(stores.Redis, 1)
	server := app.New(app.Dependencies{
		Stores:          stores,
		Logger:          logger,
		Now:             time.Now,
		Limiter:         limiter,
		SessionSecret:   settings.SessionSecret,
		Generator:       app.NewGenerator(settings.Model, logger),
		Translator:      app.NewTranslator(settings.Model),
		Music:           music.NewSettings(settings.MusicStorageMB),
		BGG:             newBGGClient(settings.BGGToken, limiter),
		PDFEngine:       pdfEngine,
		Mailer:          mailer,
		Apple:           appleVerifier,
		Billing:         settings.Billing,
		DownloadPolicy:  download.IsPublicAddress,
		MetricsListener: metricsListener,
	})
	server.AddStartupTask(func(ctx context.Context) error { return server.Catalog.SeedCatalog(ctx, starter.Games()) })
	server.AddStartupTask(server.Rulebooks.SeedStarterLibrary)
	go music.PreloadAmbiences()
	return server.Serve(ctx, listener, httpapi.Options{TrustedProxies: settings.TrustedProxies})
}
