package catalog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

const (
	auditActionStockAdjusted = "stock_adjusted"
	maxAuditedCodeCount      = 10
)

// deltaSignByReason omits the reason that takes deltas of either sign.
var deltaSignByReason = map[api.AdjustmentReason]int{
	api.AdjustmentReasonOpeningStock: 1,
	api.AdjustmentReasonFound:        1,
	api.AdjustmentReasonDamaged:      -1,
	api.AdjustmentReasonLost:         -1,
}

// adjustment has no table: it is the stock moves whose ref_id is its id.
type adjustment struct {
	id     uuid.UUID
	store  authz.Store
	reason api.AdjustmentReason
	lines  []api.StockAdjustmentLine
	// occurredAt is nil for the time of the request.
	occurredAt *time.Time
}

// CreateStockAdjustment records opening stock or a correction. The bool is false for a repeat.
func CreateStockAdjustment(db *gorm.DB, actor authz.Actor, request api.CreateStockAdjustmentRequest) (api.StockAdjustment, bool, error) {
	if err := checkDeltaSigns(request); err != nil {
		return api.StockAdjustment{}, false, err
	}
	if err := checkBackdating(actor, request); err != nil {
		return api.StockAdjustment{}, false, err
	}
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.StockAdjustment{}, false, err
	}
	change := adjustment{
		id: database.NewID(), store: store, reason: request.Reason, lines: request.Lines, occurredAt: request.OccurredAt,
	}
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "adjust_stock").WithTarget(store.ID)
	adjustmentID, isCreated, err := database.RunOnce(db, key, change.id, func(tx *gorm.DB) error {
		return recordAdjustment(tx, actor, change)
	})
	if err != nil {
		return api.StockAdjustment{}, false, fmt.Errorf("adjust stock: %w", err)
	}
	var moves []model.StockMove
	err = db.Where("ref_type = 'adjustment' AND ref_id = ?", adjustmentID).Order("id").Find(&moves).Error
	return api.StockAdjustment{ID: adjustmentID, Items: lo.Map(moves, toStockMoveResponse)}, isCreated, err
}

func checkDeltaSigns(request api.CreateStockAdjustmentRequest) error {
	for index, line := range request.Lines {
		if line.Delta*deltaSignByReason[request.Reason] < 0 {
			field := fmt.Sprintf("lines[%d].delta", index)
			return apperror.InvalidField(field, "%s is %d, which has the wrong sign for reason %s", field, line.Delta, request.Reason)
		}
	}
	return nil
}

func checkBackdating(actor authz.Actor, request api.CreateStockAdjustmentRequest) error {
	switch {
	case request.OccurredAt == nil:
		return nil
	case request.Reason != api.AdjustmentReasonOpeningStock:
		return apperror.InvalidField("occurred_at", "occurred_at requires reason opening_stock; got %s", request.Reason)
	case !actor.IsOwner():
		return apperror.Forbidden("only the owner may set occurred_at")
	default:
		return nil
	}
}

func recordAdjustment(tx *gorm.DB, actor authz.Actor, change adjustment) error {
	variantIDs := lo.Map(change.lines, func(line api.StockAdjustmentLine, _ int) uuid.UUID { return line.VariantID })
	variants, err := ledger.LoadVariants(tx, actor, variantIDs)
	if err != nil {
		return err
	}
	if err := change.store.RequireActive(); err != nil {
		return err
	}
	stockChange := ledger.StockChange{
		Store:  change.store,
		Source: ledger.Source{Type: api.DocumentTypeAdjustment, ID: change.id, OccurredAt: actor.ResolveDeviceTime(change.occurredAt)},
		Reason: api.StockMoveReasonAdjustment,
		Note:   string(change.reason),
		Lines: lo.Map(change.lines, func(line api.StockAdjustmentLine, _ int) ledger.StockLine {
			return ledger.StockLine{
				LineID: line.ID, ProductID: variants[line.VariantID].ProductID, VariantID: line.VariantID, Delta: line.Delta,
			}
		}),
	}
	if change.reason == api.AdjustmentReasonOpeningStock {
		stockChange.Reason = api.StockMoveReasonOpeningStock
	}
	if err := ledger.RecordStockMoves(tx, actor, stockChange); err != nil {
		return err
	}
	return ledger.RecordAuditEntries(tx, actor, buildAdjustmentAuditEntry(change, variants))
}

func buildAdjustmentAuditEntry(change adjustment, variants map[uuid.UUID]ledger.PricedVariant) ledger.AuditEntry {
	codes := lo.UniqMap(change.lines, func(line api.StockAdjustmentLine, _ int) string { return variants[line.VariantID].ProductCode })
	return ledger.AuditEntry{
		Action: auditActionStockAdjusted, StoreID: &change.store.ID, RefType: api.DocumentTypeAdjustment, RefID: change.id,
		Details: map[string]any{
			"reason":        change.reason,
			"delta":         lo.SumBy(change.lines, func(line api.StockAdjustmentLine) int { return line.Delta }),
			"product_count": len(codes),
			"product_codes": lo.Slice(codes, 0, maxAuditedCodeCount),
		},
	}
}
