package report

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

var bestSellerKeyset = database.Keyset[api.BestSeller]{
	Columns:      []string{"units_sold", "revenue", "product_id"},
	IsDescending: true,
	GetKey:       func(item api.BestSeller) []any { return []any{item.UnitsSold, item.Revenue, item.ProductID} },
}

// ListBestSellers ranks products by units sold net of returns, with revenue breaking ties.
func ListBestSellers(db *gorm.DB, actor authz.Actor, params api.ListBestSellersParams) (api.BestSellerList, error) {
	period, err := newPeriod(actor, params.Store, params.StartDate.Time, params.EndDate.Time)
	if err != nil {
		return api.BestSellerList{}, err
	}
	totals := period.selectLines(db).Select("product_id, sum(qty) AS units_sold, sum(amount) AS revenue").
		Group("product_id").Having("sum(qty) > 0")
	items, nextCursor, err := database.ListPage(db.Table("(?) AS totals", totals).Select("*"), bestSellerKeyset, params.Limit, params.Cursor)
	if err != nil {
		return api.BestSellerList{}, err
	}

	var products []model.Product
	productIDs := database.UUIDArray(lo.Map(items, func(item api.BestSeller, _ int) uuid.UUID { return item.ProductID }))
	if err := db.Select("id, code, name").Where("id = ANY(?)", productIDs).Find(&products).Error; err != nil {
		return api.BestSellerList{}, fmt.Errorf("load best-selling products: %w", err)
	}
	productsByID := lo.KeyBy(products, func(product model.Product) uuid.UUID { return product.ID })
	for index, item := range items {
		items[index].Code, items[index].Name = productsByID[item.ProductID].Code, productsByID[item.ProductID].Name
	}
	return api.BestSellerList{Items: items, NextCursor: nextCursor}, nil
}

// GetVariantSales returns one product's units and revenue for each variant, net of returns.
func GetVariantSales(db *gorm.DB, actor authz.Actor, params api.GetVariantSalesParams) (api.VariantSalesReport, error) {
	period, err := newPeriod(actor, params.Store, params.StartDate.Time, params.EndDate.Time)
	if err != nil {
		return api.VariantSalesReport{}, err
	}
	if _, err := database.TakeBusinessRow[model.Product](db.Select("id"), actor.BusinessID, "product", params.Product); err != nil {
		return api.VariantSalesReport{}, err
	}
	variants := []api.VariantSales{}
	err = period.selectLines(db).Select("variant_id, color, size, sum(qty) AS units_sold, sum(amount) AS revenue").
		Joins("JOIN variants ON variants.id = variant_id").Where("order_lines.product_id = ?", params.Product).
		Group("variant_id, color, size").Order("variant_id").Find(&variants).Error
	if err != nil {
		return api.VariantSalesReport{}, fmt.Errorf("sum variant sales: %w", err)
	}
	return api.VariantSalesReport{Variants: variants}, nil
}
