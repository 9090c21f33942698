package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
)

// Expense is a running cost of a store, such as rent. It has one cash entry until it is deleted.
type Expense struct {
	ID       uuid.UUID
	StoreID  uuid.UUID
	Amount   money.Amount
	Category string
	// Date is a calendar date in the store, held as midnight UTC.
	Date       time.Time
	Method     api.PaymentMethod
	Note       string
	OccurredAt time.Time
	CreatedAt  time.Time
	CreatedBy  uuid.UUID
	DeletedAt  *time.Time
}

// DayClose is a count of a store's cash drawer.
type DayClose struct {
	ID           uuid.UUID
	StoreID      uuid.UUID
	ExpectedCash money.Amount
	CountedCash  money.Amount
	Note         string
	CreatedAt    time.Time
	CreatedBy    uuid.UUID
}
