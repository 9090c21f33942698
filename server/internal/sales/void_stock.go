package sales

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
)

func getUnreturnedStockLines(lines []lineRow) []ledger.StockLine {
	returnedByLineID := sumReturns(lines)
	return lo.FilterMap(getSoldLines(lines), func(line lineRow, _ int) (ledger.StockLine, bool) {
		qty := line.Qty - returnedByLineID[line.ID].Qty
		return ledger.StockLine{LineID: line.ID, ProductID: line.ProductID, VariantID: line.VariantID, Delta: qty}, qty > 0
	})
}

// laterCount says that a variant was counted after a sale.
type laterCount struct {
	VariantID uuid.UUID
	IsPosted  bool
}

// findLaterCounts returns, by variant ID, the variants of lines that were counted since the order
// was sold, in a posted or an open stocktake.
func findLaterCounts(tx *gorm.DB, order orderRow, lines []ledger.StockLine) (map[uuid.UUID]laterCount, error) {
	var counts []laterCount
	err := tx.Raw(`
		SELECT variant_id, bool_or(is_posted) AS is_posted
		FROM (SELECT variant_id, store_id, counted_at, true AS is_posted FROM stock_levels
			UNION ALL SELECT variant_id, open_store_id, counted_at, false FROM stocktake_lines WHERE counted IS NOT NULL) AS stock_count
		WHERE variant_id = ANY(?) AND store_id = ? AND counted_at > ?
		GROUP BY variant_id`, getStockVariantIDs(lines), order.StoreID, order.SoldAt).Scan(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("find later counts: %w", err)
	}
	return lo.KeyBy(counts, func(count laterCount) uuid.UUID { return count.VariantID }), nil
}

// keepStockAsCounted adapts a void's lines for units that never left, and so were there to be
// counted. A posted count has already added them. For an open one, they go back at the time of the
// sale, which gives the right stock whether that stocktake is then posted or cancelled.
func keepStockAsCounted(tx *gorm.DB, order orderRow, lines []ledger.StockLine) ([]ledger.StockLine, error) {
	// The lock keeps a stocktake from being posted between reading the counts and moving the stock.
	if err := ledger.LockStockLevels(tx, order.StoreID, getStockVariantIDs(lines)); err != nil {
		return nil, err
	}
	counts, err := findLaterCounts(tx, order, lines)
	if err != nil {
		return nil, err
	}
	return lo.FilterMap(lines, func(line ledger.StockLine, _ int) (ledger.StockLine, bool) {
		count, isCounted := counts[line.VariantID]
		if isCounted {
			line.OccurredAt = order.SoldAt
		}
		return line, !count.IsPosted
	}), nil
}

func getStockVariantIDs(lines []ledger.StockLine) database.UUIDArray {
	return lo.Map(lines, func(line ledger.StockLine, _ int) uuid.UUID { return line.VariantID })
}
