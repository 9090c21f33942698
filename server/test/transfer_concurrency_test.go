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

func TestConcurrentSalesReceiptsAndOppositeTransfersLoseNoUnit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	const roundCount, openingQty = 12, 100
	product := createStockedProduct(shop, openingQty, apitest.JSON{"sizes": []string{"S", "M", "L", "XL"}})
	storeIDs := []uuid.UUID{shop.Store.ID, createStore(shop, "High Street").ID}
	for _, variant := range product.Variants {
		adjustStock(shop, storeIDs[1], variant.ID, openingQty)
	}

	// Each round alternates the store and rotates the lines, so requests name the rows in every order.
	var sendRequests []func() *apitest.Response
	addRequest := func(path string, body any) {
		sendRequests = append(sendRequests, func() *apitest.Response { return shop.Post(path, body) })
	}
	for round := range roundCount {
		storeID, otherStoreID := storeIDs[round%2], storeIDs[1-round%2]
		var transferLines []api.TransferLineRequest
		var orderLines []api.OrderLineRequest
		var purchaseLines []apitest.JSON
		for index := range product.Variants {
			variantID := product.Variants[(index+round/2)%len(product.Variants)].ID
			transferLines = append(transferLines, buildTransferLine(variantID, 2))
			orderLines = append(orderLines, buildOrderLine(variantID, 3, "50"))
			purchaseLines = append(purchaseLines, buildPurchaseLine(variantID, 1, "35"))
		}
		inTransit := apitest.Decode[api.Transfer](shop.Post("/transfers", buildTransferRequest(otherStoreID, storeID, api.TransferStatusSent, transferLines...)))
		addRequest(getTransferPath(inTransit, "receive"), nil)
		addRequest("/transfers", buildTransferRequest(storeID, otherStoreID, api.TransferStatusSent, transferLines...))
		addRequest("/orders", buildOrderRequest(shop, orderLines, apitest.JSON{"store_id": storeID}))
		addRequest("/purchases", lo.Assign(buildPurchaseRequest(shop, api.PurchaseStatusReceived, purchaseLines...), apitest.JSON{"store_id": storeID, "update_cost": true}))
	}

	responses := apitest.SendConcurrently(len(sendRequests), func(index int) *apitest.Response { return sendRequests[index]() })

	assert.Equal(t, map[int]int{http.StatusOK: roundCount, http.StatusCreated: 3 * roundCount}, apitest.CountStatuses(responses))
	// In each of its rounds a store sells 3, buys 1, sends 2 twice and receives 2.
	const expectedQty = openingQty + roundCount/2*(-3+1-2*2+2)
	for _, storeID := range storeIDs {
		for _, variant := range product.Variants {
			assert.Equal(t, expectedQty, getStockQty(shop, storeID, variant.ID))
		}
	}
}
