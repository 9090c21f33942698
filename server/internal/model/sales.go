package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
)

// SalesOrder is a sale. Its totals and UnitCount are net of its returns.
type SalesOrder struct {
	ID              uuid.UUID
	BusinessID      uuid.UUID
	StoreID         uuid.UUID
	Number          string
	ClientUUID      uuid.UUID
	CustomerID      *uuid.UUID
	Tier            api.Tier
	Subtotal        money.Amount
	Discount        money.Amount
	Total           money.Amount
	Paid            money.Amount
	Status          api.OrderStatus `gorm:"->"`
	UnitCount       int
	Note            string
	PreviousBalance *money.Amount
	NewBalance      *money.Amount
	ClerkID         uuid.UUID
	SoldAt          time.Time
	CreatedAt       time.Time
	VoidedAt        *time.Time
	VoidedBy        *uuid.UUID
	VoidReason      string
	VoidRefunds     []api.Refund `gorm:"serializer:json"`
}

// GetAmountOwed returns what is left to pay, which is nothing on a voided order.
func (o SalesOrder) GetAmountOwed() money.Amount {
	if o.VoidedAt != nil {
		return money.Zero
	}
	return o.Total.Sub(o.Paid)
}

// OrderLine is a sold line or, with negative Qty, Discount and Amount, a returned one.
// The JSON names are the column names, because lines are inserted as one JSON parameter.
type OrderLine struct {
	OrderID        uuid.UUID    `json:"order_id"`
	ID             uuid.UUID    `json:"id"`
	LineIndex      int          `json:"line_index"`
	StoreID        uuid.UUID    `json:"store_id"`
	ProductID      uuid.UUID    `json:"product_id"`
	VariantID      uuid.UUID    `json:"variant_id"`
	Qty            int          `json:"qty"`
	UnitPrice      money.Amount `json:"unit_price"`
	TierPrice      money.Amount `json:"tier_price"`
	UnitCost       money.Amount `json:"unit_cost"`
	Discount       money.Amount `json:"discount"`
	Amount         money.Amount `json:"amount"`
	ReturnedLineID *uuid.UUID   `json:"returned_line_id"`
	ReturnID       *uuid.UUID   `json:"return_id"`
	Voided         bool         `json:"voided"`
	OccurredAt     time.Time    `json:"occurred_at"`
	CreatedBy      uuid.UUID    `json:"created_by"`
}

// OrderReturn groups the lines returned together, and records where their value went.
type OrderReturn struct {
	OrderID            uuid.UUID
	ID                 uuid.UUID
	Amount             money.Amount
	OtherDebtReduction money.Amount
	ExchangeCredit     money.Amount
	ExchangeOrderID    *uuid.UUID
	RefundAmount       money.Amount
	RefundMethod       api.PaymentMethod
	OccurredAt         time.Time
	CreatedBy          uuid.UUID
}

// Payment is money taken from a customer, or a write-off, which has no StoreID or Method.
// The JSON names are the column names, as for OrderLine.
type Payment struct {
	ID         uuid.UUID          `json:"id"`
	BusinessID uuid.UUID          `json:"business_id"`
	Kind       api.PaymentKind    `json:"kind"`
	StoreID    *uuid.UUID         `json:"store_id"`
	Method     *api.PaymentMethod `json:"method"`
	OrderID    *uuid.UUID         `json:"order_id"`
	CustomerID *uuid.UUID         `json:"customer_id"`
	Amount     money.Amount       `json:"amount"`
	Note       string             `json:"note"`
	NewBalance *money.Amount      `json:"new_balance"`
	IsFinal    bool               `json:"is_final"`
	PaidAt     time.Time          `json:"paid_at"`
	CreatedAt  time.Time          `json:"created_at"`
	CreatedBy  uuid.UUID          `json:"created_by"`
	VoidedAt   *time.Time         `json:"voided_at"`
	VoidReason string             `json:"void_reason"`
}

// PaymentAllocation puts part of a payment on an order, or on the opening balance when OrderID is
// nil. A negative Amount takes it off again.
type PaymentAllocation struct {
	PaymentID uuid.UUID    `json:"payment_id"`
	ID        uuid.UUID    `json:"id"`
	OrderID   *uuid.UUID   `json:"order_id"`
	Amount    money.Amount `json:"amount"`
}
