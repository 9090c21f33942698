package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Difference is a stored figure that disagrees with the rows that explain it.
type Difference struct {
	CheckName  string
	RecordKey  string
	Stored     string
	Recomputed string
}

func (d Difference) String() string {
	return fmt.Sprintf("%s %s: stored %s, recomputed %s", d.CheckName, d.RecordKey, d.Stored, d.Recomputed)
}

// verificationCheck selects record_key, stored and recomputed for the business @business. Each is
// one statement and so reads one snapshot, which makes it safe to run while the shop trades.
type verificationCheck struct{ name, query string }

var verificationChecks = []verificationCheck{
	{"stock level", `
		SELECT concat(store_id, '/', variant_id) AS record_key, sum(qty) AS stored, sum(delta) AS recomputed
		FROM (SELECT store_id, variant_id, qty, 0 AS delta FROM stock_levels
			UNION ALL SELECT store_id, variant_id, 0, delta FROM stock_moves) AS stock
		WHERE store_id IN (SELECT id FROM stores WHERE business_id = @business)
		GROUP BY store_id, variant_id`},
	{"cash balance", `
		SELECT concat(store_id, '/', method) AS record_key, sum(balance) AS stored, sum(amount) AS recomputed
		FROM (SELECT store_id, method, balance, 0 AS amount FROM cash_balances
			UNION ALL SELECT store_id, method, 0, amount FROM cash_entries) AS cash
		WHERE store_id IN (SELECT id FROM stores WHERE business_id = @business)
		GROUP BY store_id, method`},
	{"customer balance", `
		SELECT id AS record_key, balance AS stored,
			(SELECT coalesce(sum(amount), 0) FROM customer_entries WHERE customer_id = customers.id) AS recomputed
		FROM customers WHERE business_id = @business`},
}

// Verify recomputes every balance of a business from its ledger and returns the differences.
func Verify(db *gorm.DB, businessID uuid.UUID) ([]Difference, error) {
	var differences []Difference
	for _, check := range verificationChecks {
		var rows []Difference
		err := db.Raw(`SELECT record_key::text, stored::text, recomputed::text FROM (`+check.query+`) AS figure
			WHERE stored <> recomputed`, map[string]any{"business": businessID}).Scan(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("verify %s: %w", check.name, err)
		}
		for _, row := range rows {
			row.CheckName = check.name
			differences = append(differences, row)
		}
	}
	return differences, nil
}
