package importer

import (
	"cmp"
	"maps"
	"slices"

	"github.com/samber/lo"

	"sizerun.app/server/api"
)

const maxListedErrorsPerCode = 1000

// rowErrorList counts every row error, and keeps a bounded number of each code.
type rowErrorList struct {
	items             []api.RowError
	countByCode       map[api.RowErrorCode]int
	skippedRowNumbers map[int]bool
}

func newRowErrorList() *rowErrorList {
	return &rowErrorList{items: []api.RowError{}, countByCode: map[api.RowErrorCode]int{}, skippedRowNumbers: map[int]bool{}}
}

func (l *rowErrorList) add(rowError api.RowError) {
	if l.countByCode[rowError.Code]++; l.countByCode[rowError.Code] <= maxListedErrorsPerCode {
		rowError.Value = truncateText(rowError.Value, maxQuotedLength)
		l.items = append(l.items, rowError)
	}
}

// skipRow lists a row of which nothing is imported.
func (l *rowErrorList) skipRow(rowNumber int, code api.RowErrorCode, value string) {
	l.skippedRowNumbers[rowNumber] = true
	l.add(api.RowError{RowNumber: rowNumber, Code: code, Value: value, IsSkipped: true})
}

func (l *rowErrorList) listByRow() []api.RowError {
	slices.SortStableFunc(l.items, func(a, b api.RowError) int { return cmp.Compare(a.RowNumber, b.RowNumber) })
	return l.items
}

func (l *rowErrorList) listCounts() []api.RowErrorCount {
	return lo.Map(slices.Sorted(maps.Keys(l.countByCode)), func(code api.RowErrorCode, _ int) api.RowErrorCount {
		return api.RowErrorCount{Code: code, Count: l.countByCode[code]}
	})
}
