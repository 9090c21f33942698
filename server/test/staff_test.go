package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestPermissionChangeAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop, api.PermissionViewReports)

	updateMember(shop.Client, clerk.Member, apitest.JSON{"permissions": []string{}}).RequireStatus(http.StatusOK)

	clerk.Get("/audit-entries").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDeactivatedMemberKeepsOnlyTheirAccount(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)

	deactivateMember(shop, clerk.Member)

	clerk.Get("/stores").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	assert.Nil(t, apitest.Decode[api.Profile](clerk.Get("/me")).Member)
}

func TestMemberWhoIsActiveElsewhereCannotBeReactivated(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	deactivateMember(shop, clerk.Member)
	clerk.Post("/businesses", apitest.JSON{"name": "Own", "store_name": "Own", "currency": "USD", "timezone": "UTC"})

	response := updateMember(shop.Client, clerk.Member, apitest.JSON{"active": true})

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestStaffManagerCannotEditSomeoneWithMoreAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	editor := addClerk(shop, api.PermissionManageStaff)
	targets := map[string]api.Member{
		"the owner":          shop.Member,
		"themselves":         editor.Member,
		"a higher role":      addMember(shop, api.RoleManager, nil).Member,
		"another permission": addClerk(shop, api.PermissionViewCost).Member,
		"another store":      addMember(shop, api.RoleClerk, nil, createStore(shop, "Stall B").ID).Member,
	}
	reducedAccess := apitest.JSON{"role": "clerk", "permissions": []string{}, "store_ids": []uuid.UUID{shop.Store.ID}}

	for name, target := range targets {
		assert.Equal(t, http.StatusForbidden, updateMember(editor.Client, target, reducedAccess).Status, name)
	}
}

func TestStaffManagerCannotGrantWhatTheyLack(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	editor, clerk := addClerk(shop, api.PermissionManageStaff), addClerk(shop)
	invite := apitest.JSON{
		"login_identifier": generatePhoneNumber(), "role": "clerk", "permissions": []string{}, "store_ids": []uuid.UUID{shop.Store.ID},
	}

	for _, grant := range []apitest.JSON{
		{"role": "manager"}, {"permissions": []string{"view_cost"}}, {"store_ids": []uuid.UUID{createStore(shop, "Stall B").ID}},
	} {
		assert.Equal(t, http.StatusForbidden, updateMember(editor.Client, clerk.Member, grant).Status, grant)
		assert.Equal(t, http.StatusForbidden, editor.Post("/staff/invite", lo.Assign(invite, grant)).Status, grant)
	}
}

func TestStaffManagerGrantsWhatTheyHold(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	editor, clerk := addClerk(shop, api.PermissionManageStaff, api.PermissionExpenses), addClerk(shop)

	response := updateMember(editor.Client, clerk.Member, apitest.JSON{"permissions": []string{"expenses"}})

	assert.Equal(t, []api.Permission{api.PermissionExpenses}, apitest.Decode[api.StaffMember](response).Permissions)
}

func TestNobodyCanBeMadeOwner(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	requireRefusedField(t, updateMember(shop.Client, addClerk(shop).Member, apitest.JSON{"role": "owner"}), "role")
}

func TestLastSyncIsRecordedAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	syncTime := apitest.StartTime.Add(time.Hour)

	shop.Server.SetTime(syncTime)
	clerk.Get("/me")
	shop.Server.AdvanceTime(30 * time.Second)
	clerk.Get("/me")

	staff := apitest.Decode[api.StaffMemberList](shop.Get("/staff")).Items
	assert.WithinDuration(t, syncTime, staff[1].LastSyncedAt, time.Second)
}
