package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func setRequiredVariables(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://database.example/sizerun")
	t.Setenv("REDIS_URL", "redis://redis.example")
	t.Setenv("JWT_SECRET", strings.Repeat("s", minJWTSecretBytes))
	t.Setenv("PHOTO_DIRECTORY", t.TempDir())
}

func TestLoadRejectsShortJWTSecret(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("JWT_SECRET", "short")

	_, err := Load()

	assert.ErrorContains(t, err, "JWT_SECRET has 5 bytes")
}

func TestLoadRequiresMailFromWithSMTP(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("SMTP_URL", "smtp://mail.example")
	t.Setenv("MAIL_FROM", "")

	_, err := Load()

	assert.ErrorContains(t, err, "MAIL_FROM")
}

func getNamespace(databaseURL, secret string) string {
	return Config{Database: Database{DatabaseURL: databaseURL}, JWTSecret: secret}.GetRedisNamespace()
}

func TestInstancesShareRedisNamespace(t *testing.T) {
	assert.Equal(t, getNamespace("postgres://one.example/shop", "a"), getNamespace("postgres://two.example/shop", "a"))
}

func TestDeploymentsHaveDistinctRedisNamespaces(t *testing.T) {
	namespace := getNamespace("postgres://one.example/shop", "a")

	assert.NotEqual(t, namespace, getNamespace("postgres://one.example/staging", "a"))
	assert.NotEqual(t, namespace, getNamespace("postgres://one.example/shop", "b"))
}
