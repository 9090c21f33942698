package sales

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

type paymentRow struct {
	model.Payment
	CustomerName  *string
	OrderNumber   *string
	CreatedByName string
}

type allocationRow struct {
	PaymentID   uuid.UUID
	OrderID     *uuid.UUID
	OrderNumber *string
	Amount      money.Amount
}

var paymentKeyset = database.Keyset[paymentRow]{
	Columns: []string{"paid_at", "id"}, IsDescending: true,
	GetKey: func(payment paymentRow) []any { return []any{payment.PaidAt, payment.ID} },
}

// GetPayment returns a payment or a write-off with what it settles.
func GetPayment(db *gorm.DB, actor authz.Actor, paymentID uuid.UUID) (api.Payment, error) {
	payment, err := loadPayment(db, actor, paymentID)
	if err != nil {
		return api.Payment{}, err
	}
	allocations, err := loadAllocations(db, database.UUIDArray{paymentID})
	return toAPIPayment(actor, payment, allocations), err
}

// ListPayments returns a customer's write-offs, and payments in accessible stores, newest first.
func ListPayments(db *gorm.DB, actor authz.Actor, params api.ListPaymentsParams) (api.PaymentPage, error) {
	if err := checkCustomerExists(db, actor, params.Customer); err != nil {
		return api.PaymentPage{}, err
	}
	query := selectPayments(db, actor).
		Where("customer_id = ? AND (store_id IS NULL OR store_id = ANY(?))", params.Customer, database.UUIDArray(actor.StoreIDs))
	payments, nextCursor, err := database.ListPage(query, paymentKeyset, params.Limit, params.Cursor)
	if err != nil {
		return api.PaymentPage{}, err
	}
	allocations, err := loadAllocations(db, lo.Map(payments, func(payment paymentRow, _ int) uuid.UUID { return payment.ID }))
	allocationsByPaymentID := lo.GroupBy(allocations, func(allocation allocationRow) uuid.UUID { return allocation.PaymentID })
	items := lo.Map(payments, func(payment paymentRow, _ int) api.Payment {
		return toAPIPayment(actor, payment, allocationsByPaymentID[payment.ID])
	})
	return api.PaymentPage{Items: items, NextCursor: nextCursor}, err
}

const selectCustomerNameSQL = "(SELECT name FROM customers WHERE customers.id = customer_id) AS customer_name"

func selectPayments(db *gorm.DB, actor authz.Actor) *gorm.DB {
	return db.Table("payments").
		Select("*", selectCustomerNameSQL, database.SelectMemberName("payments.created_by", "created_by_name"),
			"(SELECT number FROM sales_orders WHERE sales_orders.id = order_id) AS order_number").
		Where("business_id = ?", actor.BusinessID)
}

// loadPayment gives 404 for a payment that is not the business's, and 403 without store access.
func loadPayment(db *gorm.DB, actor authz.Actor, paymentID uuid.UUID) (paymentRow, error) {
	payment, err := database.TakeRow[paymentRow](selectPayments(db, actor).Where("id = ?", paymentID), "payment", paymentID)
	if err == nil && payment.StoreID != nil {
		_, err = actor.GetStore(*payment.StoreID)
	}
	return payment, err
}

// loadAllocations returns what the payments settle now, oldest debt first.
func loadAllocations(db *gorm.DB, paymentIDs database.UUIDArray) ([]allocationRow, error) {
	var allocations []allocationRow
	err := db.Raw(`
		SELECT payment_id, sales_orders.id AS order_id, number AS order_number, sum(amount) AS amount
		FROM payment_allocations LEFT JOIN sales_orders ON sales_orders.id = order_id
		WHERE payment_id = ANY(?)
		GROUP BY payment_id, sales_orders.id HAVING sum(amount) > 0
		ORDER BY sold_at NULLS FIRST, sales_orders.id`, paymentIDs).Scan(&allocations).Error
	if err != nil {
		return nil, fmt.Errorf("load payment allocations: %w", err)
	}
	return allocations, nil
}

func toAPIPayment(actor authz.Actor, payment paymentRow, allocations []allocationRow) api.Payment {
	var previousBalance *money.Amount
	if payment.NewBalance != nil {
		previousBalance = new(payment.NewBalance.Add(payment.Amount))
	}
	return api.Payment{
		ID: payment.ID, Kind: payment.Kind, StoreID: payment.StoreID, Method: payment.Method, Amount: payment.Amount,
		CustomerID: payment.CustomerID, CustomerName: payment.CustomerName,
		OrderID: payment.OrderID, OrderNumber: payment.OrderNumber, Note: payment.Note,
		PreviousBalance: previousBalance, NewBalance: payment.NewBalance,
		Voided: payment.VoidedAt != nil, VoidedAt: payment.VoidedAt, VoidReason: payment.VoidReason,
		IsVoidable: canVoidPayment(actor, payment.Payment),
		PaidAt:     payment.PaidAt, CreatedAt: payment.CreatedAt, CreatedBy: payment.CreatedBy, CreatedByName: payment.CreatedByName,
		Allocations: lo.Map(allocations, func(allocation allocationRow, _ int) api.PaymentAllocation {
			return api.PaymentAllocation{OrderID: allocation.OrderID, OrderNumber: allocation.OrderNumber, Amount: allocation.Amount}
		}),
	}
}
