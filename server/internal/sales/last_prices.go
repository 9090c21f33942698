package sales

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
)

// ListLastPrices returns the unit price of each product on the customer's latest non-voided order
// that has it. Prices belong to the business, so every store's orders count.
func ListLastPrices(db *gorm.DB, actor authz.Actor, customerID uuid.UUID) (api.LastPriceList, error) {
	if err := checkCustomerExists(db, actor, customerID); err != nil {
		return api.LastPriceList{}, err
	}
	prices := []api.LastPrice{}
	err := db.Raw(`
		SELECT DISTINCT ON (product_id) product_id, unit_price, sold_at
		FROM sales_orders JOIN order_lines ON order_id = sales_orders.id
		WHERE customer_id = ? AND voided_at IS NULL AND qty > 0
		ORDER BY product_id, sold_at DESC, order_id DESC, line_index DESC`, customerID).Scan(&prices).Error
	if err != nil {
		return api.LastPriceList{}, fmt.Errorf("list last prices: %w", err)
	}
	return api.LastPriceList{Items: prices}, nil
}
