package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
)

// Supplier is a business that the shop buys from.
type Supplier struct {
	ID             uuid.UUID
	BusinessID     uuid.UUID
	Name           string
	Phone          *string
	Note           string
	SearchText     string
	OpeningBalance money.Amount
	CreatedAt      time.Time
}

// SupplierEntry is a receipt, return or payment. A positive Amount raises the debt to the supplier.
type SupplierEntry struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	SupplierID uuid.UUID
	StoreID    uuid.UUID
	Kind       api.SupplierEntryKind
	Amount     money.Amount
	UnitCount  int
	PurchaseID *uuid.UUID `gorm:"column:po_id"`
	Method     *api.PaymentMethod
	Note       string
	OccurredAt time.Time
	CreatedBy  uuid.UUID
}

// PurchaseOrder is an order to a supplier for one store.
type PurchaseOrder struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	StoreID    uuid.UUID
	SupplierID uuid.UUID
	Number     string
	Status     api.PurchaseStatus
	Note       string
	OrderedAt  *time.Time
	CreatedAt  time.Time
	CreatedBy  uuid.UUID
}

// PurchaseLine is one variant of a purchase order.
type PurchaseLine struct {
	PurchaseID  uuid.UUID `gorm:"column:po_id"`
	ID          uuid.UUID
	LineIndex   int
	ProductID   uuid.UUID
	VariantID   uuid.UUID
	QtyOrdered  int
	QtyReceived int
	QtyReturned int
	UnitCost    money.Amount
}
