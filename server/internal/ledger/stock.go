package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

// StockChange is the effect of one document on the stock of one store.
type StockChange struct {
	Store  authz.Store
	Source Source
	Reason api.StockMoveReason
	Note   string
	Lines  []StockLine
}

// StockLine changes one variant, which the caller has checked to be the business's.
type StockLine struct {
	// LineID names the request's line in an insufficient_stock refusal.
	LineID    uuid.UUID
	ProductID uuid.UUID
	VariantID uuid.UUID
	Delta     int
	// OccurredAt overrides the source's time when it is not zero.
	OccurredAt time.Time
}

// RecordStockMoves appends a move for each line whose delta is not 0, and updates the stock levels.
// Unless the store allows negative stock, it returns insufficient_stock with every line that
// takes a variant below zero; the caller's transaction must then roll back.
func RecordStockMoves(tx *gorm.DB, actor authz.Actor, change StockChange) error {
	change.Lines = lo.Filter(change.Lines, func(line StockLine, _ int) bool { return line.Delta != 0 })
	levels, err := appendStockMoves(tx, actor, change)
	if err != nil {
		return err
	}

	// A sale that precedes a posted count is already reflected in that count, so it is offset.
	countedLines, uncountedLines := lo.FilterReject(change.Lines, func(line StockLine, _ int) bool {
		countedAt := levels[line.VariantID].CountedAt
		return change.Reason == api.StockMoveReasonSale && countedAt != nil && change.Source.OccurredAt.Before(*countedAt)
	})
	for index := range countedLines {
		countedLines[index].Delta *= -1
	}
	offset := StockChange{Store: change.Store, Source: change.Source, Reason: api.StockMoveReasonStocktake, Lines: countedLines}
	if _, err := appendStockMoves(tx, actor, offset); err != nil {
		return err
	}

	if change.Store.AllowNegativeStock {
		return nil
	}
	return checkStockLevels(uncountedLines, levels)
}

type stockMoveRecord struct {
	ID         uuid.UUID `json:"id"`
	ProductID  uuid.UUID `json:"product_id"`
	VariantID  uuid.UUID `json:"variant_id"`
	Delta      int       `json:"delta"`
	OccurredAt time.Time `json:"occurred_at"`
}

// The upsert creates missing levels and locks all of them in variant_id order.
const appendStockMovesSQL = `
	WITH move AS (
		INSERT INTO stock_moves (id, product_id, variant_id, delta, occurred_at,
			store_id, reason, ref_type, ref_id, note, created_at, created_by)
		SELECT id, product_id, variant_id, delta, occurred_at, ?, ?, ?, ?, ?, ?, ?
		FROM json_to_recordset(?) AS line (id uuid, product_id uuid, variant_id uuid, delta integer, occurred_at timestamptz)
		RETURNING variant_id, store_id, product_id, delta
	)
	INSERT INTO stock_levels AS level (variant_id, store_id, product_id, qty)
	SELECT variant_id, store_id, product_id, sum(delta) FROM move GROUP BY 1, 2, 3 ORDER BY 1
	ON CONFLICT (variant_id, store_id) DO UPDATE SET qty = level.qty + excluded.qty, change_xid = excluded.change_xid
	RETURNING variant_id, qty, counted_at`

// appendStockMoves returns the new level of each variant.
func appendStockMoves(tx *gorm.DB, actor authz.Actor, change StockChange) (map[uuid.UUID]model.StockLevel, error) {
	var levels []model.StockLevel
	if len(change.Lines) > 0 {
		records := lo.Map(change.Lines, func(line StockLine, _ int) stockMoveRecord {
			return stockMoveRecord{
				ID: database.NewID(), ProductID: line.ProductID, VariantID: line.VariantID, Delta: line.Delta,
				OccurredAt: lo.CoalesceOrEmpty(line.OccurredAt, change.Source.OccurredAt),
			}
		})
		err := tx.Raw(appendStockMovesSQL, change.Store.ID, change.Reason, change.Source.Type, change.Source.ID,
			change.Note, actor.RequestTime, actor.MemberID, database.JSON(records)).Find(&levels).Error
		if err != nil {
			return nil, fmt.Errorf("append stock moves: %w", err)
		}
	}
	return lo.KeyBy(levels, func(level model.StockLevel) uuid.UUID { return level.VariantID }), nil
}

func checkStockLevels(lines []StockLine, newLevels map[uuid.UUID]model.StockLevel) error {
	deltaByVariantID := map[uuid.UUID]int{}
	for _, line := range lines {
		deltaByVariantID[line.VariantID] += line.Delta
	}
	var details []api.ErrorDetail
	for _, line := range lines {
		newQty, delta := newLevels[line.VariantID].Qty, deltaByVariantID[line.VariantID]
		if newQty < 0 && delta < 0 && line.Delta < 0 {
			details = append(details, api.ErrorDetail{LineID: &line.LineID, AvailableQty: new(max(newQty-delta, 0))})
		}
	}
	if len(details) == 0 {
		return nil
	}
	return apperror.New(api.ErrorCodeInsufficientStock, "%d line(s) exceed the available stock", len(details)).
		WithDetails(details...)
}

// LockStockLevels locks the store's levels of variantIDs in variant_id order, after creating the
// missing ones. Call it first when one transaction reads levels or changes them more than once.
func LockStockLevels(tx *gorm.DB, storeID uuid.UUID, variantIDs database.UUIDArray) error {
	// ON CONFLICT DO UPDATE locks an existing row even when its WHERE condition is false.
	err := tx.Exec(`
		INSERT INTO stock_levels (variant_id, store_id, product_id, qty)
		SELECT id, ?, product_id, 0 FROM variants WHERE id = ANY(?) ORDER BY id
		ON CONFLICT (variant_id, store_id) DO UPDATE SET qty = excluded.qty WHERE false`, storeID, variantIDs).Error
	if err != nil {
		return fmt.Errorf("lock stock levels: %w", err)
	}
	return nil
}
