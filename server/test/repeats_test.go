package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestAcceptedRequestsCanBeRepeatedAfterTheirStoreIsDeactivated(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 20), createCustomer(shop)
	order := sellVariant(shop, variantID, 4, "50", withCustomer(customer.ID, "0"))
	purchase, transfer := purchaseNewProduct(shop, api.PurchaseStatusDraft, 5), transferNewProduct(shop, api.TransferStatusDraft, 1)
	requests := []struct {
		path string
		body any
	}{
		{"/orders", buildSaleRequest(shop, variantID, 1, "50")},
		{getPaymentVoidPath(payDebt(shop, customer.ID, "10").ID), nil},
		{getDebtPaymentsPath(customer.ID), buildDebtPaymentRequest(shop, "10")},
		{getOrderPath(order, "payments"), buildDebtPaymentRequest(shop, "10")},
		{getOrderPath(order, "returns"), buildReturnRequest(order, 1)},
		{getOrderPath(order, "void"), nil},
		{"/stock-adjustments", buildAdjustmentRequest(shop.Store.ID, variantID, api.AdjustmentReasonLost, -1)},
		{getPurchasePath(purchase, "order"), nil},
		{getPurchasePath(purchase, "receive"), buildPurchaseMoveRequest(purchase, 5)},
		{getPurchasePath(purchase, "returns"), buildPurchaseMoveRequest(purchase, 1)},
		{fmt.Sprintf("/suppliers/%s/payments", purchase.SupplierID), buildSupplierPaymentRequest(shop, "10")},
		{getTransferPath(transfer, "send"), nil},
		{"/transfers", buildTransferRequest(shop.Store.ID, transfer.ToStore, api.TransferStatusSent, buildTransferLine(variantID, 1))},
		{getStocktakePath(startStocktake(shop, ""), "post"), nil},
		{"/expenses", buildExpenseRequest(shop, "10")},
		{"/cash-entries", buildCashEntryRequest(shop, api.ManualCashEntryKindCashIn, "10")},
		{"/day-closes", apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID, "counted_cash": "5"}},
	}
	for _, request := range requests {
		apitest.Decode[any](shop.Post(request.path, request.body))
	}
	expectedCashLedger, expectedQty := describeCashLedger(shop, shop.Store.ID), getStockQty(shop, shop.Store.ID, variantID)
	shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"active": false}).RequireStatus(http.StatusOK)
	shop.Server.AdvanceTime(10 * 24 * time.Hour)

	for _, request := range requests {
		assert.Equal(t, http.StatusOK, shop.Post(request.path, request.body).Status, request.path)
	}

	assert.Equal(t, expectedCashLedger, describeCashLedger(shop, shop.Store.ID))
	assert.Equal(t, expectedQty, getStockQty(shop, shop.Store.ID, variantID))
}
