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
	"sizerun.app/server/internal/text"
)

// CreatePurchase creates a purchase order, and reports whether this request created it.
func CreatePurchase(db *gorm.DB, actor authz.Actor, request api.CreatePurchaseRequest) (api.Purchase, bool, error) {
	status := api.PurchaseStatus(lo.FromPtrOr(request.Status, api.InitialPurchaseStatusDraft))
	if status == api.PurchaseStatusReceived && request.ClientUUID == nil {
		return api.Purchase{}, false, apperror.InvalidField("client_uuid", "client_uuid is required when status is received")
	}
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.Purchase{}, false, err
	}
	purchase := &lockedPurchase{store: store, PurchaseOrder: model.PurchaseOrder{
		ID: database.NewID(), BusinessID: actor.BusinessID, StoreID: store.ID, SupplierID: request.SupplierID, Status: status,
		Note: text.Normalize(lo.FromPtr(request.Note)), CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}}
	if status != api.PurchaseStatusDraft {
		purchase.OrderedAt = &actor.RequestTime
	}

	key := actor.BuildIdempotencyKey(request.ClientUUID, "create_purchase")
	purchaseID, isCreated, err := database.RunOnce(db, key, purchase.ID, func(tx *gorm.DB) error {
		if err := insertPurchase(tx, actor, purchase, request.Lines); err != nil {
			return err
		}
		if status != api.PurchaseStatusReceived {
			return purchase.saveLines(tx)
		}
		quantities := lo.Map(purchase.lines, func(line model.PurchaseLine, _ int) api.PurchaseLineQuantity {
			return api.PurchaseLineQuantity{LineID: line.ID, Qty: line.QtyOrdered}
		})
		return recordReceipt(tx, actor, purchase, quantities, lo.FromPtr(request.UpdateCost))
	})
	if err != nil {
		return api.Purchase{}, false, fmt.Errorf("create purchase: %w", err)
	}
	response, err := GetPurchase(db, actor, purchaseID)
	return response, isCreated, err
}

// insertPurchase numbers and stores the order, and sets its lines for the caller to save. Nothing
// else takes the purchase counter, so holding it while stock levels are locked cannot deadlock.
func insertPurchase(tx *gorm.DB, actor authz.Actor, purchase *lockedPurchase, requestLines []api.PurchaseLineRequest) (err error) {
	if _, err := loadSupplier(tx, actor, purchase.SupplierID); err != nil {
		return err
	}
	if purchase.lines, err = buildLines(tx, actor, purchase, requestLines); err != nil {
		return err
	}
	if err := purchase.store.RequireActive(); err != nil {
		return err
	}
	number, err := database.TakeDocumentNumber(tx, actor.BusinessID, actor.BusinessID, api.DocumentTypePurchase)
	if err != nil {
		return err
	}
	purchase.Number = fmt.Sprintf("PO-%d", number)
	return tx.Create(&purchase.PurchaseOrder).Error
}

// UpdatePurchase changes the fields that request names, on an order that is still open.
func UpdatePurchase(db *gorm.DB, actor authz.Actor, purchaseID uuid.UUID, request api.UpdatePurchaseRequest) (api.Purchase, error) {
	return changePurchase(db, actor, purchaseID, func(tx *gorm.DB, purchase *lockedPurchase) error {
		if err := purchase.requireStatus(api.PurchaseStatusDraft, api.PurchaseStatusOrdered, api.PurchaseStatusPartial); err != nil {
			return err
		}
		purchase.Note = text.Normalize(lo.FromPtrOr(request.Note, purchase.Note))
		if request.SupplierID != nil && *request.SupplierID != purchase.SupplierID {
			if _, err := loadSupplier(tx, actor, *request.SupplierID); err != nil {
				return err
			}
			if purchase.Status == api.PurchaseStatusPartial {
				return apperror.InvalidState("purchase %s has receipts, so its supplier is fixed", purchase.ID).WithField("supplier_id")
			}
			purchase.SupplierID = *request.SupplierID
		}
		if request.Lines == nil {
			return nil
		}
		return replaceLines(tx, actor, purchase, *request.Lines)
	})
}

func replaceLines(tx *gorm.DB, actor authz.Actor, purchase *lockedPurchase, requestLines []api.PurchaseLineRequest) error {
	newLines, err := buildLines(tx, actor, purchase, requestLines)
	if err != nil {
		return err
	}
	if err := checkReceiptsKept(purchase.lines, newLines); err != nil {
		return err
	}
	purchase.lines = newLines
	if purchase.Status == api.PurchaseStatusPartial {
		purchase.updateReceiptStatus()
	}
	return purchase.saveLines(tx)
}

// buildLines resolves requestLines. One with the ID and variant of a line of purchase inherits
// that line's cost and receipts.
func buildLines(tx *gorm.DB, actor authz.Actor, purchase *lockedPurchase, requestLines []api.PurchaseLineRequest) ([]model.PurchaseLine, error) {
	variantIDs := lo.Map(requestLines, func(line api.PurchaseLineRequest, _ int) uuid.UUID { return line.VariantID })
	variants, err := ledger.LoadVariants(tx, actor, variantIDs)
	if err != nil {
		return nil, err
	}
	oldLines := indexLinesByID(purchase.lines)
	lines := lo.Map(requestLines, func(requestLine api.PurchaseLineRequest, index int) model.PurchaseLine {
		variant := variants[requestLine.VariantID]
		line := model.PurchaseLine{
			PurchaseID: purchase.ID, ID: requestLine.ID, ProductID: variant.ProductID, VariantID: variant.ID, UnitCost: variant.Cost,
		}
		if oldLine, isFound := oldLines[line.ID]; isFound && oldLine.VariantID == variant.ID {
			line = *oldLine
		}
		line.LineIndex, line.QtyOrdered = index, requestLine.QtyOrdered
		if requestLine.UnitCost != nil && actor.HasPermission(api.PermissionViewCost) {
			line.UnitCost = *requestLine.UnitCost
		}
		return line
	})
	total := money.Sum(lines, func(line model.PurchaseLine) money.Amount { return line.UnitCost.Mul(line.QtyOrdered) })
	if total.GreaterThan(money.MaxTotal) {
		return nil, apperror.InvalidField("lines", "the total of lines exceeds %s", money.MaxTotal)
	}
	return lines, nil
}

// checkReceiptsKept refuses an edit that would alter received stock or the debt for it.
func checkReceiptsKept(oldLines, newLines []model.PurchaseLine) error {
	newLinesByID := indexLinesByID(newLines)
	var details []api.ErrorDetail
	for _, oldLine := range oldLines {
		line, isFound := newLinesByID[oldLine.ID]
		isKept := isFound && line.VariantID == oldLine.VariantID && line.UnitCost.Equal(oldLine.UnitCost) &&
			line.QtyOrdered >= oldLine.QtyReceived
		if oldLine.QtyReceived > 0 && !isKept {
			details = append(details, api.ErrorDetail{LineID: &oldLine.ID})
		}
	}
	if len(details) > 0 {
		return apperror.InvalidState("%d line(s) with receipts must keep variant_id, unit_cost and qty_ordered >= qty_received", len(details)).
			WithDetails(details...)
	}
	return nil
}

// indexLinesByID returns pointers into lines.
func indexLinesByID(lines []model.PurchaseLine) map[uuid.UUID]*model.PurchaseLine {
	return lo.KeyBy(lo.ToSlicePtr(lines), func(line *model.PurchaseLine) uuid.UUID { return line.ID })
}
