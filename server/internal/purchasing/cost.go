package purchasing

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// ListProductCosts returns the cost of each product that request names.
func ListProductCosts(db *gorm.DB, actor authz.Actor, request api.ListProductCostsRequest) (api.ProductCostList, error) {
	items := []api.ProductCost{}
	err := db.Raw(`SELECT id AS product_id, cost FROM products WHERE id = ANY(?) AND business_id = ?`,
		database.UUIDArray(request.ProductIDs), actor.BusinessID).Scan(&items).Error
	if err != nil {
		return api.ProductCostList{}, fmt.Errorf("list product costs: %w", err)
	}
	foundIDs := lo.Map(items, func(item api.ProductCost, _ int) uuid.UUID { return item.ProductID })
	if missingIDs := lo.Without(request.ProductIDs, foundIDs...); len(missingIDs) > 0 {
		return api.ProductCostList{}, apperror.NotFound("product", missingIDs[0])
	}
	return api.ProductCostList{Items: items}, nil
}

// ListCostOffers returns the costs that receiving request's lines with update_cost would set.
func ListCostOffers(db *gorm.DB, actor authz.Actor, request api.ListCostOffersRequest) (api.CostOfferList, error) {
	variantIDs := lo.Map(request.Lines, func(line api.CostOfferLine, _ int) uuid.UUID { return line.VariantID })
	variants, err := ledger.LoadVariants(db, actor, variantIDs)
	if err != nil {
		return api.CostOfferList{}, err
	}
	moves := lo.Map(request.Lines, func(line api.CostOfferLine, _ int) lineMove {
		return lineMove{line: &model.PurchaseLine{ProductID: variants[line.VariantID].ProductID, UnitCost: line.UnitCost}, qty: line.Qty}
	})
	offers, err := calculateCostOffers(db, actor.Currency, moves)
	return api.CostOfferList{Items: offers}, err
}

type productStock struct {
	ID   uuid.UUID
	Code string
	Name string
	Cost money.Amount
	Qty  int
}

// One statement reads both quantities, so a transfer that is sent meanwhile is counted once.
const productStockSQL = `
	SELECT id, code, name, cost,
		(SELECT coalesce(sum(level.qty), 0) FROM variants JOIN stock_levels AS level ON level.variant_id = variants.id
			WHERE variants.product_id = products.id) +
		(SELECT coalesce(sum(line.qty), 0) FROM transfer_lines AS line JOIN transfers ON transfers.id = line.transfer_id
			WHERE line.product_id = products.id AND transfers.status = 'sent') AS qty
	FROM products WHERE id = ANY(?) ORDER BY code_key`

// calculateCostOffers returns an offer for each product whose moving average differs from its cost.
func calculateCostOffers(db *gorm.DB, currency money.Currency, moves []lineMove) ([]api.CostOffer, error) {
	movesByProductID := lo.GroupBy(moves, func(move lineMove) uuid.UUID { return move.line.ProductID })
	var products []productStock
	if err := db.Raw(productStockSQL, database.UUIDArray(lo.Keys(movesByProductID))).Scan(&products).Error; err != nil {
		return nil, fmt.Errorf("read product stock: %w", err)
	}
	return lo.FilterMap(products, func(product productStock, _ int) (api.CostOffer, bool) {
		productMoves := movesByProductID[product.ID]
		receivedQty := lo.SumBy(productMoves, func(move lineMove) int { return move.qty })
		receivedValue := money.Sum(productMoves, func(move lineMove) money.Amount { return move.line.UnitCost.Mul(move.qty) })
		// Earlier stock of zero or less has no weight, which leaves the received cost.
		earlierQty := max(product.Qty, 0)
		averageCost := currency.Divide(product.Cost.Mul(earlierQty).Add(receivedValue), earlierQty+receivedQty)
		return api.CostOffer{
			ProductID: product.ID, ProductCode: product.Code, ProductName: product.Name,
			CurrentCost: product.Cost, ReceivedCost: currency.Divide(receivedValue, receivedQty), AverageCost: averageCost,
		}, !averageCost.Equal(product.Cost)
	}), nil
}

// updateProductCosts sets each received product's cost to its moving average, and audits it.
func updateProductCosts(tx *gorm.DB, actor authz.Actor, purchaseNumber string, moves []lineMove) error {
	productIDs := database.UUIDArray(lo.Map(moves, func(move lineMove, _ int) uuid.UUID { return move.line.ProductID }))
	if err := tx.Exec(`SELECT FROM products WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE`, productIDs).Error; err != nil {
		return fmt.Errorf("lock products: %w", err)
	}
	offers, err := calculateCostOffers(tx, actor.Currency, moves)
	if err != nil {
		return err
	}
	err = tx.Exec(`
		UPDATE products SET cost = offer.average_cost
		FROM json_to_recordset(?) AS offer (product_id uuid, average_cost numeric)
		WHERE products.id = offer.product_id`, database.JSON(offers)).Error
	if err != nil {
		return fmt.Errorf("update product costs: %w", err)
	}
	return ledger.RecordAuditEntries(tx, actor, lo.Map(offers, func(offer api.CostOffer, _ int) ledger.AuditEntry {
		oldProduct := model.Product{ID: offer.ProductID, Code: offer.ProductCode, Name: offer.ProductName, Cost: offer.CurrentCost}
		product := oldProduct
		product.Cost = offer.AverageCost
		entry := ledger.BuildCostChangeEntry(oldProduct, product)
		entry.Details["purchase_number"] = purchaseNumber
		return entry
	})...)
}
