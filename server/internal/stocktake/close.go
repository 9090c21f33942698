package stocktake

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
)

const auditActionPosted = "stocktake_posted"

// PostStocktake moves the stock of each counted line by its difference. A repeat changes nothing.
func PostStocktake(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID) (api.Stocktake, error) {
	return closeStocktake(db, actor, stocktakeID, api.StocktakeStatusPosted, func(tx *gorm.DB, stocktake *lockedStocktake) error {
		if err := stocktake.store.RequireActive(); err != nil {
			return err
		}
		if err := lockCountedLevels(tx, stocktake); err != nil {
			return err
		}
		counts, err := closeLines(tx, stocktake)
		if err != nil {
			return err
		}
		if err := ledger.RecordStockCounts(tx, actor, stocktake.StoreID, stocktake.ID, counts); err != nil {
			return err
		}
		totals, err := sumLines(tx, stocktake.Stocktake)
		if err != nil {
			return err
		}
		stocktake.DifferenceCount = &totals.DifferenceCount
		return ledger.RecordAuditEntries(tx, actor, buildPostedAuditEntry(stocktake, totals))
	})
}

// CancelStocktake closes a stocktake and leaves the stock as it is. A repeat changes nothing.
func CancelStocktake(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID) (api.Stocktake, error) {
	return closeStocktake(db, actor, stocktakeID, api.StocktakeStatusCancelled, func(tx *gorm.DB, stocktake *lockedStocktake) error {
		return tx.Exec(`UPDATE stocktake_lines SET open_store_id = NULL WHERE stocktake_id = ?`, stocktake.ID).Error
	})
}

// closeStocktake runs apply and sets status, unless the stocktake has that status already.
func closeStocktake(
	db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID, status api.StocktakeStatus, apply func(*gorm.DB, *lockedStocktake) error,
) (api.Stocktake, error) {
	return changeStocktake(db, actor, stocktakeID, func(tx *gorm.DB, stocktake *lockedStocktake) error {
		if stocktake.Status == status {
			return nil
		}
		if err := stocktake.requireCounting(); err != nil {
			return err
		}
		stocktake.Status, stocktake.ClosedAt, stocktake.ClosedBy = status, &actor.RequestTime, &actor.MemberID
		return apply(tx, stocktake)
	})
}

// lockCountedLevels makes each concurrent sale either part of the expected stock or follow the post.
func lockCountedLevels(tx *gorm.DB, stocktake *lockedStocktake) error {
	var variantIDs database.UUIDArray
	err := tx.Raw(`SELECT array_agg(variant_id) FROM stocktake_lines WHERE stocktake_id = ? AND counted IS NOT NULL`, stocktake.ID).
		Row().Scan(&variantIDs)
	if err != nil {
		return fmt.Errorf("list counted variants: %w", err)
	}
	return ledger.LockStockLevels(tx, stocktake.StoreID, variantIDs)
}

// closeLines stores the expected stock and the cost on every line, and returns the counted lines.
func closeLines(tx *gorm.DB, stocktake *lockedStocktake) ([]ledger.StockCount, error) {
	var counts []ledger.StockCount
	err := tx.Raw(`
		WITH closed_line AS (
			UPDATE stocktake_lines AS line SET open_store_id = NULL, expected = `+expectedSQL+`, unit_cost = `+unitCostSQL+`
			WHERE stocktake_id = @stocktake
			RETURNING product_id, variant_id, expected, counted, counted_at
		)
		SELECT * FROM closed_line WHERE counted IS NOT NULL`, getQueryArguments(stocktake.Stocktake)).Scan(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("close stocktake lines: %w", err)
	}
	return counts, nil
}

func buildPostedAuditEntry(stocktake *lockedStocktake, totals lineTotals) ledger.AuditEntry {
	return ledger.AuditEntry{
		Action: auditActionPosted, StoreID: &stocktake.StoreID, RefType: api.DocumentTypeStocktake, RefID: stocktake.ID,
		Details: map[string]any{
			"stocktake_number": stocktake.Number, "difference_count": totals.DifferenceCount,
			"missing_qty": totals.MissingQty, "extra_qty": totals.ExtraQty,
		},
		CostDetails: map[string]any{"net_value": totals.NetValue},
	}
}
