package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestNewPurchaseIsADraftAtTheProductsCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createProduct(shop, apitest.JSON{"cost": "12.50"}).Variants[0].ID

	purchase := apitest.Decode[api.Purchase](shop.Post("/purchases", apitest.JSON{
		"store_id": shop.Store.ID, "supplier_id": createSupplier(shop, nil).ID, "lines": []apitest.JSON{buildPurchaseLine(variantID, 4, "")},
	}).RequireStatus(http.StatusCreated))

	assert.Equal(t, api.PurchaseStatusDraft, purchase.Status)
	assert.Equal(t, "PO-1", purchase.Number)
	assert.Equal(t, "50.00", purchase.Total.String())
}

func TestRepeatedReceiveNowAddsStockOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createProduct(shop, nil).Variants[0].ID
	request := buildPurchaseRequest(shop, api.PurchaseStatusReceived, buildPurchaseLine(variantID, 10, ""))

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post("/purchases", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestReceiveNowRequiresAClientUUID(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildPurchaseRequest(shop, api.PurchaseStatusReceived, buildPurchaseLine(createProduct(shop, nil).Variants[0].ID, 1, ""))
	delete(request, "client_uuid")

	shop.Post("/purchases", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestPartialReceiptsApplyOnceAndStopAtTheOrderedQuantity(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	variantID := purchase.Lines[0].VariantID
	firstRequest := buildPurchaseMoveRequest(purchase, 6)

	for range 2 {
		received := apitest.Decode[api.Purchase](shop.Post(getPurchasePath(purchase, "receive"), firstRequest))
		assert.Equal(t, api.PurchaseStatusPartial, received.Status)
		assert.Equal(t, 6, getStockQty(shop, shop.Store.ID, variantID))
	}
	receivePurchase(shop.Client, purchase, 6).RequireError(http.StatusConflict, api.ErrorCodeReceiptQtyExceeded)
	completed := apitest.Decode[api.Purchase](receivePurchase(shop.Client, purchase, 4))

	assert.Equal(t, api.PurchaseStatusReceived, completed.Status)
	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
	reasons := lo.Map(listStockMoves(shop, shop.Store.ID, variantID), func(move api.StockMove, _ int) api.StockMoveReason { return move.Reason })
	assert.Equal(t, []api.StockMoveReason{api.StockMoveReasonPurchase, api.StockMoveReasonPurchase}, reasons)
}

func TestOverReceiptNamesTheLineAndChangesNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variants := createProduct(shop, apitest.JSON{"sizes": []string{"S", "M"}}).Variants
	purchase := createPurchase(shop, api.PurchaseStatusOrdered, buildPurchaseLine(variants[0].ID, 5, ""), buildPurchaseLine(variants[1].ID, 5, ""))

	refusal := receivePurchase(shop.Client, purchase, 5, 6).RequireError(http.StatusConflict, api.ErrorCodeReceiptQtyExceeded)

	assert.Equal(t, []api.ErrorDetail{{LineID: &purchase.Lines[1].ID, AvailableQty: new(5)}}, refusal.Details)
	assert.Equal(t, purchase, getPurchase(shop, purchase.ID))
	assert.Zero(t, getStockQty(shop, shop.Store.ID, variants[0].ID))
}

func TestConcurrentReceiptsNeverExceedTheOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)

	responses := apitest.SendConcurrently(6, func(int) *apitest.Response { return receivePurchase(shop.Client, purchase, 3) })

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusConflict: 3}, apitest.CountStatuses(responses))
	assert.Equal(t, 9, getStockQty(shop, shop.Store.ID, purchase.Lines[0].VariantID))
}

func TestDraftPurchaseCannotBeReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusDraft, 10)

	receivePurchase(shop.Client, purchase, 1).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestRepeatedOrderRequestKeepsTheLaterStatus(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusDraft, 10)
	shop.Post(getPurchasePath(purchase, "order"), nil).RequireStatus(http.StatusOK)
	receivePurchase(shop.Client, purchase, 4).RequireStatus(http.StatusOK)

	repeated := apitest.Decode[api.Purchase](shop.Post(getPurchasePath(purchase, "order"), nil))

	assert.Equal(t, api.PurchaseStatusPartial, repeated.Status)
}

