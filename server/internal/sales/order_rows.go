package sales

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/text"
)

// buildOrderDetails builds the rows of a new order, all but its number, names and balances.
func buildOrderDetails(actor authz.Actor, newSale sale, variants map[uuid.UUID]ledger.PricedVariant) orderDetails {
	request, totals := newSale.Request, newSale.Totals
	order := model.SalesOrder{
		ID: newSale.OrderID, BusinessID: actor.BusinessID, StoreID: newSale.Store.ID, ClientUUID: request.ClientUUID,
		CustomerID: request.CustomerID, Tier: request.Tier, Note: text.Normalize(lo.FromPtr(request.Note)),
		Subtotal: totals.Subtotal, Discount: totals.Discount, Total: totals.Total,
		Paid:      money.Sum(request.Payments, func(payment api.OrderPaymentRequest) money.Amount { return payment.Amount }),
		UnitCount: lo.SumBy(request.Lines, func(line api.OrderLineRequest) int { return line.Qty }),
		ClerkID:   actor.MemberID, SoldAt: actor.ResolveDeviceTime(request.SoldAt), CreatedAt: actor.RequestTime,
	}
	details := orderDetails{Order: orderRow{SalesOrder: order}}
	for index, line := range request.Lines {
		variant, discount := variants[line.VariantID], totals.LineDiscounts[index]
		details.Lines = append(details.Lines, lineRow{
			OrderLine: model.OrderLine{
				OrderID: order.ID, ID: line.ID, LineIndex: index, StoreID: order.StoreID,
				ProductID: variant.ProductID, VariantID: variant.ID, Qty: line.Qty, UnitPrice: line.UnitPrice,
				TierPrice: lo.Ternary(order.Tier == api.TierWholesale, variant.WholesalePrice, variant.RetailPrice),
				UnitCost:  variant.Cost, Discount: discount, Amount: line.UnitPrice.Mul(line.Qty).Sub(discount),
				OccurredAt: order.SoldAt, CreatedBy: actor.MemberID,
			},
			ProductCode: variant.ProductCode, ProductName: variant.ProductName, Color: variant.Color, Size: variant.Size,
		})
	}
	for _, payment := range request.Payments {
		if payment.Amount.IsPositive() {
			details.Payments = append(details.Payments, orderPaymentRow{
				Payment:         buildSalePayment(actor, order, payment.Amount, payment.Method, order.SoldAt),
				AllocatedAmount: payment.Amount,
			})
		}
	}
	return details
}

func buildSalePayment(
	actor authz.Actor, order model.SalesOrder, amount money.Amount, method api.PaymentMethod, paidAt time.Time,
) model.Payment {
	return model.Payment{
		ID: database.NewID(), BusinessID: actor.BusinessID, Kind: api.PaymentKindSale, StoreID: &order.StoreID,
		OrderID: &order.ID, CustomerID: order.CustomerID, Amount: amount, Method: &method,
		PaidAt: paidAt, CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}
}

const insertLinesSQL = `INSERT INTO order_lines SELECT * FROM json_populate_recordset(NULL::order_lines, ?)`

// One statement, because the store's counter stays locked until the commit.
var insertOrderSQL = `
	WITH line AS (` + insertLinesSQL + `),
	payment AS (INSERT INTO payments SELECT * FROM json_populate_recordset(NULL::payments, ?)),
	allocation AS (` + insertAllocationsSQL + `)
	INSERT INTO sales_orders (id, number, business_id, store_id, client_uuid, customer_id, tier, note,
		subtotal, discount, total, paid, unit_count, previous_balance, new_balance, clerk_id, sold_at, created_at)
	VALUES ? RETURNING status, ` + selectMemberName("clerk_id", "clerk_name")

// insertOrder numbers the order and stores it with its lines and payments. It completes details
// with the number, the status and the clerk's name.
func insertOrder(tx *gorm.DB, store authz.Store, details *orderDetails) error {
	order, payments := &details.Order, details.getPayments()
	allocations := lo.Map(payments, func(payment model.Payment, _ int) model.PaymentAllocation {
		return newAllocation(payment.ID, &order.ID, payment.Amount)
	})
	number, err := database.TakeDocumentNumber(tx, order.BusinessID, store.ID, api.DocumentTypeOrder)
	if err != nil {
		return err
	}
	order.Number = fmt.Sprintf("%s-%d", store.OrderPrefix, number)

	values := []any{
		order.ID, order.Number, order.BusinessID, order.StoreID, order.ClientUUID, order.CustomerID, order.Tier, order.Note,
		order.Subtotal, order.Discount, order.Total, order.Paid, order.UnitCount, order.PreviousBalance, order.NewBalance,
		order.ClerkID, order.SoldAt, order.CreatedAt,
	}
	err = tx.Raw(insertOrderSQL, database.JSON(toOrderLines(details.Lines)), database.JSON(payments), database.JSON(allocations), values).
		Row().Scan(&order.Status, &order.ClerkName)
	if err != nil {
		return fmt.Errorf("insert order: %w", err)
	}
	for index := range details.Payments {
		details.Payments[index].CreatedByName = order.ClerkName
	}
	return nil
}

func (d orderDetails) getPayments() []model.Payment {
	return lo.Map(d.Payments, func(row orderPaymentRow, _ int) model.Payment { return row.Payment })
}

func toOrderLines(lines []lineRow) []model.OrderLine {
	return lo.Map(lines, func(line lineRow, _ int) model.OrderLine { return line.OrderLine })
}
