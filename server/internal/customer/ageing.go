package customer

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

type ageingRow struct {
	CustomerID   uuid.UUID
	DebtorCount  int
	RecentAmount money.Amount
	MiddleAmount money.Amount
	OldAmount    money.Amount
}

// GetAgeing splits a customer's balance by age, as of today.
func GetAgeing(db *gorm.DB, actor authz.Actor, customerID uuid.UUID) (api.DebtAgeing, error) {
	if _, err := GetCustomer(db, actor, customerID); err != nil {
		return api.DebtAgeing{}, err
	}
	ageingByCustomerID, err := loadAgeing(db, actor, database.UUIDArray{customerID}, getToday(actor))
	return ageingByCustomerID[customerID], err
}

// GetDebtSummary sums what all customers owe the business, as of today.
func GetDebtSummary(db *gorm.DB, actor authz.Actor) (api.DebtSummary, error) {
	var row ageingRow
	if err := selectAgeing(db, actor, getToday(actor), "count(DISTINCT customers.id) AS debtor_count").Scan(&row).Error; err != nil {
		return api.DebtSummary{}, fmt.Errorf("sum debts: %w", err)
	}
	return api.DebtSummary{
		Balance: row.RecentAmount.Add(row.MiddleAmount).Add(row.OldAmount), DebtorCount: row.DebtorCount, Ageing: toAgeingResponse(row),
	}, nil
}

// loadAgeing ages each customer's current debts as of date. A customer who owes nothing is absent.
func loadAgeing(db *gorm.DB, actor authz.Actor, customerIDs database.UUIDArray, date time.Time) (map[uuid.UUID]api.DebtAgeing, error) {
	var rows []ageingRow
	err := selectAgeing(db, actor, date, "customers.id AS customer_id").
		Where("customers.id = ANY(?)", customerIDs).Group("customers.id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("age debts: %w", err)
	}
	return lo.Associate(rows, func(row ageingRow) (uuid.UUID, api.DebtAgeing) { return row.CustomerID, toAgeingResponse(row) }), nil
}

// selectAgeing sums unpaid opening balances and open orders by their age in calendar days on date.
// firstColumn is constant SQL.
func selectAgeing(db *gorm.DB, actor authz.Actor, date time.Time, firstColumn string) *gorm.DB {
	store := actor.GetFirstStore()
	recentStart, middleStart := store.GetDayStart(date.AddDate(0, 0, -30)), store.GetDayStart(date.AddDate(0, 0, -60))
	return db.Table("customers").
		Select(firstColumn+`,
			coalesce(sum(amount) FILTER (WHERE owed_since >= ?), 0) AS recent_amount,
			coalesce(sum(amount) FILTER (WHERE owed_since < ? AND owed_since >= ?), 0) AS middle_amount,
			coalesce(sum(amount) FILTER (WHERE owed_since < ?), 0) AS old_amount`,
			recentStart, recentStart, middleStart, middleStart).
		Joins(`CROSS JOIN LATERAL (
			SELECT opening_balance - opening_balance_paid AS amount, opening_balance_at AS owed_since
			UNION ALL SELECT total - paid, sold_at FROM sales_orders WHERE customer_id = customers.id AND status = 'open'
		) AS debt`).
		Where("business_id = ? AND balance > 0", actor.BusinessID)
}

func toAgeingResponse(row ageingRow) api.DebtAgeing {
	return api.DebtAgeing{UpTo30Days: row.RecentAmount, From31To60Days: row.MiddleAmount, Over60Days: row.OldAmount}
}
