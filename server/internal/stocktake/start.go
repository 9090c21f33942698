package stocktake

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// StartStocktake opens a stocktake with a blank line for each variant in its scope, and reports
// whether this request created it.
func StartStocktake(db *gorm.DB, actor authz.Actor, request api.StartStocktakeRequest) (api.Stocktake, bool, error) {
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.Stocktake{}, false, err
	}
	stocktake := &lockedStocktake{store: store, Stocktake: model.Stocktake{
		ID: database.NewID(), StoreID: store.ID, Category: lo.EmptyableToPtr(text.Normalize(lo.FromPtr(request.Category))),
		Status: api.StocktakeStatusCounting, StartedAt: actor.RequestTime, StartedBy: actor.MemberID,
	}}

	key := actor.BuildIdempotencyKey(request.ClientUUID, "start_stocktake")
	stocktakeID, isCreated, err := database.RunOnce(db, key, stocktake.ID, func(tx *gorm.DB) error {
		return insertStocktake(tx, actor, stocktake)
	})
	if err != nil {
		return api.Stocktake{}, false, fmt.Errorf("start stocktake: %w", err)
	}
	response, err := GetStocktake(db, actor, stocktakeID)
	return response, isCreated, err
}

func insertStocktake(tx *gorm.DB, actor authz.Actor, stocktake *lockedStocktake) error {
	if err := stocktake.store.RequireActive(); err != nil {
		return err
	}
	// The counter's lock makes concurrent starts check for an overlap one after the other.
	number, err := database.TakeDocumentNumber(tx, actor.BusinessID, actor.BusinessID, api.DocumentTypeStocktake)
	if err != nil {
		return err
	}
	stocktake.Number = fmt.Sprintf("ST-%03d", number)
	if err := checkScopeOverlap(tx, stocktake); err != nil {
		return err
	}
	if err := tx.Create(&stocktake.Stocktake).Error; err != nil {
		return err
	}

	// An archived variant is worth counting only while the store has stock of it on record.
	variants := selectVariantsInScope(tx, actor, stocktake).Where(`(NOT (variants.archived OR products.archived) OR
		(SELECT qty FROM stock_levels WHERE variant_id = variants.id AND store_id = ?) <> 0)`, stocktake.StoreID)
	err = tx.Exec(insertLinesSQL+" ?", variants).Error
	if database.IsConstraintViolation(err, "stocktake_lines_open_key") {
		return apperror.InvalidState("a variant that has changed category is in another open stocktake")
	}
	if err != nil {
		return err
	}
	return stocktake.save(tx)
}

func checkScopeOverlap(tx *gorm.DB, stocktake *lockedStocktake) error {
	query := tx.Model(&model.Stocktake{}).Where("store_id = ? AND status = ?", stocktake.StoreID, api.StocktakeStatusCounting)
	if stocktake.Category != nil {
		query = query.Where("(category IS NULL OR category = ?)", *stocktake.Category)
	}
	var openNumbers []string
	if err := query.Pluck("number", &openNumbers).Error; err != nil {
		return err
	}
	if len(openNumbers) > 0 {
		return apperror.InvalidState("open stocktake %s covers some of the same variants", openNumbers[0])
	}
	return nil
}

const insertLinesSQL = `INSERT INTO stocktake_lines (stocktake_id, open_store_id, variant_id, product_id, line_index)`

// selectVariantsInScope selects the columns of insertLinesSQL, with indexes after the existing lines.
func selectVariantsInScope(tx *gorm.DB, actor authz.Actor, stocktake *lockedStocktake) *gorm.DB {
	query := tx.Table("variants").Joins("JOIN products ON products.id = variants.product_id").
		Where("products.business_id = ?", actor.BusinessID).
		Select(`CAST(? AS uuid), CAST(? AS uuid), variants.id, products.id,
			(SELECT coalesce(max(line_index), 0) FROM stocktake_lines WHERE stocktake_id = ?) +
			row_number() OVER (ORDER BY code_key, array_position(colors, color), array_position(sizes, size))`,
			stocktake.ID, stocktake.StoreID, stocktake.ID)
	if stocktake.Category != nil {
		query = query.Where("products.category = ?", *stocktake.Category)
	}
	return query
}
