// Package realtime carries live events between server instances.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"sizerun.app/server/api"
)

const (
	channelName    = "sizerun:events"
	queueSizeLimit = 1024
)

type message struct {
	BusinessID uuid.UUID `json:"business_id"`
	Event      api.Event `json:"event"`
}

// Broker publishes events to Redis in the background, so that a request never waits for Redis.
type Broker struct {
	client *redis.Client
	queue  chan message
}

// NewBroker returns a broker that publishes once Run is called.
func NewBroker(client *redis.Client) *Broker {
	return &Broker{client: client, queue: make(chan message, queueSizeLimit)}
}

// Publish queues event, or drops it when the queue is full.
func (b *Broker) Publish(businessID uuid.UUID, event api.Event) {
	select {
	case b.queue <- message{businessID, event}:
	default:
	}
}

// Run publishes queued events until ctx ends.
func (b *Broker) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case queued := <-b.queue:
			payload, err := json.Marshal(queued)
			if err == nil {
				err = b.client.Publish(ctx, channelName, payload).Err()
			}
			if err != nil {
				slog.Warn("publish live event", "error", err)
			}
		}
	}
}
