package catalog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
)

// historyRow is the moves that one document made at one time for one reason.
type historyRow struct {
	OccurredAt time.Time
	RefID      uuid.UUID
	Reason     api.StockMoveReason
	RefType    api.DocumentType
	Note       string
	Delta      int
	VariantIDs database.UUIDArray `gorm:"column:variant_ids;type:uuid[]"`
	CreatedBy  uuid.UUID
}

const historyColumns = `occurred_at, ref_id, reason, min(ref_type) AS ref_type, min(note) AS note, sum(delta) AS delta,
	array_agg(DISTINCT variant_id) AS variant_ids, (array_agg(created_by))[1] AS created_by`

var historyKeyset = database.Keyset[historyRow]{
	Columns: []string{"occurred_at", "ref_id", "reason"}, IsDescending: true,
	GetKey: func(row historyRow) []any { return []any{row.OccurredAt, row.RefID, row.Reason} },
}

// historyLabel names a document or a member.
type historyLabel struct {
	ID     uuid.UUID
	Number *string
	Name   *string
}

const historyLabelsSQL = `
	SELECT sales_orders.id, number, name FROM sales_orders LEFT JOIN customers ON customers.id = customer_id
	WHERE sales_orders.id = ANY(@document_ids)
	UNION ALL
	SELECT purchase_orders.id, number, name FROM purchase_orders JOIN suppliers ON suppliers.id = supplier_id
	WHERE purchase_orders.id = ANY(@document_ids)
	UNION ALL
	SELECT transfers.id, number, name FROM transfers JOIN stores ON stores.id IN (from_store, to_store)
	WHERE transfers.id = ANY(@document_ids) AND stores.id <> @store_id
	UNION ALL
	SELECT members.id, NULL, ` + database.UserNameSQL + ` FROM members JOIN users ON users.id = user_id
	WHERE members.id = ANY(@member_ids)`

// ListStockHistory returns a page of a product's moves in a store, summed by document.
func ListStockHistory(db *gorm.DB, actor authz.Actor, productID uuid.UUID, params api.ListStockHistoryParams) (api.StockHistory, error) {
	moves, err := selectStockMoves(db, actor, params.Store, &productID, params.Variant)
	if err != nil {
		return api.StockHistory{}, err
	}
	query := moves.Select(historyColumns).Group("occurred_at, ref_id, reason")
	rows, nextCursor, err := database.ListPage(query, historyKeyset, params.Limit, params.Cursor)
	if err != nil || len(rows) == 0 {
		return api.StockHistory{Items: []api.StockHistoryEntry{}}, err
	}
	labels, err := loadHistoryLabels(db, params.Store, rows)
	if err != nil {
		return api.StockHistory{}, err
	}

	// Counting back from the level reads only the moves of earlier pages, however long the history.
	laterDelta := moves.Select("coalesce(sum(delta), 0)").
		Where("(occurred_at, ref_id, reason) > (?, ?, ?)", historyKeyset.GetKey(rows[0])...)
	var remainingQty int
	err = db.Raw("SELECT (?) - (?)", selectStockQty(db, params.Store, productID, params.Variant), laterDelta).Scan(&remainingQty).Error
	if err != nil {
		return api.StockHistory{}, fmt.Errorf("read remaining stock: %w", err)
	}

	history := api.StockHistory{NextCursor: nextCursor}
	for _, row := range rows {
		history.Items = append(history.Items, api.StockHistoryEntry{
			RefType: row.RefType, RefID: row.RefID, Reason: row.Reason, Note: row.Note,
			DocumentNumber: labels[row.RefID].Number, CounterpartyName: labels[row.RefID].Name,
			VariantIDs: row.VariantIDs, Delta: row.Delta, RemainingQty: remainingQty,
			OccurredAt: row.OccurredAt, CreatedByName: lo.FromPtr(labels[row.CreatedBy].Name),
		})
		remainingQty -= row.Delta
	}
	return history, nil
}

func selectStockQty(db *gorm.DB, storeID, productID uuid.UUID, variantID *uuid.UUID) *gorm.DB {
	query := db.Table("variants").Select("coalesce(sum(qty), 0)").Joins("JOIN stock_levels ON variant_id = variants.id").
		Where("store_id = ? AND variants.product_id = ?", storeID, productID)
	if variantID != nil {
		return query.Where("variant_id = ?", variantID)
	}
	return query
}

func loadHistoryLabels(db *gorm.DB, storeID uuid.UUID, rows []historyRow) (map[uuid.UUID]historyLabel, error) {
	var labels []historyLabel
	err := db.Raw(historyLabelsSQL, map[string]any{
		"store_id":     storeID,
		"document_ids": database.UUIDArray(lo.UniqMap(rows, func(row historyRow, _ int) uuid.UUID { return row.RefID })),
		"member_ids":   database.UUIDArray(lo.UniqMap(rows, func(row historyRow, _ int) uuid.UUID { return row.CreatedBy })),
	}).Scan(&labels).Error
	if err != nil {
		return nil, fmt.Errorf("load history labels: %w", err)
	}
	return lo.KeyBy(labels, func(label historyLabel) uuid.UUID { return label.ID }), nil
}
