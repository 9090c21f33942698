package sales

import (
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// The audit actions of this package.
const (
	auditActionPriceCut         = "price_cut"
	auditActionSaleBackdated    = "sale_backdated"
	auditActionOrderReturned    = "order_returned"
	auditActionOrderVoided      = "order_voided"
	auditActionPaymentBackdated = "payment_backdated"
	auditActionPaymentVoided    = "payment_voided"
	auditActionDebtWrittenOff   = "debt_written_off"
)

func buildOrderAuditEntry(action string, order orderRow, details map[string]any) ledger.AuditEntry {
	return ledger.AuditEntry{
		Action: action, StoreID: &order.StoreID, RefType: api.DocumentTypeOrder, RefID: order.ID,
		Details: lo.Assign(details, map[string]any{"order_number": order.Number, "customer_name": order.CustomerName}),
	}
}

// buildSaleAuditEntries returns no entry for a sale of today at the tier prices or above.
func buildSaleAuditEntries(actor authz.Actor, store authz.Store, details orderDetails) []ledger.AuditEntry {
	var entries []ledger.AuditEntry
	order := details.Order
	cutLines := lo.Filter(details.Lines, func(line lineRow, _ int) bool { return line.UnitPrice.LessThan(line.TierPrice) })
	if len(cutLines) > 0 {
		entries = append(entries, buildOrderAuditEntry(auditActionPriceCut, order, map[string]any{
			"amount":   money.Sum(cutLines, func(line lineRow) money.Amount { return line.TierPrice.Sub(line.UnitPrice).Mul(line.Qty) }),
			"products": describePriceCuts(cutLines),
		}))
	}
	if isEarlierDay(actor, store, order.SoldAt) {
		entries = append(entries, buildOrderAuditEntry(auditActionSaleBackdated, order, map[string]any{
			"amount": order.Total, "sold_at": order.SoldAt,
		}))
	}
	return entries
}

// describePriceCuts returns one item for each product and price.
func describePriceCuts(lines []lineRow) []map[string]any {
	groups := lo.PartitionBy(lines, func(line lineRow) string { return line.ProductID.String() + line.UnitPrice.String() })
	return lo.Map(groups, func(group []lineRow, _ int) map[string]any {
		return map[string]any{
			"product_code": group[0].ProductCode, "product_name": group[0].ProductName,
			"tier_price": group[0].TierPrice, "unit_price": group[0].UnitPrice, "unit_count": countUnits(group),
		}
	})
}

func buildReturnAuditEntry(order orderRow, plan returnPlan) ledger.AuditEntry {
	return buildOrderAuditEntry(auditActionOrderReturned, order, map[string]any{
		"amount": plan.Amount, "unit_count": -countUnits(plan.Lines), "refund_amount": plan.RefundAmount,
		"is_exchange": plan.ExchangeOrderID != nil,
	})
}

func buildVoidAuditEntry(order orderRow, refunds []api.Refund, reason string) ledger.AuditEntry {
	return buildOrderAuditEntry(auditActionOrderVoided, order, map[string]any{
		"amount": order.Total, "unit_count": order.UnitCount, "reason": reason,
		"refund_amount": money.Sum(refunds, func(refund api.Refund) money.Amount { return refund.Amount }),
	})
}

func buildPaymentAuditEntry(action string, payment model.Payment, customer model.Customer, reason string) ledger.AuditEntry {
	return ledger.AuditEntry{
		Action: action, StoreID: payment.StoreID, RefType: api.DocumentTypePayment, RefID: payment.ID,
		Details: map[string]any{
			"customer_name": customer.Name, "amount": payment.Amount, "method": payment.Method,
			"paid_at": payment.PaidAt, "reason": reason,
		},
	}
}
