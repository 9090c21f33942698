package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestPartlyPaidOrderAddsTheRestToTheBalance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 10), createCustomer(shop, apitest.JSON{"opening_balance": "40"})

	order := sellVariant(shop, variantID, 4, "50", withCustomer(customer.ID, "100"))

	assert.Equal(t, "200.00", order.Total.String())
	assert.Equal(t, "100.00", order.AmountOwed.String())
	assert.Equal(t, api.OrderStatusOpen, order.Status)
	assert.Equal(t, "40.00", order.PreviousBalance.String())
	assert.Equal(t, "140.00", order.NewBalance.String())
	assert.Equal(t, "140.00", getCustomerBalance(shop, customer.ID))
	assert.Equal(t, 6, getStockQty(shop, shop.Store.ID, variantID))
}

func TestCreatedOrderEqualsTheStoredOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildSaleRequest(shop, createStockedVariant(shop, 10), 3, "45", withCustomer(createCustomer(shop).ID, "20"),
		apitest.JSON{"discount": "5", "note": "Collect on Saturday"})

	created := shop.Post("/orders", request).RequireStatus(http.StatusCreated)

	stored := shop.Get("/orders/%s", apitest.Decode[api.Order](created).ID)
	assert.JSONEq(t, string(created.Body), string(stored.Body))
}

func TestOrderLineCopiesTheTierPriceAndCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "75", apitest.JSON{"tier": "retail"})

	assert.Equal(t, "80.00", order.Lines[0].TierPrice.String())
	assert.Equal(t, "30.00", order.Lines[0].UnitCost.String())
}

func TestOrderOmitsTheCostWithoutViewCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildSaleRequest(shop, createStockedVariant(shop, 1), 1, "50")

	order := apitest.Decode[api.Order](addClerk(shop).Post("/orders", request))

	assert.Nil(t, order.Lines[0].UnitCost)
}

func TestSplitPaymentWritesACashEntryForEachMethod(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sellVariant(shop, createStockedVariant(shop, 2), 2, "50",
		withPayments(buildOrderPayment("30", api.PaymentMethodCash), buildOrderPayment("70", api.PaymentMethodCard)))

	assert.Equal(t, []string{"sale_payment cash 30.00", "sale_payment card 70.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestOrderRefusals(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 10)
	otherShop := apitest.NewShop(t)
	testCases := map[string]struct {
		overrides      apitest.JSON
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"change sent as paid":         {withPayments(buildOrderPayment("100", "cash")), 409, api.ErrorCodeOverpayment},
		"unpaid walk-in":              {withPayments(buildOrderPayment("84.99", "cash")), 409, api.ErrorCodeWalkInUnpaid},
		"discount above the subtotal": {apitest.JSON{"discount": "85.01"}, 400, api.ErrorCodeInvalidRequest},
		"no lines":                    {apitest.JSON{"lines": []any{}}, 400, api.ErrorCodeInvalidRequest},
		"subtotal past the limit": {
			apitest.JSON{"lines": []any{buildOrderLine(variantID, 1_000_000, "9999999999")}}, 400, api.ErrorCodeInvalidRequest,
		},
		"customer of another business": {apitest.JSON{"customer_id": createCustomer(otherShop).ID}, 404, api.ErrorCodeNotFound},
		"variant of another business": {
			apitest.JSON{"lines": []any{buildOrderLine(createStockedVariant(otherShop, 1), 1, "85")}}, 404, api.ErrorCodeNotFound,
		},
	}
	for name, testCase := range testCases {
		t.Log(name)
		shop.Post("/orders", buildSaleRequest(shop, variantID, 1, "85", testCase.overrides)).
			RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestInsufficientStockIsCheckedOverAllLinesOfAVariant(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	scarceVariantID := createStockedVariant(shop, 3)
	lines := []api.OrderLineRequest{
		buildOrderLine(scarceVariantID, 2, "50"), buildOrderLine(createStockedVariant(shop, 5), 1, "50"), buildOrderLine(scarceVariantID, 2, "45"),
	}

	refusal := shop.Post("/orders", buildOrderRequest(shop, lines)).RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)

	expected := []api.ErrorDetail{{LineID: &lines[0].ID, AvailableQty: new(3)}, {LineID: &lines[2].ID, AvailableQty: new(3)}}
	assert.Equal(t, expected, refusal.Details)
}

func TestConcurrentOrdersSellNoMoreThanTheStock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 5)

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response {
		return shop.Post("/orders", buildSaleRequest(shop, variantID, 1, "50"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 15}, apitest.CountStatuses(responses))
	assert.Equal(t, 0, getStockQty(shop, shop.Store.ID, variantID))
	assert.ElementsMatch(t, []string{"A-1", "A-2", "A-3", "A-4", "A-5"}, listOrderNumbers(shop.Client, ""))
}

func TestRepeatedOrderIsStoredOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 2), createCustomer(shop)
	request := buildSaleRequest(shop, variantID, 2, "50", withCustomer(customer.ID, "40"))

	responses := apitest.SendConcurrently(2, func(int) *apitest.Response { return shop.Post("/orders", request) })
	responses = append(responses, shop.Post("/orders", request))

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Len(t, lo.UniqMap(responses, func(response *apitest.Response, _ int) uuid.UUID { return apitest.Decode[api.Order](response).ID }), 1)
	assert.Equal(t, 0, getStockQty(shop, shop.Store.ID, variantID))
	assert.Equal(t, "60.00", getCustomerBalance(shop, customer.ID))
	assert.Equal(t, []string{"sale_payment cash 40.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestRejectedOrderSucceedsOnRetryAfterAnAdjustment(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	scarceVariantID := createStockedVariant(shop, 1)
	request := buildSaleRequest(shop, scarceVariantID, 2, "50")
	shop.Post("/orders", request).RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)
	sellVariant(shop, createStockedVariant(shop, 5), 1, "30")
	adjustStock(shop, shop.Store.ID, scarceVariantID, 1)

	shop.Post("/orders", request).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"sale_payment cash 30.00", "sale_payment cash 100.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestFutureSoldAtBecomesTheServerTime(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50", apitest.JSON{"sold_at": apitest.StartTime.Add(time.Hour)})

	assert.Equal(t, order.CreatedAt, order.SoldAt)
}

