package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// startStockedStocktake opens a stocktake in a new shop whose only variant has 10 units.
func startStockedStocktake(t *testing.T) (*apitest.Shop, api.Stocktake, uuid.UUID) {
	t.Helper()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 10)
	return shop, startStocktake(shop, ""), variantID
}

func TestPostingExpectsTheStockAtTheTimeOfTheCount(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	sellVariant(shop, variantID, 2, "50")
	countVariant(shop, stocktake, variantID, 7)
	sellVariant(shop, variantID, 3, "50")

	postStocktake(shop, stocktake)

	line := listStocktakeLines(shop, stocktake)[0]
	assert.Equal(t, 8, line.Expected)
	assert.Equal(t, new(-1), line.Delta)
	assert.Equal(t, 4, getStockQty(shop, shop.Store.ID, variantID))
}

func TestStocktakeMoveIsDatedAtTheCount(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	countedAt := shop.Server.Now()
	recordCounts(shop, stocktake, buildCount(variantID, 9, countedAt))

	postStocktake(shop, stocktake)

	move := listStockMoves(shop, shop.Store.ID, variantID)[0]
	assert.Equal(t, api.StockMoveReasonStocktake, move.Reason)
	assert.Equal(t, stocktake.ID, move.RefID)
	assert.WithinDuration(t, countedAt, move.OccurredAt, 0)
}

func TestQueuedSaleBeforeAPostedCountDoesNotReduceStockTwice(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	soldAt := shop.Server.Now()
	countVariant(shop, stocktake, variantID, 8)
	postStocktake(shop, stocktake)

	sellVariant(shop, variantID, 2, "50", apitest.JSON{"sold_at": soldAt})

	assert.Equal(t, 8, getStockQty(shop, shop.Store.ID, variantID))
	report := apitest.Decode[map[string]any](shop.Get("/reports/daily?store=%s&date=2027-01-15", shop.Store.ID))
	assert.Equal(t, "100.00", report["net_sales"])
}

func TestQueuedSaleBeforeAPostedCountSkipsTheStockCheck(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	soldAt := shop.Server.Now()
	countVariant(shop, stocktake, variantID, 0)
	postStocktake(shop, stocktake)

	sellVariant(shop, variantID, 10, "50", apitest.JSON{"sold_at": soldAt})

	assert.Equal(t, 0, getStockQty(shop, shop.Store.ID, variantID))
}

func TestOfflineCountKeepsTheSalesThatFollowedIt(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	offlineCount := buildCount(variantID, 10, shop.Server.Now())
	sellVariant(shop, variantID, 3, "50")
	recordCounts(shop, stocktake, offlineCount)

	postStocktake(shop, stocktake)

	assert.Equal(t, 7, getStockQty(shop, shop.Store.ID, variantID))
}

func TestVoidWithoutRestockLeavesThePostedCount(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	order := sellVariant(shop, variantID, 2, "50")
	countVariant(shop, stocktake, variantID, 10)
	postStocktake(shop, stocktake)

	voidOrder(shop, order, apitest.JSON{"restock": false})

	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestPostingLeavesABlankLineUnchanged(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)

	postStocktake(shop, stocktake)

	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestZeroingUncountedLinesKeepsTheCounts(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	countedID, uncountedID := createStockedVariant(shop, 10), createStockedVariant(shop, 10)
	stocktake := startStocktake(shop, "")
	countVariant(shop, stocktake, countedID, 9)

	shop.Post(getStocktakePath(stocktake, "zero-uncounted"), nil).RequireStatus(http.StatusOK)
	postStocktake(shop, stocktake)

	assert.Equal(t, 9, getStockQty(shop, shop.Store.ID, countedID))
	assert.Equal(t, 0, getStockQty(shop, shop.Store.ID, uncountedID))
}

func TestConcurrentPostsOfAStocktakeApplyOnce(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	countVariant(shop, stocktake, variantID, 7)

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return shop.Post(getStocktakePath(stocktake, "post"), nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, apitest.CountStatuses(responses))
	assert.Equal(t, 7, getStockQty(shop, shop.Store.ID, variantID))
	assert.Equal(t, []string{"stocktake_posted"}, listOrderAuditActions(shop, stocktake.ID))
}

func TestCancelledStocktakeCannotBePosted(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	countVariant(shop, stocktake, variantID, 7)
	shop.Post(getStocktakePath(stocktake, "cancel"), nil).RequireStatus(http.StatusOK)

	shop.Post(getStocktakePath(stocktake, "post"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)

	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestPostedStocktakeCannotBeCancelled(t *testing.T) {
	t.Parallel()
	shop, stocktake, _ := startStockedStocktake(t)
	postStocktake(shop, stocktake)

	shop.Post(getStocktakePath(stocktake, "cancel"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestConcurrentSalesOppositeTransfersAndAPostLoseNoUnit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	otherStore := createStore(shop, "High Street")
	variants := createStockedProduct(shop, 100, apitest.JSON{"sizes": []string{"S", "M", "L", "XL"}}).Variants
	stocktake := startStocktake(shop, "")
	transferLines := lo.Map(variants, func(variant api.Variant, _ int) api.TransferLineRequest { return buildTransferLine(variant.ID, 1) })
	// The sales name the variants in the opposite order to the transfers.
	var orderLines []api.OrderLineRequest
	for _, variant := range variants {
		orderLines = append([]api.OrderLineRequest{buildOrderLine(variant.ID, 1, "50")}, orderLines...)
		adjustStock(shop, otherStore.ID, variant.ID, 100)
	}
	soldBeforeCountAt := shop.Server.Now()
	for _, variant := range variants {
		countVariant(shop, stocktake, variant.ID, 90)
	}
	sendAndReceive := func(fromStoreID, toStoreID uuid.UUID) *apitest.Response {
		response := shop.Post("/transfers", buildTransferRequest(fromStoreID, toStoreID, api.TransferStatusSent, transferLines...))
		return shop.Post(getTransferPath(apitest.Decode[api.Transfer](response), "receive"), nil)
	}
	requests := []func() *apitest.Response{
		func() *apitest.Response { return shop.Post("/orders", buildOrderRequest(shop, orderLines)) },
		func() *apitest.Response {
			return shop.Post("/orders", buildOrderRequest(shop, orderLines, apitest.JSON{"sold_at": soldBeforeCountAt}))
		},
		func() *apitest.Response { return sendAndReceive(shop.Store.ID, otherStore.ID) },
		func() *apitest.Response { return sendAndReceive(otherStore.ID, shop.Store.ID) },
		func() *apitest.Response { return shop.Post(getStocktakePath(stocktake, "post"), nil) },
	}
	const roundCount = 8

	responses := apitest.SendConcurrently(roundCount*len(requests), func(index int) *apitest.Response {
		return requests[index%len(requests)]()
	})

	require.Equal(t, map[int]int{http.StatusCreated: 2 * roundCount, http.StatusOK: 3 * roundCount}, apitest.CountStatuses(responses))
	for _, variant := range variants {
		assert.Equal(t, 90-roundCount, getStockQty(shop, shop.Store.ID, variant.ID))
		assert.Equal(t, 100, getStockQty(shop, otherStore.ID, variant.ID))
	}
}
