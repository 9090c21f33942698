package importer

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

// stockTarget is the stock level that the file gives a variant.
type stockTarget struct {
	productID, variantID uuid.UUID
	// isStored is false for a variant of a product that the import creates.
	isStored bool
	quantity int
	cell     cell
}

// planStock returns the moves that bring each level to its target, and the sum of the accepted
// targets. A level that anything but opening stock has moved is left as it is: the file cannot know
// of those sales, receipts or counts.
func planStock(tx *gorm.DB, upload Upload, storeID uuid.UUID, targets []stockTarget) (lines []ledger.StockLine, unitCount int, err error) {
	storedTargets := lo.Filter(targets, func(target stockTarget, _ int) bool { return target.isStored })
	qtyByVariantID, err := loadStockLevels(tx, upload, storeID, storedTargets)
	if err != nil {
		return nil, 0, fmt.Errorf("load stock levels: %w", err)
	}
	tradedVariantIDs, err := findTradedVariants(tx, storeID, lo.Filter(storedTargets, func(target stockTarget, _ int) bool {
		return target.quantity != qtyByVariantID[target.variantID]
	}))
	if err != nil {
		return nil, 0, fmt.Errorf("find traded variants: %w", err)
	}

	for _, target := range targets {
		switch qty := qtyByVariantID[target.variantID]; {
		case target.quantity == qty:
			unitCount += qty
		case target.quantity < 0:
			target.cell.addError(api.RowErrorCodeNegativeQuantity, "")
		case lo.HasKey(tradedVariantIDs, target.variantID):
			target.cell.addError(api.RowErrorCodeStockChanged, strconv.Itoa(qty))
		default:
			unitCount += target.quantity
			lines = append(lines, ledger.StockLine{ProductID: target.productID, VariantID: target.variantID, Delta: target.quantity - qty})
		}
	}
	return lines, unitCount, nil
}

func loadStockLevels(tx *gorm.DB, upload Upload, storeID uuid.UUID, targets []stockTarget) (map[uuid.UUID]int, error) {
	variantIDs := database.UUIDArray(lo.Map(targets, func(target stockTarget, _ int) uuid.UUID { return target.variantID }))
	if !upload.IsDryRun {
		if err := ledger.LockStockLevels(tx, storeID, variantIDs); err != nil {
			return nil, err
		}
	}
	var levels []model.StockLevel
	err := tx.Select("variant_id", "qty").Where("store_id = ? AND variant_id = ANY(?)", storeID, variantIDs).Find(&levels).Error
	return lo.Associate(levels, func(level model.StockLevel) (uuid.UUID, int) { return level.VariantID, level.Qty }), err
}

func findTradedVariants(tx *gorm.DB, storeID uuid.UUID, targets []stockTarget) (map[uuid.UUID]struct{}, error) {
	productIDs := database.UUIDArray(lo.UniqMap(targets, func(target stockTarget, _ int) uuid.UUID { return target.productID }))
	var variantIDs []uuid.UUID
	err := tx.Raw(`SELECT DISTINCT variant_id FROM stock_moves WHERE product_id = ANY(?) AND store_id = ? AND reason <> 'opening_stock'`,
		productIDs, storeID).Scan(&variantIDs).Error
	return lo.Keyify(variantIDs), err
}
