package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// buildExchangeRequest returns returnedQty units of the order's first line, and sells newLine.
func buildExchangeRequest(order api.Order, returnedQty int, newLine api.OrderLineRequest, payments ...apitest.JSON) apitest.JSON {
	return lo.Assign(withPayments(payments...), apitest.JSON{
		"client_uuid": uuid.New(), "lines": []any{newLine},
		"return_lines": []api.ReturnLineRequest{{LineID: order.Lines[0].ID, Qty: returnedQty}},
	})
}

func TestExchangeForLessRefundsOnlyTheDifference(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	returnedVariantID, newVariantID, customer := createStockedVariant(shop, 2), createStockedVariant(shop, 1), createCustomer(shop)
	order := sellVariant(shop, returnedVariantID, 2, "50", withCustomer(customer.ID, "100"))

	response := shop.Post(getOrderPath(order, "exchanges"), buildExchangeRequest(order, 2, buildOrderLine(newVariantID, 1, "70")))

	assert.Equal(t, api.OrderStatusPaid, apitest.Decode[api.Order](response).Status)
	assert.Equal(t, []string{"sale_payment cash 100.00", "refund cash -30.00"}, describeCashLedger(shop, shop.Store.ID))
	assert.Equal(t, "0.00", getCustomerBalance(shop, customer.ID))
	assert.Equal(t, 2, getStockQty(shop, shop.Store.ID, returnedVariantID))
	assert.Equal(t, 0, getStockQty(shop, shop.Store.ID, newVariantID))
}

func TestWalkInExchangeForMoreMustPayTheDifference(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50")
	path, newLine := getOrderPath(order, "exchanges"), buildOrderLine(createStockedVariant(shop, 1), 1, "70")

	shop.Post(path, buildExchangeRequest(order, 1, newLine)).RequireError(http.StatusConflict, api.ErrorCodeWalkInUnpaid)
	shop.Post(path, buildExchangeRequest(order, 1, newLine, buildOrderPayment("20", "card"))).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"sale_payment cash 50.00", "sale_payment card 20.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestExchangeOnAccountChangesTheBalanceByTheDifference(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 2), createCustomer(shop, apitest.JSON{"opening_balance": "900"})
	order := sellVariant(shop, variantID, 2, "50", withCustomer(customer.ID, "100"))

	response := shop.Post(getOrderPath(order, "exchanges"), buildExchangeRequest(order, 2, buildOrderLine(variantID, 1, "70")))

	newOrder := apitest.Decode[api.Order](response)
	assert.Equal(t, "800.00", newOrder.PreviousBalance.String())
	assert.Equal(t, "870.00", newOrder.NewBalance.String())
}

func TestExchangeWithoutStockRecordsNoReturn(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50")
	request := buildExchangeRequest(order, 1, buildOrderLine(createStockedVariant(shop, 0), 1, "50"))

	shop.Post(getOrderPath(order, "exchanges"), request).RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)

	assert.Empty(t, getOrder(shop, order.ID).Returns)
}

func TestRepeatedExchangeReturnsTheSameNewOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 1)
	order := sellVariant(shop, variantID, 1, "50")
	request := buildExchangeRequest(order, 1, buildOrderLine(variantID, 1, "50"))

	first := shop.Post(getOrderPath(order, "exchanges"), request).RequireStatus(http.StatusCreated)
	repeat := shop.Post(getOrderPath(order, "exchanges"), request).RequireStatus(http.StatusOK)

	assert.JSONEq(t, string(first.Body), string(repeat.Body))
}

func TestVoidOfAnExchangeOrderRefundsItsCredit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 1)
	order := sellVariant(shop, variantID, 1, "50", withPayments(buildOrderPayment("50", "card")))
	response := shop.Post(getOrderPath(order, "exchanges"), buildExchangeRequest(order, 1, buildOrderLine(variantID, 1, "50")))

	voidOrder(shop, apitest.Decode[api.Order](response))

	assert.Equal(t, []string{"sale_payment card 50.00", "refund card -50.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestExchangeDoesNotLetAClerkRefundAnEarlierDaysPayment(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 1)
	order, clerk := sellVariant(shop, variantID, 1, "50"), addClerk(shop)
	shop.Server.AdvanceTime(24 * time.Hour)
	exchange := buildExchangeRequest(order, 1, buildOrderLine(variantID, 1, "50"))
	newOrder := apitest.Decode[api.Order](clerk.Post(getOrderPath(order, "exchanges"), exchange))

	response := clerk.Post(getOrderPath(newOrder, "returns"), buildReturnRequest(newOrder, 1))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