func TestCancelledDraftCannotBeOrdered(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusDraft, 10)
	shop.Post(getPurchasePath(purchase, "cancel"), nil).RequireStatus(http.StatusOK)

	shop.Post(getPurchasePath(purchase, "order"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestPurchaseWithReceiptsCannotBeCancelled(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	receivePurchase(shop.Client, purchase, 4).RequireStatus(http.StatusOK)

	shop.Post(getPurchasePath(purchase, "cancel"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestClosedPurchaseIsReceivedAndValuedByWhatArrived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	receivePurchase(shop.Client, purchase, 4).RequireStatus(http.StatusOK)

	closed := apitest.Decode[api.Purchase](shop.Post(getPurchasePath(purchase, "close"), nil))

	assert.Equal(t, api.PurchaseStatusReceived, closed.Status)
	assert.Equal(t, "120.00", closed.Total.String())
}

// editFirstPurchaseLine replaces the lines of purchase with its first line, changed by fields.
func editFirstPurchaseLine(client *apitest.Client, purchase api.Purchase, fields apitest.JSON) *apitest.Response {
	line := purchase.Lines[0]
	return client.Patch("/purchases/"+purchase.ID.String(), apitest.JSON{"lines": []apitest.JSON{
		lo.Assign(apitest.JSON{"id": line.ID, "variant_id": line.VariantID, "qty_ordered": line.QtyOrdered}, fields),
	}})
}

func TestRaisedQuantityCanBeReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	receivePurchase(shop.Client, purchase, 6).RequireStatus(http.StatusOK)

	editFirstPurchaseLine(shop.Client, purchase, apitest.JSON{"qty_ordered": 12}).RequireStatus(http.StatusOK)

	assert.Equal(t, 12, apitest.Decode[api.Purchase](receivePurchase(shop.Client, purchase, 6)).QtyReceived)
}

func TestLoweringQuantityToWhatArrivedCompletesThePurchase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	receivePurchase(shop.Client, purchase, 6).RequireStatus(http.StatusOK)

	edited := apitest.Decode[api.Purchase](editFirstPurchaseLine(shop.Client, purchase, apitest.JSON{"qty_ordered": 6}))

	assert.Equal(t, api.PurchaseStatusReceived, edited.Status)
}

func TestPurchaseEditCannotAlterWhatWasReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	received := apitest.Decode[api.Purchase](receivePurchase(shop.Client, purchase, 6))
	otherVariantID := createProduct(shop, nil).Variants[0].ID

	for _, fields := range []apitest.JSON{{"qty_ordered": 5}, {"unit_cost": "1"}, {"id": uuid.New()}, {"variant_id": otherVariantID}} {
		refusal := editFirstPurchaseLine(shop.Client, purchase, fields).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
		assert.Equal(t, []api.ErrorDetail{{LineID: &purchase.Lines[0].ID}}, refusal.Details)
	}
	assert.Equal(t, received, getPurchase(shop, purchase.ID))
}

func TestPurchaseListFiltersBySeveralStatuses(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	draft := purchaseNewProduct(shop, api.PurchaseStatusDraft, 1)
	ordered := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 1)
	purchaseNewProduct(shop, api.PurchaseStatusReceived, 1)

	firstPage := apitest.Decode[api.PurchaseList](shop.Get("/purchases?status=draft,ordered&limit=1"))
	lastPage := apitest.Decode[api.PurchaseList](shop.Get("/purchases?status=draft,ordered&limit=1&cursor=%s", *firstPage.NextCursor))

	assert.Equal(t, ordered.ID, firstPage.Items[0].ID)
	assert.Equal(t, draft.ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestPurchaseAtTheLineLimitIsReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	buildNames := func(prefix string) []string {
		return lo.Times(50, func(index int) string { return fmt.Sprint(prefix, index) })
	}
	variants := createProduct(shop, apitest.JSON{"colors": buildNames("C"), "sizes": buildNames("S")}).Variants
	lines := lo.Map(variants, func(variant api.Variant, _ int) apitest.JSON { return buildPurchaseLine(variant.ID, 1_000_000, "") })

	purchase := createPurchase(shop, api.PurchaseStatusReceived, lines...)

	assert.Equal(t, 2_500_000_000, purchase.QtyReceived)
}
