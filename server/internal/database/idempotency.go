package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

// IdempotencyKey identifies a request that may be sent more than once.
type IdempotencyKey struct {
	BusinessID uuid.UUID
	ClientUUID uuid.UUID
	// Operation names the kind of request, such as "create_order".
	Operation string
}

// WithTarget binds the key to the record that its request acts on, so that reusing the key on
// another record is refused.
func (k IdempotencyKey) WithTarget(targetID uuid.UUID) IdempotencyKey {
	k.Operation += ":" + targetID.String()
	return k
}

// RunOnce runs apply in a transaction unless a request with key has already committed. It returns
// the ID of the resource that the first request stored: resourceID when isApplied is true.
// A concurrent repeat waits for the first request, and a failed apply does not use up the key.
func RunOnce(
	db *gorm.DB, key IdempotencyKey, resourceID uuid.UUID, apply func(tx *gorm.DB) error,
) (storedID uuid.UUID, isApplied bool, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec(`INSERT INTO idempotency_keys (business_id, client_uuid, operation, resource_id)
			VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`, key.BusinessID, key.ClientUUID, key.Operation, resourceID)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		isApplied = true
		return apply(tx)
	})
	if err != nil {
		return uuid.Nil, false, err
	}
	if isApplied {
		return resourceID, true, nil
	}
	storedID, err = getStoredResourceID(db, key)
	return storedID, false, err
}

func getStoredResourceID(db *gorm.DB, key IdempotencyKey) (uuid.UUID, error) {
	var operation string
	var resourceID uuid.UUID
	err := db.Raw(`SELECT operation, resource_id FROM idempotency_keys WHERE business_id = ? AND client_uuid = ?`,
		key.BusinessID, key.ClientUUID).Row().Scan(&operation, &resourceID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("read idempotency key: %w", err)
	}
	if operation != key.Operation {
		return uuid.Nil, apperror.New(api.ErrorCodeDuplicateKey,
			"client_uuid %s was used for a different request", key.ClientUUID).WithField("client_uuid")
	}
	return resourceID, nil
}
