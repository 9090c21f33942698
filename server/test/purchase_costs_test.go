package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/test/apitest"
)

// receiveWithCostUpdate receives lines in one step, with update_cost.
func receiveWithCostUpdate(shop *apitest.Shop, lines ...apitest.JSON) {
	shop.T.Helper()
	request := buildPurchaseRequest(shop, api.PurchaseStatusReceived, lines...)
	shop.Post("/purchases", lo.Assign(request, apitest.JSON{"update_cost": true})).RequireStatus(http.StatusCreated)
}

func TestCostUpdateAveragesPositiveStockAndReplacesNegativeStock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"allow_negative_stock": true}).RequireStatus(http.StatusOK)
	stocked := createStockedProduct(shop, 10, apitest.JSON{"cost": "30"})
	oversold := createStockedProduct(shop, -2, apitest.JSON{"cost": "40"})

	receiveWithCostUpdate(shop, buildPurchaseLine(stocked.Variants[0].ID, 30, "34"), buildPurchaseLine(oversold.Variants[0].ID, 2, "44"))

	assert.Equal(t, "33.00", getProduct(shop, stocked.ID).Cost.String())
	assert.Equal(t, "44.00", getProduct(shop, oversold.ID).Cost.String())
}

func TestCostOfferWeighsEveryVariantInAllStoresAndInTransit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 5, apitest.JSON{"cost": "10", "sizes": []string{"S", "M"}})
	otherStore := createStore(shop, "High Street")
	adjustStock(shop, otherStore.ID, product.Variants[1].ID, 20)
	createTransfer(shop, otherStore.ID, api.TransferStatusSent, buildTransferLine(product.Variants[1].ID, 5))

	offers := apitest.Decode[api.CostOfferList](shop.Post("/cost-offers", apitest.JSON{
		"lines": []apitest.JSON{{"variant_id": product.Variants[0].ID, "qty": 10, "unit_cost": "14"}},
	}))

	require.Len(t, offers.Items, 1)
	assert.Equal(t, "11.00", offers.Items[0].AverageCost.String())
}

func TestNoCostIsOfferedAtTheProductsCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedProduct(shop, 5, apitest.JSON{"cost": "10"}).Variants[0].ID

	offers := apitest.Decode[api.CostOfferList](shop.Post("/cost-offers", apitest.JSON{"lines": []apitest.JSON{{"variant_id": variantID, "qty": 1, "unit_cost": "10"}}}))

	assert.Empty(t, offers.Items)
}

func TestAverageCostRoundsHalfUpToTheMinorUnit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("VND", "Asia/Ho_Chi_Minh")
	product := createStockedProduct(shop, 1, apitest.JSON{"cost": "100"})

	receiveWithCostUpdate(shop, buildPurchaseLine(product.Variants[0].ID, 1, "101"))

	assert.Equal(t, "101.00", getProduct(shop, product.ID).Cost.String())
}

func TestCostUpdateIsAudited(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"cost": "30"})

	receiveWithCostUpdate(shop, buildPurchaseLine(product.Variants[0].ID, 1, "34"))

	var entry model.AuditEntry
	require.NoError(t, apitest.DB.Where("ref_id = ? AND action = 'product_cost_changed'", product.ID).Take(&entry).Error)
	assert.Equal(t, map[string]any{"old_cost": "30.00", "new_cost": "34.00"}, entry.CostDetails)
}

func TestReceiptKeepsTheCostUnlessAskedToUpdateIt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"cost": "30"})

	createPurchase(shop, api.PurchaseStatusReceived, buildPurchaseLine(product.Variants[0].ID, 1, "34"))

	assert.Equal(t, "30.00", getProduct(shop, product.ID).Cost.String())
}

func TestMemberWithoutViewCostChangesNoCostThroughAPurchase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"cost": "30"})
	purchase := createPurchase(shop, api.PurchaseStatusOrdered, buildPurchaseLine(product.Variants[0].ID, 10, "34"))
	manager := addManagerWithout(shop, api.PermissionViewCost)

	editFirstPurchaseLine(manager.Client, purchase, apitest.JSON{"unit_cost": "1"}).RequireStatus(http.StatusOK)
	receipt := lo.Assign(buildPurchaseMoveRequest(purchase, 10), apitest.JSON{"update_cost": true})
	manager.Post(getPurchasePath(purchase, "receive"), receipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "34.00", getPurchase(shop, purchase.ID).Lines[0].UnitCost.String())
	assert.Equal(t, "30.00", getProduct(shop, product.ID).Cost.String())
}

func TestMemberWithoutViewCostSeesNoPurchasingAmount(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusReceived, 10)
	manager := addManagerWithout(shop, api.PermissionViewCost)
	supplierPath := "/suppliers/" + purchase.SupplierID.String()

	for _, path := range []string{"/purchases", "/purchases/" + purchase.ID.String(), "/suppliers", supplierPath, supplierPath + "/entries"} {
		assert.NotRegexp(t, `"-?\d+\.\d\d"`, string(manager.Get("%s", path).RequireStatus(http.StatusOK).Body), path)
	}
}

func TestProductCostsAreListedByID(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"cost": "12.50"})

	costs := apitest.Decode[api.ProductCostList](shop.Post("/product-costs", apitest.JSON{"product_ids": []uuid.UUID{product.ID}}))

	assert.Equal(t, []api.ProductCost{{ProductID: product.ID, Cost: *product.Cost}}, costs.Items)
}
