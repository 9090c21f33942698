package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestCategoryStocktakeCoversOnlyThatCategory(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, apitest.JSON{"category": "Tops", "sizes": []string{"S", "M", "L", "XL", "2XL"}})
	createProduct(shop, apitest.JSON{"category": "Hats"})

	lines := listStocktakeLines(shop, startStocktake(shop, "Tops"))

	assert.Equal(t, []string{"S", "M", "L", "XL", "2XL"}, lo.Map(lines, func(line api.StocktakeLine, _ int) string { return line.Size }))
}

func TestOpenStocktakesOfAStoreMayNotOverlap(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		openCategory, newCategory string
		expectedStatus            int
	}{
		{"", "", http.StatusConflict},
		{"", "Tops", http.StatusConflict},
		{"Tops", "", http.StatusConflict},
		{"Tops", "Tops", http.StatusConflict},
		{"Tops", "Hats", http.StatusCreated},
	} {
		shop := apitest.NewShop(t)
		startStocktake(shop, testCase.openCategory)

		assert.Equal(t, testCase.expectedStatus, sendStocktakeStart(shop, testCase.newCategory).Status, "%+v", testCase)
	}
}

func TestConcurrentStartsOpenOneStocktake(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createProduct(shop, nil)

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return sendStocktakeStart(shop, "") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestCancellingAStocktakeReleasesItsVariants(t *testing.T) {
	t.Parallel()
	shop, stocktake, _ := startStockedStocktake(t)
	shop.Post(getStocktakePath(stocktake, "cancel"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, startStocktake(shop, "").VariantCount)
}

func TestRepeatedStartReturnsTheSameStocktake(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID}
	first := apitest.Decode[api.Stocktake](shop.Post("/stocktakes", request).RequireStatus(http.StatusCreated))

	repeat := apitest.Decode[api.Stocktake](shop.Post("/stocktakes", request).RequireStatus(http.StatusOK))

	assert.Equal(t, first.ID, repeat.ID)
}

func TestLatestCountWinsWhateverTheUploadOrder(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	earlierCount := buildCount(variantID, 5, shop.Server.Now())
	countVariant(shop, stocktake, variantID, 7)

	recordCounts(shop, stocktake, earlierCount)

	assert.Equal(t, new(7), listStocktakeLines(shop, stocktake)[0].Counted)
}

func TestNullClearsACountEvenOneThatArrivesLater(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	earlierCount := buildCount(variantID, 5, shop.Server.Now())
	recordCounts(shop, stocktake, earlierCount)

	recordCounts(shop, stocktake, api.Count{VariantID: variantID})

	assert.Equal(t, 0, recordCounts(shop, stocktake, earlierCount).CountedCount)
}

func TestCountIsNeverDatedBeforeTheStart(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)

	recordCounts(shop, stocktake, buildCount(variantID, 5, stocktake.StartedAt.Add(-time.Hour)))

	assert.WithinDuration(t, stocktake.StartedAt, *listStocktakeLines(shop, stocktake)[0].CountedAt, 0)
}

func TestNegativeCountIsInvalid(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)

	sendCounts(shop, stocktake, buildCount(variantID, -1, shop.Server.Now())).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestProductAddedDuringAStocktakeCanBeCounted(t *testing.T) {
	t.Parallel()
	shop, stocktake, _ := startStockedStocktake(t)

	stocktake = countVariant(shop, stocktake, createStockedVariant(shop, 3), 3)

	assert.Equal(t, []int{1, 2}, []int{stocktake.CountedCount, stocktake.VariantCount})
}

func TestCountOutsideTheCategoryIsRefusedAndNamed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	hatID := createProduct(shop, apitest.JSON{"category": "Hats"}).Variants[0].ID

	response := sendCounts(shop, startStocktake(shop, "Tops"), buildCount(hatID, 1, shop.Server.Now()))

	assert.Equal(t, []api.ErrorDetail{{LineID: &hatID}}, response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState).Details)
}

