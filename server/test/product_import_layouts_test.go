package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestEveryLayoutGivesTheSameProduct(t *testing.T) {
	t.Parallel()
	for name, content := range map[string]string{
		"a row per variant": "code,color,size,qty\n007,Red,S,5\n007,Red,M,3\n007,Blue,M,2\n",
		"Chinese headers":   "款号,颜色,尺码,库存（件）\n007,Red,S,5\n007,Red,M,3\n007,Blue,M,2\n",
		"option columns": "SKU,Handle,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant Inventory Qty\n" +
			"a,007,Size,S,สี,Red,5\nb,007,,M,,Red,3\nc,007,,M,,Blue,2\n,007,,,,,\n",
		"packed options":         "Mã hàng,Thuộc tính,Tồn kho,Mã HH Liên quan\n007,MÀU:Red|SIZE:S,5,\nb,Kíchcỡ:M|Màu sắc:Red,3,007\nc,MÀU:Blue|SIZE:M,2,007\n",
		"packed without names":   "code,variant,qty\n007,Red / S,5\n007,M / Red,3\n007,Blue / M,2\n",
		"sizes as columns":       "Style,Colour,S,M,Qty\n007,Red,5,3,8\n007,Blue,,2,2\nTotal,,5,5,10\n",
		"merged cells":           "code,color,size,qty\n007,Red,S,5\n,,M,3\n,Blue,M,2\n",
		"saved by a spreadsheet": "\ufeffStock list;;;\r\n\r\nCODE;Color ;SIZE;QTY\r\n'007;Red;S;5,00\r\n;;;\r\n007;red ;M;3\r\n007;Blue;m;2\r\nPrinted by Ana\r\n",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)

			result := importProducts(shop, content)

			assert.Equal(t, []int{1, 3, 10}, []int{result.ProductCount, result.VariantCount, result.UnitCount})
			assert.Equal(t, []string{"007|Red|S|5", "007|Red|M|3", "007|Blue|S|0", "007|Blue|M|2"}, describeStock(shop))
		})
	}
}

func TestImportJoinsOtherOptionsIntoTheColour(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	importProducts(shop, "code,options,qty\nA,Fabric:Silk|Size:M|Colour:Red,4\n")

	assert.Equal(t, []string{"A|Red / Silk|M|4"}, describeStock(shop))
}

func TestImportListsRowErrorsAndKeepsTheRestOfTheRow(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	result := importProducts(shop, "code,size,barcode,price,qty\n"+
		"A,S,001,12,1\nA,M,001,10,-2\nA,L,8.93E+12,10,1.5\nA,l,,10,9\nB,,,,4\nC,,,19,90,4\n")

	assert.ElementsMatch(t, []string{
		"2 price_differs", "3 duplicate_barcode", "3 negative_quantity", "4 scientific_notation", "4 fractional_quantity",
		"5 duplicate_variant skipped", "6 missing_price", "7 extra_cells skipped",
	}, describeRowErrors(result.RowErrors))
	assert.Equal(t, []string{"A|S|001|10.00|1", "A|M||10.00|0", "A|L||10.00|0", "B|||0.00|4"},
		describeCatalog(shop, "Code", "Size", "Barcode", "Retail price", "Stock"))
}

func TestImportReadsAnAmbiguousNumberOnlyWithEvidence(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		currency, rows, expectedPrice string
		expectedErrors                []string
	}{
		"no evidence":                 {"USD", "A;1.500", "0.00", []string{"2 ambiguous_number"}},
		"a decimal comma elsewhere":   {"USD", "A;1.500\nB;19,90 €", "1,500.00", []string{}},
		"a currency without decimals": {"VND", "A;150.000đ", "150,000", []string{}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewServer(t).NewShop(test.currency, "UTC")

			result := importProducts(shop, "code;price\n"+test.rows)

			assert.Equal(t, test.expectedErrors, describeRowErrors(result.RowErrors))
			assert.Equal(t, test.expectedPrice, describeCatalog(shop, "Retail price")[0])
		})
	}
}

func TestColumnMappingNamesColumnsThatAreNotRecognized(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	const content = "Artikel,Bestand\nA,4\n"

	layout := importProducts(shop, content, asDryRun).Layout
	assert.False(t, layout.IsComplete)
	assert.Equal(t, api.ImportColumn{Index: 1, Header: "Bestand", Field: api.ImportFieldIgnored, Samples: []string{"4"}}, layout.Columns[1])
	requireRefusedField(t, uploadProducts(shop, shop.Client, content), "column_mapping")

	importProducts(shop, content, map[string]string{"column_mapping": `{"0": "code", "Bestand": "quantity"}`})
	assert.Equal(t, []string{"A|||4"}, describeStock(shop))
}
