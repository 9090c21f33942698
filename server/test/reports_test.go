package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

const januaryRange = "start_date=2027-01-01&end_date=2027-01-31"

// sellNewProduct stocks 10 units of a new product that costs 30, and sells qty of them.
func sellNewProduct(shop *apitest.Shop, qty int, unitPrice string, overrides ...apitest.JSON) api.Order {
	shop.T.Helper()
	return sellVariant(shop, createStockedProduct(shop, 10, nil).Variants[0].ID, qty, unitPrice, overrides...)
}

func getDailyReport(shop *apitest.Shop, date string) api.SalesReport {
	shop.T.Helper()
	return apitest.Decode[api.SalesReport](shop.Get("/reports/daily?store=%s&date=%s", shop.Store.ID, date))
}

// recordMixedDay takes cash 100, transfer 200 and a cash debt payment of 50, refunds 20 and spends 30.
func recordMixedDay(shop *apitest.Shop) api.Expense {
	returnUnits(shop, sellNewProduct(shop, 5, "20"), 1)
	sellNewProduct(shop, 1, "200", withPayments(buildOrderPayment("200", api.PaymentMethodTransfer)))
	debtor := createCustomer(shop, apitest.JSON{"opening_balance": "500"})
	payDebt(shop, debtor.ID, "50")
	return createExpense(shop, "30")
}

func TestDailyReportSplitsMoneyByMethod(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	recordMixedDay(shop)

	report := getDailyReport(shop, "2027-01-15")

	assert.Equal(t, "150.00", report.PaymentsByMethod.Cash.String())
	assert.Equal(t, "200.00", report.PaymentsByMethod.Transfer.String())
	assert.Equal(t, "300.00", report.NetCash.String())
	assert.Equal(t, "100.00", report.NetCashByMethod.Cash.String())
}

func TestNetCashFollowsAnEditedAndThenDeletedExpense(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expensePath := fmt.Sprint("/expenses/", recordMixedDay(shop).ID)

	shop.Patch(expensePath, apitest.JSON{"amount": "45"}).RequireStatus(http.StatusOK)
	assert.Equal(t, "285.00", getDailyReport(shop, "2027-01-15").NetCash.String())

	shop.Delete(expensePath).RequireStatus(http.StatusNoContent)
	assert.Equal(t, "330.00", getDailyReport(shop, "2027-01-15").NetCash.String())
}

func TestNetCashLeavesOutTheOwnersCashIn(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Post("/cash-entries", apitest.JSON{
		"client_uuid": uuid.New(), "store_id": shop.Store.ID, "kind": "cash_in", "amount": "500", "method": "cash",
	}).RequireStatus(http.StatusCreated)

	assert.Equal(t, "0.00", getDailyReport(shop, "2027-01-15").NetCash.String())
}

func TestGrossProfitIsNetOfDiscountAndReturns(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	first, second := createStockedProduct(shop, 2, apitest.JSON{"cost": "35"}), createStockedProduct(shop, 1, apitest.JSON{"cost": "50"})
	order := apitest.Decode[api.Order](shop.Post("/orders", apitest.JSON{
		"client_uuid": uuid.New(), "store_id": shop.Store.ID, "tier": "retail", "discount": "20",
		"payments": []apitest.JSON{{"amount": "180", "method": "cash"}},
		"lines": []apitest.JSON{
			{"id": uuid.New(), "variant_id": first.Variants[0].ID, "qty": 2, "unit_price": "60"},
			{"id": uuid.New(), "variant_id": second.Variants[0].ID, "qty": 1, "unit_price": "80"},
		},
	}))
	assert.Equal(t, "60.00", getDailyReport(shop, "2027-01-15").GrossProfit.String())

	returnUnits(shop, order, 1)

	assert.Equal(t, "41.00", getDailyReport(shop, "2027-01-15").GrossProfit.String())
}

func TestReturnIsReportedOnItsOwnDay(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellNewProduct(shop, 4, "50")
	shop.Server.AdvanceTime(24 * time.Hour)

	returnUnits(shop, order, 1)

	assert.Equal(t, "200.00", getDailyReport(shop, "2027-01-15").NetSales.String())
	assert.Equal(t, "-50.00", getDailyReport(shop, "2027-01-16").NetSales.String())
}

func TestLaterVoidRemovesTheSaleButKeepsThatDaysCash(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellNewProduct(shop, 4, "50")
	returnUnits(shop, order, 1)
	shop.Server.AdvanceTime(24 * time.Hour)

	voidOrder(shop, order)

	report := getDailyReport(shop, "2027-01-15")
	assert.Equal(t, "0.00", report.NetSales.String())
	assert.Zero(t, report.OrderCount)
	assert.Equal(t, "150.00", report.NetCash.String())
}

