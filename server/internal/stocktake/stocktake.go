// Package stocktake counts a store's stock while it keeps trading.
package stocktake

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

type stocktakeRow struct {
	model.Stocktake
	StartedByName string
	ClosedByName  *string
}

var stocktakeKeyset = database.Keyset[stocktakeRow]{
	Columns: []string{"started_at", "id"}, IsDescending: true,
	GetKey: func(row stocktakeRow) []any { return []any{row.StartedAt, row.ID} },
}

func selectStocktakes(db *gorm.DB) *gorm.DB {
	return db.Table("stocktakes").Select("stocktakes.*",
		database.SelectMemberName("started_by", "started_by_name"), database.SelectMemberName("closed_by", "closed_by_name"))
}

func toStocktakeResponse(row stocktakeRow, _ int) api.Stocktake {
	return api.Stocktake{
		ID: row.ID, StoreID: row.StoreID, Number: row.Number, Status: row.Status, Category: row.Category,
		Scope:        lo.Ternary(row.Category == nil, api.StocktakeScopeAll, api.StocktakeScopeCategory),
		VariantCount: row.VariantCount, CountedCount: row.CountedCount, DifferenceCount: row.DifferenceCount,
		StartedAt: row.StartedAt, StartedByName: row.StartedByName, ClosedAt: row.ClosedAt, ClosedByName: row.ClosedByName,
	}
}

// ListStocktakes returns a page of the stocktakes of one store or every accessible one, newest first.
func ListStocktakes(db *gorm.DB, actor authz.Actor, params api.ListStocktakesParams) (api.StocktakeList, error) {
	storeIDs, err := actor.GetStoreIDs(params.Store)
	if err != nil {
		return api.StocktakeList{}, err
	}
	query := selectStocktakes(db).Where("store_id = ANY(?)", storeIDs)
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	rows, nextCursor, err := database.ListPage(query, stocktakeKeyset, params.Limit, params.Cursor)
	return api.StocktakeList{Items: lo.Map(rows, toStocktakeResponse), NextCursor: nextCursor}, err
}

// GetStocktake returns a stocktake and its progress.
func GetStocktake(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID) (api.Stocktake, error) {
	row, _, err := loadStocktake(db, actor, stocktakeID)
	return toStocktakeResponse(row, 0), err
}

// loadStocktake returns 404 for a stocktake of another business, and 403 without access to its store.
func loadStocktake(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID) (stocktakeRow, authz.Store, error) {
	query := selectStocktakes(db).
		Where("id = ? AND store_id IN (SELECT id FROM stores WHERE business_id = ?)", stocktakeID, actor.BusinessID)
	row, err := database.TakeRow[stocktakeRow](query, "stocktake", stocktakeID)
	if err != nil {
		return stocktakeRow{}, authz.Store{}, err
	}
	store, err := actor.GetStore(row.StoreID)
	return row, store, err
}

// lockedStocktake is a stocktake that the current transaction may change, together with its lines.
type lockedStocktake struct {
	model.Stocktake
	store authz.Store
}

// changeStocktake locks a stocktake, lets change modify it, saves it and returns the result.
func changeStocktake(
	db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID, change func(*gorm.DB, *lockedStocktake) error,
) (api.Stocktake, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		row, store, err := loadStocktake(tx.Clauses(database.ForUpdate), actor, stocktakeID)
		if err != nil {
			return err
		}
		stocktake := &lockedStocktake{Stocktake: row.Stocktake, store: store}
		if err := change(tx, stocktake); err != nil {
			return err
		}
		return stocktake.save(tx)
	})
	if err != nil {
		return api.Stocktake{}, fmt.Errorf("change stocktake: %w", err)
	}
	return GetStocktake(db, actor, stocktakeID)
}

// save stores s with the progress of its lines.
func (s *lockedStocktake) save(tx *gorm.DB) error {
	err := tx.Raw(`SELECT count(*), count(counted) FROM stocktake_lines WHERE stocktake_id = ?`, s.ID).
		Row().Scan(&s.VariantCount, &s.CountedCount)
	if err != nil {
		return fmt.Errorf("count stocktake lines: %w", err)
	}
	return tx.Select("status", "variant_count", "counted_count", "difference_count", "closed_at", "closed_by").
		Updates(&s.Stocktake).Error
}

func (s *lockedStocktake) requireCounting() error {
	if s.Status != api.StocktakeStatusCounting {
		return apperror.InvalidState("stocktake %s has status %s; expected %s", s.ID, s.Status, api.StocktakeStatusCounting)
	}
	return nil
}
