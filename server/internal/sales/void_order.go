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
	"sizerun.app/server/internal/text"
)

// voidPlan is a calculated void. A preview shows it, and VoidOrder records it.
type voidPlan struct {
	api.VoidPreview
	Reversal reversal
	// Lines puts back the units that have not been returned.
	Lines []ledger.StockLine
}

// PreviewOrderVoid calculates a void as VoidOrder would now.
func PreviewOrderVoid(db *gorm.DB, actor authz.Actor, orderID uuid.UUID) (api.VoidPreview, error) {
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.VoidPreview, error) {
		order, store, err := loadOrder(tx, actor, orderID)
		if err != nil {
			return api.VoidPreview{}, err
		}
		plan, err := planVoid(tx, actor, store, order)
		return plan.VoidPreview, err
	})
}

// VoidOrder reverses an order's stock, payments and debt. A repeat changes nothing.
func VoidOrder(db *gorm.DB, actor authz.Actor, orderID uuid.UUID, request api.VoidOrderRequest) (api.Order, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		order, store, err := lockOrder(tx, actor, orderID)
		if err != nil || order.VoidedAt != nil {
			return err
		}
		plan, err := planVoid(tx, actor, store, order)
		if err != nil {
			return err
		}
		return recordVoid(tx, actor, store, order, plan, request)
	})
	if err != nil {
		return api.Order{}, err
	}
	return GetOrder(db, actor, orderID)
}

func planVoid(tx *gorm.DB, actor authz.Actor, store authz.Store, order orderRow) (voidPlan, error) {
	if err := checkSameDayRule(actor, store, order.SoldAt); err != nil {
		return voidPlan{}, err
	}
	if err := checkOrderIsChangeable(order, store); err != nil {
		return voidPlan{}, err
	}
	lines, err := loadLines(tx, order.ID)
	if err != nil {
		return voidPlan{}, err
	}
	credits, err := loadOrderCredits(tx, order.ID)
	if err != nil {
		return voidPlan{}, err
	}
	otherDebts, err := loadDebts(tx, order.CustomerID, order.ID)
	if err != nil {
		return voidPlan{}, err
	}
	plan := voidPlan{Lines: getUnreturnedStockLines(lines)}
	laterCounts, err := findLaterCounts(tx, order, plan.Lines)
	if err != nil {
		return voidPlan{}, err
	}

	released := releaseCredits(order.ID, credits)
	writtenOff := credits.take(order.Paid, isWriteOff)
	moved := credits.take(sumDebts(otherDebts), isDebtPayment)
	refunds := sumByMethod(credits.take(order.Paid, isMoney))
	plan.Reversal = reversal{
		Kind: api.CustomerEntryKindVoid, Amount: order.Total, WriteOffReduction: sumCredits(writtenOff),
		Refunds: refunds, Allocations: append(released, settleDebts(moved, otherDebts)...),
	}
	plan.VoidPreview = api.VoidPreview{
		UnitCount: order.UnitCount, OwedReduction: order.GetAmountOwed(), OtherDebtReduction: sumCredits(moved),
		Refunds: refunds, IsCountedSinceSale: len(laterCounts) > 0,
	}
	return plan, nil
}

// sumByMethod returns one refund for each method, in the order of first use.
func sumByMethod(credits []credit) []api.Refund {
	groups := lo.PartitionBy(credits, func(credit credit) api.PaymentMethod { return credit.Method })
	return lo.Map(groups, func(group []credit, _ int) api.Refund {
		return api.Refund{Method: group[0].Method, Amount: sumCredits(group)}
	})
}

func recordVoid(tx *gorm.DB, actor authz.Actor, store authz.Store, order orderRow, plan voidPlan, request api.VoidOrderRequest) error {
	reason := text.Normalize(lo.FromPtr(request.Reason))
	err := tx.Exec(`
		WITH line AS (UPDATE order_lines SET voided = true WHERE order_id = ?)
		UPDATE sales_orders SET voided_at = ?, voided_by = ?, void_reason = ?, void_refunds = ? WHERE id = ?`,
		order.ID, actor.RequestTime, actor.MemberID, reason, database.JSON(plan.Refunds), order.ID).Error
	if err != nil {
		return fmt.Errorf("void order: %w", err)
	}

	lines := plan.Lines
	if !lo.FromPtrOr(request.Restock, true) {
		if lines, err = keepStockAsCounted(tx, order, lines); err != nil {
			return err
		}
	}
	err = ledger.RecordStockMoves(tx, actor, ledger.StockChange{
		Store: store, Source: newOrderSource(actor, order.ID), Reason: api.StockMoveReasonVoid, Lines: lines,
	})
	if err != nil {
		return err
	}
	if err := ledger.RecordAuditEntries(tx, actor, buildVoidAuditEntry(order, plan.Refunds, reason)); err != nil {
		return err
	}
	return recordReversal(tx, actor, order, plan.Reversal)
}
