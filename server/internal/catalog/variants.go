package catalog

import (
	"fmt"

	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/productrule"
)

func checkVariantCount(product model.Product) error {
	if variantCount := productrule.CountVariants(product.Colors, product.Sizes); variantCount > productrule.MaxVariantCount {
		return apperror.InvalidField("sizes", "colors × sizes gives %d variants; the limit is %d",
			variantCount, productrule.MaxVariantCount)
	}
	return nil
}

// variantIndex points to the active variants of one product by the key of their colour and size.
type variantIndex map[productrule.Pair]*model.Variant

func indexVariants(variants []model.Variant) variantIndex { return productrule.IndexVariants(variants) }

// getVariant returns a 400 that names field when the product has no such variant.
func (index variantIndex) getVariant(field, color, size string) (*model.Variant, error) {
	variant, isFound := index[productrule.Pair{Color: color, Size: size}.GetKey()]
	if !isFound {
		return nil, apperror.InvalidField(field, "%s: the product has no variant with color %q and size %q", field, color, size)
	}
	return variant, nil
}

// applyVariantSettings changes variants in place: first reorderPoint on all, then settings.
func applyVariantSettings(variants []model.Variant, reorderPoint *int, settings []api.VariantSettings) error {
	index := indexVariants(variants)
	for _, variant := range index {
		variant.ReorderPoint = lo.FromPtrOr(reorderPoint, variant.ReorderPoint)
	}
	for settingIndex, setting := range settings {
		variant, err := index.getVariant(fmt.Sprintf("variants[%d]", settingIndex), setting.Color, setting.Size)
		if err != nil {
			return err
		}
		variant.ReorderPoint = lo.FromPtrOr(setting.ReorderPoint, variant.ReorderPoint)
		if setting.Barcode != nil {
			variant.Barcode = productrule.NormalizeBarcode(*setting.Barcode)
		}
	}
	return nil
}

// saveVariants inserts or updates every variant of product. settings is the request's list, whose
// entries a duplicate_key refusal names.
func saveVariants(tx *gorm.DB, product model.Product, variants []model.Variant, settings []api.VariantSettings) error {
	if err := checkBarcodes(tx, product, variants, settings); err != nil {
		return err
	}
	return productrule.SaveVariants(tx, variants)
}

func checkBarcodes(tx *gorm.DB, product model.Product, variants []model.Variant, settings []api.VariantSettings) error {
	barcodes := lo.FilterMap(variants, func(variant model.Variant, _ int) (string, bool) {
		return lo.FromPtr(variant.Barcode), variant.Barcode != nil
	})
	takenBarcodes, err := listTakenBarcodes(tx, product, barcodes)
	if err != nil {
		return err
	}
	duplicates := append(takenBarcodes, lo.FindDuplicates(barcodes)...)
	if len(duplicates) == 0 {
		return nil
	}
	refusal := apperror.New(api.ErrorCodeDuplicateKey, "another variant has the barcode %q", duplicates[0])
	for settingIndex, setting := range settings {
		if barcode := productrule.NormalizeBarcode(lo.FromPtr(setting.Barcode)); lo.Contains(duplicates, lo.FromPtr(barcode)) {
			refusal = refusal.WithField(fmt.Sprintf("variants[%d].barcode", settingIndex))
		}
	}
	return refusal
}

// listTakenBarcodes returns those of barcodes that the business's other products use.
func listTakenBarcodes(tx *gorm.DB, product model.Product, barcodes []string) ([]string, error) {
	var takenBarcodes []string
	err := tx.Model(&model.Variant{}).
		Where("business_id = ? AND barcode = ANY(?) AND product_id <> ?", product.BusinessID, pq.StringArray(barcodes), product.ID).
		Pluck("barcode", &takenBarcodes).Error
	return takenBarcodes, err
}
