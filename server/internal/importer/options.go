package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/productrule"
	"sizerun.app/server/internal/spreadsheet"
)

const (
	optionJoiner = " / "
	// Online shops give this option value to a product without options.
	defaultOptionValue = "Default Title"
)

var (
	strongSeparatorPattern = regexp.MustCompile(`[|;；\n]`)
	weakSeparatorPattern   = regexp.MustCompile(`[,，/]`)
	nameSeparatorPattern   = regexp.MustCompile(`[:：=]`)
)

// option is one value of a variant. field is color, size or other_option.
type option struct {
	field api.ImportField
	name  string
	value string
}

func newOption(name, value string) option {
	match, _ := productVocabulary.findMatch(name)
	if match.field != api.ImportFieldColor && match.field != api.ImportFieldSize {
		match.field = api.ImportFieldOtherOption
	}
	return option{field: match.field, name: getWordKey(name), value: strings.TrimSpace(value)}
}

// readPair combines the options of row, in whichever columns they are, into a colour and a size.
// Options other than those two follow the colour. firstRow is the style's first, which may be the
// only one that names the options.
func readPair(t *table, row, firstRow spreadsheet.Row) productrule.Pair {
	colorCell, sizeCell := t.getCell(row, api.ImportFieldColor), t.getCell(row, api.ImportFieldSize)
	options := []option{{field: api.ImportFieldColor, value: colorCell.text}, {field: api.ImportFieldSize, value: sizeCell.readCode()}}
	for _, other := range t.listCells(row, api.ImportFieldOtherOption) {
		options = append(options, option{field: api.ImportFieldOtherOption, value: other.text})
	}
	for position, valueCell := range t.listCells(row, api.ImportFieldOptionValue) {
		if valueCell.text != "" && valueCell.text != defaultOptionValue {
			nameIndex := lo.NthOr(t.indexesByField[api.ImportFieldOptionName], position, -1)
			options = append(options, newOption(cmp.Or(row.GetCell(nameIndex), firstRow.GetCell(nameIndex)), valueCell.readCode()))
		}
	}
	options = append(options, parsePackedOptions(t.getCell(row, api.ImportFieldOptions).text)...)
	// A till may list the same options in another order on the next row.
	slices.SortStableFunc(options, func(a, b option) int { return cmp.Compare(a.name, b.name) })

	return productrule.Pair{
		Color: colorCell.withText(joinValues(options, api.ImportFieldColor, api.ImportFieldOtherOption)).readKey(maxOptionLength),
		Size:  sizeCell.withText(joinValues(options, api.ImportFieldSize)).readKey(maxOptionLength),
	}
}

func joinValues(options []option, fields ...api.ImportField) string {
	var values []string
	for _, field := range fields {
		for _, option := range options {
			if option.field == field && option.value != "" {
				values = append(values, option.value)
			}
		}
	}
	return strings.Join(values, optionJoiner)
}

// parsePackedOptions reads "Colour:Red|Size:M", and "Red / M", where the look of a value tells a size.
func parsePackedOptions(packed string) []option {
	if packed == "" {
		return nil
	}
	var options []option
	for _, group := range strongSeparatorPattern.Split(packed, -1) {
		parts := []string{group}
		if len(nameSeparatorPattern.FindAllString(group, 2)) != 1 {
			parts = weakSeparatorPattern.Split(group, -1)
		}
		for _, part := range parts {
			if nameAndValue := nameSeparatorPattern.Split(part, 2); len(nameAndValue) == 2 {
				options = append(options, newOption(nameAndValue[0], nameAndValue[1]))
				continue
			}
			value, isSize := parseSizeName(strings.TrimSpace(part))
			options = append(options, option{field: lo.Ternary(isSize, api.ImportFieldSize, api.ImportFieldColor), value: value})
		}
	}
	return options
}
