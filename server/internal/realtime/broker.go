// Package realtime carries live events to members' WebSockets, on every server instance.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"sizerun.app/server/api"
)

const outgoingQueueSize = 1024

// message tells the connections of one business that something has changed.
type message struct {
	InstanceID uuid.UUID `json:"instance_id"`
	BusinessID uuid.UUID `json:"business_id"`
	// Event is nil when only access has changed.
	Event *api.Event `json:"event"`
	// isResync tells a local connection that it may have missed messages.
	isResync bool
}

// Broker delivers to this instance's connections directly, and to other instances through Redis in
// the background. A request therefore never waits for Redis, and one instance works without it.
type Broker struct {
	client      *redis.Client
	channelName string
	instanceID  uuid.UUID
	outgoing    chan message
	hub         hub
}

// NewBroker returns a broker whose Redis channel starts with namespace.
func NewBroker(client *redis.Client, namespace string) *Broker {
	return &Broker{
		client: client, channelName: namespace + ":events", instanceID: uuid.New(),
		outgoing: make(chan message, outgoingQueueSize), hub: hub{inboxes: map[uuid.UUID]map[inbox]struct{}{}},
	}
}

// Publish sends event to the members of the business who may see it. It never blocks.
func (b *Broker) Publish(businessID uuid.UUID, event api.Event) {
	b.broadcast(message{InstanceID: b.instanceID, BusinessID: businessID, Event: &event})
}

// RequestReauthentication makes the connections of the business check their tokens at once.
func (b *Broker) RequestReauthentication(businessID uuid.UUID) {
	b.broadcast(message{InstanceID: b.instanceID, BusinessID: businessID})
}

func (b *Broker) broadcast(outgoing message) {
	b.hub.deliver(outgoing)
	select {
	case b.outgoing <- outgoing:
	default: // Redis is down. Other instances resynchronize their clients when it returns.
	}
}

// Run exchanges messages with other instances until ctx ends, and then closes every connection.
func (b *Broker) Run(ctx context.Context) {
	defer b.hub.closeAll()
	go b.publishOutgoing(ctx)

	subscription := b.client.Subscribe(ctx, b.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription: // Also sent after each reconnection.
			b.hub.resyncAll()
		case *redis.Message:
			b.receive(received.Payload)
		}
	}
}

func (b *Broker) receive(payload string) {
	var incoming message
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		slog.Warn("decode live event", "error", err)
	} else if incoming.InstanceID != b.instanceID {
		b.hub.deliver(incoming)
	}
}

func (b *Broker) publishOutgoing(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-b.outgoing:
			payload, err := json.Marshal(outgoing)
			if err == nil {
				err = b.client.Publish(ctx, b.channelName, payload).Err()
			}
			if err != nil {
				slog.Warn("publish live event", "error", err)
			}
		}
	}
}
