package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// PricedVariant is a variant with the fields of its product that a document line needs.
type PricedVariant struct {
	ID             uuid.UUID
	ProductID      uuid.UUID
	ProductCode    string
	ProductName    string
	Color          string
	Size           string
	Cost           money.Amount
	RetailPrice    money.Amount
	WholesalePrice money.Amount
}

// LoadVariants returns variantIDs by ID, archived ones included, or a 404 for the first that is
// not the business's. Every document that moves stock resolves its lines through it.
func LoadVariants(tx *gorm.DB, actor authz.Actor, variantIDs database.UUIDArray) (map[uuid.UUID]PricedVariant, error) {
	var variants []PricedVariant
	// The subquery hides the array's length, so PostgreSQL keeps one plan and does not plan each sale.
	err := tx.Raw(`
		SELECT variants.id, product_id, code AS product_code, name AS product_name, color, size,
			cost, retail_price, wholesale_price
		FROM variants JOIN products ON products.id = product_id
		WHERE variants.id = ANY(ARRAY(SELECT unnest(CAST(? AS uuid[])))) AND products.business_id = ?`, variantIDs, actor.BusinessID).Find(&variants).Error
	if err != nil {
		return nil, fmt.Errorf("load variants: %w", err)
	}
	variantsByID := lo.KeyBy(variants, func(variant PricedVariant) uuid.UUID { return variant.ID })
	for _, variantID := range variantIDs {
		if !lo.HasKey(variantsByID, variantID) {
			return nil, apperror.NotFound("variant", variantID)
		}
	}
	return variantsByID, nil
}
