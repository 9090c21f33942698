package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// listStockHistory follows the history two entries at a time. query holds further parameters.
func listStockHistory(shop *apitest.Shop, product api.Product, query string) []api.StockHistoryEntry {
	var entries []api.StockHistoryEntry
	cursorParameter := ""
	for {
		page := apitest.Decode[api.StockHistory](
			shop.Get("/products/%s/stock-history?store=%s&limit=2%s%s", product.ID, shop.Store.ID, query, cursorParameter))
		entries = append(entries, page.Items...)
		if page.NextCursor == nil {
			return entries
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func describeHistoryQuantities(entries []api.StockHistoryEntry) []string {
	return lo.Map(entries, func(entry api.StockHistoryEntry, _ int) string {
		return fmt.Sprintf("%s %+d = %d", entry.Reason, entry.Delta, entry.RemainingQty)
	})
}

func TestStockHistorySumsEachDocumentAndShowsWhatRemained(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 10, apitest.JSON{"sizes": []string{"S", "M"}})
	order := createOrder(shop, []api.OrderLineRequest{
		buildOrderLine(product.Variants[0].ID, 3, "50"), buildOrderLine(product.Variants[1].ID, 4, "50"),
	})
	returnUnits(shop, order, 1)

	assert.Equal(t, []string{"return +1 = 14", "sale -7 = 13", "opening_stock +10 = 20", "opening_stock +10 = 10"},
		describeHistoryQuantities(listStockHistory(shop, product, "")))
}

func TestStockHistoryOfOneVariantLeavesOutTheOthers(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 10, apitest.JSON{"sizes": []string{"S", "M"}})
	sellVariant(shop, product.Variants[0].ID, 3, "50")

	entries := listStockHistory(shop, product, "&variant="+product.Variants[0].ID.String())

	assert.Equal(t, []string{"sale -3 = 7", "opening_stock +10 = 10"}, describeHistoryQuantities(entries))
}

func TestStockHistoryPlacesALateSaleAtTheTimeItWasMade(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 10, nil)
	shop.Server.AdvanceTime(time.Hour)
	adjustStock(shop, shop.Store.ID, product.Variants[0].ID, -1)

	sellVariant(shop, product.Variants[0].ID, 2, "50", apitest.JSON{"sold_at": apitest.StartTime.Add(time.Minute)})

	assert.Equal(t, []string{"adjustment -1 = 7", "sale -2 = 8", "opening_stock +10 = 10"},
		describeHistoryQuantities(listStockHistory(shop, product, "")))
}

func TestStockHistoryNamesTheDocumentTheCounterpartyAndTheMember(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, nil)
	variantID, customer := product.Variants[0].ID, createCustomer(shop)
	purchase := createPurchase(shop, api.PurchaseStatusOrdered, buildPurchaseLine(variantID, 10, ""))
	receivePurchase(shop.Client, purchase, 10).RequireStatus(http.StatusOK)
	order := sellVariant(shop, variantID, 1, "50", withCustomer(customer.ID, "50"))
	transfer := createTransfer(shop, createStore(shop, "High Street").ID, api.TransferStatusSent, buildTransferLine(variantID, 2))

	labels := lo.Map(listStockHistory(shop, product, ""), func(entry api.StockHistoryEntry, _ int) []string {
		return []string{lo.FromPtr(entry.DocumentNumber), lo.FromPtr(entry.CounterpartyName), entry.CreatedByName}
	})

	assert.Equal(t, [][]string{
		{transfer.Number, "High Street", shop.Owner.Name},
		{order.Number, customer.Name, shop.Owner.Name},
		{purchase.Number, purchase.SupplierName, shop.Owner.Name},
	}, labels)
}

func TestProductStockShowsWhatIsInTransitAndOnOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product, otherStore := createStockedProduct(shop, 10, nil), createStore(shop, "High Street")
	variantID := product.Variants[0].ID
	createTransfer(shop, otherStore.ID, api.TransferStatusSent, buildTransferLine(variantID, 3))
	createPurchase(shop, api.PurchaseStatusOrdered, buildPurchaseLine(variantID, 20, ""))
	createPurchase(shop, api.PurchaseStatusDraft, buildPurchaseLine(variantID, 50, ""))

	stock := apitest.Decode[api.ProductStock](shop.Get("/products/%s/stock", product.ID))

	assert.ElementsMatch(t, []api.VariantStock{
		{StoreID: shop.Store.ID, VariantID: variantID, Qty: 7, OnOrderQty: 20},
		{StoreID: otherStore.ID, VariantID: variantID, InTransitQty: 3},
	}, stock.Items)
}

func TestProductStockLeavesOutStoresWithoutAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 10, nil)
	clerk := addMember(shop, api.RoleClerk, nil, createStore(shop, "High Street").ID)

	assert.Empty(t, apitest.Decode[api.ProductStock](clerk.Get("/products/%s/stock", product.ID)).Items)
}

func TestRemovingASizeThatIsInTransitIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 2, apitest.JSON{"sizes": []string{"S", "M"}})
	createTransfer(shop, createStore(shop, "High Street").ID, api.TransferStatusSent, buildTransferLine(product.Variants[0].ID, 2))

	response := shop.Patch(getProductPath(product), apitest.JSON{"sizes": []string{"M"}})

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestDeletingAProductOnADraftPurchaseArchivesIt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, nil)
	createPurchase(shop, api.PurchaseStatusDraft, buildPurchaseLine(product.Variants[0].ID, 1, ""))

	assert.True(t, apitest.Decode[api.ProductDeletion](shop.Delete(getProductPath(product))).Archived)
}
