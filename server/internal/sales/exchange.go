package sales

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
)

// CreateExchange records a return and a new order in one transaction, and returns the new order.
// What the return would refund pays for that order first, so only the difference changes hands.
func CreateExchange(db *gorm.DB, actor authz.Actor, orderID uuid.UUID, request api.CreateExchangeRequest) (api.Order, bool, error) {
	totals, err := calculateTotals(actor.Currency, request.Lines, lo.FromPtr(request.Discount))
	if err != nil {
		return api.Order{}, false, err
	}
	newOrderID := database.NewID()
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "create_exchange").WithTarget(orderID)
	return changeOrderOnce(db, actor, key, newOrderID, func(tx *gorm.DB) error {
		order, store, err := lockOrder(tx, actor, orderID)
		if err != nil {
			return err
		}
		plan, err := planPermittedReturn(tx, actor, store, order, returnInput{
			Lines: request.ReturnLines, RefundMethod: request.RefundMethod,
			ExchangeOrder: debt{OrderID: &newOrderID, Amount: totals.Total},
		})
		if err != nil {
			return err
		}
		return recordExchange(tx, actor, order, plan, sale{
			OrderID: newOrderID, Store: store, Totals: totals, ExchangeCredit: plan.ExchangeCredit,
			Request: api.CreateOrderRequest{
				ClientUUID: request.ClientUUID, CustomerID: order.CustomerID, Tier: order.Tier,
				Lines: request.Lines, Payments: request.Payments, Note: request.Note,
			},
		})
	})
}

// recordExchange restocks first, so that the sale can take a returned unit, and settles the return
// last, because its credit needs the new order.
func recordExchange(tx *gorm.DB, actor authz.Actor, order orderRow, plan returnPlan, newSale sale) error {
	variantIDs := getRequestedVariantIDs(newSale.Request.Lines)
	for _, line := range plan.Lines {
		variantIDs = append(variantIDs, line.VariantID)
	}
	if err := ledger.LockStockLevels(tx, newSale.Store.ID, variantIDs); err != nil {
		return err
	}
	if err := restockReturn(tx, actor, newSale.Store, order, plan); err != nil {
		return err
	}
	if _, err := recordSale(tx, actor, newSale); err != nil {
		return err
	}
	if err := recordReturn(tx, actor, order, plan); err != nil {
		return err
	}

	// The receipt shows the balance after the return as the previous one.
	err := tx.Exec(`
		UPDATE sales_orders SET new_balance = balance, previous_balance = balance - (total - paid)
		FROM customers WHERE customers.id = customer_id AND sales_orders.id = ?`, newSale.OrderID).Error
	if err != nil {
		return fmt.Errorf("update exchange balances: %w", err)
	}
	return nil
}
