package purchasing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
)

// OrderPurchase marks a draft as ordered. A repeat changes nothing.
func OrderPurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID) (api.Purchase, error) {
	return changePurchase(db, actor, purchaseID, func(_ *gorm.DB, purchase *lockedPurchase) error {
		if purchase.OrderedAt != nil {
			return nil
		}
		if err := purchase.requireStatus(api.PurchaseStatusDraft); err != nil {
			return err
		}
		purchase.Status, purchase.OrderedAt = api.PurchaseStatusOrdered, &actor.RequestTime
		return purchase.store.RequireActive()
	})
}

// ClosePurchase sets a partly received order to received. A repeat changes nothing.
func ClosePurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID) (api.Purchase, error) {
	return changePurchase(db, actor, purchaseID, func(_ *gorm.DB, purchase *lockedPurchase) error {
		if err := purchase.requireStatus(api.PurchaseStatusPartial, api.PurchaseStatusReceived); err != nil {
			return err
		}
		purchase.Status = api.PurchaseStatusReceived
		return nil
	})
}

// CancelPurchase cancels an order that has no receipts. A repeat changes nothing.
func CancelPurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID) (api.Purchase, error) {
	return changePurchase(db, actor, purchaseID, func(_ *gorm.DB, purchase *lockedPurchase) error {
		if err := purchase.requireStatus(api.PurchaseStatusDraft, api.PurchaseStatusOrdered, api.PurchaseStatusCancelled); err != nil {
			return err
		}
		purchase.Status = api.PurchaseStatusCancelled
		return nil
	})
}
