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
	ProductID uuid.UUID `json:"product_id"`
	VariantID uuid.UUID `json:"variant_id"`
	Expected  int       `json:"-"`
	Counted   int       `json:"-"`
	CountedAt time.Time `json:"counted_at"`
}

// RecordStockCounts appends the move Counted - Expected of each count, dated CountedAt, and marks
// the levels as counted then, so that RecordStockMoves offsets an earlier sale that arrives late.
// The caller must have called LockStockLevels before it read Expected.
func RecordStockCounts(tx *gorm.DB, actor authz.Actor, store authz.Store, stocktakeID uuid.UUID, counts []StockCount) error {
	if len(counts) == 0 {
		return nil
	}
	err := RecordStockMoves(tx, actor, StockChange{
		Store: store, Reason: api.StockMoveReasonStocktake,
		Source: Source{Type: api.DocumentTypeStocktake, ID: stocktakeID},
		Lines: lo.Map(counts, func(count StockCount, _ int) StockLine {
			return StockLine{
				ProductID: count.ProductID, VariantID: count.VariantID,
				Delta: count.Counted - count.Expected, OccurredAt: count.CountedAt,
			}
		}),
	})
	if err != nil {
		return err
	}
	// Every level exists. An upsert finds each by its key, whereas the plan of a join would depend on
	// statistics that do not include the levels that this transaction created.
	err = tx.Exec(`
		INSERT INTO stock_levels AS level (variant_id, store_id, product_id, qty, counted_at)
		SELECT variant_id, ?, product_id, 0, counted_at
		FROM json_to_recordset(?) AS count (variant_id uuid, product_id uuid, counted_at timestamptz)
		ON CONFLICT (variant_id, store_id) DO UPDATE SET counted_at = greatest(level.counted_at, excluded.counted_at)`,
		store.ID, database.JSON(counts)).Error
	if err != nil {
		return fmt.Errorf("mark stock levels as counted: %w", err)
	}
	return nil
}
