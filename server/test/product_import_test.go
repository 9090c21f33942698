package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

const blackStyleFile = "code,color,size,qty\n007,黑,M,5\n007,黑,L,3\n"

func TestDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	assert.Equal(t, 8, importProducts(shop, blackStyleFile, asDryRun).UnitCount)
	assert.Empty(t, describeStock(shop))
}

func TestRepeatedImportsNeverDoubleStock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return uploadProducts(shop, shop.Client, blackStyleFile) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, apitest.CountStatuses(responses))
	assert.Equal(t, []string{"007|黑|M|5", "007|黑|L|3"}, describeStock(shop))
}

func TestSecondImportUpdatesByCodeAndKeepsWhatItLeavesOut(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	importProducts(shop, "code,name,size,price,qty\nTs-1,Tee,M,10,5\nTs-1,Tee,L,10,3\n")

	importProducts(shop, "code,size,price,qty\nTS-1,m,12,2\nTS-1,XL,12,1\n")

	assert.Equal(t, []string{"Ts-1|Tee|M|12.00|2", "Ts-1|Tee|L|12.00|3", "Ts-1|Tee|XL|12.00|1"},
		describeCatalog(shop, "Code", "Name", "Size", "Retail price", "Stock"))
}

func TestImportKeepsStockThatTradeHasChanged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 10, apitest.JSON{"code": "A"})
	sellVariant(shop, product.Variants[0].ID, 2, "50")

	result := importProducts(shop, "code,price,qty\nA,80,10\n")

	assert.Equal(t, []string{"2 stock_changed"}, describeRowErrors(result.RowErrors))
	assert.Equal(t, []string{"A|||8"}, describeStock(shop))
}

func TestImportNeedsThePermissionForEachKindOfValue(t *testing.T) {
	t.Parallel()
	for header, permission := range map[string]api.Permission{"cost": api.PermissionViewCost, "qty": api.PermissionStocktake} {
		t.Run(header, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)
			createProduct(shop, apitest.JSON{"code": "A", "cost": "37.13"})
			manager, content := addManagerWithout(shop, permission).Client, "code,name,"+header+"\nA,Renamed,5\n"

			assert.True(t, apitest.Decode[api.ProductImport](uploadProducts(shop, manager, content, asDryRun)).Layout.Columns[2].IsForbidden)
			uploadProducts(shop, manager, content).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
			uploadProducts(shop, manager, content, map[string]string{"column_mapping": `{"2": "ignored"}`}).RequireStatus(http.StatusCreated)
			assert.Equal(t, []string{"Renamed|37.13|0"}, describeCatalog(shop, "Name", "Cost", "Stock"))
		})
	}
}

func TestImportRefusesAFileWithItsCause(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for field, content := range map[string]string{
		"file.encoding":     "code,color\nA,\xba\xda\n",
		"file.format":       "PK\x03\x04 damaged",
		"file.content":      "code,color\n",
		"file.rows[3]":      "code,name\nA,\"two\nlines\"\nB,\"open\nC,Cap\n",
		"file.row_count":    "code\n" + strings.Repeat("A\n", 100_001),
		"file.column_count": "code" + strings.Repeat(",a", 200) + "\nA\n",
	} {
		requireRefusedField(t, uploadProducts(shop, shop.Client, content), field)
	}
}
