// Package database opens PostgreSQL and provides the query building blocks that operations share.
package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"sizerun.app/server/migrations"
)

const maxConnectionCount = 20

// ForUpdate locks the selected rows until the transaction ends. Unlike FOR UPDATE, it does not
// block the foreign key checks of other transactions. docs/architecture.md gives the lock order.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// Open connects to the database at url.
func Open(url string) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.Open(url), &gorm.Config{
		// Operations open their own transactions.
		SkipDefaultTransaction: true,
		CreateBatchSize:        1000,
		// GORM's logger prints bound values. Errors are logged once, by the caller.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies every pending migration. Concurrent calls wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// NewID returns a UUIDv7. IDs from one process increase, so they also give the insertion order.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }
