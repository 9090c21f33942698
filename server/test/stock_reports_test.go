package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func getStockValue(shop *apitest.Shop) string {
	shop.T.Helper()
	return apitest.Decode[api.StockValueReport](shop.Get("/reports/stock-value")).StockValue.String()
}

// createNegativeProduct allows negative stock and returns a product that costs 40 and has -2 units.
func createNegativeProduct(shop *apitest.Shop) api.Product {
	shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"allow_negative_stock": true}).RequireStatus(http.StatusOK)
	product := createProduct(shop, apitest.JSON{"cost": "40"})
	adjustStock(shop, shop.Store.ID, product.Variants[0].ID, -2)
	return product
}

func TestStockValueIncludesStockInTransitUntilAShortage(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 5)
	assert.Equal(t, "300.00", getStockValue(shop))

	receiveTransfer(shop.Client, transfer, 4).RequireStatus(http.StatusOK)

	assert.Equal(t, "270.00", getStockValue(shop))
}

func TestStockValueLeavesOutNegativeStockAndFollowsCostUpdates(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	stocked, negative := createStockedProduct(shop, 10, nil), createNegativeProduct(shop)
	assert.Equal(t, "300.00", getStockValue(shop))
	purchase := createPurchase(shop, api.PurchaseStatusOrdered,
		buildPurchaseLine(stocked.Variants[0].ID, 30, "34"), buildPurchaseLine(negative.Variants[0].ID, 2, "44"))
	receipt := buildPurchaseMoveRequest(purchase, 30, 2)
	receipt["update_cost"] = true

	shop.Post(getPurchasePath(purchase, "receive"), receipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "1320.00", getStockValue(shop))
}

func TestNegativeStockIsListedSeparately(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createStockedProduct(shop, 10, nil)
	negative := createNegativeProduct(shop)

	items := apitest.Decode[api.NegativeStockList](shop.Get("/reports/negative-stock")).Items

	require.Len(t, items, 1)
	assert.Equal(t, negative.ID, items[0].ProductID)
	assert.Equal(t, -2, items[0].Qty)
}

func TestSlowStockListsOnlyStockedProductsWithoutARecentSale(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	oldSale := sellNewProduct(shop, 1, "50")
	sellNewProduct(shop, 10, "50")
	shop.Server.AdvanceTime(8 * 24 * time.Hour)
	sellNewProduct(shop, 1, "50")

	items := apitest.Decode[api.SlowStockList](shop.Get("/reports/slow-stock?day_count=7")).Items

	require.Len(t, items, 1)
	assert.Equal(t, oldSale.Lines[0].ProductID, items[0].ProductID)
	assert.WithinDuration(t, oldSale.SoldAt, *items[0].LastSoldAt, 0)
}
