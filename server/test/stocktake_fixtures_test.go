package test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// startStocktake covers category in the shop's first store, or all items when category is "".
func startStocktake(shop *apitest.Shop, category string) api.Stocktake {
	shop.T.Helper()
	return apitest.Decode[api.Stocktake](sendStocktakeStart(shop, category))
}

func sendStocktakeStart(shop *apitest.Shop, category string) *apitest.Response {
	return shop.Post("/stocktakes", apitest.JSON{"store_id": shop.Store.ID, "category": category})
}

func getStocktakePath(stocktake api.Stocktake, action string) string {
	return fmt.Sprintf("/stocktakes/%s/%s", stocktake.ID, action)
}

func buildCount(variantID uuid.UUID, counted int, countedAt time.Time) api.Count {
	return api.Count{VariantID: variantID, Counted: &counted, CountedAt: &countedAt}
}

func sendCounts(shop *apitest.Shop, stocktake api.Stocktake, counts ...api.Count) *apitest.Response {
	return shop.Patch(getStocktakePath(stocktake, "lines"), api.RecordCountsRequest{Lines: counts})
}

func recordCounts(shop *apitest.Shop, stocktake api.Stocktake, counts ...api.Count) api.Stocktake {
	shop.T.Helper()
	return apitest.Decode[api.Stocktake](sendCounts(shop, stocktake, counts...))
}

// countVariant records a count that is made now.
func countVariant(shop *apitest.Shop, stocktake api.Stocktake, variantID uuid.UUID, counted int) api.Stocktake {
	shop.T.Helper()
	return recordCounts(shop, stocktake, api.Count{VariantID: variantID, Counted: &counted})
}

func postStocktake(shop *apitest.Shop, stocktake api.Stocktake) api.Stocktake {
	shop.T.Helper()
	return apitest.Decode[api.Stocktake](shop.Post(getStocktakePath(stocktake, "post"), nil))
}

func listStocktakeLines(shop *apitest.Shop, stocktake api.Stocktake) []api.StocktakeLine {
	shop.T.Helper()
	return apitest.Decode[api.StocktakeLineList](shop.Get("/stocktakes/%s/lines", stocktake.ID)).Items
}
