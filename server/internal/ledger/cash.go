package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// CashEntry is money that enters (positive Amount) or leaves (negative Amount) a store.
type CashEntry struct {
	// ID is generated when it is zero.
	ID     uuid.UUID         `json:"id"`
	Kind   api.CashEntryKind `json:"kind"`
	Method api.PaymentMethod `json:"method"`
	Amount money.Amount      `json:"amount"`
	Note   string            `json:"note"`
}

// updateCashBalancesSQL adds the rows of the preceding query `entry` to the balances.
const updateCashBalancesSQL = `
	INSERT INTO cash_balances AS cash (store_id, method, balance)
	SELECT store_id, method, sum(amount) FROM entry GROUP BY 1, 2 ORDER BY 1, 2
	ON CONFLICT (store_id, method) DO UPDATE SET balance = cash.balance + excluded.balance`

// RecordCashEntries appends the entries whose amount is not 0, and updates the store's balances.
// Every sale in the store waits for those rows, so call it last in the transaction.
func RecordCashEntries(tx *gorm.DB, actor authz.Actor, storeID uuid.UUID, source Source, entries ...CashEntry) error {
	entries = lo.Filter(entries, func(entry CashEntry, _ int) bool { return !entry.Amount.IsZero() })
	if len(entries) == 0 {
		return nil
	}
	for index := range entries {
		if entries[index].ID == uuid.Nil {
			entries[index].ID = database.NewID()
		}
	}
	err := tx.Exec(`
		WITH entry AS (
			INSERT INTO cash_entries (id, kind, method, amount, note,
				store_id, ref_type, ref_id, occurred_at, created_at, created_by)
			SELECT id, kind, method, amount, note, ?, ?, ?, ?, ?, ?
			FROM json_to_recordset(?) AS input (id uuid, kind text, method text, amount numeric, note text)
			RETURNING store_id, method, amount
		)`+updateCashBalancesSQL,
		storeID, source.Type, source.ID, source.OccurredAt, actor.RequestTime, actor.MemberID, database.JSON(entries)).Error
	if err != nil {
		return fmt.Errorf("append cash entries: %w", err)
	}
	return nil
}

// DeleteExpenseCashEntry removes an expense's entry and its effect on the balance. Expenses are
// the one kind of entry that is corrected in place and not by a reversing row.
func DeleteExpenseCashEntry(tx *gorm.DB, storeID, expenseID uuid.UUID) error {
	if _, err := LockCashBalances(tx, storeID); err != nil {
		return err
	}
	err := tx.Exec(`
		WITH entry AS (
			DELETE FROM cash_entries WHERE kind = 'expense' AND ref_id = ? AND store_id = ?
			RETURNING store_id, method, -amount AS amount
		)`+updateCashBalancesSQL, expenseID, storeID).Error
	if err != nil {
		return fmt.Errorf("delete expense cash entry: %w", err)
	}
	return nil
}

// LockCashBalances locks and returns the store's balance for every method. Call it first when one
// transaction reads a balance or changes the balances more than once.
func LockCashBalances(tx *gorm.DB, storeID uuid.UUID) (map[api.PaymentMethod]money.Amount, error) {
	type cashBalance struct {
		Method  api.PaymentMethod
		Balance money.Amount
	}
	var balances []cashBalance
	err := tx.Raw(`
		INSERT INTO cash_balances AS cash (store_id, method, balance)
		SELECT ?, method, 0 FROM unnest(ARRAY['cash', 'transfer', 'card', 'other']) AS method ORDER BY method
		ON CONFLICT (store_id, method) DO UPDATE SET balance = cash.balance
		RETURNING method, balance`, storeID).Scan(&balances).Error
	if err != nil {
		return nil, fmt.Errorf("lock cash balances: %w", err)
	}
	return lo.Associate(balances, func(row cashBalance) (api.PaymentMethod, money.Amount) { return row.Method, row.Balance }), nil
}
