package importer

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/text"
)

var (
	// A header may name a store, unit or currency: "Price [Main shop]", "Giá bán (đ)".
	qualifierPattern = regexp.MustCompile(`[(\[（【].*`)
	digitPattern     = regexp.MustCompile(`\d`)
	sizeNamePattern  = regexp.MustCompile(`(?i)^(?:size\s*)?(x{0,4}[sl]|m|[2-6]x[sl]|f|os|free ?size|one ?size|均码|` +
		`\d{1,3}(?:[.,]5)?(?:[-/]\d{1,3})?(?:[tym]|cm)?)\s*码?$`)
)

// vocabulary finds the field of a header.
type vocabulary map[string]headerMatch

// headerMatch has a lower rank for a better synonym.
type headerMatch struct {
	field api.ImportField
	rank  int
}

// newVocabulary also accepts each synonym without its accents. Accents that are present must match.
func newVocabulary(table []fieldSynonyms) vocabulary {
	matches := vocabulary{}
	for _, synonyms := range table {
		for rank, header := range strings.Split(synonyms.headers, ",") {
			match := headerMatch{field: synonyms.field, rank: rank}
			matches[getWordKey(header)] = match
			if unaccentedKey := getWordKey(text.BuildSearchText(header)); !lo.HasKey(matches, unaccentedKey) {
				matches[unaccentedKey] = match
			}
		}
	}
	return matches
}

func (v vocabulary) findMatch(header string) (headerMatch, bool) {
	if match, isFound := v[getWordKey(header)]; isFound {
		return match, true
	}
	key := getWordKey(qualifierPattern.ReplaceAllString(header, ""))
	if match, isFound := v[key]; isFound {
		return match, true
	}
	// Only the fields that repeat are numbered: "Option1 Name", but not "Price 2".
	match, isFound := v[digitPattern.ReplaceAllString(key, "")]
	return match, isFound && isRepeatable(match.field)
}

func (v vocabulary) hasField(field api.ImportField) bool {
	if field == api.ImportFieldSizeQuantity {
		field = api.ImportFieldSize
	}
	return field == api.ImportFieldIgnored || lo.SomeBy(lo.Values(v), func(match headerMatch) bool { return match.field == field })
}

// isRepeatable reports whether several columns may hold field.
func isRepeatable(field api.ImportField) bool {
	return lo.Contains([]api.ImportField{
		api.ImportFieldIgnored, api.ImportFieldOtherOption, api.ImportFieldOptionName, api.ImportFieldOptionValue,
		api.ImportFieldSizeQuantity,
	}, field)
}

// getWordKey removes case, spaces and punctuation.
func getWordKey(word string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mark) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(word))
}

// indexWords gives value to each of the comma-separated words, with and without its accents.
func indexWords[Value any](value Value, words string) map[string]Value {
	valueByKey := map[string]Value{}
	for word := range strings.SplitSeq(words, ",") {
		valueByKey[getWordKey(word)], valueByKey[getWordKey(text.BuildSearchText(word))] = value, value
	}
	return valueByKey
}

// parseSizeName returns "M" for "M" or "Size M", and false for text that does not look like a size.
func parseSizeName(value string) (string, bool) {
	match := sizeNamePattern.FindStringSubmatch(value)
	if match == nil {
		return value, false
	}
	return match[1], true
}
