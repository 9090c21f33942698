// Package jobs runs background work through asynq. A job holds only the ID of an outbox row, and
// PostgreSQL stays the record of what is still to be done.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/mail"
)

const (
	sendMailTaskType = "send_mail"
	pollInterval     = time.Second
	sendTimeout      = time.Minute
	maxRetryDelay    = 5 * time.Minute
	// Each job holds a database connection while it talks to the SMTP server.
	concurrency = 2
)

type worker struct {
	db        *gorm.DB
	client    *asynq.Client
	queueName string
	outbox    mail.Outbox
	sender    mail.Sender
}

// StartWorker sends the outbox's mail until stop is called.
func StartWorker(settings config.Config, db *gorm.DB, redisClient *redis.Client) (stop func(), err error) {
	sender, err := mail.NewSender(settings)
	if err != nil {
		return nil, err
	}
	mailWorker := worker{
		db: db, client: asynq.NewClientFromRedisClient(redisClient), queueName: settings.GetRedisNamespace() + ":mail",
		outbox: mail.NewOutbox(settings), sender: sender,
	}
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{mailWorker.queueName: 1},
		RetryDelayFunc:           getRetryDelay,
		DelayedTaskCheckInterval: pollInterval,
		Logger:                   asynqLogger{},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(mailWorker.sendMail)); err != nil {
		return nil, fmt.Errorf("start asynq: %w", err)
	}

	ctx, cancel := context.WithCancel(context.Background())
	var polling sync.WaitGroup
	polling.Go(func() { mailWorker.pollOutbox(ctx) })
	return func() {
		cancel()
		polling.Wait()
		server.Shutdown()
	}, nil
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Duration(min(math.Exp2(float64(retryCount)), maxRetryDelay.Seconds())) * time.Second
}

func (w worker) pollOutbox(ctx context.Context) {
	for {
		err := w.outbox.EnqueuePending(w.db.WithContext(ctx), func(messageID uuid.UUID) error { return w.enqueue(ctx, messageID) })
		if err != nil && ctx.Err() == nil {
			slog.Warn("enqueue mail", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
	}
}

// enqueue sets no retry limit, because an archived job would keep its ID and block a new one.
func (w worker) enqueue(ctx context.Context, messageID uuid.UUID) error {
	_, err := w.client.EnqueueContext(ctx, asynq.NewTask(sendMailTaskType, messageID[:]), asynq.TaskID(messageID.String()),
		asynq.Queue(w.queueName), asynq.MaxRetry(math.MaxInt32), asynq.Timeout(sendTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

func (w worker) sendMail(ctx context.Context, task *asynq.Task) error {
	messageID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("%w: %w", asynq.SkipRetry, err)
	}
	err = w.outbox.Deliver(w.db.WithContext(ctx), messageID, func(message mail.Message) error { return w.sender.Send(ctx, message) })
	if err != nil {
		slog.Warn("send mail", "message_id", messageID, "error", err)
	}
	if errors.Is(err, mail.ErrUndeliverable) {
		return nil
	}
	return err
}
