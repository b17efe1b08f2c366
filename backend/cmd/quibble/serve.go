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
	"quibble/backend/internal/download"
	"quibble/backend/internal/httpapi"
	"quibble/backend/internal/logging"
	"quibble/backend/internal/music"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/starter"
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
	stores, err := openMigratedStores(ctx, settings.Stores)
	if err != nil {
		return err
	}
	defer stores.Close()
	listener, err := app.Listen(ctx, settings.Port)
	if err != nil {
		return err
	}
	deps, err := buildDependencies(ctx, settings, stores)
	if err != nil {
		return err
	}
	defer deps.PDFEngine.Close()

	server := app.New(deps)
	server.AddStartupTask(func(ctx context.Context) error { return server.Catalog.SeedCatalog(ctx, starter.Games()) })
	server.AddStartupTask(server.Rulebooks.SeedStarterLibrary)
	go music.PreloadAmbiences()
	return server.Serve(ctx, listener, httpapi.Options{TrustedProxies: settings.TrustedProxies})
}

// buildDependencies returns the production implementations. The caller closes the PDFEngine.
func buildDependencies(ctx context.Context, settings config.Server, stores app.Stores) (app.Dependencies, error) {
	logger := logging.NewLogger(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailer, err := app.NewMailer(settings.SMTP)
	if err != nil {
		return app.Dependencies{}, err
	}
	if mailer == nil {
		logger.WarnContext(ctx, account.ErrEmailUnavailable.Message)
	}
	appleVerifier, err := app.NewAppleVerifier(ctx, apple.KeySetURL, settings.AppleBundleID, time.Now)
	if err != nil {
		return app.Dependencies{}, err
	}
	metricsListener, err := app.ListenForMetrics(ctx, settings.MetricsAddress)
	if err != nil {
		return app.Dependencies{}, err
	}
	limiter := ratelimit.NewLimiter(stores.Redis, 1)
	return app.Dependencies{
		Stores:          stores,
		Logger:          logger,
		Now:             time.Now,
		Limiter:         limiter,
		SessionSecret:   settings.SessionSecret,
		Generator:       app.NewGenerator(settings.Model, logger),
		Translator:      app.NewTranslator(settings.Model),
		Music:           music.NewSettings(settings.MusicStorageMB),
		BGG:             newBGGClient(settings.BGGToken, limiter),
		PDFEngine:       pdf.NewEngine(pdf.Options{}),
		Mailer:          mailer,
		Apple:           appleVerifier,
		Billing:         settings.Billing,
		DownloadPolicy:  download.IsPublicAddress,
		MetricsListener: metricsListener,
	}, nil
}