func TestReportOfAllStoresUsesEachStoresCalendarDay(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	aucklandStore := apitest.Decode[api.Store](shop.Post("/stores", apitest.JSON{
		"name": "Auckland", "timezone": "Pacific/Auckland", "allow_negative_stock": true,
	}))
	order := sellNewProduct(shop, 1, "10")
	sellVariant(shop, order.Lines[0].VariantID, 1, "70", apitest.JSON{"store_id": aucklandStore.ID})

	assert.Equal(t, "10.00", apitest.Decode[api.SalesReport](shop.Get("/reports/daily?date=2027-01-15")).NetSales.String())
	assert.Equal(t, "70.00", apitest.Decode[api.SalesReport](shop.Get("/reports/daily?date=2027-01-16")).NetSales.String())
}

func TestReportOfAllStoresLeavesOutInaccessibleOnes(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sellNewProduct(shop, 1, "10")
	manager := addMember(shop, api.RoleManager, []api.Permission{api.PermissionViewReports}, createStore(shop, "High Street").ID)

	report := apitest.Decode[api.SalesReport](manager.Get("/reports/daily?date=2027-01-15"))

	assert.Equal(t, "0.00", report.NetSales.String())
}

func TestMonthlyTrendIsCutToTheRange(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sellNewProduct(shop, 1, "10")

	trend := apitest.Decode[api.SalesTrend](shop.Get("/reports/trend?start_date=2026-12-20&end_date=2027-01-15&interval=month"))

	assert.Equal(t, []string{"2026-12-20 2026-12-31 0.00", "2027-01-01 2027-01-15 10.00"},
		lo.Map(trend.Points, func(point api.TrendPoint, _ int) string {
			return fmt.Sprint(point.StartDate, point.EndDate, point.NetSales)
		}))
}

func TestTrendRefusesTooManyPoints(t *testing.T) {
	t.Parallel()

	response := apitest.NewShop(t).Get("/reports/trend?start_date=2000-01-01&end_date=2027-01-15")

	assert.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, "400")
}

func TestBestSellersRankByUnitsAndThenRevenueAcrossPages(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cheap, expensive, popular := sellNewProduct(shop, 2, "10"), sellNewProduct(shop, 2, "90"), sellNewProduct(shop, 3, "1")

	firstPage := apitest.Decode[api.BestSellerList](shop.Get("/reports/best-sellers?%s&limit=2", januaryRange))
	secondPage := apitest.Decode[api.BestSellerList](shop.Get("/reports/best-sellers?%s&cursor=%s", januaryRange, *firstPage.NextCursor))

	assert.Equal(t, []string{popular.Lines[0].ProductCode, expensive.Lines[0].ProductCode, cheap.Lines[0].ProductCode},
		lo.Map(append(firstPage.Items, secondPage.Items...), func(item api.BestSeller, _ int) string { return item.Code }))
}

func TestVariantSalesAreNetOfReturns(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	order := sellNewProduct(shop, 4, "50")
	returnUnits(shop, order, 1)

	report := apitest.Decode[api.VariantSalesReport](shop.Get("/reports/variants?%s&product=%s", januaryRange, order.Lines[0].ProductID))

	require.Len(t, report.Variants, 1)
	assert.Equal(t, 3, report.Variants[0].UnitsSold)
}

func TestCustomerSalesGroupWalkInOrdersTogether(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sellNewProduct(shop, 1, "10")
	sellNewProduct(shop, 1, "15")
	sellNewProduct(shop, 1, "70", apitest.JSON{"customer_id": createCustomer(shop, apitest.JSON{"name": "Maya"}).ID})

	report := apitest.Decode[api.CustomerSalesList](shop.Get("/reports/customers?%s", januaryRange))

	assert.Equal(t, []string{"Maya 1 70.00", "walk-in 2 25.00"}, lo.Map(report.Items, func(item api.CustomerSales, _ int) string {
		return fmt.Sprintf("%s %d %s", lo.FromPtrOr(item.Name, "walk-in"), item.OrderCount, item.NetSales)
	}))
}

func TestClerkSalesShowWhatEachMemberGaveAway(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop, api.PermissionVoidOrder)
	variantID := createStockedProduct(shop, 10, nil).Variants[0].ID
	clerk.Post("/orders", buildSaleRequest(shop, variantID, 2, "75",
		apitest.JSON{"tier": "retail", "discount": "4"}, withPayments(buildOrderPayment("146", api.PaymentMethodCash)))).RequireStatus(http.StatusCreated)
	clerk.Post(fmt.Sprintf("/orders/%s/void", sellNewProduct(shop, 1, "80").ID), nil).RequireStatus(http.StatusOK)

	clerks := apitest.Decode[api.ClerkSalesReport](shop.Get("/reports/clerks?%s", januaryRange)).Clerks

	require.Len(t, clerks, 1)
	assert.Equal(t, clerk.Member.ID, clerks[0].MemberID)
	assert.Equal(t, "10.00", clerks[0].PriceCutsAmount.String())
	assert.Equal(t, "4.00", clerks[0].DiscountsAmount.String())
	assert.Equal(t, "80.00", clerks[0].RefundsAmount.String())
	assert.Equal(t, 1, clerks[0].VoidCount)
}
