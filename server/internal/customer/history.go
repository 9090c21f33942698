package customer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// entryRow is a customer entry with the labels of its document.
type entryRow struct {
	model.CustomerEntry
	StoreID     *uuid.UUID
	OrderNumber *string
	UnitCount   *int
}

var newestEntryKeyset = database.Keyset[entryRow]{
	Columns: []string{"entry.occurred_at", "entry.id"}, IsDescending: true,
	GetKey: func(row entryRow) []any { return []any{row.OccurredAt, row.ID} },
}

// ListEntries returns one page of a customer's history, newest first.
func ListEntries(db *gorm.DB, actor authz.Actor, customerID uuid.UUID, params api.ListCustomerEntriesParams) (api.CustomerEntryList, error) {
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.CustomerEntryList, error) {
		customer, err := GetCustomer(tx, actor, customerID)
		if err != nil {
			return api.CustomerEntryList{}, err
		}
		query := selectEntries(tx).Where("entry.customer_id = ?", customerID)
		rows, nextCursor, err := database.ListPage(query, newestEntryKeyset, params.Limit, params.Cursor)
		list := api.CustomerEntryList{Items: []api.CustomerEntry{}, NextCursor: nextCursor}
		if err != nil || len(rows) == 0 {
			return list, err
		}

		var laterAmount money.Amount
		err = tx.Raw(`SELECT coalesce(sum(amount), 0) FROM customer_entries
			WHERE customer_id = ? AND (occurred_at, id) > (?, ?)`, customerID, rows[0].OccurredAt, rows[0].ID).Row().Scan(&laterAmount)
		if err != nil {
			return list, fmt.Errorf("sum later customer entries: %w", err)
		}
		balance := customer.Balance.Sub(laterAmount)
		for _, row := range rows {
			list.Items = append(list.Items, toEntryResponse(actor, row, balance))
			balance = balance.Sub(row.Amount)
		}
		return list, nil
	})
}

// selectEntries counts the units of an order or a return from the lines that share its time,
// because the order's own unit_count is net of returns.
func selectEntries(db *gorm.DB) *gorm.DB {
	return db.Table("customer_entries AS entry").
		Select(`entry.*, coalesce(payments.store_id, sales_orders.store_id) AS store_id, sales_orders.number AS order_number,
			CASE WHEN entry.kind IN ('order', 'return') THEN (
				SELECT abs(sum(qty)) FROM order_lines WHERE order_id = entry.ref_id
					AND occurred_at = entry.occurred_at AND (qty < 0) = (entry.kind = 'return')
			) END AS unit_count`).
		Joins("LEFT JOIN payments ON entry.ref_type = 'payment' AND payments.id = entry.ref_id").
		Joins("LEFT JOIN sales_orders ON sales_orders.id = CASE WHEN entry.ref_type = 'order' THEN entry.ref_id ELSE payments.order_id END")
}

func toEntryResponse(actor authz.Actor, row entryRow, runningBalance money.Amount) api.CustomerEntry {
	return api.CustomerEntry{
		ID: row.ID, Kind: row.Kind, Amount: row.Amount, RunningBalance: runningBalance, Method: row.Method,
		RefType: row.RefType, RefID: row.RefID, StoreID: row.StoreID, OrderNumber: row.OrderNumber, UnitCount: row.UnitCount,
		OccurredAt: row.OccurredAt, Date: *toCalendarDate(actor, &row.OccurredAt),
	}
}
