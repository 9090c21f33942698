package account

import (
	"fmt"
	"net/mail"
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"
	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/model"
)

var (
	phoneSeparators = regexp.MustCompile(`[\s().-]`)
	phonePattern    = regexp.MustCompile(`^\+?\d{6,15}$`)
)

// LoginIdentifier is an e-mail address or a phone number in the form in which it is stored.
type LoginIdentifier struct {
	// Value is a lower-case e-mail address, a phone number in E.164, or the typed digits of a phone
	// number whose country is unknown.
	Value string
	// typedDigits finds an account that was registered while its country was unknown.
	typedDigits string
}

// ParseLoginIdentifier normalizes input. region, if known, completes a number without a country code.
func ParseLoginIdentifier(input string, region *string) (LoginIdentifier, error) {
	// NFKC converts the full-width characters of Chinese keyboards.
	input = strings.ToLower(strings.TrimSpace(norm.NFKC.String(input)))
	if isEmailAddress(input) {
		return LoginIdentifier{Value: input}, nil
	}
	digits := phoneSeparators.ReplaceAllString(input, "")
	if !phonePattern.MatchString(digits) {
		return LoginIdentifier{}, newInvalidLoginIdentifierError()
	}
	hasCountryCode := strings.HasPrefix(digits, "+")
	number, err := phonenumbers.Parse(digits, strings.ToUpper(lo.FromPtr(region)))
	switch {
	// A device's region is only a guess, so it applies only to a number that is valid there.
	case err == nil && (phonenumbers.IsValidNumber(number) || hasCountryCode && phonenumbers.IsPossibleNumber(number)):
		return LoginIdentifier{Value: phonenumbers.Format(number, phonenumbers.E164), typedDigits: digits}, nil
	case hasCountryCode:
		return LoginIdentifier{}, newInvalidLoginIdentifierError()
	default:
		return LoginIdentifier{Value: digits}, nil
	}
}

func newInvalidLoginIdentifierError() error {
	return apperror.InvalidField("login_identifier", "login_identifier is neither an e-mail address nor a phone number")
}

func isEmailAddress(value string) bool {
	address, err := mail.ParseAddress(value)
	return err == nil && address.Address == value
}

// isSameLoginIdentifier compares two stored values. A phone number without a country code matches
// the same number with one, since the inviter's device and the invitee's can differ in region.
func isSameLoginIdentifier(first, second string) bool {
	if isEmailAddress(first) || isEmailAddress(second) {
		return first == second
	}
	return phonenumbers.IsNumberMatch(first, second) >= phonenumbers.NSN_MATCH
}

// findUser returns the user who is registered under identifier, or nil.
func findUser(db *gorm.DB, identifier LoginIdentifier) (*model.User, error) {
	var users []model.User
	err := db.Where("login_identifier IN (?, ?)", identifier.Value, identifier.typedDigits).Order("id").Limit(1).Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("find user: %w", err)
	}
	return lo.FirstOrEmpty(lo.ToSlicePtr(users)), nil
}
