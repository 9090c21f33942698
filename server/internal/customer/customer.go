// Package customer keeps customers and reads their history, debt ageing and statements.
// Package sales records the orders and payments that change their balances.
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
	"sizerun.app/server/internal/model"
)

// oldestDebtSQL is the time of a customer's oldest unpaid amount, or NULL when nothing is owed.
const oldestDebtSQL = `least(
	CASE WHEN opening_balance_paid < opening_balance THEN opening_balance_at END,
	(SELECT min(sold_at) FROM sales_orders WHERE customer_id = customers.id AND status = 'open'))`

var changeSource = database.ChangeSource{Table: "customers", IDColumn: "id", ScopeColumn: "business_id", PageSize: 1000}

type customerRow struct {
	model.Customer
	OldestDebtAt *time.Time
}

// GetCustomer returns a customer of the business.
func GetCustomer(db *gorm.DB, actor authz.Actor, customerID uuid.UUID) (api.Customer, error) {
	row, err := database.TakeRow[customerRow](selectCustomers(db, actor).Where("id = ?", customerID), "customer", customerID)
	if err != nil {
		return api.Customer{}, err
	}
	return toCustomerResponse(actor, row), nil
}

// SyncCustomers returns the customers that changed since cursor.
func SyncCustomers(db *gorm.DB, actor authz.Actor, cursor *string) (api.CustomerChanges, error) {
	changes, err := database.ReadChanges(db, changeSource, actor.BusinessID, cursor)
	if err != nil {
		return api.CustomerChanges{}, err
	}
	var rows []customerRow
	if err := selectCustomers(db, actor).Where("id = ANY(?)", changes.ChangedIDs).Find(&rows).Error; err != nil {
		return api.CustomerChanges{}, fmt.Errorf("load changed customers: %w", err)
	}
	return api.CustomerChanges{
		Items: toCustomerResponses(actor, rows), DeletedIDs: changes.DeletedIDs,
		NextCursor: changes.NextCursor, HasMore: changes.HasMore, IsReset: changes.IsReset,
	}, nil
}

func selectCustomers(db *gorm.DB, actor authz.Actor) *gorm.DB {
	return db.Table("customers").Select("customers.*, "+oldestDebtSQL+" AS oldest_debt_at").
		Where("business_id = ?", actor.BusinessID)
}

func getToday(actor authz.Actor) time.Time { return actor.GetFirstStore().GetDate(actor.RequestTime) }

func toCalendarDate(actor authz.Actor, instant *time.Time) *types.Date {
	if instant == nil {
		return nil
	}
	return &types.Date{Time: actor.GetFirstStore().GetDate(*instant)}
}

func toCustomerResponses(actor authz.Actor, rows []customerRow) []api.Customer {
	return lo.Map(rows, func(row customerRow, _ int) api.Customer { return toCustomerResponse(actor, row) })
}

func toCustomerResponse(actor authz.Actor, row customerRow) api.Customer {
	return api.Customer{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Tier: row.Tier, Note: row.Note,
		CreditLimit: row.CreditLimit, Balance: row.Balance,
		OpeningBalance: row.OpeningBalance, OpeningBalancePaid: row.OpeningBalancePaid,
		OpeningBalanceDate: toCalendarDate(actor, row.OpeningBalanceAt),
		OldestDebtDate:     toCalendarDate(actor, row.OldestDebtAt),
		CreatedAt:          row.CreatedAt,
	}
}
