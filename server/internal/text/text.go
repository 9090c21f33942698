// Package text normalizes what users type, for storage, comparison and search.
package text

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Normalize trims value and converts it to NFC, the form in which text is stored.
func Normalize(value string) string {
	return norm.NFC.String(strings.TrimSpace(value))
}

// FoldCase returns the key by which codes, colours and sizes are compared.
func FoldCase(value string) string {
	return strings.ToLower(Normalize(value))
}

// BuildSearchText joins values and removes case and accents. The app does the same; both are
// tested against testdata/search.json.
func BuildSearchText(values ...string) string {
	decomposed := strings.ToLower(norm.NFKD.String(strings.Join(values, " ")))
	unaccented := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(combiningAccents, character):
			return -1
		case character == 'đ':
			return 'd'
		default:
			return character
		}
	}, decomposed)
	return strings.Join(strings.Fields(unaccented), " ")
}

// combiningAccents excludes the marks of scripts such as Thai, where a mark changes the word.
var combiningAccents = &unicode.RangeTable{R16: []unicode.Range16{{Lo: 0x0300, Hi: 0x036f, Stride: 1}}}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns the LIKE pattern that finds search within a search_text column.
func BuildSearchPattern(search string) string {
	return "%" + likeEscaper.Replace(BuildSearchText(search)) + "%"
}

var nonDigitPattern = regexp.MustCompile(`\D`)

// ExtractDigits returns the digits of a phone number, without its spaces and punctuation.
func ExtractDigits(phone string) string { return nonDigitPattern.ReplaceAllString(phone, "") }
