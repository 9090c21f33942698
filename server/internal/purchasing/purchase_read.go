package purchasing

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

type purchaseRow struct {
	model.PurchaseOrder
	SupplierName   string
	CreatedByName  string
	QtyOrdered     int
	QtyReceived    int
	QtyReturned    int
	Total          money.Amount
	ReturnedAmount money.Amount
}

type purchaseLineRow struct {
	model.PurchaseLine
	ProductCode string
	ProductName string
	Color       string
	Size        string
}

var purchaseKeyset = database.Keyset[purchaseRow]{
	Columns: []string{"purchase.created_at", "purchase.id"}, IsDescending: true,
	GetKey: func(row purchaseRow) []any { return []any{row.CreatedAt, row.ID} },
}

// selectPurchases values a received order by what arrived, because it may have been closed short.
func selectPurchases(db *gorm.DB, actor authz.Actor) *gorm.DB {
	return db.Table("purchase_orders AS purchase").
		Select("purchase.*, totals.*, suppliers.name AS supplier_name", database.SelectMemberName("purchase.created_by", "created_by_name")).
		Joins("JOIN suppliers ON suppliers.id = purchase.supplier_id").
		Joins(`CROSS JOIN LATERAL (
			SELECT sum(qty_ordered) AS qty_ordered, sum(qty_received) AS qty_received, sum(qty_returned) AS qty_returned,
				sum(unit_cost * CASE purchase.status WHEN 'received' THEN qty_received ELSE qty_ordered END) AS total,
				sum(unit_cost * qty_returned) AS returned_amount
			FROM purchase_lines WHERE po_id = purchase.id
		) AS totals`).
		Where("purchase.business_id = ?", actor.BusinessID)
}

// ListPurchases returns a page of purchase orders, newest first.
func ListPurchases(db *gorm.DB, actor authz.Actor, params api.ListPurchasesParams) (api.PurchaseList, error) {
	storeIDs, err := actor.GetStoreIDs(params.Store)
	if err != nil {
		return api.PurchaseList{}, err
	}
	query := selectPurchases(db, actor).Where("purchase.store_id IN ?", []uuid.UUID(storeIDs))
	if params.Supplier != nil {
		if _, err := loadSupplier(db, actor, *params.Supplier); err != nil {
			return api.PurchaseList{}, err
		}
		query = query.Where("purchase.supplier_id = ?", *params.Supplier)
	}
	if params.Status != nil {
		query = query.Where("purchase.status IN ?", *params.Status)
	}
	rows, nextCursor, err := database.ListPage(query, purchaseKeyset, params.Limit, params.Cursor)
	items := lo.Map(rows, func(row purchaseRow, _ int) api.PurchaseSummary {
		return api.PurchaseSummary{
			ID: row.ID, Number: row.Number, StoreID: row.StoreID, SupplierID: row.SupplierID, SupplierName: row.SupplierName,
			Status: row.Status, CreatedAt: row.CreatedAt,
			QtyOrdered: row.QtyOrdered, QtyReceived: row.QtyReceived, Total: actor.FilterCost(row.Total),
		}
	})
	return api.PurchaseList{Items: items, NextCursor: nextCursor}, err
}

// GetPurchase returns a purchase order with its lines, receipts and returns.
func GetPurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID) (api.Purchase, error) {
	row, err := database.TakeRow[purchaseRow](selectPurchases(db, actor).Where("purchase.id = ?", purchaseID), "purchase", purchaseID)
	if err != nil {
		return api.Purchase{}, err
	}
	if _, err := actor.GetStore(row.StoreID); err != nil {
		return api.Purchase{}, err
	}
	lines, err := listPurchaseLines(db, actor, purchaseID)
	if err != nil {
		return api.Purchase{}, err
	}
	var entries []supplierEntryRow
	err = selectSupplierEntries(db).Where("entry.po_id = ?", purchaseID).Order("entry.occurred_at DESC, entry.id DESC").Find(&entries).Error
	if err != nil {
		return api.Purchase{}, fmt.Errorf("list purchase entries: %w", err)
	}
	return api.Purchase{
		ID: row.ID, Number: row.Number, StoreID: row.StoreID, SupplierID: row.SupplierID, SupplierName: row.SupplierName,
		Status: row.Status, Note: row.Note, OrderedAt: row.OrderedAt, CreatedAt: row.CreatedAt, CreatedByName: row.CreatedByName,
		QtyOrdered: row.QtyOrdered, QtyReceived: row.QtyReceived, QtyReturned: row.QtyReturned,
		Total: actor.FilterCost(row.Total), ReturnedAmount: actor.FilterCost(row.ReturnedAmount),
		Lines: lines, Entries: toSupplierEntryResponses(actor, entries),
	}, nil
}

func listPurchaseLines(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID) ([]api.PurchaseLine, error) {
	var rows []purchaseLineRow
	err := db.Raw(`
		SELECT line.*, products.code AS product_code, products.name AS product_name, variants.color, variants.size
		FROM purchase_lines AS line
		JOIN variants ON variants.id = line.variant_id
		JOIN products ON products.id = line.product_id
		WHERE line.po_id = ? ORDER BY line.line_index`, purchaseID).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list purchase lines: %w", err)
	}
	return lo.Map(rows, func(row purchaseLineRow, _ int) api.PurchaseLine {
		return api.PurchaseLine{
			ID: row.ID, PoID: row.PurchaseID, ProductID: row.ProductID, ProductCode: row.ProductCode, ProductName: row.ProductName,
			VariantID: row.VariantID, Color: row.Color, Size: row.Size,
			QtyOrdered: row.QtyOrdered, QtyReceived: row.QtyReceived, QtyReturned: row.QtyReturned,
			UnitCost: actor.FilterCost(row.UnitCost),
		}
	}), nil
}
