package account

import (
	"crypto/rand"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/model"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// getDummyPasswordHash gives sign-in the same duration for an unknown account as for a known one.
var getDummyPasswordHash = sync.OnceValue(func() string { return lo.Must(hashPassword("password", rand.Text())) })

// VerifyPassword returns a 401 unless password is the caller's.
func VerifyPassword(db *gorm.DB, actor authz.Actor, password string) error {
	user, err := getOwnUser(db, actor)
	if err == nil && !isCorrectPassword(user.PasswordHash, password) {
		return apperror.New(api.ErrorCodeInvalidCredentials, "password is wrong").WithField("password")
	}
	return err
}

// ChangePassword sets the caller's password and revokes their other sessions.
func ChangePassword(db *gorm.DB, actor authz.Actor, newPassword string) error {
	passwordHash, err := hashPassword("new_password", newPassword)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error { return replacePassword(tx, actor.UserID, passwordHash, actor.SessionID) })
}

// replacePassword also revokes the user's reset code and every session but keptSessionID.
func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := deleteResetCode(tx, userID); err != nil {
		return err
	}
	if err := tx.Model(&model.User{}).Where("id = ?", userID).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password: %w", err)
	}
	return tx.Where("user_id = ? AND id <> ?", userID, keptSessionID).Delete(&model.Session{}).Error
}

// hashPassword hashes the value of the request field fieldName.
func hashPassword(fieldName, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField(fieldName, "%s has %d bytes; the limit is %d", fieldName, len(password), maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

func isCorrectPassword(passwordHash, password string) bool {
	// bcrypt ignores the bytes past its limit when it compares.
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}
