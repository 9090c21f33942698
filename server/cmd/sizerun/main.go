// Command sizerun runs the Sizerun server and its maintenance tasks.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	_ "time/tzdata" // Stores' time zones must load on a host without zone files.

	"gorm.io/gorm"

	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/database"
)

var subcommands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":          runServe,
	"migrate":        runMigrate,
	"verify-ledgers": runVerifyLedgers,
	"reset-password": runResetPassword,
}

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if len(os.Args) < 2 || subcommands[os.Args[1]] == nil {
		fmt.Fprintf(os.Stderr, "usage: sizerun %s\n", strings.Join(slices.Sorted(maps.Keys(subcommands)), " | "))
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := subcommands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "sizerun %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

// openDatabase connects to DATABASE_URL for a subcommand that needs no other setting.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	return db.WithContext(ctx), nil
}

func runMigrate(ctx context.Context, _ []string) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	return database.Migrate(ctx, db)
}