func TestCountOfAnotherBusinessesVariantIsNotFound(t *testing.T) {
	t.Parallel()
	shop, stocktake, _ := startStockedStocktake(t)
	foreignID := createStockedVariant(apitest.NewShop(t), 1)

	sendCounts(shop, stocktake, buildCount(foreignID, 1, shop.Server.Now())).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPostedStocktakeAcceptsOnlyARepeatedCount(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	count := buildCount(variantID, 5, shop.Server.Now())
	recordCounts(shop, stocktake, count)
	postStocktake(shop, stocktake)

	sendCounts(shop, stocktake, count).RequireStatus(http.StatusOK)
	sendCounts(shop, stocktake, buildCount(variantID, 6, shop.Server.Now())).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestCountChangesListOnlyWhatADeviceHasNotSeen(t *testing.T) {
	t.Parallel()
	shop, stocktake, firstID := startStockedStocktake(t)
	secondID := createStockedVariant(shop, 1)
	countVariant(shop, stocktake, firstID, 5)
	seen := apitest.Decode[api.CountChanges](shop.Get("/stocktakes/%s/counts", stocktake.ID))
	countVariant(shop, stocktake, secondID, 1)

	changes := apitest.Decode[api.CountChanges](shop.Get("/stocktakes/%s/counts?after=%d", stocktake.ID, seen.LastChangeNumber))

	require.Len(t, changes.Items, 1)
	assert.Equal(t, secondID, changes.Items[0].VariantID)
}

// startReviewedStocktake has 10 units of each size at cost 30: S counted 7, M 11, L 10, XL not at all.
func startReviewedStocktake(t *testing.T) (*apitest.Shop, api.Stocktake) {
	t.Helper()
	shop := apitest.NewShop(t)
	variants := createStockedProduct(shop, 10, apitest.JSON{"sizes": []string{"S", "M", "L", "XL"}}).Variants
	stocktake := startStocktake(shop, "")
	for index, counted := range []int{7, 11, 10} {
		countVariant(shop, stocktake, variants[index].ID, counted)
	}
	return shop, stocktake
}

func TestStocktakeLinesArePagedByResult(t *testing.T) {
	t.Parallel()
	shop, stocktake := startReviewedStocktake(t)

	for result, expectedSizes := range map[string][]string{"different": {"S", "M"}, "matching": {"L"}, "not_counted": {"XL"}} {
		var sizes []string
		for cursorParameter := ""; ; {
			page := apitest.Decode[api.StocktakeLineList](shop.Get("/stocktakes/%s/lines?result=%s&limit=1%s", stocktake.ID, result, cursorParameter))
			sizes = append(sizes, page.Items[0].Size)
			if page.NextCursor == nil {
				break
			}
			cursorParameter = "&cursor=" + *page.NextCursor
		}
		assert.Equal(t, expectedSizes, sizes, result)
	}
}

func TestStocktakeTotalsAreTheSameBeforeAndAfterPosting(t *testing.T) {
	t.Parallel()
	shop, stocktake := startReviewedStocktake(t)
	const expectedTotals = `{"difference_count": 2, "matching_count": 1, "not_counted_count": 1,
		"missing_qty": 3, "extra_qty": 1, "net_value": "-60.00"}`

	assert.JSONEq(t, expectedTotals, string(shop.Get("/stocktakes/%s/totals", stocktake.ID).Body))
	postStocktake(shop, stocktake)
	assert.JSONEq(t, expectedTotals, string(shop.Get("/stocktakes/%s/totals", stocktake.ID).Body))
}

func TestStocktakeValueNeedsViewCost(t *testing.T) {
	t.Parallel()
	shop, stocktake := startReviewedStocktake(t)

	response := addClerk(shop, api.PermissionStocktake).Get("/stocktakes/%s/totals", stocktake.ID)

	assert.Nil(t, apitest.Decode[api.StocktakeTotals](response).NetValue)
}

func TestStocktakeNeedsAccessToItsStore(t *testing.T) {
	t.Parallel()
	shop, stocktake, _ := startStockedStocktake(t)
	clerk := addMember(shop, api.RoleClerk, []api.Permission{api.PermissionStocktake}, createStore(shop, "High Street").ID)

	clerk.Post(getStocktakePath(stocktake, "post"), nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	assert.Empty(t, apitest.Decode[api.StocktakeList](clerk.Get("/stocktakes")).Items)
}
