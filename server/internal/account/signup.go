package account

import (
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/nyaruka/phonenumbers"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// SignUp creates a user and their first session.
func SignUp(db *gorm.DB, signer TokenSigner, request api.SignUpRequest, now time.Time) (api.Session, error) {
	loginIdentifier, err := normalizeLoginIdentifier(request.LoginIdentifier)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := hashPassword(request.Password)
	if err != nil {
		return api.Session{}, err
	}
	user := model.User{
		ID: database.NewID(), LoginIdentifier: loginIdentifier, Name: text.Normalize(lo.FromPtr(request.Name)),
		PasswordHash: passwordHash, CreatedAt: now,
	}
	session := model.Session{ID: database.NewID(), UserID: user.ID, CreatedAt: now}

	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
	if database.IsConstraintViolation(err, "users_login_identifier_key") {
		return api.Session{}, apperror.New(api.ErrorCodeDuplicateKey, "login_identifier is already registered").
			WithField("login_identifier")
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("create user: %w", err)
	}
	token, err := signer.issueToken(session.ID, now)
	return api.Session{Token: token, User: api.User{ID: user.ID, LoginIdentifier: user.LoginIdentifier, Name: user.Name}}, err
}

func hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField("password", "password has %d bytes; the limit is %d", len(password), maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

func normalizeLoginIdentifier(input string) (string, error) {
	input = strings.ToLower(strings.TrimSpace(input))
	if address, err := mail.ParseAddress(input); err == nil && address.Address == input {
		return input, nil
	}
	if number, err := phonenumbers.Parse(input, ""); err == nil && phonenumbers.IsPossibleNumber(number) {
		return phonenumbers.Format(number, phonenumbers.E164), nil
	}
	return "", apperror.InvalidField("login_identifier", "login_identifier is neither an e-mail address nor a phone number")
}
