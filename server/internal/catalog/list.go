package catalog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

const recentSalesDayCount = 7

type listedProduct struct {
	model.Product
	StockQty  int
	UnitsSold int
}

var productKeysets = map[api.ProductSort]database.Keyset[listedProduct]{
	api.ProductSortNewest: {
		Columns: []string{"created_at", "id"}, IsDescending: true,
		GetKey: func(product listedProduct) []any { return []any{product.CreatedAt, product.ID} },
	},
	api.ProductSortStock: {
		Columns: []string{"stock_qty", "id"}, IsDescending: true,
		GetKey: func(product listedProduct) []any { return []any{product.StockQty, product.ID} },
	},
	api.ProductSortSales: {
		Columns: []string{"units_sold", "id"}, IsDescending: true,
		GetKey: func(product listedProduct) []any { return []any{product.UnitsSold, product.ID} },
	},
}

// Each figure has a subquery, which PostgreSQL evaluates only for the rows of the page, and a join
// for a list that is sorted or filtered by it and so needs it for every product.
const (
	recentLines = `unnest(CAST(@stores AS uuid[]), CAST(@starts AS timestamptz[])) AS period (store_id, start_time)
		JOIN order_lines AS line ON line.store_id = period.store_id AND occurred_at >= start_time AND NOT voided`
	unitsSoldSubquery = `(SELECT sum(qty) FROM ` + recentLines + ` WHERE line.product_id = products.id)`
	unitsSoldJoin     = `LEFT JOIN (SELECT product_id, sum(qty) AS qty FROM ` + recentLines + ` GROUP BY 1)
		AS sold ON sold.product_id = products.id`
	stockQtySubquery = `(SELECT sum(qty) FROM variants JOIN stock_levels ON variant_id = variants.id
		WHERE variants.product_id = products.id AND store_id = ANY(@stores))`
	stockQtyJoin = `LEFT JOIN (SELECT product_id, sum(qty) AS qty FROM stock_levels WHERE store_id = ANY(@stores) GROUP BY 1)
		AS stock ON stock.product_id = products.id`
)

// A product is low when its stock is at or below the sum of its reorder points, if that is above 0.
const lowStockCondition = `stock_qty <=
	(SELECT nullif(sum(reorder_point), 0) FROM variants WHERE product_id = products.id AND NOT variants.archived)`

// ListProducts returns a page of products, with the stock and recent sales of one store or of all
// accessible stores.
func ListProducts(db *gorm.DB, actor authz.Actor, params api.ListProductsParams) (api.ProductList, error) {
	query, err := selectListedProducts(db, actor, params)
	if err != nil {
		return api.ProductList{}, err
	}
	keyset := productKeysets[lo.FromPtrOr(params.Sort, api.ProductSortNewest)]
	rows, nextCursor, err := database.ListPage(query, keyset, params.Limit, params.Cursor)
	if err != nil {
		return api.ProductList{}, err
	}
	items, err := buildProductResponses(db, actor, lo.Map(rows, func(row listedProduct, _ int) model.Product { return row.Product }))
	for index := range items {
		items[index].StockQty, items[index].UnitsSold = &rows[index].StockQty, &rows[index].UnitsSold
	}
	return api.ProductList{Items: items, NextCursor: nextCursor}, err
}

func selectListedProducts(db *gorm.DB, actor authz.Actor, params api.ListProductsParams) (*gorm.DB, error) {
	stores, err := actor.GetStores(params.Store)
	if err != nil {
		return nil, err
	}
	storeIDs := authz.ListStoreIDs(stores)
	startTimes := pq.StringArray(lo.Map(stores, func(store authz.Store, _ int) string {
		return store.GetRecentStart(actor.RequestTime, recentSalesDayCount).Format(time.RFC3339)
	}))
	stockQty, unitsSold, joins := stockQtySubquery, unitsSoldSubquery, ""
	if lo.FromPtr(params.Sort) == api.ProductSortStock || lo.FromPtr(params.LowStock) {
		stockQty, joins = "stock.qty", stockQtyJoin
	}
	if lo.FromPtr(params.Sort) == api.ProductSortSales {
		unitsSold, joins = "sold.qty", joins+" "+unitsSoldJoin
	}
	products := db.Raw(fmt.Sprintf("SELECT products.*, coalesce(%s, 0) AS stock_qty, coalesce(%s, 0) AS units_sold FROM products %s",
		stockQty, unitsSold, joins), map[string]any{"stores": storeIDs, "starts": startTimes})
	query := db.Table("(?) AS products", products).
		Where("business_id = ? AND archived = ?", actor.BusinessID, lo.FromPtr(params.Archived))

	if params.Category != nil {
		query = query.Where("category = ?", text.Normalize(*params.Category))
	}
	if lo.FromPtr(params.LowStock) {
		query = query.Where(lowStockCondition)
	}
	if search := lo.FromPtr(params.Search); search != "" {
		productIDs, err := findProductIDsByBarcode(db, actor, search)
		if err != nil {
			return nil, fmt.Errorf("find barcode: %w", err)
		}
		query = query.Where("(search_text LIKE ? OR id = ANY(?))", text.BuildSearchPattern(search), database.UUIDArray(productIDs))
	}
	return query, nil
}

// ListProductSales returns a store's recent sales of every product that had any, net of returns.
func ListProductSales(db *gorm.DB, actor authz.Actor, storeID uuid.UUID) (api.ProductSalesList, error) {
	store, err := actor.GetStore(storeID)
	if err != nil {
		return api.ProductSalesList{}, err
	}
	items := []api.ProductSales{}
	err = db.Raw(`SELECT product_id, sum(qty) AS units_sold FROM order_lines
		WHERE store_id = ? AND occurred_at >= ? AND NOT voided GROUP BY product_id`,
		storeID, store.GetRecentStart(actor.RequestTime, recentSalesDayCount)).Scan(&items).Error
	return api.ProductSalesList{Items: items}, err
}
