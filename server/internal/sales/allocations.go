package sales

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// debt is what is owed on an order or, when OrderID is nil, on the opening balance.
type debt struct {
	OrderID *uuid.UUID
	Amount  money.Amount
}

// loadDebts returns a customer's debts in the order in which they are settled: the opening balance,
// then open orders oldest first, in any store. exceptOrderID may be uuid.Nil.
func loadDebts(tx *gorm.DB, customerID *uuid.UUID, exceptOrderID uuid.UUID) ([]debt, error) {
	var debts []debt
	if customerID == nil {
		return debts, nil
	}
	err := tx.Raw(`
		SELECT NULL AS order_id, opening_balance - opening_balance_paid AS amount, NULL AS sold_at
		FROM customers WHERE id = ? AND opening_balance_paid < opening_balance
		UNION ALL
		SELECT id, total - paid, sold_at FROM sales_orders WHERE customer_id = ? AND status = 'open' AND id <> ?
		ORDER BY sold_at NULLS FIRST, order_id`, customerID, customerID, exceptOrderID).Scan(&debts).Error
	if err != nil {
		return nil, fmt.Errorf("load debts: %w", err)
	}
	return debts, nil
}

func sumDebts(debts []debt) money.Amount {
	return money.Sum(debts, func(debt debt) money.Amount { return debt.Amount })
}

// settleDebts allocates credits to debts, both in the given order, until either runs out.
func settleDebts(credits []credit, debts []debt) []model.PaymentAllocation {
	credits, debts = slices.Clone(credits), slices.Clone(debts)
	var allocations []model.PaymentAllocation
	for len(credits) > 0 && len(debts) > 0 {
		amount := money.Min(credits[0].Amount, debts[0].Amount)
		allocations = append(allocations, newAllocation(credits[0].PaymentID, debts[0].OrderID, amount))
		if credits[0].Amount = credits[0].Amount.Sub(amount); credits[0].Amount.IsZero() {
			credits = credits[1:]
		}
		if debts[0].Amount = debts[0].Amount.Sub(amount); debts[0].Amount.IsZero() {
			debts = debts[1:]
		}
	}
	return allocations
}

func newAllocation(paymentID uuid.UUID, orderID *uuid.UUID, amount money.Amount) model.PaymentAllocation {
	return model.PaymentAllocation{PaymentID: paymentID, ID: database.NewID(), OrderID: orderID, Amount: amount}
}

const insertAllocationsSQL = `
	INSERT INTO payment_allocations SELECT * FROM json_populate_recordset(NULL::payment_allocations, ?)`

// recordAllocations appends allocations, and updates what is paid on the orders and the opening
// balance that they name. The caller holds the lock of the customer, or of the walk-in order.
func recordAllocations(tx *gorm.DB, customerID *uuid.UUID, allocations []model.PaymentAllocation) error {
	if len(allocations) == 0 {
		return nil
	}
	err := tx.Exec(`
		WITH allocation AS (`+insertAllocationsSQL+` RETURNING order_id, amount),
		change AS (SELECT order_id, sum(amount) AS amount FROM allocation GROUP BY order_id),
		opening_balance AS (
			UPDATE customers SET opening_balance_paid = opening_balance_paid + change.amount
			FROM change WHERE customers.id = ? AND change.order_id IS NULL
		)
		UPDATE sales_orders SET paid = paid + change.amount FROM change WHERE sales_orders.id = change.order_id`,
		database.JSON(allocations), customerID).Error
	if err != nil {
		return fmt.Errorf("record payment allocations: %w", err)
	}
	return nil
}
