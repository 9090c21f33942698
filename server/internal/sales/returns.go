package sales

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

// PreviewReturn calculates a return or an exchange as CreateReturn or CreateExchange would now.
func PreviewReturn(db *gorm.DB, actor authz.Actor, orderID uuid.UUID, request api.PreviewReturnRequest) (api.ReturnPreview, error) {
	input := returnInput{Lines: request.Lines, ExchangeOrder: debt{Amount: lo.FromPtr(request.ExchangeTotal)}}
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.ReturnPreview, error) {
		order, store, err := loadOrder(tx, actor, orderID)
		if err != nil {
			return api.ReturnPreview{}, err
		}
		plan, err := planReturn(tx, actor, store, order, input)
		return plan.ReturnPreview, err
	})
}

// CreateReturn takes units of an order back. The second result is false for a repeat.
func CreateReturn(db *gorm.DB, actor authz.Actor, orderID uuid.UUID, request api.CreateReturnRequest) (api.Order, bool, error) {
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "create_return").WithTarget(orderID)
	return changeOrderOnce(db, actor, key, orderID, func(tx *gorm.DB) error {
		order, store, err := lockOrder(tx, actor, orderID)
		if err != nil {
			return err
		}
		plan, err := planPermittedReturn(tx, actor, store, order, returnInput{Lines: request.Lines, RefundMethod: request.RefundMethod})
		if err != nil {
			return err
		}
		if err := restockReturn(tx, actor, store, order, plan); err != nil {
			return err
		}
		return recordReturn(tx, actor, order, plan)
	})
}

// changeOrderOnce runs apply unless key has been used, and returns the resulting order as it stands.
func changeOrderOnce(
	db *gorm.DB, actor authz.Actor, key database.IdempotencyKey, resultOrderID uuid.UUID, apply func(tx *gorm.DB) error,
) (api.Order, bool, error) {
	storedID, isApplied, err := database.RunOnce(db, key, resultOrderID, apply)
	if err != nil {
		return api.Order{}, false, err
	}
	order, err := GetOrder(db, actor, storedID)
	return order, isApplied, err
}

func planPermittedReturn(tx *gorm.DB, actor authz.Actor, store authz.Store, order orderRow, input returnInput) (returnPlan, error) {
	plan, err := planReturn(tx, actor, store, order, input)
	if err == nil && !plan.IsPermitted {
		err = apperror.Forbidden("permission void_order is required to refund %s of an earlier day's order or payment", plan.RefundAmount)
	}
	return plan, err
}

func restockReturn(tx *gorm.DB, actor authz.Actor, store authz.Store, order orderRow, plan returnPlan) error {
	return ledger.RecordStockMoves(tx, actor, ledger.StockChange{
		Store: store, Source: newOrderSource(actor, order.ID), Reason: api.StockMoveReasonReturn, Lines: toStockLines(plan.Lines),
	})
}

// recordReturn writes everything but the stock moves, which an exchange needs before its sale.
func recordReturn(tx *gorm.DB, actor authz.Actor, order orderRow, plan returnPlan) error {
	if err := tx.Exec(insertLinesSQL, database.JSON(toOrderLines(plan.Lines))).Error; err != nil {
		return fmt.Errorf("insert return lines: %w", err)
	}
	err := tx.Create(&model.OrderReturn{
		OrderID: order.ID, ID: plan.ID, Amount: plan.Amount, OtherDebtReduction: plan.OtherDebtReduction,
		ExchangeCredit: plan.ExchangeCredit, ExchangeOrderID: plan.ExchangeOrderID,
		RefundAmount: plan.RefundAmount, RefundMethod: plan.RefundMethod,
		OccurredAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}).Error
	if err != nil {
		return fmt.Errorf("insert return: %w", err)
	}
	if err := ledger.RecordAuditEntries(tx, actor, buildReturnAuditEntry(order, plan)); err != nil {
		return err
	}

	change := reversal{
		Kind: api.CustomerEntryKindReturn, Amount: plan.Amount, WriteOffReduction: plan.WriteOffReduction, Allocations: plan.Allocations,
	}
	if plan.RefundAmount.IsPositive() {
		change.Refunds = []api.Refund{{Method: plan.RefundMethod, Amount: plan.RefundAmount}}
	}
	if err := recordReversal(tx, actor, order, change); err != nil {
		return err
	}
	// The total falls only after paid has, because paid may never exceed it.
	return updateOrderTotals(tx, order.ID)
}

func updateOrderTotals(tx *gorm.DB, orderID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE sales_orders SET (subtotal, discount, total, unit_count) = (
			SELECT sum(qty * unit_price), sum(discount), sum(amount), sum(qty) FROM order_lines WHERE order_id = sales_orders.id)
		WHERE id = ?`, orderID).Error
	if err != nil {
		return fmt.Errorf("update order totals: %w", err)
	}
	return nil
}
