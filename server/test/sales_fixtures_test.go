package test

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/test/apitest"
)

func buildOrderLine(variantID uuid.UUID, qty int, unitPrice string) api.OrderLineRequest {
	return api.OrderLineRequest{ID: uuid.New(), VariantID: variantID, Qty: qty, UnitPrice: money.MustParse(unitPrice)}
}

func buildOrderPayment(amount string, method api.PaymentMethod) apitest.JSON {
	return apitest.JSON{"amount": amount, "method": method}
}

// buildOrderRequest describes a wholesale walk-in sale of lines in the shop's first store, with the
// subtotal paid in cash. overrides replace any of that.
func buildOrderRequest(shop *apitest.Shop, lines []api.OrderLineRequest, overrides ...apitest.JSON) apitest.JSON {
	subtotal := money.Sum(lines, func(line api.OrderLineRequest) money.Amount { return line.UnitPrice.Mul(line.Qty) })
	request := apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID, "tier": "wholesale", "lines": lines}
	return lo.Assign(request, withPayments(buildOrderPayment(subtotal.String(), api.PaymentMethodCash)), lo.Assign(overrides...))
}

// buildSaleRequest is buildOrderRequest for one line.
func buildSaleRequest(shop *apitest.Shop, variantID uuid.UUID, qty int, unitPrice string, overrides ...apitest.JSON) apitest.JSON {
	return buildOrderRequest(shop, []api.OrderLineRequest{buildOrderLine(variantID, qty, unitPrice)}, overrides...)
}

// withPayments overrides the payments of an order request.
func withPayments(payments ...apitest.JSON) apitest.JSON {
	return apitest.JSON{"payments": lo.CoalesceSliceOrEmpty(payments)}
}

// withCustomer overrides an order request so that the customer pays paidAmount in cash and owes the rest.
func withCustomer(customerID uuid.UUID, paidAmount string) apitest.JSON {
	return lo.Assign(apitest.JSON{"customer_id": customerID}, withPayments(buildOrderPayment(paidAmount, api.PaymentMethodCash)))
}

func createOrder(shop *apitest.Shop, lines []api.OrderLineRequest, overrides ...apitest.JSON) api.Order {
	shop.T.Helper()
	return apitest.Decode[api.Order](shop.Post("/orders", buildOrderRequest(shop, lines, overrides...)))
}

// sellVariant is createOrder for one line.
func sellVariant(shop *apitest.Shop, variantID uuid.UUID, qty int, unitPrice string, overrides ...apitest.JSON) api.Order {
	shop.T.Helper()
	return createOrder(shop, []api.OrderLineRequest{buildOrderLine(variantID, qty, unitPrice)}, overrides...)
}

// createStockedVariant returns the one variant of a new product, with stock qty.
func createStockedVariant(shop *apitest.Shop, qty int) uuid.UUID {
	shop.T.Helper()
	return createStockedProduct(shop, qty, nil).Variants[0].ID
}

func getOrder(shop *apitest.Shop, orderID uuid.UUID) api.Order {
	shop.T.Helper()
	return apitest.Decode[api.Order](shop.Get("/orders/%s", orderID))
}

// getOrderPath returns the path of an action on an order, such as "returns".
func getOrderPath(order api.Order, action string) string {
	return fmt.Sprintf("/orders/%s/%s", order.ID, action)
}

// buildReturnRequest returns qty units of the order's first line, refunded in the method that was paid.
func buildReturnRequest(order api.Order, qty any, overrides ...apitest.JSON) apitest.JSON {
	lines := []apitest.JSON{{"line_id": order.Lines[0].ID, "qty": qty}}
	return lo.Assign(apitest.JSON{"client_uuid": uuid.New(), "lines": lines}, lo.Assign(overrides...))
}

func returnUnits(shop *apitest.Shop, order api.Order, qty int, overrides ...apitest.JSON) api.Order {
	shop.T.Helper()
	return apitest.Decode[api.Order](shop.Post(getOrderPath(order, "returns"), buildReturnRequest(order, qty, overrides...)))
}

func voidOrder(shop *apitest.Shop, order api.Order, overrides ...apitest.JSON) api.Order {
	shop.T.Helper()
	return apitest.Decode[api.Order](shop.Post(getOrderPath(order, "void"), lo.Assign(overrides...)))
}

// buildDebtPaymentRequest describes a cash payment in the shop's first store.
func buildDebtPaymentRequest(shop *apitest.Shop, amount string, overrides ...apitest.JSON) apitest.JSON {
	request := apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID, "amount": amount, "method": "cash"}
	return lo.Assign(request, lo.Assign(overrides...))
}

func getDebtPaymentsPath(customerID uuid.UUID) string {
	return fmt.Sprintf("/customers/%s/payments", customerID)
}

func payDebt(shop *apitest.Shop, customerID uuid.UUID, amount string, overrides ...apitest.JSON) api.Payment {
	shop.T.Helper()
	return apitest.Decode[api.Payment](shop.Post(getDebtPaymentsPath(customerID), buildDebtPaymentRequest(shop, amount, overrides...)))
}

func writeOffDebt(shop *apitest.Shop, customerID uuid.UUID, amount string) api.Payment {
	shop.T.Helper()
	request := apitest.JSON{"client_uuid": uuid.New(), "amount": amount}
	return apitest.Decode[api.Payment](shop.Post(fmt.Sprintf("/customers/%s/write-offs", customerID), request))
}

func getPaymentVoidPath(paymentID uuid.UUID) string {
	return fmt.Sprintf("/payments/%s/void", paymentID)
}

// describeCashLedger returns a store's entries, oldest first, such as "refund cash -50.00".
func describeCashLedger(shop *apitest.Shop, storeID uuid.UUID) []string {
	return selectTexts(shop, `SELECT concat_ws(' ', kind, method, amount) FROM cash_entries
		WHERE store_id = ? ORDER BY occurred_at, id`, storeID)
}

// describeCustomerLedger returns a customer's entries, oldest first, such as "return -50.00".
func describeCustomerLedger(shop *apitest.Shop, customerID uuid.UUID) []string {
	return selectTexts(shop, `SELECT concat_ws(' ', kind, amount) FROM customer_entries
		WHERE customer_id = ? ORDER BY occurred_at, id`, customerID)
}

// listOrderAuditActions returns the audit actions about an order or a payment, oldest first.
func listOrderAuditActions(shop *apitest.Shop, documentID uuid.UUID) []string {
	return selectTexts(shop, `SELECT action FROM audit_entries WHERE business_id = ? AND ref_id = ? ORDER BY id`,
		shop.Business.ID, documentID)
}

func selectTexts(shop *apitest.Shop, query string, arguments ...any) []string {
	shop.T.Helper()
	var texts []string
	require.NoError(shop.T, apitest.DB.Raw(query, arguments...).Scan(&texts).Error)
	return texts
}
