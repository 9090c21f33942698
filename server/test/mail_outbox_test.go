package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/internal/mail"
	"sizerun.app/server/test/apitest"
)

// The poller marks a row just after it enqueues the job, so a fast worker finds the row locked.
func TestDeliverWaitsForARowThatIsBeingMarkedEnqueued(t *testing.T) {
	outbox, message := mail.NewOutbox(apitest.NewServer(t).Config), mail.Message{To: "clerk@shop.example"}
	require.NoError(t, outbox.Add(apitest.DB, message))
	marking := apitest.DB.Begin()
	var messageID uuid.UUID
	require.NoError(t, marking.Raw("UPDATE outbox_messages SET enqueued_at = now() RETURNING id").Row().Scan(&messageID))
	time.AfterFunc(200*time.Millisecond, func() { marking.Commit() })

	var sentMessages []mail.Message
	require.NoError(t, outbox.Deliver(apitest.DB, messageID, func(sent mail.Message) error {
		sentMessages = append(sentMessages, sent)
		return nil
	}))

	assert.Equal(t, []mail.Message{message}, sentMessages)
}
