package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestExpenseOfTodayLeavesTheDrawerNow(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Ho_Chi_Minh")

	expense := createExpense(shop, "30")

	entry := listCashJournal(shop, "method=cash")[0]
	assert.Equal(t, "-30.00", entry.Amount.String())
	assert.True(t, entry.OccurredAt.Equal(expense.CreatedAt))
}

func TestBackdatedExpenseOccursAtNoonInItsStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "America/New_York")

	// Daylight saving time ends on this date, so noon is 13 hours after midnight.
	createExpense(shop, "30", apitest.JSON{"date": "2026-11-01"})

	assert.Equal(t, "2026-11-01T17:00:00Z", listCashJournal(shop, "")[0].OccurredAt.UTC().Format(time.RFC3339))
}

func TestExpenseMayBeDatedUpToTheStoresToday(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "Pacific/Auckland")

	shop.Post("/expenses", buildExpenseRequest(shop, "30", apitest.JSON{"date": "2027-01-16"})).RequireStatus(http.StatusCreated)
	shop.Post("/expenses", buildExpenseRequest(shop, "30", apitest.JSON{"date": "2027-01-17"})).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestExpenseRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("VND", "UTC")

	for _, override := range []apitest.JSON{{"amount": "0"}, {"amount": "10.50"}, {"category": " "}, {"date": "0027-01-15"}} {
		response := shop.Post("/expenses", buildExpenseRequest(shop, "30", override))
		response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestRepeatedExpenseIsRecordedOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildExpenseRequest(shop, "30")

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post("/expenses", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Equal(t, "-30.00", getExpectedCash(shop, shop.Store.ID))
}

func TestRepeatsAfterAnExpenseIsDeletedChangeNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildExpenseRequest(shop, "30")
	expensePath := getExpensePath(apitest.Decode[api.Expense](shop.Post("/expenses", request)))
	shop.Delete(expensePath).RequireStatus(http.StatusNoContent)

	shop.Post("/expenses", request).RequireStatus(http.StatusOK)
	shop.Delete(expensePath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "0.00", getExpectedCash(shop, shop.Store.ID))
}

func TestDeletedExpenseCannotBeEdited(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expensePath := getExpensePath(createExpense(shop, "30"))
	shop.Delete(expensePath).RequireStatus(http.StatusNoContent)

	shop.Patch(expensePath, apitest.JSON{"amount": "5"}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEditedExpenseKeepsItsPositionInTheJournal(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expense := createExpense(shop, "30")
	putCashIn(shop, "100")

	shop.Patch(getExpensePath(expense), apitest.JSON{"amount": "45", "date": "2027-01-15"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"cash_in 100.00 = 55.00", "expense -45.00 = -45.00"}, describeCashJournal(shop, ""))
}

func TestChangingAnExpensesMethodRestoresTheDrawer(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.Patch(getExpensePath(createExpense(shop, "30")), apitest.JSON{"method": "card"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "0.00", getExpectedCash(shop, shop.Store.ID))
	assert.Equal(t, []string{"expense -30.00 = -30.00"}, describeCashJournal(shop, "method=card"))
}

func TestExpenseMovesToAnotherStoreWithItsCashEntry(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	otherStore := createStore(shop, "Stall B")

	shop.Patch(getExpensePath(createExpense(shop, "30")), apitest.JSON{"store_id": otherStore.ID}).RequireStatus(http.StatusOK)

	assert.Equal(t, "0.00", getExpectedCash(shop, shop.Store.ID))
	assert.Equal(t, "-30.00", getExpectedCash(shop, otherStore.ID))
}

func TestAuditLogKeepsAnExpensesOldValuesOncePerChange(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expense := createExpense(shop, "30")

	shop.Patch(getExpensePath(expense), apitest.JSON{"amount": "45"})
	shop.Patch(getExpensePath(expense), apitest.JSON{"amount": "45"})
	shop.Delete(getExpensePath(expense))

	assert.Equal(t, []string{"expense_updated 30.00", "expense_deleted 45.00"}, selectTexts(shop,
		`SELECT concat_ws(' ', action, details->'old'->>'amount') FROM audit_entries WHERE ref_id = ? ORDER BY id`, expense.ID))
}

func TestExpenseListTotalsEveryPageOfItsFilter(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	newest := createExpense(shop, "1")
	oldest := createExpense(shop, "20", apitest.JSON{"date": "2027-01-10"})
	createExpense(shop, "300", apitest.JSON{"date": "2027-01-09"})
	createExpense(shop, "4000", apitest.JSON{"category": "Meals"})
	shop.Delete(getExpensePath(createExpense(shop, "50000")))
	path := "/expenses?store=" + shop.Store.ID.String() + "&start_date=2027-01-10&end_date=2027-01-15&category=Rent&limit=1"

	firstPage := apitest.Decode[api.ExpenseList](shop.Get("%s", path))
	secondPage := apitest.Decode[api.ExpenseList](shop.Get("%s&cursor=%s", path, *firstPage.NextCursor))

	assert.Equal(t, "21.00", firstPage.TotalAmount.String())
	assert.Equal(t, []api.Expense{newest, oldest}, append(firstPage.Items, secondPage.Items...))
}

func TestExpenseCategoriesAreListedMostUsedFirst(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for _, category := range []string{"Meals", "Rent", " Rent "} {
		createExpense(shop, "1", apitest.JSON{"category": category})
	}

	list := apitest.Decode[api.ExpenseCategoryList](shop.Get("/expense-categories?store=%s", shop.Store.ID))

	assert.Equal(t, []string{"Rent", "Meals"}, list.Items)
}

func TestExpenseOfAStoreWithoutAccessIsForbidden(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expense := createExpense(shop, "30", apitest.JSON{"store_id": createStore(shop, "Stall B").ID})

	addClerk(shop, api.PermissionExpenses).Delete(getExpensePath(expense)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
