package test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// buildExpenseRequest returns a cash expense dated apitest.StartTime, unless overrides say otherwise.
func buildExpenseRequest(shop *apitest.Shop, amount string, overrides ...apitest.JSON) apitest.JSON {
	return lo.Assign(apitest.JSON{
		"client_uuid": uuid.New(), "store_id": shop.Store.ID, "amount": amount, "category": "Rent", "date": "2027-01-15",
	}, lo.Assign(overrides...))
}

func createExpense(shop *apitest.Shop, amount string, overrides ...apitest.JSON) api.Expense {
	return apitest.Decode[api.Expense](shop.Post("/expenses", buildExpenseRequest(shop, amount, overrides...)))
}

func getExpensePath(expense api.Expense) string { return "/expenses/" + expense.ID.String() }
