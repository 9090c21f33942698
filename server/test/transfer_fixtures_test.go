package test

import (
	"fmt"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func buildTransferLine(variantID uuid.UUID, qty int) api.TransferLineRequest {
	return api.TransferLineRequest{ID: uuid.New(), VariantID: variantID, Qty: qty}
}

func buildTransferRequest(fromStoreID, toStoreID uuid.UUID, status api.TransferStatus, lines ...api.TransferLineRequest) apitest.JSON {
	return apitest.JSON{"client_uuid": uuid.New(), "from_store": fromStoreID, "to_store": toStoreID, "status": status, "lines": lines}
}

// createTransfer creates a transfer from the shop's first store.
func createTransfer(shop *apitest.Shop, toStoreID uuid.UUID, status api.TransferStatus, lines ...api.TransferLineRequest) api.Transfer {
	shop.T.Helper()
	return apitest.Decode[api.Transfer](shop.Post("/transfers", buildTransferRequest(shop.Store.ID, toStoreID, status, lines...)))
}

// transferNewProduct stocks 10 units of a new product, and transfers qty of them to a new store.
func transferNewProduct(shop *apitest.Shop, status api.TransferStatus, qty int) api.Transfer {
	shop.T.Helper()
	variantID := createStockedProduct(shop, 10, nil).Variants[0].ID
	return createTransfer(shop, createStore(shop, "High Street").ID, status, buildTransferLine(variantID, qty))
}

func getTransferPath(transfer api.Transfer, action string) string {
	return fmt.Sprintf("/transfers/%s/%s", transfer.ID, action)
}

// receiveTransfer records that qty units of the first line arrived, and all of any other line.
func receiveTransfer(client *apitest.Client, transfer api.Transfer, qty int) *apitest.Response {
	return client.Post(getTransferPath(transfer, "receive"), apitest.JSON{
		"lines": []api.ReceivedTransferLine{{LineID: transfer.Lines[0].ID, Qty: &qty}},
	})
}
