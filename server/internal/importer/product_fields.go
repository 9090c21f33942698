package importer

import (
	"cmp"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/productrule"
)

// applyStyleFields sets the values of the whole product from rows. A blank cell keeps what is stored.
func applyStyleFields(t *table, product *model.Product, rows []styleRow, isNew bool) {
	product.Name = cmp.Or(chooseText(t, rows, api.ImportFieldName, maxNameLength), product.Name, product.Code)
	product.Category = cmp.Or(chooseText(t, rows, api.ImportFieldCategory, maxCategoryLength), product.Category)
	product.Cost = lo.FromPtrOr(choosePrice(t, rows, api.ImportFieldCost), product.Cost)
	product.Archived = lo.FromPtrOr(readWord(t.getCell(rows[0].Row, api.ImportFieldArchived), booleanByWord), product.Archived)

	retailPrice, wholesalePrice := choosePrice(t, rows, api.ImportFieldRetailPrice), choosePrice(t, rows, api.ImportFieldWholesalePrice)
	isPriceRequired := isNew && retailPrice == nil
	if isNew {
		retailPrice, wholesalePrice = cmp.Or(retailPrice, wholesalePrice), cmp.Or(wholesalePrice, retailPrice)
	}
	product.RetailPrice = lo.FromPtrOr(retailPrice, product.RetailPrice)
	product.WholesalePrice = lo.FromPtrOr(wholesalePrice, product.WholesalePrice)
	for index, row := range rows {
		priceCell := t.getCell(row.Row, api.ImportFieldRetailPrice)
		isPriceExpected := isPriceRequired && index == 0 || t.hasField(api.ImportFieldRetailPrice) && len(row.variants) > 0
		if isPriceExpected && priceCell.isBlankNumber() {
			priceCell.withText(product.Code).addError(api.RowErrorCodeMissingPrice, product.RetailPrice.String())
		}
	}
	productrule.NormalizeProduct(product)
}

func chooseText(t *table, rows []styleRow, field api.ImportField, maxLength int) string {
	return chooseMostFrequent(t, rows, field, api.RowErrorCodeTextDiffers, func(c cell) string { return c.readText(maxLength) })
}

func choosePrice(t *table, rows []styleRow, field api.ImportField) *money.Amount {
	price := chooseMostFrequent(t, rows, field, api.RowErrorCodePriceDiffers, func(c cell) string {
		if amount := c.readAmount(money.MaxPrice); amount != nil {
			return amount.String()
		}
		return ""
	})
	if price == "" {
		return nil
	}
	return new(money.MustParse(price))
}

// chooseMostFrequent returns the most frequent value of field that is not blank, the earliest in a
// tie, and lists each row with another value under code.
func chooseMostFrequent(t *table, rows []styleRow, field api.ImportField, code api.RowErrorCode, readValue func(cell) string) string {
	if !t.hasField(field) {
		return ""
	}
	values := lo.Map(rows, func(row styleRow, _ int) string { return readValue(t.getCell(row.Row, field)) })
	countByValue := lo.CountValues(values)
	chosen := lo.MaxBy(lo.Compact(values), func(a, b string) bool { return countByValue[a] > countByValue[b] })
	for index, value := range values {
		if value != "" && value != chosen {
			t.getCell(rows[index].Row, field).addError(code, chosen)
		}
	}
	return chosen
}
