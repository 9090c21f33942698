// Package productrule holds the catalogue rules that product editing and importing share.
package productrule

import (
	"github.com/samber/lo"

	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// MaxVariantCount is the limit of colours × sizes of one product.
const MaxVariantCount = 2500

// Pair is the colour and size of a variant. A product without colours or sizes has "" there.
type Pair struct {
	Color string
	Size  string
}

// GetPair returns the colour and size of variant.
func GetPair(variant model.Variant) Pair { return Pair{Color: variant.Color, Size: variant.Size} }

// GetKey returns the value by which pairs are compared.
func (p Pair) GetKey() Pair { return Pair{Color: text.FoldCase(p.Color), Size: text.FoldCase(p.Size)} }

// NormalizeOptions returns colour or size names in their stored form and in the given order.
// Blank names are dropped, and of names that differ only in case the first spelling is kept.
func NormalizeOptions(names []string) []string {
	normalizedNames := lo.Map(names, func(name string, _ int) string { return text.Normalize(name) })
	return lo.UniqBy(lo.Compact(normalizedNames), text.FoldCase)
}

// CountVariants returns the length of ListPairs without building it.
func CountVariants(colors, sizes []string) int { return max(len(colors), 1) * max(len(sizes), 1) }

// ListPairs returns the pair of every variant, by colour and then by size.
func ListPairs(colors, sizes []string) []Pair {
	pairs := make([]Pair, 0, CountVariants(colors, sizes))
	for _, color := range GetAxis(colors) {
		for _, size := range GetAxis(sizes) {
			pairs = append(pairs, Pair{Color: color, Size: size})
		}
	}
	return pairs
}

// GetAxis returns the values that variants take for a product's colours or sizes.
func GetAxis(names []string) []string {
	if len(names) == 0 {
		return []string{""}
	}
	return names
}

// NormalizeBarcode returns the stored form of barcode: nil when it is blank.
func NormalizeBarcode(barcode string) *string { return lo.EmptyableToPtr(text.Normalize(barcode)) }

// NormalizeProduct puts the code, name and category in their stored form, and derives CodeKey and
// SearchText from them. Call it before every write of those fields.
func NormalizeProduct(product *model.Product) {
	product.Code = text.Normalize(product.Code)
	product.Name = text.Normalize(product.Name)
	product.Category = text.Normalize(product.Category)
	product.CodeKey = text.FoldCase(product.Code)
	product.SearchText = text.BuildSearchText(product.Code, product.Name)
}
