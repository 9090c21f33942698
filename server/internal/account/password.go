package account

import (
	"crypto/rand"
	"sync"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"sizerun.app/server/internal/apperror"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// getDummyPasswordHash gives sign-in the same duration for an unknown account as for a known one.
var getDummyPasswordHash = sync.OnceValue(func() string { return lo.Must(hashPassword("password", rand.Text())) })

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
