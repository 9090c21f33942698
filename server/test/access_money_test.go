package test

import (
	"sizerun.app/server/api"
)

const accessDateRange = "start_date=2027-01-15&end_date=2027-01-15"

func init() {
	viewReports, expenses := memberWith(api.PermissionViewReports), memberWith(api.PermissionExpenses)

	addRecord("customer", "POST /customers", `{"name": "Maya", "tier": "wholesale", "opening_balance": "500"}`)
	addRoute(anyMember, inBusiness, "GET /customers", "")
	addRoute(anyMember, inBusiness, "POST /customers", `{"name": "Maya", "tier": "retail"}`)
	addRoute(anyMember, inBusiness, "GET /customers/{customer}", "")
	addRoute(anyMember, inBusiness, "PATCH /customers/{customer}", `{"name": "Renamed"}`)
	addRoute(anyMember, inBusiness, "GET /customers/{customer}/entries", "")
	addRoute(anyMember, inBusiness, "GET /customers/{customer}/ageing", "")
	addRoute(anyMember, inBusiness, "GET /customers/{customer}/statement?"+accessDateRange, "")
	addRoute(anyMember, inBusiness, "GET /sync/customers", "")
	addRoute(viewReports, inBusiness, "GET /statements?"+accessDateRange, "")

	const expense = `{"client_uuid": "{new}", "store_id": "{store}", "amount": "30", "category": "Rent", "date": "2027-01-15"}`
	addRecord("expense", "POST /expenses", expense)
	addRoute(expenses, inStore, "GET /expenses?store={store}", "")
	addRoute(expenses, inStore, "POST /expenses", expense)
	addRoute(expenses, inStore, "GET /expenses/{expense}", "")
	addRoute(expenses, inStore, "PATCH /expenses/{expense}", `{"store_id": "{store}"}`)
	addRoute(expenses, inStore, "DELETE /expenses/{expense}", "")
	addRoute(expenses, inStore, "GET /expense-categories?store={store}", "")

	const dayClose = `{"client_uuid": "{new}", "store_id": "{store}", "counted_cash": "10"}`
	addRecord("day_close", "POST /day-closes", dayClose)
	addRoute(viewReports, inStore, "GET /cash-entries?store={store}", "")
	addRoute(viewReports, inStore, "GET /cash-summary?store={store}&"+accessDateRange, "")
	addRoute(expenses, inStore, "POST /cash-entries",
		`{"client_uuid": "{new}", "store_id": "{store}", "kind": "cash_in", "amount": "5", "method": "cash"}`)
	addRoute(expenses, inStore, "GET /cash-drawer?store={store}", "")
	addRoute(expenses, inStore, "GET /day-closes?store={store}", "")
	addRoute(expenses, inStore, "POST /day-closes", dayClose)
}
