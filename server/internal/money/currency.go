package money

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
)

// Currency is an ISO 4217 currency whose minor unit has 0 or 2 decimals.
type Currency struct {
	Code         string
	DecimalCount int
}

// ParseCurrency looks up an ISO 4217 code.
func ParseCurrency(code string) (Currency, error) {
	unit, err := currency.ParseISO(code)
	if err != nil || unit == currency.XXX {
		return Currency{}, fmt.Errorf("currency %q is not an ISO 4217 code", code)
	}
	decimalCount, _ := currency.Standard.Rounding(unit)
	if decimalCount != 0 && decimalCount != 2 {
		return Currency{}, fmt.Errorf("currency %s has %d decimals; 0 or 2 are supported", unit, decimalCount)
	}
	return Currency{Code: unit.String(), DecimalCount: decimalCount}, nil
}

// IsWholeMinorUnits reports whether amount needs no more decimals than the currency has.
func (c Currency) IsWholeMinorUnits(amount Amount) bool {
	return amount.value.Shift(int32(c.DecimalCount)).IsInteger()
}

// Divide returns amount ÷ divisor, rounded half up to the minor unit. divisor must be positive.
func (c Currency) Divide(amount Amount, divisor int) Amount {
	return Amount{amount.value.DivRound(decimal.NewFromInt(int64(divisor)), int32(c.DecimalCount))}
}

// Allocate splits total in proportion to weights, by largest remainder with ties to the lower
// index. The shares sum to total. If total is positive, some weight must be positive too.
func (c Currency) Allocate(total Amount, weights []Amount) []Amount {
	shares := make([]Amount, len(weights))
	if total.IsZero() {
		return shares
	}
	weightSum := Sum(weights, func(weight Amount) Amount { return weight })
	remainders := make([]decimal.Decimal, len(weights))
	indexes := make([]int, len(weights))
	unallocated := total
	for index, weight := range weights {
		share, remainder := total.value.Mul(weight.value).QuoRem(weightSum.value, int32(c.DecimalCount))
		shares[index], remainders[index], indexes[index] = Amount{share}, remainder, index
		unallocated = unallocated.Sub(shares[index])
	}

	slices.SortStableFunc(indexes, func(a, b int) int { return remainders[b].Cmp(remainders[a]) })
	minorUnit := Amount{decimal.New(1, -int32(c.DecimalCount))}
	for _, index := range indexes {
		if unallocated.IsZero() {
			break
		}
		shares[index] = shares[index].Add(minorUnit)
		unallocated = unallocated.Sub(minorUnit)
	}
	return shares
}
