package account

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
)

// SignIn checks a password and starts a session. It does not reveal whether the account exists.
func SignIn(db *gorm.DB, signer TokenSigner, identifier LoginIdentifier, password string, now time.Time) (api.Session, error) {
	user, err := findUser(db, identifier)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash := getDummyPasswordHash()
	if user != nil {
		passwordHash = user.PasswordHash
	}
	if !isCorrectPassword(passwordHash, password) || user == nil {
		return api.Session{}, apperror.New(api.ErrorCodeInvalidCredentials, "login_identifier or password is wrong")
	}
	return startSession(db, signer, *user, now)
}

// SignOut revokes every token of the caller's session.
func SignOut(db *gorm.DB, actor authz.Actor) error {
	return db.Where("id = ?", actor.SessionID).Delete(&model.Session{}).Error
}

// RefreshToken issues a new token for the caller's session. The old one stays valid until it
// expires, so a lost response signs nobody out.
func RefreshToken(db *gorm.DB, signer TokenSigner, actor authz.Actor) (api.Token, error) {
	err := db.Model(&model.Session{}).Where("id = ?", actor.SessionID).
		Update("expires_at", actor.RequestTime.Add(tokenLifetime)).Error
	if err != nil {
		return api.Token{}, fmt.Errorf("extend session: %w", err)
	}
	token, err := signer.issueToken(actor.SessionID, actor.RequestTime)
	return api.Token{Token: token}, err
}

func startSession(db *gorm.DB, signer TokenSigner, user model.User, now time.Time) (api.Session, error) {
	if err := db.Where("user_id = ? AND expires_at < ?", user.ID, now).Delete(&model.Session{}).Error; err != nil {
		return api.Session{}, fmt.Errorf("delete expired sessions: %w", err)
	}
	session := model.Session{ID: database.NewID(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(tokenLifetime)}
	if err := db.Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	token, err := signer.issueToken(session.ID, now)
	if err != nil {
		return api.Session{}, err
	}
	actor, err := Authenticate(db, signer, token, now)
	return api.Session{Token: token, User: toUserResponse(user), Member: toOwnMemberResponse(actor)}, err
}
