package productrule

import (
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

// IndexVariants points to the active variants of one product by the key of their colour and size.
func IndexVariants(variants []model.Variant) map[Pair]*model.Variant {
	index := map[Pair]*model.Variant{}
	for position, variant := range variants {
		if !variant.Archived {
			index[GetPair(variant).GetKey()] = &variants[position]
		}
	}
	return index
}

// CompleteVariants returns variants with an active one for each pair of product. It restores an
// archived variant whose pair is back, in place, and appends new variants for the other pairs.
func CompleteVariants(product model.Product, variants []model.Variant) []model.Variant {
	activeVariants := IndexVariants(variants)
	positionByKey := lo.SliceToMapI(variants, func(variant model.Variant, position int) (Pair, int) {
		return GetPair(variant).GetKey(), position
	})
	for _, pair := range ListPairs(product.Colors, product.Sizes) {
		if lo.HasKey(activeVariants, pair.GetKey()) {
			continue
		}
		if position, isArchived := positionByKey[pair.GetKey()]; isArchived {
			restored := &variants[position]
			restored.Color, restored.Size, restored.Archived = pair.Color, pair.Size, false
		} else {
			variants = append(variants, model.Variant{
				ID: database.NewID(), BusinessID: product.BusinessID, ProductID: product.ID, Color: pair.Color, Size: pair.Size,
			})
		}
	}
	return variants
}

// One statement writes all variants, so that two of them can swap barcodes.
const saveVariantsSQL = `
	INSERT INTO variants (id, business_id, product_id, color, size, barcode, reorder_point, archived)
	SELECT * FROM json_to_recordset(?) AS variant ("ID" uuid, "BusinessID" uuid, "ProductID" uuid,
		"Color" text, "Size" text, "Barcode" text, "ReorderPoint" integer, "Archived" boolean)
	ON CONFLICT (id) DO UPDATE SET color = excluded.color, size = excluded.size, barcode = excluded.barcode,
		reorder_point = excluded.reorder_point, archived = excluded.archived`

// SaveVariants inserts or updates variants, whose barcodes the caller has found to be unused.
func SaveVariants(tx *gorm.DB, variants []model.Variant) error {
	if len(variants) == 0 {
		return nil
	}
	err := tx.Exec(saveVariantsSQL, database.JSON(variants)).Error
	if database.IsConstraintViolation(err, "variants_barcode_key") {
		return apperror.New(api.ErrorCodeDuplicateKey, "a concurrent request took a barcode").WithField("variants")
	}
	return err
}
