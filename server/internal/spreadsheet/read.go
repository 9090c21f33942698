// Package spreadsheet reads CSV and XLSX files within fixed limits, and writes XLSX files.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/text"
)

const (
	// MaxFileBytes is the limit of an uploaded file.
	MaxFileBytes = 20 << 20
	// MaxRowCount is the limit of rows below the header.
	MaxRowCount = 100_000
	// MaxHeaderRowCount is the limit of rows down to and including the header.
	MaxHeaderRowCount = 30

	maxColumnCount = 200
	maxCellCount   = 6_000_000
)

var (
	zipSignature = []byte("PK\x03\x04")
	// An .xls file and an .xlsx file with a password both start with this.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// Sheet holds the rows that are not empty. Name is "" for a CSV file.
type Sheet struct {
	Name string
	Rows []Row
}

// IsCSV reports whether the sheet came from a text file.
func (s Sheet) IsCSV() bool { return s.Name == "" }

// Row holds trimmed NFC text. Number counts from 1 and includes empty rows.
type Row struct {
	Number int
	Cells  []string
}

// GetCell returns "" for an index outside the row.
func (r Row) GetCell(index int) string {
	if index < 0 || index >= len(r.Cells) {
		return ""
	}
	return r.Cells[index]
}

// Read returns the visible sheets of content that have rows. The content decides the format, since
// devices report file names and types unreliably.
func Read(content []byte) ([]Sheet, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, newFormatError()
	default:
		return readCSV(content)
	}
}

// sheetCollector enforces the limits over all sheets of a file while they are read.
type sheetCollector struct {
	sheets    []Sheet
	rowCount  int
	cellCount int
}

func (c *sheetCollector) addRow(sheetName string, rowNumber int, cells []string) error {
	for index, cell := range cells {
		cells[index] = cleanCell(cell)
	}
	if len(cells) > maxColumnCount && hasText(cells[maxColumnCount:]) {
		return newColumnCountError()
	}
	if c.cellCount += len(cells); c.cellCount > maxCellCount {
		return newCellCountError()
	}
	if !hasText(cells) {
		return nil
	}
	if c.rowCount++; c.rowCount > MaxRowCount+MaxHeaderRowCount {
		return NewRowCountError()
	}
	if len(c.sheets) == 0 || c.sheets[len(c.sheets)-1].Name != sheetName {
		c.sheets = append(c.sheets, Sheet{Name: sheetName})
	}
	sheet := &c.sheets[len(c.sheets)-1]
	sheet.Rows = append(sheet.Rows, Row{Number: rowNumber, Cells: cells[:min(len(cells), maxColumnCount)]})
	return nil
}

// hasText reports whether any of cells is not blank.
func hasText(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}

// PostgreSQL cannot store U+0000, and a no-break space would make two equal-looking names differ.
var characterReplacer = strings.NewReplacer("\x00", "", "\u00a0", " ")

func cleanCell(cell string) string {
	return text.Normalize(strings.TrimFunc(characterReplacer.Replace(cell), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf)
	}))
}

// NewRowCountError refuses a file with more than MaxRowCount rows.
func NewRowCountError() error {
	return apperror.InvalidField("file.row_count", "file exceeds the limit of %d rows", MaxRowCount)
}

func newColumnCountError() error {
	return apperror.InvalidField("file.column_count", "file exceeds the limit of %d columns", maxColumnCount)
}

func newCellCountError() error {
	return apperror.New(api.ErrorCodePayloadTooLarge, "file exceeds the limit of %d cells", maxCellCount).WithField("file.size")
}

func newFormatError() error {
	return apperror.InvalidField("file.format", "file is damaged, has a password or has another format; save it as XLSX or CSV")
}
