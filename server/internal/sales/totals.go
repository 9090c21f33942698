// Package sales records orders, the payments that settle them, returns and voids.
//
// Two invariants hold after every operation: an order's paid is the sum of its payment allocations,
// and a customer's balance is the unpaid opening balance plus what is owed on open orders.
package sales

import (
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/money"
)

// orderTotals is what the server computes from the lines and the discount of a request.
type orderTotals struct {
	Subtotal      money.Amount
	Discount      money.Amount
	Total         money.Amount
	LineDiscounts []money.Amount
}

// calculateTotals shares its cases with the app, in testdata/order_totals.json.
func calculateTotals(currency money.Currency, lines []api.OrderLineRequest, discount money.Amount) (orderTotals, error) {
	lineValues := lo.Map(lines, func(line api.OrderLineRequest, _ int) money.Amount { return line.UnitPrice.Mul(line.Qty) })
	subtotal := lo.Reduce(lineValues, func(sum, value money.Amount, _ int) money.Amount { return sum.Add(value) }, money.Zero)
	if subtotal.GreaterThan(money.MaxTotal) {
		return orderTotals{}, apperror.InvalidField("lines", "subtotal %s exceeds the limit of %s", subtotal, money.MaxTotal)
	}
	if discount.GreaterThan(subtotal) {
		return orderTotals{}, apperror.InvalidField("discount", "discount %s exceeds the subtotal %s", discount, subtotal)
	}
	return orderTotals{
		Subtotal: subtotal, Discount: discount, Total: subtotal.Sub(discount),
		LineDiscounts: currency.Allocate(discount, lineValues),
	}, nil
}
