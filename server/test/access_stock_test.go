package test

import (
	"sizerun.app/server/api"
)

func init() {
	const transfer = `{"from_store": "{store}", "to_store": "{second_store}",
		"lines": [{"id": "{new}", "variant_id": "{product.line}", "qty": 1}]}`
	transfers := memberWith(api.PermissionTransfers)
	addRecord("transfer", "POST /transfers", transfer)
	addRecord("sent_transfer", "POST /transfers", transfer)
	addRecord("sent_transfer", "POST /transfers/{sent_transfer}/send", "")
	addRoute(transfers, inStore, "GET /transfers?store={store}", "")
	addRoute(transfers, inStore, "GET /transfers/incoming-count?store={store}", "")
	addRoute(transfers, inStore, "POST /transfers", transfer)
	addRoute(transfers, inStore, "GET /transfers/{sent_transfer}", "")
	addRoute(transfers, inStore, "PATCH /transfers/{transfer}", `{"to_store": "{second_store}",
		"lines": [{"id": "{new}", "variant_id": "{product.line}", "qty": 2}]}`)
	addRoute(transfers, inStore, "POST /transfers/{transfer}/send", "")
	addRoute(transfers, inStore, "POST /transfers/{transfer}/cancel", "")
	addRoute(transfers, inStore, "POST /transfers/{sent_transfer}/receive", `{"lines": [{"line_id": "{sent_transfer.line}", "qty": 1}]}`)
}

func init() {
	const count = `{"lines": [{"variant_id": "{product.line}", "counted": 9}]}`
	stocktake := memberWith(api.PermissionStocktake)
	// The ignored parameter creates {product}, whose category {name} the stocktake covers.
	addRecord("stocktake", "POST /stocktakes?covers={product}", `{"store_id": "{store}", "category": "{name}"}`)
	addRecord("stocktake", "PATCH /stocktakes/{stocktake}/lines", count)
	addRoute(stocktake, inStore, "GET /stocktakes?store={store}", "")
	addRoute(stocktake, inStore, "POST /stocktakes", `{"store_id": "{store}", "category": "{name}"}`)
	for _, suffix := range []string{"", "/totals", "/lines", "/counts"} {
		addRoute(stocktake, inStore, "GET /stocktakes/{stocktake}"+suffix, "")
	}
	addRoute(stocktake, inStore, "PATCH /stocktakes/{stocktake}/lines", count)
	for _, action := range []string{"zero-uncounted", "post", "cancel"} {
		addRoute(stocktake, inStore, "POST /stocktakes/{stocktake}/"+action, "")
	}
}
