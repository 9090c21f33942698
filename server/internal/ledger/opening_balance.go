package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

const auditActionOpeningBalanceChanged = "opening_balance_changed"

// CustomerChange is a customer before and after an edit. Previous is nil for a new customer.
type CustomerChange struct {
	Previous *model.Customer
	Current  model.Customer
}

// ChangesOpeningBalance reports whether the amount or date of the opening balance differs.
func (c CustomerChange) ChangesOpeningBalance() bool {
	previous := lo.FromPtr(c.Previous)
	isSameTime := lo.FromPtr(previous.OpeningBalanceAt).Equal(lo.FromPtr(c.Current.OpeningBalanceAt))
	return !isSameTime || !previous.OpeningBalance.Equal(c.Current.OpeningBalance)
}

// SetOpeningBalance sets the fields of customer for RecordOpeningBalances. A nil date keeps the
// earlier one, or means today. The balance occurs at the start of its date in the first store, so
// that it precedes that day's orders. A balance of 0 has no date.
func SetOpeningBalance(actor authz.Actor, customer *model.Customer, amount money.Amount, date *time.Time) {
	store := actor.GetFirstStore()
	customer.OpeningBalance = amount
	switch {
	case amount.IsZero():
		customer.OpeningBalanceAt = nil
	case date != nil || customer.OpeningBalanceAt == nil:
		customer.OpeningBalanceAt = new(store.GetDayStart(lo.FromPtrOr(date, store.GetDate(actor.RequestTime))))
	}
}

type openingBalanceRecord struct {
	ID         uuid.UUID    `json:"id"`
	CustomerID uuid.UUID    `json:"customer_id"`
	Amount     money.Amount `json:"amount"`
	OccurredAt *time.Time   `json:"occurred_at"`
}

const appendOpeningBalancesSQL = `
	WITH entry AS (
		INSERT INTO customer_entries (id, customer_id, amount, occurred_at, kind, ref_type, ref_id, created_at, created_by)
		SELECT id, customer_id, amount, occurred_at, 'opening_balance', 'customer', customer_id, ?, ?
		FROM json_to_recordset(?) AS input (id uuid, customer_id uuid, amount numeric, occurred_at timestamptz)
		RETURNING customer_id, amount
	)
	UPDATE customers SET balance = balance + change.amount
	FROM (SELECT customer_id, sum(amount) AS amount FROM entry GROUP BY 1) AS change
	WHERE customers.id = change.customer_id`

// RecordOpeningBalances appends the entries for changes, whose customers the caller has created or
// locked, and updates their balances. A correction reverses the previous amount on its own date, so
// that statements of past ranges are corrected too, and is audit-logged.
func RecordOpeningBalances(tx *gorm.DB, actor authz.Actor, changes ...CustomerChange) error {
	var records []openingBalanceRecord
	appendRecord := func(customer model.Customer, amount money.Amount) {
		if !amount.IsZero() {
			records = append(records, openingBalanceRecord{database.NewID(), customer.ID, amount, customer.OpeningBalanceAt})
		}
	}
	var auditEntries []AuditEntry
	for _, change := range changes {
		if !change.ChangesOpeningBalance() {
			continue
		}
		if change.Previous != nil {
			appendRecord(*change.Previous, change.Previous.OpeningBalance.Neg())
			auditEntries = append(auditEntries, buildCorrectionEntry(actor, *change.Previous, change.Current))
		}
		appendRecord(change.Current, change.Current.OpeningBalance)
	}
	if len(records) == 0 {
		return nil
	}
	if err := tx.Exec(appendOpeningBalancesSQL, actor.RequestTime, actor.MemberID, database.JSON(records)).Error; err != nil {
		return fmt.Errorf("append opening balances: %w", err)
	}
	return RecordAuditEntries(tx, actor, auditEntries...)
}

func buildCorrectionEntry(actor authz.Actor, previous, corrected model.Customer) AuditEntry {
	formatDate := func(instant *time.Time) *string {
		if instant == nil {
			return nil
		}
		return new(actor.GetFirstStore().GetDate(*instant).Format(time.DateOnly))
	}
	return AuditEntry{
		Action: auditActionOpeningBalanceChanged, RefType: api.DocumentTypeCustomer, RefID: corrected.ID,
		Details: map[string]any{
			"customer_name": corrected.Name,
			"old_amount":    previous.OpeningBalance, "old_date": formatDate(previous.OpeningBalanceAt),
			"new_amount": corrected.OpeningBalance, "new_date": formatDate(corrected.OpeningBalanceAt),
		},
	}
}
