package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestAdjustmentRecordsAMoveWithItsReason(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedProduct(shop, 10, nil).Variants[0].ID

	shop.Post("/stock-adjustments", buildAdjustmentRequest(shop.Store.ID, variantID, api.AdjustmentReasonDamaged, -3)).
		RequireStatus(http.StatusCreated)

	moves := listStockMoves(shop, shop.Store.ID, variantID)
	require.Len(t, moves, 2)
	assert.Equal(t, api.StockMoveReasonAdjustment, moves[0].Reason)
	assert.Equal(t, "damaged", moves[0].Note)
	assert.Equal(t, 7, getStockQty(shop, shop.Store.ID, variantID))
}

func TestRepeatedAdjustmentAppliesOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createProduct(shop, nil).Variants[0].ID
	request := buildAdjustmentRequest(shop.Store.ID, variantID, api.AdjustmentReasonFound, 2)

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post("/stock-adjustments", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Equal(t, 2, getStockQty(shop, shop.Store.ID, variantID))
}

func TestAdjustmentBelowZeroNamesTheLine(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedProduct(shop, 1, nil).Variants[0].ID
	request := buildAdjustmentRequest(shop.Store.ID, variantID, api.AdjustmentReasonLost, -2)

	refusal := shop.Post("/stock-adjustments", request).RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)

	assert.Equal(t, []api.ErrorDetail{{LineID: &request.Lines[0].ID, AvailableQty: new(1)}}, refusal.Details)
}

func TestAdjustmentRejectsADeltaThatContradictsItsReason(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedProduct(shop, 5, nil).Variants[0].ID

	for reason, delta := range map[api.AdjustmentReason]int{
		api.AdjustmentReasonDamaged: 1, api.AdjustmentReasonFound: -1, api.AdjustmentReasonAdjustment: 0,
	} {
		shop.Post("/stock-adjustments", buildAdjustmentRequest(shop.Store.ID, variantID, reason, delta)).
			RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestAdjustmentOfAnotherBusinessVariantIsNotFound(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	foreignVariantID := createProduct(apitest.NewShop(t), nil).Variants[0].ID

	response := shop.Post("/stock-adjustments", buildAdjustmentRequest(shop.Store.ID, foreignVariantID, api.AdjustmentReasonFound, 1))

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyTheOwnerCanBackdateOpeningStock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildAdjustmentRequest(shop.Store.ID, createProduct(shop, nil).Variants[0].ID, api.AdjustmentReasonOpeningStock, 5)
	request.OccurredAt = new(apitest.StartTime.AddDate(0, -1, 0))

	addManagerWithout(shop).Post("/stock-adjustments", request).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	adjustment := apitest.Decode[api.StockAdjustment](shop.Post("/stock-adjustments", request))

	assert.Equal(t, *request.OccurredAt, adjustment.Items[0].OccurredAt.UTC())
}
