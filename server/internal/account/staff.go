package account

import (
	"cmp"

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

type staffRow struct {
	model.Member
	Name            string
	LoginIdentifier string
}

var staffKeyset = database.Keyset[staffRow]{
	Columns: []string{"members.id"},
	GetKey:  func(row staffRow) []any { return []any{row.ID} },
}

// ListMemberNames returns the name of everyone who is or was a member.
func ListMemberNames(db *gorm.DB, actor authz.Actor) (api.MemberNameList, error) {
	var rows []staffRow
	err := selectStaff(db, actor).Order("members.id").Find(&rows).Error
	return api.MemberNameList{Items: lo.Map(rows, func(row staffRow, _ int) api.MemberName {
		return api.MemberName{ID: row.ID, Name: cmp.Or(row.Name, row.LoginIdentifier), Active: row.Active}
	})}, err
}

// ListStaff returns a page of members, oldest first.
func ListStaff(db *gorm.DB, actor authz.Actor, params api.ListStaffParams) (api.StaffMemberList, error) {
	rows, nextCursor, err := database.ListPage(selectStaff(db, actor), staffKeyset, params.Limit, params.Cursor)
	items := lo.Map(rows, func(row staffRow, _ int) api.StaffMember { return toStaffMemberResponse(actor, row) })
	return api.StaffMemberList{Items: items, NextCursor: nextCursor}, err
}

// GetStaffMember returns one member.
func GetStaffMember(db *gorm.DB, actor authz.Actor, memberID uuid.UUID) (api.StaffMember, error) {
	row, err := getStaffRow(db, actor, memberID)
	return toStaffMemberResponse(actor, row), err
}

// UpdateStaffMember changes the fields that request names.
func UpdateStaffMember(db *gorm.DB, actor authz.Actor, memberID uuid.UUID, request api.UpdateStaffMemberRequest) (api.StaffMember, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		row, err := lockStaffRow(tx, actor, memberID)
		if err != nil {
			return err
		}
		member := applyMemberChanges(row.Member, request)
		if err := cmp.Or(checkCanGrant(actor, member.Access), checkCanEdit(actor, row.Member)); err != nil {
			return err
		}
		if err := tx.Select("role", "store_ids", "permissions", "active").Updates(&member).Error; err != nil {
			return toMemberWriteError(err)
		}
		if row.Active && !member.Active {
			if err := revokeMemberCodes(tx, row); err != nil {
				return err
			}
		}
		return ledger.RecordAuditEntries(tx, actor, describeMemberChanges(actor, row, member)...)
	})
	if err != nil {
		return api.StaffMember{}, err
	}
	return GetStaffMember(db, actor, memberID)
}

// revokeMemberCodes follows a deactivation. A reset code that the owner issued must no longer open
// the account, and an earlier invite must not restore the membership.
func revokeMemberCodes(tx *gorm.DB, member staffRow) error {
	if err := deleteResetCode(tx, member.UserID); err != nil {
		return err
	}
	return deleteMemberInvites(tx, member)
}

func applyMemberChanges(member model.Member, request api.UpdateStaffMemberRequest) model.Member {
	member.Active = lo.FromPtrOr(request.Active, member.Active)
	member.StoreIDs = lo.FromPtrOr(request.StoreIDs, []uuid.UUID(member.StoreIDs))
	if request.Role != nil {
		member.Role = api.Role(*request.Role)
	}
	if request.Permissions != nil {
		member.Permissions = toPermissionNames(*request.Permissions)
	}
	return member
}

func describeMemberChanges(actor authz.Actor, oldRow staffRow, member model.Member) []ledger.AuditEntry {
	var entries []ledger.AuditEntry
	if !includesAccess(oldRow.Access, member.Access) || !includesAccess(member.Access, oldRow.Access) {
		entry := newMemberAuditEntry(auditActionMemberAccessChanged, member.ID)
		entry.Details = describeAccessChange(actor, oldRow.Access, member.Access)
		entries = append(entries, entry)
	}
	if member.Active != oldRow.Active {
		entries = append(entries, newMemberAuditEntry(lo.Ternary(member.Active, auditActionMemberReactivated, auditActionMemberDeactivated), member.ID))
	}
	return entries
}

// newMemberAuditEntry holds no name, so that deleting an account also anonymizes the audit log.
func newMemberAuditEntry(action string, memberID uuid.UUID) ledger.AuditEntry {
	return ledger.AuditEntry{Action: action, RefType: api.DocumentTypeMember, RefID: memberID}
}

func checkCanEdit(actor authz.Actor, member model.Member) error {
	if member.Role == api.RoleOwner || member.ID == actor.MemberID {
		return apperror.Forbidden("a member cannot edit the owner or themselves")
	}
	return checkCanGrant(actor, member.Access)
}

func toMemberWriteError(err error) error {
	if database.IsConstraintViolation(err, "members_active_user_key") {
		return newActiveMembershipError()
	}
	return err
}

func newActiveMembershipError() error {
	return apperror.InvalidState("the user already has an active membership")
}

// selectStaff omits deleted accounts.
func selectStaff(db *gorm.DB, actor authz.Actor) *gorm.DB {
	return db.Table("members").Select("members.*, users.name, users.login_identifier").
		Joins("JOIN users ON users.id = members.user_id AND users.anonymized_at IS NULL").
		Where("members.business_id = ?", actor.BusinessID)
}

func getStaffRow(db *gorm.DB, actor authz.Actor, memberID uuid.UUID) (staffRow, error) {
	return database.TakeRow[staffRow](selectStaff(db, actor).Where("members.id = ?", memberID), "member", memberID)
}

func lockStaffRow(tx *gorm.DB, actor authz.Actor, memberID uuid.UUID) (staffRow, error) {
	if _, err := lockBusiness(tx, actor.BusinessID); err != nil {
		return staffRow{}, err
	}
	return getStaffRow(tx, actor, memberID)
}

func toMemberResponse(member model.Member) api.Member {
	return api.Member{
		ID: member.ID, BusinessID: member.BusinessID, UserID: member.UserID, Role: member.Role,
		StoreIDs: member.StoreIDs, Permissions: getEffectivePermissions(member.Access), Active: member.Active,
	}
}

func toStaffMemberResponse(actor authz.Actor, row staffRow) api.StaffMember {
	if row.Role == api.RoleOwner {
		row.StoreIDs = authz.ListStoreIDs(actor.BusinessStores)
	}
	return api.StaffMember{
		ID: row.ID, BusinessID: row.BusinessID, UserID: row.UserID, Name: row.Name, LoginIdentifier: row.LoginIdentifier,
		Role: row.Role, StoreIDs: row.StoreIDs, Permissions: getEffectivePermissions(row.Access), Active: row.Active,
		IsEditable: checkCanEdit(actor, row.Member) == nil, LastSyncedAt: row.LastSyncedAt,
	}
}
