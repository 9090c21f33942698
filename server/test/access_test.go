package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/test/apitest"
)

func getRouteCasesFrom(minLevel accessLevel) []routeCase {
	return lo.Filter(routeCases, func(route routeCase, _ int) bool { return route.rule.level >= minLevel })
}

// resolveRandomly suits a request that must be refused before any record is read.
func resolveRandomly(string) string { return uuid.NewString() }

func assertStatus(t *testing.T, expectedStatus int, response *apitest.Response, description string) {
	t.Helper()
	assert.Equal(t, expectedStatus, response.Status, "%s: %.300s", description, response.Body)
}

func assertSuccess(t *testing.T, response *apitest.Response, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %.300s", description, response.Body)
}

func setPermissions(shop accessShop, member staffMember, permissions []api.Permission) {
	shop.T.Helper()
	updateMember(shop.Client, member.Member, apitest.JSON{"permissions": lo.CoalesceSliceOrEmpty(permissions)}).RequireStatus(http.StatusOK)
}

func TestAccessTableCoversEveryRoute(t *testing.T) {
	t.Parallel()
	var contractRoutes []string
	for path, pathItem := range apitest.Contract.Paths.Map() {
		for method := range pathItem.Operations() {
			contractRoutes = append(contractRoutes, method+" "+path)
		}
	}
	tableRoutes := lo.Map(routeCases, func(route routeCase, _ int) string { return route.request.getRoute() })

	missingRoutes, unknownRoutes := lo.Difference(contractRoutes, tableRoutes)

	assert.Empty(t, missingRoutes, "add these routes to an access_<domain>_test.go file")
	assert.Empty(t, unknownRoutes, "these routes are not in openapi.yaml")
}

func TestOnlyPublicRoutesAnswerWithoutAToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	for _, route := range routeCases {
		isRefused := route.request.send(client, resolveRandomly).Status == http.StatusUnauthorized
		assert.Equal(t, route.rule.level != levelPublic, isRefused, route.request.line)
	}
}

func TestDeactivatedMemberIsRefusedByEveryBusinessRoute(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	manager := addManagerWithout(shop)
	deactivateMember(shop, manager.Member)

	for _, route := range getRouteCasesFrom(levelMember) {
		assertStatus(t, http.StatusForbidden, route.request.send(manager.Client, resolveRandomly), route.request.line)
	}
}

func TestEveryRouteSucceedsWithExactlyItsAccess(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	clerk := shop.addStoreMember(api.RoleClerk, nil)

	for _, route := range getRouteCasesFrom(levelMember) {
		setPermissions(shop, clerk, route.rule.permissions)
		client := lo.Ternary(route.rule.level == levelOwner, shop.Client, clerk.Client)
		assertSuccess(t, route.request.send(client, shop.newRecordSet().resolve), route.request.line)
	}
}

func TestEachMissingPermissionIsRefused(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	manager, records := shop.addStoreMember(api.RoleManager, nil), shop.newRecordSet()

	for _, permission := range authz.AllPermissions {
		setPermissions(shop, manager, lo.Without(authz.AllPermissions, permission))
		for _, route := range routeCases {
			if slices.Contains(route.rule.permissions, permission) {
				assertStatus(t, http.StatusForbidden, route.request.send(manager.Client, records.resolve), route.request.line+" without "+string(permission))
			}
		}
	}
}

func TestOwnerRoutesRefuseAManagerWithEveryPermission(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	manager, records := addManagerWithout(shop.Shop), shop.newRecordSet()

	for _, route := range getRouteCasesFrom(levelOwner) {
		assertStatus(t, http.StatusForbidden, route.request.send(manager.Client, records.resolve), route.request.line)
	}
}

func TestEachIDOfAnotherBusinessIsNotFound(t *testing.T) {
	t.Parallel()
	shop, foreignRecords := newAccessShop(t), newAccessShop(t).newRecordSet()
	ownRecords := shop.newRecordSet()

	for _, route := range getRouteCasesFrom(levelMember) {
		for _, foreignPlaceholder := range route.request.getIDPlaceholders() {
			response := route.request.send(shop.Client, func(placeholder string) string {
				return lo.Ternary(placeholder == foreignPlaceholder, foreignRecords, ownRecords).resolve(placeholder)
			})
			assertStatus(t, http.StatusNotFound, response, route.request.line+" with another business's "+foreignPlaceholder)
		}
	}
}

func TestStoreWithoutAccessIsRefused(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	outsider := addMember(shop.Shop, api.RoleManager, authz.AllPermissions, createStore(shop.Shop, "Stall C").ID)
	records := shop.newRecordSet()

	for _, route := range routeCases {
		if route.scope == inStore {
			assertStatus(t, http.StatusForbidden, route.request.send(outsider.Client, records.resolve), route.request.line)
		}
	}
}

func TestListsWithoutAStoreFilterOmitStoresWithoutAccess(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	outsider := addMember(shop.Shop, api.RoleManager, authz.AllPermissions, createStore(shop.Shop, "Stall C").ID)
	records := shop.newRecordSet()
	records.createEveryRecord()

	for _, route := range routeCases {
		if path, _, hasStoreFilter := strings.Cut(route.request.line, "?store={store}"); hasStoreFilter {
			unfiltered := requestTemplate{line: strings.Replace(route.request.line, "store={store}", "", 1)}
			assert.NotContains(t, string(unfiltered.send(outsider.Client, records.resolve).Body), shop.Store.ID.String(), path)
		}
	}
}
