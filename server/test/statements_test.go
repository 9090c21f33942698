package test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func getStatement(shop *apitest.Shop, customerID uuid.UUID, startDate, endDate string) api.Statement {
	return apitest.Decode[api.Statement](shop.Get("/customers/%s/statement?start_date=%s&end_date=%s", customerID, startDate, endDate))
}

// describeStatementEntries returns lines such as "2026-03-10 payment -400.00 = 550.00".
func describeStatementEntries(entries []api.CustomerEntry) []string {
	return lo.Map(entries, func(entry api.CustomerEntry, _ int) string {
		return fmt.Sprintf("%s %s %s = %s", entry.Date, entry.Kind, entry.Amount, entry.RunningBalance)
	})
}

func describeAgeing(ageing api.DebtAgeing) string {
	return fmt.Sprint(ageing.UpTo30Days, ageing.From31To60Days, ageing.Over60Days)
}

// newShopWithMarchTrade returns a shop in UTC+7 whose customer trades around March 2026.
func newShopWithMarchTrade(t *testing.T) (*apitest.Shop, uuid.UUID) {
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Ho_Chi_Minh")
	setServerTime(shop, "2026-02-20T10:00:00+07:00")
	variantID := createStockedVariant(shop, 20)
	customerID := createCustomer(shop, apitest.JSON{"opening_balance": "500", "opening_balance_date": "2026-02-01"}).ID
	sellVariant(shop, variantID, 6, "50", withCustomer(customerID, "100"))
	setServerTime(shop, "2026-03-01T08:00:00+07:00")
	order := sellVariant(shop, variantID, 5, "50", withCustomer(customerID, "0"), apitest.JSON{"sold_at": "2026-03-01T00:00:00+07:00"})
	setServerTime(shop, "2026-03-10T10:00:00+07:00")
	payDebt(shop, customerID, "400")
	setServerTime(shop, "2026-03-31T23:59:00+07:00")
	returnUnits(shop, order, 1)
	setServerTime(shop, "2026-04-02T10:00:00+07:00")
	sellVariant(shop, variantID, 1, "80", withCustomer(customerID, "0"))
	return shop, customerID
}

func TestStatementCoversWholeCalendarDaysOfItsRange(t *testing.T) {
	t.Parallel()
	shop, customerID := newShopWithMarchTrade(t)

	statement := getStatement(shop, customerID, "2026-03-01", "2026-03-31")

	assert.Equal(t, "700.00", statement.OpeningBalance.String())
	assert.Equal(t, []string{
		"2026-03-01 order 250.00 = 950.00", "2026-03-10 payment -400.00 = 550.00", "2026-03-31 return -50.00 = 500.00",
	}, describeStatementEntries(statement.Entries))
	assert.Equal(t, "500.00", statement.ClosingBalance.String())
	assert.Equal(t, "580.00", statement.Customer.Balance.String())
}

func TestStatementLabelsAnOrderWithItsUnitsBeforeReturns(t *testing.T) {
	t.Parallel()
	shop, customerID := newShopWithMarchTrade(t)

	labels := lo.Map(getStatement(shop, customerID, "2026-03-01", "2026-03-31").Entries, func(entry api.CustomerEntry, _ int) string {
		return fmt.Sprintf("%s/%d/%s", lo.FromPtr(entry.OrderNumber), lo.FromPtr(entry.UnitCount), lo.FromPtr(entry.Method))
	})

	assert.Equal(t, []string{"A-2/5/", "/0/cash", "A-2/1/"}, labels)
}

func TestStatementHasAgeingOnlyWhenNothingFollowsItsRange(t *testing.T) {
	t.Parallel()
	shop, customerID := newShopWithMarchTrade(t)

	pastStatement := getStatement(shop, customerID, "2026-03-01", "2026-03-31")
	currentStatement := getStatement(shop, customerID, "2026-03-01", "2026-04-30")

	assert.Nil(t, pastStatement.Ageing)
	require.NotNil(t, currentStatement.Ageing)
	assert.Equal(t, "80.00 500.00 0.00", describeAgeing(*currentStatement.Ageing))
}

