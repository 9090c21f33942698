package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func describeRefunds(refunds []api.Refund) []string {
	return lo.Map(refunds, func(refund api.Refund, _ int) string { return fmt.Sprintf("%s %s", refund.Method, refund.Amount) })
}

func TestVoidReversesOnlyWhatWasNotReturned(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 10)
	order := returnUnits(shop, sellVariant(shop, variantID, 4, "50"), 1)

	order = voidOrder(shop, order)

	deltas := lo.Map(listStockMoves(shop, shop.Store.ID, variantID), func(move api.StockMove, _ int) int { return move.Delta })
	assert.Equal(t, api.OrderStatusVoided, order.Status)
	assert.Equal(t, []int{3, 1, -4, 10}, deltas)
	assert.Equal(t, []string{"sale_payment cash 200.00", "refund cash -50.00", "refund cash -150.00"}, describeCashLedger(shop, shop.Store.ID))
	assert.Equal(t, []string{"order_returned", "order_voided"}, listOrderAuditActions(shop, order.ID))
}

func TestVoidRemovesWhatIsOwed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop)

	order := voidOrder(shop, sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withCustomer(customer.ID, "80")))

	assert.Equal(t, "0.00", order.AmountOwed.String())
	assert.Equal(t, []string{"order 200.00", "payment -80.00", "refund 80.00", "void -200.00"}, describeCustomerLedger(shop, customer.ID))
}

func TestVoidRefundsEachPaymentLessEarlierRefundsInItsMethod(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withPayments(buildOrderPayment("100", "cash"), buildOrderPayment("100", "card")))
	returnUnits(shop, order, 1, apitest.JSON{"refund_method": "cash"})

	assert.Equal(t, []string{"cash 50.00", "card 100.00"}, describeRefunds(voidOrder(shop, order).Void.Refunds))
}

func TestVoidRefundsPaymentsInTheOrderTaken(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withPayments(buildOrderPayment("100", "cash"), buildOrderPayment("100", "card")))
	returnUnits(shop, order, 1, apitest.JSON{"refund_method": "transfer"})

	assert.Equal(t, []string{"cash 100.00", "card 50.00"}, describeRefunds(voidOrder(shop, order).Void.Refunds))
}

func TestVoidMovesDebtPaymentsToOtherDebtFirst(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 2), createCustomer(shop)
	order := sellVariant(shop, variantID, 1, "200", withCustomer(customer.ID, "50"))
	laterOrder := sellVariant(shop, variantID, 1, "100", withCustomer(customer.ID, "0"))
	payDebt(shop, customer.ID, "120", apitest.JSON{"method": "transfer"})

	preview := apitest.Decode[api.VoidPreview](shop.Get("/orders/%s/void-preview", order.ID))
	order = voidOrder(shop, order)

	assert.Equal(t, "100.00", preview.OtherDebtReduction.String())
	assert.Equal(t, []string{"cash 50.00", "transfer 20.00"}, describeRefunds(preview.Refunds))
	assert.Equal(t, describeRefunds(preview.Refunds), describeRefunds(order.Void.Refunds))
	assert.Equal(t, api.OrderStatusPaid, getOrder(shop, laterOrder.ID).Status)
}

func TestVoidDoesNotRefundWrittenOffDebt(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "200", withCustomer(customer.ID, "170"))
	writeOffDebt(shop, customer.ID, "30")

	assert.Equal(t, []string{"cash 170.00"}, describeRefunds(voidOrder(shop, order).Void.Refunds))
}

func TestConcurrentVoidsApplyOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 4)
	order := sellVariant(shop, variantID, 4, "50")

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post(getOrderPath(order, "void"), nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 3}, apitest.CountStatuses(responses))
	assert.Equal(t, 4, getStockQty(shop, shop.Store.ID, variantID))
}

func TestVoidedOrderAcceptsNothingFurther(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := voidOrder(shop, sellVariant(shop, createStockedVariant(shop, 1), 1, "50", withCustomer(createCustomer(shop).ID, "0")))

	shop.Post(getOrderPath(order, "returns"), buildReturnRequest(order, 1)).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
	shop.Post(getOrderPath(order, "payments"), buildAddPaymentRequest("10")).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestOnlyTheOwnerVoidsAnOrderOfAnEarlierStoreDate(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Ho_Chi_Minh")
	variantID, manager := createStockedVariant(shop, 2), addManagerWithout(shop)
	yesterdaysOrder := sellVariant(shop, variantID, 1, "50", apitest.JSON{"sold_at": "2027-01-14T23:59:00+07:00"})
	todaysOrder := sellVariant(shop, variantID, 1, "50", apitest.JSON{"sold_at": "2027-01-15T00:00:00+07:00"})

	manager.Post(getOrderPath(todaysOrder, "void"), nil).RequireStatus(http.StatusOK)
	manager.Post(getOrderPath(yesterdaysOrder, "void"), nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	shop.Post(getOrderPath(yesterdaysOrder, "void"), nil).RequireStatus(http.StatusOK)
}

func TestVoidWithoutRestockStillRestoresUncountedVariants(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 10)

	voidOrder(shop, sellVariant(shop, variantID, 2, "50"), apitest.JSON{"restock": false})

	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}

func TestVoidWithoutRestockAgreesWithACountThatIsPostedLater(t *testing.T) {
	t.Parallel()
	shop, stocktake, variantID := startStockedStocktake(t)
	order := sellVariant(shop, variantID, 2, "50")
	countVariant(shop, stocktake, variantID, 10)

	preview := apitest.Decode[api.VoidPreview](shop.Get("/orders/%s/void-preview", order.ID))
	voidOrder(shop, order, apitest.JSON{"restock": false})
	postStocktake(shop, stocktake)

	assert.True(t, preview.IsCountedSinceSale)
	assert.Equal(t, 10, getStockQty(shop, shop.Store.ID, variantID))
}
