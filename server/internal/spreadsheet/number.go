package spreadsheet

import (
	"errors"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/unicode/norm"
)

// The errors of ParseNumber.
var (
	ErrInvalidNumber   = errors.New("not a number")
	ErrAmbiguousNumber = errors.New("the separator may mark thousands or decimals")
)

// Notation tells how a number such as 1.500, which has two readings, is meant.
type Notation int

// NotationWhole is for values that have no decimals, where either separator marks thousands.
const (
	NotationUnknown Notation = iota
	NotationDecimalPoint
	NotationDecimalComma
	NotationWhole
)

const (
	maxNumberBytes = 64
	// Rounding to this removes binary noise, such as 19.899999999999999 for 19.9.
	significantDecimalCount = 8
)

var (
	integerPattern   = regexp.MustCompile(`^\d+$`)
	exponentPattern  = regexp.MustCompile(`^-?\d(\.\d+)?[eE][+-]?\d{1,2}$`)
	partsPattern     = regexp.MustCompile(`^([^\d.,]*|\pL+\.)([\d.,' ]*\d)([^\d,]*)$`)
	ambiguousPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	symbolPattern    = regexp.MustCompile(`(?i)^([a-z]{0,2}\p{Sc}|đ|d|vnđ|元|块|円|rmb|rm|rp|rs|kr|zł|บาท|pcs?|件|cái)?\.?$`)
	signRemover      = strings.NewReplacer("-", "", "+", "", "(", "", ")", "", " ", "", "'", "")
	variantReplacer  = strings.NewReplacer("−", "-", "–", "-", "’", "'")
	groupRemover     = strings.NewReplacer(",", "", ".", "", " ", "", "'", "")

	// Groups of two digits are the Indian style, as in 1,50,000.
	decimalPointPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d+))?$`)
	decimalCommaPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?$`)
)

// ParseNumber reads cell with either decimal separator, thousands separators and a currency sign.
// notation is consulted only for a cell that has two readings.
func ParseNumber(cell string, notation Notation) (decimal.Decimal, error) {
	if len(cell) > maxNumberBytes {
		return decimal.Zero, ErrInvalidNumber
	}
	if integerPattern.MatchString(cell) || exponentPattern.MatchString(cell) {
		number, err := decimal.NewFromString(cell)
		return number.Round(significantDecimalCount), err
	}
	digits, sign := splitNumber(cell)
	if !ambiguousPattern.MatchString(digits) {
		notation = NotationUnknown
	} else if notation == NotationUnknown {
		return decimal.Zero, ErrAmbiguousNumber
	} else if notation == NotationWhole {
		digits = groupRemover.Replace(digits)
	}
	match := decimalPointPattern.FindStringSubmatch(digits)
	if match == nil || notation == NotationDecimalComma {
		match = decimalCommaPattern.FindStringSubmatch(digits)
	}
	if match == nil || digits == "" {
		return decimal.Zero, ErrInvalidNumber
	}
	number, err := decimal.NewFromString(sign + "0" + groupRemover.Replace(match[1]) + "." + match[2] + "0")
	return number.Round(significantDecimalCount), err
}

// DetectNotation returns the notation that cell proves, if it has separators and only one reading.
func DetectNotation(cell string) Notation {
	if len(cell) > maxNumberBytes || !strings.ContainsAny(cell, ".,") {
		return NotationUnknown
	}
	digits, _ := splitNumber(cell)
	switch fitsPoint, fitsComma := decimalPointPattern.MatchString(digits), decimalCommaPattern.MatchString(digits); {
	case fitsPoint == fitsComma:
		return NotationUnknown
	case fitsPoint:
		return NotationDecimalPoint
	default:
		return NotationDecimalComma
	}
}

// splitNumber returns the digits with their separators, and "-" or "". digits is "" when anything
// but a sign, a currency or a unit surrounds them.
func splitNumber(cell string) (digits, sign string) {
	match := partsPattern.FindStringSubmatch(variantReplacer.Replace(norm.NFKC.String(UnescapeCode(cell))))
	if match == nil || !isCurrencyOrUnit(match[1]) || !isCurrencyOrUnit(match[3]) {
		return "", ""
	}
	// Accountants write a negative amount in parentheses.
	if strings.ContainsAny(match[1]+match[3], "-(") {
		sign = "-"
	}
	return strings.TrimSpace(match[2]), sign
}

func isCurrencyOrUnit(affix string) bool {
	symbol := signRemover.Replace(affix)
	if symbolPattern.MatchString(symbol) {
		return true
	}
	_, err := currency.ParseISO(symbol)
	return err == nil
}
