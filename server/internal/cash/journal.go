// Package cash reads a store's cash journal, and records cash in, cash out and day closes.
package cash

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

// entryRow is a cash entry with the labels of its member and document.
type entryRow struct {
	model.CashEntry
	CreatedByName    string
	OrderNumber      *string
	CounterpartyName *string
	ExpenseCategory  *string
}

var newestEntryKeyset = database.Keyset[model.CashEntry]{
	Columns: []string{"occurred_at", "id"}, IsDescending: true,
	GetKey: func(entry model.CashEntry) []any { return []any{entry.OccurredAt, entry.ID} },
}

// ListEntries returns one page of a store's journal, newest first. Running balances are counted
// back from the current balance, so a page does not read the entries before it.
func ListEntries(db *gorm.DB, actor authz.Actor, params api.ListCashEntriesParams) (api.CashEntryList, error) {
	if err := authz.CheckOptionalDateRange(params.StartDate, params.EndDate); err != nil {
		return api.CashEntryList{}, err
	}
	store, err := actor.GetStore(params.Store)
	if err != nil {
		return api.CashEntryList{}, err
	}
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.CashEntryList, error) {
		scope := journalScope{storeID: store.ID, method: params.Method}
		query := scope.selectRows(tx, "cash_entries")
		if params.StartDate != nil {
			query = query.Where("occurred_at >= ?", store.GetDayStart(params.StartDate.Time))
		}
		if params.EndDate != nil {
			query = query.Where("occurred_at < ?", store.GetDayEnd(params.EndDate.Time))
		}
		entries, nextCursor, err := database.ListPage(query, newestEntryKeyset, params.Limit, params.Cursor)
		if err != nil || len(entries) == 0 {
			return api.CashEntryList{Items: []api.CashEntry{}}, err
		}
		balance, err := scope.getBalanceAfter(tx, entries[0].OccurredAt, entries[0].ID)
		if err != nil {
			return api.CashEntryList{}, err
		}
		items, err := loadLabelledEntries(tx, actor, lo.Map(entries, func(entry model.CashEntry, _ int) uuid.UUID { return entry.ID }))
		for index := range items {
			items[index].RunningBalance = new(balance)
			balance = balance.Sub(items[index].Amount)
		}
		return api.CashEntryList{Items: items, NextCursor: nextCursor}, err
	})
}

// loadLabelledEntries returns the entries newest first. The joins run on one page of IDs only,
// whatever plan the page's own query gets.
func loadLabelledEntries(db *gorm.DB, actor authz.Actor, entryIDs database.UUIDArray) ([]api.CashEntry, error) {
	var rows []entryRow
	err := db.Raw(`
		SELECT entry.*, `+database.SelectMemberName("entry.created_by", "created_by_name")+`, sales_orders.number AS order_number,
			coalesce(customers.name, suppliers.name) AS counterparty_name, expenses.category AS expense_category
		FROM `+ledger.LabelledCashEntriesSQL+`
		WHERE entry.id = ANY(?)
		ORDER BY entry.occurred_at DESC, entry.id DESC`, entryIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("label cash entries: %w", err)
	}
	entries := make([]api.CashEntry, len(rows))
	for index, row := range rows {
		store, err := actor.GetStore(row.StoreID)
		if err != nil {
			return nil, err
		}
		entries[index] = toEntryResponse(store, row)
	}
	return entries, nil
}

func toEntryResponse(store authz.Store, row entryRow) api.CashEntry {
	return api.CashEntry{
		ID: row.ID, StoreID: row.StoreID, Amount: row.Amount, Kind: row.Kind, Method: row.Method,
		RefType: row.RefType, RefID: row.RefID, Note: row.Note,
		OrderNumber: row.OrderNumber, CounterpartyName: row.CounterpartyName, ExpenseCategory: row.ExpenseCategory,
		OccurredAt: row.OccurredAt, Date: types.Date{Time: store.GetDate(row.OccurredAt)},
		CreatedAt: row.CreatedAt, CreatedBy: row.CreatedBy, CreatedByName: row.CreatedByName,
	}
}
