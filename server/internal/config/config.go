// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretBytes = 32

// Database is the configuration that the maintenance commands need.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// CardProvider is the card processor's address and credentials. Card payment is off without a URL.
type CardProvider struct {
	URL           string `env:"CARD_PROVIDER_URL"`
	APIKey        string `env:"CARD_PROVIDER_API_KEY"`
	SigningSecret string `env:"CARD_PROVIDER_SIGNING_SECRET"`
	// Two calls in a row must fit in the app's request timeout of 15 seconds.
	Timeout time.Duration `env:"CARD_PROVIDER_TIMEOUT" envDefault:"6s"`
}

// Config is the configuration of a serving process. docs/server.md describes each variable.
type Config struct {
	Database        Database
	CardProvider    CardProvider
	Host            string   `env:"HOST"`
	Port            int      `env:"PORT" envDefault:"8080"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES"`
	RedisURL        string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace  string   `env:"REDIS_NAMESPACE" envDefault:"wellies"`
	TokenSecret     string   `env:"TOKEN_SECRET,notEmpty"`
	BcryptCost      int      `env:"BCRYPT_COST" envDefault:"12"`
	SMTPURL         string   `env:"SMTP_URL,notEmpty"`
	SMTPRequireTLS  bool     `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
	MailFrom        string   `env:"MAIL_FROM,notEmpty"`
	PhotoStorageURL string   `env:"PHOTO_STORAGE_URL" envDefault:"file://./photos?create_dir=true&no_tmp_dir=true"`
}

// Parse builds a Config from variables, and returns an error that names each missing or invalid one.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if len(config.TokenSecret) < minTokenSecretBytes {
		return Config{}, fmt.Errorf("TOKEN_SECRET must be at least %d bytes", minTokenSecretBytes)
	}
	if card := config.CardProvider; card.URL != "" && (card.APIKey == "" || card.SigningSecret == "") {
		return Config{}, errors.New("CARD_PROVIDER_URL requires CARD_PROVIDER_API_KEY and CARD_PROVIDER_SIGNING_SECRET")
	}
	return config, nil
}
