package test

import "sizerun.app/server/api"

func init() {
	editProducts := memberWith(api.PermissionEditProducts)
	routeCases = append(routeCases,
		routeCase{editProducts, inStore, requestTemplate{
			line: "POST /product-imports", body: `{"store_id": "{store}"}`, file: []byte("code,price\nA,5\n"), fileName: "products.csv",
		}},
		routeCase{editProducts, inBusiness, requestTemplate{
			line: "POST /customer-imports", body: "{}", file: []byte("name\nAna\n"), fileName: "customers.csv",
		}},
	)
	addRoute(editProducts, inBusiness, "GET /import-templates?kind=products", "")
	addRoute(memberWith(api.PermissionViewReports), inStore, "GET /exports?kind=orders&store={store}", "")
}
