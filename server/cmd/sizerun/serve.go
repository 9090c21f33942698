package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"

	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/httpapi"
	"sizerun.app/server/internal/realtime"
)

const shutdownTimeout = 20 * time.Second

func runServe(ctx context.Context, _ []string) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}
	broker := realtime.NewBroker(redis.NewClient(redisOptions))
	go broker.Run(ctx)

	router, err := httpapi.NewRouter(&httpapi.Server{Config: settings, DB: db, Broker: broker, Clock: time.Now})
	if err != nil {
		return err
	}
	return serveUntilDone(ctx, &http.Server{
		Addr:              settings.HTTPAddress,
		Handler:           router,
		ReadHeaderTimeout: 10 * time.Second,
		// A 20 MB upload over a weak signal takes minutes.
		ReadTimeout:  5 * time.Minute,
		WriteTimeout: 5 * time.Minute,
		IdleTimeout:  2 * time.Minute,
	})
}

// serveUntilDone serves until ctx ends, and then lets the requests in progress finish.
func serveUntilDone(ctx context.Context, server *http.Server) error {
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.ListenAndServe() }()
	slog.Info("listening", "address", server.Addr)
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
