package test

import (
	"sizerun.app/server/api"
)

func init() {
	viewReports := memberWith(api.PermissionViewReports)

	addRoute(viewReports, inStore, "GET /reports/daily?store={store}&date=2027-01-15", "")
	for _, name := range []string{"summary", "trend", "best-sellers", "customers", "clerks"} {
		addRoute(viewReports, inStore, "GET /reports/"+name+"?store={store}&"+accessDateRange, "")
	}
	addRoute(viewReports, inStore, "GET /reports/variants?store={store}&product={product}&"+accessDateRange, "")
	addRoute(viewReports, inStore, "GET /reports/stock-value?store={store}", "")
	addRoute(viewReports, inStore, "GET /reports/negative-stock?store={store}", "")
	addRoute(viewReports, inStore, "GET /reports/slow-stock?store={store}&day_count=30", "")
	addRoute(viewReports, inBusiness, "GET /reports/debts", "")
}
