package sales

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// storeDay is the time range of one date in one store. It is not left to AT TIME ZONE, because
// PostgreSQL reads some zone names differently and lacks others.
type storeDay struct {
	Date      types.Date `json:"date"`
	StoreID   uuid.UUID  `json:"day_store_id"`
	StartTime time.Time  `json:"start_time"`
	EndTime   time.Time  `json:"end_time"`
}

type dayTotalRow struct {
	Date       time.Time
	OrderCount int
	Total      money.Amount
}

// sumOrdersByDate totals the whole of each date that page touches, leaving out voided orders.
func sumOrdersByDate(db, matchingOrders *gorm.DB, stores []authz.Store, page []api.OrderSummary) ([]api.OrderDayTotal, error) {
	if len(page) == 0 {
		return []api.OrderDayTotal{}, nil
	}
	dates := lo.UniqMap(page, func(order api.OrderSummary, _ int) time.Time { return order.SoldDate.Time })
	days := lo.CrossJoinBy2(dates, stores, func(date time.Time, store authz.Store) storeDay {
		return storeDay{types.Date{Time: date}, store.ID, store.GetDayStart(date).UTC(), store.GetDayEnd(date).UTC()}
	})
	startDate, endDate := types.Date{Time: lo.Earliest(dates...)}, types.Date{Time: lo.Latest(dates...)}
	var rows []dayTotalRow
	err := matchingOrders.Select("date, count(*) AS order_count, sum(total) AS total").
		Joins(`JOIN json_to_recordset(?) AS day (date date, day_store_id uuid, start_time timestamptz, end_time timestamptz)
			ON store_id = day_store_id AND sold_at >= start_time AND sold_at < end_time`, database.JSON(days)).
		Where(matchStoresAndDates(db, stores, &startDate, &endDate)).Where("voided_at IS NULL").
		Group("date").Order("date DESC").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum orders by date: %w", err)
	}
	return lo.Map(rows, func(row dayTotalRow, _ int) api.OrderDayTotal {
		return api.OrderDayTotal{Date: types.Date{Time: row.Date}, OrderCount: row.OrderCount, Total: row.Total}
	}), nil
}
