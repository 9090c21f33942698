package money_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/internal/money"
)

var (
	usd = money.Currency{Code: "USD", DecimalCount: 2}
	vnd = money.Currency{Code: "VND", DecimalCount: 0}
)

func allocateAsText(currency money.Currency, total string, weights ...string) string {
	amounts := make([]money.Amount, len(weights))
	for index, weight := range weights {
		amounts[index] = money.MustParse(weight)
	}
	return fmt.Sprint(currency.Allocate(money.MustParse(total), amounts))
}

func TestAllocateGivesLeftoverToLargestRemainder(t *testing.T) {
	assert.Equal(t, "[0.33 0.67]", allocateAsText(usd, "1", "10", "20"))
}

func TestAllocateBreaksTiesByLowerIndex(t *testing.T) {
	assert.Equal(t, "[0.34 0.33 0.33]", allocateAsText(usd, "1", "5", "5", "5"))
}

func TestAllocateUsesWholeUnitsWhenCurrencyHasNoDecimals(t *testing.T) {
	assert.Equal(t, "[334.00 333.00 333.00]", allocateAsText(vnd, "1000", "5000", "5000", "5000"))
}

func TestDivideRoundsHalfUp(t *testing.T) {
	assert.Equal(t, "0.13", usd.Divide(money.MustParse("0.25"), 2).String())
	assert.Equal(t, "3.00", vnd.Divide(money.MustParse("5"), 2).String())
}

func TestUnmarshalRejectsInexactForms(t *testing.T) {
	for _, input := range []string{`19.9`, `"1e3"`, `"1.234"`, `"1,5"`, `""`, `" 1"`} {
		assert.Error(t, json.Unmarshal([]byte(input), new(money.Amount)), input)
	}
}

func TestParseCurrencyRejectsThreeDecimals(t *testing.T) {
	_, err := money.ParseCurrency("KWD")
	assert.ErrorContains(t, err, "3 decimals")
}

func FuzzParseRoundTrips(f *testing.F) {
	for _, seed := range []string{"0", "19.90", "-5.5", "1e999999999", "99999999999999.99", "١٢"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		amount, err := money.Parse(input)
		if err != nil {
			return
		}
		reparsed, err := money.Parse(amount.String())
		require.NoError(t, err)
		assert.True(t, amount.Equal(reparsed))
	})
}

func FuzzAllocateSumsToTotal(f *testing.F) {
	f.Add(uint32(2000), uint32(12000), uint32(8000), uint32(1))
	f.Add(uint32(1), uint32(0), uint32(0), uint32(7))
	f.Fuzz(func(t *testing.T, totalCents, first, second, third uint32) {
		total := money.FromCents(int64(totalCents))
		shares := usd.Allocate(total, []money.Amount{
			money.FromCents(int64(first)), money.FromCents(int64(second)), money.FromCents(int64(third) + 1),
		})
		assert.Equal(t, total.String(), shares[0].Add(shares[1]).Add(shares[2]).String())
	})
}
