package config

// SMTP holds the settings of the optional mail server. An empty Host means that there is none.
type SMTP struct {
	Host string `env:"SMTP_HOST"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}
