package spreadsheet

import (
	"fmt"
	"io"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"sizerun.app/server/internal/money"
)

// ContentType is the media type of an XLSX file.
const ContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// Format is the kind of value in a column.
type Format int

// FormatText also keeps what is typed into the column later as text, leading zeros included.
const (
	FormatText Format = iota
	FormatInteger
	FormatAmount
	FormatDate
	FormatDateTime
)

// Column describes one column of a written sheet. Width is in characters.
type Column struct {
	Header string
	Format Format
	Width  float64
}

// Writer builds an XLSX file row by row, on disk once it is large. A string is always stored as
// text, so it never becomes a formula.
type Writer struct {
	workbook      *excelize.File
	styleIDs      map[Format]int
	headerStyleID int

	stream    *excelize.StreamWriter
	sheetName string
	columns   []Column
	partCount int
	rowCount  int
}

// NewWriter returns a writer that shows amounts with the decimals of currency. The caller closes it.
func NewWriter(currency money.Currency) (*Writer, error) {
	writer := &Writer{workbook: excelize.NewFile(), styleIDs: map[Format]int{}}
	numberFormats := []string{
		FormatText: "@", FormatInteger: "0", FormatDate: "yyyy-mm-dd", FormatDateTime: "yyyy-mm-dd hh:mm",
		FormatAmount: lo.Ternary(currency.DecimalCount == 0, "#,##0", "#,##0.00"),
	}
	var err error
	for format, numberFormat := range numberFormats {
		if writer.styleIDs[Format(format)], err = writer.workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat}); err != nil {
			return nil, err
		}
	}
	writer.headerStyleID, err = writer.workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	return writer, err
}

// AddSheet starts a sheet with a header row.
func (w *Writer) AddSheet(name string, columns []Column) error {
	w.sheetName, w.columns, w.partCount = name, columns, 1
	return w.startSheet(name)
}

// AddRow appends one value for each column; nil leaves a cell empty. A full sheet continues on a new one.
func (w *Writer) AddRow(values []any) error {
	if w.rowCount == excelize.TotalRows {
		w.partCount++
		if err := w.startSheet(fmt.Sprintf("%s %d", w.sheetName, w.partCount)); err != nil {
			return err
		}
	}
	return w.writeRow(lo.Map(values, func(value any, index int) any {
		if value == nil {
			return nil
		}
		return excelize.Cell{StyleID: w.styleIDs[w.columns[index].Format], Value: value}
	}))
}

// Finish completes the last sheet. Call it once, before WriteTo.
func (w *Writer) Finish() error { return w.stream.Flush() }

// WriteTo implements io.WriterTo.
func (w *Writer) WriteTo(destination io.Writer) (int64, error) {
	return w.workbook.WriteTo(destination)
}

// Close removes the writer's temporary files.
func (w *Writer) Close() error { return w.workbook.Close() }

func (w *Writer) startSheet(name string) error {
	err := w.createSheet(name)
	if err != nil {
		return err
	}
	if w.stream, err = w.workbook.NewStreamWriter(name); err != nil {
		return err
	}
	for index, column := range w.columns {
		if err := w.stream.SetColStyle(index+1, index+1, w.styleIDs[column.Format]); err != nil {
			return err
		}
		if err := w.stream.SetColWidth(index+1, index+1, column.Width); err != nil {
			return err
		}
	}
	if err := w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	w.rowCount = 0
	return w.writeRow(lo.Map(w.columns, func(column Column, _ int) any {
		return excelize.Cell{StyleID: w.headerStyleID, Value: column.Header}
	}))
}

func (w *Writer) createSheet(name string) error {
	if w.stream == nil {
		// A new workbook already has one sheet.
		return w.workbook.SetSheetName(w.workbook.GetSheetName(0), name)
	}
	if err := w.stream.Flush(); err != nil {
		return err
	}
	_, err := w.workbook.NewSheet(name)
	return err
}

func (w *Writer) writeRow(cells []any) error {
	w.rowCount++
	return w.stream.SetRow(fmt.Sprintf("A%d", w.rowCount), cells)
}
