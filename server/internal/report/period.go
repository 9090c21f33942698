// Package report aggregates sales, money and stock in SQL. It writes nothing.
package report

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sizerun.app/server/internal/authz"
)

// period is a range of calendar dates, both included, in the time zone of each of its stores.
type period struct {
	stores    []authz.Store
	startDate time.Time
	endDate   time.Time
}

// newPeriod covers the store storeID, or every accessible store when storeID is nil.
func newPeriod(actor authz.Actor, storeID *uuid.UUID, startDate, endDate time.Time) (period, error) {
	if err := authz.CheckDateRange(startDate, endDate); err != nil {
		return period{}, err
	}
	stores, err := actor.GetStores(storeID)
	return period{stores, startDate, endDate}, err
}

// buildCondition matches the rows of table whose store_id and timeColumn fall in the period.
// Stores that share a zone share one index range, which is the usual case.
func (p period) buildCondition(table, timeColumn string) clause.Expression {
	condition := gorm.Expr("false")
	for _, stores := range lo.PartitionBy(p.stores, func(store authz.Store) string { return store.Location.String() }) {
		column := clause.Column{Table: table, Name: timeColumn}
		condition = gorm.Expr("(? OR ? = ANY(?) AND ? >= ? AND ? < ?)", condition,
			clause.Column{Table: table, Name: "store_id"}, authz.ListStoreIDs(stores),
			column, stores[0].GetDayStart(p.startDate), column, stores[0].GetDayEnd(p.endDate))
	}
	return condition
}

// selectLines starts a query on the period's sold and returned lines. A voided order has none.
func (p period) selectLines(db *gorm.DB) *gorm.DB {
	return db.Table("order_lines").Where("NOT voided AND ?", p.buildCondition("order_lines", "occurred_at"))
}
