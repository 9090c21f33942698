package sales

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// maxListedLineCount divides rare products, whose orders are listed by ID, from common ones, for
// which reading the newest orders fills a page sooner.
const maxListedLineCount = 2000

var shortReferencePattern = regexp.MustCompile(`^[0-9A-F]{8}$`)

// matchSearch returns the condition for the orders that search names by number or short reference,
// or that have a product whose code or name contains it.
func matchSearch(db *gorm.DB, actor authz.Actor, stores []authz.Store, search string) (*gorm.DB, error) {
	namedOrderIDs, err := findNamedOrderIDs(db, actor, stores, search)
	if err != nil {
		return nil, err
	}
	var productIDs, productOrderIDs []uuid.UUID
	err = db.Model(&model.Product{}).
		Where("business_id = ? AND search_text LIKE ?", actor.BusinessID, text.BuildSearchPattern(search)).
		Pluck("id", &productIDs).Error
	if err != nil {
		return nil, fmt.Errorf("search products: %w", err)
	}
	matchingLines := db.Model(&model.OrderLine{}).Where("product_id = ANY(?)", database.UUIDArray(productIDs)).Session(&gorm.Session{})
	if err := matchingLines.Limit(maxListedLineCount).Pluck("order_id", &productOrderIDs).Error; err != nil {
		return nil, fmt.Errorf("search order lines: %w", err)
	}

	if len(productOrderIDs) < maxListedLineCount {
		return db.Where("id = ANY(?)", database.UUIDArray(append(namedOrderIDs, productOrderIDs...))), nil
	}
	// Unlike EXISTS, a scalar subquery is never planned as a scan of every matching line.
	hasMatchingLine := matchingLines.Select("count(*) > 0").Where("order_id = sales_orders.id")
	return db.Where("id = ANY(?)", database.UUIDArray(namedOrderIDs)).Or("(?)", hasMatchingLine), nil
}

// findNamedOrderIDs accepts a number with or without its store's prefix, or a short reference.
func findNamedOrderIDs(db *gorm.DB, actor authz.Actor, stores []authz.Store, search string) ([]uuid.UUID, error) {
	// A receipt prints the short reference after a number sign.
	reference := strings.ToUpper(strings.TrimPrefix(search, "#"))
	query := db.Model(&model.SalesOrder{}).Where("false")
	for _, store := range stores {
		query = query.Or("store_id = ? AND number IN (?, ?)", store.ID, reference, store.OrderPrefix+"-"+reference)
	}
	if shortReferencePattern.MatchString(reference) {
		query = query.Or("business_id = ? AND client_uuid BETWEEN ? AND ?",
			actor.BusinessID, reference+"-0000-0000-0000-000000000000", reference+"-ffff-ffff-ffff-ffffffffffff")
	}
	var orderIDs []uuid.UUID
	if err := query.Pluck("id", &orderIDs).Error; err != nil {
		return nil, fmt.Errorf("search order numbers: %w", err)
	}
	return orderIDs, nil
}
