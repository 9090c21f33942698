package audit

import (
	"cmp"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
)

const auditActionRequestRejected = "request_rejected"

var documentTypesByKind = map[string]api.DocumentType{
	"debt_payment": api.DocumentTypePayment,
	"customer":     api.DocumentTypeCustomer,
}

// variantNames is empty for a variant that is not the business's, which can be why a sale failed.
type variantNames struct {
	ID          uuid.UUID `json:"-"`
	ProductCode string    `json:"product_code"`
	ProductName string    `json:"product_name"`
	Color       string    `json:"color"`
	Size        string    `json:"size"`
}

type namedLine struct {
	api.RejectedLine
	variantNames
}

// RecordRejectedRequest adds report to the audit log, once for each distinct report.
func RecordRejectedRequest(db *gorm.DB, actor authz.Actor, report api.ReportRejectedRequest) error {
	if report.StoreID != nil {
		if _, err := actor.GetBusinessStore(*report.StoreID); err != nil {
			return err
		}
	}
	details, err := describeRejectedRequest(db, actor, report)
	if err != nil {
		return err
	}
	content, err := json.Marshal(report)
	if err != nil {
		return err
	}
	// The key is derived, because client_uuid itself must stay free for the corrected request.
	key := actor.BuildIdempotencyKey(new(uuid.NewSHA1(report.ClientUUID, content)), auditActionRequestRejected)
	_, _, err = database.RunOnce(db, key, report.ClientUUID, func(tx *gorm.DB) error {
		return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
			Action: auditActionRequestRejected, StoreID: report.StoreID, Details: details,
			RefType: cmp.Or(documentTypesByKind[report.Kind], api.DocumentTypeOrder), RefID: report.ClientUUID,
		})
	})
	return err
}

func describeRejectedRequest(db *gorm.DB, actor authz.Actor, report api.ReportRejectedRequest) (map[string]any, error) {
	request := report.Request
	lines, err := addVariantNames(db, actor, lo.FromPtr(request.Lines))
	if err != nil {
		return nil, err
	}
	var customerNames []string
	err = db.Table("customers").Where("id = ? AND business_id = ?", lo.FromPtr(request.CustomerID), actor.BusinessID).
		Pluck("name", &customerNames).Error
	if err != nil {
		return nil, fmt.Errorf("read customer name: %w", err)
	}
	payments := lo.FromPtr(request.Payments)
	if request.Amount != nil && request.Method != nil {
		payments = append(payments, api.RejectedPayment{Amount: *request.Amount, Method: *request.Method})
	}
	return map[string]any{
		"kind": report.Kind, "error_code": report.ErrorCode, "entered_at": cmp.Or(request.SoldAt, request.PaidAt),
		"customer_name": lo.FirstOr(customerNames, lo.FromPtr(request.Name)),
		"lines":         lines, "discount": request.Discount, "payments": lo.CoalesceSliceOrEmpty(payments),
	}, nil
}

func addVariantNames(db *gorm.DB, actor authz.Actor, lines []api.RejectedLine) ([]namedLine, error) {
	variantIDs := lo.Map(lines, func(line api.RejectedLine, _ int) uuid.UUID { return line.VariantID })
	var variants []variantNames
	err := db.Raw(`SELECT variants.id, products.code AS product_code, products.name AS product_name, color, size
		FROM variants JOIN products ON products.id = variants.product_id
		WHERE variants.business_id = ? AND variants.id = ANY(?)`, actor.BusinessID, database.UUIDArray(variantIDs)).Scan(&variants).Error
	if err != nil {
		return nil, fmt.Errorf("read variant names: %w", err)
	}
	variantsByID := lo.KeyBy(variants, func(variant variantNames) uuid.UUID { return variant.ID })
	return lo.Map(lines, func(line api.RejectedLine, _ int) namedLine { return namedLine{line, variantsByID[line.VariantID]} }), nil
}
