package sales

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

var shortReferencePattern = regexp.MustCompile(`^[0-9A-F]{8}$`)

// selectSearchedOrderIDs returns a subquery for the orders that search names by number or short
// reference, or that have a product whose code or name contains it.
func selectSearchedOrderIDs(db *gorm.DB, actor authz.Actor, stores []authz.Store, search string) (*gorm.DB, error) {
	// With the product IDs as values, PostgreSQL can tell a rare product from a common one.
	var productIDs []uuid.UUID
	err := db.Model(&model.Product{}).
		Where("business_id = ? AND search_text LIKE ?", actor.BusinessID, text.BuildSearchPattern(search)).
		Pluck("id", &productIDs).Error
	if err != nil {
		return nil, fmt.Errorf("search products: %w", err)
	}

	// A receipt prints the short reference after a number sign.
	reference := strings.ToUpper(strings.TrimPrefix(search, "#"))
	numbers := []string{reference}
	for _, store := range stores {
		numbers = append(numbers, store.OrderPrefix+"-"+reference)
	}
	storeIDs := lo.Map(stores, func(store authz.Store, _ int) uuid.UUID { return store.ID })
	orderIDs := db.Raw(`
		SELECT id FROM sales_orders WHERE store_id = ANY(?) AND number IN ?
		UNION ALL SELECT order_id FROM order_lines WHERE product_id = ANY(?)`,
		database.UUIDArray(storeIDs), numbers, database.UUIDArray(productIDs))
	if !shortReferencePattern.MatchString(reference) {
		return orderIDs, nil
	}
	return db.Raw(`? UNION ALL SELECT id FROM sales_orders WHERE business_id = ? AND client_uuid BETWEEN ? AND ?`,
		orderIDs, actor.BusinessID, reference+"-0000-0000-0000-000000000000", reference+"-ffff-ffff-ffff-ffffffffffff"), nil
}
