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
