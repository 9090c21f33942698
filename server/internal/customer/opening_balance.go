package customer

import (
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

const actionOpeningBalanceChanged = "opening_balance_changed"

// setOpeningBalance applies amount and date where they are not nil. The balance occurs at the
// start of its date, so that it precedes that day's orders. A balance of 0 has no date.
func setOpeningBalance(actor authz.Actor, customer *model.Customer, amount *money.Amount, date *types.Date) error {
	store := getCalendarStore(actor)
	if date != nil {
		if err := store.CheckPastDate("opening_balance_date", date.Time, actor.RequestTime); err != nil {
			return err
		}
	}
	customer.OpeningBalance = lo.FromPtrOr(amount, customer.OpeningBalance)
	switch {
	case customer.OpeningBalance.IsZero():
		customer.OpeningBalanceAt = nil
	case date != nil:
		customer.OpeningBalanceAt = new(store.GetDayStart(date.Time))
	case customer.OpeningBalanceAt == nil:
		customer.OpeningBalanceAt = new(store.GetDayStart(getToday(actor)))
	}
	return nil
}

// recordOpeningBalance appends an entry of amount at the time of customer's opening balance.
func recordOpeningBalance(tx *gorm.DB, actor authz.Actor, customer model.Customer, amount money.Amount) error {
	if amount.IsZero() {
		return nil
	}
	source := ledger.Source{Type: api.DocumentTypeCustomer, ID: customer.ID, OccurredAt: *customer.OpeningBalanceAt}
	entry := ledger.CustomerEntry{Kind: api.CustomerEntryKindOpeningBalance, Amount: amount}
	_, err := ledger.RecordCustomerEntries(tx, actor, customer.ID, source, entry)
	return err
}

// correctOpeningBalance reverses the opening balance of previous on its own date and records that
// of corrected, so that statements of past ranges are corrected too.
func correctOpeningBalance(tx *gorm.DB, actor authz.Actor, previous, corrected model.Customer) error {
	isSameTime := lo.FromPtr(previous.OpeningBalanceAt).Equal(lo.FromPtr(corrected.OpeningBalanceAt))
	if isSameTime && previous.OpeningBalance.Equal(corrected.OpeningBalance) {
		return nil
	}
	if err := requireManager(actor); err != nil {
		return err
	}
	if previous.OpeningBalancePaid.IsPositive() {
		return apperror.InvalidState("%s of the opening balance is already settled", previous.OpeningBalancePaid).
			WithField("opening_balance")
	}
	if err := recordOpeningBalance(tx, actor, previous, previous.OpeningBalance.Neg()); err != nil {
		return err
	}
	if err := recordOpeningBalance(tx, actor, corrected, corrected.OpeningBalance); err != nil {
		return err
	}
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: actionOpeningBalanceChanged, RefType: api.DocumentTypeCustomer, RefID: corrected.ID,
		Details: map[string]any{
			"customer_name": corrected.Name,
			"old_amount":    previous.OpeningBalance, "old_date": toCalendarDate(actor, previous.OpeningBalanceAt),
			"new_amount": corrected.OpeningBalance, "new_date": toCalendarDate(actor, corrected.OpeningBalanceAt),
		},
	})
}
