package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func deleteAccount(client *apitest.Client, isBusinessDeleted bool) *apitest.Response {
	return client.Post("/me/delete", apitest.JSON{"password": apitest.Password, "delete_business": isBusinessDeleted})
}

func TestDeletedClerksSalesStay(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	order := apitest.Decode[api.Order](clerk.Post("/orders", buildSaleRequest(shop, createStockedVariant(shop, 5), 1, "50.00")))

	deleteAccount(clerk.Client, false).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "50.00", getOrder(shop, order.ID).Total.String())
}

func TestDeletedClerkIsAnonymized(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	clerk.Post("/orders", buildSaleRequest(shop, createStockedVariant(shop, 5), 1, "50.00")).RequireStatus(http.StatusCreated)

	deleteAccount(clerk.Client, false).RequireStatus(http.StatusNoContent)

	for _, path := range []string{"/orders", "/staff", "/members", "/audit-entries"} {
		body := string(shop.Get("%s", path).RequireStatus(http.StatusOK).Body)
		assert.NotContains(t, body, clerk.User.Name, path)
		assert.NotContains(t, body, clerk.User.LoginIdentifier, path)
	}
}

func TestDeletedAccountFreesItsLoginIdentifier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, user := server.SignUp()

	deleteAccount(client, false).RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
	signUpWithCode(server, user.LoginIdentifier, "").RequireStatus(http.StatusCreated)
}

func TestOwnerIsDeletedOnlyWithTheBusiness(t *testing.T) {
	t.Parallel()

	deleteAccount(apitest.NewShop(t).Client, false).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestBusinessWithEveryKindOfRecordIsDeleted(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	clerk := addClerk(shop.Shop)
	for _, route := range getRouteCasesFrom(levelMember) {
		if strings.HasPrefix(route.request.line, http.MethodPost) {
			route.request.send(shop.Client, shop.newRecordSet().resolve)
		}
	}
	require.Positive(t, countStoredPhotos(shop.Shop))

	deleteAccount(shop.Client, true).RequireStatus(http.StatusNoContent)

	assert.Nil(t, apitest.Decode[api.Profile](clerk.Get("/me")).Business)
	assert.Zero(t, countStoredPhotos(shop.Shop))
}

func TestBusinessDeletionAndSalesDoNotDeadlock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, clerk := createStockedVariant(shop, 200), addClerk(shop)
	sellUntilRefused := func() *apitest.Response {
		for {
			if response := clerk.Post("/orders", buildSaleRequest(shop, variantID, 1, "50")); response.Status != http.StatusCreated {
				return response
			}
		}
	}

	responses := apitest.SendConcurrently(5, func(index int) *apitest.Response {
		if index > 0 {
			return sellUntilRefused()
		}
		return deleteAccount(shop.Client, true)
	})

	responses[0].RequireStatus(http.StatusNoContent)
	assert.NotContains(t, apitest.CountStatuses(responses), http.StatusInternalServerError)
}
