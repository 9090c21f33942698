package stocktake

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
)

const countChangePageSize = 2000

// countRow is the count of a line. CountedAt is nil until a count is first written.
type countRow struct {
	VariantID    uuid.UUID  `json:"variant_id"`
	ProductID    uuid.UUID  `json:"product_id"`
	Counted      *int       `json:"counted"`
	CountedAt    *time.Time `json:"counted_at"`
	ChangeNumber int64      `json:"-"`
}

// RecordCounts stores each count unless its variant has a later one. A closed stocktake accepts
// only counts that change nothing, such as the repeat of a request whose response was lost.
func RecordCounts(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID, request api.RecordCountsRequest) (api.Stocktake, error) {
	return changeStocktake(db, actor, stocktakeID, func(tx *gorm.DB, stocktake *lockedStocktake) error {
		counts := resolveCounts(actor, stocktake, request.Lines)
		variantIDs := database.UUIDArray(lo.Keys(counts))
		if err := checkVariantsExist(tx, actor, variantIDs); err != nil {
			return err
		}
		isOpen := stocktake.Status == api.StocktakeStatusCounting
		if isOpen {
			if err := addMissingLines(tx, actor, stocktake, variantIDs); err != nil {
				return err
			}
		}
		changes, refusedIDs, err := findCountChanges(tx, stocktake, counts)
		if err != nil {
			return err
		}
		if !isOpen {
			refusedIDs = append(refusedIDs, lo.Keys(changes)...)
		}
		if len(refusedIDs) > 0 {
			return withVariantIDs(apperror.InvalidState("stocktake %s has status %s and no open line for %d variant(s)",
				stocktake.ID, stocktake.Status, len(refusedIDs)), refusedIDs)
		}
		return saveCounts(tx, stocktake, lo.Values(changes))
	})
}

// resolveCounts returns the latest of lines for each variant, dated between the start and now.
func resolveCounts(actor authz.Actor, stocktake *lockedStocktake, lines []api.Count) map[uuid.UUID]countRow {
	counts := map[uuid.UUID]countRow{}
	for _, line := range lines {
		countedAt := lo.Latest(actor.ResolveDeviceTime(line.CountedAt), stocktake.StartedAt)
		count := countRow{VariantID: line.VariantID, Counted: line.Counted, CountedAt: &countedAt}
		if count.isReplacing(counts[line.VariantID]) {
			counts[line.VariantID] = count
		}
	}
	return counts
}

// isReplacing reports whether c changes other. Of two counts with the same time, the last received wins.
func (c countRow) isReplacing(other countRow) bool {
	if other.CountedAt == nil || c.CountedAt.After(*other.CountedAt) {
		return true
	}
	const blank = -1
	return c.CountedAt.Equal(*other.CountedAt) && lo.FromPtrOr(c.Counted, blank) != lo.FromPtrOr(other.Counted, blank)
}

func checkVariantsExist(tx *gorm.DB, actor authz.Actor, variantIDs database.UUIDArray) error {
	var foundIDs database.UUIDArray
	err := tx.Raw(`SELECT array_agg(id) FROM variants WHERE id = ANY(?) AND business_id = ?`, variantIDs, actor.BusinessID).
		Row().Scan(&foundIDs)
	if err != nil {
		return fmt.Errorf("find variants: %w", err)
	}
	if unknownIDs := lo.Without(variantIDs, foundIDs...); len(unknownIDs) > 0 {
		return withVariantIDs(apperror.NotFound("variant", unknownIDs[0]), unknownIDs)
	}
	return nil
}

// addMissingLines covers the variants that have joined the scope since the start, unless another
// open stocktake does.
func addMissingLines(tx *gorm.DB, actor authz.Actor, stocktake *lockedStocktake, variantIDs database.UUIDArray) error {
	variants := selectVariantsInScope(tx, actor, stocktake).Where("variants.id = ANY(?)", variantIDs)
	return tx.Exec(insertLinesSQL+" ? ON CONFLICT DO NOTHING", variants).Error
}

