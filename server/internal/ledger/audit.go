package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

// AuditEntry describes an action for the audit log.
type AuditEntry struct {
	Action string
	// StoreID is nil for a change to the whole business.
	StoreID *uuid.UUID
	RefType api.DocumentType
	RefID   uuid.UUID
	Details map[string]any
	// CostDetails holds the values that only a member with view_cost may read.
	CostDetails map[string]any
}

// RecordAuditEntries appends entries to the audit log, attributed to actor.
func RecordAuditEntries(tx *gorm.DB, actor authz.Actor, entries ...AuditEntry) error {
	if len(entries) == 0 {
		return nil
	}
	rows := lo.Map(entries, func(entry AuditEntry, _ int) model.AuditEntry {
		return model.AuditEntry{
			ID: database.NewID(), BusinessID: actor.BusinessID, StoreID: entry.StoreID,
			Action: entry.Action, RefType: entry.RefType, RefID: entry.RefID,
			Details: lo.CoalesceMapOrEmpty(entry.Details), CostDetails: entry.CostDetails,
			OccurredAt: actor.RequestTime, CreatedBy: actor.MemberID,
		}
	})
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("append audit entries: %w", err)
	}
	return nil
}
