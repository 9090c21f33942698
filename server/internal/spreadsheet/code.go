package spreadsheet

import (
	"regexp"
	"strings"
)

var (
	textFormulaPattern = regexp.MustCompile(`^="(.*)"$`)
	scientificPattern  = regexp.MustCompile(`^\d([.,]\d+[eE]\+?|[eE]\+)\d+$`)
)

// UnescapeCode removes what people and tills put around a code to keep its leading zeros: one
// apostrophe, or ="…".
func UnescapeCode(cell string) string {
	if match := textFormulaPattern.FindStringSubmatch(cell); match != nil {
		return strings.TrimSpace(match[1])
	}
	return strings.TrimSpace(strings.TrimPrefix(cell, "'"))
}

// EscapeCode returns the cell from which UnescapeCode gives code.
func EscapeCode(code string) string {
	if UnescapeCode(code) != code {
		return "'" + code
	}
	return code
}

// IsScientificNotation reports whether a spreadsheet program has shortened code to a form such as
// 8.93E+12, which has lost digits.
func IsScientificNotation(code string) bool { return scientificPattern.MatchString(code) }
