package importer

import (
	"slices"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/spreadsheet"
)

const (
	sampleValueCount = 3
	maxQuotedLength  = 80
)

// table is an uploaded sheet whose columns have been given their fields.
type table struct {
	layout api.ImportLayout
	// rows holds the records, and is empty while the layout is incomplete.
	rows           []spreadsheet.Row
	indexesByField map[api.ImportField][]int
	notations      map[int]spreadsheet.Notation
	currency       money.Currency
	rowErrors      *rowErrorList
}

// headerRow is a candidate for the header, at rowIndex of the sheet at sheetIndex.
type headerRow struct {
	sheetIndex, rowIndex  int
	fieldCount, cellCount int
}

func readTable(actor authz.Actor, upload Upload, words vocabulary) (*table, error) {
	sheets, err := spreadsheet.Read(upload.Content)
	if err != nil {
		return nil, err
	}
	position := findHeaderRow(sheets, words)
	if len(sheets) == 0 || position.rowIndex+1 == len(sheets[position.sheetIndex].Rows) {
		return nil, apperror.InvalidField("file.content", "file has no rows below a header row")
	}
	sheet := sheets[position.sheetIndex]
	header, rows := sheet.Rows[position.rowIndex], sheet.Rows[position.rowIndex+1:]
	if len(rows) > spreadsheet.MaxRowCount {
		return nil, spreadsheet.NewRowCountError()
	}

	headers := lo.Times(countColumns(sheet, header, rows), header.GetCell)
	fields := detectFields(headers, words)
	if err := applyColumnMapping(fields, headers, words, upload.ColumnMapping); err != nil {
		return nil, err
	}
	result := &table{indexesByField: map[api.ImportField][]int{}, currency: actor.Currency, rowErrors: newRowErrorList()}
	result.layout = api.ImportLayout{
		HeaderRowNumber: header.Number, RowCount: len(rows), Columns: describeColumns(actor, headers, fields, rows),
		IsComplete: lo.Some(fields, []api.ImportField{api.ImportFieldCode, api.ImportFieldName}),
		IgnoredSheetNames: lo.FilterMap(sheets, func(other spreadsheet.Sheet, index int) (string, bool) {
			return other.Name, index != position.sheetIndex
		}),
	}
	for _, column := range result.layout.Columns {
		if !column.IsForbidden {
			result.indexesByField[column.Field] = append(result.indexesByField[column.Field], column.Index)
		}
	}
	if result.layout.IsComplete {
		result.rows = lo.Filter(rows, func(row spreadsheet.Row, _ int) bool { return result.checkRecord(row, headers) })
		result.notations = result.detectNotations(sheet.IsCSV())
	}
	if upload.IsDryRun {
		return result, nil
	}
	return result, checkLayout(result.layout)
}

// findHeaderRow returns the first row that names the most fields. A title has fewer cells.
func findHeaderRow(sheets []spreadsheet.Sheet, words vocabulary) headerRow {
	var best headerRow
	for sheetIndex, sheet := range sheets {
		for rowIndex, row := range lo.Slice(sheet.Rows, 0, spreadsheet.MaxHeaderRowCount) {
			fieldCount := len(lo.Uniq(lo.Without(detectFields(row.Cells, words), api.ImportFieldIgnored)))
			cellCount := len(lo.Compact(row.Cells))
			if fieldCount > best.fieldCount || fieldCount == best.fieldCount && best.cellCount <= 1 && cellCount > best.cellCount {
				best = headerRow{sheetIndex: sheetIndex, rowIndex: rowIndex, fieldCount: fieldCount, cellCount: cellCount}
			}
		}
	}
	return best
}

// countColumns includes a workbook's columns without a header. In a CSV file, cells beyond the
// header mean that a delimiter inside a value has shifted the row.
func countColumns(sheet spreadsheet.Sheet, header spreadsheet.Row, rows []spreadsheet.Row) int {
	columnCount := len(header.Cells)
	if !sheet.IsCSV() {
		for _, row := range rows {
			columnCount = max(columnCount, len(row.Cells))
		}
	}
	return columnCount
}

func describeColumns(actor authz.Actor, headers []string, fields []api.ImportField, rows []spreadsheet.Row) []api.ImportColumn {
	return lo.Map(headers, func(header string, index int) api.ImportColumn {
		column := api.ImportColumn{Index: index, Header: truncateText(header, maxQuotedLength), Field: fields[index], Samples: []string{}}
		for _, row := range rows {
			value := truncateText(row.GetCell(index), maxQuotedLength)
			if value != "" && !slices.Contains(column.Samples, value) {
				column.Samples = append(column.Samples, value)
			}
			if len(column.Samples) == sampleValueCount {
				break
			}
		}
		if len(column.Samples) > 0 && !canSetField(actor, column.Field) {
			column.IsForbidden, column.Samples = true, []string{}
		}
		return column
	})
}

func canSetField(actor authz.Actor, field api.ImportField) bool {
	switch field {
	case api.ImportFieldCost:
		return actor.HasPermission(api.PermissionViewCost)
	case api.ImportFieldQuantity, api.ImportFieldSizeQuantity:
		return actor.HasPermission(api.PermissionStocktake)
	case api.ImportFieldOpeningBalance, api.ImportFieldCreditLimit:
		return actor.IsOwnerOrManager()
	default:
		return true
	}
}

// checkLayout refuses to import what a preview only points out.
func checkLayout(layout api.ImportLayout) error {
	if !layout.IsComplete {
		return apperror.InvalidField("column_mapping", "no column of row %d is a code or a name; name one in column_mapping", layout.HeaderRowNumber)
	}
	if column, isFound := lo.Find(layout.Columns, func(column api.ImportColumn) bool { return column.IsForbidden }); isFound {
		return apperror.Forbidden("the member may not set %s, which column %d holds; map it to ignored", column.Field, column.Index).
			WithField("column_mapping")
	}
	return nil
}

// checkRecord reports whether row is a record, and lists it as skipped if not.
func (t *table) checkRecord(row spreadsheet.Row, headers []string) bool {
	extraCells := lo.Compact(lo.Drop(row.Cells, len(headers)))
	switch {
	case len(extraCells) > 0:
		t.rowErrors.skipRow(row.Number, api.RowErrorCodeExtraCells, extraCells[0])
	case slices.Equal(row.Cells, headers) || isTotalRow(row):
		t.rowErrors.skipRow(row.Number, api.RowErrorCodeSummaryRow, lo.CoalesceOrEmpty(row.Cells...))
	default:
		return true
	}
	return false
}

// isTotalRow reports whether row holds a word such as "Total" and otherwise only numbers.
func isTotalRow(row spreadsheet.Row) bool {
	if !isTotalByWord[getWordKey(lo.CoalesceOrEmpty(row.Cells...))] {
		return false
	}
	return lo.EveryBy(lo.Compact(row.Cells)[1:], func(cell string) bool {
		_, err := spreadsheet.ParseNumber(cell, spreadsheet.NotationWhole)
		return err == nil
	})
}
