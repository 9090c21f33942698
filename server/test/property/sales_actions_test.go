package property

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/test/apitest"
)

func (s *simulation) sell() {
	storeID := pickItem(s, s.storeIDs)
	sale := &order{day: s.getToday(storeID), customer: pickItem(s, append([]*customer{nil}, s.customers...))}
	soldQty := map[stockKey]int{}
	for range 1 + s.random.IntN(3) {
		line := &orderLine{id: uuid.New(), variant: pickItem(s, s.variants), qty: 1 + s.random.IntN(5), price: 1 + s.random.Int64N(6000)}
		sale.lines = append(sale.lines, line)
		soldQty[stockKey{storeID, line.variant.id}] += line.qty
	}
	subtotal := lo.SumBy(sale.lines, (*orderLine).getValue)
	discount := pickItem(s, []int64{0, s.random.Int64N(subtotal)})
	allocateDiscount(sale.lines, discount)
	sale.total = subtotal - discount
	sale.paid = sale.total
	if sale.customer != nil {
		sale.paid = pickItem(s, []int64{0, sale.total, s.random.Int64N(sale.total)})
	}

	response := s.postTwice("/orders", s.buildOrderRequest(sale, discount))
	if len(lo.PickBy(soldQty, func(key stockKey, qty int) bool { return qty > s.stock[key] })) > 0 {
		response.RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)
		return
	}
	sale.id = apitest.Decode[api.Order](response).ID
	for _, line := range sale.lines {
		s.stock[stockKey{storeID, line.variant.id}] -= line.qty
		sale.events = append(sale.events, saleEvent{sale.day, line.variant, line.qty, line.getValue() - line.discount})
	}
	if sale.customer != nil {
		sale.customer.debts = append(sale.customer.debts, &sale.debt)
	}
	s.orders = append(s.orders, sale)
	s.recordCash(storeID, api.CashEntryKindSalePayment, sale.paid)
}

func (s *simulation) buildOrderRequest(sale *order, discount int64) apitest.JSON {
	firstPayment := s.random.Int64N(sale.paid + 1)
	request := apitest.JSON{
		"client_uuid": uuid.New(), "store_id": sale.day.storeID, "tier": "retail", "discount": money.FromCents(discount),
		"lines": lo.Map(sale.lines, func(line *orderLine, _ int) apitest.JSON {
			return apitest.JSON{"id": line.id, "variant_id": line.variant.id, "qty": line.qty, "unit_price": money.FromCents(line.price)}
		}),
		"payments": []apitest.JSON{
			{"amount": money.FromCents(firstPayment), "method": s.pickMethod()},
			{"amount": money.FromCents(sale.paid - firstPayment), "method": s.pickMethod()},
		},
	}
	if sale.customer != nil {
		request["customer_id"] = sale.customer.id
	}
	return request
}

// pickOrder returns an order that is not voided, or nil.
func (s *simulation) pickOrder() *order {
	orders := s.listActiveOrders()
	if len(orders) == 0 {
		return nil
	}
	return pickItem(s, orders)
}

func (s *simulation) returnUnits() {
	sale := s.pickOrder()
	if sale == nil {
		return
	}
	line, qty := pickItem(s, sale.lines), 1+s.random.IntN(3)
	response := s.postTwice(fmt.Sprintf("/orders/%s/returns", sale.id), apitest.JSON{
		"client_uuid": uuid.New(), "refund_method": s.pickMethod(), "lines": []apitest.JSON{{"line_id": line.id, "qty": qty}},
	})
	if line.returnedQty+qty > line.qty {
		response.RequireError(http.StatusConflict, api.ErrorCodeReturnQtyExceeded)
		return
	}
	response.RequireStatus(http.StatusOK)

	value := line.takeReturn(qty)
	sale.total -= value
	sale.reversalCount++
	sale.events = append(sale.events, saleEvent{s.getToday(sale.day.storeID), line.variant, -qty, -value})
	s.stock[stockKey{sale.day.storeID, line.variant.id}] += qty
	if excess := sale.paid - sale.total; excess > 0 {
		sale.paid, sale.isCreditMoved = sale.total, true
		s.recordCash(sale.day.storeID, api.CashEntryKindRefund, sale.customer.moveCredit(excess)-excess)
	}
}

