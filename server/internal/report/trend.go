package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

const maxTrendPointCount = 400

// trendBucket is the time range of one point in one store.
type trendBucket struct {
	PointIndex int       `json:"point_index"`
	StoreID    uuid.UUID `json:"store_id"`
	StartTime  time.Time `json:"start_time"`
	EndTime    time.Time `json:"end_time"`
}

// GetSalesTrend returns net sales for each day or calendar month of a range.
func GetSalesTrend(db *gorm.DB, actor authz.Actor, params api.GetSalesTrendParams) (api.SalesTrend, error) {
	period, err := newPeriod(actor, params.Store, params.StartDate.Time, params.EndDate.Time)
	if err != nil {
		return api.SalesTrend{}, err
	}
	points, err := splitPeriod(period, lo.FromPtrOr(params.Interval, api.TrendIntervalDay))
	if err != nil {
		return api.SalesTrend{}, err
	}
	buckets := []trendBucket{}
	for index, point := range points {
		for _, store := range period.stores {
			startTime, endTime := store.GetDayStart(point.StartDate.Time), store.GetDayEnd(point.EndDate.Time)
			buckets = append(buckets, trendBucket{index, store.ID, startTime.UTC(), endTime.UTC()})
		}
	}

	var totals []struct {
		PointIndex int
		NetSales   money.Amount
	}
	err = db.Raw(`
		SELECT point_index, coalesce(sum(store_sales.amount), 0) AS net_sales
		FROM json_to_recordset(?) AS bucket (point_index integer, store_id uuid, start_time timestamptz, end_time timestamptz),
		LATERAL (
			SELECT sum(amount) AS amount FROM order_lines
			WHERE NOT voided AND store_id = bucket.store_id AND occurred_at >= start_time AND occurred_at < end_time
		) AS store_sales
		GROUP BY point_index`, database.JSON(buckets)).Scan(&totals).Error
	if err != nil {
		return api.SalesTrend{}, fmt.Errorf("sum sales trend: %w", err)
	}
	for _, total := range totals {
		points[total.PointIndex].NetSales = total.NetSales
	}
	return api.SalesTrend{Points: points}, nil
}

func splitPeriod(period period, interval api.TrendInterval) ([]api.TrendPoint, error) {
	var points []api.TrendPoint
	for startDate := period.startDate; !startDate.After(period.endDate); {
		if len(points) == maxTrendPointCount {
			return nil, apperror.InvalidField("end_date", "the range has more than %d intervals", maxTrendPointCount)
		}
		endDate := startDate
		if interval == api.TrendIntervalMonth {
			monthEnd := time.Date(startDate.Year(), startDate.Month()+1, 0, 0, 0, 0, 0, time.UTC)
			endDate = lo.Earliest(monthEnd, period.endDate)
		}
		points = append(points, api.TrendPoint{StartDate: types.Date{Time: startDate}, EndDate: types.Date{Time: endDate}})
		startDate = endDate.AddDate(0, 0, 1)
	}
	return points, nil
}
