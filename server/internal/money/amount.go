// Package money provides exact amounts and the rounding rules of a currency.
package money

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"reflect"
	"regexp"

	"github.com/shopspring/decimal"
)

// Amount is an exact sum of money with at most two decimals. The zero value is 0.00.
// Compare amounts with their methods, never with ==.
type Amount struct {
	value decimal.Decimal
}

var (
	// Zero is 0.00.
	Zero = FromCents(0)
	// MaxPrice is the largest unit price or cost: the limit of numeric(12,2).
	MaxPrice = FromCents(1e12 - 1)
	// MaxTotal is the largest total or balance: the limit of numeric(16,2).
	MaxTotal = FromCents(1e16 - 1)
)

// The digit limit keeps arithmetic on untrusted input cheap.
var amountPattern = regexp.MustCompile(`^-?\d{1,24}(\.\d{1,2})?$`)

// Parse reads a decimal string such as "19.90" or "-5".
func Parse(text string) (Amount, error) {
	if !amountPattern.MatchString(text) {
		return Amount{}, fmt.Errorf("amount %.40q is not a decimal number with at most 2 decimals", text)
	}
	value, err := decimal.NewFromString(text)
	return Amount{value}, err
}

// MustParse is Parse for a constant; it panics on invalid text.
func MustParse(text string) Amount {
	amount, err := Parse(text)
	if err != nil {
		panic(err)
	}
	return amount
}

// FromCents returns centCount hundredths.
func FromCents(centCount int64) Amount { return Amount{decimal.New(centCount, -2)} }

// Sum adds up getAmount over items.
func Sum[Item any](items []Item, getAmount func(Item) Amount) Amount {
	total := Zero
	for _, item := range items {
		total = total.Add(getAmount(item))
	}
	return total
}

// Min returns the smaller of a and b.
func Min(a, b Amount) Amount { return Amount{decimal.Min(a.value, b.value)} }

// Add returns a + b.
func (a Amount) Add(b Amount) Amount { return Amount{a.value.Add(b.value)} }

// Sub returns a - b.
func (a Amount) Sub(b Amount) Amount { return Amount{a.value.Sub(b.value)} }

// Mul returns a × qty.
func (a Amount) Mul(qty int) Amount { return Amount{a.value.Mul(decimal.NewFromInt(int64(qty)))} }

// Neg returns -a.
func (a Amount) Neg() Amount { return Amount{a.value.Neg()} }

// Equal reports whether a = b.
func (a Amount) Equal(b Amount) bool { return a.value.Equal(b.value) }

// GreaterThan reports whether a > b.
func (a Amount) GreaterThan(b Amount) bool { return a.value.GreaterThan(b.value) }

// LessThan reports whether a < b.
func (a Amount) LessThan(b Amount) bool { return a.value.LessThan(b.value) }

// IsZero reports whether a = 0.
func (a Amount) IsZero() bool { return a.value.IsZero() }

// IsPositive reports whether a > 0.
func (a Amount) IsPositive() bool { return a.value.IsPositive() }

// IsNegative reports whether a < 0.
func (a Amount) IsNegative() bool { return a.value.IsNegative() }

// String returns the amount with two decimals.
func (a Amount) String() string { return a.value.StringFixed(2) }

// MarshalText makes the amount a string with two decimals in JSON.
func (a Amount) MarshalText() ([]byte, error) { return []byte(a.String()), nil }

// UnmarshalText accepts what Parse accepts. A bare JSON number is rejected.
func (a *Amount) UnmarshalText(text []byte) error {
	amount, err := Parse(string(text))
	if err != nil {
		// encoding/json adds the field's name only to this error type.
		return &json.UnmarshalTypeError{Value: fmt.Sprintf("string %.40q", text), Type: reflect.TypeFor[Amount]()}
	}
	*a = amount
	return nil
}

// Scan implements sql.Scanner.
func (a *Amount) Scan(source any) error { return a.value.Scan(source) }

// Value implements driver.Valuer.
func (a Amount) Value() (driver.Value, error) { return a.String(), nil }