func TestStatementUsesTheFirstStoresTimeZone(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "Pacific/Auckland")
	otherStore := apitest.Decode[api.Store](shop.Post("/stores", apitest.JSON{"name": "London", "timezone": "Europe/London"}))
	customer := createCustomer(shop, apitest.JSON{"opening_balance": "90", "opening_balance_date": "2027-01-01"})

	payDebt(shop, customer.ID, "40", apitest.JSON{"store_id": otherStore.ID})

	statement := getStatement(shop, customer.ID, "2027-01-16", "2027-01-16")
	assert.Equal(t, []string{"2027-01-16 payment -40.00 = 50.00"}, describeStatementEntries(statement.Entries))
}

func TestStatementRefusesAReversedRange(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Get("/customers/%s/statement?start_date=2027-01-15&end_date=2027-01-14", createCustomer(shop).ID)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestCustomerHistoryPagesAgreeWithTheStatement(t *testing.T) {
	t.Parallel()
	shop, customerID := newShopWithMarchTrade(t)

	firstPage := apitest.Decode[api.CustomerEntryList](shop.Get("/customers/%s/entries?limit=4", customerID))
	secondPage := apitest.Decode[api.CustomerEntryList](shop.Get("/customers/%s/entries?cursor=%s", customerID, *firstPage.NextCursor))

	history := append(firstPage.Items, secondPage.Items...)
	slices.Reverse(history)
	assert.Equal(t, describeStatementEntries(getStatement(shop, customerID, "2026-01-01", "2026-12-31").Entries),
		describeStatementEntries(history))
}

func TestAgeingChangesPeriodAfter30And60CalendarDays(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customerID := createStockedVariant(shop, 4), createCustomer(shop).ID
	for dayCount, price := range map[int]string{30: "1", 31: "20", 60: "300", 61: "4000"} {
		soldAt := apitest.StartTime.AddDate(0, 0, -dayCount).Add(-11 * time.Hour)
		sellVariant(shop, variantID, 1, price, withCustomer(customerID, "0"), apitest.JSON{"sold_at": soldAt})
	}

	ageing := apitest.Decode[api.DebtAgeing](shop.Get("/customers/%s/ageing", customerID))

	assert.Equal(t, "1.00 320.00 4000.00", describeAgeing(ageing))
}

func TestOldestDebtDateAdvancesAsDebtsAreSettled(t *testing.T) {
	t.Parallel()
	shop, customerID := newShopWithMarchTrade(t)

	payDebt(shop, customerID, "100")

	assert.Equal(t, "2026-02-20", getCustomer(shop, customerID).OldestDebtDate.String())
}

func TestDebtSummaryAddsUpEveryDebtor(t *testing.T) {
	t.Parallel()
	shop, _ := newShopWithMarchTrade(t)
	createCustomer(shop, apitest.JSON{"opening_balance": "7", "opening_balance_date": "2025-12-01"})
	createCustomer(shop)

	summary := apitest.Decode[api.DebtSummary](shop.Get("/reports/debts"))

	assert.Equal(t, "587.00", summary.Balance.String())
	assert.Equal(t, 2, summary.DebtorCount)
	assert.Equal(t, "80.00 500.00 7.00", describeAgeing(summary.Ageing))
}

func TestDebtorStatementsEqualSingleStatementsOldestDebtFirst(t *testing.T) {
	t.Parallel()
	shop, customerID := newShopWithMarchTrade(t)
	oldestDebtor := createCustomer(shop, apitest.JSON{"opening_balance": "7", "opening_balance_date": "2025-12-01"})
	createCustomer(shop)

	list := apitest.Decode[api.StatementList](shop.Get("/statements?start_date=2026-03-01&end_date=2026-03-31"))

	assert.Equal(t, []api.Statement{
		getStatement(shop, oldestDebtor.ID, "2026-03-01", "2026-03-31"), getStatement(shop, customerID, "2026-03-01", "2026-03-31"),
	}, list.Items)
}

func TestCorrectedOpeningBalanceAlsoCorrectsPastStatements(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"opening_balance": "5000", "opening_balance_date": "2026-11-01"})

	shop.Patch("/customers/"+customer.ID.String(), apitest.JSON{"opening_balance": "500"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "500.00", getStatement(shop, customer.ID, "2026-12-01", "2026-12-31").OpeningBalance.String())
}
