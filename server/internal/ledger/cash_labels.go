package ledger

// LabelledCashEntriesSQL is a FROM clause: cash_entries as `entry`, with the sales_orders,
// customers, suppliers and expenses rows that describe each entry.
const LabelledCashEntriesSQL = `cash_entries AS entry
	LEFT JOIN payments ON entry.ref_type = 'payment' AND payments.id = entry.ref_id
	LEFT JOIN sales_orders
		ON sales_orders.id = CASE WHEN entry.ref_type = 'order' THEN entry.ref_id ELSE payments.order_id END
	LEFT JOIN customers ON customers.id = coalesce(payments.customer_id, sales_orders.customer_id)
	LEFT JOIN suppliers ON entry.ref_type = 'supplier' AND suppliers.id = entry.ref_id
	LEFT JOIN expenses ON entry.ref_type = 'expense' AND expenses.id = entry.ref_id`
