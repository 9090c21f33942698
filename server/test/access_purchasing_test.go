package test

import (
	"sizerun.app/server/api"
)

func init() {
	purchases := memberWith(api.PermissionPurchases)
	purchasesWithCost := memberWith(api.PermissionPurchases, api.PermissionViewCost)

	// The balance equals the cost, so that the cost tests also notice a supplier's balance.
	addRecord("supplier", "POST /suppliers", `{"name": "Mill", "opening_balance": "37.13"}`)
	addRecord("unused_supplier", "POST /suppliers", `{"name": "Unused"}`)
	addRoute(purchases, inBusiness, "GET /suppliers", "")
	addRoute(purchases, inBusiness, "POST /suppliers", `{"name": "Mill"}`)
	addRoute(purchases, inBusiness, "GET /suppliers/{supplier}", "")
	addRoute(purchases, inBusiness, "PATCH /suppliers/{supplier}", `{"name": "Renamed"}`)
	addRoute(purchases, inBusiness, "DELETE /suppliers/{unused_supplier}", "")
	addRoute(purchases, inBusiness, "GET /suppliers/{supplier}/entries", "")
	addRoute(purchasesWithCost, inStore, "POST /suppliers/{supplier}/payments",
		`{"client_uuid": "{new}", "store_id": "{store}", "amount": "1", "method": "cash"}`)

	const (
		purchase = `{"store_id": "{store}", "supplier_id": "{supplier}",
			"lines": [{"id": "{new}", "variant_id": "{product.line}", "qty_ordered": 4}]}`
		oneUnit = `{"client_uuid": "{new}", "lines": [{"line_id": "{partial_purchase.line}", "qty": 1}]}`
	)
	addRecord("purchase", "POST /purchases", purchase)
	addRecord("partial_purchase", "POST /purchases", purchase)
	addRecord("partial_purchase", "POST /purchases/{partial_purchase}/order", "")
	addRecord("partial_purchase", "POST /purchases/{partial_purchase}/receive", oneUnit)
	addRoute(purchases, inStore, "GET /purchases?store={store}&supplier={supplier}", "")
	addRoute(purchases, inStore, "POST /purchases", purchase)
	addRoute(purchases, inStore, "GET /purchases/{partial_purchase}", "")
	addRoute(purchases, inStore, "PATCH /purchases/{purchase}", `{"supplier_id": "{supplier}",
		"lines": [{"id": "{new}", "variant_id": "{product.line}", "qty_ordered": 5}]}`)
	addRoute(purchases, inStore, "POST /purchases/{purchase}/order", "")
	addRoute(purchases, inStore, "POST /purchases/{purchase}/cancel", "")
	addRoute(purchases, inStore, "POST /purchases/{partial_purchase}/receive", oneUnit)
	addRoute(purchases, inStore, "POST /purchases/{partial_purchase}/returns", oneUnit)
	addRoute(purchases, inStore, "POST /purchases/{partial_purchase}/close", "")

	addRoute(purchasesWithCost, inBusiness, "POST /product-costs", `{"product_ids": ["{product}"]}`)
	addRoute(purchasesWithCost, inBusiness, "POST /cost-offers", `{"lines": [{"variant_id": "{product.line}", "qty": 1, "unit_cost": "40"}]}`)
	addRoute(purchases, inStore, "GET /restock-suggestions?store={store}", "")
	addRoute(purchases, inStore, "GET /restock-suggestions/count?store={store}", "")
}
