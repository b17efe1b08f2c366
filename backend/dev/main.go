// Command dev runs the server for development, with local defaults and stand-ins for outside services.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	redislogging "github.com/redis/go-redis/v9/logging"

	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
	"quibble/backend/internal/httpapi"
	"quibble/backend/internal/logging"
	"quibble/backend/internal/music"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/ratelimit"
)

// rateLimitMultiplier lets browser tests create many users from one address.
const rateLimitMultiplier = 1000

const musicStorageMB = 200

type devSettings struct {
	Port uint16 `env:"PORT" envDefault:"8080"`
	// DatabaseURL defaults to the local socket and the operating system's user.
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres:///quibble_dev"`
	RedisURL    string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
}

var (
	usesModel   = flag.Bool("model", false, "answer and translate through the stand-in model server")
	shouldReset = flag.Bool("reset", false, "delete the database and its files before starting")
)

func main() {
	flag.Parse()
	// go-redis would print each failed dial besides returning the error.
	redislogging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	settings, err := config.Load[devSettings]()
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings.Port)
	if err != nil {
		return err
	}
	stores, err := prepareStores(ctx, settings, *shouldReset)
	if err != nil {
		return err
	}
	defer stores.Close()
	pdfEngine := pdf.NewEngine(pdf.Options{})
	defer pdfEngine.Close()
	services, err := startStandIns(ctx, listener, *usesModel)
	if err != nil {
		return err
	}

	logger := logging.NewLogger(slog.NewTextHandler(os.Stdout, nil))
	server := app.New(app.Dependencies{
		Stores:         stores,
		Logger:         logger,
		Now:            time.Now,
		Limiter:        ratelimit.NewLimiter(stores.Redis, rateLimitMultiplier),
		SessionSecret:  "development",
		Generator:      app.NewGenerator(services.model, logger),
		Translator:     app.NewTranslator(services.model),
		Music:          music.NewSettings(musicStorageMB),
		BGG:            services.bggSite.NewClient(),
		PDFEngine:      pdfEngine,
		Mailer:         services.mailer,
		Billing:        devBilling,
		DownloadPolicy: newDownloadPolicy(listener),
	})
	server.AddStartupTask(func(ctx context.Context) error { return seedCatalog(ctx, stores.DB, server.Catalog, services.bggSite) })
	server.AddStartupTask(server.Rulebooks.SeedStarterLibrary)
	server.AddStartupTask(func(ctx context.Context) error { return seedAd(stores.DB.WithContext(ctx), services.publisherPageURL) })
	go music.PreloadAmbiences()
	return server.Serve(ctx, listener, httpapi.Options{
		ExtendRouter: func(router *gin.Engine) { addDevRoutes(router, server, services) },
	})
}
