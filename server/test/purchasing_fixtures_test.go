package test

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func createSupplier(shop *apitest.Shop, fields apitest.JSON) api.Supplier {
	shop.T.Helper()
	return apitest.Decode[api.Supplier](shop.Post("/suppliers", lo.Assign(apitest.JSON{"name": "Harbour Knits"}, fields)))
}

func getSupplierBalance(shop *apitest.Shop, supplierID uuid.UUID) string {
	shop.T.Helper()
	return apitest.Decode[api.Supplier](shop.Get("/suppliers/%s", supplierID)).Balance.String()
}

// buildPurchaseLine omits unit_cost when unitCost is empty.
func buildPurchaseLine(variantID uuid.UUID, qty int, unitCost string) apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "variant_id": variantID, "qty_ordered": qty, "unit_cost": lo.EmptyableToPtr(unitCost)}
}

// buildPurchaseRequest describes an order from a new supplier for the shop's first store.
func buildPurchaseRequest(shop *apitest.Shop, status api.PurchaseStatus, lines ...apitest.JSON) apitest.JSON {
	shop.T.Helper()
	return apitest.JSON{
		"client_uuid": uuid.New(), "store_id": shop.Store.ID, "supplier_id": createSupplier(shop, nil).ID, "status": status, "lines": lines,
	}
}

func createPurchase(shop *apitest.Shop, status api.PurchaseStatus, lines ...apitest.JSON) api.Purchase {
	shop.T.Helper()
	return apitest.Decode[api.Purchase](shop.Post("/purchases", buildPurchaseRequest(shop, status, lines...)))
}

// purchaseNewProduct creates an order of qty units, at 30 each, of a new product with one variant.
func purchaseNewProduct(shop *apitest.Shop, status api.PurchaseStatus, qty int) api.Purchase {
	shop.T.Helper()
	return createPurchase(shop, status, buildPurchaseLine(createProduct(shop, nil).Variants[0].ID, qty, ""))
}

func getPurchase(shop *apitest.Shop, purchaseID uuid.UUID) api.Purchase {
	shop.T.Helper()
	return apitest.Decode[api.Purchase](shop.Get("/purchases/%s", purchaseID))
}

func getPurchasePath(purchase api.Purchase, action string) string {
	return fmt.Sprintf("/purchases/%s/%s", purchase.ID, action)
}

// buildPurchaseMoveRequest describes a receipt or return of quantities[i] units on line i.
func buildPurchaseMoveRequest(purchase api.Purchase, quantities ...int) apitest.JSON {
	return apitest.JSON{"client_uuid": uuid.New(), "lines": lo.Map(quantities, func(qty, index int) apitest.JSON {
		return apitest.JSON{"line_id": purchase.Lines[index].ID, "qty": qty}
	})}
}

func receivePurchase(client *apitest.Client, purchase api.Purchase, quantities ...int) *apitest.Response {
	return client.Post(getPurchasePath(purchase, "receive"), buildPurchaseMoveRequest(purchase, quantities...))
}

func returnToSupplier(client *apitest.Client, purchase api.Purchase, quantities ...int) *apitest.Response {
	return client.Post(getPurchasePath(purchase, "returns"), buildPurchaseMoveRequest(purchase, quantities...))
}

func buildSupplierPaymentRequest(shop *apitest.Shop, amount string) apitest.JSON {
	return apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID, "amount": amount, "method": "cash"}
}

func paySupplier(shop *apitest.Shop, supplierID uuid.UUID, amount string) *apitest.Response {
	return shop.Post(fmt.Sprintf("/suppliers/%s/payments", supplierID), buildSupplierPaymentRequest(shop, amount))
}
