// Package expense records a store's expenses and keeps their cash entries in step.
package expense

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

const maxCategoryCount = 200

var expenseKeyset = database.Keyset[model.Expense]{
	Columns: []string{"date", "id"}, IsDescending: true,
	GetKey: func(expense model.Expense) []any { return []any{types.Date{Time: expense.Date}, expense.ID} },
}

// GetExpense returns an expense that is not deleted.
func GetExpense(db *gorm.DB, actor authz.Actor, expenseID uuid.UUID) (api.Expense, error) {
	expense, err := loadExpense(db.Where("deleted_at IS NULL"), actor, expenseID)
	return toExpenseResponse(expense), err
}

// ListExpenses returns one page of a store's expenses and the total of all pages.
func ListExpenses(db *gorm.DB, actor authz.Actor, params api.ListExpensesParams) (api.ExpenseList, error) {
	if err := authz.CheckOptionalDateRange(params.StartDate, params.EndDate); err != nil {
		return api.ExpenseList{}, err
	}
	if _, err := actor.GetStore(params.Store); err != nil {
		return api.ExpenseList{}, err
	}
	expenses, nextCursor, err := database.ListPage(filterExpenses(db, params), expenseKeyset, params.Limit, params.Cursor)
	if err != nil {
		return api.ExpenseList{}, err
	}
	list := api.ExpenseList{
		Items:      lo.Map(expenses, func(expense model.Expense, _ int) api.Expense { return toExpenseResponse(expense) }),
		NextCursor: nextCursor,
	}
	if err := filterExpenses(db, params).Select("coalesce(sum(amount), 0)").Row().Scan(&list.TotalAmount); err != nil {
		return api.ExpenseList{}, fmt.Errorf("sum expenses: %w", err)
	}
	return list, nil
}

// ListCategories returns the categories of a store's expenses, most used first.
func ListCategories(db *gorm.DB, actor authz.Actor, storeID uuid.UUID) (api.ExpenseCategoryList, error) {
	if _, err := actor.GetStore(storeID); err != nil {
		return api.ExpenseCategoryList{}, err
	}
	categories := []string{}
	err := selectExpenses(db, storeID).Group("category").Order("count(*) DESC, category").
		Limit(maxCategoryCount).Pluck("category", &categories).Error
	return api.ExpenseCategoryList{Items: categories}, err
}

func selectExpenses(db *gorm.DB, storeID uuid.UUID) *gorm.DB {
	return db.Table("expenses").Where("store_id = ? AND deleted_at IS NULL", storeID)
}

func filterExpenses(db *gorm.DB, params api.ListExpensesParams) *gorm.DB {
	query := selectExpenses(db, params.Store)
	if params.StartDate != nil {
		query = query.Where("date >= ?", params.StartDate.String())
	}
	if params.EndDate != nil {
		query = query.Where("date <= ?", params.EndDate.String())
	}
	if params.Category != nil {
		query = query.Where("category = ?", text.Normalize(*params.Category))
	}
	return query
}

// loadExpense returns the expense if query selects it and the member may access its store.
func loadExpense(query *gorm.DB, actor authz.Actor, expenseID uuid.UUID) (model.Expense, error) {
	expense, err := database.TakeRow[model.Expense](query.Where("id = ?", expenseID), "expense", expenseID)
	if err != nil {
		return model.Expense{}, err
	}
	if _, err := actor.GetBusinessStore(expense.StoreID); err != nil {
		return model.Expense{}, apperror.NotFound("expense", expenseID)
	}
	_, err = actor.GetStore(expense.StoreID)
	return expense, err
}

func toExpenseResponse(expense model.Expense) api.Expense {
	return api.Expense{
		ID: expense.ID, StoreID: expense.StoreID, Amount: expense.Amount, Category: expense.Category,
		Date: types.Date{Time: expense.Date}, Method: expense.Method, Note: expense.Note,
		CreatedAt: expense.CreatedAt, CreatedBy: expense.CreatedBy, DeletedAt: expense.DeletedAt,
	}
}
