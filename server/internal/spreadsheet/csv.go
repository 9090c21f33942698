package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"sizerun.app/server/internal/apperror"
)

const (
	delimiterSampleBytes = 64 << 10
	// A spreadsheet program saves at most this many columns, empty ones included.
	maxDelimitersPerLine = 16_384
)

var (
	delimiters = []rune{',', ';', '\t', '|'}
	// Excel reads a first line such as "sep=;" as the delimiter, and does not show it as a row.
	delimiterLinePattern = regexp.MustCompile(`^"?sep=([,;\t|])"?\r?\n`)
)

func readCSV(content []byte) ([]Sheet, error) {
	content, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(content) || bytes.ContainsRune(content, 0) {
		return nil, apperror.InvalidField("file.encoding", "file is not UTF-8 text; save it as CSV UTF-8 or as XLSX")
	}
	if !bytes.ContainsRune(content, '\n') {
		content = bytes.ReplaceAll(content, []byte("\r"), []byte("\n"))
	}
	delimiter := chooseDelimiter(content)
	if match := delimiterLinePattern.FindSubmatch(content); match != nil {
		delimiter, content = rune(match[1][0]), content[len(match[0]):]
	}
	if err := checkDelimiterCount(content, delimiter); err != nil {
		return nil, err
	}
	sheets, err := parseCSV(content, delimiter, false)
	if errors.Is(err, csv.ErrBareQuote) {
		// An inch mark, as in 32" waist. Lazy quoting is not the default, as it hides an unclosed quote.
		return parseCSV(content, delimiter, true)
	}
	return sheets, err
}

// checkDelimiterCount runs before parsing, because csv.Reader allocates a whole record at once.
func checkDelimiterCount(content []byte, delimiter rune) error {
	delimiterCount := 0
	for line := range bytes.Lines(content) {
		lineDelimiterCount := bytes.Count(line, []byte{byte(delimiter)})
		if lineDelimiterCount > maxDelimitersPerLine {
			return newColumnCountError()
		}
		if delimiterCount += lineDelimiterCount; delimiterCount > maxCellCount {
			return newCellCountError()
		}
	}
	return nil
}

func newCSVReader(content []byte, delimiter rune, hasLazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, hasLazyQuotes
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// chooseDelimiter returns the delimiter that gives the largest block of equally wide records.
func chooseDelimiter(content []byte) rune {
	sample := content[:min(len(content), delimiterSampleBytes)]
	scores := lo.Map(delimiters, func(delimiter rune, _ int) int {
		// Lazy quoting and a variable width leave no error to return.
		records, _ := newCSVReader(sample, delimiter, true).ReadAll()
		score := 0
		for width, recordCount := range lo.CountValuesBy(records, func(record []string) int { return len(record) }) {
			score = max(score, (width-1)*recordCount*recordCount)
		}
		return score
	})
	_, bestIndex := lo.MaxIndex(scores)
	return delimiters[bestIndex]
}

func parseCSV(content []byte, delimiter rune, hasLazyQuotes bool) ([]Sheet, error) {
	reader := newCSVReader(content, delimiter, hasLazyQuotes)
	var collector sheetCollector
	// A line break inside a cell starts no row, whereas an empty line, which the reader skips, does.
	cellLineBreakCount := 0
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return collector.sheets, nil
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError && errors.Is(err, csv.ErrQuote) {
			rowNumber := parseError.StartLine - cellLineBreakCount
			return nil, apperror.InvalidField(fmt.Sprintf("file.rows[%d]", rowNumber), "row %d has an unmatched quotation mark", rowNumber)
		}
		if err != nil {
			return nil, err
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - cellLineBreakCount
		for _, cell := range record {
			cellLineBreakCount += strings.Count(cell, "\n")
		}
		if err := collector.addRow("", rowNumber, record); err != nil {
			return nil, err
		}
	}
}
