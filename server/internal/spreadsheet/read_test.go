package spreadsheet

import (
	"archive/zip"
	"bytes"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"sizerun.app/server/internal/apperror"
)

func TestReadAcceptsTextAsProgramsSaveIt(t *testing.T) {
	utf16Encoder := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder()
	for _, content := range []string{
		"code,name\n\n007,Đầm đỏ\n",
		"sep=;\r\ncode;name\r\n;\r\n007;Đầm\u00a0đỏ",
		"code|name\r\r007| \"Đầm đỏ\"\r",
		lo.Must(utf16Encoder.String("code\tname\n\n007\tĐầm đỏ\n")),
	} {
		sheets, err := Read([]byte(content))

		require.NoError(t, err)
		assert.Equal(t, []Row{{1, []string{"code", "name"}}, {3, []string{"007", "Đầm đỏ"}}}, sheets[0].Rows, "%q", content)
	}
}

func TestReadKeepsLeadingZerosThatANumberFormatShows(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{7, 19.9}))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "A1", "B1", lo.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: new("000")}))))

	sheets, err := Read(lo.Must(workbook.WriteToBuffer()).Bytes())

	require.NoError(t, err)
	assert.Equal(t, []string{"007", "19.9"}, sheets[0].Rows[0].Cells)
}

func TestReadRefusesAWorkbookByItsUnzippedSize(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	lo.Must(archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: maxUnzippedBytes + 1}))
	require.NoError(t, archive.Close())

	_, err := Read(content.Bytes())

	assert.ErrorContains(t, err, "unzipped limit of 128 MB")
}

func TestParseNumber(t *testing.T) {
	for cell, expected := range map[string]string{
		"19,90": "19.9", "$1,299.50": "1299.5", "1.299,50 €": "1299.5", "1 299,5": "1299.5", "1.250.000đ": "1250000",
		"¥１２": "12", "USD 5": "5", "(4.50)": "-4.5", "0.125": "0.125", "19.899999999999999": "19.9", "1.5E+5": "150000",
	} {
		number, err := ParseNumber(cell, NotationUnknown)

		require.NoError(t, err, cell)
		assert.Equal(t, expected, number.String(), cell)
	}
}

func TestParseNumberNeverGuesses(t *testing.T) {
	for cell, expected := range map[string]error{
		"1.500": ErrAmbiguousNumber, "1,500": ErrAmbiguousNumber,
		"1,2,3": ErrInvalidNumber, "150k": ErrInvalidNumber, "10-12": ErrInvalidNumber, "1e999999999": ErrInvalidNumber,
	} {
		_, err := ParseNumber(cell, NotationUnknown)

		assert.ErrorIs(t, err, expected, cell)
	}
}

func FuzzReadGivesStorableTextOrARefusal(f *testing.F) {
	for _, seed := range []string{"code,qty\nA,1.500\n", "sep=;\n\"a\"\"b\";(1 299,5 €)", "\xff\xfea\x00", "PK\x03\x04", "a,32\" waist\n\"b"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		sheets, err := Read(content)
		if err != nil {
			require.IsType(t, &apperror.Error{}, err)
		}
		for _, row := range lo.FlatMap(sheets, func(sheet Sheet, _ int) []Row { return sheet.Rows }) {
			for _, cell := range row.Cells {
				require.True(t, utf8.ValidString(cell))
				require.NotContains(t, cell, "\x00")
				if _, err := ParseNumber(cell, DetectNotation(cell)); err != nil {
					require.Contains(t, []error{ErrInvalidNumber, ErrAmbiguousNumber}, err)
				}
			}
		}
	})
}
