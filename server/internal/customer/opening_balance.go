package customer

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// setOpeningBalance applies amount and date where they are not nil.
func setOpeningBalance(actor authz.Actor, customer *model.Customer, amount *money.Amount, date *types.Date) error {
	var calendarDate *time.Time
	if date != nil {
		if err := actor.GetFirstStore().CheckPastDate("opening_balance_date", date.Time, actor.RequestTime); err != nil {
			return err
		}
		calendarDate = &date.Time
	}
	ledger.SetOpeningBalance(actor, customer, lo.FromPtrOr(amount, customer.OpeningBalance), calendarDate)
	return nil
}

// correctOpeningBalance records a changed opening balance, of which nothing may be settled yet.
func correctOpeningBalance(tx *gorm.DB, actor authz.Actor, previous, corrected model.Customer) error {
	change := ledger.CustomerChange{Previous: &previous, Current: corrected}
	if !change.ChangesOpeningBalance() {
		return nil
	}
	if err := requireManager(actor); err != nil {
		return err
	}
	if previous.OpeningBalancePaid.IsPositive() {
		return apperror.InvalidState("%s of the opening balance is already settled", previous.OpeningBalancePaid).
			WithField("opening_balance")
	}
	return ledger.RecordOpeningBalances(tx, actor, change)
}
