package customer

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// outsideEntries describes a customer's entries before and after a statement's range.
type outsideEntries struct {
	CustomerID      uuid.UUID
	EarlierAmount   money.Amount
	HasLaterEntries bool
}

// GetStatement returns a customer's statement for a date range.
func GetStatement(db *gorm.DB, actor authz.Actor, customerID uuid.UUID, params api.GetCustomerStatementParams) (api.Statement, error) {
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.Statement, error) {
		customer, err := GetCustomer(tx, actor, customerID)
		if err != nil {
			return api.Statement{}, err
		}
		statements, err := buildStatements(tx, actor, []api.Customer{customer}, params.StartDate, params.EndDate)
		return lo.FirstOrEmpty(statements), err
	})
}

// ListDebtorStatements returns the statements of one page of debtors, oldest debt first.
func ListDebtorStatements(db *gorm.DB, actor authz.Actor, params api.ListDebtorStatementsParams) (api.StatementList, error) {
	return database.ReadSnapshot(db, func(tx *gorm.DB) (api.StatementList, error) {
		debtors, err := ListCustomers(tx, actor, api.ListCustomersParams{
			Sort: new(api.CustomerSortOldestDebt), Limit: params.Limit, Cursor: params.Cursor,
		})
		if err != nil {
			return api.StatementList{}, err
		}
		statements, err := buildStatements(tx, actor, debtors.Items, params.StartDate, params.EndDate)
		return api.StatementList{Items: statements, NextCursor: debtors.NextCursor}, err
	})
}

// buildStatements runs the same three queries for any number of customers.
func buildStatements(tx *gorm.DB, actor authz.Actor, customers []api.Customer, startDate, endDate types.Date) ([]api.Statement, error) {
	if err := authz.CheckDateRange(startDate.Time, endDate.Time); err != nil {
		return nil, err
	}
	store := actor.GetFirstStore()
	startTime, endTime := store.GetDayStart(startDate.Time), store.GetDayEnd(endDate.Time)
	customerIDs := database.UUIDArray(lo.Map(customers, func(customer api.Customer, _ int) uuid.UUID { return customer.ID }))

	outsideByCustomerID, err := loadOutsideEntries(tx, customerIDs, startTime, endTime)
	if err != nil {
		return nil, err
	}
	entriesByCustomerID, err := loadEntriesInRange(tx, customerIDs, startTime, endTime)
	if err != nil {
		return nil, err
	}
	ageingByCustomerID, err := loadAgeing(tx, actor, customerIDs, lo.Earliest(endDate.Time, getToday(actor)))
	if err != nil {
		return nil, err
	}

	return lo.Map(customers, func(customer api.Customer, _ int) api.Statement {
		outside := outsideByCustomerID[customer.ID]
		statement := api.Statement{
			Customer: customer, StartDate: startDate, EndDate: endDate, Entries: []api.CustomerEntry{},
			OpeningBalance: outside.EarlierAmount, ClosingBalance: outside.EarlierAmount,
		}
		for _, row := range entriesByCustomerID[customer.ID] {
			statement.ClosingBalance = statement.ClosingBalance.Add(row.Amount)
			statement.Entries = append(statement.Entries, toEntryResponse(actor, row, statement.ClosingBalance))
		}
		// The current debts explain the closing balance only if nothing has happened since.
		if !outside.HasLaterEntries {
			statement.Ageing = new(ageingByCustomerID[customer.ID])
		}
		return statement
	}), nil
}

func loadOutsideEntries(tx *gorm.DB, customerIDs database.UUIDArray, startTime, endTime time.Time) (map[uuid.UUID]outsideEntries, error) {
	var rows []outsideEntries
	err := tx.Raw(`
		SELECT customer_id, coalesce(sum(amount) FILTER (WHERE occurred_at < ?), 0) AS earlier_amount,
			max(occurred_at) >= ? AS has_later_entries
		FROM customer_entries WHERE customer_id = ANY(?) GROUP BY customer_id`, startTime, endTime, customerIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum earlier customer entries: %w", err)
	}
	return lo.KeyBy(rows, func(row outsideEntries) uuid.UUID { return row.CustomerID }), nil
}

func loadEntriesInRange(tx *gorm.DB, customerIDs database.UUIDArray, startTime, endTime time.Time) (map[uuid.UUID][]entryRow, error) {
	var rows []entryRow
	err := selectEntries(tx).
		Where("entry.customer_id = ANY(?) AND entry.occurred_at >= ? AND entry.occurred_at < ?", customerIDs, startTime, endTime).
		Order("entry.occurred_at, entry.id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list customer entries: %w", err)
	}
	return lo.GroupBy(rows, func(row entryRow) uuid.UUID { return row.CustomerID }), nil
}
