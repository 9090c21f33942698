package importer

import (
	"cmp"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/productrule"
	"sizerun.app/server/internal/spreadsheet"
	"sizerun.app/server/internal/text"
)

// The lengths, in characters, that the contract allows when a product is edited.
const (
	maxCodeLength     = 64
	maxNameLength     = 200
	maxCategoryLength = 100
	maxOptionLength   = 100
	maxBarcodeLength  = 64
)

// style is the rows of the file that have one code.
type style struct {
	code string
	rows []styleRow
}

// styleRow has no variants when it holds only values of the whole style.
type styleRow struct {
	spreadsheet.Row
	variants []listedVariant
}

type listedVariant struct {
	pair     productrule.Pair
	quantity cell
}

// groupStyles returns the file's styles in order of appearance.
func groupStyles(t *table) []*style {
	var styles []*style
	var previous *style
	stylesByKey := map[string]*style{}
	for _, row := range t.rows {
		codeCell := getCodeCell(t, row)
		if codeCell.text == "" {
			continueStyle(t, previous, row)
			continue
		}
		if spreadsheet.IsScientificNotation(codeCell.text) {
			t.rowErrors.skipRow(row.Number, api.RowErrorCodeScientificNotation, codeCell.text)
			previous = nil
			continue
		}
		key := text.FoldCase(codeCell.text)
		if stylesByKey[key] == nil && isCaption(t, row) {
			t.rowErrors.skipRow(row.Number, api.RowErrorCodeSummaryRow, codeCell.text)
			continue
		}
		if stylesByKey[key] == nil {
			stylesByKey[key] = &style{code: codeCell.readKey(maxCodeLength)}
			styles = append(styles, stylesByKey[key])
		}
		previous = stylesByKey[key]
		firstRow := lo.FirstOr(previous.rows, styleRow{Row: row}).Row
		previous.rows = append(previous.rows, styleRow{row, listVariants(t, row, readPair(t, row, firstRow))})
	}
	return styles
}

// isCaption reports whether row is one lone cell, such as a footer, in a table of several columns.
func isCaption(t *table, row spreadsheet.Row) bool {
	return len(t.layout.Columns) > 2 && len(lo.Compact(row.Cells)) == 1
}

// getCodeCell prefers the parent's code. In a file without a code column, the name is the code.
func getCodeCell(t *table, row spreadsheet.Row) cell {
	codeCell := t.getCell(row, api.ImportFieldCode)
	code := cmp.Or(t.getCell(row, api.ImportFieldParentCode).readCode(), codeCell.readCode())
	if !t.hasField(api.ImportFieldCode) {
		code = cmp.Or(code, t.getCell(row, api.ImportFieldName).text)
	}
	return codeCell.withText(code)
}

// continueStyle adds a row without a code or name to the style above it, which is how merged cells
// are saved. A blank colour continues too.
func continueStyle(t *table, previous *style, row spreadsheet.Row) {
	isDirectlyBelow := previous != nil && previous.rows[len(previous.rows)-1].Number == row.Number-1
	if isDirectlyBelow && t.getCell(row, api.ImportFieldName).text == "" {
		if pair := readPair(t, row, previous.rows[0].Row); pair != (productrule.Pair{}) {
			variantAbove := lo.FirstOrEmpty(previous.rows[len(previous.rows)-1].variants)
			pair.Color = cmp.Or(pair.Color, variantAbove.pair.Color)
			previous.rows = append(previous.rows, styleRow{row, listVariants(t, row, pair)})
			t.getCell(row, api.ImportFieldCode).addError(api.RowErrorCodeInheritedCode, previous.code)
			return
		}
	}
	t.rowErrors.skipRow(row.Number, api.RowErrorCodeMissingCode, cmp.Or(t.getCell(row, api.ImportFieldName).text, cmp.Or(row.Cells...)))
}

func listVariants(t *table, row spreadsheet.Row, pair productrule.Pair) []listedVariant {
	variants := lo.FilterMap(t.listCells(row, api.ImportFieldSizeQuantity), func(quantity cell, _ int) (listedVariant, bool) {
		size, _ := parseSizeName(t.layout.Columns[quantity.index].Header)
		return listedVariant{productrule.Pair{Color: pair.Color, Size: size}, quantity}, !quantity.isBlankNumber()
	})
	quantity := t.getCell(row, api.ImportFieldQuantity)
	hasVariantValue := pair != (productrule.Pair{}) || !quantity.isBlankNumber() ||
		t.getCell(row, api.ImportFieldBarcode).text != "" || t.getCell(row, api.ImportFieldReorderPoint).text != ""
	if len(variants) == 0 && hasVariantValue {
		return []listedVariant{{pair, quantity}}
	}
	return variants
}

// readBarcode drops a damaged barcode, since a shortened one would scan as nothing.
func readBarcode(c cell) *string {
	switch barcode := c.readCode(); {
	case spreadsheet.IsScientificNotation(barcode):
		c.addError(api.RowErrorCodeScientificNotation, "")
	case utf8.RuneCountInString(barcode) > maxBarcodeLength:
		c.addError(api.RowErrorCodeInvalidBarcode, "")
	default:
		return productrule.NormalizeBarcode(barcode)
	}
	return nil
}

func formatPair(code string, pair productrule.Pair) string {
	return strings.Join(lo.Compact([]string{code, pair.Color, pair.Size}), optionJoiner)
}
