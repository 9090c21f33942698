package account

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"time"

	"sizerun.app/server/internal/model"
)

const (
	codeLength            = 10
	maxFailedAttemptCount = 5
)

// codeNormalizer removes separators, and corrects the digits that base32 lacks to the letters that
// they resemble.
var codeNormalizer = strings.NewReplacer(" ", "", "-", "", "0", "O", "1", "I", "8", "B")

// generateCode returns a random base32 code and its stored form.
func generateCode(expiresAt time.Time) (string, model.OneTimeCode) {
	code := rand.Text()[:codeLength]
	return code, model.OneTimeCode{CodeHash: hashCode(code), ExpiresAt: expiresAt}
}

func hashCode(code string) []byte {
	hash := sha256.Sum256([]byte(codeNormalizer.Replace(strings.ToUpper(strings.TrimSpace(code)))))
	return hash[:]
}

func isCodeExpired(code model.OneTimeCode, now time.Time) bool {
	return !now.Before(code.ExpiresAt) || code.FailedAttemptCount >= maxFailedAttemptCount
}
