// Package apitest runs the API against real PostgreSQL and Redis, and checks every response
// against the contract.
package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"log"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/database"
)

var (
	adminDatabaseURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
	// RedisURL is the address of the Redis server that tests use.
	RedisURL = cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")

	// DB is this run's migrated database. Tests share it, each in a business of its own.
	DB *gorm.DB
	// DatabaseURL is the address of DB.
	DatabaseURL string
)

// Run creates DB, runs the package's tests and drops DB. Call it from TestMain.
func Run(m *testing.M) {
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})))
	databaseURL, dropDatabase, err := CreateDatabase()
	if err != nil {
		log.New(os.Stderr, "", 0).Fatalf("start PostgreSQL or set TEST_DATABASE_URL: %v", err)
	}
	defer dropDatabase()

	DatabaseURL, DB = databaseURL, lo.Must(database.Open(databaseURL))
	lo.Must0(database.Migrate(context.Background(), DB))
	m.Run()
}

// CreateDatabase creates an empty database with a random name.
func CreateDatabase() (databaseURL string, dropDatabase func(), err error) {
	address, err := url.Parse(adminDatabaseURL)
	if err != nil {
		return "", nil, err
	}
	admin, err := database.Open(adminDatabaseURL)
	if err != nil {
		return "", nil, err
	}
	name := "sizerun_test_" + strings.ToLower(rand.Text())
	if err := admin.Exec("CREATE DATABASE " + name).Error; err != nil {
		return "", nil, err
	}
	address.Path = name
	return address.String(), func() {
		lo.Must0(admin.Exec("DROP DATABASE " + name + " WITH (FORCE)").Error)
		lo.Must0(database.Close(admin))
	}, nil
}
