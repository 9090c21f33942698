package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
)

// The rows in this file are for reading. Only package ledger writes their tables.

// StockLevel is the quantity of a variant in a store: the sum of its stock moves.
type StockLevel struct {
	VariantID uuid.UUID
	StoreID   uuid.UUID
	ProductID uuid.UUID
	Qty       int
	CountedAt *time.Time
}

// StockMove is one change to a stock level.
type StockMove struct {
	ID         uuid.UUID
	StoreID    uuid.UUID
	ProductID  uuid.UUID
	VariantID  uuid.UUID
	Delta      int
	Reason     api.StockMoveReason
	RefType    api.DocumentType
	RefID      uuid.UUID
	Note       string
	OccurredAt time.Time
	CreatedAt  time.Time
	CreatedBy  uuid.UUID
}

// CashEntry is money that entered (positive) or left (negative) a store.
type CashEntry struct {
	ID         uuid.UUID
	StoreID    uuid.UUID
	Amount     money.Amount
	Kind       api.CashEntryKind
	Method     api.PaymentMethod
	RefType    api.DocumentType
	RefID      uuid.UUID
	Note       string
	OccurredAt time.Time
	CreatedAt  time.Time
	CreatedBy  uuid.UUID
}

// CustomerEntry is one change to a customer's balance.
type CustomerEntry struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	Amount     money.Amount
	Kind       api.CustomerEntryKind
	Method     *api.PaymentMethod
	RefType    api.DocumentType
	RefID      uuid.UUID
	OccurredAt time.Time
	CreatedAt  time.Time
	CreatedBy  uuid.UUID
}

// AuditEntry records who did something that an owner may want to review.
type AuditEntry struct {
	ID          uuid.UUID
	BusinessID  uuid.UUID
	StoreID     *uuid.UUID
	Action      string
	RefType     api.DocumentType
	RefID       uuid.UUID
	Details     map[string]any `gorm:"serializer:json"`
	CostDetails map[string]any `gorm:"serializer:json"`
	OccurredAt  time.Time
	CreatedBy   uuid.UUID
}
