package expense

import (
	"bytes"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

// recordCashEntry gives the entry the expense's ID, so that an edit keeps its journal position.
func recordCashEntry(tx *gorm.DB, actor authz.Actor, expense model.Expense) error {
	source := ledger.Source{Type: api.DocumentTypeExpense, ID: expense.ID, OccurredAt: expense.OccurredAt}
	return ledger.RecordCashEntries(tx, actor, expense.StoreID, source, ledger.CashEntry{
		ID: expense.ID, Kind: api.CashEntryKindExpense, Method: expense.Method, Amount: expense.Amount.Neg(), Note: expense.Note,
	})
}

func replaceCashEntry(tx *gorm.DB, actor authz.Actor, previous, expense model.Expense) error {
	// Stores are locked in ID order, so that opposite moves between two stores cannot deadlock.
	storeIDs := []uuid.UUID{previous.StoreID, expense.StoreID}
	slices.SortFunc(storeIDs, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	for _, storeID := range slices.Compact(storeIDs) {
		if _, err := ledger.LockCashBalances(tx, storeID); err != nil {
			return err
		}
	}
	if err := ledger.DeleteExpenseCashEntry(tx, previous.StoreID, previous.ID); err != nil {
		return err
	}
	return recordCashEntry(tx, actor, expense)
}
