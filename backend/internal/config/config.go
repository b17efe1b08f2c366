// Package config reads settings from the environment, in groups, so that a command needs only those it uses.
package config

import (
	"errors"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

// Database holds the PostgreSQL settings.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Redis holds the Redis settings.
type Redis struct {
	URL string `env:"REDIS_URL,notEmpty"`
	// KeyPrefix separates deployments that share one Redis.
	KeyPrefix string `env:"REDIS_KEY_PREFIX" envDefault:"quibble"`
}

// Stores holds the addresses of everything that keeps state.
type Stores struct {
	Database Database
	Redis    Redis
	BlobURL  string `env:"BLOB_URL,notEmpty"`
}

// Server holds the settings of `quibble serve`.
type Server struct {
	Stores         Stores
	Model          Model
	SMTP           SMTP
	Billing        Billing
	AppleBundleID  string     `env:"APPLE_BUNDLE_ID"`
	Port           uint16     `env:"PORT" envDefault:"8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS"`
	SessionSecret  string     `env:"SESSION_SECRET,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	BGGToken       string     `env:"BGG_TOKEN"`
	MusicStorageMB uint32     `env:"MUSIC_STORAGE_MB" envDefault:"2000"`
}

// Load reads one group of settings. Its error names every variable that is missing.
func Load[Group any]() (Group, error) {
	return env.ParseAs[Group]()
}

// LoadServer reads and validates the settings of `quibble serve`.
func LoadServer() (Server, error) {
	settings, err := Load[Server]()
	if err != nil {
		return Server{}, err
	}
	if err := validateSecret("SESSION_SECRET", settings.SessionSecret); err != nil {
		return Server{}, err
	}
	if err := errors.Join(settings.Model.Validate(), settings.Billing.Validate()); err != nil {
		return Server{}, err
	}
	return settings, nil
}
