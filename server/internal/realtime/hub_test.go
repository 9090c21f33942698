package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
)

func TestPublishClosesFullInboxInsteadOfBlocking(t *testing.T) {
	broker, businessID := NewBroker(nil, "test"), uuid.New()
	messages, unsubscribe := broker.hub.subscribe(businessID)
	defer unsubscribe()

	for range outgoingQueueSize + 1 {
		broker.Publish(businessID, api.Event{Kind: api.DocumentTypeOrder})
	}

	assert.Len(t, lo.ChannelToSlice(messages), inboxSize)
}
