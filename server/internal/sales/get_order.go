package sales

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

type orderRow struct {
	model.SalesOrder
	CustomerName    *string
	CustomerBalance *money.Amount
	ClerkName       string
	VoidedByName    string
}

type lineRow struct {
	model.OrderLine
	ProductCode string
	ProductName string
	Color       string
	Size        string
}

type orderPaymentRow struct {
	model.Payment
	// AllocatedAmount is what the payment put on the order, before anything was taken off again.
	AllocatedAmount money.Amount
	CreatedByName   string
}

type returnRow struct {
	model.OrderReturn
	CreatedByName string
}

// orderDetails is everything that the response for one order is built from.
type orderDetails struct {
	Order    orderRow
	Lines    []lineRow
	Payments []orderPaymentRow
	Returns  []returnRow
}

// GetOrder returns an order with its lines, payments and returns.
func GetOrder(db *gorm.DB, actor authz.Actor, orderID uuid.UUID) (api.Order, error) {
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.Order, error) {
		order, store, err := loadOrder(tx, actor, orderID)
		if err != nil {
			return api.Order{}, err
		}
		details := orderDetails{Order: order}
		if details.Lines, err = loadLines(tx, orderID); err != nil {
			return api.Order{}, err
		}
		if details.Payments, err = loadOrderPayments(tx, orderID); err != nil {
			return api.Order{}, err
		}
		err = tx.Table("order_returns").Select("*", database.SelectMemberName("order_returns.created_by", "created_by_name")).
			Where("order_id = ?", orderID).Order("occurred_at, id").Find(&details.Returns).Error
		return toAPIOrder(actor, store, details), err
	})
}

// loadOrder returns an order and its store: 404 if it is not the business's, 403 without access.
func loadOrder(tx *gorm.DB, actor authz.Actor, orderID uuid.UUID) (orderRow, authz.Store, error) {
	query := tx.Table("sales_orders").
		Select("sales_orders.*", "customers.name AS customer_name", "customers.balance AS customer_balance",
			database.SelectMemberName("clerk_id", "clerk_name"), database.SelectMemberName("voided_by", "voided_by_name")).
		Joins("LEFT JOIN customers ON customers.id = customer_id").
		Where("sales_orders.id = ? AND sales_orders.business_id = ?", orderID, actor.BusinessID)
	order, err := database.TakeRow[orderRow](query, "order", orderID)
	if err != nil {
		return orderRow{}, authz.Store{}, err
	}
	store, err := actor.GetStore(order.StoreID)
	return order, store, err
}

// lockOrder locks an order and returns it as it then stands. A customer's lock guards all of that
// customer's orders, so only a walk-in order needs a lock of its own.
func lockOrder(tx *gorm.DB, actor authz.Actor, orderID uuid.UUID) (orderRow, authz.Store, error) {
	order, _, err := loadOrder(tx, actor, orderID)
	if err != nil {
		return orderRow{}, authz.Store{}, err
	}
	if order.CustomerID != nil {
		_, err = ledger.LockCustomer(tx, actor, *order.CustomerID)
	} else {
		err = tx.Clauses(database.ForUpdate).Select("id").Take(&model.SalesOrder{}, "id = ?", orderID).Error
	}
	if err != nil {
		return orderRow{}, authz.Store{}, fmt.Errorf("lock order: %w", err)
	}
	return loadOrder(tx, actor, orderID)
}

// checkOrderIsChangeable refuses any further change to a voided order, or in a deactivated store.
func checkOrderIsChangeable(order orderRow, store authz.Store) error {
	if order.VoidedAt != nil {
		return apperror.InvalidState("order %s is voided", order.Number)
	}
	return store.RequireActive()
}

func loadLines(tx *gorm.DB, orderID uuid.UUID) ([]lineRow, error) {
	var lines []lineRow
	err := tx.Raw(`
		SELECT order_lines.*, products.code AS product_code, products.name AS product_name, color, size
		FROM order_lines
		JOIN variants ON variants.id = variant_id
		JOIN products ON products.id = variants.product_id
		WHERE order_id = ? ORDER BY line_index`, orderID).Scan(&lines).Error
	if err != nil {
		return nil, fmt.Errorf("load order lines: %w", err)
	}
	return lines, nil
}

func loadOrderPayments(tx *gorm.DB, orderID uuid.UUID) ([]orderPaymentRow, error) {
	var payments []orderPaymentRow
	err := tx.Raw(`
		SELECT payments.*, allocated_amount, `+database.SelectMemberName("payments.created_by", "created_by_name")+`
		FROM (SELECT payment_id, sum(amount) AS allocated_amount FROM payment_allocations
			WHERE order_id = ? AND amount > 0 GROUP BY payment_id) AS allocation
		JOIN payments ON payments.id = payment_id
		ORDER BY paid_at, id`, orderID).Scan(&payments).Error
	if err != nil {
		return nil, fmt.Errorf("load order payments: %w", err)
	}
	return payments, nil
}
