package sales

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

var orderKeyset = database.Keyset[orderRow]{
	Columns: []string{"sold_at", "id"}, IsDescending: true,
	GetKey: func(order orderRow) []any { return []any{order.SoldAt, order.ID} },
}

// ListOrders returns the orders that match params, newest first.
func ListOrders(db *gorm.DB, actor authz.Actor, params api.ListOrdersParams) (api.OrderPage, error) {
	stores, err := actor.GetStores(params.Store)
	if err != nil {
		return api.OrderPage{}, err
	}
	matchingOrders, err := filterOrders(db, actor, stores, params)
	if err != nil {
		return api.OrderPage{}, err
	}
	orders, nextCursor, err := database.ListPage(matchingOrders.Select("*", selectCustomerNameSQL), orderKeyset, params.Limit, params.Cursor)
	if err != nil {
		return api.OrderPage{}, err
	}

	storesByID := lo.KeyBy(stores, func(store authz.Store) uuid.UUID { return store.ID })
	page := api.OrderPage{NextCursor: nextCursor, Items: lo.Map(orders, func(order orderRow, _ int) api.OrderSummary {
		return toAPIOrderSummary(storesByID[order.StoreID], order)
	})}
	if actor.HasPermission(api.PermissionViewReports) {
		dayTotals, err := sumOrdersByDate(db, matchingOrders, stores, page.Items)
		if err != nil {
			return api.OrderPage{}, err
		}
		page.DayTotals = &dayTotals
	}
	return page, nil
}

// filterOrders returns a query for the matching orders, which may be extended more than once.
func filterOrders(db *gorm.DB, actor authz.Actor, stores []authz.Store, params api.ListOrdersParams) (*gorm.DB, error) {
	if err := checkOrderFilter(db, actor, params); err != nil {
		return nil, err
	}
	query := db.Table("sales_orders").Where(matchStoresAndDates(db, stores, params.StartDate, params.EndDate))
	if len(stores) > 1 {
		// Only the business's index has the orders of several stores in time order.
		query = query.Where("business_id = ?", actor.BusinessID)
	}
	if params.Customer != nil {
		query = query.Where("customer_id = ?", params.Customer)
	}
	if params.Clerk != nil {
		query = query.Where("clerk_id = ?", params.Clerk)
	}
	if params.Status != nil {
		query = query.Where("status = ?", params.Status)
	}
	if search := text.Normalize(lo.FromPtr(params.Search)); search != "" {
		condition, err := matchSearch(db, actor, stores, search)
		if err != nil {
			return nil, err
		}
		query = query.Where(condition)
	}
	return query.Session(&gorm.Session{}), nil
}

func checkOrderFilter(db *gorm.DB, actor authz.Actor, params api.ListOrdersParams) error {
	if err := authz.CheckOptionalDateRange(params.StartDate, params.EndDate); err != nil {
		return err
	}
	if params.Clerk != nil {
		if _, err := database.TakeBusinessRow[model.Member](db.Select("id"), actor.BusinessID, "member", *params.Clerk); err != nil {
			return err
		}
	}
	if params.Customer != nil {
		return checkCustomerExists(db, actor, *params.Customer)
	}
	return nil
}

// matchStoresAndDates returns a condition for each store, because a date depends on its time zone.
func matchStoresAndDates(db *gorm.DB, stores []authz.Store, startDate, endDate *types.Date) *gorm.DB {
	condition := db.Where("false")
	for _, store := range stores {
		storeCondition := db.Where("store_id = ?", store.ID)
		if startDate != nil {
			storeCondition = storeCondition.Where("sold_at >= ?", store.GetDayStart(startDate.Time))
		}
		if endDate != nil {
			storeCondition = storeCondition.Where("sold_at < ?", store.GetDayEnd(endDate.Time))
		}
		condition = condition.Or(storeCondition)
	}
	return condition
}

func toAPIOrderSummary(store authz.Store, order orderRow) api.OrderSummary {
	return api.OrderSummary{
		ID: order.ID, Number: order.Number, ClientUUID: order.ClientUUID, StoreID: order.StoreID,
		CustomerID: order.CustomerID, CustomerName: order.CustomerName, ClerkID: order.ClerkID, Status: order.Status,
		Total: order.Total, Paid: order.Paid, AmountOwed: order.GetAmountOwed(), UnitCount: order.UnitCount,
		SoldAt: order.SoldAt, SoldDate: types.Date{Time: store.GetDate(order.SoldAt)},
	}
}

func checkCustomerExists(db *gorm.DB, actor authz.Actor, customerID uuid.UUID) error {
	_, err := database.TakeBusinessRow[model.Customer](db.Select("id"), actor.BusinessID, "customer", customerID)
	return err
}
