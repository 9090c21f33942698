package exporter

import (
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/spreadsheet"
)

// template has the leading columns of an export. An example value may be a label.
type template struct {
	name        label
	columns     []column
	exampleRows [][]any
}

var (
	exampleName     = label{"Pocket tee", "口袋T恤", "Áo thun có túi"}
	exampleCategory = label{"Tops", "上衣", "Áo"}
	exampleBlack    = label{"Black", "黑色", "Đen"}
	exampleWhite    = label{"White", "白色", "Trắng"}
)

var templateByKind = map[api.GetImportTemplateParamsKind]template{
	api.GetImportTemplateParamsKindProducts: {
		name: productSheet.name, columns: productSheet.columns[:10],
		exampleRows: [][]any{
			{"TS-101", exampleName, exampleCategory, exampleBlack, "M", "2000000000015", 80, 50, 30, 12},
			{"TS-101", exampleName, exampleCategory, exampleBlack, "L", "2000000000022", 80, 50, 30, 8},
			{"TS-101", exampleName, exampleCategory, exampleWhite, "M", nil, 80, 50, 30, 5},
		},
	},
	api.GetImportTemplateParamsKindCustomers: {
		name: customerSheet.name, columns: append(customerSheet.columns[:3:3], column{header: labelOpeningBalance, kind: kindAmount}),
		exampleRows: [][]any{
			{label{"Corner Boutique", "街角服装店", "Shop Góc Phố"}, "0900 000 001", labelByEnumValue["wholesale"], 1200},
			{label{"Ana Rivera", "王芳", "Chị Lan"}, "0900 000 002", labelByEnumValue["retail"], 0},
		},
	},
}

// WriteTemplate adds an empty sheet to fill in, and an example. The importer reads the first of two
// sheets with equal headers, so the example is never imported.
func WriteTemplate(actor authz.Actor, params api.GetImportTemplateParams, writer *spreadsheet.Writer) error {
	template, language := templateByKind[params.Kind], lo.FromPtr(params.Language)
	columns := describeColumns(lo.Filter(template.columns, func(c column, _ int) bool { return c.isVisibleTo(actor) }), language)
	for _, name := range []label{template.name, labelExampleSheet} {
		if err := writer.AddSheet(name.translate(language), columns); err != nil {
			return err
		}
	}
	for _, row := range template.exampleRows {
		cells := lo.FilterMap(row, func(value any, index int) (any, bool) {
			if text, isLabel := value.(label); isLabel {
				value = text.translate(language)
			}
			return value, template.columns[index].isVisibleTo(actor)
		})
		if err := writer.AddRow(cells); err != nil {
			return err
		}
	}
	return nil
}
