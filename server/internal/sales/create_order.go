package sales

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// sale is a new order whose request has been validated.
type sale struct {
	OrderID uuid.UUID
	Store   authz.Store
	Request api.CreateOrderRequest
	Totals  orderTotals
	// ExchangeCredit is the part of the total that an exchange settles after the order is stored.
	ExchangeCredit money.Amount
}

// CreateOrder records a sale. The second result is false for a repeat of an accepted request.
func CreateOrder(db *gorm.DB, actor authz.Actor, request api.CreateOrderRequest) (api.Order, bool, error) {
	totals, err := calculateTotals(actor.Currency, request.Lines, lo.FromPtr(request.Discount))
	if err != nil {
		return api.Order{}, false, err
	}
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.Order{}, false, err
	}

	newSale := sale{OrderID: database.NewID(), Store: store, Request: request, Totals: totals}
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "create_order")
	var details orderDetails
	orderID, isCreated, err := database.RunOnce(db, key, newSale.OrderID, func(tx *gorm.DB) (err error) {
		details, err = recordSale(tx, actor, newSale)
		return err
	})
	if err != nil {
		return api.Order{}, false, err
	}
	if isCreated {
		return toAPIOrder(actor, store, details), true, nil
	}
	order, err := GetOrder(db, actor, orderID)
	return order, false, err
}

// recordSale runs the same statements for any number of lines. The order counter and the cash
// balance are shared by every sale in the store, so they come last.
func recordSale(tx *gorm.DB, actor authz.Actor, newSale sale) (orderDetails, error) {
	variants, err := ledger.LoadVariants(tx, actor, getRequestedVariantIDs(newSale.Request.Lines))
	if err != nil {
		return orderDetails{}, err
	}
	details := buildOrderDetails(actor, newSale, variants)
	order := &details.Order
	if err := checkSale(actor, newSale, order.SalesOrder); err != nil {
		return orderDetails{}, err
	}

	source := ledger.Source{Type: api.DocumentTypeOrder, ID: order.ID, OccurredAt: order.SoldAt}
	payments := lo.Map(details.Payments, func(row orderPaymentRow, _ int) model.Payment { return row.Payment })
	if order.CustomerID != nil {
		if err := chargeCustomer(tx, actor, source, order, payments); err != nil {
			return orderDetails{}, err
		}
	}
	err = ledger.RecordStockMoves(tx, actor, ledger.StockChange{
		Store: newSale.Store, Source: source, Reason: api.StockMoveReasonSale, Lines: toStockLines(details.Lines),
	})
	if err != nil {
		return orderDetails{}, err
	}
	if err := insertOrder(tx, newSale.Store, order, details.Lines, payments); err != nil {
		return orderDetails{}, err
	}
	if err := ledger.RecordAuditEntries(tx, actor, buildSaleAuditEntries(actor, newSale.Store, details)...); err != nil {
		return orderDetails{}, err
	}
	cashEntries := lo.Map(payments, func(payment model.Payment, _ int) ledger.CashEntry { return toCashEntry(payment) })
	return details, ledger.RecordCashEntries(tx, actor, order.StoreID, source, cashEntries...)
}

func checkSale(actor authz.Actor, newSale sale, order model.SalesOrder) error {
	if err := newSale.Store.RequireActive(); err != nil {
		return err
	}
	if err := checkBackdating(actor, "sold_at", order.SoldAt); err != nil {
		return err
	}
	amountDue := order.Total.Sub(newSale.ExchangeCredit)
	if order.Paid.GreaterThan(amountDue) {
		return apperror.New(api.ErrorCodeOverpayment, "payments of %s exceed the %s due", order.Paid, amountDue).
			WithField("payments")
	}
	if order.CustomerID == nil && order.Paid.LessThan(amountDue) {
		return apperror.New(api.ErrorCodeWalkInUnpaid, "an order without customer_id must be paid in full: %s of %s",
			order.Paid, amountDue).WithField("payments")
	}
	return nil
}

// chargeCustomer writes the order and its payments to the customer's ledger, and sets the order's
// customer fields.
func chargeCustomer(tx *gorm.DB, actor authz.Actor, source ledger.Source, order *orderRow, payments []model.Payment) error {
	entries := []ledger.CustomerEntry{{Kind: api.CustomerEntryKindOrder, Amount: order.Total}}
	for _, payment := range payments {
		entries = append(entries, toCustomerEntry(payment))
	}
	customer, err := ledger.RecordCustomerEntries(tx, actor, *order.CustomerID, source, entries...)
	if err != nil {
		return err
	}
	order.CustomerName, order.CustomerBalance = &customer.Name, &customer.Balance
	order.PreviousBalance, order.NewBalance = new(customer.Balance.Sub(order.GetAmountOwed())), &customer.Balance
	return nil
}

func getRequestedVariantIDs(lines []api.OrderLineRequest) database.UUIDArray {
	return lo.Map(lines, func(line api.OrderLineRequest, _ int) uuid.UUID { return line.VariantID })
}

// toStockLines takes sold lines out of stock, and puts returned lines back.
func toStockLines(lines []lineRow) []ledger.StockLine {
	return lo.Map(lines, func(line lineRow, _ int) ledger.StockLine {
		return ledger.StockLine{LineID: line.ID, ProductID: line.ProductID, VariantID: line.VariantID, Delta: -line.Qty}
	})
}
