package report

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
)

var customerSalesKeyset = database.Keyset[api.CustomerSales]{
	// The nil UUID stands for walk-in orders.
	Columns:      []string{"net_sales", "coalesce(customer_id, '00000000-0000-0000-0000-000000000000')"},
	IsDescending: true,
	GetKey:       func(item api.CustomerSales) []any { return []any{item.NetSales, lo.FromPtr(item.CustomerID)} },
}

// ListCustomerSales ranks customers by sales less returns. Walk-in orders form one item.
func ListCustomerSales(db *gorm.DB, actor authz.Actor, params api.ListCustomerSalesParams) (api.CustomerSalesList, error) {
	period, err := newPeriod(actor, params.Store, params.StartDate.Time, params.EndDate.Time)
	if err != nil {
		return api.CustomerSalesList{}, err
	}
	// A subquery and not a join, which PostgreSQL would answer by reading every order.
	orderTotals := period.selectLines(db).Group("order_id").Select(`
		(SELECT customer_id FROM sales_orders WHERE id = order_id), bool_or(qty > 0) AS is_sold, sum(qty) AS qty, sum(amount) AS amount`)
	customerTotals := db.Raw(`
		SELECT customer_id, count(*) FILTER (WHERE is_sold) AS order_count, sum(qty) AS units_sold, sum(amount) AS net_sales
		FROM (?) AS order_totals GROUP BY customer_id`, orderTotals)
	query := db.Table("(?) AS totals", customerTotals).Select("totals.*, customers.name").
		Joins("LEFT JOIN customers ON customers.id = customer_id")
	items, nextCursor, err := database.ListPage(query, customerSalesKeyset, params.Limit, params.Cursor)
	return api.CustomerSalesList{Items: items, NextCursor: nextCursor}, err
}

const clerkSalesSQL = `
	WITH sold AS (
		SELECT created_by AS member_id,
			count(*) FILTER (WHERE line_index = 0) AS order_count,
			sum(amount) FILTER (WHERE qty > 0) AS sales_amount,
			sum(qty * (tier_price - unit_price)) FILTER (WHERE qty > 0 AND unit_price < tier_price) AS price_cuts_amount,
			sum(discount) FILTER (WHERE qty > 0) AS discounts_amount,
			-sum(amount) FILTER (WHERE qty < 0) AS returns_amount
		FROM order_lines WHERE NOT voided AND ? GROUP BY 1
	), refunded AS (
		SELECT created_by AS member_id, -sum(amount) AS refunds_amount
		FROM cash_entries WHERE kind = 'refund' AND ? GROUP BY 1
	), voided AS (
		SELECT voided_by AS member_id, count(*) AS void_count, sum(total) AS voids_amount
		FROM sales_orders WHERE status = 'voided' AND ? GROUP BY 1
	)
	SELECT member_id, ` + database.UserNameSQL + ` AS name,
		coalesce(order_count, 0) AS order_count, coalesce(sales_amount, 0) AS sales_amount,
		coalesce(price_cuts_amount, 0) AS price_cuts_amount, coalesce(discounts_amount, 0) AS discounts_amount,
		coalesce(returns_amount, 0) AS returns_amount, coalesce(refunds_amount, 0) AS refunds_amount,
		coalesce(void_count, 0) AS void_count, coalesce(voids_amount, 0) AS voids_amount
	FROM sold FULL JOIN refunded USING (member_id) FULL JOIN voided USING (member_id)
	JOIN members ON members.id = member_id JOIN users ON users.id = members.user_id
	ORDER BY sales_amount DESC, member_id`

// GetClerkSales returns what each member sold, gave away, refunded and voided.
func GetClerkSales(db *gorm.DB, actor authz.Actor, params api.GetClerkSalesParams) (api.ClerkSalesReport, error) {
	period, err := newPeriod(actor, params.Store, params.StartDate.Time, params.EndDate.Time)
	if err != nil {
		return api.ClerkSalesReport{}, err
	}
	clerks := []api.ClerkSales{}
	err = db.Raw(clerkSalesSQL, period.buildCondition("order_lines", "occurred_at"),
		period.buildCondition("cash_entries", "occurred_at"), period.buildCondition("sales_orders", "voided_at")).Scan(&clerks).Error
	if err != nil {
		return api.ClerkSalesReport{}, fmt.Errorf("sum clerk sales: %w", err)
	}
	return api.ClerkSalesReport{Clerks: clerks}, nil
}
