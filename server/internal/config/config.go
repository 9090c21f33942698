// Package config reads and checks the server's settings from the environment.
package config

import (
	"fmt"
	"net/mail"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database holds the one setting that every subcommand needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `sizerun serve`. docs/deployment.md describes them.
type Config struct {
	Database
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	PhotoDirectory string   `env:"PHOTO_DIRECTORY,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	SMTPURL        string   `env:"SMTP_URL"`
	MailFrom       string   `env:"MAIL_FROM"`
	SupportEmail   string   `env:"SUPPORT_EMAIL"`
}

// LoadDatabase reads the database's address.
func LoadDatabase() (Database, error) { return env.ParseAs[Database]() }

// Load reads every setting.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; at least %d are required", len(config.JWTSecret), minJWTSecretBytes)
	}
	return config, config.checkMailAddresses()
}

func (c Config) checkMailAddresses() error {
	if _, err := mail.ParseAddress(c.MailFrom); err != nil && c.IsMailEnabled() {
		return fmt.Errorf("MAIL_FROM must be an e-mail address when SMTP_URL is set: %w", err)
	}
	if _, err := mail.ParseAddress(c.SupportEmail); err != nil && c.SupportEmail != "" {
		return fmt.Errorf("SUPPORT_EMAIL must be an e-mail address: %w", err)
	}
	return nil
}

// IsMailEnabled reports whether an SMTP server is configured.
func (c Config) IsMailEnabled() bool { return c.SMTPURL != "" }
