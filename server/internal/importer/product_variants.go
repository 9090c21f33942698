package importer

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/productrule"
	"sizerun.app/server/internal/text"
)

// placeholderOption is the colour or size of a row that has none while other rows of its style do.
const placeholderOption = "-"

// axis is the colours, or the sizes, of a product while rows are added to it.
type axis struct {
	field api.ImportField
	names []string
	keys  map[string]bool
	// blankName is what a blank value stands for. Without acceptsBlank, it stands for nothing.
	blankName    string
	acceptsBlank bool
}

func newAxis(field api.ImportField, storedNames, listedNames []string) *axis {
	result := &axis{field: field, keys: map[string]bool{}}
	for _, name := range storedNames {
		result.addName(name)
	}
	// A placeholder beside stored names would be a second variant that holds the same stock again.
	result.acceptsBlank = len(storedNames) == 0 || result.keys[placeholderOption]
	if len(storedNames) > 0 || cmp.Or(listedNames...) != "" {
		result.blankName = placeholderOption
	}
	return result
}

func (a *axis) isNewName(name string) bool { return name != "" && !a.keys[text.FoldCase(name)] }

func (a *axis) addName(name string) {
	if a.isNewName(name) {
		a.names, a.keys[text.FoldCase(name)] = append(a.names, name), true
	}
}

func (a *axis) countWith(name string) int {
	return max(len(a.names)+lo.Ternary(a.isNewName(name), 1, 0), 1)
}

// variantSelector accepts the listed variants of one style, and extends its colours and sizes by them.
type variantSelector struct {
	table         *table
	code          string
	colors, sizes *axis
	acceptedKeys  map[productrule.Pair]bool
}

// selectVariants returns the rows of listed that can be imported, and sets the colours and sizes
// of product. Stored names keep their spelling and order.
func selectVariants(t *table, product *model.Product, listed *style) []styleRow {
	var listedColors, listedSizes []string
	for _, row := range listed.rows {
		for _, variant := range row.variants {
			listedColors, listedSizes = append(listedColors, variant.pair.Color), append(listedSizes, variant.pair.Size)
		}
	}
	selector := variantSelector{
		table: t, code: product.Code, acceptedKeys: map[productrule.Pair]bool{},
		colors: newAxis(api.ImportFieldColor, product.Colors, listedColors), sizes: newAxis(api.ImportFieldSize, product.Sizes, listedSizes),
	}
	storedSizeCount := len(product.Sizes)
	rows := lo.FilterMap(listed.rows, func(row styleRow, _ int) (styleRow, bool) { return selector.selectRow(row) })
	sortByColumn(t, selector.sizes.names[storedSizeCount:])
	product.Colors, product.Sizes = append([]string{}, selector.colors.names...), append([]string{}, selector.sizes.names...)
	return rows
}

// sortByColumn gives sizes the order of their columns, whichever cells the first row leaves blank.
func sortByColumn(t *table, sizes []string) {
	columnSizes := lo.Map(t.indexesByField[api.ImportFieldSizeQuantity], func(index, _ int) string {
		size, _ := parseSizeName(t.layout.Columns[index].Header)
		return size
	})
	slices.SortStableFunc(sizes, func(a, b string) int { return slices.Index(columnSizes, a) - slices.Index(columnSizes, b) })
}

// selectRow returns row with its accepted variants, and false when all of them are refused.
func (s variantSelector) selectRow(row styleRow) (styleRow, bool) {
	accepted := styleRow{Row: row.Row}
	var refusals []api.RowError
	for _, variant := range row.variants {
		pair, code := s.acceptPair(row.Number, variant.pair)
		if code == "" {
			accepted.variants = append(accepted.variants, listedVariant{pair, variant.quantity})
		} else {
			refusals = append(refusals, api.RowError{RowNumber: row.Number, Code: code, Value: formatPair(s.code, variant.pair)})
		}
	}
	if len(refusals) > 0 && len(accepted.variants) == 0 {
		s.table.rowErrors.skipRow(row.Number, refusals[0].Code, refusals[0].Value)
		return accepted, false
	}
	for _, refusal := range refusals {
		s.table.rowErrors.add(refusal)
	}
	return accepted, true
}

// acceptPair returns the pair to store for listed, or the code of its refusal.
func (s variantSelector) acceptPair(rowNumber int, listed productrule.Pair) (productrule.Pair, api.RowErrorCode) {
	pair := productrule.Pair{Color: cmp.Or(listed.Color, s.colors.blankName), Size: cmp.Or(listed.Size, s.sizes.blankName)}
	switch {
	case listed.Color == "" && !s.colors.acceptsBlank, listed.Size == "" && !s.sizes.acceptsBlank:
		return pair, api.RowErrorCodeUnknownVariant
	case s.acceptedKeys[pair.GetKey()]:
		return pair, api.RowErrorCodeDuplicateVariant
	case s.colors.countWith(pair.Color)*s.sizes.countWith(pair.Size) > productrule.MaxVariantCount:
		return pair, api.RowErrorCodeTooManyVariants
	}
	s.acceptedKeys[pair.GetKey()] = true
	s.colors.addName(pair.Color)
	s.sizes.addName(pair.Size)
	if pair != listed {
		s.table.rowErrors.add(api.RowError{
			RowNumber: rowNumber, Code: api.RowErrorCodeMissingOption, Value: formatPair(s.code, listed), UsedValue: new(placeholderOption),
			Field: new(lo.Ternary(pair.Color != listed.Color, s.colors.field, s.sizes.field)),
		})
	}
	return pair, ""
}

// buildVariants returns every variant of product. As in product editing, the stored variants of a
// product that had no colours or sizes become those of the first one.
func buildVariants(product model.Product, storedVariants []model.Variant) []model.Variant {
	return productrule.CompleteVariants(product, lo.Map(storedVariants, func(variant model.Variant, _ int) model.Variant {
		if !variant.Archived {
			variant.Color = cmp.Or(variant.Color, productrule.GetAxis(product.Colors)[0])
			variant.Size = cmp.Or(variant.Size, productrule.GetAxis(product.Sizes)[0])
		}
		return variant
	}))
}
