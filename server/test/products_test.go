package test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func getVariantNames(product api.Product) []string {
	return lo.Map(product.Variants, func(variant api.Variant, _ int) string { return variant.Color + "/" + variant.Size })
}

func getProductPath(product api.Product) string { return fmt.Sprintf("/products/%s", product.ID) }

func buildOpeningStockFields(shop *apitest.Shop, qty int) apitest.JSON {
	return apitest.JSON{"opening_stock": api.OpeningStock{StoreID: shop.Store.ID, Lines: []api.OpeningStockLine{{Qty: qty}}}}
}

func TestProductHasAVariantForEachColorAndSizeInTheEnteredOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	product := createProduct(shop, apitest.JSON{"colors": []string{"White", "Black"}, "sizes": []string{"8", "9", "10"}})

	assert.Equal(t, []string{"White/8", "White/9", "White/10", "Black/8", "Black/9", "Black/10"}, getVariantNames(product))
}

func TestProductWithoutSizesHasAVariantForEachColor(t *testing.T) {
	t.Parallel()

	product := createProduct(apitest.NewShop(t), apitest.JSON{"colors": []string{"Tan", "Navy", "Red"}})

	assert.Equal(t, []string{"Tan/", "Navy/", "Red/"}, getVariantNames(product))
}

func TestColorsAreNormalizedAndKeepTheirFirstSpelling(t *testing.T) {
	t.Parallel()

	product := createProduct(apitest.NewShop(t), apitest.JSON{"colors": []string{" Black ", "BLACK", "Đo\u0309", "đỏ"}})

	assert.Equal(t, []string{"Black", "Đỏ"}, product.Colors)
}

func TestProductCodeIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, apitest.JSON{"code": "HD-204"})

	response := shop.Post("/products", buildProductRequest(apitest.JSON{"code": " hd-204"}))

	refusal := response.RequireError(http.StatusConflict, api.ErrorCodeDuplicateKey)
	assert.Equal(t, []api.ErrorDetail{{Field: new("code")}}, refusal.Details)
}

func TestTooManyVariantsNamesTheLimit(t *testing.T) {
	t.Parallel()
	names := lo.Times(51, strconv.Itoa)

	response := apitest.NewShop(t).Post("/products", buildProductRequest(apitest.JSON{"colors": names, "sizes": names[1:]}))

	assert.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, "2500")
}

func TestRepeatedProductRequestAddsItsOpeningStockOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildProductRequest(lo.Assign(buildOpeningStockFields(shop, 7), apitest.JSON{"client_uuid": uuid.New()}))

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post("/products", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Equal(t, 7, getStockQty(shop, shop.Store.ID, apitest.Decode[api.Product](responses[0]).Variants[0].ID))
}

func TestOpeningStockNeedsTheStocktakePermission(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := addClerk(shop, api.PermissionEditProducts).Post("/products", buildProductRequest(buildOpeningStockFields(shop, 1)))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestEditWithoutViewCostNeitherShowsNorChangesTheCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"cost": "37.13"})
	manager := addManagerWithout(shop, api.PermissionViewCost)

	edited := apitest.Decode[api.Product](manager.Patch(getProductPath(product), apitest.JSON{"name": "Boxy Tee", "cost": "1"}))

	assert.Nil(t, edited.Cost)
	assert.Equal(t, "37.13", getProduct(shop, product.ID).Cost.String())
}

func TestCostChangeIsAudited(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, nil)

	shop.Patch(getProductPath(product), apitest.JSON{"cost": "32.50"}).RequireStatus(http.StatusOK)

	var costDetails []string
	assert.NoError(t, apitest.DB.Table("audit_entries").Where("ref_id = ?", product.ID).Pluck("cost_details", &costDetails).Error)
	assert.Equal(t, []string{`{"new_cost": "32.50", "old_cost": "30.00"}`}, costDetails)
}

func TestDeletingAnUnusedProductRemovesIt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, nil)

	deletion := apitest.Decode[api.ProductDeletion](shop.Delete(getProductPath(product)))

	assert.False(t, deletion.Archived)
	shop.Get("/products/%s", product.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingAProductWithMovementsArchivesIt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 1, nil)

	deletion := apitest.Decode[api.ProductDeletion](shop.Delete(getProductPath(product)))

	assert.True(t, deletion.Archived)
	assert.True(t, getProduct(shop, product.ID).Archived)
}

func TestProductSyncSendsOnlyChangesAndNoCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	edited, deleted := createProduct(shop, nil), createProduct(shop, nil)
	createProduct(shop, nil)
	cursor := apitest.Decode[api.ProductChanges](shop.Get("/sync/products")).NextCursor

	shop.Patch(getProductPath(edited), apitest.JSON{"reorder_point": 3}).RequireStatus(http.StatusOK)
	shop.Delete(getProductPath(deleted)).RequireStatus(http.StatusOK)

	changes := apitest.Decode[api.ProductChanges](shop.Get("/sync/products?cursor=%s", cursor))
	expected := getProduct(shop, edited.ID)
	expected.Cost = nil
	assert.Equal(t, []api.Product{expected}, changes.Items)
	assert.Equal(t, []uuid.UUID{deleted.ID}, changes.DeletedIDs)
}

func TestStockSyncSendsOnlyChangedLevels(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 5, apitest.JSON{"sizes": []string{"S", "M"}})
	cursor := apitest.Decode[api.StockLevelChanges](shop.Get("/sync/stock-levels?store=%s", shop.Store.ID)).NextCursor

	adjustStock(shop, shop.Store.ID, product.Variants[1].ID, -2)

	changes := apitest.Decode[api.StockLevelChanges](shop.Get("/sync/stock-levels?store=%s&cursor=%s", shop.Store.ID, cursor))
	assert.Equal(t, []api.StockLevel{{ProductID: product.ID, VariantID: product.Variants[1].ID, Qty: 3}}, changes.Items)
}
