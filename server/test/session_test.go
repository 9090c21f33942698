package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestSignInIgnoresTheCaseOfAnEmailAddress(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := signIn(shop.Server, " "+strings.ToUpper(shop.Owner.LoginIdentifier), apitest.Password)

	assert.Equal(t, &shop.Member, apitest.Decode[api.Session](response).Member)
}

func TestSignInDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, user := server.SignUp()

	wrongPassword := signIn(server, user.LoginIdentifier, "wrong password")
	unknownAccount := signIn(server, generatePhoneNumber(), apitest.Password)

	wrongPassword.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownAccount.Body)
}

func TestSignInRejectsBytesPastBcryptsLimit(t *testing.T) {
	t.Parallel()
	server, phoneNumber, password := apitest.NewServer(t), generatePhoneNumber(), strings.Repeat("p", 72)
	server.NewClient("").Post("/auth/signup", apitest.JSON{"login_identifier": phoneNumber, "password": password}).RequireStatus(http.StatusCreated)

	signIn(server, phoneNumber, password+"x").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestEveryFormOfAPhoneNumberReachesOneAccount(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	send := func(path, phoneNumber string) api.User {
		request := apitest.JSON{"login_identifier": phoneNumber, "password": apitest.Password, "region": "VN"}
		return apitest.Decode[api.Session](client.Post(path, request)).User
	}
	digits := lo.RandomString(6, lo.NumbersCharset)
	user := send("/auth/signup", "0912 "+digits)

	for _, prefix := range []string{"0912", "+84 912 ", "84912", "(091) 2-", "０９１２"} {
		assert.Equal(t, user, send("/auth/login", prefix+digits), prefix)
	}
}

func TestNumberRegisteredWithoutRegionSignsInWithOne(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	request := apitest.JSON{"login_identifier": strings.TrimPrefix(generatePhoneNumber(), "+86"), "password": apitest.Password}
	user := apitest.Decode[api.Session](client.Post("/auth/signup", request)).User

	response := client.Post("/auth/login", lo.Assign(request, apitest.JSON{"region": "CN"}))

	assert.Equal(t, user, apitest.Decode[api.Session](response).User)
}

func TestSignUpRejectsMalformedLoginIdentifier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, loginIdentifier := range []string{"ana", "123", "+999 123456", "Ana <ana@shop.example>"} {
		requireRefusedField(t, signUpWithCode(server, loginIdentifier, ""), "login_identifier")
	}
}

func TestSignUpRejectsRegisteredLoginIdentifier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, user := server.SignUp()

	signUpWithCode(server, user.LoginIdentifier, "").RequireError(http.StatusConflict, api.ErrorCodeDuplicateKey)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, user := server.SignUp()
	tablet := server.NewClient(apitest.Decode[api.Session](signIn(server, user.LoginIdentifier, apitest.Password)).Token)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshedTokenOutlivesTheFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, _ := server.SignUp()
	server.AdvanceTime(29 * 24 * time.Hour)

	refreshed := apitest.Decode[api.Token](client.Post("/auth/refresh", nil))
	server.AdvanceTime(2 * 24 * time.Hour)

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	server.NewClient(refreshed.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestMemberCannotCreateSecondBusiness(t *testing.T) {
	t.Parallel()
	request := apitest.JSON{"name": "Second", "store_name": "Stall", "currency": "USD", "timezone": "UTC"}

	apitest.NewShop(t).Post("/businesses", request).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}
