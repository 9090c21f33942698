package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
)

// TakeDocumentNumberSQL takes scope_id, document_type and business_id, and returns last_number.
// It is for a WITH clause, where a busy counter cannot afford the round trip of TakeDocumentNumber.
const TakeDocumentNumberSQL = `
	INSERT INTO document_counters AS counter (scope_id, document_type, business_id, last_number)
	VALUES (?, ?, ?, 1)
	ON CONFLICT (scope_id, document_type) DO UPDATE SET last_number = counter.last_number + 1
	RETURNING last_number`

// TakeDocumentNumber returns the next consecutive number for documentType within scopeID, a store
// or the business. The counter stays locked until tx ends, so call it as late as possible.
func TakeDocumentNumber(tx *gorm.DB, businessID, scopeID uuid.UUID, documentType api.DocumentType) (int, error) {
	var number int
	err := tx.Raw(TakeDocumentNumberSQL, scopeID, documentType, businessID).Row().Scan(&number)
	if err != nil {
		return 0, fmt.Errorf("take %s number: %w", documentType, err)
	}
	return number, nil
}
