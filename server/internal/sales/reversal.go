package sales

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// reversal is the money side of a return or a void.
type reversal struct {
	// Kind is CustomerEntryKindReturn or CustomerEntryKindVoid.
	Kind api.CustomerEntryKind
	// Amount is the value of the goods that are no longer sold.
	Amount money.Amount
	// WriteOffReduction is forgiven debt that the goods cancel. It was never paid, so it is neither
	// refunded nor moved to other debt.
	WriteOffReduction money.Amount
	Refunds           []api.Refund
	Allocations       []model.PaymentAllocation
}

// recordReversal moves the allocations, and writes the customer and cash ledgers.
func recordReversal(tx *gorm.DB, actor authz.Actor, order orderRow, change reversal) error {
	err := tx.Exec(`UPDATE payments SET is_final = true
		WHERE id IN (SELECT payment_id FROM payment_allocations WHERE order_id = ?)`, order.ID).Error
	if err != nil {
		return fmt.Errorf("finalize payments: %w", err)
	}
	if err := recordAllocations(tx, order.CustomerID, change.Allocations); err != nil {
		return err
	}

	source := newOrderSource(actor, order.ID)
	if order.CustomerID != nil {
		if _, err := ledger.RecordCustomerEntries(tx, actor, *order.CustomerID, source, change.toCustomerEntries()...); err != nil {
			return err
		}
	}
	cashEntries := lo.Map(change.Refunds, func(refund api.Refund, _ int) ledger.CashEntry {
		return ledger.CashEntry{Kind: api.CashEntryKindRefund, Method: refund.Method, Amount: refund.Amount.Neg()}
	})
	return ledger.RecordCashEntries(tx, actor, order.StoreID, source, cashEntries...)
}

// toCustomerEntries lists what raises the balance first, so that no running balance is negative.
func (r reversal) toCustomerEntries() []ledger.CustomerEntry {
	var entries []ledger.CustomerEntry
	if r.WriteOffReduction.IsPositive() {
		entries = append(entries, ledger.CustomerEntry{Kind: api.CustomerEntryKindWriteOff, Amount: r.WriteOffReduction})
	}
	for _, refund := range r.Refunds {
		entries = append(entries, ledger.CustomerEntry{Kind: api.CustomerEntryKindRefund, Amount: refund.Amount, Method: refund.Method})
	}
	return append(entries, ledger.CustomerEntry{Kind: r.Kind, Amount: r.Amount.Neg()})
}

// newOrderSource is the source of the ledger rows that this request adds to an existing order.
func newOrderSource(actor authz.Actor, orderID uuid.UUID) ledger.Source {
	return ledger.Source{Type: api.DocumentTypeOrder, ID: orderID, OccurredAt: actor.RequestTime}
}
