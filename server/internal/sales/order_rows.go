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

// buildOrderDetails builds the rows of a new order, all but its number, status and customer fields.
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
	details := orderDetails{Order: orderRow{SalesOrder: order, ClerkName: actor.UserName}}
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
				AllocatedAmount: payment.Amount, CreatedByName: actor.UserName,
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
const insertOrderSQL = `
	WITH counter AS (` + database.TakeDocumentNumberSQL + `),
	line AS (` + insertLinesSQL + `),
	payment AS (INSERT INTO payments SELECT * FROM json_populate_recordset(NULL::payments, ?)),
	allocation AS (` + insertAllocationsSQL + `)
	INSERT INTO sales_orders (id, number, business_id, store_id, client_uuid, customer_id, tier, note,
		subtotal, discount, total, paid, unit_count, previous_balance, new_balance, clerk_id, sold_at, created_at)
	VALUES ? RETURNING number, status`

// insertOrder stores the order with its lines and payments, and sets its Number and Status.
func insertOrder(tx *gorm.DB, store authz.Store, order *orderRow, lines []lineRow, payments []model.Payment) error {
	allocations := lo.Map(payments, func(payment model.Payment, _ int) model.PaymentAllocation {
		return newAllocation(payment.ID, &order.ID, payment.Amount)
	})
	number := gorm.Expr("CAST(? AS text) || '-' || (SELECT last_number FROM counter)", store.OrderPrefix)
	orderValues := []any{
		order.ID, number, order.BusinessID, order.StoreID, order.ClientUUID, order.CustomerID, order.Tier, order.Note,
		order.Subtotal, order.Discount, order.Total, order.Paid, order.UnitCount, order.PreviousBalance, order.NewBalance,
		order.ClerkID, order.SoldAt, order.CreatedAt,
	}
	err := tx.Raw(insertOrderSQL,
		store.ID, api.DocumentTypeOrder, order.BusinessID,
		database.JSON(toOrderLines(lines)), database.JSON(payments), database.JSON(allocations), orderValues,
	).Row().Scan(&order.Number, &order.Status)
	if err != nil {
		return fmt.Errorf("insert order: %w", err)
	}
	return nil
}

func toOrderLines(lines []lineRow) []model.OrderLine {
	return lo.Map(lines, func(line lineRow, _ int) model.OrderLine { return line.OrderLine })
}
