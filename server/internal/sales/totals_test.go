package sales

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
)

func TestTotalsMatchTheCasesSharedWithTheApp(t *testing.T) {
	var testCases []struct {
		Name         string
		DecimalCount int `json:"decimal_count"`
		Lines        []api.OrderLineRequest
		Discount     money.Amount
		Expected     json.RawMessage
	}
	content, err := os.ReadFile("../../../testdata/order_totals.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &testCases))

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			totals, err := calculateTotals(money.Currency{DecimalCount: testCase.DecimalCount}, testCase.Lines, testCase.Discount)

			require.NoError(t, err)
			actual := map[string]any{"subtotal": totals.Subtotal, "total": totals.Total, "line_discounts": totals.LineDiscounts}
			assert.JSONEq(t, string(testCase.Expected), string(lo.Must(json.Marshal(actual))))
		})
	}
}
