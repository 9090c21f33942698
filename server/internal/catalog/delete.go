package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/photo"
)

const auditActionProductDeleted = "product_deleted"

// DeleteProduct deletes a product and its photos, or archives it when it has history.
func DeleteProduct(db *gorm.DB, storage photo.Storage, actor authz.Actor, productID uuid.UUID) (api.ProductDeletion, error) {
	var product model.Product
	var isDeleted bool
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if product, err = lockProduct(tx, actor, productID); err != nil {
			return err
		}
		moves := tx.Table("stock_moves").Where("product_id = ?", productID)
		if isDeleted, err = deleteUnlessReferenced(tx, &model.Product{}, database.UUIDArray{productID}, moves); err != nil {
			return err
		}
		if isDeleted {
			return recordProductDeletion(tx, actor, product)
		}
		product.Archived = true
		return saveProduct(tx, product)
	})
	if err != nil {
		return api.ProductDeletion{}, fmt.Errorf("delete product: %w", err)
	}
	if isDeleted {
		storage.Remove(product.PhotoPaths...)
	}
	return api.ProductDeletion{ID: productID, Archived: !isDeleted}, nil
}

func recordProductDeletion(tx *gorm.DB, actor authz.Actor, product model.Product) error {
	if err := database.RecordDeletion(tx, actor.BusinessID, productChangeSource.Table, product.ID); err != nil {
		return err
	}
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: auditActionProductDeleted, RefType: api.DocumentTypeProduct, RefID: product.ID,
		Details: map[string]any{"product_code": product.Code, "product_name": product.Name},
	})
}

// deleteUnlessReferenced deletes all rows with ids or none. moves selects their stock moves.
func deleteUnlessReferenced(tx *gorm.DB, rowType any, ids database.UUIDArray, moves *gorm.DB) (bool, error) {
	// A DELETE locks variants before their stock levels, which is the opposite of a sale's order.
	// It is therefore not attempted on anything that is being traded.
	var hasMoves bool
	if err := tx.Raw("SELECT EXISTS (?)", moves.Select("1")).Scan(&hasMoves).Error; err != nil || hasMoves {
		return false, err
	}
	// The foreign keys also cover document lines and a concurrent first move.
	err := tx.Transaction(func(savepoint *gorm.DB) error { return savepoint.Where("id = ANY(?)", ids).Delete(rowType).Error })
	if database.IsForeignKeyViolation(err) {
		return false, nil
	}
	return err == nil, err
}
