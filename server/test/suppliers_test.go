package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/test/apitest"
)

func TestSupplierBalanceIsOpeningBalancePlusReceiptsLessReturnsAndPayments(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusOrdered, 10)
	shop.Patch("/suppliers/"+purchase.SupplierID.String(), apitest.JSON{"opening_balance": "500"}).RequireStatus(http.StatusOK)

	receivePurchase(shop.Client, purchase, 6).RequireStatus(http.StatusOK)
	returnToSupplier(shop.Client, purchase, 2).RequireStatus(http.StatusOK)
	paySupplier(shop, purchase.SupplierID, "100").RequireStatus(http.StatusCreated)

	assert.Equal(t, "520.00", getSupplierBalance(shop, purchase.SupplierID))
	entries := apitest.Decode[api.SupplierEntryList](shop.Get("/suppliers/%s/entries", purchase.SupplierID)).Items
	assert.Equal(t, []string{"-100.00", "-60.00", "180.00"}, lo.Map(entries, func(entry api.SupplierEntry, _ int) string { return entry.Amount.String() }))
}

func TestRepeatedSupplierPaymentLeavesTheCashJournalOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	supplier := createSupplier(shop, apitest.JSON{"opening_balance": "100"})
	path, request := fmt.Sprintf("/suppliers/%s/payments", supplier.ID), buildSupplierPaymentRequest(shop, "100")

	shop.Post(path, request).RequireStatus(http.StatusCreated)
	shop.Post(path, request).RequireStatus(http.StatusOK)

	var entries []model.CashEntry
	require.NoError(t, apitest.DB.Where("store_id = ?", shop.Store.ID).Find(&entries).Error)
	require.Len(t, entries, 1)
	assert.Equal(t, api.CashEntryKindSupplierPayment, entries[0].Kind)
	assert.Equal(t, "-100.00", entries[0].Amount.String())
}

func TestSupplierPaymentAboveTheBalanceNamesTheAmount(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	supplier := createSupplier(shop, apitest.JSON{"opening_balance": "100"})

	refusal := paySupplier(shop, supplier.ID, "100.01").RequireError(http.StatusConflict, api.ErrorCodeOverpayment)

	assert.Equal(t, []api.ErrorDetail{{Field: new("amount")}}, refusal.Details)
}

func TestConcurrentSupplierPaymentsNeverExceedTheBalance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	supplier := createSupplier(shop, apitest.JSON{"opening_balance": "300"})

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return paySupplier(shop, supplier.ID, "200") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, apitest.CountStatuses(responses))
	assert.Equal(t, "100.00", getSupplierBalance(shop, supplier.ID))
}

func TestRepeatedSupplierReturnTakesStockOutOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusReceived, 10)
	request := buildPurchaseMoveRequest(purchase, 4)

	for range 2 {
		shop.Post(getPurchasePath(purchase, "returns"), request).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 6, getStockQty(shop, shop.Store.ID, purchase.Lines[0].VariantID))
	assert.Equal(t, api.StockMoveReasonSupplierReturn, listStockMoves(shop, shop.Store.ID, purchase.Lines[0].VariantID)[0].Reason)
}

func TestSupplierReturnsNeverExceedWhatWasReceived(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusReceived, 10)
	returnToSupplier(shop.Client, purchase, 7).RequireStatus(http.StatusOK)

	refusal := returnToSupplier(shop.Client, purchase, 4).RequireError(http.StatusConflict, api.ErrorCodeReturnQtyExceeded)

	assert.Equal(t, []api.ErrorDetail{{LineID: &purchase.Lines[0].ID, AvailableQty: new(3)}}, refusal.Details)
}

func TestSupplierReturnOfMissingStockChangesNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusReceived, 10)
	adjustStock(shop, shop.Store.ID, purchase.Lines[0].VariantID, -8)

	refusal := returnToSupplier(shop.Client, purchase, 3).RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)

	assert.Equal(t, []api.ErrorDetail{{LineID: &purchase.Lines[0].ID, AvailableQty: new(2)}}, refusal.Details)
	assert.Equal(t, purchase, getPurchase(shop, purchase.ID))
}

func TestReturnOfPaidGoodsLeavesCreditWithTheSupplier(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusReceived, 10)
	paySupplier(shop, purchase.SupplierID, "300").RequireStatus(http.StatusCreated)

	returnToSupplier(shop.Client, purchase, 1).RequireStatus(http.StatusOK)

	assert.Equal(t, "-30.00", getSupplierBalance(shop, purchase.SupplierID))
}

func TestSupplierOpeningBalanceNeedsAManagerWithViewCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	members := []staffMember{addClerk(shop, api.PermissionPurchases, api.PermissionViewCost), addManagerWithout(shop, api.PermissionViewCost)}

	for _, member := range members {
		member.Post("/suppliers", apitest.JSON{"name": "Harbour Knits", "opening_balance": "5"}).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestSupplierSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	supplier := createSupplier(shop, apitest.JSON{"name": "Xưởng May Đông"})
	createSupplier(shop, nil)

	suppliers := apitest.Decode[api.SupplierList](shop.Get("/suppliers?search=may+dong"))

	assert.Equal(t, []api.Supplier{supplier}, suppliers.Items)
}

func TestUnusedSupplierCanBeDeleted(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	path := "/suppliers/" + createSupplier(shop, nil).ID.String()

	shop.Delete(path).RequireStatus(http.StatusNoContent)

	shop.Get("%s", path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSupplierWithAPurchaseOrAnOpeningBalanceCannotBeDeleted(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	supplierIDs := []uuid.UUID{purchaseNewProduct(shop, api.PurchaseStatusDraft, 1).SupplierID, createSupplier(shop, apitest.JSON{"opening_balance": "5"}).ID}

	for _, supplierID := range supplierIDs {
		shop.Delete("/suppliers/"+supplierID.String()).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
	}
}
