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

func buildAddPaymentRequest(amount string) apitest.JSON {
	return apitest.JSON{"client_uuid": uuid.New(), "amount": amount, "method": "transfer"}
}

// createDebtor returns a customer who owes amount on one order.
func createDebtor(shop *apitest.Shop, amount string) (uuid.UUID, api.Order) {
	customer := createCustomer(shop)
	return customer.ID, sellVariant(shop, createStockedVariant(shop, 1), 1, amount, withCustomer(customer.ID, "0"))
}

func TestAddedPaymentSettlesItsOwnOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, olderOrder := createDebtor(shop, "300")
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50", withCustomer(customerID, "20"))

	order = apitest.Decode[api.Order](shop.Post(getOrderPath(order, "payments"), buildAddPaymentRequest("30")))

	assert.Equal(t, api.OrderStatusPaid, order.Status)
	assert.Equal(t, "300.00", getOrder(shop, olderOrder.ID).AmountOwed.String())
	assert.Equal(t, []string{"sale_payment cash 20.00", "sale_payment transfer 30.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestAddedPaymentMayNotExceedWhatIsOwed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	_, order := createDebtor(shop, "50")

	shop.Post(getOrderPath(order, "payments"), buildAddPaymentRequest("50.01")).RequireError(http.StatusConflict, api.ErrorCodeOverpayment)
}

func TestDebtPaymentSettlesTheOpeningBalanceAndThenTheOldestOrder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 2), createCustomer(shop, apitest.JSON{"opening_balance": "100"})
	newerOrder := sellVariant(shop, variantID, 1, "80", withCustomer(customer.ID, "0"))
	olderOrder := sellVariant(shop, variantID, 1, "60", withCustomer(customer.ID, "0"), apitest.JSON{"sold_at": apitest.StartTime.Add(-time.Hour)})

	payment := payDebt(shop, customer.ID, "170")

	settled := lo.Map(payment.Allocations, func(allocation api.PaymentAllocation, _ int) string {
		return lo.FromPtrOr(allocation.OrderNumber, "opening") + " " + allocation.Amount.String()
	})
	assert.Equal(t, []string{"opening 100.00", olderOrder.Number + " 60.00", newerOrder.Number + " 10.00"}, settled)
	assert.Equal(t, api.OrderStatusPaid, getOrder(shop, olderOrder.ID).Status)
	assert.Equal(t, "240.00", payment.PreviousBalance.String())
	assert.Equal(t, "70.00", payment.NewBalance.String())
}

func TestDebtPaymentSettlesAnOrderOfAnotherStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, order := createDebtor(shop, "50")
	otherStore := createStore(shop, "Stall B")

	payDebt(shop, customerID, "50", apitest.JSON{"store_id": otherStore.ID})

	assert.Equal(t, api.OrderStatusPaid, getOrder(shop, order.ID).Status)
	assert.Equal(t, []string{"debt_payment cash 50.00"}, describeCashLedger(shop, otherStore.ID))
}

func TestRetriedDebtPaymentIsStoredOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, _ := createDebtor(shop, "300")
	request := buildDebtPaymentRequest(shop, "100")

	shop.Post(getDebtPaymentsPath(customerID), request).RequireStatus(http.StatusCreated)
	shop.Post(getDebtPaymentsPath(customerID), request).RequireStatus(http.StatusOK)

	assert.Equal(t, "200.00", getCustomerBalance(shop, customerID))
	assert.Equal(t, []string{"debt_payment cash 100.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestConcurrentDebtPaymentsDoNotExceedTheBalance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, _ := createDebtor(shop, "300")

	responses := apitest.SendConcurrently(2, func(int) *apitest.Response {
		return shop.Post(getDebtPaymentsPath(customerID), buildDebtPaymentRequest(shop, "200"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
	assert.Equal(t, "100.00", getCustomerBalance(shop, customerID))
}

func TestWriteOffSettlesWithoutACashEntry(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, order := createDebtor(shop, "50")

	writeOff := writeOffDebt(shop, customerID, "50")

	assert.Equal(t, api.OrderStatusPaid, getOrder(shop, order.ID).Status)
	assert.Empty(t, describeCashLedger(shop, shop.Store.ID))
	assert.Equal(t, []string{"debt_written_off"}, listOrderAuditActions(shop, writeOff.ID))
}

func TestPaymentListIsNewestFirst(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, _ := createDebtor(shop, "50")
	payment, writeOff := payDebt(shop, customerID, "40"), writeOffDebt(shop, customerID, "10")

	page := apitest.Decode[api.PaymentPage](shop.Get("/payments?customer=%s", customerID))

	assert.Equal(t, []api.Payment{writeOff, payment}, page.Items)
}

func TestVoidedPaymentIsRefundedOnceAndReopensWhatItSettled(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"opening_balance": "30"})
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50", withCustomer(customer.ID, "0"))
	payment := payDebt(shop, customer.ID, "80", apitest.JSON{"method": "card"})

	responses := apitest.SendConcurrently(2, func(int) *apitest.Response { return shop.Post(getPaymentVoidPath(payment.ID), nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Equal(t, "80.00", getCustomerBalance(shop, customer.ID))
	assert.Equal(t, "50.00", getOrder(shop, order.ID).AmountOwed.String())
	assert.Equal(t, []string{"debt_payment card 80.00", "refund card -80.00"}, describeCashLedger(shop, shop.Store.ID))
}

func TestOnlyTheOwnerVoidsAWriteOff(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, _ := createDebtor(shop, "50")
	path := getPaymentVoidPath(writeOffDebt(shop, customerID, "50").ID)

	addManagerWithout(shop).Post(path, nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	shop.Post(path, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"order 50.00", "write_off -50.00", "write_off 50.00"}, describeCustomerLedger(shop, customerID))
}

func TestOnlyTheOwnerVoidsAPaymentOfAnEarlierDay(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID, _ := createDebtor(shop, "50")
	path := getPaymentVoidPath(payDebt(shop, customerID, "50").ID)
	shop.Server.AdvanceTime(24 * time.Hour)

	addManagerWithout(shop).Post(path, nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	shop.Post(path, nil).RequireStatus(http.StatusOK)
}

func TestWalkInPaymentCannotBeVoided(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellVariant(shop, createStockedVariant(shop, 1), 1, "50")

	shop.Post(getPaymentVoidPath(order.Payments[0].ID), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestPaymentCannotBeVoidedAfterALaterReturn(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop)
	order := sellVariant(shop, createStockedVariant(shop, 4), 4, "50", withCustomer(customer.ID, "0"))
	earlierPayment := payDebt(shop, customer.ID, "10")
	returnUnits(shop, order, 1)
	laterPayment := payDebt(shop, customer.ID, "10")

	shop.Post(getPaymentVoidPath(earlierPayment.ID), nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
	shop.Post(getPaymentVoidPath(laterPayment.ID), nil).RequireStatus(http.StatusOK)
}

func TestConcurrentSalesPaymentsReturnsAndVoidsOfOneCustomerAllSucceed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer := createStockedVariant(shop, 100), createCustomer(shop, apitest.JSON{"opening_balance": "100"})
	orders := lo.Times(16, func(int) api.Order { return sellVariant(shop, variantID, 2, "50", withCustomer(customer.ID, "60")) })

	responses := apitest.SendConcurrently(len(orders), func(index int) *apitest.Response {
		switch order := orders[index]; index % 4 {
		case 0:
			return shop.Post("/orders", buildSaleRequest(shop, variantID, 1, "50", withCustomer(customer.ID, "10")))
		case 1:
			return shop.Post(getDebtPaymentsPath(customer.ID), buildDebtPaymentRequest(shop, "25"))
		case 2:
			return shop.Post(getOrderPath(order, "returns"), buildReturnRequest(order, 1))
		default:
			return shop.Post(getOrderPath(order, "void"), nil)
		}
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 12, http.StatusOK: 4}, apitest.CountStatuses(responses))
	assert.Equal(t, "440.00", getCustomerBalance(shop, customer.ID))
}
