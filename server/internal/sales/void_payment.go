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
	"sizerun.app/server/internal/text"
)

// VoidPayment refunds a payment, or undoes a write-off, and reopens what it settled. A repeat
// changes nothing.
func VoidPayment(db *gorm.DB, actor authz.Actor, paymentID uuid.UUID, request api.VoidPaymentRequest) (api.Payment, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		payment, customer, err := lockPayment(tx, actor, paymentID)
		if err != nil || payment.VoidedAt != nil {
			return err
		}
		if err := checkPaymentIsVoidable(actor, payment); err != nil {
			return err
		}
		return recordPaymentVoid(tx, actor, payment, customer, text.Normalize(lo.FromPtr(request.Reason)))
	})
	if err != nil {
		return api.Payment{}, err
	}
	return GetPayment(db, actor, paymentID)
}

// lockPayment locks the payment's customer, if it has one, and returns both as they then stand.
func lockPayment(tx *gorm.DB, actor authz.Actor, paymentID uuid.UUID) (model.Payment, model.Customer, error) {
	payment, err := loadPayment(tx, actor, paymentID)
	if err != nil || payment.CustomerID == nil {
		return payment.Payment, model.Customer{}, err
	}
	customer, err := ledger.LockCustomer(tx, actor, *payment.CustomerID)
	if err != nil {
		return model.Payment{}, model.Customer{}, err
	}
	payment, err = loadPayment(tx, actor, paymentID)
	return payment.Payment, customer, err
}

func canVoidPayment(actor authz.Actor, payment model.Payment) bool {
	return payment.VoidedAt == nil && actor.HasPermission(api.PermissionVoidOrder) && checkPaymentIsVoidable(actor, payment) == nil
}

func checkPaymentIsVoidable(actor authz.Actor, payment model.Payment) error {
	if err := checkPaymentVoidAccess(actor, payment); err != nil {
		return err
	}
	if payment.CustomerID == nil {
		return apperror.InvalidState("payment %s is for a walk-in order, which must stay paid", payment.ID)
	}
	if payment.IsFinal {
		return apperror.InvalidState("payment %s settled an order that has since had a return or a void", payment.ID)
	}
	return nil
}

func checkPaymentVoidAccess(actor authz.Actor, payment model.Payment) error {
	if payment.Kind == api.PaymentKindWriteOff {
		if !actor.IsOwner() {
			return apperror.Forbidden("only the owner may void a write-off")
		}
		return nil
	}
	store, err := actor.GetStore(*payment.StoreID)
	if err != nil {
		return err
	}
	if err := checkSameDayRule(actor, store, payment.PaidAt); err != nil {
		return err
	}
	return store.RequireActive()
}

func recordPaymentVoid(tx *gorm.DB, actor authz.Actor, payment model.Payment, customer model.Customer, reason string) error {
	if err := tx.Model(&payment).Updates(map[string]any{"voided_at": actor.RequestTime, "void_reason": reason}).Error; err != nil {
		return fmt.Errorf("void payment: %w", err)
	}
	settled, err := loadAllocations(tx, database.UUIDArray{payment.ID})
	if err != nil {
		return err
	}
	reopened := lo.Map(settled, func(allocation allocationRow, _ int) model.PaymentAllocation {
		return newAllocation(payment.ID, allocation.OrderID, allocation.Amount.Neg())
	})
	if err := recordAllocations(tx, &customer.ID, reopened); err != nil {
		return err
	}
	if err := ledger.RecordAuditEntries(tx, actor, buildPaymentAuditEntry(auditActionPaymentVoided, payment, customer, reason)); err != nil {
		return err
	}

	source := ledger.Source{Type: api.DocumentTypePayment, ID: payment.ID, OccurredAt: actor.RequestTime}
	if payment.Kind == api.PaymentKindWriteOff {
		_, err := ledger.RecordCustomerEntries(tx, actor, customer.ID, source,
			ledger.CustomerEntry{Kind: api.CustomerEntryKindWriteOff, Amount: payment.Amount})
		return err
	}
	_, err = ledger.RecordCustomerEntries(tx, actor, customer.ID, source,
		ledger.CustomerEntry{Kind: api.CustomerEntryKindRefund, Amount: payment.Amount, Method: *payment.Method})
	if err != nil {
		return err
	}
	return ledger.RecordCashEntries(tx, actor, *payment.StoreID, source,
		ledger.CashEntry{Kind: api.CashEntryKindRefund, Method: *payment.Method, Amount: payment.Amount.Neg(), Note: reason})
}
