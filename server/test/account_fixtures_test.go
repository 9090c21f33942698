package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/config"
	"sizerun.app/server/test/apitest"
)

// staffMember is a signed-in member other than the owner.
type staffMember struct {
	*apitest.Client
	User   api.User
	Member api.Member
}

func createStore(shop *apitest.Shop, name string) api.Store {
	shop.T.Helper()
	return apitest.Decode[api.Store](shop.Post("/stores", apitest.JSON{"name": name}))
}

// addMember invites and signs up a member of storeIDs, or of the shop's first store by default.
func addMember(shop *apitest.Shop, role api.Role, permissions []api.Permission, storeIDs ...uuid.UUID) staffMember {
	shop.T.Helper()
	invite := apitest.Decode[api.Invite](shop.Post("/staff/invite", apitest.JSON{
		"login_identifier": generatePhoneNumber(), "role": role, "permissions": lo.CoalesceSliceOrEmpty(permissions),
		"store_ids": lo.CoalesceSliceOrEmpty(storeIDs, []uuid.UUID{shop.Store.ID}),
	}))
	session := apitest.Decode[api.Session](signUpWithCode(shop.Server, invite.LoginIdentifier, *invite.InviteCode))
	return staffMember{Client: shop.Server.NewClient(session.Token), User: session.User, Member: *session.Member}
}

// addClerk adds a clerk of the shop's first store who holds only permissions.
func addClerk(shop *apitest.Shop, permissions ...api.Permission) staffMember {
	shop.T.Helper()
	return addMember(shop, api.RoleClerk, permissions)
}

// addManagerWithout adds a manager of the shop's first store who holds every other permission.
func addManagerWithout(shop *apitest.Shop, missingPermissions ...api.Permission) staffMember {
	shop.T.Helper()
	return addMember(shop, api.RoleManager, lo.Without(authz.AllPermissions, missingPermissions...))
}

func signUpWithCode(server *apitest.Server, loginIdentifier, inviteCode string) *apitest.Response {
	return server.NewClient("").Post("/auth/signup", apitest.JSON{
		"login_identifier": loginIdentifier, "password": apitest.Password, "name": "Ben Okafor", "invite_code": inviteCode,
	})
}

// generatePhoneNumber returns a random Chinese mobile number in E.164.
func generatePhoneNumber() string { return "+86138" + lo.RandomString(8, lo.NumbersCharset) }

func signIn(server *apitest.Server, loginIdentifier, password string) *apitest.Response {
	return server.NewClient("").Post("/auth/login", apitest.JSON{"login_identifier": loginIdentifier, "password": password})
}

// inviteClerk invites loginIdentifier to the shop's first store, on behalf of inviter.
func inviteClerk(shop *apitest.Shop, inviter *apitest.Client, loginIdentifier string) api.Invite {
	shop.T.Helper()
	return apitest.Decode[api.Invite](inviter.Post("/staff/invite", apitest.JSON{
		"login_identifier": loginIdentifier, "role": api.RoleClerk, "store_ids": []uuid.UUID{shop.Store.ID},
	}))
}

func updateMember(editor *apitest.Client, member api.Member, changes apitest.JSON) *apitest.Response {
	return editor.Patch("/staff/"+member.ID.String(), changes)
}

func deactivateMember(shop *apitest.Shop, member api.Member) {
	shop.T.Helper()
	updateMember(shop.Client, member, apitest.JSON{"active": false}).RequireStatus(http.StatusOK)
}

func issueResetCode(shop *apitest.Shop, member api.Member) string {
	shop.T.Helper()
	return apitest.Decode[api.IssuedResetCode](shop.Post("/staff/"+member.ID.String()+"/reset-code", nil)).ResetCode
}

const newPassword = "a different password"

func resetPassword(server *apitest.Server, loginIdentifier, resetCode string) *apitest.Response {
	return server.NewClient("").Post("/auth/reset-password", apitest.JSON{
		"login_identifier": loginIdentifier, "reset_code": resetCode, "new_password": newPassword,
	})
}

// requireRefusedField stops the test unless response is a 400 that names only field.
func requireRefusedField(t *testing.T, response *apitest.Response, field string) {
	t.Helper()
	refusal := response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(t, []api.ErrorDetail{{Field: &field}}, refusal.Details)
}

// withRedisURL is a server option.
func withRedisURL(redisURL string) func(*config.Config) {
	return func(settings *config.Config) { settings.RedisURL = redisURL }
}
