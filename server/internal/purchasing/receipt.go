package purchasing

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/text"
)

const auditActionSupplierReturn = "supplier_return_recorded"

// lineMove is the part of a purchase line that one receipt or return moves.
type lineMove struct {
	line *model.PurchaseLine
	qty  int
}

// ReceivePurchase adds delivered units to stock and their cost to the supplier's balance.
func ReceivePurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID, request api.ReceivePurchaseRequest) (api.Purchase, error) {
	return changePurchaseOnce(db, actor, purchaseID, request.ClientUUID, "receive_purchase", func(tx *gorm.DB, purchase *lockedPurchase) error {
		if err := purchase.requireStatus(api.PurchaseStatusOrdered, api.PurchaseStatusPartial); err != nil {
			return err
		}
		return recordReceipt(tx, actor, purchase, request.Lines, lo.FromPtr(request.UpdateCost))
	})
}

func recordReceipt(tx *gorm.DB, actor authz.Actor, purchase *lockedPurchase, quantities []api.PurchaseLineQuantity, shouldUpdateCost bool) error {
	moves, err := resolveMoves(purchase, quantities, api.ErrorCodeReceiptQtyExceeded,
		func(line *model.PurchaseLine) int { return line.QtyOrdered - line.QtyReceived })
	if err != nil {
		return err
	}
	// The moving average weighs the stock before this receipt, so costs are updated first.
	if shouldUpdateCost && actor.HasPermission(api.PermissionViewCost) {
		if err := updateProductCosts(tx, actor, purchase.Number, moves); err != nil {
			return err
		}
	}
	for _, move := range moves {
		move.line.QtyReceived += move.qty
	}
	purchase.updateReceiptStatus()
	_, err = recordMoves(tx, actor, purchase, api.SupplierEntryKindReceipt, moves, "")
	return err
}

// ReturnPurchase takes received units out of stock and their cost off the supplier's balance.
// The units do not become outstanding again.
func ReturnPurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID, request api.ReturnPurchaseRequest) (api.Purchase, error) {
	return changePurchaseOnce(db, actor, purchaseID, request.ClientUUID, "return_purchase", func(tx *gorm.DB, purchase *lockedPurchase) error {
		if err := purchase.requireStatus(api.PurchaseStatusPartial, api.PurchaseStatusReceived); err != nil {
			return err
		}
		moves, err := resolveMoves(purchase, request.Lines, api.ErrorCodeReturnQtyExceeded,
			func(line *model.PurchaseLine) int { return line.QtyReceived - line.QtyReturned })
		if err != nil {
			return err
		}
		for _, move := range moves {
			move.line.QtyReturned += move.qty
		}
		entry, err := recordMoves(tx, actor, purchase, api.SupplierEntryKindReturn, moves, text.Normalize(lo.FromPtr(request.Note)))
		if err != nil {
			return err
		}
		return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
			Action: auditActionSupplierReturn, StoreID: &purchase.StoreID, RefType: api.DocumentTypePurchase, RefID: purchase.ID,
			Details:     map[string]any{"purchase_number": purchase.Number, "unit_count": entry.UnitCount, "note": entry.Note},
			CostDetails: map[string]any{"amount": entry.Amount.Neg()},
		})
	})
}

// resolveMoves finds the line of each quantity. It returns exceededCode with every line whose
// quantity is above getAvailableQty.
func resolveMoves(
	purchase *lockedPurchase, quantities []api.PurchaseLineQuantity, exceededCode api.ErrorCode, getAvailableQty func(*model.PurchaseLine) int,
) ([]lineMove, error) {
	linesByID := indexLinesByID(purchase.lines)
	var moves []lineMove
	var details []api.ErrorDetail
	for _, quantity := range quantities {
		line, isFound := linesByID[quantity.LineID]
		if !isFound {
			return nil, apperror.NotFound("purchase line", quantity.LineID).WithDetails(api.ErrorDetail{LineID: &quantity.LineID})
		}
		if availableQty := getAvailableQty(line); quantity.Qty > availableQty {
			details = append(details, api.ErrorDetail{LineID: &line.ID, AvailableQty: &availableQty})
		}
		moves = append(moves, lineMove{line: line, qty: quantity.Qty})
	}
	if len(details) > 0 {
		return nil, apperror.New(exceededCode, "qty exceeds available_qty on %d line(s)", len(details)).WithDetails(details...)
	}
	return moves, nil
}

// recordMoves saves the lines, and writes the supplier entry and stock moves of a receipt or return.
func recordMoves(
	tx *gorm.DB, actor authz.Actor, purchase *lockedPurchase, kind api.SupplierEntryKind, moves []lineMove, note string,
) (model.SupplierEntry, error) {
	sign, reason := 1, api.StockMoveReasonPurchase
	if kind == api.SupplierEntryKindReturn {
		sign, reason = -1, api.StockMoveReasonSupplierReturn
	}
	entry := model.SupplierEntry{
		ID: database.NewID(), BusinessID: actor.BusinessID, SupplierID: purchase.SupplierID, StoreID: purchase.StoreID,
		Kind: kind, PurchaseID: &purchase.ID, Note: note, OccurredAt: actor.RequestTime, CreatedBy: actor.MemberID,
		Amount:    money.Sum(moves, func(move lineMove) money.Amount { return move.line.UnitCost.Mul(sign * move.qty) }),
		UnitCount: lo.SumBy(moves, func(move lineMove) int { return move.qty }),
	}
	if err := purchase.store.RequireActive(); err != nil {
		return entry, err
	}
	if err := purchase.saveLines(tx); err != nil {
		return entry, err
	}
	if err := tx.Create(&entry).Error; err != nil {
		return entry, err
	}
	return entry, ledger.RecordStockMoves(tx, actor, ledger.StockChange{
		Store: purchase.store, Reason: reason, Note: note,
		Source: ledger.Source{Type: api.DocumentTypePurchase, ID: purchase.ID, OccurredAt: actor.RequestTime},
		Lines: lo.Map(moves, func(move lineMove, _ int) ledger.StockLine {
			return ledger.StockLine{LineID: move.line.ID, ProductID: move.line.ProductID, VariantID: move.line.VariantID, Delta: sign * move.qty}
		}),
	})
}
