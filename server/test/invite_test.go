package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/test/apitest"
)

func TestInvitedManagerGetsTheRolesDefaultPermissions(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	invite := apitest.Decode[api.Invite](shop.Post("/staff/invite", apitest.JSON{
		"login_identifier": generatePhoneNumber(), "role": "manager", "store_ids": []uuid.UUID{shop.Store.ID},
	}))

	session := apitest.Decode[api.Session](signUpWithCode(shop.Server, invite.LoginIdentifier, *invite.InviteCode))

	assert.Equal(t, lo.Without(authz.AllPermissions, api.PermissionManageStaff), session.Member.Permissions)
}

func TestInviteCodeIgnoresCaseAndSeparators(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	invite := inviteClerk(shop, shop.Client, generatePhoneNumber())
	typedCode := strings.ToLower((*invite.InviteCode)[:5] + " - " + (*invite.InviteCode)[5:])

	signUpWithCode(shop.Server, invite.LoginIdentifier, typedCode).RequireStatus(http.StatusCreated)
}

func TestInviteMatchesNumberTypedWithoutCountryCode(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	invite := inviteClerk(shop, shop.Client, generatePhoneNumber())

	signUpWithCode(shop.Server, strings.TrimPrefix(invite.LoginIdentifier, "+86"), *invite.InviteCode).RequireStatus(http.StatusCreated)
}

func TestInviteCodeIsTiedToItsLoginIdentifier(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	invite, otherNumber := inviteClerk(shop, shop.Client, generatePhoneNumber()), generatePhoneNumber()

	requireRefusedField(t, signUpWithCode(shop.Server, otherNumber, *invite.InviteCode), "invite_code")

	signIn(shop.Server, otherNumber, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestInviteCodeStopsWorking(t *testing.T) {
	t.Parallel()
	causes := map[string]func(shop *apitest.Shop, inviter staffMember, invite api.Invite){
		"after 7 days": func(shop *apitest.Shop, _ staffMember, _ api.Invite) { shop.Server.AdvanceTime(7 * 24 * time.Hour) },
		"after 5 failed attempts": func(shop *apitest.Shop, _ staffMember, invite api.Invite) {
			for range 5 {
				signUpWithCode(shop.Server, invite.LoginIdentifier, "WRONGWRONG")
			}
		},
		"when revoked": func(shop *apitest.Shop, _ staffMember, invite api.Invite) {
			shop.Delete("/invites/" + invite.ID.String()).RequireStatus(http.StatusNoContent)
		},
		"when replaced": func(shop *apitest.Shop, _ staffMember, invite api.Invite) {
			inviteClerk(shop, shop.Client, invite.LoginIdentifier)
		},
		"when the inviter is deactivated": func(shop *apitest.Shop, inviter staffMember, _ api.Invite) {
			deactivateMember(shop, inviter.Member)
		},
		"when the inviter loses manage_staff": func(shop *apitest.Shop, inviter staffMember, _ api.Invite) {
			updateMember(shop.Client, inviter.Member, apitest.JSON{"permissions": []string{}})
		},
		"when the inviter loses the store": func(shop *apitest.Shop, inviter staffMember, _ api.Invite) {
			updateMember(shop.Client, inviter.Member, apitest.JSON{"store_ids": []uuid.UUID{createStore(shop, "Stall B").ID}})
		},
	}
	for name, applyCause := range causes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)
			inviter := addClerk(shop, api.PermissionManageStaff)
			invite := inviteClerk(shop, inviter.Client, generatePhoneNumber())

			applyCause(shop, inviter, invite)

			requireRefusedField(t, signUpWithCode(shop.Server, invite.LoginIdentifier, *invite.InviteCode), "invite_code")
		})
	}
}

func TestInviteCodeWorksOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	client, user := shop.Server.SignUp()
	request := apitest.JSON{"invite_code": inviteClerk(shop, shop.Client, user.LoginIdentifier).InviteCode}
	deactivateMember(shop, apitest.Decode[api.Member](client.Post("/invites/accept", request)))

	requireRefusedField(t, client.Post("/invites/accept", request), "invite_code")
}

func TestFormerMemberRejoinsWithTheSameMembership(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	deactivateMember(shop, clerk.Member)
	invite := inviteClerk(shop, shop.Client, clerk.User.LoginIdentifier)

	member := apitest.Decode[api.Member](clerk.Post("/invites/accept", apitest.JSON{"invite_code": invite.InviteCode}))

	assert.Equal(t, clerk.Member, member)
}

func TestActiveMemberCannotAcceptAnInvite(t *testing.T) {
	t.Parallel()
	shop, otherShop := apitest.NewShop(t), apitest.NewShop(t)
	invite := inviteClerk(shop, shop.Client, otherShop.Owner.LoginIdentifier)

	response := otherShop.Post("/invites/accept", apitest.JSON{"invite_code": invite.InviteCode})

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestListedInviteHasNoCode(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	invite := inviteClerk(shop, shop.Client, generatePhoneNumber())
	invite.InviteCode = nil

	listed := apitest.Decode[api.InviteList](shop.Get("/invites")).Items

	require.Len(t, listed, 1)
	listed[0].ExpiresAt = listed[0].ExpiresAt.UTC()
	assert.Equal(t, invite, listed[0])
}

func TestDeactivationRevokesTheMembersPendingInvite(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	deactivateMember(shop, clerk.Member)
	invite := inviteClerk(shop, shop.Client, clerk.User.LoginIdentifier)
	updateMember(shop.Client, clerk.Member, apitest.JSON{"active": true}).RequireStatus(http.StatusOK)
	deactivateMember(shop, clerk.Member)

	response := clerk.Post("/invites/accept", apitest.JSON{"invite_code": invite.InviteCode})

	requireRefusedField(t, response, "invite_code")
}

func TestInviteWithoutCountryCodeCannotReactivateSomeoneWithMoreAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	inviter, formerManager := addClerk(shop, api.PermissionManageStaff), addManagerWithout(shop)
	deactivateMember(shop, formerManager.Member)

	response := inviter.Post("/staff/invite", apitest.JSON{
		"login_identifier": strings.TrimPrefix(formerManager.User.LoginIdentifier, "+86"),
		"role":             api.RoleClerk, "store_ids": []uuid.UUID{shop.Store.ID},
	})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
