package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func describeCustomers(shop *apitest.Shop) []string {
	shop.T.Helper()
	return readSheet(shop, downloadExport(shop, shop.Client, "customers"), 0)[1:]
}

func TestRepeatedCustomerImportsNeverDoubleBalances(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	importCustomers(shop, "Name,Phone,Tier,Owed\nAna,0901 234 567,Wholesale,\"$1,200.50\"\nBo,,,30\n")

	result := importCustomers(shop, "Tên khách hàng;SĐT;Công nợ\nana;901234567;1.200,50\nBo;;25\n")

	assert.Equal(t, 0, result.NewCustomerCount)
	assert.Equal(t, []string{"Ana|0901 234 567|Wholesale|1,200.50", "Bo||Retail|25.00"}, describeCustomers(shop))
}

func TestCustomerImportKeepsABalanceThatTradeHasChanged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"name": "Ana", "opening_balance": "100"})
	payDebt(shop, customer.ID, "40")

	result := importCustomers(shop, "name,balance\nAna,100\n")

	assert.Equal(t, []string{"2 balance_changed"}, describeRowErrors(result.RowErrors))
	assert.Equal(t, "60.00", getCustomerBalance(shop, customer.ID))
}

func TestCustomerImportListsRowErrors(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	result := importCustomers(shop, "name,tier,balance\nAna,gold,5\nana,,5\n,,7\nBo,,-3\n")

	assert.Equal(t, []string{"2 unknown_value", "3 duplicate_customer skipped", "4 missing_name skipped", "5 negative_amount"},
		describeRowErrors(result.RowErrors))
	assert.Equal(t, []string{"Ana||Retail|5.00", "Bo||Retail|0.00"}, describeCustomers(shop))
}

func TestAClerkCannotImportBalances(t *testing.T) {
	t.Parallel()
	clerk := addClerk(apitest.NewShop(t), api.PermissionEditProducts)

	clerk.Upload("/customer-imports", "customers", []byte("name,balance\nAna,5\n"), nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
