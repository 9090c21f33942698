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
	{"customer debts", `
		SELECT id AS record_key, balance AS stored, opening_balance - opening_balance_paid +
			(SELECT coalesce(sum(total - paid), 0) FROM sales_orders WHERE customer_id = customers.id AND status = 'open') AS recomputed
		FROM customers WHERE business_id = @business`},
	{"opening balance paid", `
		SELECT id AS record_key, opening_balance_paid AS stored,
			(SELECT coalesce(sum(payment_allocations.amount), 0) FROM payments JOIN payment_allocations ON payment_id = payments.id
				WHERE customer_id = customers.id AND payment_allocations.order_id IS NULL) AS recomputed
		FROM customers WHERE business_id = @business`},
	{"order total", `
		SELECT id AS record_key, total AS stored,
			(SELECT coalesce(sum(amount), 0) FROM order_lines WHERE order_id = sales_orders.id) AS recomputed
		FROM sales_orders WHERE business_id = @business`},
	{"order paid", `
		SELECT id AS record_key, paid AS stored,
			(SELECT coalesce(sum(amount), 0) FROM payment_allocations WHERE order_id = sales_orders.id) AS recomputed
		FROM sales_orders WHERE business_id = @business`},
	{"store payments", `
		SELECT id AS record_key,
			(SELECT coalesce(sum(amount), 0) FROM cash_entries
				WHERE store_id = stores.id AND kind IN ('sale_payment', 'debt_payment')) AS stored,
			(SELECT coalesce(sum(amount), 0) FROM payments WHERE store_id = stores.id) AS recomputed
		FROM stores WHERE business_id = @business`},
	{"supplier balance", `
		SELECT id AS record_key,
			(SELECT coalesce(sum(amount), 0) FROM supplier_entries WHERE supplier_id = suppliers.id) AS stored,
			(SELECT coalesce(sum((qty_received - qty_returned) * unit_cost), 0)
				FROM purchase_orders JOIN purchase_lines ON po_id = purchase_orders.id WHERE supplier_id = suppliers.id) +
			(SELECT coalesce(sum(amount), 0) FROM cash_entries
				WHERE store_id IN (SELECT id FROM stores WHERE business_id = @business)
					AND kind = 'supplier_payment' AND ref_id = suppliers.id) AS recomputed
		FROM suppliers WHERE business_id = @business`},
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
