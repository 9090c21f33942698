package test

import (
	"sizerun.app/server/api"
)

func init() {
	const (
		order = `{"client_uuid": "{new}", "store_id": "{store}", "customer_id": "{customer}", "tier": "retail", "payments": [],
			"lines": [{"id": "{new}", "variant_id": "{product.line}", "qty": 2, "unit_price": "50"}]}`
		payment       = `{"client_uuid": "{new}", "store_id": "{store}", "amount": "1", "method": "cash"}`
		returnedLines = `[{"line_id": "{order.line}", "qty": 1}]`
	)
	addRecord("order", "POST /orders", order)
	addRecord("payment", "POST /customers/{customer}/payments", payment)

	voidOrder := memberWith(api.PermissionVoidOrder)
	addRoute(anyMember, inStore, "POST /orders", order)
	addRoute(anyMember, inStore, "GET /orders?store={store}", "")
	addRoute(anyMember, inBusiness, "GET /orders?customer={customer}&clerk={member}", "")
	addRoute(anyMember, inStore, "GET /orders/{order}", "")
	addRoute(anyMember, inStore, "POST /orders/{order}/payments", `{"client_uuid": "{new}", "amount": "1", "method": "cash"}`)
	addRoute(anyMember, inStore, "POST /orders/{order}/return-preview", `{"lines": `+returnedLines+`}`)
	addRoute(anyMember, inStore, "POST /orders/{order}/returns", `{"client_uuid": "{new}", "lines": `+returnedLines+`}`)
	addRoute(anyMember, inStore, "POST /orders/{order}/exchanges", `{"client_uuid": "{new}", "return_lines": `+returnedLines+`,
		"lines": [{"id": "{new}", "variant_id": "{product.line}", "qty": 1, "unit_price": "50"}], "payments": []}`)
	addRoute(voidOrder, inStore, "GET /orders/{order}/void-preview", "")
	addRoute(voidOrder, inStore, "POST /orders/{order}/void", "")

	addRoute(anyMember, inBusiness, "GET /customers/{customer}/last-prices", "")
	addRoute(anyMember, inStore, "POST /customers/{customer}/payments", payment)
	addRoute(onlyOwner, inBusiness, "POST /customers/{customer}/write-offs", `{"client_uuid": "{new}", "amount": "1"}`)
	addRoute(anyMember, inBusiness, "GET /payments?customer={customer}", "")
	addRoute(anyMember, inStore, "GET /payments/{payment}", "")
	addRoute(voidOrder, inStore, "POST /payments/{payment}/void", "")
}
