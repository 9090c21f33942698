package purchasing

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
)

const (
	recentSalesDayCount = 30
	maxLineQty          = 1_000_000
)

type restockProductRow struct {
	ID               uuid.UUID
	Code             string
	CodeKey          string
	Name             string
	LastSupplierID   *uuid.UUID
	LastSupplierName *string
}

type restockVariantRow struct {
	api.RestockVariant
	ProductID uuid.UUID
}

var restockKeyset = database.Keyset[restockProductRow]{
	Columns: []string{"products.code_key"},
	GetKey:  func(row restockProductRow) []any { return []any{row.CodeKey} },
}

// selectLowVariants selects the variants on sale whose stock is at or below their reorder point.
func selectLowVariants(db *gorm.DB, actor authz.Actor, storeID uuid.UUID) *gorm.DB {
	return db.Table("variants").
		Joins("JOIN products ON products.id = variants.product_id AND NOT products.archived").
		Joins("LEFT JOIN stock_levels AS level ON level.variant_id = variants.id AND level.store_id = ?", storeID).
		Where("variants.business_id = ? AND variants.reorder_point > 0 AND NOT variants.archived", actor.BusinessID).
		Where("coalesce(level.qty, 0) <= variants.reorder_point")
}

// CountRestockSuggestions counts what ListRestockSuggestions lists.
func CountRestockSuggestions(db *gorm.DB, actor authz.Actor, storeID uuid.UUID) (api.RestockCount, error) {
	var count api.RestockCount
	if _, err := actor.GetStore(storeID); err != nil {
		return count, err
	}
	err := selectLowVariants(db, actor, storeID).
		Select("count(DISTINCT variants.product_id) AS product_count, count(*) AS variant_count").Scan(&count).Error
	return count, err
}

// ListRestockSuggestions returns a page of products, each with its variants that need restocking.
func ListRestockSuggestions(db *gorm.DB, actor authz.Actor, params api.ListRestockSuggestionsParams) (api.RestockSuggestionList, error) {
	store, err := actor.GetStore(params.Store)
	if err != nil {
		return api.RestockSuggestionList{}, err
	}
	query := db.Table("products").
		Select("products.id, code, code_key, products.name, supplier.id AS last_supplier_id, supplier.name AS last_supplier_name").
		Joins(`LEFT JOIN LATERAL (
			SELECT suppliers.id, suppliers.name FROM purchase_lines AS line
			JOIN purchase_orders AS purchase ON purchase.id = line.po_id AND purchase.status <> 'cancelled'
			JOIN suppliers ON suppliers.id = purchase.supplier_id
			WHERE line.product_id = products.id ORDER BY purchase.created_at DESC LIMIT 1
		) AS supplier ON true`).
		Where("products.business_id = ?", actor.BusinessID).
		Where("products.id IN (?)", selectLowVariants(db, actor, store.ID).Select("variants.product_id"))
	products, nextCursor, err := database.ListPage(query, restockKeyset, params.Limit, params.Cursor)
	if err != nil {
		return api.RestockSuggestionList{}, err
	}
	productIDs := lo.Map(products, func(product restockProductRow, _ int) uuid.UUID { return product.ID })
	variantsByProductID, err := loadRestockVariants(db, actor, store, productIDs)
	items := lo.Map(products, func(product restockProductRow, _ int) api.RestockSuggestion {
		return api.RestockSuggestion{
			ProductID: product.ID, ProductCode: product.Code, ProductName: product.Name,
			LastSupplierID: product.LastSupplierID, LastSupplierName: product.LastSupplierName,
			Variants: lo.CoalesceSliceOrEmpty(variantsByProductID[product.ID]),
		}
	})
	return api.RestockSuggestionList{Items: items, NextCursor: nextCursor}, err
}

func loadRestockVariants(
	db *gorm.DB, actor authz.Actor, store authz.Store, productIDs database.UUIDArray,
) (map[uuid.UUID][]api.RestockVariant, error) {
	salesStart := store.GetRecentStart(actor.RequestTime, recentSalesDayCount)
	var rows []restockVariantRow
	err := selectLowVariants(db, actor, store.ID).
		Select(`variants.product_id, variants.id AS variant_id, color, size, reorder_point, coalesce(level.qty, 0) AS qty,
			greatest(sold.qty, 0) AS units_sold, coalesce(on_order.qty, 0) AS qty_on_order, coalesce(in_transit.qty, 0) AS qty_in_transit`).
		Joins(`LEFT JOIN (
			SELECT variant_id, -sum(delta) AS qty FROM stock_moves
			WHERE product_id = ANY(?) AND store_id = ? AND occurred_at >= ? AND reason IN ('sale', 'return', 'void')
			GROUP BY variant_id
		) AS sold ON sold.variant_id = variants.id`, productIDs, store.ID, salesStart).
		Joins(`LEFT JOIN (
			SELECT variant_id, sum(qty_ordered - qty_received) AS qty
			FROM purchase_lines JOIN purchase_orders ON purchase_orders.id = po_id
			WHERE store_id = ? AND status IN ('ordered', 'partial') GROUP BY variant_id
		) AS on_order ON on_order.variant_id = variants.id`, store.ID).
		Joins(`LEFT JOIN (
			SELECT variant_id, sum(qty) AS qty FROM transfer_lines JOIN transfers ON transfers.id = transfer_id
			WHERE to_store = ? AND status = 'sent' GROUP BY variant_id
		) AS in_transit ON in_transit.variant_id = variants.id`, store.ID).
		Where("variants.product_id = ANY(?)", productIDs).
		Order("array_position(products.colors, color), array_position(products.sizes, size)").
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load restock variants: %w", err)
	}
	return lo.GroupByMap(rows, func(row restockVariantRow) (uuid.UUID, api.RestockVariant) {
		row.SuggestedQty = calculateSuggestedQty(row.RestockVariant)
		return row.ProductID, row.RestockVariant
	}), nil
}

func calculateSuggestedQty(variant api.RestockVariant) int {
	targetQty := max(2*variant.ReorderPoint, variant.UnitsSold)
	return lo.Clamp(targetQty-variant.Qty-variant.QtyOnOrder-variant.QtyInTransit, 0, maxLineQty)
}
