package test

import (
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// listProductCodes follows the list one product at a time, so that every test also pages.
func listProductCodes(shop *apitest.Shop, query url.Values) []string {
	var codes []string
	query.Set("limit", "1")
	for {
		page := apitest.Decode[api.ProductList](shop.Get("/products?%s", query.Encode()))
		codes = append(codes, lo.Map(page.Items, func(product api.Product, _ int) string { return product.Code })...)
		if page.NextCursor == nil {
			return codes
		}
		query.Set("cursor", *page.NextCursor)
	}
}

func TestProductSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, apitest.JSON{"code": "A", "name": "Đầm đỏ"})
	createProduct(shop, apitest.JSON{"code": "B", "name": "黑色连衣裙"})

	for search, expectedCode := range map[string]string{"Đầm": "A", "dam do": "A", norm.NFD.String("Đầm đỏ"): "A", "连衣": "B"} {
		assert.Equal(t, []string{expectedCode}, listProductCodes(shop, url.Values{"search": {search}}), search)
	}
}

func TestProductSearchMatchesWholeBarcodesAndTheirUPCAForm(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for code, barcode := range map[string]string{"A": "00417", "B": "417", "C": "0036000291452"} {
		createProduct(shop, apitest.JSON{"code": code, "variants": []api.VariantSettings{{Barcode: &barcode}}})
	}

	for search, expectedCode := range map[string]string{"00417": "A", "417": "B", "0036000291452": "C", "036000291452": "C"} {
		assert.Equal(t, []string{expectedCode}, listProductCodes(shop, url.Values{"search": {search}}), search)
	}
}

func TestProductListSortsByNewestStockOrSales(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createStockedProduct(shop, 20, apitest.JSON{"code": "A"})
	sellVariant(shop, createStockedProduct(shop, 9, apitest.JSON{"code": "B"}).Variants[0].ID, 4, "50")
	sellVariant(shop, createStockedProduct(shop, 9, apitest.JSON{"code": "C"}).Variants[0].ID, 1, "50")

	for sort, expectedCodes := range map[string][]string{"newest": {"C", "B", "A"}, "stock": {"A", "C", "B"}, "sales": {"B", "C", "A"}} {
		assert.Equal(t, expectedCodes, listProductCodes(shop, url.Values{"sort": {sort}, "store": {shop.Store.ID.String()}}), sort)
	}
}

func TestLowStockMeansAtOrBelowThePositiveSumOfReorderPoints(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createStockedProduct(shop, 2, apitest.JSON{"code": "low", "reorder_point": 2, "sizes": []string{"S", "M"}})
	createStockedProduct(shop, 3, apitest.JSON{"code": "above", "reorder_point": 2})
	createProduct(shop, apitest.JSON{"code": "unset"})

	assert.Equal(t, []string{"low"}, listProductCodes(shop, url.Values{"low_stock": {"true"}}))
}

func TestProductListFiltersByCategory(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, apitest.JSON{"code": "A", "category": "Tops"})
	createProduct(shop, apitest.JSON{"code": "B", "category": "Hats"})

	assert.Equal(t, []string{"A"}, listProductCodes(shop, url.Values{"category": {"Tops"}}))
}

func TestArchivedProductsAreListedApart(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, apitest.JSON{"code": "A"})
	patchProduct(shop, createProduct(shop, apitest.JSON{"code": "B"}), apitest.JSON{"archived": true})

	assert.Equal(t, []string{"A"}, listProductCodes(shop, url.Values{}))
	assert.Equal(t, []string{"B"}, listProductCodes(shop, url.Values{"archived": {"true"}}))
}

func TestProductSalesCoverSevenDaysNetOfReturnsAndVoids(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 100, nil)
	variantID := product.Variants[0].ID
	firstDayStart := time.Date(2027, time.January, 9, 0, 0, 0, 0, time.UTC)
	sellVariant(shop, variantID, 20, "50", apitest.JSON{"sold_at": firstDayStart.Add(-time.Second)})
	sellVariant(shop, variantID, 5, "50", apitest.JSON{"sold_at": firstDayStart})
	returnUnits(shop, sellVariant(shop, variantID, 3, "50"), 1)
	voidOrder(shop, sellVariant(shop, variantID, 10, "50"))

	sales := apitest.Decode[api.ProductSalesList](shop.Get("/product-sales?store=%s", shop.Store.ID))

	assert.Equal(t, []api.ProductSales{{ProductID: product.ID, UnitsSold: 7}}, sales.Items)
}
