package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/photo"
	"sizerun.app/server/internal/productrule"
)

// UpdateProduct changes the fields that request names.
func UpdateProduct(
	db *gorm.DB, storage photo.Storage, actor authz.Actor, productID uuid.UUID, request api.UpdateProductRequest,
) (api.Product, error) {
	var removedPhotoPaths []string
	key := actor.BuildIdempotencyKey(request.ClientUUID, "update_product").WithTarget(productID)
	_, _, err := database.RunOnce(db, key, productID, func(tx *gorm.DB) error {
		oldProduct, err := lockProduct(tx, actor, productID)
		if err != nil {
			return err
		}
		product, err := applyProductFields(actor, oldProduct, request)
		if err != nil {
			return err
		}
		if err := updateVariants(tx, &product, request); err != nil {
			return err
		}
		if err := saveProduct(tx, product); err != nil {
			return err
		}
		removedPhotoPaths = lo.Without(oldProduct.PhotoPaths, product.PhotoPaths...)
		return recordCostChange(tx, actor, oldProduct, product)
	})
	if err != nil {
		return api.Product{}, fmt.Errorf("update product: %w", err)
	}
	storage.Remove(removedPhotoPaths...)
	return GetProduct(db, actor, productID)
}

func applyProductFields(actor authz.Actor, product model.Product, request api.UpdateProductRequest) (model.Product, error) {
	product.Code = lo.FromPtrOr(request.Code, product.Code)
	product.Name = lo.FromPtrOr(request.Name, product.Name)
	product.Category = lo.FromPtrOr(request.Category, product.Category)
	product.RetailPrice = lo.FromPtrOr(request.RetailPrice, product.RetailPrice)
	product.WholesalePrice = lo.FromPtrOr(request.WholesalePrice, product.WholesalePrice)
	product.Archived = lo.FromPtrOr(request.Archived, product.Archived)
	if actor.HasPermission(api.PermissionViewCost) {
		product.Cost = lo.FromPtrOr(request.Cost, product.Cost)
	}
	if request.PhotoPaths != nil {
		if !lo.Every(product.PhotoPaths, *request.PhotoPaths) {
			return model.Product{}, apperror.InvalidField("photo_paths", "photo_paths names a photo that is not the product's")
		}
		product.PhotoPaths = *request.PhotoPaths
	}
	productrule.NormalizeProduct(&product)
	return product, nil
}

// updateVariants sets the colours and sizes of product, and writes its variants to match.
func updateVariants(tx *gorm.DB, product *model.Product, request api.UpdateProductRequest) error {
	colors, err := resolveOptionChange(product.Colors, request.Colors, lo.FromPtr(request.ColorRenames), "color_renames")
	if err != nil {
		return err
	}
	sizes, err := resolveOptionChange(product.Sizes, request.Sizes, lo.FromPtr(request.SizeRenames), "size_renames")
	if err != nil {
		return err
	}
	product.Colors, product.Sizes = colors.names, sizes.names
	if err := checkVariantCount(*product); err != nil {
		return err
	}

	oldVariants, err := listVariants(tx, product.ID)
	if err != nil {
		return err
	}
	matrix := buildVariantMatrix(*product, oldVariants, colors, sizes)
	if err := applyVariantSettings(matrix.variants, request.ReorderPoint, lo.FromPtr(request.Variants)); err != nil {
		return err
	}
	archivedVariants, err := removeVariants(tx, *product, matrix.removedVariants)
	if err != nil {
		return err
	}
	return saveVariants(tx, *product, append(matrix.variants, archivedVariants...), lo.FromPtr(request.Variants))
}

func recordCostChange(tx *gorm.DB, actor authz.Actor, oldProduct, product model.Product) error {
	if product.Cost.Equal(oldProduct.Cost) {
		return nil
	}
	return ledger.RecordAuditEntries(tx, actor, ledger.BuildCostChangeEntry(oldProduct, product))
}
