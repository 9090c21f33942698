package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func getLastRefund(order api.Order) string {
	return order.Returns[len(order.Returns)-1].RefundAmount.String()
}

func TestReturnRefundsTheLineValueLessItsDiscountShare(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	lines := []api.OrderLineRequest{
		buildOrderLine(createStockedVariant(shop, 2), 2, "60"), buildOrderLine(createStockedVariant(shop, 1), 1, "80"),
	}
	order := createOrder(shop, lines, apitest.JSON{"discount": "20"}, withPayments(buildOrderPayment("180", "cash")))

	afterFirstReturn := returnUnits(shop, order, 1)
	afterSecondReturn := returnUnits(shop, order, 1, apitest.JSON{
		"lines": []api.ReturnLineRequest{{LineID: lines[0].ID, Qty: 1}, {LineID: lines[1].ID, Qty: 1}},
	})

	assert.Equal(t, []string{"12.00", "8.00"}, []string{order.Lines[0].Discount.String(), order.Lines[1].Discount.String()})
	assert.Equal(t, "54.00", getLastRefund(afterFirstReturn))
	assert.Equal(t, "126.00", getLastRefund(afterSecondReturn))
}

func TestReturnUpdatesTheOrderTotals(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", apitest.JSON{"discount": "20"}, withPayments(buildOrderPayment("180", "cash")))

	order = returnUnits(shop, order, 1)

	assert.Equal(t, "150.00", order.Subtotal.String())
	assert.Equal(t, "15.00", order.Discount.String())
	assert.Equal(t, "135.00", order.Total.String())
	assert.Equal(t, "135.00", order.Paid.String())
	assert.Equal(t, []int{4, -1}, []int{order.Lines[0].Qty, order.Lines[1].Qty})
	assert.Equal(t, 1, order.Lines[0].ReturnedQty)
}

func TestPartialReturnsAddUpToTheLineAmount(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 3), 3, "10", apitest.JSON{"discount": "10"}, withPayments(buildOrderPayment("20", "cash")))

	refunds := lo.Times(3, func(int) string { return getLastRefund(returnUnits(shop, order, 1)) })

	assert.Equal(t, []string{"6.67", "6.66", "6.67"}, refunds)
}

func TestReturnRoundsToWholeDong(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("VND", "UTC")
	order := sellVariant(shop, createStockedVariant(shop, 2), 2, "1000", apitest.JSON{"discount": "1"}, withPayments(buildOrderPayment("1999", "cash")))

	assert.Equal(t, "1000.00", getLastRefund(returnUnits(shop, order, 1)))
}

func TestReturnedUnitsNeverExceedSoldUnits(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 10)
	order := sellVariant(shop, variantID, 4, "50")

	statuses := lo.Map([]int{3, 2, 1, 1}, func(qty, _ int) int {
		return shop.Post(getOrderPath(order, "returns"), buildReturnRequest(order, qty)).Status
	})

	assert.Equal(t, []int{http.StatusCreated, http.StatusConflict, http.StatusCreated, http.StatusConflict}, statuses)
	assert.Equal(t, []string{"sale_payment cash 200.00", "refund cash -150.00", "refund cash -50.00"}, describeCashLedger(shop, shop.Store.ID))
	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestOverReturnNamesTheLineAndWhatIsLeft(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := returnUnits(shop, sellVariant(shop, createStockedVariant(shop, 4), 4, "50"), 3)

	refusal := shop.Post(getOrderPath(order, "returns"), buildReturnRequest(order, 2)).
		RequireError(http.StatusConflict, api.ErrorCodeReturnQtyExceeded)

	assert.Equal(t, []api.ErrorDetail{{LineID: &order.Lines[0].ID, AvailableQty: new(1)}}, refusal.Details)
}

