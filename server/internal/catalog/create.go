package catalog

import (
	"fmt"

	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/productrule"
)

// CreateProduct creates a product, its variants and their opening stock in one transaction.
// The bool is false for a repeat of request.ClientUUID.
func CreateProduct(db *gorm.DB, actor authz.Actor, request api.CreateProductRequest) (api.Product, bool, error) {
	product := buildProduct(actor, request)
	if err := checkVariantCount(product); err != nil {
		return api.Product{}, false, err
	}
	variants := productrule.CompleteVariants(product, nil)
	if err := applyVariantSettings(variants, request.ReorderPoint, lo.FromPtr(request.Variants)); err != nil {
		return api.Product{}, false, err
	}
	openingStock, err := buildOpeningStock(actor, variants, request.OpeningStock)
	if err != nil {
		return api.Product{}, false, err
	}

	key := actor.BuildIdempotencyKey(request.ClientUUID, "create_product")
	productID, isCreated, err := database.RunOnce(db, key, product.ID, func(tx *gorm.DB) error {
		if err := tx.Create(&product).Error; err != nil {
			return convertDuplicateCodeError(err, product)
		}
		if err := saveVariants(tx, product, variants, lo.FromPtr(request.Variants)); err != nil {
			return err
		}
		if len(openingStock.lines) == 0 {
			return nil
		}
		return recordAdjustment(tx, actor, openingStock)
	})
	if err != nil {
		return api.Product{}, false, fmt.Errorf("create product: %w", err)
	}
	response, err := GetProduct(db, actor, productID)
	return response, isCreated, err
}

func buildProduct(actor authz.Actor, request api.CreateProductRequest) model.Product {
	product := model.Product{
		ID: database.NewID(), BusinessID: actor.BusinessID,
		Code: request.Code, Name: request.Name, Category: lo.FromPtr(request.Category),
		Colors: productrule.NormalizeOptions(request.Colors), Sizes: productrule.NormalizeOptions(request.Sizes),
		PhotoPaths: pq.StringArray{}, Cost: money.Zero, RetailPrice: request.RetailPrice,
		WholesalePrice: lo.FromPtrOr(request.WholesalePrice, request.RetailPrice), CreatedAt: actor.RequestTime,
	}
	if request.Cost != nil && actor.HasPermission(api.PermissionViewCost) {
		product.Cost = *request.Cost
	}
	productrule.NormalizeProduct(&product)
	return product
}

// buildOpeningStock returns an adjustment without lines when request is nil.
func buildOpeningStock(actor authz.Actor, variants []model.Variant, request *api.OpeningStock) (adjustment, error) {
	if request == nil {
		return adjustment{}, nil
	}
	if err := actor.RequirePermission(api.PermissionStocktake); err != nil {
		return adjustment{}, err
	}
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return adjustment{}, err
	}
	openingStock := adjustment{id: database.NewID(), store: store, reason: api.AdjustmentReasonOpeningStock}
	index := indexVariants(variants)
	for lineIndex, line := range request.Lines {
		variant, err := index.getVariant(fmt.Sprintf("opening_stock.lines[%d]", lineIndex), line.Color, line.Size)
		if err != nil {
			return adjustment{}, err
		}
		openingStock.lines = append(openingStock.lines, api.StockAdjustmentLine{VariantID: variant.ID, Delta: line.Qty})
	}
	return openingStock, nil
}
