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

func TestTransferLeavesTheSourceWhenSentAndReachesTheDestinationWhenReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 3)
	getQuantities := func() []int {
		variantID := transfer.Lines[0].VariantID
		return []int{getStockQty(shop, transfer.FromStore, variantID), getStockQty(shop, transfer.ToStore, variantID)}
	}
	assert.Equal(t, []int{10, 0}, getQuantities())

	shop.Post(getTransferPath(transfer, "send"), nil).RequireStatus(http.StatusOK)
	assert.Equal(t, []int{7, 0}, getQuantities())

	shop.Post(getTransferPath(transfer, "receive"), nil).RequireStatus(http.StatusOK)
	assert.Equal(t, []int{7, 3}, getQuantities())
}

func TestShortDeliveryIsRecordedOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 5)

	received := apitest.Decode[api.Transfer](receiveTransfer(shop.Client, transfer, 4))
	repeated := apitest.Decode[api.Transfer](receiveTransfer(shop.Client, transfer, 4))

	assert.Equal(t, 1, received.Shortage)
	assert.Equal(t, received, repeated)
	assert.Equal(t, 4, getStockQty(shop, transfer.ToStore, transfer.Lines[0].VariantID))
}

func TestTransferLineThatIsNotNamedArrivesInFull(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variants := createStockedProduct(shop, 10, apitest.JSON{"sizes": []string{"S", "M"}}).Variants
	transfer := createTransfer(shop, createStore(shop, "High Street").ID, api.TransferStatusSent,
		buildTransferLine(variants[0].ID, 2), buildTransferLine(variants[1].ID, 3))

	received := apitest.Decode[api.Transfer](receiveTransfer(shop.Client, transfer, 0))

	assert.Equal(t, []int{0, 3}, lo.Map(received.Lines, func(line api.TransferLine, _ int) int { return *line.QtyReceived }))
}

func TestReceivingMoreThanWasSentNamesTheLine(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 5)

	refusal := receiveTransfer(shop.Client, transfer, 6).RequireError(http.StatusConflict, api.ErrorCodeReceiptQtyExceeded)

	assert.Equal(t, []api.ErrorDetail{{LineID: &transfer.Lines[0].ID, AvailableQty: new(5)}}, refusal.Details)
	assert.Equal(t, transfer, apitest.Decode[api.Transfer](shop.Get("/transfers/%s", transfer.ID)))
}

func TestSendingMoreThanTheStockNamesTheLineAndChangesNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 11)

	refusal := shop.Post(getTransferPath(transfer, "send"), nil).RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)

	assert.Equal(t, []api.ErrorDetail{{LineID: &transfer.Lines[0].ID, AvailableQty: new(10)}}, refusal.Details)
	assert.Equal(t, transfer, apitest.Decode[api.Transfer](shop.Get("/transfers/%s", transfer.ID)))
	assert.Equal(t, 10, getStockQty(shop, transfer.FromStore, transfer.Lines[0].VariantID))
}

func TestSendingObeysTheSourcesNegativeStockSetting(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"allow_negative_stock": true}).RequireStatus(http.StatusOK)

	transfer := transferNewProduct(shop, api.TransferStatusSent, 11)

	assert.Equal(t, -1, getStockQty(shop, transfer.FromStore, transfer.Lines[0].VariantID))
}

func TestRepeatedSendTakesStockOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 10)

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post(getTransferPath(transfer, "send"), nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 3}, apitest.CountStatuses(responses))
	assert.Zero(t, getStockQty(shop, transfer.FromStore, transfer.Lines[0].VariantID))
}

func TestRepeatedCreateAndSendTakesStockOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedProduct(shop, 10, nil).Variants[0].ID
	request := buildTransferRequest(shop.Store.ID, createStore(shop, "High Street").ID, api.TransferStatusSent, buildTransferLine(variantID, 10))

	shop.Post("/transfers", request).RequireStatus(http.StatusCreated)
	shop.Post("/transfers", request).RequireStatus(http.StatusOK)

	assert.Zero(t, getStockQty(shop, shop.Store.ID, variantID))
}

