package catalog

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

var stockLevelKeyset = database.Keyset[model.StockLevel]{
	Columns: []string{"variant_id"},
	GetKey:  func(level model.StockLevel) []any { return []any{level.VariantID} },
}

var stockMoveKeyset = database.Keyset[model.StockMove]{
	Columns: []string{"occurred_at", "id"}, IsDescending: true,
	GetKey: func(move model.StockMove) []any { return []any{move.OccurredAt, move.ID} },
}

// ListStockLevels returns a page of a store's levels.
func ListStockLevels(db *gorm.DB, actor authz.Actor, params api.ListStockLevelsParams) (api.StockLevelList, error) {
	if _, err := actor.GetStore(params.Store); err != nil {
		return api.StockLevelList{}, err
	}
	query := db.Where("store_id = ?", params.Store)
	if params.Product != nil {
		if _, err := takeProduct(db, actor, *params.Product); err != nil {
			return api.StockLevelList{}, err
		}
		query = query.Where("variant_id IN (SELECT id FROM variants WHERE product_id = ?)", params.Product)
	}
	levels, nextCursor, err := database.ListPage(query, stockLevelKeyset, params.Limit, params.Cursor)
	return api.StockLevelList{Items: lo.Map(levels, toStockLevelResponse), NextCursor: nextCursor}, err
}

const productStockSQL = `
	SELECT store_id, variant_id, sum(qty) AS qty, sum(in_transit_qty) AS in_transit_qty, sum(on_order_qty) AS on_order_qty
	FROM (
		SELECT store_id, variant_id, qty, 0, 0 FROM variants JOIN stock_levels ON variant_id = variants.id
		WHERE variants.product_id = @product_id
		UNION ALL
		SELECT to_store, variant_id, 0, qty, 0 FROM transfer_lines JOIN transfers ON transfers.id = transfer_id
		WHERE product_id = @product_id AND status = 'sent'
		UNION ALL
		SELECT store_id, variant_id, 0, 0, qty_ordered - qty_received FROM purchase_lines JOIN purchase_orders ON purchase_orders.id = po_id
		WHERE product_id = @product_id AND status IN ('ordered', 'partial')
	) AS quantity (store_id, variant_id, qty, in_transit_qty, on_order_qty)
	WHERE store_id = ANY(@store_ids)
	GROUP BY store_id, variant_id`

// GetProductStock returns what each accessible store holds and expects of a product.
func GetProductStock(db *gorm.DB, actor authz.Actor, productID uuid.UUID) (api.ProductStock, error) {
	if _, err := takeProduct(db, actor, productID); err != nil {
		return api.ProductStock{}, err
	}
	items := []api.VariantStock{}
	arguments := map[string]any{"product_id": productID, "store_ids": database.UUIDArray(actor.StoreIDs)}
	err := db.Raw(productStockSQL, arguments).Scan(&items).Error
	return api.ProductStock{Items: items}, err
}

// ListStockMoves returns a page of a store's moves, newest first.
func ListStockMoves(db *gorm.DB, actor authz.Actor, params api.ListStockMovesParams) (api.StockMoveList, error) {
	query, err := selectStockMoves(db, actor, params.Store, params.Product, params.Variant)
	if err != nil {
		return api.StockMoveList{}, err
	}
	moves, nextCursor, err := database.ListPage(query, stockMoveKeyset, params.Limit, params.Cursor)
	return api.StockMoveList{Items: lo.Map(moves, toStockMoveResponse), NextCursor: nextCursor}, err
}

// selectStockMoves checks access and returns a reusable query. A nil ID does not filter.
func selectStockMoves(db *gorm.DB, actor authz.Actor, storeID uuid.UUID, productID, variantID *uuid.UUID) (*gorm.DB, error) {
	if _, err := actor.GetStore(storeID); err != nil {
		return nil, err
	}
	query := db.Table("stock_moves").Where("store_id = ?", storeID)
	if productID != nil {
		if _, err := takeProduct(db, actor, *productID); err != nil {
			return nil, err
		}
		query = query.Where("product_id = ?", productID)
	}
	if variantID != nil {
		variants, err := ledger.LoadVariants(db, actor, database.UUIDArray{*variantID})
		if err != nil {
			return nil, err
		}
		// The index on stock_moves starts with product_id.
		query = query.Where("product_id = ? AND variant_id = ?", variants[*variantID].ProductID, variantID)
	}
	return query.Session(&gorm.Session{}), nil
}

func toStockLevelResponse(level model.StockLevel, _ int) api.StockLevel {
	return api.StockLevel{VariantID: level.VariantID, ProductID: level.ProductID, Qty: level.Qty}
}

func toStockMoveResponse(move model.StockMove, _ int) api.StockMove {
	return api.StockMove{
		ID: move.ID, StoreID: move.StoreID, ProductID: move.ProductID, VariantID: move.VariantID, Delta: move.Delta,
		Reason: move.Reason, RefType: move.RefType, RefID: move.RefID, Note: move.Note,
		OccurredAt: move.OccurredAt, CreatedAt: move.CreatedAt, CreatedBy: move.CreatedBy,
	}
}
