package account

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
)

// businessDeletions are ordered so that documents and ledger rows go before the customers,
// variants and members that they refer to without a cascade.
var businessDeletions = []string{
	// A sale starts with a foreign key check on this row, so the lock waits for the sales in progress
	// and holds back new ones. Otherwise the cascades would deadlock with them.
	"SELECT FROM businesses WHERE id = @business_id FOR UPDATE",
	"DELETE FROM stores WHERE business_id = @business_id",
	"DELETE FROM customers WHERE business_id = @business_id",
	"DELETE FROM audit_entries WHERE business_id = @business_id",
	"DELETE FROM businesses WHERE id = @business_id",
}

// userAnonymizations keep the user's row and memberships, to which ledger rows refer. The name
// becomes a dash, which reads the same in every language.
var userAnonymizations = []string{
	`UPDATE audit_entries SET details = details - 'login_identifier'
		WHERE business_id IN (SELECT business_id FROM members WHERE user_id = @user_id) AND ref_type = 'member'
		AND details->>'login_identifier' = (SELECT login_identifier FROM users WHERE id = @user_id)`,
	"UPDATE members SET active = false WHERE user_id = @user_id",
	"DELETE FROM sessions WHERE user_id = @user_id",
	"DELETE FROM reset_codes WHERE user_id = @user_id",
	"DELETE FROM feedback WHERE user_id = @user_id",
	`UPDATE users SET login_identifier = 'deleted:' || id, name = '—', password_hash = '', recovery_email = NULL,
		anonymized_at = @now WHERE id = @user_id`,
}

// DeleteAccount anonymizes the caller and, for an owner, deletes the business. It returns the paths
// of the photos whose files the caller must then remove.
func DeleteAccount(db *gorm.DB, actor authz.Actor, request api.DeleteAccountRequest) (photoPaths []string, err error) {
	if actor.IsOwner() && !lo.FromPtr(request.DeleteBusiness) {
		return nil, apperror.InvalidState("an owner's account is deleted only with the business; set delete_business").
			WithField("delete_business")
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if actor.IsMember() {
			if photoPaths, err = leaveBusiness(tx, actor); err != nil {
				return err
			}
		}
		return executeStatements(tx, userAnonymizations, map[string]any{"user_id": actor.UserID, "now": actor.RequestTime})
	})
	return photoPaths, err
}

func leaveBusiness(tx *gorm.DB, actor authz.Actor) (photoPaths []string, err error) {
	if _, err := lockBusiness(tx, actor.BusinessID); err != nil {
		return nil, err
	}
	if !actor.IsOwner() {
		return nil, ledger.RecordAuditEntries(tx, actor, newMemberAuditEntry(auditActionAccountDeleted, actor.MemberID))
	}
	err = tx.Raw("SELECT unnest(photo_paths) FROM products WHERE business_id = ?", actor.BusinessID).Scan(&photoPaths).Error
	if err != nil {
		return nil, fmt.Errorf("list photos: %w", err)
	}
	return photoPaths, executeStatements(tx, businessDeletions, map[string]any{"business_id": actor.BusinessID})
}

func executeStatements(tx *gorm.DB, statements []string, arguments map[string]any) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, arguments).Error; err != nil {
			return fmt.Errorf("delete account: %w", err)
		}
	}
	return nil
}
