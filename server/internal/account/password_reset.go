package account

import (
	"crypto/subtle"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/mail"
	"sizerun.app/server/internal/model"
)

const resetCodeLifetime = 30 * time.Minute

// SendResetCode mails a code if the account exists and has an address, and succeeds either way.
func SendResetCode(db *gorm.DB, outbox mail.Outbox, identifier LoginIdentifier, language *api.Language, now time.Time) error {
	user, err := findUser(db, identifier)
	if err != nil || user == nil || getEmailAddress(*user) == "" || !outbox.IsEnabled() {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		code, err := issueResetCode(tx, user.ID, now)
		if err != nil {
			return err
		}
		return outbox.Add(tx, mail.NewResetCodeMessage(getEmailAddress(*user), language, code.ResetCode))
	})
}

// IssueMemberResetCode returns a code that the owner passes on to an active member.
func IssueMemberResetCode(db *gorm.DB, actor authz.Actor, memberID uuid.UUID) (api.IssuedResetCode, error) {
	var code api.IssuedResetCode
	err := db.Transaction(func(tx *gorm.DB) error {
		row, err := lockStaffRow(tx, actor, memberID)
		if err != nil {
			return err
		}
		if err := checkCanEdit(actor, row.Member); err != nil {
			return err
		}
		if !row.Active {
			return apperror.InvalidState("member %s is deactivated", memberID)
		}
		if code, err = issueResetCode(tx, row.UserID, actor.RequestTime); err != nil {
			return err
		}
		return ledger.RecordAuditEntries(tx, actor, newMemberAuditEntry(auditActionResetCodeIssued, memberID))
	})
	return code, err
}

// IssueOperatorResetCode returns a code for any account. Only the command line calls it.
func IssueOperatorResetCode(db *gorm.DB, identifier LoginIdentifier, now time.Time) (api.IssuedResetCode, error) {
	user, err := findUser(db, identifier)
	if err != nil {
		return api.IssuedResetCode{}, err
	}
	if user == nil {
		return api.IssuedResetCode{}, apperror.NotFound("account", identifier.Value)
	}
	return issueResetCode(db, user.ID, now)
}

// ResetPassword uses up a reset code, sets the password, revokes every session and starts a new one.
func ResetPassword(
	db *gorm.DB, signer TokenSigner, identifier LoginIdentifier, request api.ResetPasswordRequest, now time.Time,
) (api.Session, error) {
	passwordHash, err := hashPassword("new_password", request.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	user, err := findUser(db, identifier)
	if err != nil {
		return api.Session{}, err
	}
	isCodeValid := false
	if user != nil {
		// A wrong code commits too, so that the attempt is counted.
		err = db.Transaction(func(tx *gorm.DB) error {
			if isCodeValid, err = verifyResetCode(tx, user.ID, request.ResetCode, now); err != nil || !isCodeValid {
				return err
			}
			return replacePassword(tx, user.ID, passwordHash, uuid.Nil)
		})
	}
	if err != nil {
		return api.Session{}, err
	}
	if !isCodeValid {
		return api.Session{}, apperror.InvalidField("reset_code", "reset_code is wrong or expired")
	}
	return startSession(db, signer, *user, now)
}

// SetRecoveryEmail sets where the caller's reset codes go. An empty address removes it.
func SetRecoveryEmail(db *gorm.DB, actor authz.Actor, address string) (api.User, error) {
	address = strings.ToLower(strings.TrimSpace(address))
	if address != "" && !isEmailAddress(address) {
		return api.User{}, apperror.InvalidField("recovery_email", "recovery_email is not an e-mail address")
	}
	// A code that went to the old address must stop working.
	if err := deleteResetCode(db, actor.UserID); err != nil {
		return api.User{}, err
	}
	return updateOwnUser(db, actor, map[string]any{"recovery_email": lo.EmptyableToPtr(address)})
}

// getEmailAddress returns "" for a phone user without a recovery address.
func getEmailAddress(user model.User) string {
	if isEmailAddress(user.LoginIdentifier) {
		return user.LoginIdentifier
	}
	return lo.FromPtr(user.RecoveryEmail)
}

func issueResetCode(db *gorm.DB, userID uuid.UUID, now time.Time) (api.IssuedResetCode, error) {
	code, storedCode := generateCode(now.Add(resetCodeLifetime))
	err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.ResetCode{UserID: userID, OneTimeCode: storedCode}).Error
	if err != nil {
		return api.IssuedResetCode{}, fmt.Errorf("store reset code: %w", err)
	}
	return api.IssuedResetCode{ResetCode: code, ExpiresAt: storedCode.ExpiresAt}, nil
}

func verifyResetCode(tx *gorm.DB, userID uuid.UUID, code string, now time.Time) (bool, error) {
	var stored []model.ResetCode
	if err := tx.Clauses(database.ForUpdate).Where("user_id = ?", userID).Find(&stored).Error; err != nil || len(stored) == 0 {
		return false, err
	}
	if !isCodeExpired(stored[0].OneTimeCode, now) && subtle.ConstantTimeCompare(stored[0].CodeHash, hashCode(code)) == 1 {
		return true, nil
	}
	return false, tx.Model(&stored[0]).Update("failed_attempt_count", stored[0].FailedAttemptCount+1).Error
}

func deleteResetCode(db *gorm.DB, userID uuid.UUID) error {
	return db.Where("user_id = ?", userID).Delete(&model.ResetCode{}).Error
}
