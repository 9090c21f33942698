// Package audit reads the audit log, and records the requests that devices report as rejected.
package audit

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

var entryKeyset = database.Keyset[model.AuditEntry]{
	Columns: []string{"occurred_at", "id"}, IsDescending: true,
	GetKey: func(entry model.AuditEntry) []any { return []any{entry.OccurredAt, entry.ID} },
}

// ListEntries returns a page of the entries that actor may read, newest first.
func ListEntries(db *gorm.DB, actor authz.Actor, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	query, err := filterEntries(db, actor, params)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	entries, nextCursor, err := database.ListPage(query, entryKeyset, params.Limit, params.Cursor)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	memberNames, err := loadMemberNames(db, actor)
	items := lo.Map(entries, func(entry model.AuditEntry, _ int) api.AuditEntry { return toEntryResponse(actor, entry, memberNames) })
	return api.AuditEntryList{Items: items, NextCursor: nextCursor}, err
}

func filterEntries(db *gorm.DB, actor authz.Actor, params api.ListAuditEntriesParams) (*gorm.DB, error) {
	stores, err := actor.GetStores(params.Store)
	if err != nil {
		return nil, err
	}
	query := db.Model(&model.AuditEntry{}).
		Where("business_id = ? AND (store_id IS NULL OR store_id = ANY(?))", actor.BusinessID, authz.ListStoreIDs(stores))
	if params.Member != nil {
		if _, err := database.TakeBusinessRow[model.Member](db, actor.BusinessID, "member", *params.Member); err != nil {
			return nil, err
		}
		query = query.Where("created_by = ?", *params.Member)
	}
	if params.RefType != nil {
		query = query.Where("ref_type = ?", *params.RefType)
	}
	// Dates are in the first listed store's time zone, since an entry may belong to no store.
	if params.StartDate != nil {
		query = query.Where("occurred_at >= ?", stores[0].GetDayStart(params.StartDate.Time))
	}
	if params.EndDate != nil {
		query = query.Where("occurred_at < ?", stores[0].GetDayEnd(params.EndDate.Time))
	}
	return query, authz.CheckOptionalDateRange(params.StartDate, params.EndDate)
}

func loadMemberNames(db *gorm.DB, actor authz.Actor) (map[uuid.UUID]string, error) {
	var members []api.MemberName
	err := db.Raw(`SELECT members.id, `+database.UserNameSQL+` AS name
		FROM members JOIN users ON users.id = members.user_id WHERE members.business_id = ?`, actor.BusinessID).Scan(&members).Error
	return lo.SliceToMap(members, func(member api.MemberName) (uuid.UUID, string) { return member.ID, member.Name }), err
}

func toEntryResponse(actor authz.Actor, entry model.AuditEntry, memberNames map[uuid.UUID]string) api.AuditEntry {
	details := entry.Details
	if actor.HasPermission(api.PermissionViewCost) {
		details = lo.Assign(entry.Details, entry.CostDetails)
	}
	return api.AuditEntry{
		ID: entry.ID, StoreID: entry.StoreID, Action: entry.Action, RefType: entry.RefType, RefID: entry.RefID,
		MemberName: lo.EmptyableToPtr(memberNames[entry.RefID]), Details: details,
		OccurredAt: entry.OccurredAt, CreatedBy: entry.CreatedBy, CreatedByName: memberNames[entry.CreatedBy],
	}
}
