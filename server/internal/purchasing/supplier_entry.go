package purchasing

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

type supplierEntryRow struct {
	model.SupplierEntry
	PurchaseNumber *string
	CreatedByName  string
}

var supplierEntryKeyset = database.Keyset[supplierEntryRow]{
	Columns: []string{"entry.occurred_at", "entry.id"}, IsDescending: true,
	GetKey: func(row supplierEntryRow) []any { return []any{row.OccurredAt, row.ID} },
}

func selectSupplierEntries(db *gorm.DB) *gorm.DB {
	return db.Table("supplier_entries AS entry").
		Select("entry.*, purchase_orders.number AS purchase_number", database.SelectMemberName("entry.created_by", "created_by_name")).
		Joins("LEFT JOIN purchase_orders ON purchase_orders.id = entry.po_id")
}

// ListSupplierEntries returns a page of a supplier's history in the stores that the member may access.
func ListSupplierEntries(
	db *gorm.DB, actor authz.Actor, supplierID uuid.UUID, params api.ListSupplierEntriesParams,
) (api.SupplierEntryList, error) {
	if _, err := loadSupplier(db, actor, supplierID); err != nil {
		return api.SupplierEntryList{}, err
	}
	query := selectSupplierEntries(db).
		Where("entry.supplier_id = ? AND entry.store_id = ANY(?)", supplierID, database.UUIDArray(actor.StoreIDs))
	rows, nextCursor, err := database.ListPage(query, supplierEntryKeyset, params.Limit, params.Cursor)
	return api.SupplierEntryList{Items: toSupplierEntryResponses(actor, rows), NextCursor: nextCursor}, err
}

func toSupplierEntryResponses(actor authz.Actor, rows []supplierEntryRow) []api.SupplierEntry {
	return lo.Map(rows, func(row supplierEntryRow, _ int) api.SupplierEntry {
		return api.SupplierEntry{
			ID: row.ID, StoreID: row.StoreID, Kind: row.Kind, Amount: actor.FilterCost(row.Amount), UnitCount: row.UnitCount,
			PoID: row.PurchaseID, PurchaseNumber: row.PurchaseNumber, Method: row.Method, Note: row.Note,
			OccurredAt: row.OccurredAt, CreatedByName: row.CreatedByName,
		}
	})
}