func TestOnlyTheOwnerMaySendASaleOverSevenDaysOld(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildSaleRequest(shop, createStockedVariant(shop, 1), 1, "50", apitest.JSON{"sold_at": apitest.StartTime.AddDate(0, 0, -8)})

	addManagerWithout(shop).Post("/orders", request).RequireError(http.StatusConflict, api.ErrorCodeSoldAtOutOfRange)
	shop.Post("/orders", request).RequireStatus(http.StatusCreated)
}

func TestRepeatSucceedsAfterTheSaleHasGrownTooOld(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	request := buildSaleRequest(shop, createStockedVariant(shop, 1), 1, "50", apitest.JSON{"sold_at": apitest.StartTime})
	clerk.Post("/orders", request).RequireStatus(http.StatusCreated)
	shop.Server.AdvanceTime(8 * 24 * time.Hour)

	clerk.Post("/orders", request).RequireStatus(http.StatusOK)
}

func TestOnlyUnusualSalesAreAuditLogged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 3)

	plainSale := sellVariant(shop, variantID, 1, "50")
	cheapSale := sellVariant(shop, variantID, 1, "49.99")
	lateSale := sellVariant(shop, variantID, 1, "50", apitest.JSON{"sold_at": apitest.StartTime.AddDate(0, 0, -1)})

	assert.Empty(t, listOrderAuditActions(shop, plainSale.ID))
	assert.Equal(t, []string{"price_cut"}, listOrderAuditActions(shop, cheapSale.ID))
	assert.Equal(t, []string{"sale_backdated"}, listOrderAuditActions(shop, lateSale.ID))
}

func TestLastPriceSkipsVoidedOrders(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 3), createCustomer(shop)
	sellVariant(shop, variantID, 1, "48", withCustomer(customer.ID, "0"))
	sellVariant(shop, variantID, 1, "46", withCustomer(customer.ID, "0"))
	voidOrder(shop, sellVariant(shop, variantID, 1, "4.60", withCustomer(customer.ID, "0")))

	prices := apitest.Decode[api.LastPriceList](shop.Get("/customers/%s/last-prices", customer.ID)).Items

	require.Len(t, prices, 1)
	assert.Equal(t, "46.00", prices[0].UnitPrice.String())
}

func TestOrderTakesTheSameStatementCountFor3And1000Lines(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"allow_negative_stock": true}).RequireStatus(http.StatusOK)
	product, customer := createProductWithVariants(shop, 40, 25), createCustomer(shop)
	countOrderStatements := func(lineCount int) int {
		lines := lo.Map(product.Variants[:lineCount], func(variant api.Variant, _ int) api.OrderLineRequest {
			return buildOrderLine(variant.ID, 1, "45")
		})
		return shop.Server.CountStatements(func() { createOrder(shop, lines, withCustomer(customer.ID, "100")) })
	}

	smallOrderCount, largeOrderCount := countOrderStatements(3), countOrderStatements(1000)

	assert.Positive(t, smallOrderCount)
	assert.Equal(t, smallOrderCount, largeOrderCount)
}
