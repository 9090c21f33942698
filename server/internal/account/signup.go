package account

import (
	"fmt"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// SignUp creates a user, their first session and, with an invite code, their membership.
func SignUp(db *gorm.DB, signer TokenSigner, request api.SignUpRequest, now time.Time) (api.Session, error) {
	identifier, err := ParseLoginIdentifier(request.LoginIdentifier, request.Region)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := hashPassword("password", request.Password)
	if err != nil {
		return api.Session{}, err
	}
	var invite *model.Invite
	if code := text.Normalize(lo.FromPtr(request.InviteCode)); code != "" {
		if invite, err = verifyInviteCode(db, identifier.Value, code, now); err != nil {
			return api.Session{}, err
		}
	}
	user := model.User{
		ID: database.NewID(), LoginIdentifier: identifier.Value, Name: text.Normalize(lo.FromPtr(request.Name)),
		PasswordHash: passwordHash, CreatedAt: now,
	}

	var session api.Session
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := createUser(tx, identifier, user); err != nil {
			return err
		}
		if invite != nil {
			if _, err := redeemInvite(tx, *invite, user, now); err != nil {
				return err
			}
		}
		session, err = startSession(tx, signer, user, now)
		return err
	})
	return session, err
}

func createUser(tx *gorm.DB, identifier LoginIdentifier, user model.User) error {
	existingUser, err := findUser(tx, identifier)
	if err != nil {
		return err
	}
	if existingUser == nil {
		err = tx.Create(&user).Error
	}
	if existingUser != nil || database.IsConstraintViolation(err, "users_login_identifier_key") {
		return apperror.New(api.ErrorCodeDuplicateKey, "login_identifier is already registered").WithField("login_identifier")
	}
	if err != nil {
		return fmt.Errorf("create user: %w", err)
	}
	return nil
}
