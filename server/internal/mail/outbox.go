// Package mail composes mail, holds it in PostgreSQL until it is sent, and sends it by SMTP.
package mail

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/database"
)

// ErrUndeliverable marks a failure that no retry can correct.
var ErrUndeliverable = errors.New("the message is undeliverable")

// Message is one plain-text mail.
type Message struct {
	To      string
	ReplyTo string
	Subject string
	Body    string
}

type outboxMessage struct {
	ID               uuid.UUID
	EncryptedContent []byte
}

// Outbox stores messages in the caller's transaction, so an outage of Redis or SMTP loses none.
type Outbox struct {
	isEnabled bool
	cipher    cipher.AEAD
}

// NewOutbox returns an outbox whose encryption key is derived from the JWT secret.
func NewOutbox(settings config.Config) Outbox {
	key := lo.Must(hkdf.Key(sha256.New, []byte(settings.JWTSecret), nil, "mail outbox", 32))
	return Outbox{isEnabled: settings.IsMailEnabled(), cipher: lo.Must(cipher.NewGCMWithRandomNonce(lo.Must(aes.NewCipher(key))))}
}

// IsEnabled reports whether a worker sends what is added.
func (o Outbox) IsEnabled() bool { return o.isEnabled }

// Add stores message for sending after tx commits.
func (o Outbox) Add(tx *gorm.DB, message Message) error {
	content, err := json.Marshal(message)
	if err != nil {
		return err
	}
	row := outboxMessage{ID: database.NewID(), EncryptedContent: o.cipher.Seal(nil, nil, content, nil)}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("add outbox message: %w", err)
	}
	return nil
}

// Deliver passes the stored message to send, and deletes it unless a retry may succeed. It waits
// for another worker that holds the message, and does nothing once the message has been sent.
func (o Outbox) Deliver(db *gorm.DB, messageID uuid.UUID, send func(Message) error) error {
	var sendErr error
	err := db.Transaction(func(tx *gorm.DB) error {
		var rows []outboxMessage
		if err := tx.Clauses(database.ForUpdate).Where("id = ?", messageID).Find(&rows).Error; err != nil || len(rows) == 0 {
			return err
		}
		sendErr = o.decryptAndSend(rows[0], send)
		if sendErr != nil && !errors.Is(sendErr, ErrUndeliverable) {
			return nil
		}
		return tx.Delete(&rows[0]).Error
	})
	return errors.Join(sendErr, err)
}

func (o Outbox) decryptAndSend(row outboxMessage, send func(Message) error) error {
	content, err := o.cipher.Open(nil, nil, row.EncryptedContent, nil)
	if err != nil {
		return fmt.Errorf("%w: it was encrypted under another JWT_SECRET", ErrUndeliverable)
	}
	var message Message
	if err := json.Unmarshal(content, &message); err != nil {
		return err
	}
	return send(message)
}

// EnqueuePending calls enqueue for the messages that are new, or still unsent a minute after they
// were last enqueued: Redis can lose a job. Its times are the database's, which instances share.
func (o Outbox) EnqueuePending(db *gorm.DB, enqueue func(messageID uuid.UUID) error) error {
	var messageIDs []uuid.UUID
	err := db.Model(&outboxMessage{}).Where("enqueued_at IS NULL OR enqueued_at < now() - interval '1 minute'").
		Order("id").Limit(100).Pluck("id", &messageIDs).Error
	if err != nil {
		return fmt.Errorf("list outbox messages: %w", err)
	}
	for _, messageID := range messageIDs {
		if err := enqueue(messageID); err != nil {
			return err
		}
		if err := db.Exec("UPDATE outbox_messages SET enqueued_at = now() WHERE id = ?", messageID).Error; err != nil {
			return fmt.Errorf("mark outbox message: %w", err)
		}
	}
	return nil
}
