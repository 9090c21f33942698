// Package transfer moves stock between the stores of a business.
package transfer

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

// lockedTransfer is a transfer that the current transaction may change.
type lockedTransfer struct {
	model.Transfer
	lines []model.TransferLine
}

// changeTransfer locks a transfer, lets change modify it, saves it and returns the result.
// change checks the access to the store that it acts for.
func changeTransfer(
	db *gorm.DB, actor authz.Actor, transferID uuid.UUID, change func(*gorm.DB, *lockedTransfer) error,
) (api.Transfer, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		row, err := database.TakeBusinessRow[model.Transfer](tx.Clauses(database.ForUpdate), actor.BusinessID, "transfer", transferID)
		if err != nil {
			return err
		}
		transfer := &lockedTransfer{Transfer: row}
		if err := tx.Where("transfer_id = ?", transferID).Order("line_index").Find(&transfer.lines).Error; err != nil {
			return err
		}
		if err := change(tx, transfer); err != nil {
			return err
		}
		return tx.Select("to_store", "status", "note", "sent_at", "sent_by", "received_at", "received_by").
			Updates(&transfer.Transfer).Error
	})
	if err != nil {
		return api.Transfer{}, fmt.Errorf("change transfer: %w", err)
	}
	return GetTransfer(db, actor, transferID)
}

// saveLines replaces the stored lines with t.lines.
func (t *lockedTransfer) saveLines(tx *gorm.DB) error {
	if err := tx.Where("transfer_id = ?", t.ID).Delete(&model.TransferLine{}).Error; err != nil {
		return err
	}
	return tx.Create(&t.lines).Error
}

func (t *lockedTransfer) requireStatus(expectedStatus api.TransferStatus) error {
	if t.Status != expectedStatus {
		return apperror.InvalidState("transfer %s has status %s; expected %s", t.ID, t.Status, expectedStatus)
	}
	return nil
}

// recordStockMoves changes the stock of store by getDelta of each line. A transaction touches
// only one store's levels, so opposite transfers cannot deadlock.
func (t *lockedTransfer) recordStockMoves(
	tx *gorm.DB, actor authz.Actor, store authz.Store, reason api.StockMoveReason, getDelta func(model.TransferLine) int,
) error {
	if err := store.RequireActive(); err != nil {
		return err
	}
	return ledger.RecordStockMoves(tx, actor, ledger.StockChange{
		Store: store, Reason: reason,
		Source: ledger.Source{Type: api.DocumentTypeTransfer, ID: t.ID, OccurredAt: actor.RequestTime},
		Lines: lo.Map(t.lines, func(line model.TransferLine, _ int) ledger.StockLine {
			return ledger.StockLine{LineID: line.ID, ProductID: line.ProductID, VariantID: line.VariantID, Delta: getDelta(line)}
		}),
	})
}

func getShortage(line model.TransferLine) int {
	return line.Qty - lo.FromPtrOr(line.QtyReceived, line.Qty)
}
