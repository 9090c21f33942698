package purchasing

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

// CreateSupplierPayment pays a supplier from a store's money, and reports whether this request did.
func CreateSupplierPayment(
	db *gorm.DB, actor authz.Actor, supplierID uuid.UUID, request api.CreateSupplierPaymentRequest,
) (api.SupplierPayment, bool, error) {
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.SupplierPayment{}, false, err
	}
	entry := model.SupplierEntry{
		ID: database.NewID(), BusinessID: actor.BusinessID, SupplierID: supplierID, StoreID: store.ID,
		Kind: api.SupplierEntryKindPayment, Amount: request.Amount.Neg(), Method: &request.Method,
		Note: text.Normalize(lo.FromPtr(request.Note)), OccurredAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "pay_supplier").WithTarget(supplierID)
	entryID, isCreated, err := database.RunOnce(db, key, entry.ID, func(tx *gorm.DB) error {
		if err := checkPayable(tx, actor, supplierID, request.Amount); err != nil {
			return err
		}
		if err := store.RequireActive(); err != nil {
			return err
		}
		if err := tx.Create(&entry).Error; err != nil {
			return err
		}
		source := ledger.Source{Type: api.DocumentTypeSupplier, ID: supplierID, OccurredAt: actor.RequestTime}
		return ledger.RecordCashEntries(tx, actor, store.ID, source, ledger.CashEntry{
			Kind: api.CashEntryKindSupplierPayment, Method: request.Method, Amount: entry.Amount, Note: entry.Note,
		})
	})
	if err != nil {
		return api.SupplierPayment{}, false, fmt.Errorf("pay supplier: %w", err)
	}
	storedEntry, err := database.TakeRow[model.SupplierEntry](db.Where("id = ?", entryID), "supplier payment", entryID)
	return toSupplierPaymentResponse(storedEntry), isCreated, err
}

// checkPayable locks the supplier and returns overpayment when amount exceeds its balance. The
// balance is read in a second statement, so that it includes a payment that held the lock before.
func checkPayable(tx *gorm.DB, actor authz.Actor, supplierID uuid.UUID, amount money.Amount) error {
	if _, err := loadSupplier(tx.Clauses(database.ForUpdate), actor, supplierID); err != nil {
		return err
	}
	supplier, err := database.TakeRow[supplierRow](selectSuppliers(tx, actor).Where("id = ?", supplierID), "supplier", supplierID)
	if err != nil {
		return err
	}
	if amount.GreaterThan(supplier.Balance) {
		return apperror.New(api.ErrorCodeOverpayment, "amount %s exceeds the supplier's balance %s", amount, supplier.Balance).
			WithField("amount")
	}
	return nil
}

func toSupplierPaymentResponse(entry model.SupplierEntry) api.SupplierPayment {
	return api.SupplierPayment{
		ID: entry.ID, SupplierID: entry.SupplierID, StoreID: entry.StoreID, Amount: entry.Amount.Neg(),
		Method: lo.FromPtr(entry.Method), Note: entry.Note, CreatedAt: entry.OccurredAt,
	}
}
