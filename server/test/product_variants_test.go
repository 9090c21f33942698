package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// createTwoByTwoProduct returns Black and White × S and M, with stock 3, 4, 5 and 0.
func createTwoByTwoProduct(shop *apitest.Shop) api.Product {
	product := createProduct(shop, apitest.JSON{"colors": []string{"Black", "White"}, "sizes": []string{"S", "M"}})
	for index, qty := range []int{3, 4, 5, 0} {
		adjustStock(shop, shop.Store.ID, product.Variants[index].ID, qty)
	}
	return product
}

func patchProduct(shop *apitest.Shop, product api.Product, fields apitest.JSON) api.Product {
	shop.T.Helper()
	return apitest.Decode[api.Product](shop.Patch(getProductPath(product), fields))
}

func buildBarcodeFields(barcodeBySize map[string]string) apitest.JSON {
	return apitest.JSON{"sizes": []string{"S", "M"}, "variants": lo.MapToSlice(barcodeBySize, func(size, barcode string) api.VariantSettings {
		return api.VariantSettings{Size: size, Barcode: &barcode}
	})}
}

func TestAddingASizeAndRenamingAColorKeepsVariantsAndStock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createTwoByTwoProduct(shop)

	edited := patchProduct(shop, product, apitest.JSON{
		"sizes": []string{"S", "M", "L"}, "color_renames": []api.OptionRename{{OldName: "Black", NewName: "Charcoal"}},
	})

	assert.Equal(t, []string{"Charcoal/S", "Charcoal/M", "Charcoal/L", "White/S", "White/M", "White/L"}, getVariantNames(edited))
	for oldIndex, newIndex := range []int{0, 1, 3, 4} {
		assert.Equal(t, product.Variants[oldIndex].ID, edited.Variants[newIndex].ID)
	}
	assert.Equal(t, 12, lo.SumBy(edited.Variants, func(variant api.Variant) int { return getStockQty(shop, shop.Store.ID, variant.ID) }))
}

func TestRemovingAColorThatHoldsStockIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createTwoByTwoProduct(shop)

	response := shop.Patch(getProductPath(product), apitest.JSON{"colors": []string{"Black"}})

	refusal := response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
	assert.Equal(t, []api.ErrorDetail{{Field: new("colors"), LineID: &product.Variants[2].ID}}, refusal.Details)
}

func TestRenamingAColorOntoAnotherDoesNotMergeThem(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createTwoByTwoProduct(shop)

	response := shop.Patch(getProductPath(product), apitest.JSON{"color_renames": []api.OptionRename{{OldName: "Black", NewName: "white"}}})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRemovingAColorWithOnlyHistoryArchivesItsVariants(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createTwoByTwoProduct(shop)
	adjustStock(shop, shop.Store.ID, product.Variants[2].ID, -5)

	edited := patchProduct(shop, product, apitest.JSON{"colors": []string{"Black"}})

	assert.Equal(t, []bool{false, false, true, true}, lo.Map(edited.Variants, func(variant api.Variant, _ int) bool { return variant.Archived }))
}

func TestAddingARemovedColorAgainRestoresItsVariants(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createTwoByTwoProduct(shop)
	adjustStock(shop, shop.Store.ID, product.Variants[2].ID, -5)
	patchProduct(shop, product, apitest.JSON{"colors": []string{"Black"}})

	edited := patchProduct(shop, product, apitest.JSON{"colors": []string{"Black", "White"}})

	assert.Equal(t, product.Variants, edited.Variants)
}

func TestRemovingAnUnusedSizeDeletesItsVariants(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"sizes": []string{"S", "M"}})

	edited := patchProduct(shop, product, apitest.JSON{"sizes": []string{"M"}})

	assert.Equal(t, product.Variants[1:], edited.Variants)
}

func TestReorderingSizesKeepsTheirVariantsAndSpelling(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"sizes": []string{"M", "S"}})

	edited := patchProduct(shop, product, apitest.JSON{"sizes": []string{"s", "m"}})

	assert.Equal(t, []api.Variant{product.Variants[1], product.Variants[0]}, edited.Variants)
}

func TestFirstColorTakesOverTheVariantsOfAProductWithoutColors(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 4, nil)

	edited := patchProduct(shop, product, apitest.JSON{"colors": []string{"Tan", "Navy"}})

	assert.Equal(t, api.Variant{ID: product.Variants[0].ID, Color: "Tan"}, edited.Variants[0])
}

func TestRepeatedRenameRequestAppliesOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"sizes": []string{"S", "M"}})
	request := apitest.JSON{
		"client_uuid": uuid.New(), "size_renames": []api.OptionRename{{OldName: "S", NewName: "M"}, {OldName: "M", NewName: "L"}},
	}
	patchProduct(shop, product, request)

	assert.Equal(t, []string{"M", "L"}, patchProduct(shop, product, request).Sizes)
}

func TestVariantReorderPointOverridesTheProducts(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"sizes": []string{"S", "M"}})

	edited := patchProduct(shop, product, apitest.JSON{"reorder_point": 3, "variants": []api.VariantSettings{{Size: "M", ReorderPoint: new(8)}}})

	assert.Equal(t, []int{3, 8}, lo.Map(edited.Variants, func(variant api.Variant, _ int) int { return variant.ReorderPoint }))
}

func TestDuplicateBarcodeNamesItsField(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	fields := buildBarcodeFields(map[string]string{"S": "00417"})
	createProduct(shop, fields)

	refusal := shop.Post("/products", buildProductRequest(fields)).RequireError(http.StatusConflict, api.ErrorCodeDuplicateKey)

	assert.Equal(t, []api.ErrorDetail{{Field: new("variants[0].barcode")}}, refusal.Details)
}

func TestBlankBarcodesMayRepeat(t *testing.T) {
	t.Parallel()

	product := createProduct(apitest.NewShop(t), buildBarcodeFields(map[string]string{"S": "", "M": " "}))

	assert.Equal(t, []*string{nil, nil}, []*string{product.Variants[0].Barcode, product.Variants[1].Barcode})
}

func TestTwoVariantsCanSwapBarcodes(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, buildBarcodeFields(map[string]string{"S": "1", "M": "2"}))

	edited := patchProduct(shop, product, buildBarcodeFields(map[string]string{"S": "2", "M": "1"}))

	assert.Equal(t, new("2"), edited.Variants[0].Barcode)
}

func TestGeneratingBarcodesFillsOnlyTheMissingOnes(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, buildBarcodeFields(map[string]string{"S": "00417"}))

	edited := apitest.Decode[api.Product](shop.Post(getProductPath(product)+"/barcodes", nil))

	assert.Equal(t, new("00417"), edited.Variants[0].Barcode)
	assert.Regexp(t, `^20\d{11}$`, lo.FromPtr(edited.Variants[1].Barcode))
}
