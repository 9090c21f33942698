package importer

import (
	"maps"
	"slices"
	"strconv"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/text"
)

// detectFields returns the field of each header.
func detectFields(headers []string, words vocabulary) []api.ImportField {
	fields := slices.Repeat([]api.ImportField{api.ImportFieldIgnored}, len(headers))
	rankByField := map[api.ImportField]int{}
	for index, header := range headers {
		match, isFound := words.findMatch(header)
		if !isFound {
			continue
		}
		if bestRank, isTaken := rankByField[match.field]; isRepeatable(match.field) || !isTaken || match.rank < bestRank {
			assignField(fields, index, match.field)
			rankByField[match.field] = match.rank
		}
	}

	// One header such as "M" or "30" can be anything; two or more are sizes.
	sizeIndexes := lo.Filter(lo.Range(len(headers)), func(index, _ int) bool {
		_, isSize := parseSizeName(headers[index])
		return isSize
	})
	if len(sizeIndexes) > 1 && len(rankByField) > 0 && words.hasField(api.ImportFieldSize) && !lo.HasKey(rankByField, api.ImportFieldSize) {
		for _, index := range sizeIndexes {
			fields[index] = api.ImportFieldSizeQuantity
		}
	}
	return fields
}

// assignField takes field from any other column, unless several columns may hold it.
func assignField(fields []api.ImportField, index int, field api.ImportField) {
	if !isRepeatable(field) {
		ignoreField(fields, field)
	}
	fields[index] = field
}

func ignoreField(fields []api.ImportField, field api.ImportField) {
	if index := slices.Index(fields, field); index >= 0 {
		fields[index] = api.ImportFieldIgnored
	}
}

// applyColumnMapping changes fields as the request says.
func applyColumnMapping(fields []api.ImportField, headers []string, words vocabulary, mapping map[string]api.ImportField) error {
	for _, columnKey := range slices.Sorted(maps.Keys(mapping)) {
		field := mapping[columnKey]
		index, err := strconv.Atoi(columnKey)
		if err != nil {
			index = slices.IndexFunc(headers, func(header string) bool { return text.FoldCase(header) == text.FoldCase(columnKey) })
		}
		switch {
		case index < 0 || index >= len(headers):
			return apperror.InvalidField("column_mapping", "column_mapping names column %.40q, which the file lacks", columnKey)
		case !words.hasField(field):
			return apperror.InvalidField("column_mapping", "column_mapping names field %.40q, which this import lacks", field)
		case !isRepeatable(field) && lo.Count(lo.Values(mapping), field) > 1:
			return apperror.InvalidField("column_mapping", "column_mapping gives field %s to more than one column", field)
		}
		assignField(fields, index, field)
	}
	// Beside sizes as columns, a row is several variants: its quantity is their total, and it has no one size or barcode.
	if slices.Contains(fields, api.ImportFieldSizeQuantity) {
		ignoreField(fields, api.ImportFieldQuantity)
		ignoreField(fields, api.ImportFieldSize)
		ignoreField(fields, api.ImportFieldBarcode)
	}
	return nil
}
