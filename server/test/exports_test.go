package test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestAProductExportImportsAgainUnchanged(t *testing.T) {
	t.Parallel()
	source := apitest.NewShop(t)
	createStockedProduct(source, 3, apitest.JSON{
		"code": "007", "name": "=1+1", "colors": []string{"White", "Đỏ"}, "sizes": []string{"S", "M", "10"}, "cost": "37.13", "reorder_point": 2,
		"variants": []apitest.JSON{{"color": "White", "size": "M", "barcode": "00417"}},
	})
	createProduct(source, apitest.JSON{"code": "'90s", "category": "Bags"})
	expectedRows := readSheet(source, downloadExport(source, source.Client, "products"), 0)

	for _, language := range []string{"en", "zh", "vi"} {
		content := downloadExport(source, source.Client, "products&language="+language)
		for _, shop := range []*apitest.Shop{source, apitest.NewShop(t)} {
			assert.Empty(t, importProducts(shop, content).RowErrors)
			assert.Equal(t, expectedRows, readSheet(shop, downloadExport(shop, shop.Client, "products"), 0))
		}
	}
}

func TestExportKeepsTextAsTextAndAmountsAsNumbers(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createCustomer(shop, apitest.JSON{"name": "<b>Lee & Sons</b>", "phone": "0901", "tier": "retail", "note": "=1+1", "opening_balance": "19.90"})

	content := downloadExport(shop, shop.Client, "customers")

	assert.Equal(t, "<b>Lee & Sons</b>|0901|Retail|19.90||=1+1", readSheet(shop, content, 0)[1])
	workbook := openWorkbook(shop, content)
	assert.Equal(t, excelize.CellTypeInlineString, lo.Must(workbook.GetCellType("Customers", "F2")))
	assert.Equal(t, "19.9", lo.Must(workbook.GetCellValue("Customers", "D2", excelize.Options{RawCellValue: true})))
}

func TestExportsCoverTheDatesOfTheStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Shanghai")
	product := createStockedProduct(shop, 10, apitest.JSON{"code": "A"})
	sellVariant(shop, product.Variants[0].ID, 2, "50")
	createExpense(shop, "30", apitest.JSON{"date": "2027-01-14", "category": "Rent"})
	const today = "&start_date=2027-01-15&end_date=2027-01-15"
	listRows := func(query string, sheetIndex int) []string {
		return readSheet(shop, downloadExport(shop, shop.Client, query), sheetIndex)[1:]
	}

	assert.Equal(t, []string{"A-1|2027-01-15 20:00|Paid||Wholesale|2|100.00|0.00|100.00|100.00|0.00|Ana Rivera"}, listRows("orders"+today, 0))
	assert.Equal(t, []string{"A-1|2027-01-15 20:00|Paid|A|Pocket Tee|||2|50.00|0.00|100.00|30.00"}, listRows("orders"+today, 1))
	assert.Equal(t, []string{"2027-01-15 20:00|Sale|Cash|100.00|70.00|A-1||Ana Rivera"}, listRows("cash_journal"+today, 0))
	assert.Empty(t, listRows("expenses"+today, 0))
	assert.Equal(t, []string{"2027-01-14|Rent|30.00|Cash|Ana Rivera"}, listRows("expenses", 0))
}

func TestExportsOmitCostsWithoutViewCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createStockedProduct(shop, 10, apitest.JSON{"cost": "37.13"})
	sellVariant(shop, product.Variants[0].ID, 2, "50")
	manager := addManagerWithout(shop, api.PermissionViewCost).Client

	assert.NotContains(t, readSheet(shop, downloadExport(shop, manager, "products"), 0)[1], "37.13")
	assert.NotContains(t, readSheet(shop, downloadExport(shop, manager, "orders"), 1)[1], "37.13")
}

func TestATemplatesExampleIsNotImported(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	products := shop.Get("/import-templates?kind=products&language=zh").Body
	customers := shop.Get("/import-templates?kind=customers&language=vi").Body

	requireRefusedField(t, uploadProducts(shop, shop.Client, string(products)), "file.content")
	requireRefusedField(t, shop.Upload("/customer-imports", "customers", customers, nil), "file.content")
}