// findCountChanges returns those of counts that replace a stored count, and the variants without a line.
func findCountChanges(
	tx *gorm.DB, stocktake *lockedStocktake, counts map[uuid.UUID]countRow,
) (changes map[uuid.UUID]countRow, uncoveredIDs []uuid.UUID, err error) {
	var lines []countRow
	err = tx.Raw(`SELECT variant_id, product_id, counted, counted_at FROM stocktake_lines
		WHERE stocktake_id = ? AND variant_id = ANY(?)`, stocktake.ID, database.UUIDArray(lo.Keys(counts))).Scan(&lines).Error
	if err != nil {
		return nil, nil, fmt.Errorf("load counts: %w", err)
	}
	linesByVariantID := lo.KeyBy(lines, func(line countRow) uuid.UUID { return line.VariantID })
	changes = map[uuid.UUID]countRow{}
	for variantID, count := range counts {
		line, isCovered := linesByVariantID[variantID]
		if !isCovered {
			uncoveredIDs = append(uncoveredIDs, variantID)
		} else if count.isReplacing(line) {
			count.ProductID = line.ProductID
			changes[variantID] = count
		}
	}
	return changes, uncoveredIDs, nil
}

// saveCounts updates existing lines. An upsert finds each by its key, whereas the plan of a join
// would depend on statistics that do not include a stocktake that has just started.
func saveCounts(tx *gorm.DB, stocktake *lockedStocktake, counts []countRow) error {
	return tx.Exec(`
		INSERT INTO stocktake_lines (stocktake_id, variant_id, product_id, line_index, counted, counted_at)
		SELECT ?, variant_id, product_id, 0, counted, counted_at
		FROM json_to_recordset(?) AS count (variant_id uuid, product_id uuid, counted integer, counted_at timestamptz)
		ON CONFLICT (stocktake_id, variant_id) DO UPDATE SET counted = excluded.counted, counted_at = excluded.counted_at,
			change_number = nextval('stocktake_change_numbers')`, stocktake.ID, database.JSON(counts)).Error
}

func withVariantIDs(refusal *apperror.Error, variantIDs []uuid.UUID) error {
	return refusal.WithDetails(lo.Map(variantIDs, func(variantID uuid.UUID, _ int) api.ErrorDetail {
		return api.ErrorDetail{LineID: &variantID}
	})...)
}

// ZeroUncountedLines records a count of 0, dated now, on every blank line.
func ZeroUncountedLines(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID) (api.Stocktake, error) {
	return changeStocktake(db, actor, stocktakeID, func(tx *gorm.DB, stocktake *lockedStocktake) error {
		if err := stocktake.requireCounting(); err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE stocktake_lines SET counted = 0, counted_at = ?, change_number = nextval('stocktake_change_numbers')
			WHERE stocktake_id = ? AND counted IS NULL`, actor.RequestTime, stocktake.ID).Error
	})
}

// ListCountChanges returns a page of the counts that were written after the change number params.After.
func ListCountChanges(db *gorm.DB, actor authz.Actor, stocktakeID uuid.UUID, params api.ListCountChangesParams) (api.CountChanges, error) {
	if _, _, err := loadStocktake(db, actor, stocktakeID); err != nil {
		return api.CountChanges{}, err
	}
	var rows []countRow
	afterNumber := lo.FromPtr(params.After)
	err := db.Raw(`SELECT variant_id, counted, counted_at, change_number FROM stocktake_lines
		WHERE stocktake_id = ? AND change_number > ? ORDER BY change_number LIMIT ?`,
		stocktakeID, afterNumber, countChangePageSize).Scan(&rows).Error
	if err != nil {
		return api.CountChanges{}, fmt.Errorf("list count changes: %w", err)
	}
	return api.CountChanges{
		Items: lo.Map(rows, func(row countRow, _ int) api.Count {
			return api.Count{VariantID: row.VariantID, Counted: row.Counted, CountedAt: row.CountedAt}
		}),
		LastChangeNumber: max(lo.LastOrEmpty(rows).ChangeNumber, afterNumber),
		HasMore:          len(rows) == countChangePageSize,
	}, nil
}
