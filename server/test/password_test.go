package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
	"sizerun.app/server/test/apitest"
)

func TestPasswordChangeRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, user := server.SignUp()
	tablet := server.NewClient(apitest.Decode[api.Session](signIn(server, user.LoginIdentifier, apitest.Password)).Token)

	phone.Post("/me/password", apitest.JSON{"password": apitest.Password, "new_password": newPassword}).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusOK)
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	signIn(server, user.LoginIdentifier, newPassword).RequireStatus(http.StatusOK)
}

func TestSensitiveChangesRequireThePassword(t *testing.T) {
	t.Parallel()
	client, _ := apitest.NewServer(t).SignUp()
	request := apitest.JSON{"password": "wrong password", "new_password": newPassword, "recovery_email": "ben@shop.example"}

	for path, method := range map[string]string{"/me/password": "POST", "/me/recovery-email": "PUT", "/me/delete": "POST"} {
		client.Send(method, path, request).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
}

func TestResetReplacesThePasswordAndRevokesTokens(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)

	resetPassword(shop.Server, clerk.User.LoginIdentifier, issueResetCode(shop, clerk.Member)).RequireStatus(http.StatusOK)

	clerk.Get("/me").RequireStatus(http.StatusUnauthorized)
	signIn(shop.Server, clerk.User.LoginIdentifier, apitest.Password).RequireStatus(http.StatusUnauthorized)
	signIn(shop.Server, clerk.User.LoginIdentifier, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeStopsWorking(t *testing.T) {
	t.Parallel()
	causes := map[string]func(shop *apitest.Shop, clerk staffMember, code string){
		"after 30 minutes": func(shop *apitest.Shop, _ staffMember, _ string) { shop.Server.AdvanceTime(30 * time.Minute) },
		"after 5 failed attempts": func(shop *apitest.Shop, clerk staffMember, _ string) {
			for range 5 {
				resetPassword(shop.Server, clerk.User.LoginIdentifier, "WRONGWRONG")
			}
		},
		"once used": func(shop *apitest.Shop, clerk staffMember, code string) {
			resetPassword(shop.Server, clerk.User.LoginIdentifier, code).RequireStatus(http.StatusOK)
		},
		"when replaced":                  func(shop *apitest.Shop, clerk staffMember, _ string) { issueResetCode(shop, clerk.Member) },
		"when the member is deactivated": func(shop *apitest.Shop, clerk staffMember, _ string) { deactivateMember(shop, clerk.Member) },
	}
	for name, applyCause := range causes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)
			clerk := addClerk(shop)
			code := issueResetCode(shop, clerk.Member)

			applyCause(shop, clerk, code)

			requireRefusedField(t, resetPassword(shop.Server, clerk.User.LoginIdentifier, code), "reset_code")
		})
	}
}

func TestResetDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, user := server.SignUp()

	assert.Equal(t, resetPassword(server, user.LoginIdentifier, "WRONGWRONG").Body, resetPassword(server, generatePhoneNumber(), "WRONGWRONG").Body)
}

func TestOwnerCannotIssueResetCodeForDeactivatedMember(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	deactivateMember(shop, clerk.Member)

	shop.Post("/staff/"+clerk.Member.ID.String()+"/reset-code", nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestOperatorResetCodeOpensAnOwnersAccount(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	identifier := lo.Must(account.ParseLoginIdentifier(shop.Owner.LoginIdentifier, nil))

	code, err := account.IssueOperatorResetCode(apitest.DB, identifier, shop.Server.Now())

	require.NoError(t, err)
	resetPassword(shop.Server, shop.Owner.LoginIdentifier, code.ResetCode).RequireStatus(http.StatusOK)
}
