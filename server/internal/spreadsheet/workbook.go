package spreadsheet

import (
	"archive/zip"
	"bytes"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

const (
	maxUnzippedBytes = 128 << 20
	// excelize streams worksheets and shared strings, and holds every other XML part as a tree.
	maxParsedPartBytes = 8 << 20
)

var (
	parsedPartPattern    = regexp.MustCompile(`(?i)\.(xml|rels)$`)
	streamedPartPattern  = regexp.MustCompile(`(?i)^xl/(worksheets/[^/]+|sharedStrings)\.xml$`)
	paddingFormatPattern = regexp.MustCompile(`^00+$`)
)

func readWorkbook(content []byte) ([]Sheet, error) {
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, newFormatError()
	}
	defer workbook.Close()
	if workbook.SheetCount == 0 {
		return nil, newFormatError()
	}

	var collector sheetCollector
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		err := readRows(workbook, sheetName, true, func(rowNumber int, cells []string) error {
			return collector.addRow(sheetName, rowNumber, cells)
		})
		if err != nil {
			return nil, err
		}
	}
	if hasPaddingFormat(workbook) {
		for _, sheet := range collector.sheets {
			if err := restoreLeadingZeros(workbook, sheet); err != nil {
				return nil, err
			}
		}
	}
	return collector.sheets, nil
}

// checkUnzippedSize reads only the directory. archive/zip fails on a part that outgrows its entry.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newFormatError()
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		isParsed := parsedPartPattern.MatchString(part.Name) && !streamedPartPattern.MatchString(part.Name)
		if part.UncompressedSize64 > remainingBytes || isParsed && part.UncompressedSize64 > maxParsedPartBytes {
			return apperror.New(api.ErrorCodePayloadTooLarge, "file exceeds the unzipped limit of %d MB, or of %d MB for a part other than cells",
				maxUnzippedBytes>>20, maxParsedPartBytes>>20).WithField("file.size")
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

// readRows passes stored values when isRaw is true, and otherwise values as their format shows them.
func readRows(workbook *excelize.File, sheetName string, isRaw bool, addRow func(rowNumber int, cells []string) error) error {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return newFormatError()
	}
	defer rows.Close()
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: isRaw})
		if err != nil {
			return newFormatError()
		}
		if err := addRow(rowNumber, cells); err != nil {
			return err
		}
	}
	if rows.Error() != nil {
		return newFormatError()
	}
	return nil
}

func hasPaddingFormat(workbook *excelize.File) bool {
	for styleID := 0; ; styleID++ {
		style, err := workbook.GetStyle(styleID)
		if err != nil {
			return false
		}
		if paddingFormatPattern.MatchString(lo.FromPtr(style.CustomNumFmt)) {
			return true
		}
	}
}

// restoreLeadingZeros turns the number 7 in the format "000" into the code 007 that its author sees.
// No other format is applied, because formats round amounts.
func restoreLeadingZeros(workbook *excelize.File, sheet Sheet) error {
	rowsByNumber := lo.KeyBy(sheet.Rows, func(row Row) int { return row.Number })
	return readRows(workbook, sheet.Name, false, func(rowNumber int, shownCells []string) error {
		row := rowsByNumber[rowNumber]
		for index, shownCell := range shownCells {
			if cell := row.GetCell(index); cell != "" && strings.TrimLeft(shownCell, "0") == cell {
				row.Cells[index] = shownCell
			}
		}
		return nil
	})
}
