package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func readAuditLog(client *apitest.Client, query string) []api.AuditEntry {
	client.T.Helper()
	return apitest.Decode[api.AuditEntryList](client.Get("/audit-entries?%s", query)).Items
}

func getActions(entries []api.AuditEntry) []string {
	return lo.Map(entries, func(entry api.AuditEntry, _ int) string { return entry.Action })
}

func TestAuditLogNamesWhoChangedWhoseAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop, api.PermissionExpenses)

	updateMember(shop.Client, clerk.Member, apitest.JSON{"permissions": []string{"view_cost"}})

	entry := readAuditLog(shop.Client, "")[0]
	assert.Equal(t, []string{"member_access_changed", "Ana Rivera", "Ben Okafor"}, []string{entry.Action, entry.CreatedByName, *entry.MemberName})
	assert.Subset(t, entry.Details, apitest.JSON{"added_permissions": []any{"view_cost"}, "removed_permissions": []any{"expenses"}})
}

func TestAuditLogOmitsStoresWithoutAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createStore(shop, "Stall B")

	entries := readAuditLog(addClerk(shop, api.PermissionViewReports).Client, "")

	assert.Equal(t, []string{"member_joined", "member_invited"}, getActions(entries))
}

func TestAuditLogFilters(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	shop.Server.AdvanceTime(24 * time.Hour)
	createStore(shop, "Stall B")

	for query, expectedActions := range map[string][]string{
		"member=" + clerk.Member.ID.String(): {"member_joined"},
		"ref_type=store":                     {"store_created"},
		"start_date=2027-01-16":              {"store_created"},
		"end_date=2027-01-15":                {"member_joined", "member_invited"},
	} {
		assert.Equal(t, expectedActions, getActions(readAuditLog(shop.Client, query)), query)
	}
}

func TestAuditLogPagesFromNewestToOldest(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	addClerk(shop)

	firstPage := apitest.Decode[api.AuditEntryList](shop.Get("/audit-entries?limit=1"))

	assert.Equal(t, []string{"member_joined"}, getActions(firstPage.Items))
	assert.Equal(t, []string{"member_invited"}, getActions(readAuditLog(shop.Client, "cursor="+*firstPage.NextCursor)))
}

func reportRejectedSale(shop *apitest.Shop, sale apitest.JSON) {
	shop.T.Helper()
	shop.Post("/rejected-requests", apitest.JSON{
		"client_uuid": sale["client_uuid"], "store_id": shop.Store.ID, "kind": "order", "error_code": "insufficient_stock", "request": sale,
	}).RequireStatus(http.StatusNoContent)
}

func TestRejectedSaleIsLoggedOnceWithItsLinesAndPayments(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, nil)
	sale := buildSaleRequest(shop, product.Variants[0].ID, 2, "50.00")

	reportRejectedSale(shop, sale)
	reportRejectedSale(shop, sale)

	entries := readAuditLog(shop.Client, "ref_type=order")
	require.Len(t, entries, 1)
	assert.Subset(t, entries[0].Details["lines"].([]any)[0], apitest.JSON{"product_code": product.Code, "qty": 2.0, "unit_price": "50.00"})
	assert.Equal(t, []any{apitest.JSON{"amount": "100.00", "method": "cash"}}, entries[0].Details["payments"])
}

func TestReportedSaleCanStillBeSaved(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sale := buildSaleRequest(shop, createStockedVariant(shop, 5), 2, "50.00")
	reportRejectedSale(shop, sale)

	shop.Post("/orders", sale).RequireStatus(http.StatusCreated)
}
