package purchasing

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

// lockedPurchase is a purchase order that the current transaction may change.
type lockedPurchase struct {
	model.PurchaseOrder
	store authz.Store
	lines []model.PurchaseLine
}

func lockPurchase(tx *gorm.DB, actor authz.Actor, purchaseID uuid.UUID) (*lockedPurchase, error) {
	order, err := database.TakeBusinessRow[model.PurchaseOrder](tx.Clauses(database.ForUpdate), actor.BusinessID, "purchase", purchaseID)
	if err != nil {
		return nil, err
	}
	store, err := actor.GetStore(order.StoreID)
	if err != nil {
		return nil, err
	}
	purchase := &lockedPurchase{PurchaseOrder: order, store: store}
	return purchase, tx.Where("po_id = ?", purchaseID).Order("line_index").Find(&purchase.lines).Error
}

// changePurchase locks a purchase order, lets change modify it, saves it and returns the result.
func changePurchase(
	db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID, change func(*gorm.DB, *lockedPurchase) error,
) (api.Purchase, error) {
	err := db.Transaction(func(tx *gorm.DB) error { return applyPurchaseChange(tx, actor, purchaseID, change) })
	if err != nil {
		return api.Purchase{}, fmt.Errorf("change purchase: %w", err)
	}
	return GetPurchase(db, actor, purchaseID)
}

// changePurchaseOnce is changePurchase for a request that clientUUID makes safe to repeat.
func changePurchaseOnce(
	db *gorm.DB, actor authz.Actor, purchaseID, clientUUID uuid.UUID, operation string, change func(*gorm.DB, *lockedPurchase) error,
) (api.Purchase, error) {
	key := actor.BuildIdempotencyKey(&clientUUID, operation).WithTarget(purchaseID)
	_, _, err := database.RunOnce(db, key, purchaseID, func(tx *gorm.DB) error { return applyPurchaseChange(tx, actor, purchaseID, change) })
	if err != nil {
		return api.Purchase{}, fmt.Errorf("%s: %w", operation, err)
	}
	return GetPurchase(db, actor, purchaseID)
}

func applyPurchaseChange(tx *gorm.DB, actor authz.Actor, purchaseID uuid.UUID, change func(*gorm.DB, *lockedPurchase) error) error {
	purchase, err := lockPurchase(tx, actor, purchaseID)
	if err != nil {
		return err
	}
	if err := change(tx, purchase); err != nil {
		return err
	}
	return purchase.saveOrder(tx)
}

func (p *lockedPurchase) saveOrder(tx *gorm.DB) error {
	return tx.Select("supplier_id", "status", "note", "ordered_at").Updates(&p.PurchaseOrder).Error
}

// saveLines replaces the stored lines with p.lines.
func (p *lockedPurchase) saveLines(tx *gorm.DB) error {
	if err := tx.Where("po_id = ?", p.ID).Delete(&model.PurchaseLine{}).Error; err != nil {
		return err
	}
	return tx.Create(&p.lines).Error
}

func (p *lockedPurchase) requireStatus(allowedStatuses ...api.PurchaseStatus) error {
	if !slices.Contains(allowedStatuses, p.Status) {
		return apperror.InvalidState("purchase %s has status %s; expected one of %v", p.ID, p.Status, allowedStatuses)
	}
	return nil
}

// updateReceiptStatus sets the status of an order that has receipts.
func (p *lockedPurchase) updateReceiptStatus() {
	isComplete := lo.EveryBy(p.lines, func(line model.PurchaseLine) bool { return line.QtyReceived == line.QtyOrdered })
	p.Status = lo.Ternary(isComplete, api.PurchaseStatusReceived, api.PurchaseStatusPartial)
}