func TestSentTransferCannotBeCancelledOrEdited(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 3)

	shop.Post(getTransferPath(transfer, "cancel"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
	shop.Patch("/transfers/"+transfer.ID.String(), apitest.JSON{"note": "Box 2"}).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestCancelledTransferCannotBeSent(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 3)
	shop.Post(getTransferPath(transfer, "cancel"), nil).RequireStatus(http.StatusOK)

	shop.Post(getTransferPath(transfer, "send"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestDraftTransferCannotBeReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 3)

	shop.Post(getTransferPath(transfer, "receive"), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestDraftTransferEditReplacesItsLines(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 3)

	edited := apitest.Decode[api.Transfer](shop.Patch("/transfers/"+transfer.ID.String(), apitest.JSON{
		"lines": []api.TransferLineRequest{buildTransferLine(transfer.Lines[0].VariantID, 7)},
	}))

	assert.Equal(t, 7, edited.Qty)
}

func TestTransferToItsOwnSourceIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	line := buildTransferLine(createProduct(shop, nil).Variants[0].ID, 1)

	response := shop.Post("/transfers", buildTransferRequest(shop.Store.ID, shop.Store.ID, api.TransferStatusDraft, line))

	assert.Equal(t, []api.ErrorDetail{{Field: new("to_store")}}, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Details)
}

func TestSendingNeedsTheSourceAndReceivingNeedsTheDestination(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusDraft, 3)
	permissions := []api.Permission{api.PermissionTransfers}
	sender, receiver := addMember(shop, api.RoleClerk, permissions, transfer.FromStore), addMember(shop, api.RoleClerk, permissions, transfer.ToStore)

	receiver.Post(getTransferPath(transfer, "send"), nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	sender.Post(getTransferPath(transfer, "send"), nil).RequireStatus(http.StatusOK)
	sender.Post(getTransferPath(transfer, "receive"), nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	receiver.Post(getTransferPath(transfer, "receive"), nil).RequireStatus(http.StatusOK)
}

func TestTransferBetweenOtherStoresIsHidden(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 3)
	outsider := addMember(shop, api.RoleClerk, []api.Permission{api.PermissionTransfers}, createStore(shop, "Outlet").ID)

	outsider.Get("/transfers/%s", transfer.ID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	assert.Empty(t, apitest.Decode[api.TransferList](outsider.Get("/transfers")).Items)
}

func TestTransferListFiltersByDirection(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 3)

	assert.Len(t, apitest.Decode[api.TransferList](shop.Get("/transfers?store=%s&direction=incoming", transfer.ToStore)).Items, 1)
	assert.Empty(t, apitest.Decode[api.TransferList](shop.Get("/transfers?store=%s&direction=outgoing", transfer.ToStore)).Items)
}

func TestIncomingCountCoversTransfersInTransitToTheStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 3)
	countIncoming := func(storeID uuid.UUID) int {
		return apitest.Decode[api.IncomingTransferCount](shop.Get("/transfers/incoming-count?store=%s", storeID)).TransferCount
	}
	assert.Zero(t, countIncoming(transfer.FromStore))
	assert.Equal(t, 1, countIncoming(transfer.ToStore))

	receiveTransfer(shop.Client, transfer, 3).RequireStatus(http.StatusOK)

	assert.Zero(t, countIncoming(transfer.ToStore))
}

func TestTransferLineWithoutAQuantityArrivesInFull(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	transfer := transferNewProduct(shop, api.TransferStatusSent, 5)

	shop.Post(getTransferPath(transfer, "receive"), apitest.JSON{"lines": []apitest.JSON{{"line_id": transfer.Lines[0].ID}}})

	assert.Equal(t, 5, getStockQty(shop, transfer.ToStore, transfer.Lines[0].VariantID))
}
