package importer

import (
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/productrule"
	"sizerun.app/server/internal/spreadsheet"
	"sizerun.app/server/internal/text"
)

// maxVariantTotal includes the pairs that a file does not list, of which few rows can make very many.
const maxVariantTotal = 200_000

// productPlan is what a file changes in the catalogue.
type productPlan struct {
	table *table
	actor authz.Actor

	storedProducts     map[string]model.Product
	storedVariants     map[uuid.UUID][]model.Variant
	variantIDByBarcode map[string]uuid.UUID

	products     []model.Product
	variants     []model.Variant
	costChanges  []ledger.AuditEntry
	stockTargets []stockTarget
	variantTotal int
	response     api.ProductImport
}

func planProducts(tx *gorm.DB, actor authz.Actor, upload Upload, t *table, styles []*style) (*productPlan, error) {
	plan := &productPlan{table: t, actor: actor}
	if err := plan.loadStoredRows(tx, upload, styles); err != nil {
		return nil, fmt.Errorf("load stored products: %w", err)
	}
	for _, listed := range styles {
		if plan.addStyle(listed); plan.variantTotal > maxVariantTotal {
			return nil, apperror.InvalidField("file.variant_count", "colors × sizes of all products exceeds the limit of %d variants", maxVariantTotal)
		}
	}
	return plan, nil
}

func (p *productPlan) loadStoredRows(tx *gorm.DB, upload Upload, styles []*style) error {
	codeKeys := lo.Map(styles, func(listed *style, _ int) string { return text.FoldCase(listed.code) })
	var products []model.Product
	err := selectInLockOrder(tx, upload).
		Where("business_id = ? AND code_key = ANY(?)", p.actor.BusinessID, pq.StringArray(codeKeys)).Find(&products).Error
	if err != nil {
		return err
	}
	p.storedProducts = lo.KeyBy(products, func(product model.Product) string { return product.CodeKey })

	productIDs := lo.Map(products, func(product model.Product, _ int) uuid.UUID { return product.ID })
	var variants []model.Variant
	if err := tx.Where("product_id = ANY(?)", database.UUIDArray(productIDs)).Order("id").Find(&variants).Error; err != nil {
		return err
	}
	p.storedVariants = lo.GroupBy(variants, func(variant model.Variant) uuid.UUID { return variant.ProductID })

	barcodes := lo.Map(p.table.rows, func(row spreadsheet.Row, _ int) string {
		return p.table.getCell(row, api.ImportFieldBarcode).readCode()
	})
	var owners []model.Variant
	err = tx.Select("id", "barcode").
		Where("business_id = ? AND barcode = ANY(?)", p.actor.BusinessID, pq.StringArray(lo.Compact(barcodes))).Find(&owners).Error
	p.variantIDByBarcode = lo.Associate(owners, func(owner model.Variant) (string, uuid.UUID) { return *owner.Barcode, owner.ID })
	return err
}

func (p *productPlan) addStyle(listed *style) {
	stored, isStored := p.storedProducts[text.FoldCase(listed.code)]
	product := stored
	if !isStored {
		product = model.Product{
			ID: database.NewID(), BusinessID: p.actor.BusinessID, Code: listed.code, PhotoPaths: pq.StringArray{}, CreatedAt: p.actor.RequestTime,
		}
	}
	rows := selectVariants(p.table, &product, listed)
	if len(rows) == 0 {
		return
	}
	applyStyleFields(p.table, &product, rows, !isStored)

	storedVariants := p.storedVariants[product.ID]
	variants := buildVariants(product, storedVariants)
	p.applyVariantFields(variants, rows, isStored)
	// buildVariants keeps the stored variants first, in their order.
	changedVariants := lo.Filter(variants, func(variant model.Variant, index int) bool {
		return index >= len(storedVariants) || !reflect.DeepEqual(variant, storedVariants[index])
	})
	p.variants = append(p.variants, changedVariants...)
	// Devices sync variants with their product, so a changed variant also rewrites that row.
	if len(changedVariants) > 0 || !isSameProduct(stored, product) {
		p.products = append(p.products, product)
	}
	if isStored && !product.Cost.Equal(stored.Cost) {
		p.costChanges = append(p.costChanges, ledger.BuildCostChangeEntry(stored, product))
	}

	p.variantTotal += len(variants)
	p.response.ProductCount++
	p.response.NewProductCount += lo.Ternary(isStored, 0, 1)
	p.response.VariantCount += max(lo.SumBy(rows, func(row styleRow) int { return len(row.variants) }), 1)
}

// applyVariantFields changes variants in place, and notes the stock that rows give them.
func (p *productPlan) applyVariantFields(variants []model.Variant, rows []styleRow, isStored bool) {
	activeVariants := productrule.IndexVariants(variants)
	for _, row := range rows {
		barcodeCell := p.table.getCell(row.Row, api.ImportFieldBarcode)
		reorderPoint := p.table.getCell(row.Row, api.ImportFieldReorderPoint).readQuantity()
		for _, listed := range row.variants {
			variant := activeVariants[listed.pair.GetKey()]
			variant.ReorderPoint = lo.FromPtrOr(reorderPoint, variant.ReorderPoint)
			p.assignBarcode(variant, barcodeCell)
			if quantity := listed.quantity.readSignedQuantity(); quantity != nil {
				p.stockTargets = append(p.stockTargets, stockTarget{
					productID: variant.ProductID, variantID: variant.ID, isStored: isStored, quantity: *quantity, cell: listed.quantity,
				})
			}
		}
	}
}

// assignBarcode leaves a barcode with the variant that has it already, or that the file lists first.
func (p *productPlan) assignBarcode(variant *model.Variant, barcodeCell cell) {
	barcode := readBarcode(barcodeCell)
	if barcode == nil {
		return
	}
	if ownerID, isTaken := p.variantIDByBarcode[*barcode]; isTaken && ownerID != variant.ID {
		barcodeCell.withText(*barcode).addError(api.RowErrorCodeDuplicateBarcode, "")
		return
	}
	variant.Barcode, p.variantIDByBarcode[*barcode] = barcode, variant.ID
}

// isSameProduct compares the fields that an import can set.
func isSameProduct(a, b model.Product) bool {
	return a.Name == b.Name && a.Category == b.Category && a.Archived == b.Archived &&
		slices.Equal(a.Colors, b.Colors) && slices.Equal(a.Sizes, b.Sizes) &&
		a.Cost.Equal(b.Cost) && a.RetailPrice.Equal(b.RetailPrice) && a.WholesalePrice.Equal(b.WholesalePrice)
}
