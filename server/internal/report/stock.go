package report

import (
	"fmt"

	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// One statement, so that a transfer sent meanwhile is counted exactly once.
const stockValueSQL = `
	WITH product_stock AS (
		SELECT product_id, sum(qty) FILTER (WHERE qty > 0) AS qty, count(*) FILTER (WHERE qty < 0) AS negative_count
		FROM stock_levels WHERE store_id = ANY(@stores) GROUP BY product_id
	), on_hand AS (
		SELECT coalesce(sum(qty), 0) AS unit_count, coalesce(sum(qty * cost), 0) AS value, coalesce(sum(negative_count), 0)
		FROM product_stock JOIN products ON products.id = product_id WHERE business_id = @business
	), in_transit AS (
		SELECT coalesce(sum(qty), 0) AS unit_count, coalesce(sum(qty * cost), 0) AS value
		FROM transfers JOIN transfer_lines ON transfer_id = transfers.id JOIN products ON products.id = product_id
		WHERE transfers.business_id = @business AND status = 'sent' AND (from_store = ANY(@stores) OR to_store = ANY(@stores))
	)
	SELECT *, ARRAY(SELECT product_id FROM product_stock WHERE qty > 0 ORDER BY qty DESC, product_id LIMIT 4)
	FROM on_hand, in_transit`

// GetStockValue returns positive stock and its value at cost. Stock in transit is in no store, so
// it counts in the totals only for the whole business.
func GetStockValue(db *gorm.DB, actor authz.Actor, params api.GetStockValueParams) (api.StockValueReport, error) {
	storeIDs, err := actor.GetStoreIDs(params.Store)
	if err != nil {
		return api.StockValueReport{}, err
	}
	var report api.StockValueReport
	var value, inTransitValue money.Amount
	err = db.Raw(stockValueSQL, map[string]any{"stores": storeIDs, "business": actor.BusinessID}).Row().
		Scan(&report.UnitCount, &value, &report.NegativeVariantCount, &report.InTransitUnitCount, &inTransitValue,
			(*database.UUIDArray)(&report.MostStockedProductIDs))
	if err != nil {
		return api.StockValueReport{}, fmt.Errorf("sum stock value: %w", err)
	}
	if params.Store == nil {
		report.UnitCount += report.InTransitUnitCount
		value = value.Add(inTransitValue)
	}
	report.StockValue, report.InTransitValue = actor.FilterCost(value), actor.FilterCost(inTransitValue)
	return report, nil
}

var negativeStockKeyset = database.Keyset[api.NegativeStock]{
	Columns: []string{"qty", "variant_id", "store_id"},
	GetKey:  func(item api.NegativeStock) []any { return []any{item.Qty, item.VariantID, item.StoreID} },
}

// ListNegativeStock lists the levels below zero, which the stock value leaves out.
func ListNegativeStock(db *gorm.DB, actor authz.Actor, params api.ListNegativeStockParams) (api.NegativeStockList, error) {
	storeIDs, err := actor.GetStoreIDs(params.Store)
	if err != nil {
		return api.NegativeStockList{}, err
	}
	query := db.Table("stock_levels").Select("store_id, products.id AS product_id, variant_id, code, name, color, size, qty").
		Joins("JOIN variants ON variants.id = variant_id JOIN products ON products.id = variants.product_id").
		Where("store_id = ANY(?) AND qty < 0", storeIDs)
	items, nextCursor, err := database.ListPage(query, negativeStockKeyset, params.Limit, params.Cursor)
	return api.NegativeStockList{Items: items, NextCursor: nextCursor}, err
}

var slowStockKeyset = database.Keyset[api.SlowStock]{
	Columns:      []string{"qty", "product_id"},
	IsDescending: true,
	GetKey:       func(item api.SlowStock) []any { return []any{item.Qty, item.ProductID} },
}

// ListSlowStock lists the products that are in stock and had no sale in the last DayCount days.
func ListSlowStock(db *gorm.DB, actor authz.Actor, params api.ListSlowStockParams) (api.SlowStockList, error) {
	storeIDs, err := actor.GetStoreIDs(params.Store)
	if err != nil {
		return api.SlowStockList{}, err
	}
	stock := db.Table("stock_levels").Select("product_id, sum(qty) AS qty").
		Where("store_id = ANY(?) AND qty > 0", storeIDs).Group("product_id")
	selectSales := func(columns string) *gorm.DB {
		return db.Table("order_lines").Select(columns).
			Where("product_id = stock.product_id AND store_id = ANY(?) AND qty > 0 AND NOT voided", storeIDs)
	}
	query := db.Table("(?) AS stock", stock).
		Select("product_id, code, name, qty, qty * cost AS stock_value, (?) AS last_sold_at", selectSales("max(occurred_at)")).
		Joins("JOIN products ON products.id = product_id AND business_id = ?", actor.BusinessID).
		Where("NOT EXISTS (?)", selectSales("1").Where("occurred_at >= ?", actor.RequestTime.AddDate(0, 0, -params.DayCount)))

	items, nextCursor, err := database.ListPage(query, slowStockKeyset, params.Limit, params.Cursor)
	for index, item := range items {
		items[index].StockValue = actor.FilterCost(*item.StockValue)
	}
	return api.SlowStockList{Items: items, NextCursor: nextCursor}, err
}
