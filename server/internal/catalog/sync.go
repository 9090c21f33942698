package catalog

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

var (
	productChangeSource    = database.ChangeSource{Table: "products", IDColumn: "id", ScopeColumn: "business_id", PageSize: 250}
	stockLevelChangeSource = database.ChangeSource{Table: "stock_levels", IDColumn: "variant_id", ScopeColumn: "store_id", PageSize: 5000}
)

// ListProductChanges returns the products that changed since cursor. Costs are left out for every
// member, so that no device stores one.
func ListProductChanges(db *gorm.DB, actor authz.Actor, cursor *string) (api.ProductChanges, error) {
	changes, err := database.ReadChanges(db, productChangeSource, actor.BusinessID, cursor)
	if err != nil {
		return api.ProductChanges{}, err
	}
	var products []model.Product
	if err := db.Where("id = ANY(?)", changes.ChangedIDs).Find(&products).Error; err != nil {
		return api.ProductChanges{}, fmt.Errorf("load changed products: %w", err)
	}
	items, err := buildProductResponses(db, actor, products)
	for index := range items {
		items[index].Cost = nil
	}
	return api.ProductChanges{
		Items: items, DeletedIDs: changes.DeletedIDs,
		NextCursor: changes.NextCursor, HasMore: changes.HasMore, IsReset: changes.IsReset,
	}, err
}

// ListStockLevelChanges returns a store's levels that changed since the cursor.
func ListStockLevelChanges(db *gorm.DB, actor authz.Actor, params api.ListStockLevelChangesParams) (api.StockLevelChanges, error) {
	if _, err := actor.GetStore(params.Store); err != nil {
		return api.StockLevelChanges{}, err
	}
	changes, err := database.ReadChanges(db, stockLevelChangeSource, params.Store, params.Cursor)
	if err != nil {
		return api.StockLevelChanges{}, err
	}
	var levels []model.StockLevel
	err = db.Where("store_id = ? AND variant_id = ANY(?)", params.Store, changes.ChangedIDs).Find(&levels).Error
	return api.StockLevelChanges{
		Items: lo.Map(levels, toStockLevelResponse), DeletedIDs: changes.DeletedIDs,
		NextCursor: changes.NextCursor, HasMore: changes.HasMore, IsReset: changes.IsReset,
	}, err
}
