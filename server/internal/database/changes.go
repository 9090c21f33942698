package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ChangeSource is a table that devices keep a copy of. It has a change_xid column and an index on
// (ScopeColumn, change_xid, IDColumn).
type ChangeSource struct {
	Table       string
	IDColumn    string
	ScopeColumn string
	PageSize    int
}

// Changes is one page of the rows that a device has not seen yet.
type Changes struct {
	ChangedIDs UUIDArray
	DeletedIDs []uuid.UUID
	NextCursor string
	HasMore    bool
	// IsReset is true on the first page of a full copy.
	IsReset bool
}

// changeCursor records PostgreSQL snapshots instead of a time or a sequence number, because
// transactions commit out of order: a row is new exactly when the snapshot did not see its writer.
type changeCursor struct {
	// DatabaseID changes when a backup is restored, which makes earlier snapshots meaningless.
	DatabaseID string `json:"database"`
	// SeenSnapshot is the snapshot at the start of the last completed refresh.
	SeenSnapshot string `json:"seen,omitempty"`
	// StartSnapshot and LastRow are set between the pages of one refresh.
	StartSnapshot string      `json:"start,omitempty"`
	LastRow       *changedRow `json:"last,omitempty"`
}

type changedRow struct {
	ChangeXid string    `json:"xid"`
	ID        uuid.UUID `json:"id"`
}

// The upper bound leaves out restored rows, whose change_xid can lie in this server's future.
const unseenCondition = `change_xid >= pg_snapshot_xmin(?) AND NOT pg_visible_in_snapshot(change_xid, ?)
	AND change_xid < pg_snapshot_xmax(pg_current_snapshot())`

// ReadChanges returns the IDs of the rows of source within scopeID that changed since cursor.
// The caller loads those rows.
func ReadChanges(db *gorm.DB, source ChangeSource, scopeID uuid.UUID, cursor *string) (Changes, error) {
	position, err := resolveChangeCursor(db, source, cursor)
	if err != nil {
		return Changes{}, err
	}
	isFirstPage, isFullCopy := position.LastRow == nil, position.SeenSnapshot == ""
	changes := Changes{DeletedIDs: []uuid.UUID{}, IsReset: isFirstPage && isFullCopy}

	if isFirstPage && !isFullCopy {
		err := db.Table("deleted_rows").Where("business_id = ? AND table_name = ?", scopeID, source.Table).
			Where(unseenCondition, position.SeenSnapshot, position.SeenSnapshot).Pluck("id", &changes.DeletedIDs).Error
		if err != nil {
			return Changes{}, fmt.Errorf("list deleted %s: %w", source.Table, err)
		}
	}
	rows, err := listChangedRows(db, source, scopeID, position)
	if err != nil {
		return Changes{}, fmt.Errorf("list changed %s: %w", source.Table, err)
	}
	for _, row := range rows {
		changes.ChangedIDs = append(changes.ChangedIDs, row.ID)
	}

	changes.HasMore = len(rows) == source.PageSize
	if changes.HasMore {
		position.LastRow = &rows[len(rows)-1]
	} else {
		position = changeCursor{DatabaseID: position.DatabaseID, SeenSnapshot: position.StartSnapshot}
	}
	changes.NextCursor, err = encodeCursor(position)
	return changes, err
}

// RecordDeletion tells devices that the row id of table no longer exists.
func RecordDeletion(tx *gorm.DB, businessID uuid.UUID, table string, id uuid.UUID) error {
	return tx.Exec(`INSERT INTO deleted_rows (id, business_id, table_name) VALUES (?, ?, ?)
		ON CONFLICT (id) DO UPDATE SET change_xid = excluded.change_xid`, id, businessID, table).Error
}

func resolveChangeCursor(db *gorm.DB, source ChangeSource, cursor *string) (changeCursor, error) {
	var position changeCursor
	if cursor != nil {
		if err := decodeCursor(*cursor, &position); err != nil {
			return changeCursor{}, newInvalidCursorError()
		}
	}
	var databaseID, snapshot string
	err := db.Raw(`SELECT concat_ws('.', system_identifier, timeline_id, ?::regclass::oid), pg_current_snapshot()::text
		FROM pg_control_system(), pg_control_checkpoint()`, source.Table).Row().Scan(&databaseID, &snapshot)
	if err != nil {
		return changeCursor{}, fmt.Errorf("read snapshot: %w", err)
	}
	if position.DatabaseID != databaseID {
		position = changeCursor{DatabaseID: databaseID}
	}
	if position.LastRow == nil {
		position.StartSnapshot = snapshot
	}
	return position, nil
}

func listChangedRows(db *gorm.DB, source ChangeSource, scopeID uuid.UUID, position changeCursor) ([]changedRow, error) {
	query := db.Table(source.Table).Select("change_xid, "+source.IDColumn+" AS id").
		Where(source.ScopeColumn+" = ?", scopeID)
	if position.SeenSnapshot != "" {
		query = query.Where(unseenCondition, position.SeenSnapshot, position.SeenSnapshot)
	}
	if position.LastRow != nil {
		query = query.Where("(change_xid, "+source.IDColumn+") > (?, ?)", position.LastRow.ChangeXid, position.LastRow.ID)
	}
	var rows []changedRow
	err := query.Order("change_xid, " + source.IDColumn).Limit(source.PageSize).Find(&rows).Error
	return rows, err
}
