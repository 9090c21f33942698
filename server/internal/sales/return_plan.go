package sales

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// returnInput is what a preview, a return and an exchange have in common.
type returnInput struct {
	Lines []api.ReturnLineRequest
	// RefundMethod is nil for the method that was paid.
	RefundMethod *api.PaymentMethod
	// ExchangeOrder is the new order of an exchange, with its total as the debt. Otherwise it is zero.
	ExchangeOrder debt
}

// returnPlan is a calculated return. A preview shows it, and a return or an exchange records it.
type returnPlan struct {
	api.ReturnPreview
	ID              uuid.UUID
	ExchangeOrderID *uuid.UUID
	Lines           []lineRow
	Allocations     []model.PaymentAllocation
}

func planReturn(tx *gorm.DB, actor authz.Actor, store authz.Store, order orderRow, input returnInput) (returnPlan, error) {
	if err := checkOrderIsChangeable(order, store); err != nil {
		return returnPlan{}, err
	}
	lines, err := loadLines(tx, order.ID)
	if err != nil {
		return returnPlan{}, err
	}
	plan := returnPlan{ID: database.NewID(), ExchangeOrderID: input.ExchangeOrder.OrderID}
	if plan.Lines, err = buildReturnLines(actor, plan.ID, lines, input.Lines); err != nil {
		return returnPlan{}, err
	}
	credits, err := loadOrderCredits(tx, order.ID)
	if err != nil {
		return returnPlan{}, err
	}
	otherDebts, err := loadDebts(tx, order.CustomerID, order.ID)
	if err != nil {
		return returnPlan{}, err
	}

	plan.splitValue(order, credits, sumDebts(otherDebts), input.ExchangeOrder.Amount)
	plan.RefundMethod = lo.FromPtrOr(input.RefundMethod, getPaidMethod(credits))
	refunded := plan.moveCredits(order.ID, credits, append(otherDebts, input.ExchangeOrder))
	plan.IsPermitted = actor.HasPermission(api.PermissionVoidOrder) || !isEarlierDayRefund(actor, store, order, refunded)
	return plan, nil
}

// isEarlierDayRefund also checks when the money was paid, because an exchange or a return can move
// an earlier day's payment onto an order of today.
func isEarlierDayRefund(actor authz.Actor, store authz.Store, order orderRow, refunded []credit) bool {
	return slices.ContainsFunc(refunded, func(credit credit) bool {
		return isEarlierDay(actor, store, lo.Earliest(order.SoldAt, credit.PaidAt))
	})
}

// splitValue decides where the value of the returned lines goes. Only the last part is refunded.
func (p *returnPlan) splitValue(order orderRow, credits orderCredits, otherDebt, exchangeTotal money.Amount) {
	p.Amount = money.Sum(p.Lines, func(line lineRow) money.Amount { return line.Amount }).Neg()
	remaining := p.Amount
	takeUpTo := func(limit money.Amount) money.Amount {
		part := money.Min(remaining, limit)
		remaining = remaining.Sub(part)
		return part
	}
	p.OwedReduction = takeUpTo(order.GetAmountOwed())
	p.WriteOffReduction = takeUpTo(sumCredits(lo.Filter(credits, func(credit credit, _ int) bool { return isWriteOff(credit) })))
	p.OtherDebtReduction = takeUpTo(otherDebt)
	p.ExchangeCredit = takeUpTo(exchangeTotal)
	p.RefundAmount = remaining
}

// moveCredits takes the paid part of the value off the order, and puts what is kept on debts.
// A refund comes out of payments in its own method first, so a later void does not repeat it.
func (p *returnPlan) moveCredits(orderID uuid.UUID, credits orderCredits, debts []debt) (refunded []credit) {
	writtenOff := credits.take(p.WriteOffReduction, isWriteOff)
	refundedInMethod := credits.take(p.RefundAmount, func(credit credit) bool { return credit.Method == p.RefundMethod })
	refundedOtherwise := credits.take(p.RefundAmount.Sub(sumCredits(refundedInMethod)), isMoney)
	moved := credits.take(p.OtherDebtReduction.Add(p.ExchangeCredit), isMoney)

	released := slices.Concat(writtenOff, refundedInMethod, refundedOtherwise, moved)
	p.Allocations = append(releaseCredits(orderID, released), settleDebts(moved, debts)...)
	return slices.Concat(refundedInMethod, refundedOtherwise)
}

// getPaidMethod returns the method of the first payment that is still on the order.
func getPaidMethod(credits orderCredits) api.PaymentMethod {
	return lo.FindOrElse(credits, credit{Method: api.PaymentMethodCash}, isMoney).Method
}
