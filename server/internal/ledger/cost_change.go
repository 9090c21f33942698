package ledger

import (
	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/productrule"
)

// BuildCostChangeEntry returns the audit entry for an edit or import that changes a product's cost.
func BuildCostChangeEntry(oldProduct, product model.Product) AuditEntry {
	return AuditEntry{
		Action: productrule.AuditActionCostChanged, RefType: api.DocumentTypeProduct, RefID: product.ID,
		Details:     map[string]any{"product_code": product.Code, "product_name": product.Name},
		CostDetails: map[string]any{"old_cost": oldProduct.Cost, "new_cost": product.Cost},
	}
}
