package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
)

// StockCount is the counted quantity of one variant, beside the stock at CountedAt.
type StockCount struct {
	ProductID uuid.UUID
	VariantID uuid.UUID
	Expected  int
	Counted   int
	CountedAt time.Time
}

// One statement sets qty and counted_at, because PostgreSQL checks a row's foreign keys again when
// a transaction updates it a second time, and a stocktake may have 60,000 lines.
const recordStockCountsSQL = `
	WITH line AS (
		SELECT * FROM json_to_recordset(?) AS line (id uuid, product_id uuid, variant_id uuid, delta integer, occurred_at timestamptz)
	), move AS (
		INSERT INTO stock_moves (id, product_id, variant_id, delta, occurred_at,
			store_id, reason, ref_type, ref_id, note, created_at, created_by)
		SELECT id, product_id, variant_id, delta, occurred_at, ?, ?, ?, ?, '', ?, ? FROM line WHERE delta <> 0
	)
	INSERT INTO stock_levels AS level (variant_id, store_id, product_id, qty, counted_at)
	SELECT variant_id, ?, product_id, delta, occurred_at FROM line
	ON CONFLICT (variant_id, store_id) DO UPDATE SET qty = level.qty + excluded.qty,
		counted_at = greatest(level.counted_at, excluded.counted_at),
		change_xid = CASE WHEN excluded.qty = 0 THEN level.change_xid ELSE excluded.change_xid END`

// RecordStockCounts appends the move Counted - Expected of each count, dated CountedAt, and marks
// the levels as counted then, so that RecordStockMoves offsets an earlier sale that arrives late.
// A count is a fact, so a negative level may result from the moves that followed it.
// The caller must have called LockStockLevels before it read Expected.
func RecordStockCounts(tx *gorm.DB, actor authz.Actor, storeID, stocktakeID uuid.UUID, counts []StockCount) error {
	records := lo.Map(counts, func(count StockCount, _ int) stockMoveRecord {
		return stockMoveRecord{
			ID: database.NewID(), ProductID: count.ProductID, VariantID: count.VariantID,
			Delta: count.Counted - count.Expected, OccurredAt: count.CountedAt,
		}
	})
	err := tx.Exec(recordStockCountsSQL, database.JSON(records), storeID, api.StockMoveReasonStocktake,
		api.DocumentTypeStocktake, stocktakeID, actor.RequestTime, actor.MemberID, storeID).Error
	if err != nil {
		return fmt.Errorf("record stock counts: %w", err)
	}
	return nil
}
