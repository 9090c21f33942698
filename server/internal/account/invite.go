package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/mail"
	"sizerun.app/server/internal/model"
)

const inviteLifetime = 7 * 24 * time.Hour

var inviteKeyset = database.Keyset[model.Invite]{
	Columns: []string{"id"}, IsDescending: true,
	GetKey: func(invite model.Invite) []any { return []any{invite.ID} },
}

// CreateInvite stores an invite in place of any earlier one for the same person. The code is
// mailed when that is possible, and otherwise returned.
func CreateInvite(db *gorm.DB, outbox mail.Outbox, actor authz.Actor, request api.CreateInviteRequest) (api.Invite, error) {
	identifier, err := ParseLoginIdentifier(request.LoginIdentifier, request.Region)
	if err != nil {
		return api.Invite{}, err
	}
	role := api.Role(request.Role)
	access := model.Access{
		Role: role, StoreIDs: request.StoreIDs,
		Permissions: toPermissionNames(lo.FromPtrOr(request.Permissions, getDefaultPermissions(role))),
	}
	if err := checkCanGrant(actor, access); err != nil {
		return api.Invite{}, err
	}
	code, storedCode := generateCode(actor.RequestTime.Add(inviteLifetime))
	invite := model.Invite{
		ID: database.NewID(), BusinessID: actor.BusinessID, LoginIdentifier: identifier.Value, Access: access,
		OneTimeCode: storedCode, CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}

	response := toInviteResponse(invite, actor.RequestTime)
	err = db.Transaction(func(tx *gorm.DB) error {
		business, err := lockBusiness(tx, actor.BusinessID)
		if err != nil {
			return err
		}
		if err := checkCanInvite(tx, actor, identifier); err != nil {
			return err
		}
		if err := replaceInvite(tx, actor, invite); err != nil {
			return err
		}
		if !outbox.IsEnabled() || !isEmailAddress(invite.LoginIdentifier) {
			response.InviteCode = &code
			return nil
		}
		return outbox.Add(tx, mail.NewInviteMessage(invite.LoginIdentifier, request.Language, actor.UserName, business.Name, code))
	})
	return response, err
}

// checkCanInvite refuses an active member, and a former member whom actor may not reactivate.
// It compares identifiers as acceptance does, so another form of a phone number is no way around it.
func checkCanInvite(tx *gorm.DB, actor authz.Actor, identifier LoginIdentifier) error {
	var rows []staffRow
	if err := selectStaff(tx, actor).Find(&rows).Error; err != nil {
		return fmt.Errorf("list staff: %w", err)
	}
	for _, row := range rows {
		if !isSameLoginIdentifier(row.LoginIdentifier, identifier.Value) {
			continue
		}
		if row.Active {
			return apperror.New(api.ErrorCodeDuplicateKey, "login_identifier is already a member").WithField("login_identifier")
		}
		if err := checkCanEdit(actor, row.Member); err != nil {
			return err
		}
	}
	return nil
}

func replaceInvite(tx *gorm.DB, actor authz.Actor, invite model.Invite) error {
	var earlierInvites []model.Invite
	err := tx.Where("business_id = ? AND login_identifier = ?", invite.BusinessID, invite.LoginIdentifier).Find(&earlierInvites).Error
	if err != nil {
		return fmt.Errorf("find earlier invite: %w", err)
	}
	for _, earlierInvite := range earlierInvites {
		if err := deleteInvite(tx, actor, earlierInvite); err != nil {
			return err
		}
	}
	if err := tx.Create(&invite).Error; err != nil {
		return fmt.Errorf("create invite: %w", err)
	}
	return recordInviteAction(tx, actor, auditActionMemberInvited, invite)
}

// ListInvites returns a page of the invites that have not been accepted, newest first.
func ListInvites(db *gorm.DB, actor authz.Actor, params api.ListInvitesParams) (api.InviteList, error) {
	query := db.Model(&model.Invite{}).Where("business_id = ?", actor.BusinessID)
	invites, nextCursor, err := database.ListPage(query, inviteKeyset, params.Limit, params.Cursor)
	items := lo.Map(invites, func(invite model.Invite, _ int) api.Invite { return toInviteResponse(invite, actor.RequestTime) })
	return api.InviteList{Items: items, NextCursor: nextCursor}, err
}

// RevokeInvite deletes an invite that actor could have created.
func RevokeInvite(db *gorm.DB, actor authz.Actor, inviteID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if _, err := lockBusiness(tx, actor.BusinessID); err != nil {
			return err
		}
		invite, err := database.TakeBusinessRow[model.Invite](tx, actor.BusinessID, "invite", inviteID)
		if err != nil {
			return err
		}
		if err := deleteInvite(tx, actor, invite); err != nil {
			return err
		}
		return recordInviteAction(tx, actor, auditActionInviteRevoked, invite)
	})
}

func deleteInvite(tx *gorm.DB, actor authz.Actor, invite model.Invite) error {
	if err := checkCanGrant(actor, invite.Access); err != nil {
		return err
	}
	return tx.Delete(&invite).Error
}

// deleteMemberInvites deletes every invite to the member's business that the member could accept.
func deleteMemberInvites(tx *gorm.DB, member staffRow) error {
	var invites []model.Invite
	if err := tx.Where("business_id = ?", member.BusinessID).Find(&invites).Error; err != nil {
		return fmt.Errorf("list invites: %w", err)
	}
	inviteIDs := lo.FilterMap(invites, func(invite model.Invite, _ int) (uuid.UUID, bool) {
		return invite.ID, isSameLoginIdentifier(invite.LoginIdentifier, member.LoginIdentifier)
	})
	return tx.Where("id = ANY(?)", database.UUIDArray(inviteIDs)).Delete(&model.Invite{}).Error
}

func recordInviteAction(tx *gorm.DB, actor authz.Actor, action string, invite model.Invite) error {
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: action, RefType: api.DocumentTypeMember, RefID: invite.ID,
		Details: map[string]any{"login_identifier": invite.LoginIdentifier, "role": invite.Role},
	})
}

func toInviteResponse(invite model.Invite, now time.Time) api.Invite {
	return api.Invite{
		ID: invite.ID, LoginIdentifier: invite.LoginIdentifier, Role: invite.Role, StoreIDs: invite.StoreIDs,
		Permissions: getEffectivePermissions(invite.Access), ExpiresAt: invite.ExpiresAt,
		IsExpired: isCodeExpired(invite.OneTimeCode, now),
	}
}
