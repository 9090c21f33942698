package account

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

// AcceptInvite makes the caller, who has no active membership, a member.
func AcceptInvite(db *gorm.DB, actor authz.Actor, request api.AcceptInviteRequest) (api.Member, error) {
	if actor.IsMember() {
		return api.Member{}, newActiveMembershipError()
	}
	user, err := getOwnUser(db, actor)
	if err != nil {
		return api.Member{}, err
	}
	invite, err := verifyInviteCode(db, user.LoginIdentifier, request.InviteCode, actor.RequestTime)
	if err != nil {
		return api.Member{}, err
	}
	var member model.Member
	err = db.Transaction(func(tx *gorm.DB) error {
		member, err = redeemInvite(tx, *invite, user, actor.RequestTime)
		return err
	})
	return toMemberResponse(member), err
}

// verifyInviteCode returns the invite that code opens for loginIdentifier. Call it outside a
// transaction, because a rollback would also undo the count of a failed attempt.
func verifyInviteCode(db *gorm.DB, loginIdentifier, code string, now time.Time) (*model.Invite, error) {
	var invites []model.Invite
	if err := db.Where("code_hash = ?", hashCode(code)).Find(&invites).Error; err != nil {
		return nil, fmt.Errorf("find invite: %w", err)
	}
	if len(invites) == 1 && !isCodeExpired(invites[0].OneTimeCode, now) && isSameLoginIdentifier(invites[0].LoginIdentifier, loginIdentifier) {
		return &invites[0], nil
	}
	err := db.Exec("UPDATE invites SET failed_attempt_count = failed_attempt_count + 1 WHERE login_identifier = ? OR code_hash = ?",
		loginIdentifier, hashCode(code)).Error
	if err != nil {
		return nil, fmt.Errorf("count failed attempt: %w", err)
	}
	return nil, newInvalidInviteCodeError()
}

// redeemInvite uses up invite, and creates the membership or reactivates an earlier one.
func redeemInvite(tx *gorm.DB, invite model.Invite, user model.User, now time.Time) (model.Member, error) {
	if _, err := lockBusiness(tx, invite.BusinessID); err != nil {
		return model.Member{}, err
	}
	inviter, err := database.TakeRow[model.Member](tx.Where("id = ?", invite.CreatedBy), "member", invite.CreatedBy)
	if err != nil {
		return model.Member{}, err
	}
	deletion := tx.Delete(&invite)
	if deletion.Error != nil {
		return model.Member{}, fmt.Errorf("delete invite: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 || !canStillGrant(inviter, invite.Access) {
		return model.Member{}, newInvalidInviteCodeError()
	}

	member := model.Member{
		ID: database.NewID(), BusinessID: invite.BusinessID, UserID: user.ID, Access: invite.Access,
		Active: true, LastSyncedAt: now, CreatedAt: now,
	}
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "business_id"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"role", "store_ids", "permissions", "active", "last_synced_at"}),
	}, clause.Returning{Columns: []clause.Column{{Name: "id"}}}).Create(&member).Error
	if err != nil {
		return model.Member{}, toMemberWriteError(err)
	}
	newMember := authz.Actor{BusinessID: member.BusinessID, MemberID: member.ID, RequestTime: now}
	return member, ledger.RecordAuditEntries(tx, newMember, newMemberAuditEntry(auditActionMemberJoined, member.ID))
}

func canStillGrant(inviter model.Member, access model.Access) bool {
	return inviter.Active && includesAccess(inviter.Access, access) &&
		slices.Contains(getEffectivePermissions(inviter.Access), api.PermissionManageStaff)
}

func newInvalidInviteCodeError() error {
	return apperror.InvalidField("invite_code", "invite_code is wrong, expired, or for another login_identifier")
}
