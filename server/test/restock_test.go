package test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func listRestockSuggestions(shop *apitest.Shop) []api.RestockSuggestion {
	shop.T.Helper()
	return apitest.Decode[api.RestockSuggestionList](shop.Get("/restock-suggestions?store=%s", shop.Store.ID)).Items
}

func TestRestockListsVariantsAtOrBelowAPositiveReorderPoint(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"sizes": []string{"S", "M", "L"}, "reorder_point": 3})
	adjustStock(shop, shop.Store.ID, product.Variants[1].ID, 4)
	adjustStock(shop, shop.Store.ID, product.Variants[2].ID, 3)
	createProduct(shop, apitest.JSON{"reorder_point": 0})

	suggestions := listRestockSuggestions(shop)

	require.Len(t, suggestions, 1)
	assert.Equal(t, []string{"S", "L"}, lo.Map(suggestions[0].Variants, func(variant api.RestockVariant, _ int) string { return variant.Size }))
}

func TestRestockCountMatchesTheList(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, apitest.JSON{"sizes": []string{"S", "M"}, "reorder_point": 3})
	createStockedProduct(shop, 4, apitest.JSON{"reorder_point": 3})

	count := apitest.Decode[api.RestockCount](shop.Get("/restock-suggestions/count?store=%s", shop.Store.ID))

	assert.Equal(t, api.RestockCount{ProductCount: 1, VariantCount: 2}, count)
}

func TestRestockSuggestsOnlyWhatIsNotOnOrderOrInTransit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createProduct(shop, apitest.JSON{"reorder_point": 10}).Variants[0].ID
	createPurchase(shop, api.PurchaseStatusDraft, buildPurchaseLine(variantID, 50, ""))
	purchase := createPurchase(shop, api.PurchaseStatusOrdered, buildPurchaseLine(variantID, 7, ""))
	receivePurchase(shop.Client, purchase, 2).RequireStatus(http.StatusOK)
	otherStore := createStore(shop, "High Street")
	adjustStock(shop, otherStore.ID, variantID, 4)
	shop.Post("/transfers", buildTransferRequest(otherStore.ID, shop.Store.ID, api.TransferStatusSent, buildTransferLine(variantID, 4))).
		RequireStatus(http.StatusCreated)

	suggestions := listRestockSuggestions(shop)

	expected := api.RestockVariant{VariantID: variantID, Qty: 2, ReorderPoint: 10, QtyOnOrder: 5, QtyInTransit: 4, SuggestedQty: 9}
	assert.Equal(t, []api.RestockVariant{expected}, suggestions[0].Variants)
}

func TestRestockNamesTheLatestSupplier(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	line := buildPurchaseLine(createProduct(shop, apitest.JSON{"reorder_point": 10}).Variants[0].ID, 1, "")
	createPurchase(shop, api.PurchaseStatusReceived, line)
	latestPurchase := createPurchase(shop, api.PurchaseStatusReceived, line)

	assert.Equal(t, &latestPurchase.SupplierID, listRestockSuggestions(shop)[0].LastSupplierID)
}

func TestRestockCoversTheNetSalesOfThirtyDays(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedProduct(shop, 21, apitest.JSON{"reorder_point": 3}).Variants[0].ID
	sellVariant(shop, variantID, 5, "50", apitest.JSON{"sold_at": apitest.StartTime.AddDate(0, 0, -30)})
	returnUnits(shop, sellVariant(shop, variantID, 16, "50", apitest.JSON{"sold_at": apitest.StartTime.AddDate(0, 0, -29)}), 2)

	variant := listRestockSuggestions(shop)[0].Variants[0]

	assert.Equal(t, 14, variant.UnitsSold)
	assert.Equal(t, 12, variant.SuggestedQty)
}