func (s *simulation) voidOrder() {
	sale := s.pickOrder()
	if sale == nil {
		return
	}
	preview := apitest.Decode[api.VoidPreview](s.shop.Get("/orders/%s/void-preview", sale.id))
	s.postTwice(fmt.Sprintf("/orders/%s/void", sale.id), nil).RequireStatus(http.StatusOK)

	paid, movableAmount := sale.paid, sale.paidByDebtPayments
	if sale.isCreditMoved {
		// The rules leave open which payment a return moves, so the model takes the server's split.
		movableAmount = toCents(preview.OtherDebtReduction)
	}
	sale.total, sale.paid, sale.isVoided = 0, 0, true
	sale.reversalCount++
	refund := paid - sale.customer.moveCredit(movableAmount)
	require.Equal(s.t, refund, toCents(money.Sum(preview.Refunds, func(refund api.Refund) money.Amount { return refund.Amount })))
	s.recordCash(sale.day.storeID, api.CashEntryKindRefund, -refund)
	for _, line := range sale.lines {
		s.stock[stockKey{sale.day.storeID, line.variant.id}] += line.qty - line.returnedQty
	}
}

func (s *simulation) payOrder() {
	sale := s.pickOrder()
	if sale == nil {
		return
	}
	amount := s.pickPayment(sale.getOwed())
	response := s.postTwice(fmt.Sprintf("/orders/%s/payments", sale.id), apitest.JSON{
		"client_uuid": uuid.New(), "amount": money.FromCents(amount), "method": s.pickMethod(),
	})
	if amount > sale.getOwed() {
		response.RequireError(http.StatusConflict, api.ErrorCodeOverpayment)
		return
	}
	response.RequireStatus(http.StatusOK)
	sale.paid += amount
	s.recordCash(sale.day.storeID, api.CashEntryKindSalePayment, amount)
}

func (s *simulation) payDebt() {
	debtor, storeID := pickItem(s, s.customers), pickItem(s, s.storeIDs)
	amount := s.pickPayment(debtor.getBalance())
	response := s.postTwice(fmt.Sprintf("/customers/%s/payments", debtor.id), apitest.JSON{
		"client_uuid": uuid.New(), "store_id": storeID, "amount": money.FromCents(amount), "method": s.pickMethod(),
	})
	if amount > debtor.getBalance() {
		response.RequireError(http.StatusConflict, api.ErrorCodeOverpayment)
		return
	}
	payment := debtPayment{apitest.Decode[api.Payment](response).ID, storeID, debtor.settleOldestDebts(amount)}
	for _, allocation := range payment.allocations {
		allocation.debt.paidByDebtPayments += allocation.amount
	}
	s.debtPayments = append(s.debtPayments, payment)
	s.recordCash(storeID, api.CashEntryKindDebtPayment, amount)
}

func (s *simulation) voidDebtPayment() {
	if len(s.debtPayments) == 0 {
		return
	}
	payment := takeItem(s, &s.debtPayments)
	response := s.postTwice(fmt.Sprintf("/payments/%s/void", payment.id), nil)
	if lo.SomeBy(payment.allocations, func(a allocation) bool { return a.debt.reversalCount > a.reversalCount }) {
		response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
		return
	}
	response.RequireStatus(http.StatusOK)
	for _, allocation := range payment.allocations {
		allocation.debt.paid -= allocation.amount
		allocation.debt.paidByDebtPayments -= allocation.amount
		s.recordCash(payment.storeID, api.CashEntryKindRefund, -allocation.amount)
	}
}

func (s *simulation) addExpense() {
	storeID, amount := pickItem(s, s.storeIDs), 1+s.random.Int64N(5000)
	created := apitest.Decode[api.Expense](s.postTwice("/expenses", apitest.JSON{
		"client_uuid": uuid.New(), "store_id": storeID, "amount": money.FromCents(amount), "category": "Rent",
		"date": s.getToday(storeID).date, "method": s.pickMethod(),
	}))
	s.expenses = append(s.expenses, expense{created.ID, s.recordCash(storeID, api.CashEntryKindExpense, -amount)})
}

// changeExpense edits or deletes an expense.
func (s *simulation) changeExpense() {
	if len(s.expenses) == 0 {
		return
	}
	changed := takeItem(s, &s.expenses)
	path, amount := fmt.Sprint("/expenses/", changed.id), pickItem(s, []int64{0, 1 + s.random.Int64N(5000)})
	if amount == 0 {
		s.shop.Delete(path).RequireStatus(http.StatusNoContent)
	} else {
		s.shop.Patch(path, apitest.JSON{"amount": money.FromCents(amount), "method": s.pickMethod()}).RequireStatus(http.StatusOK)
	}
	changed.event.amount = -amount
}
