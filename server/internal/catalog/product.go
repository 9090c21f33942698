// Package catalog manages products, their variants and photos, and reads and adjusts their stock.
package catalog

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/photo"
)

// GetProduct returns a product of the actor's business, archived or not.
func GetProduct(db *gorm.DB, actor authz.Actor, productID uuid.UUID) (api.Product, error) {
	product, err := takeProduct(db, actor, productID)
	if err != nil {
		return api.Product{}, err
	}
	responses, err := buildProductResponses(db, actor, []model.Product{product})
	if err != nil {
		return api.Product{}, err
	}
	return responses[0], nil
}

func takeProduct(db *gorm.DB, actor authz.Actor, productID uuid.UUID) (model.Product, error) {
	return database.TakeBusinessRow[model.Product](db, actor.BusinessID, "product", productID)
}

// lockProduct serializes the edits of a product and of its variants.
func lockProduct(tx *gorm.DB, actor authz.Actor, productID uuid.UUID) (model.Product, error) {
	return takeProduct(tx.Clauses(database.ForUpdate), actor, productID)
}

// saveProduct writes every field of a locked product, which also makes devices sync it again.
func saveProduct(tx *gorm.DB, product model.Product) error {
	err := tx.Select("*").Omit("id", "business_id", "created_at").Updates(&product).Error
	return convertDuplicateCodeError(err, product)
}

func convertDuplicateCodeError(err error, product model.Product) error {
	if database.IsConstraintViolation(err, "products_code_key") {
		return apperror.New(api.ErrorCodeDuplicateKey, "another product has the code %q", product.Code).WithField("code")
	}
	return err
}

func listVariants(db *gorm.DB, productIDs ...uuid.UUID) ([]model.Variant, error) {
	var variants []model.Variant
	if err := db.Where("product_id = ANY(?)", database.UUIDArray(productIDs)).Order("id").Find(&variants).Error; err != nil {
		return nil, fmt.Errorf("list variants: %w", err)
	}
	return variants, nil
}

func buildProductResponses(db *gorm.DB, actor authz.Actor, products []model.Product) ([]api.Product, error) {
	variants, err := listVariants(db, lo.Map(products, func(product model.Product, _ int) uuid.UUID { return product.ID })...)
	if err != nil {
		return nil, err
	}
	variantsByProductID := lo.GroupBy(variants, func(variant model.Variant) uuid.UUID { return variant.ProductID })
	return lo.Map(products, func(product model.Product, _ int) api.Product {
		return api.Product{
			ID: product.ID, Code: product.Code, Name: product.Name, Category: product.Category,
			Cost: actor.FilterCost(product.Cost), RetailPrice: product.RetailPrice, WholesalePrice: product.WholesalePrice,
			Colors: product.Colors, Sizes: product.Sizes,
			Variants:       toVariantResponses(product, variantsByProductID[product.ID]),
			PhotoPaths:     product.PhotoPaths,
			ThumbnailPaths: lo.Map(product.PhotoPaths, func(path string, _ int) string { return photo.GetThumbnailPath(path) }),
			Archived:       product.Archived, CreatedAt: product.CreatedAt,
		}
	}), nil
}

// toVariantResponses orders variants by the product's colours and sizes, with archived ones last.
func toVariantResponses(product model.Product, variants []model.Variant) []api.Variant {
	archivedVariants, activeVariants := lo.FilterReject(variants, func(variant model.Variant, _ int) bool { return variant.Archived })
	slices.SortFunc(activeVariants, func(a, b model.Variant) int {
		return cmp.Or(
			slices.Index(product.Colors, a.Color)-slices.Index(product.Colors, b.Color),
			slices.Index(product.Sizes, a.Size)-slices.Index(product.Sizes, b.Size),
		)
	})
	return lo.Map(slices.Concat(activeVariants, archivedVariants), func(variant model.Variant, _ int) api.Variant {
		return api.Variant{
			ID: variant.ID, Color: variant.Color, Size: variant.Size, Barcode: variant.Barcode,
			ReorderPoint: variant.ReorderPoint, Archived: variant.Archived,
		}
	})
}
