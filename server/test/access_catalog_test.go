package test

import (
	"bytes"
	"image"
	"image/png"

	"github.com/samber/lo"

	"sizerun.app/server/api"
)

func init() {
	const adjustment = `{"client_uuid": "{new}", "store_id": "{store}", "reason": "opening_stock",
		"lines": [{"id": "{new}", "variant_id": "{product.line}", "delta": 10}]}`
	addRecord("product", "POST /products",
		`{"code": "{name}", "name": "Tee", "category": "{name}", "cost": "37.13", "retail_price": "50", "colors": [], "sizes": []}`)
	addRecord("product", "POST /stock-adjustments", adjustment)

	editProducts := memberWith(api.PermissionEditProducts)
	addRoute(anyMember, inStore, "GET /products?store={store}", "")
	addRoute(editProducts, inBusiness, "POST /products", `{"code": "{new}", "name": "Tee", "retail_price": "50", "colors": [], "sizes": []}`)
	addRoute(anyMember, inBusiness, "GET /products/{product}", "")
	addRoute(editProducts, inBusiness, "PATCH /products/{product}", `{"name": "Renamed"}`)
	addRoute(editProducts, inBusiness, "DELETE /products/{product}", "")
	addRoute(editProducts, inBusiness, "POST /products/{product}/barcodes", "")
	routeCases = append(routeCases, routeCase{editProducts, inBusiness, requestTemplate{
		line: "POST /products/{product}/photos", body: "{}", file: encodeBlankPNG(), fileName: "photo.png",
	}})
	// A photo's name has 128 random bits, and an image view sends no token.
	addRoute(anyone, inBusiness, "GET /photos/{new}", "")
	addRoute(anyMember, inBusiness, "GET /sync/products", "")

	addRoute(anyMember, inBusiness, "GET /products/{product}/stock", "")
	addRoute(anyMember, inStore, "GET /products/{product}/stock-history?store={store}&variant={product.line}", "")
	addRoute(anyMember, inStore, "GET /product-sales?store={store}", "")
	addRoute(anyMember, inStore, "GET /sync/stock-levels?store={store}", "")
	addRoute(anyMember, inStore, "GET /stock-levels?store={store}&product={product}", "")
	addRoute(anyMember, inStore, "GET /stock-moves?store={store}&product={product}&variant={product.line}", "")
	addRoute(memberWith(api.PermissionStocktake), inStore, "POST /stock-adjustments", adjustment)
}

func encodeBlankPNG() []byte {
	var content bytes.Buffer
	lo.Must0(png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return content.Bytes()
}
