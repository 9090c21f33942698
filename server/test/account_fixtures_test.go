package test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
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
