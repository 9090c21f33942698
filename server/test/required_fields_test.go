package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// These tests act as a client other than the app, which sends no optional field.

func newShopWithUnnamedOwner(t *testing.T) *apitest.Shop {
	server := apitest.NewServer(t)
	session := apitest.Decode[api.Session](server.NewClient("").Post("/auth/signup", apitest.JSON{
		"login_identifier": generatePhoneNumber(), "password": apitest.Password,
	}))
	return server.NewClient(session.Token).CreateShop(session.User, "USD", "UTC")
}

func createPlainVariant(shop *apitest.Shop) uuid.UUID {
	return apitest.Decode[api.Product](shop.Post("/products", apitest.JSON{
		"code": "007", "name": "Tote", "retail_price": "50", "colors": []string{}, "sizes": []string{},
	})).Variants[0].ID
}

func TestGoodsAreBoughtTransferredAndCountedWithOnlyRequiredFields(t *testing.T) {
	t.Parallel()
	shop := newShopWithUnnamedOwner(t)
	variantID, lineID, otherStore := createPlainVariant(shop), uuid.New(), createStore(shop, "Stall B")

	purchase := apitest.Decode[api.Purchase](shop.Post("/purchases", apitest.JSON{
		"store_id": shop.Store.ID, "supplier_id": createSupplier(shop, nil).ID,
		"lines": []apitest.JSON{{"id": lineID, "variant_id": variantID, "qty_ordered": 10}},
	}))
	shop.Post(getPurchasePath(purchase, "order"), nil).RequireStatus(http.StatusOK)
	receivePurchase(shop.Client, purchase, 10).RequireStatus(http.StatusOK)
	transfer := apitest.Decode[api.Transfer](shop.Post("/transfers", apitest.JSON{
		"from_store": shop.Store.ID, "to_store": otherStore.ID, "lines": []apitest.JSON{{"id": lineID, "variant_id": variantID, "qty": 3}},
	}))
	shop.Post(getTransferPath(transfer, "send"), nil).RequireStatus(http.StatusOK)
	shop.Post(getTransferPath(transfer, "receive"), nil).RequireStatus(http.StatusOK)
	stocktake := apitest.Decode[api.Stocktake](shop.Post("/stocktakes", apitest.JSON{"store_id": shop.Store.ID}))
	shop.Patch(getStocktakePath(stocktake, "lines"), apitest.JSON{"lines": []apitest.JSON{{"variant_id": variantID, "counted": 6}}}).
		RequireStatus(http.StatusOK)
	postStocktake(shop, stocktake)

	assert.Equal(t, []int{6, 3}, []int{getStockQty(shop, shop.Store.ID, variantID), getStockQty(shop, otherStore.ID, variantID)})
}

func TestSaleIsPaidReturnedAndVoidedWithOnlyRequiredFields(t *testing.T) {
	t.Parallel()
	shop := newShopWithUnnamedOwner(t)
	variantID, customer := createPlainVariant(shop), createCustomer(shop)
	adjustStock(shop, shop.Store.ID, variantID, 10)

	order := sellVariant(shop, variantID, 4, "50", apitest.JSON{"customer_id": customer.ID}, withPayments())
	shop.Post(getPaymentVoidPath(payDebt(shop, customer.ID, "30").ID), nil).RequireStatus(http.StatusOK)
	shop.Post(getOrderPath(order, "payments"), apitest.JSON{"client_uuid": uuid.New(), "amount": "200", "method": "card"}).
		RequireStatus(http.StatusCreated)
	returnUnits(shop, order, 1)
	shop.Post(getOrderPath(order, "void"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{
		"debt_payment cash 30.00", "refund cash -30.00", "sale_payment card 200.00", "refund card -50.00", "refund card -150.00",
	}, describeCashLedger(shop, shop.Store.ID))
}

func TestRepeatedOrderOfAnUnnamedMemberHasTheSameBody(t *testing.T) {
	t.Parallel()
	shop := newShopWithUnnamedOwner(t)
	request := buildSaleRequest(shop, createStockedVariant(shop, 1), 1, "50")

	first, repeat := shop.Post("/orders", request), shop.Post("/orders", request)

	assert.JSONEq(t, string(first.Body), string(repeat.RequireStatus(http.StatusOK).Body))
}

func TestUnnamedMemberIsShownByLoginIdentifier(t *testing.T) {
	t.Parallel()
	shop := newShopWithUnnamedOwner(t)
	purchase := purchaseNewProduct(shop, api.PurchaseStatusReceived, 1)
	historyPath := fmt.Sprintf("/products/%s/stock-history?store=%s", purchase.Lines[0].ProductID, shop.Store.ID)

	namesByRecord := map[string]string{
		"purchase":      purchase.CreatedByName,
		"receipt":       purchase.Entries[0].CreatedByName,
		"stock history": apitest.Decode[api.StockHistory](shop.Get("%s", historyPath)).Items[0].CreatedByName,
		"transfer":      transferNewProduct(shop, api.TransferStatusDraft, 1).CreatedByName,
		"stocktake":     startStocktake(shop, "").StartedByName,
		"cash entry":    putCashIn(shop, "10").CreatedByName,
	}

	for record, name := range namesByRecord {
		assert.Equal(t, shop.Owner.LoginIdentifier, name, record)
	}
}
