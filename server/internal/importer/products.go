package importer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/productrule"
)

const auditActionProductsImported = "products_imported"

// ImportProducts creates or updates the products of upload by code, and sets their opening stock in
// the store storeID.
func ImportProducts(db *gorm.DB, actor authz.Actor, storeID uuid.UUID, upload Upload) (api.ProductImport, error) {
	store, err := actor.GetStore(storeID)
	if err != nil {
		return api.ProductImport{}, err
	}
	t, err := readTable(actor, upload, productVocabulary)
	if err != nil {
		return api.ProductImport{}, err
	}
	if err := store.RequireActive(); err != nil {
		return api.ProductImport{}, err
	}
	styles := groupStyles(t)

	response, err := runImport(db, actor, upload, func(tx *gorm.DB) (api.ProductImport, error) {
		plan, err := planProducts(tx, actor, upload, t, styles)
		if err != nil {
			return api.ProductImport{}, err
		}
		var stockLines []ledger.StockLine
		stockLines, plan.response.UnitCount, err = planStock(tx, upload, store.ID, plan.stockTargets)
		if err != nil || upload.IsDryRun || len(plan.products)+len(stockLines) == 0 {
			return plan.response, err
		}
		return plan.response, plan.save(tx, ledger.StockChange{
			Store: store, Reason: api.StockMoveReasonOpeningStock, Lines: stockLines,
			Source: ledger.Source{Type: api.DocumentTypeImport, ID: upload.ID, OccurredAt: actor.RequestTime},
		})
	})
	if err != nil {
		return api.ProductImport{}, fmt.Errorf("import products: %w", err)
	}
	response.Layout, response.SkippedRowCount = t.layout, len(t.rowErrors.skippedRowNumbers)
	response.RowErrors, response.RowErrorCounts = t.rowErrors.listByRow(), t.rowErrors.listCounts()
	return response, nil
}

func (p *productPlan) save(tx *gorm.DB, stockChange ledger.StockChange) error {
	if len(p.products) > 0 {
		err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&p.products).Error
		if database.IsConstraintViolation(err, "products_code_key") {
			return apperror.New(api.ErrorCodeDuplicateKey, "a concurrent request took a product code").WithField("file")
		}
		if err != nil {
			return fmt.Errorf("save products: %w", err)
		}
	}
	if err := productrule.SaveVariants(tx, p.variants); err != nil {
		return err
	}
	if err := ledger.RecordStockMoves(tx, p.actor, stockChange); err != nil {
		return err
	}
	return ledger.RecordAuditEntries(tx, p.actor, append(p.costChanges, ledger.AuditEntry{
		Action: auditActionProductsImported, StoreID: &stockChange.Store.ID, RefType: api.DocumentTypeImport, RefID: stockChange.Source.ID,
		Details: map[string]any{
			"product_count": p.response.ProductCount, "new_product_count": p.response.NewProductCount, "unit_count": p.response.UnitCount,
		},
	})...)
}
