package test

import (
	"bytes"
	"fmt"
	"strings"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

var asDryRun = map[string]string{"dry_run": "true"}

func uploadProducts(shop *apitest.Shop, client *apitest.Client, content string, fields ...map[string]string) *apitest.Response {
	storeField := map[string]string{"store_id": shop.Store.ID.String()}
	return client.Upload("/product-imports", "products", []byte(content), lo.Assign(storeField, lo.Assign(fields...)))
}

func importProducts(shop *apitest.Shop, content string, fields ...map[string]string) api.ProductImport {
	shop.T.Helper()
	return apitest.Decode[api.ProductImport](uploadProducts(shop, shop.Client, content, fields...))
}

func importCustomers(shop *apitest.Shop, content string) api.CustomerImport {
	shop.T.Helper()
	return apitest.Decode[api.CustomerImport](shop.Upload("/customer-imports", "customers", []byte(content), nil))
}

// describeRowErrors returns texts such as "3 duplicate_variant skipped".
func describeRowErrors(rowErrors []api.RowError) []string {
	return lo.Map(rowErrors, func(rowError api.RowError, _ int) string {
		return fmt.Sprintf("%d %s%s", rowError.RowNumber, rowError.Code, lo.Ternary(rowError.IsSkipped, " skipped", ""))
	})
}

// downloadExport requests an export of the shop's first store. query starts with the kind.
func downloadExport(shop *apitest.Shop, client *apitest.Client, query string) string {
	shop.T.Helper()
	return string(client.Get("/exports?store=%s&kind=%s", shop.Store.ID, query).RequireStatus(200).Body)
}

func openWorkbook(shop *apitest.Shop, content string) *excelize.File {
	shop.T.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader([]byte(content)))
	require.NoError(shop.T, err)
	return workbook
}

// readSheet returns each row, the header included, as its shown cells joined by "|".
func readSheet(shop *apitest.Shop, content string, sheetIndex int) []string {
	shop.T.Helper()
	workbook := openWorkbook(shop, content)
	rows, err := workbook.GetRows(workbook.GetSheetName(sheetIndex))
	require.NoError(shop.T, err)
	return lo.Map(rows, func(cells []string, _ int) string { return strings.Join(cells, "|") })
}

// describeCatalog returns the named columns of the product export, joined by "|", for each variant.
func describeCatalog(shop *apitest.Shop, headers ...string) []string {
	shop.T.Helper()
	rows := readSheet(shop, downloadExport(shop, shop.Client, "products"), 0)
	return lo.Map(rows[1:], func(row string, _ int) string {
		return strings.Join(lo.Map(headers, func(header string, _ int) string {
			return strings.Split(row, "|")[lo.IndexOf(strings.Split(rows[0], "|"), header)]
		}), "|")
	})
}

func describeStock(shop *apitest.Shop) []string {
	shop.T.Helper()
	return describeCatalog(shop, "Code", "Colour", "Size", "Stock")
}
