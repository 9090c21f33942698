package importer

import (
	"errors"
	"fmt"
	"hash/crc32"
	"regexp"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/spreadsheet"
	"sizerun.app/server/internal/text"
)

const maxQuantity = 1_000_000

var (
	amountFields = []api.ImportField{
		api.ImportFieldRetailPrice, api.ImportFieldWholesalePrice, api.ImportFieldCost,
		api.ImportFieldOpeningBalance, api.ImportFieldCreditLimit,
	}
	quantityFields      = []api.ImportField{api.ImportFieldQuantity, api.ImportFieldSizeQuantity, api.ImportFieldReorderPoint}
	storedNumberPattern = regexp.MustCompile(`^-?\d+\.\d+$`)
	// People put these in a number column where there is no value.
	blankMarks = []string{"", "-", "–", "—", "/"}
)

// cell is one value of a record. Its read methods list what is wrong with it, and return nil or ""
// for a value that is blank or unusable.
type cell struct {
	table     *table
	rowNumber int
	index     int
	field     api.ImportField
	text      string
}

func (t *table) hasField(field api.ImportField) bool { return len(t.indexesByField[field]) > 0 }

// getCell returns a blank cell when no column holds field.
func (t *table) getCell(row spreadsheet.Row, field api.ImportField) cell {
	index := lo.FirstOr(t.indexesByField[field], -1)
	return cell{table: t, rowNumber: row.Number, index: index, field: field, text: row.GetCell(index)}
}

func (t *table) listCells(row spreadsheet.Row, field api.ImportField) []cell {
	return lo.Map(t.indexesByField[field], func(index, _ int) cell {
		return cell{table: t, rowNumber: row.Number, index: index, field: field, text: row.GetCell(index)}
	})
}

// detectNotations decides for each number column how 1.500 is meant: by the column's other values,
// else by the currency having no decimals, else by the rest of the file. A workbook's number cells
// always have a point, so they say nothing about text typed in other columns.
func (t *table) detectNotations(isCSV bool) map[int]spreadsheet.Notation {
	notationsByIndex := map[int][]spreadsheet.Notation{}
	var fileNotations []spreadsheet.Notation
	for _, field := range lo.Union(amountFields, quantityFields) {
		for _, index := range t.indexesByField[field] {
			values := lo.UniqMap(t.rows, func(row spreadsheet.Row, _ int) string { return row.GetCell(index) })
			notationsByIndex[index] = listNotations(values)
			typedValues := lo.Filter(values, func(value string, _ int) bool { return isCSV || !storedNumberPattern.MatchString(value) })
			fileNotations = lo.Union(fileNotations, listNotations(typedValues))
		}
	}
	return lo.MapValues(notationsByIndex, func(columnNotations []spreadsheet.Notation, index int) spreadsheet.Notation {
		switch {
		case len(columnNotations) == 1:
			return columnNotations[0]
		case len(columnNotations) == 0 && t.currency.DecimalCount == 0 && lo.Contains(amountFields, t.layout.Columns[index].Field):
			return spreadsheet.NotationWhole
		case len(fileNotations) == 1:
			return fileNotations[0]
		default:
			return spreadsheet.NotationUnknown
		}
	})
}

func listNotations(values []string) []spreadsheet.Notation {
	return lo.Compact(lo.UniqMap(values, func(value string, _ int) spreadsheet.Notation { return spreadsheet.DetectNotation(value) }))
}

// addError lists a problem that leaves the rest of the row to be imported.
func (c cell) addError(code api.RowErrorCode, usedValue string) {
	c.table.rowErrors.add(api.RowError{
		RowNumber: c.rowNumber, Code: code, Field: &c.field, Value: c.text, UsedValue: lo.EmptyableToPtr(usedValue),
	})
}

func (c cell) withText(text string) cell {
	c.text = text
	return c
}

func (c cell) isBlankNumber() bool { return lo.Contains(blankMarks, c.text) }

func (c cell) readCode() string { return spreadsheet.UnescapeCode(c.text) }

func (c cell) readText(maxLength int) string {
	value := truncateText(c.text, maxLength)
	if value != c.text {
		c.addError(api.RowErrorCodeTextTooLong, value)
	}
	return value
}

// readKey is readText for a value that identifies something. A checksum keeps long values apart.
func (c cell) readKey(maxLength int) string {
	if utf8.RuneCountInString(c.text) <= maxLength {
		return c.text
	}
	suffix := fmt.Sprintf("-%08x", crc32.ChecksumIEEE([]byte(text.FoldCase(c.text))))
	value := truncateText(c.text, maxLength-len(suffix)) + suffix
	c.addError(api.RowErrorCodeTextTooLong, value)
	return value
}

func readWord[Value any](c cell, valueByWord map[string]Value) *Value {
	value, isKnown := valueByWord[getWordKey(c.text)]
	if isKnown {
		return &value
	}
	if c.text != "" {
		c.addError(api.RowErrorCodeUnknownValue, "")
	}
	return nil
}

func (c cell) readNumber(limit decimal.Decimal) *decimal.Decimal {
	if c.isBlankNumber() {
		return nil
	}
	switch number, err := spreadsheet.ParseNumber(c.text, c.table.notations[c.index]); {
	case errors.Is(err, spreadsheet.ErrAmbiguousNumber):
		c.addError(api.RowErrorCodeAmbiguousNumber, "")
	case err != nil:
		c.addError(api.RowErrorCodeInvalidNumber, "")
	case number.Abs().GreaterThan(limit):
		c.addError(api.RowErrorCodeNumberTooLarge, "")
	default:
		return &number
	}
	return nil
}

// readSignedQuantity leaves a negative value for the caller to judge.
func (c cell) readSignedQuantity() *int {
	number := c.readNumber(decimal.NewFromInt(maxQuantity))
	if number == nil {
		return nil
	}
	if !number.IsInteger() {
		c.addError(api.RowErrorCodeFractionalQuantity, "")
		return nil
	}
	return new(int(number.IntPart()))
}

func (c cell) readQuantity() *int {
	quantity := c.readSignedQuantity()
	if lo.FromPtr(quantity) < 0 {
		c.addError(api.RowErrorCodeNegativeQuantity, "")
		return nil
	}
	return quantity
}

func (c cell) readAmount(limit money.Amount) *money.Amount {
	if c.isBlankNumber() {
		return nil
	}
	decimalCount := int32(c.table.currency.DecimalCount)
	number := c.readNumber(decimal.RequireFromString(limit.String()).Truncate(decimalCount))
	if number == nil {
		return nil
	}
	if number.IsNegative() {
		c.addError(api.RowErrorCodeNegativeAmount, "")
		return nil
	}
	rounded := number.Round(decimalCount)
	amount := money.FromCents(rounded.Shift(2).IntPart())
	if !rounded.Equal(*number) {
		c.addError(api.RowErrorCodeRoundedAmount, amount.String())
	}
	return &amount
}

func truncateText(value string, maxLength int) string {
	length := 0
	for offset := range value {
		if length++; length > maxLength {
			return text.Normalize(value[:offset])
		}
	}
	return value
}
