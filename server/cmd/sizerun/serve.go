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
	"sizerun.app/server/internal/jobs"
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
	redis.SetLogger(redisLogger{})
	redisClient, err := settings.OpenRedis()
	if err != nil {
		return err
	}
	if settings.IsMailEnabled() {
		stopWorker, err := jobs.StartWorker(settings, db, redisClient)
		if err != nil {
			return err
		}
		defer stopWorker()
	}
	server := httpapi.NewServer(settings, db, redisClient, time.Now)
	go server.Broker.Run(ctx)

	router, err := httpapi.NewRouter(server)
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

// redisLogger sends go-redis's messages to the structured log.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}
