package catalog

import (
	"fmt"
	"math/rand/v2"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// GS1 reserves this prefix for in-store codes, so that no manufacturer's barcode has it.
const inStorePrefix = "20"

var (
	upcAPattern            = regexp.MustCompile(`^\d{12}$`)
	ean13FormOfUPCAPattern = regexp.MustCompile(`^0\d{12}$`)
)

// GenerateProductBarcodes gives each active variant without a barcode an EAN-13.
func GenerateProductBarcodes(db *gorm.DB, actor authz.Actor, productID uuid.UUID) (api.Product, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		product, err := lockProduct(tx, actor, productID)
		if err != nil {
			return err
		}
		variants, err := listVariants(tx, productID)
		if err != nil {
			return err
		}
		barcodes, err := generateUnusedBarcodes(tx, product, len(variants))
		if err != nil {
			return err
		}
		for index, variant := range variants {
			if variant.Barcode == nil && !variant.Archived {
				variants[index].Barcode = &barcodes[index]
			}
		}
		if err := saveVariants(tx, product, variants, nil); err != nil {
			return err
		}
		return saveProduct(tx, product)
	})
	if err != nil {
		return api.Product{}, fmt.Errorf("generate barcodes: %w", err)
	}
	return GetProduct(db, actor, productID)
}

func generateUnusedBarcodes(tx *gorm.DB, product model.Product, barcodeCount int) ([]string, error) {
	var barcodes []string
	for len(barcodes) < barcodeCount {
		candidates := lo.Times(barcodeCount-len(barcodes), func(int) string { return generateEAN13() })
		takenBarcodes, err := listTakenBarcodes(tx, product, candidates)
		if err != nil {
			return nil, err
		}
		barcodes = lo.Union(barcodes, lo.Without(candidates, takenBarcodes...))
	}
	return barcodes, nil
}

func generateEAN13() string {
	return appendCheckDigit(fmt.Sprintf("%s%010d", inStorePrefix, rand.Int64N(1e10)))
}

// appendCheckDigit completes the first 12 digits of an EAN-13.
func appendCheckDigit(digits string) string {
	weightedSum := 0
	for index, digit := range digits {
		weightedSum += int(digit-'0') * lo.Ternary(index%2 == 0, 1, 3)
	}
	return digits + strconv.Itoa((10-weightedSum%10)%10)
}

// findProductIDsByBarcode returns the products with an active variant that has barcode. Scanners
// report the same symbol as 12-digit UPC-A or as EAN-13 with a leading zero, so either form matches.
func findProductIDsByBarcode(db *gorm.DB, actor authz.Actor, barcode string) ([]uuid.UUID, error) {
	barcode = text.Normalize(barcode)
	forms := pq.StringArray{barcode}
	if upcAPattern.MatchString(barcode) {
		forms = append(forms, "0"+barcode)
	}
	if ean13FormOfUPCAPattern.MatchString(barcode) {
		forms = append(forms, barcode[1:])
	}
	var productIDs []uuid.UUID
	err := db.Model(&model.Variant{}).Where("business_id = ? AND barcode = ANY(?) AND NOT archived", actor.BusinessID, forms).
		Pluck("product_id", &productIDs).Error
	return productIDs, err
}
