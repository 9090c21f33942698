package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// CustomerEntry raises (positive Amount) or lowers (negative Amount) a customer's debt.
type CustomerEntry struct {
	Kind   api.CustomerEntryKind `json:"kind"`
	Amount money.Amount          `json:"amount"`
	// Method is set for a payment or a refund.
	Method api.PaymentMethod `json:"method,omitempty"`
}

type customerEntryRecord struct {
	ID uuid.UUID `json:"id"`
	CustomerEntry
}

// RecordCustomerEntries appends entries in the given order, updates the balance and returns the
// updated customer, whose row stays locked. A customer of another business gives 404.
func RecordCustomerEntries(
	tx *gorm.DB, actor authz.Actor, customerID uuid.UUID, source Source, entries ...CustomerEntry,
) (model.Customer, error) {
	records := lo.Map(entries, func(entry CustomerEntry, _ int) customerEntryRecord {
		return customerEntryRecord{database.NewID(), entry}
	})
	balanceChange := money.Sum(entries, func(entry CustomerEntry) money.Amount { return entry.Amount })

	var customer model.Customer
	result := tx.Raw(`
		WITH customer AS (
			UPDATE customers SET balance = balance + ? WHERE id = ? AND business_id = ? RETURNING *
		), entry AS (
			INSERT INTO customer_entries (id, kind, amount, method, customer_id,
				ref_type, ref_id, occurred_at, created_at, created_by)
			SELECT input.id, kind, amount, method, customer.id, ?, ?, ?, ?, ?
			FROM customer, json_to_recordset(?) AS input (id uuid, kind text, amount numeric, method text)
		)
		SELECT * FROM customer`,
		balanceChange, customerID, actor.BusinessID,
		source.Type, source.ID, source.OccurredAt, actor.RequestTime, actor.MemberID, database.JSON(records)).Find(&customer)
	if result.Error != nil {
		return model.Customer{}, fmt.Errorf("append customer entries: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Customer{}, apperror.NotFound("customer", customerID)
	}
	return customer, nil
}

// LockCustomer locks and returns a customer of the business. The lock also guards that customer's
// orders and payments, so take it before theirs.
func LockCustomer(tx *gorm.DB, actor authz.Actor, customerID uuid.UUID) (model.Customer, error) {
	return database.TakeBusinessRow[model.Customer](tx.Clauses(database.ForUpdate), actor.BusinessID, "customer", customerID)
}
