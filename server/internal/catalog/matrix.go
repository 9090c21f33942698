package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/productrule"
)

// variantMatrix is a product's variants after an edit of its colours and sizes.
type variantMatrix struct {
	// variants has one active variant for each pair, and those that stay archived.
	variants []model.Variant
	// removedVariants were active, and their colour or size is gone.
	removedVariants []model.Variant
}

// buildVariantMatrix keeps the ID of each variant that continues, and restores an archived variant
// whose pair is back.
func buildVariantMatrix(product model.Product, oldVariants []model.Variant, colors, sizes optionChange) variantMatrix {
	var matrix variantMatrix
	for _, variant := range oldVariants {
		color, isColorKept := colors.getNewName(variant.Color)
		size, isSizeKept := sizes.getNewName(variant.Size)
		variant.Color, variant.Size = color, size
		if variant.Archived || isColorKept && isSizeKept {
			matrix.variants = append(matrix.variants, variant)
		} else {
			matrix.removedVariants = append(matrix.removedVariants, variant)
		}
	}

	matrix.variants = productrule.CompleteVariants(product, matrix.variants)
	return matrix
}

// removeVariants deletes variants, or returns them archived when they have history. It refuses
// when one holds stock in a store or in transit.
func removeVariants(tx *gorm.DB, product model.Product, variants []model.Variant) ([]model.Variant, error) {
	if len(variants) == 0 {
		return nil, nil
	}
	variantsByID := lo.KeyBy(variants, func(variant model.Variant) uuid.UUID { return variant.ID })
	variantIDs := database.UUIDArray(lo.Keys(variantsByID))
	var stockedVariantIDs []uuid.UUID
	err := tx.Raw(`
		SELECT variant_id FROM stock_levels WHERE variant_id = ANY(?) AND qty <> 0
		UNION
		SELECT variant_id FROM transfer_lines JOIN transfers ON transfers.id = transfer_id
		WHERE product_id = ? AND variant_id = ANY(?) AND status = 'sent'`,
		variantIDs, product.ID, variantIDs).Scan(&stockedVariantIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find stocked variants: %w", err)
	}
	if len(stockedVariantIDs) > 0 {
		variant := variantsByID[stockedVariantIDs[0]]
		field := lo.Ternary(lo.Contains(productrule.GetAxis(product.Colors), variant.Color), "sizes", "colors")
		return nil, apperror.InvalidState("the variant with color %q and size %q holds stock", variant.Color, variant.Size).
			WithDetails(api.ErrorDetail{Field: &field, LineID: &variant.ID})
	}

	moves := tx.Table("stock_moves").Where("product_id = ? AND variant_id = ANY(?)", product.ID, variantIDs)
	isDeleted, err := deleteUnlessReferenced(tx, &model.Variant{}, variantIDs, moves)
	if err != nil || isDeleted {
		return nil, err
	}
	return lo.Map(variants, func(variant model.Variant, _ int) model.Variant {
		variant.Archived = true
		return variant
	}), nil
}
