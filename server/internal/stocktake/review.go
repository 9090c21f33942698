package stocktake

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// expectedSQL is the stock of `line` in the store @store when it was counted: the level now, less
// every move since. A move at the very time of the count is a later one, as in the ledger's offset
// of late sales. Posting stores the figure, because its own moves would then change it.
const expectedSQL = `coalesce(line.expected,
	coalesce((SELECT qty FROM stock_levels WHERE variant_id = line.variant_id AND store_id = @store), 0) -
	(SELECT coalesce(sum(delta), 0) FROM stock_moves
		WHERE line.counted IS NOT NULL AND product_id = line.product_id AND store_id = @store
			AND occurred_at >= line.counted_at AND variant_id = line.variant_id))`

const unitCostSQL = `coalesce(line.unit_cost, (SELECT cost FROM products WHERE id = line.product_id))`

func getQueryArguments(stocktake model.Stocktake) map[string]any {
	return map[string]any{"stocktake": stocktake.ID, "store": stocktake.StoreID}
}

type lineRow struct {
	LineIndex   int
	VariantID   uuid.UUID
	ProductID   uuid.UUID
	ProductCode string
	ProductName string
	Color       string
	Size        string
	Expected    int
	Counted     *int
	CountedAt   *time.Time
}

var lineKeyset = database.Keyset[lineRow]{
	Columns: []string{"line_index"},
	GetKey:  func(row lineRow) []any { return []any{row.LineIndex} },
}

var conditionsByResult = map[api.CountResult]string{
	api.CountResultDifferent:  "counted IS NOT NULL AND counted <> expected",
	api.CountResultMatching:   "counted IS NOT NULL AND counted = expected",
	api.CountResultNotCounted: "counted IS NULL",
}

// ListStocktakeLines returns a page of lines in the order of style code, colour and size.
func ListStocktakeLines(
	db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID, params api.ListStocktakeLinesParams,
) (api.StocktakeLineList, error) {
	stocktake, _, err := loadStocktake(db, actor, stocktakeID)
	if err != nil {
		return api.StocktakeLineList{}, err
	}
	// Subqueries, unlike joins, run only for the rows of the page.
	query := db.Table("(?) AS line", db.Raw(`
		SELECT line_index, variant_id, product_id, counted, counted_at, `+expectedSQL+` AS expected,
			(SELECT code FROM products WHERE id = line.product_id) AS product_code,
			(SELECT name FROM products WHERE id = line.product_id) AS product_name,
			(SELECT color FROM variants WHERE id = line.variant_id) AS color,
			(SELECT size FROM variants WHERE id = line.variant_id) AS size
		FROM stocktake_lines AS line WHERE stocktake_id = @stocktake`, getQueryArguments(stocktake.Stocktake))).Select("*")
	if params.Result != nil {
		query = query.Where(conditionsByResult[*params.Result])
	}
	rows, nextCursor, err := database.ListPage(query, lineKeyset, params.Limit, params.Cursor)
	items := lo.Map(rows, func(row lineRow, _ int) api.StocktakeLine {
		line := api.StocktakeLine{
			StocktakeID: stocktakeID, VariantID: row.VariantID, ProductID: row.ProductID, ProductCode: row.ProductCode,
			ProductName: row.ProductName, Color: row.Color, Size: row.Size, Expected: row.Expected,
		}
		if row.Counted != nil {
			line.Counted, line.CountedAt, line.Delta = row.Counted, row.CountedAt, new(*row.Counted-row.Expected)
		}
		return line
	})
	return api.StocktakeLineList{Items: items, NextCursor: nextCursor}, err
}

type lineTotals struct {
	DifferenceCount int
	MatchingCount   int
	NotCountedCount int
	MissingQty      int
	ExtraQty        int
	NetValue        money.Amount
}

// GetStocktakeTotals totals the differences that posting applies, or has applied.
func GetStocktakeTotals(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID) (api.StocktakeTotals, error) {
	stocktake, _, err := loadStocktake(db, actor, stocktakeID)
	if err != nil {
		return api.StocktakeTotals{}, err
	}
	totals, err := sumLines(db, stocktake.Stocktake)
	return api.StocktakeTotals{
		DifferenceCount: totals.DifferenceCount, MatchingCount: totals.MatchingCount, NotCountedCount: totals.NotCountedCount,
		MissingQty: totals.MissingQty, ExtraQty: totals.ExtraQty, NetValue: actor.FilterCost(totals.NetValue),
	}, err
}

func sumLines(db *gorm.DB, stocktake model.Stocktake) (lineTotals, error) {
	var totals lineTotals
	// MATERIALIZED computes each delta once, instead of once for every aggregate.
	err := db.Raw(`
		WITH line AS MATERIALIZED (
			SELECT product_id, unit_cost, CASE WHEN counted IS NOT NULL THEN counted - `+expectedSQL+` END AS delta
			FROM stocktake_lines AS line WHERE stocktake_id = @stocktake
		)
		SELECT count(*) FILTER (WHERE delta <> 0) AS difference_count,
			count(*) FILTER (WHERE delta = 0) AS matching_count,
			count(*) FILTER (WHERE delta IS NULL) AS not_counted_count,
			coalesce(sum(-delta) FILTER (WHERE delta < 0), 0) AS missing_qty,
			coalesce(sum(delta) FILTER (WHERE delta > 0), 0) AS extra_qty,
			coalesce(sum(delta * `+unitCostSQL+`) FILTER (WHERE delta <> 0), 0) AS net_value
		FROM line`, getQueryArguments(stocktake)).Scan(&totals).Error
	if err != nil {
		return lineTotals{}, fmt.Errorf("sum stocktake lines: %w", err)
	}
	return totals, nil
}
