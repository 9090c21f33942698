package exporter

import (
	"time"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/spreadsheet"
)

// columnKind decides the SQL type that a column is read as, and how its cells are written.
type columnKind int

const (
	kindText columnKind = iota
	// kindCode is text that the importer reads as a code.
	kindCode
	// kindEnum is text that labelByEnumValue translates.
	kindEnum
	kindInteger
	kindAmount
	// kindCost is an amount that needs view_cost.
	kindCost
	kindDate
	kindInstant
)

// A spreadsheet holds every number as a float64, so an amount is converted once, at output.
var layoutByKind = map[columnKind]struct {
	sqlType string
	format  spreadsheet.Format
	width   float64
}{
	kindText:    {"text", spreadsheet.FormatText, 24},
	kindCode:    {"text", spreadsheet.FormatText, 16},
	kindEnum:    {"text", spreadsheet.FormatText, 16},
	kindInteger: {"bigint", spreadsheet.FormatInteger, 14},
	kindAmount:  {"float8", spreadsheet.FormatAmount, 16},
	kindCost:    {"float8", spreadsheet.FormatAmount, 16},
	kindDate:    {"date", spreadsheet.FormatDate, 12},
	kindInstant: {"timestamptz", spreadsheet.FormatDateTime, 18},
}

type column struct {
	header label
	kind   columnKind
	// expression is constant SQL.
	expression string
}

// sheet is one query. source is its text from FROM on, and may use @business, @store, @start and
// @end (instants, the end excluded).
type sheet struct {
	name    label
	columns []column
	source  string
}

func (c column) isVisibleTo(actor authz.Actor) bool {
	return c.kind != kindCost || actor.HasPermission(api.PermissionViewCost)
}

func describeColumns(columns []column, language api.Language) []spreadsheet.Column {
	return lo.Map(columns, func(c column, _ int) spreadsheet.Column {
		return spreadsheet.Column{Header: c.header.translate(language), Format: layoutByKind[c.kind].format, Width: layoutByKind[c.kind].width}
	})
}

// toCellValue converts what the database returns for the column.
func (c column) toCellValue(value any, language api.Language, location *time.Location) any {
	switch value := value.(type) {
	case time.Time:
		return lo.Ternary(c.kind == kindInstant, value.In(location), value)
	case string:
		if value == "" {
			return nil
		}
		if c.kind == kindCode {
			return spreadsheet.EscapeCode(value)
		}
		if translation, isKnown := labelByEnumValue[value]; isKnown && c.kind == kindEnum {
			return translation.translate(language)
		}
	}
	return value
}
