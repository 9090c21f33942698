// Package purchasing handles suppliers, purchase orders, supplier debts and restock suggestions.
package purchasing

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
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/text"
)

const auditActionOpeningBalanceChanged = "supplier_opening_balance_changed"

type supplierRow struct {
	model.Supplier
	Balance money.Amount
}

var supplierKeyset = database.Keyset[supplierRow]{
	Columns: []string{"search_text", "id"},
	GetKey:  func(row supplierRow) []any { return []any{row.SearchText, row.ID} },
}

func selectSuppliers(db *gorm.DB, actor authz.Actor) *gorm.DB {
	return db.Table("suppliers").Where("business_id = ?", actor.BusinessID).Select(`suppliers.*, opening_balance +
		(SELECT coalesce(sum(amount), 0) FROM supplier_entries WHERE supplier_id = suppliers.id) AS balance`)
}

func loadSupplier(db *gorm.DB, actor authz.Actor, supplierID uuid.UUID) (model.Supplier, error) {
	return database.TakeBusinessRow[model.Supplier](db, actor.BusinessID, "supplier", supplierID)
}

// ListSuppliers returns a page of the business's suppliers in name order.
func ListSuppliers(db *gorm.DB, actor authz.Actor, params api.ListSuppliersParams) (api.SupplierList, error) {
	query := selectSuppliers(db, actor)
	if params.Search != nil {
		query = query.Where("search_text LIKE ?", text.BuildSearchPattern(*params.Search))
	}
	rows, nextCursor, err := database.ListPage(query, supplierKeyset, params.Limit, params.Cursor)
	items := lo.Map(rows, func(row supplierRow, _ int) api.Supplier { return toSupplierResponse(actor, row) })
	return api.SupplierList{Items: items, NextCursor: nextCursor}, err
}

// GetSupplier returns a supplier, with its amounts if the member has view_cost.
func GetSupplier(db *gorm.DB, actor authz.Actor, supplierID uuid.UUID) (api.Supplier, error) {
	row, err := database.TakeRow[supplierRow](selectSuppliers(db, actor).Where("id = ?", supplierID), "supplier", supplierID)
	return toSupplierResponse(actor, row), err
}

// CreateSupplier adds a supplier, and reports whether this request created it.
func CreateSupplier(db *gorm.DB, actor authz.Actor, request api.CreateSupplierRequest) (api.Supplier, bool, error) {
	supplier := model.Supplier{ID: database.NewID(), BusinessID: actor.BusinessID, CreatedAt: actor.RequestTime}
	key := actor.BuildIdempotencyKey(request.ClientUUID, "create_supplier")
	supplierID, isCreated, err := database.RunOnce(db, key, supplier.ID, func(tx *gorm.DB) error {
		fields := api.UpdateSupplierRequest{
			Name: &request.Name, Phone: request.Phone, Note: request.Note, OpeningBalance: request.OpeningBalance,
		}
		if err := applySupplierFields(tx, actor, &supplier, fields); err != nil {
			return err
		}
		return tx.Create(&supplier).Error
	})
	if err != nil {
		return api.Supplier{}, false, fmt.Errorf("create supplier: %w", err)
	}
	response, err := GetSupplier(db, actor, supplierID)
	return response, isCreated, err
}

// UpdateSupplier changes the fields that request names.
func UpdateSupplier(db *gorm.DB, actor authz.Actor, supplierID uuid.UUID, request api.UpdateSupplierRequest) (api.Supplier, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		supplier, err := loadSupplier(tx.Clauses(database.ForUpdate), actor, supplierID)
		if err != nil {
			return err
		}
		if err := applySupplierFields(tx, actor, &supplier, request); err != nil {
			return err
		}
		return tx.Select("name", "phone", "note", "search_text", "opening_balance").Updates(&supplier).Error
	})
	if err != nil {
		return api.Supplier{}, fmt.Errorf("update supplier: %w", err)
	}
	return GetSupplier(db, actor, supplierID)
}

// DeleteSupplier deletes a supplier that has no history and no opening balance.
func DeleteSupplier(db *gorm.DB, actor authz.Actor, supplierID uuid.UUID) error {
	if _, err := loadSupplier(db, actor, supplierID); err != nil {
		return err
	}
	deletion := db.Where("id = ? AND opening_balance = 0", supplierID).Delete(&model.Supplier{})
	if database.IsForeignKeyViolation(deletion.Error) || deletion.Error == nil && deletion.RowsAffected == 0 {
		return apperror.InvalidState("supplier %s has purchase orders, payments or an opening balance", supplierID)
	}
	return deletion.Error
}

// applySupplierFields copies fields onto supplier, and audits a change of its opening balance.
func applySupplierFields(tx *gorm.DB, actor authz.Actor, supplier *model.Supplier, fields api.UpdateSupplierRequest) error {
	supplier.Name = text.Normalize(lo.FromPtrOr(fields.Name, supplier.Name))
	supplier.Note = text.Normalize(lo.FromPtrOr(fields.Note, supplier.Note))
	if fields.Phone != nil {
		supplier.Phone = lo.EmptyableToPtr(text.Normalize(*fields.Phone))
	}
	supplier.SearchText = text.BuildSearchText(supplier.Name, lo.FromPtr(supplier.Phone))
	if fields.OpeningBalance == nil {
		return nil
	}

	if !actor.IsOwnerOrManager() || !actor.HasPermission(api.PermissionViewCost) {
		return apperror.Forbidden("opening_balance requires the owner or manager role and permission view_cost")
	}
	oldBalance := supplier.OpeningBalance
	supplier.OpeningBalance = *fields.OpeningBalance
	if oldBalance.Equal(supplier.OpeningBalance) {
		return nil
	}
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: auditActionOpeningBalanceChanged, RefType: api.DocumentTypeSupplier, RefID: supplier.ID,
		Details:     map[string]any{"supplier_name": supplier.Name},
		CostDetails: map[string]any{"old_amount": oldBalance, "new_amount": supplier.OpeningBalance},
	})
}

func toSupplierResponse(actor authz.Actor, row supplierRow) api.Supplier {
	return api.Supplier{
		ID: row.ID, BusinessID: row.BusinessID, Name: row.Name, Phone: row.Phone, Note: row.Note,
		OpeningBalance: actor.FilterCost(row.OpeningBalance), Balance: actor.FilterCost(row.Balance), CreatedAt: row.CreatedAt,
	}
}
