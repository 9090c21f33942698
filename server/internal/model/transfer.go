package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
)

// Transfer moves stock between two stores of a business.
type Transfer struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	Number     string
	FromStore  uuid.UUID
	ToStore    uuid.UUID
	Status     api.TransferStatus
	Note       string
	CreatedAt  time.Time
	CreatedBy  uuid.UUID
	SentAt     *time.Time
	SentBy     *uuid.UUID
	ReceivedAt *time.Time
	ReceivedBy *uuid.UUID
}

// TransferLine is one variant of a transfer. QtyReceived is nil until the transfer is received.
type TransferLine struct {
	TransferID  uuid.UUID
	ID          uuid.UUID
	LineIndex   int
	ProductID   uuid.UUID
	VariantID   uuid.UUID
	Qty         int
	QtyReceived *int
}
