package sales

import (
	"fmt"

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
	"sizerun.app/server/internal/text"
)

// AddOrderPayment takes a payment for one order. The second result is false for a repeat.
func AddOrderPayment(db *gorm.DB, actor authz.Actor, orderID uuid.UUID, request api.AddOrderPaymentRequest) (api.Order, bool, error) {
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "add_order_payment").WithTarget(orderID)
	return changeOrderOnce(db, actor, key, orderID, func(tx *gorm.DB) error {
		order, store, err := lockOrder(tx, actor, orderID)
		if err != nil {
			return err
		}
		if err := checkOrderIsChangeable(order, store); err != nil {
			return err
		}
		payment := buildSalePayment(actor, order.SalesOrder, request.Amount, request.Method, actor.RequestTime)
		debts := []debt{{OrderID: &order.ID, Amount: order.GetAmountOwed()}}
		return recordPayment(tx, actor, newOrderSource(actor, order.ID), payment, debts)
	})
}

// CreateDebtPayment takes a payment for a customer's oldest debts. The second result is false for
// a repeat.
func CreateDebtPayment(
	db *gorm.DB, actor authz.Actor, customerID uuid.UUID, request api.CreateDebtPaymentRequest,
) (api.Payment, bool, error) {
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.Payment{}, false, err
	}
	payment := buildCustomerPayment(actor, api.PaymentKindDebt, customerID, request.Amount, request.Note)
	payment.StoreID, payment.Method, payment.PaidAt = &store.ID, &request.Method, actor.ResolveDeviceTime(request.PaidAt)

	return settleOldestDebtsOnce(db, actor, request.ClientUUID, payment, func(tx *gorm.DB, customer model.Customer) error {
		if err := store.RequireActive(); err != nil {
			return err
		}
		if err := checkBackdating(actor, "paid_at", payment.PaidAt); err != nil || !isEarlierDay(actor, store, payment.PaidAt) {
			return err
		}
		return ledger.RecordAuditEntries(tx, actor, buildPaymentAuditEntry(auditActionPaymentBackdated, payment, customer, payment.Note))
	})
}

// CreateWriteOff forgives a customer's oldest debts. The second result is false for a repeat.
func CreateWriteOff(db *gorm.DB, actor authz.Actor, customerID uuid.UUID, request api.CreateWriteOffRequest) (api.Payment, bool, error) {
	payment := buildCustomerPayment(actor, api.PaymentKindWriteOff, customerID, request.Amount, request.Note)
	return settleOldestDebtsOnce(db, actor, request.ClientUUID, payment, func(tx *gorm.DB, customer model.Customer) error {
		return ledger.RecordAuditEntries(tx, actor, buildPaymentAuditEntry(auditActionDebtWrittenOff, payment, customer, payment.Note))
	})
}

func buildCustomerPayment(actor authz.Actor, kind api.PaymentKind, customerID uuid.UUID, amount money.Amount, note *string) model.Payment {
	return model.Payment{
		ID: database.NewID(), BusinessID: actor.BusinessID, Kind: kind, CustomerID: &customerID, Amount: amount,
		Note: text.Normalize(lo.FromPtr(note)), PaidAt: actor.RequestTime, CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}
}

// settleOldestDebtsOnce records payment unless clientUUID has been used. checkAndAudit runs first,
// under the customer's lock.
func settleOldestDebtsOnce(
	db *gorm.DB, actor authz.Actor, clientUUID uuid.UUID, payment model.Payment,
	checkAndAudit func(tx *gorm.DB, customer model.Customer) error,
) (api.Payment, bool, error) {
	key := actor.BuildIdempotencyKey(&clientUUID, fmt.Sprintf("create_%s_payment", payment.Kind)).WithTarget(*payment.CustomerID)
	paymentID, isCreated, err := database.RunOnce(db, key, payment.ID, func(tx *gorm.DB) error {
		customer, err := ledger.LockCustomer(tx, actor, *payment.CustomerID)
		if err != nil {
			return err
		}
		if err := checkAndAudit(tx, customer); err != nil {
			return err
		}
		debts, err := loadDebts(tx, &customer.ID, uuid.Nil)
		if err != nil {
			return err
		}
		payment.NewBalance = new(customer.Balance.Sub(payment.Amount))
		source := ledger.Source{Type: api.DocumentTypePayment, ID: payment.ID, OccurredAt: payment.PaidAt}
		return recordPayment(tx, actor, source, payment, debts)
	})
	if err != nil {
		return api.Payment{}, false, err
	}
	stored, err := GetPayment(db, actor, paymentID)
	return stored, isCreated, err
}

// recordPayment settles debts with payment, in their order. Only a customer has debts, so a payment
// that passes the overpayment check has a CustomerID.
func recordPayment(tx *gorm.DB, actor authz.Actor, source ledger.Source, payment model.Payment, debts []debt) error {
	if amountOwed := sumDebts(debts); payment.Amount.GreaterThan(amountOwed) {
		return apperror.New(api.ErrorCodeOverpayment, "amount %s exceeds the %s owed", payment.Amount, amountOwed).WithField("amount")
	}
	if err := tx.Create(&payment).Error; err != nil {
		return fmt.Errorf("insert payment: %w", err)
	}
	allocations := settleDebts([]credit{{PaymentID: payment.ID, Amount: payment.Amount}}, debts)
	if err := recordAllocations(tx, payment.CustomerID, allocations); err != nil {
		return err
	}
	if _, err := ledger.RecordCustomerEntries(tx, actor, *payment.CustomerID, source, toCustomerEntry(payment)); err != nil {
		return err
	}
	if payment.Kind == api.PaymentKindWriteOff {
		return nil
	}
	return ledger.RecordCashEntries(tx, actor, *payment.StoreID, source, toCashEntry(payment))
}

func toCustomerEntry(payment model.Payment) ledger.CustomerEntry {
	if payment.Kind == api.PaymentKindWriteOff {
		return ledger.CustomerEntry{Kind: api.CustomerEntryKindWriteOff, Amount: payment.Amount.Neg()}
	}
	return ledger.CustomerEntry{Kind: api.CustomerEntryKindPayment, Amount: payment.Amount.Neg(), Method: *payment.Method}
}

func toCashEntry(payment model.Payment) ledger.CashEntry {
	kind := lo.Ternary(payment.Kind == api.PaymentKindDebt, api.CashEntryKindDebtPayment, api.CashEntryKindSalePayment)
	return ledger.CashEntry{Kind: kind, Method: *payment.Method, Amount: payment.Amount, Note: payment.Note}
}
