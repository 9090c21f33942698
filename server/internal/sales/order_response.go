package sales

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
)

func toAPIOrder(actor authz.Actor, store authz.Store, details orderDetails) api.Order {
	order := details.Order
	returnedByLineID := sumReturns(details.Lines)
	return api.Order{
		ID: order.ID, Number: order.Number, ClientUUID: order.ClientUUID, StoreID: order.StoreID,
		Status: order.Status, Tier: order.Tier, Note: order.Note, UnitCount: order.UnitCount,
		Subtotal: order.Subtotal, Discount: order.Discount, Total: order.Total,
		Paid: order.Paid, AmountOwed: order.GetAmountOwed(),
		CustomerID: order.CustomerID, CustomerName: order.CustomerName, CustomerBalance: order.CustomerBalance,
		PreviousBalance: order.PreviousBalance, NewBalance: order.NewBalance,
		ClerkID: order.ClerkID, ClerkName: order.ClerkName,
		SoldAt: order.SoldAt, SoldDate: types.Date{Time: store.GetDate(order.SoldAt)}, CreatedAt: order.CreatedAt,
		Lines: lo.Map(details.Lines, func(line lineRow, _ int) api.OrderLine {
			return toAPILine(actor, line, returnedByLineID[line.ID].Qty)
		}),
		Payments: lo.Map(details.Payments, func(payment orderPaymentRow, _ int) api.OrderPayment {
			return toAPIOrderPayment(actor, order.ID, payment)
		}),
		Returns: lo.Map(details.Returns, func(row returnRow, _ int) api.OrderReturn { return toAPIReturn(row) }),
		Void:    toAPIVoid(order),
	}
}

func toAPILine(actor authz.Actor, line lineRow, returnedQty int) api.OrderLine {
	return api.OrderLine{
		ID: line.ID, ProductID: line.ProductID, ProductCode: line.ProductCode, ProductName: line.ProductName,
		VariantID: line.VariantID, Color: line.Color, Size: line.Size, Qty: line.Qty, ReturnedQty: returnedQty,
		UnitPrice: line.UnitPrice, TierPrice: line.TierPrice, UnitCost: actor.FilterCost(line.UnitCost),
		Discount: line.Discount, Amount: line.Amount,
		ReturnedLineID: line.ReturnedLineID, ReturnID: line.ReturnID, OccurredAt: line.OccurredAt,
	}
}

func toAPIOrderPayment(actor authz.Actor, orderID uuid.UUID, payment orderPaymentRow) api.OrderPayment {
	return api.OrderPayment{
		ID: payment.ID, Kind: payment.Kind, Method: payment.Method, Amount: payment.AllocatedAmount,
		IsCredit: payment.OrderID != nil && *payment.OrderID != orderID,
		Voided:   payment.VoidedAt != nil, IsVoidable: canVoidPayment(actor, payment.Payment),
		PaidAt: payment.PaidAt, CreatedByName: payment.CreatedByName,
	}
}

func toAPIReturn(row returnRow) api.OrderReturn {
	return api.OrderReturn{
		ID: row.ID, Amount: row.Amount, OtherDebtReduction: row.OtherDebtReduction,
		ExchangeCredit: row.ExchangeCredit, ExchangeOrderID: row.ExchangeOrderID,
		RefundAmount: row.RefundAmount, RefundMethod: row.RefundMethod,
		OccurredAt: row.OccurredAt, CreatedByName: row.CreatedByName,
	}
}

func toAPIVoid(order orderRow) *api.OrderVoid {
	if order.VoidedAt == nil {
		return nil
	}
	return &api.OrderVoid{
		Reason: order.VoidReason, Refunds: order.VoidRefunds, OccurredAt: *order.VoidedAt, CreatedByName: order.VoidedByName,
	}
}
