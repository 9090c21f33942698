// Package exporter writes a shop's data, and the templates for importing it, as XLSX.
package exporter

import (
	"fmt"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/spreadsheet"
)

// export writes the sheets of one request.
type export struct {
	writer    *spreadsheet.Writer
	actor     authz.Actor
	store     authz.Store
	language  api.Language
	arguments map[string]any
}

// ExportData adds the sheets of params.Kind to writer. Rows pass through one at a time, and all
// sheets are read from one snapshot.
func ExportData(db *gorm.DB, actor authz.Actor, params api.ExportDataParams, writer *spreadsheet.Writer) error {
	if err := authz.CheckOptionalDateRange(params.StartDate, params.EndDate); err != nil {
		return err
	}
	store, err := actor.GetStore(params.Store)
	if err != nil {
		return err
	}
	arguments := map[string]any{"business": actor.BusinessID, "store": store.ID, "start": "-infinity", "end": "infinity"}
	if params.StartDate != nil {
		arguments["start"] = store.GetDayStart(params.StartDate.Time)
	}
	if params.EndDate != nil {
		arguments["end"] = store.GetDayEnd(params.EndDate.Time)
	}

	current := export{writer: writer, actor: actor, store: store, language: lo.FromPtr(params.Language), arguments: arguments}
	_, err = database.ReadSnapshot(db, func(tx *gorm.DB) (struct{}, error) {
		for _, sheet := range sheetsByKind[params.Kind] {
			if err := current.writeSheet(tx, sheet); err != nil {
				return struct{}{}, fmt.Errorf("export %s: %w", sheet.name.english, err)
			}
		}
		return struct{}{}, nil
	})
	return err
}

func (e export) writeSheet(tx *gorm.DB, sheet sheet) error {
	columns := lo.Filter(sheet.columns, func(c column, _ int) bool { return c.isVisibleTo(e.actor) })
	if err := e.writer.AddSheet(sheet.name.translate(e.language), describeColumns(columns, e.language)); err != nil {
		return err
	}
	expressions := lo.Map(columns, func(c column, index int) string {
		return fmt.Sprintf("CAST(%s AS %s) AS column_%d", c.expression, layoutByKind[c.kind].sqlType, index)
	})
	rows, err := tx.Raw("SELECT "+strings.Join(expressions, ", ")+" "+sheet.source, e.arguments).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	values := make([]any, len(columns))
	destinations := lo.Times(len(columns), func(index int) any { return &values[index] })
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		cells := lo.Map(columns, func(c column, index int) any { return c.toCellValue(values[index], e.language, e.store.Location) })
		if err := e.writer.AddRow(cells); err != nil {
			return err
		}
	}
	return rows.Err()
}
