// Package ledger is the only writer of stock levels, cash balances, customer balances and the
// audit log. Each function appends rows and updates the balance in the caller's transaction.
package ledger

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
)

// Source is the document that causes ledger rows, and the time at which it took effect.
type Source struct {
	Type       api.DocumentType
	ID         uuid.UUID
	OccurredAt time.Time
}
