package test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func listOrderNumbers(client *apitest.Client, query string) []string {
	orders := apitest.Decode[api.OrderPage](client.Get("/orders?%s", query)).Items
	return lo.Map(orders, func(order api.OrderSummary, _ int) string { return order.Number })
}

func TestOrderListFilters(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, customer, clerk := createStockedVariant(shop, 10), createCustomer(shop), addClerk(shop)
	sellVariant(shop, variantID, 1, "50", apitest.JSON{"sold_at": apitest.StartTime.AddDate(0, 0, -1)})
	sellVariant(shop, variantID, 1, "50", withCustomer(customer.ID, "0"))
	voidOrder(shop, sellVariant(shop, variantID, 1, "50"))
	clerk.Post("/orders", buildSaleRequest(shop, variantID, 1, "50")).RequireStatus(http.StatusCreated)

	for query, expectedNumbers := range map[string][]string{
		"":                                  {"A-4", "A-3", "A-2", "A-1"},
		"end_date=2027-01-14":               {"A-1"},
		"start_date=2027-01-15&status=paid": {"A-4"},
		"status=open":                       {"A-2"},
		"status=voided":                     {"A-3"},
		"customer=" + customer.ID.String():  {"A-2"},
		"clerk=" + clerk.Member.ID.String(): {"A-4"},
	} {
		assert.Equal(t, expectedNumbers, listOrderNumbers(shop.Client, query), query)
	}
}

func TestOrderSearch(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	dress := createStockedProduct(shop, 5, apitest.JSON{"code": "DR-X", "name": "Đầm đỏ"})
	tee := createStockedProduct(shop, 5, apitest.JSON{"code": "TS-X"})
	sellVariant(shop, dress.Variants[0].ID, 1, "50", apitest.JSON{"client_uuid": "0badf00d-0000-4000-8000-000000000001"})
	sellVariant(shop, tee.Variants[0].ID, 1, "50", apitest.JSON{"client_uuid": "0badf00e-0000-4000-8000-000000000001"})

	for search, expectedNumbers := range map[string][]string{
		"a-2": {"A-2"}, "1": {"A-1"}, "0BADF00D": {"A-1"}, "#0badf00e": {"A-2"}, "dam do": {"A-1"}, "ts-x": {"A-2"}, "%": {},
	} {
		assert.Equal(t, expectedNumbers, listOrderNumbers(shop.Client, "search="+url.QueryEscape(search)), search)
	}
}

func TestOrderListLeavesOutStoresWithoutAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sellVariant(shop, createStockedVariant(shop, 1), 1, "50")
	clerk := addMember(shop, api.RoleClerk, nil, createStore(shop, "Stall B").ID)

	assert.Empty(t, listOrderNumbers(clerk.Client, ""))
}

func TestOrderListContinuesFromTheCursor(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 3)
	for range 3 {
		sellVariant(shop, variantID, 1, "50", apitest.JSON{"sold_at": apitest.StartTime})
	}

	firstPage := apitest.Decode[api.OrderPage](shop.Get("/orders?limit=2"))

	assert.Equal(t, []string{"A-1"}, listOrderNumbers(shop.Client, "cursor="+*firstPage.NextCursor))
}

func TestDayTotalCoversTheWholeStoreDateWithoutVoids(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Ho_Chi_Minh")
	variantID := createStockedVariant(shop, 10)
	sellVariant(shop, variantID, 1, "10", apitest.JSON{"sold_at": "2027-01-14T23:59:00+07:00"})
	sellVariant(shop, variantID, 1, "20", apitest.JSON{"sold_at": "2027-01-15T00:00:00+07:00"})
	voidOrder(shop, sellVariant(shop, variantID, 1, "40"))
	sellVariant(shop, variantID, 1, "80")

	page := apitest.Decode[api.OrderPage](shop.Get("/orders?limit=1"))

	assert.JSONEq(t, `[{"date": "2027-01-15", "order_count": 2, "total": "100.00"}]`, string(lo.Must(json.Marshal(page.DayTotals))))
}

func TestDayTotalsNeedViewReports(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sellVariant(shop, createStockedVariant(shop, 1), 1, "50")

	assert.Nil(t, apitest.Decode[api.OrderPage](addClerk(shop).Get("/orders")).DayTotals)
}

func TestSearchForAProductWithManyLinesStaysWithinTheStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, otherStore := createStockedProduct(shop, 2500, apitest.JSON{"name": "Wrap Dress"}).Variants[0].ID, createStore(shop, "Stall B")
	adjustStock(shop, otherStore.ID, variantID, 1)
	createOrder(shop, lo.Times(2500, func(int) api.OrderLineRequest { return buildOrderLine(variantID, 1, "50") }))
	sellVariant(shop, createStockedVariant(shop, 1), 1, "50")
	sellVariant(shop, variantID, 1, "50", apitest.JSON{"store_id": otherStore.ID})

	assert.Equal(t, []string{"A-1"}, listOrderNumbers(shop.Client, "search=wrap&store="+shop.Store.ID.String()))
}

// PostgreSQL reads "CET" as a fixed offset, whereas the IANA zone has daylight saving time.
func TestDayTotalHasTheSameDateAsItsOrders(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "CET")
	sellVariant(shop, createStockedVariant(shop, 1), 1, "10", apitest.JSON{"sold_at": "2026-07-02T00:30:00+02:00"})

	page := apitest.Decode[api.OrderPage](shop.Get("/orders"))

	assert.Equal(t, "2026-07-02", (*page.DayTotals)[0].Date.String())
}
