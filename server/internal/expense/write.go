package expense

import (
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

const (
	auditActionExpenseUpdated = "expense_updated"
	auditActionExpenseDeleted = "expense_deleted"
)

// CreateExpense records an expense and its cash entry. A repeat changes nothing and returns false.
func CreateExpense(db *gorm.DB, actor authz.Actor, request api.CreateExpenseRequest) (api.Expense, bool, error) {
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.Expense{}, false, err
	}
	expense := model.Expense{
		ID: database.NewID(), StoreID: store.ID, Amount: request.Amount, Category: text.Normalize(request.Category),
		Date: request.Date.Time, Method: lo.FromPtrOr(request.Method, api.PaymentMethodCash),
		Note: text.Normalize(lo.FromPtr(request.Note)), CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "create_expense")
	expenseID, isCreated, err := database.RunOnce(db, key, expense.ID, func(tx *gorm.DB) error {
		if err := setOccurredAt(actor, &expense); err != nil {
			return err
		}
		if err := tx.Create(&expense).Error; err != nil {
			return err
		}
		return recordCashEntry(tx, actor, expense)
	})
	if err != nil {
		return api.Expense{}, false, fmt.Errorf("create expense: %w", err)
	}
	stored, err := loadExpense(db, actor, expenseID)
	return toExpenseResponse(stored), isCreated, err
}

// UpdateExpense changes the fields that request names, and replaces the cash entry.
func UpdateExpense(db *gorm.DB, actor authz.Actor, expenseID uuid.UUID, request api.UpdateExpenseRequest) (api.Expense, error) {
	var expense model.Expense
	err := db.Transaction(func(tx *gorm.DB) error {
		previous, err := loadExpense(tx.Clauses(database.ForUpdate).Where("deleted_at IS NULL"), actor, expenseID)
		if err != nil {
			return err
		}
		if expense, err = applyChanges(actor, previous, request); err != nil {
			return err
		}
		oldValues, newValues := getAuditValues(previous), getAuditValues(expense)
		if maps.Equal(oldValues, newValues) {
			return nil
		}
		if err := tx.Save(&expense).Error; err != nil {
			return err
		}
		details := map[string]any{"old": oldValues, "new": newValues}
		if err := recordAuditEntry(tx, actor, auditActionExpenseUpdated, previous, details); err != nil {
			return err
		}
		return replaceCashEntry(tx, actor, previous, expense)
	})
	if err != nil {
		return api.Expense{}, fmt.Errorf("update expense: %w", err)
	}
	return toExpenseResponse(expense), nil
}

// DeleteExpense deletes an expense and its cash entry, and returns the expense's store.
// A repeat changes nothing.
func DeleteExpense(db *gorm.DB, actor authz.Actor, expenseID uuid.UUID) (storeID uuid.UUID, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		expense, err := loadExpense(tx.Clauses(database.ForUpdate), actor, expenseID)
		storeID = expense.StoreID
		if err != nil || expense.DeletedAt != nil {
			return err
		}
		if err := tx.Model(&expense).Update("deleted_at", actor.RequestTime).Error; err != nil {
			return err
		}
		details := map[string]any{"old": getAuditValues(expense)}
		if err := recordAuditEntry(tx, actor, auditActionExpenseDeleted, expense, details); err != nil {
			return err
		}
		return ledger.DeleteExpenseCashEntry(tx, expense.StoreID, expense.ID)
	})
	return storeID, err
}

func applyChanges(actor authz.Actor, previous model.Expense, request api.UpdateExpenseRequest) (model.Expense, error) {
	expense := previous
	expense.StoreID = lo.FromPtrOr(request.StoreID, previous.StoreID)
	expense.Amount = lo.FromPtrOr(request.Amount, previous.Amount)
	expense.Category = text.Normalize(lo.FromPtrOr(request.Category, previous.Category))
	expense.Method = lo.FromPtrOr(request.Method, previous.Method)
	expense.Note = text.Normalize(lo.FromPtrOr(request.Note, previous.Note))
	if request.Date != nil {
		expense.Date = request.Date.Time
	}
	if expense.StoreID == previous.StoreID && expense.Date.Equal(previous.Date) {
		return expense, nil
	}
	err := setOccurredAt(actor, &expense)
	return expense, err
}

// setOccurredAt checks the expense's store and date. An expense of today occurs now, and a
// backdated one at noon in its store.
func setOccurredAt(actor authz.Actor, expense *model.Expense) error {
	store, err := actor.GetStore(expense.StoreID)
	if err != nil {
		return err
	}
	if err := store.CheckPastDate("date", expense.Date, actor.RequestTime); err != nil {
		return err
	}
	expense.OccurredAt = actor.RequestTime
	if expense.Date.Before(store.GetDate(actor.RequestTime)) {
		year, month, day := expense.Date.Date()
		expense.OccurredAt = time.Date(year, month, day, 12, 0, 0, 0, store.Location)
	}
	return store.RequireActive()
}

func getAuditValues(expense model.Expense) map[string]string {
	return map[string]string{
		"store_id": expense.StoreID.String(), "amount": expense.Amount.String(), "category": expense.Category,
		"date": expense.Date.Format(time.DateOnly), "method": string(expense.Method), "note": expense.Note,
	}
}

func recordAuditEntry(tx *gorm.DB, actor authz.Actor, action string, expense model.Expense, details map[string]any) error {
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: action, StoreID: &expense.StoreID, RefType: api.DocumentTypeExpense, RefID: expense.ID, Details: details,
	})
}
