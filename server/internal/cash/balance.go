package cash

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// journalScope is a store's journal: of one method, or of every method when method is nil.
type journalScope struct {
	storeID uuid.UUID
	method  *api.PaymentMethod
}

// selectRows selects the scope's rows of cash_entries or cash_balances.
func (s journalScope) selectRows(db *gorm.DB, table string) *gorm.DB {
	query := db.Table(table).Where("store_id = ?", s.storeID)
	if s.method != nil {
		query = query.Where("method = ?", *s.method)
	}
	return query
}

func (s journalScope) selectBalance(db *gorm.DB) *gorm.DB {
	return s.selectRows(db, "cash_balances").Select("coalesce(sum(balance), 0)")
}

// getBalanceAfter returns the balance just after the journal position (occurredAt, entryID).
func (s journalScope) getBalanceAfter(db *gorm.DB, occurredAt time.Time, entryID uuid.UUID) (money.Amount, error) {
	laterAmount := s.selectRows(db, "cash_entries").Select("coalesce(sum(amount), 0)").
		Where("(occurred_at, id) > (?, ?)", occurredAt, entryID)
	var balance money.Amount
	if err := db.Raw("SELECT (?) - (?)", s.selectBalance(db), laterAmount).Row().Scan(&balance); err != nil {
		return money.Amount{}, fmt.Errorf("read running balance: %w", err)
	}
	return balance, nil
}

// GetSummary returns the balances around a date range and the money that moved within it.
func GetSummary(db *gorm.DB, actor authz.Actor, params api.GetCashSummaryParams) (api.CashSummary, error) {
	if err := authz.CheckDateRange(params.StartDate.Time, params.EndDate.Time); err != nil {
		return api.CashSummary{}, err
	}
	store, err := actor.GetStore(params.Store)
	if err != nil {
		return api.CashSummary{}, err
	}
	scope := journalScope{storeID: store.ID, method: params.Method}
	startTime, endTime := store.GetDayStart(params.StartDate.Time), store.GetDayEnd(params.EndDate.Time)
	return database.ReadSnapshot(db, func(tx *gorm.DB) (summary api.CashSummary, err error) {
		// uuid.Nil sorts before every entry at endTime, which belongs to the next day.
		if summary.ClosingBalance, err = scope.getBalanceAfter(tx, endTime, uuid.Nil); err != nil {
			return api.CashSummary{}, err
		}
		err = scope.selectRows(tx, "cash_entries").
			Select("coalesce(sum(amount) FILTER (WHERE amount > 0), 0), coalesce(-sum(amount) FILTER (WHERE amount < 0), 0)").
			Where("occurred_at >= ? AND occurred_at < ?", startTime, endTime).Row().Scan(&summary.MoneyIn, &summary.MoneyOut)
		summary.OpeningBalance = summary.ClosingBalance.Sub(summary.MoneyIn).Add(summary.MoneyOut)
		return summary, err
	})
}

// GetDrawer returns the store's current balance for the method cash.
func GetDrawer(db *gorm.DB, actor authz.Actor, storeID uuid.UUID) (api.CashDrawer, error) {
	if _, err := actor.GetStore(storeID); err != nil {
		return api.CashDrawer{}, err
	}
	var drawer api.CashDrawer
	scope := journalScope{storeID: storeID, method: new(api.PaymentMethodCash)}
	err := scope.selectBalance(db).Row().Scan(&drawer.ExpectedCash)
	return drawer, err
}