func TestOneOfTwoConcurrentReturnsSucceeds(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 10), 4, "50")

	responses := apitest.SendConcurrently(2, func(int) *apitest.Response {
		return shop.Post(getOrderPath(order, "returns"), buildReturnRequest(order, 3))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}

func TestRepeatedReturnIsStoredOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50")
	request := buildReturnRequest(order, 4)
	shop.Post(getOrderPath(order, "returns"), request).RequireStatus(http.StatusCreated)

	repeat := shop.Post(getOrderPath(order, "returns"), request).RequireStatus(http.StatusOK)

	assert.Len(t, apitest.Decode[api.Order](repeat).Returns, 1)
}

func TestMalformedReturnChangesNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50")
	line := api.ReturnLineRequest{LineID: order.Lines[0].ID, Qty: 3}

	for _, request := range []apitest.JSON{
		buildReturnRequest(order, 0), buildReturnRequest(order, 0.5),
		buildReturnRequest(order, 1, apitest.JSON{"lines": []any{}}), buildReturnRequest(order, 1, apitest.JSON{"lines": []any{line, line}}),
	} {
		shop.Post(getOrderPath(order, "returns"), request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	assert.Empty(t, getOrder(shop, order.ID).Returns)
}

func TestReturnClearsWhatIsOwedBeforeRefunding(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withCustomer(customer.ID, "100"))

	order = returnUnits(shop, order, 3)

	assert.Equal(t, "50.00", getLastRefund(order))
	assert.Equal(t, "0.00", getCustomerBalance(shop, customer.ID))
	assert.Equal(t, []string{"order 200.00", "payment -100.00", "refund 50.00", "return -150.00"}, describeCustomerLedger(shop, customer.ID))
}

func TestReturnOfAPaidOrderReducesOtherDebt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 2), createCustomer(shop)
	firstOrder := sellVariant(shop, variantID, 1, "200", withCustomer(customer.ID, "0"))
	secondOrder := sellVariant(shop, variantID, 1, "900", withCustomer(customer.ID, "0"))
	payDebt(shop, customer.ID, "200")

	returnUnits(shop, firstOrder, 1)

	assert.Equal(t, []string{"debt_payment cash 200.00"}, describeCashLedger(shop, shop.Store.ID))
	assert.Equal(t, "700.00", getCustomerBalance(shop, customer.ID))
	assert.Equal(t, "700.00", getOrder(shop, secondOrder.ID).AmountOwed.String())
}

func TestReturnDoesNotRefundWrittenOffDebt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withCustomer(customer.ID, "170"))
	writeOffDebt(shop, customer.ID, "30")

	assert.Equal(t, "170.00", getLastRefund(returnUnits(shop, order, 4)))
}

func TestRefundDefaultsToTheMethodThatWasPaid(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50", withPayments(buildOrderPayment("50", api.PaymentMethodCard)))

	assert.Equal(t, api.PaymentMethodCard, returnUnits(shop, order, 1).Returns[0].RefundMethod)
}

func TestRefundOnAnEarlierDaysOrderNeedsVoidOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50")
	shop.Server.AdvanceTime(24 * time.Hour)

	addClerk(shop).Post(getOrderPath(order, "returns"), buildReturnRequest(order, 1)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	addClerk(shop, api.PermissionVoidOrder).Post(getOrderPath(order, "returns"), buildReturnRequest(order, 1)).RequireStatus(http.StatusCreated)
}

func TestClerkMayAcceptAnEarlierDaysReturnThatRefundsNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50", withCustomer(createCustomer(shop).ID, "0"))
	shop.Server.AdvanceTime(24 * time.Hour)

	addClerk(shop).Post(getOrderPath(order, "returns"), buildReturnRequest(order, 1)).RequireStatus(http.StatusCreated)
}

func TestReturnPreviewSplitsTheValueAndChangesNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"opening_balance": "30"})
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withCustomer(customer.ID, "100"))

	response := shop.Post(getOrderPath(order, "return-preview"), buildReturnRequest(order, 3))

	assert.JSONEq(t, `{"amount": "150.00", "owed_reduction": "100.00", "write_off_reduction": "0.00", "other_debt_reduction": "30.00",
		"exchange_credit": "0.00", "refund_amount": "20.00", "refund_method": "cash", "is_permitted": true}`, string(response.Body))
	assert.Equal(t, "130.00", getCustomerBalance(shop, customer.ID))
}
