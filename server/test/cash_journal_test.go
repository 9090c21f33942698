package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// tradeOneDay takes a cash sale of 100, a transfer sale of 200 and a cash debt payment of 50, and
// pays out a cash refund of 20 and a cash expense of 30.
func tradeOneDay(shop *apitest.Shop) api.Expense {
	variantID := createStockedVariant(shop, 10)
	cashOrder := sellVariant(shop, variantID, 5, "20")
	sellVariant(shop, variantID, 1, "200", withPayments(buildOrderPayment("200", api.PaymentMethodTransfer)))
	payDebt(shop, createCustomer(shop, apitest.JSON{"opening_balance": "50"}).ID, "50")
	returnUnits(shop, cashOrder, 1)
	return createExpense(shop, "30")
}

func TestCashJournalRunsOneBalanceOverEveryMethod(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	tradeOneDay(shop)

	assert.Equal(t, []string{
		"expense -30.00 = 300.00", "refund -20.00 = 330.00", "debt_payment 50.00 = 350.00",
		"sale_payment 200.00 = 300.00", "sale_payment 100.00 = 100.00",
	}, describeCashJournal(shop, ""))
}

func TestCashJournalBalanceFollowsTheMethodFilter(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	tradeOneDay(shop)

	assert.Equal(t, []string{
		"expense -30.00 = 100.00", "refund -20.00 = 130.00", "debt_payment 50.00 = 150.00", "sale_payment 100.00 = 100.00",
	}, describeCashJournal(shop, "method=cash"))
}

func TestCashJournalFollowsAnEditedAndThenDeletedExpense(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expensePath := getExpensePath(tradeOneDay(shop))

	shop.Patch(expensePath, apitest.JSON{"amount": "45"}).RequireStatus(http.StatusOK)
	assert.Equal(t, "expense -45.00 = 285.00", describeCashJournal(shop, "")[0])

	shop.Delete(expensePath).RequireStatus(http.StatusNoContent)
	assert.Equal(t, "refund -20.00 = 330.00", describeCashJournal(shop, "")[0])
}

func TestCashJournalNamesEachEntrysDocumentAndMember(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	tradeOneDay(shop)

	labels := lo.Map(listCashJournal(shop, "method=cash"), func(entry api.CashEntry, _ int) string {
		label := lo.CoalesceOrEmpty(entry.OrderNumber, entry.CounterpartyName, entry.ExpenseCategory)
		return fmt.Sprintf("%s %s by %s", entry.RefType, lo.FromPtr(label), entry.CreatedByName)
	})

	assert.Equal(t, []string{
		"expense Rent by Ana Rivera", "order A-1 by Ana Rivera", "payment Maya Boutique by Ana Rivera", "order A-1 by Ana Rivera",
	}, labels)
}

func TestCashJournalPlacesALateSaleAtItsOwnTime(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	putCashIn(shop, "500")

	sellVariant(shop, createStockedVariant(shop, 1), 1, "80", apitest.JSON{"sold_at": apitest.StartTime.Add(-time.Hour)})

	assert.Equal(t, []string{"cash_in 500.00 = 580.00", "sale_payment 80.00 = 80.00"}, describeCashJournal(shop, ""))
}

// newShopWithThreeDaysOfCash has cash in at both ends of 14 January in UTC+7, and just outside it.
func newShopWithThreeDaysOfCash(t *testing.T) *apitest.Shop {
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Ho_Chi_Minh")
	for instant, amount := range map[string]string{
		"2027-01-13T23:59:59+07:00": "1", "2027-01-14T00:00:00+07:00": "20",
		"2027-01-14T23:59:59+07:00": "300", "2027-01-15T00:00:00+07:00": "4000",
	} {
		setServerTime(shop, instant)
		putCashIn(shop, amount)
	}
	return shop
}

func TestCashJournalRangeIsCalendarDaysInTheStoresTimeZone(t *testing.T) {
	t.Parallel()
	shop := newShopWithThreeDaysOfCash(t)

	journal := describeCashJournal(shop, "start_date=2027-01-14&end_date=2027-01-14")

	assert.Equal(t, []string{"cash_in 300.00 = 321.00", "cash_in 20.00 = 21.00"}, journal)
}

func TestCashSummaryLeadsFromTheOpeningToTheClosingBalance(t *testing.T) {
	t.Parallel()
	shop := newShopWithThreeDaysOfCash(t)
	createExpense(shop, "5", apitest.JSON{"date": "2027-01-14"})

	response := shop.Get("/cash-summary?store=%s&start_date=2027-01-14&end_date=2027-01-14", shop.Store.ID)

	assert.JSONEq(t, `{"opening_balance": "1.00", "money_in": "320.00", "money_out": "5.00", "closing_balance": "316.00"}`,
		string(response.Body))
}

func TestCashJournalRefusesAReversedRange(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Get("/cash-entries?store=%s&start_date=2027-01-15&end_date=2027-01-14", shop.Store.ID)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRepeatedCashOutIsRecordedOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildCashEntryRequest(shop, api.ManualCashEntryKindCashOut, "40")

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return shop.Post("/cash-entries", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 2}, apitest.CountStatuses(responses))
	assert.Equal(t, []string{"cash_out -40.00 = -40.00"}, describeCashJournal(shop, ""))
}

func TestManualCashEntryRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	for _, override := range []apitest.JSON{{"amount": "0"}, {"amount": "-5"}, {"kind": "sale_payment"}, {"method": "gold"}} {
		response := shop.Post("/cash-entries", buildCashEntryRequest(shop, api.ManualCashEntryKindCashIn, "5", override))
		response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestCashEntryWithoutViewReportsRevealsNoBalance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := addClerk(shop, api.PermissionExpenses).Post("/cash-entries", buildCashEntryRequest(shop, api.ManualCashEntryKindCashIn, "5"))

	assert.Nil(t, apitest.Decode[api.CashEntry](response).RunningBalance)
}
