package ledger

import (
	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
)

const auditActionCostChanged = "product_cost_changed"

// BuildCostChangeEntry returns the audit entry for an edit, import or receipt that changes a product's cost.
func BuildCostChangeEntry(oldProduct, product model.Product) AuditEntry {
	return AuditEntry{
		Action: auditActionCostChanged, RefType: api.DocumentTypeProduct, RefID: product.ID,
		Details:     map[string]any{"product_code": product.Code, "product_name": product.Name},
		CostDetails: map[string]any{"old_cost": oldProduct.Cost, "new_cost": product.Cost},
	}
}
