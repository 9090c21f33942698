package test

import (
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// buildProductRequest describes a product with a random code, one variant, cost 30, retail price 80
// and wholesale price 50. fields override any of that.
func buildProductRequest(fields apitest.JSON) apitest.JSON {
	return lo.Assign(apitest.JSON{
		"code": uuid.NewString(), "name": "Pocket Tee", "colors": []string{}, "sizes": []string{},
		"cost": "30", "retail_price": "80", "wholesale_price": "50",
	}, fields)
}

func createProduct(shop *apitest.Shop, fields apitest.JSON) api.Product {
	shop.T.Helper()
	return apitest.Decode[api.Product](shop.Post("/products", buildProductRequest(fields)))
}

// createStockedProduct gives each variant qty units of opening stock in the shop's first store.
func createStockedProduct(shop *apitest.Shop, qty int, fields apitest.JSON) api.Product {
	shop.T.Helper()
	product := createProduct(shop, fields)
	for _, variant := range product.Variants {
		adjustStock(shop, shop.Store.ID, variant.ID, qty)
	}
	return product
}

// createProductWithVariants numbers its colours and sizes from 0.
func createProductWithVariants(shop *apitest.Shop, colorCount, sizeCount int) api.Product {
	shop.T.Helper()
	return createProduct(shop, apitest.JSON{"colors": lo.Times(colorCount, strconv.Itoa), "sizes": lo.Times(sizeCount, strconv.Itoa)})
}

func getProduct(shop *apitest.Shop, productID uuid.UUID) api.Product {
	shop.T.Helper()
	return apitest.Decode[api.Product](shop.Get("/products/%s", productID))
}

func buildAdjustmentRequest(storeID, variantID uuid.UUID, reason api.AdjustmentReason, delta int) api.CreateStockAdjustmentRequest {
	return api.CreateStockAdjustmentRequest{
		ClientUUID: uuid.New(), StoreID: storeID, Reason: reason,
		Lines: []api.StockAdjustmentLine{{ID: uuid.New(), VariantID: variantID, Delta: delta}},
	}
}

// adjustStock records a positive delta as opening stock and a negative one as lost; 0 does nothing.
func adjustStock(shop *apitest.Shop, storeID, variantID uuid.UUID, delta int) {
	shop.T.Helper()
	if delta == 0 {
		return
	}
	reason := lo.Ternary(delta > 0, api.AdjustmentReasonOpeningStock, api.AdjustmentReasonLost)
	apitest.Decode[api.StockAdjustment](shop.Post("/stock-adjustments", buildAdjustmentRequest(storeID, variantID, reason, delta)))
}

func getStockQty(shop *apitest.Shop, storeID, variantID uuid.UUID) int {
	shop.T.Helper()
	cursorParameter := ""
	for {
		page := apitest.Decode[api.StockLevelList](shop.Get("/stock-levels?store=%s&limit=200%s", storeID, cursorParameter))
		level, isFound := lo.Find(page.Items, func(level api.StockLevel) bool { return level.VariantID == variantID })
		if isFound || page.NextCursor == nil {
			return level.Qty
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

// listStockMoves returns a variant's latest 200 moves, newest first.
func listStockMoves(shop *apitest.Shop, storeID, variantID uuid.UUID) []api.StockMove {
	shop.T.Helper()
	return apitest.Decode[api.StockMoveList](shop.Get("/stock-moves?store=%s&variant=%s&limit=200", storeID, variantID)).Items
}
