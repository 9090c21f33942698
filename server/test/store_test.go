package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func TestNewStoreInheritsCurrencyAndTimeZone(t *testing.T) {
	t.Parallel()
	shop := apitest.NewServer(t).NewShop("VND", "Asia/Ho_Chi_Minh")

	store := createStore(shop, "Stall B")

	assert.Equal(t, api.Store{
		ID: store.ID, BusinessID: shop.Business.ID, Name: "Stall B", Currency: "VND", Timezone: "Asia/Ho_Chi_Minh",
		UTCOffset: "+07:00", OrderPrefix: "B", Active: true,
	}, store)
}

func TestStoreUpdateChangesOnlyNamedFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expectedStore := shop.Store
	expectedStore.ReceiptFooter, expectedStore.AllowNegativeStock = "Thank you", true

	response := shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"receipt_footer": " Thank you ", "allow_negative_stock": true})

	assert.Equal(t, expectedStore, apitest.Decode[api.Store](response))
}

func TestStoreNamesAreUniqueWithoutCase(t *testing.T) {
	t.Parallel()

	apitest.NewShop(t).Post("/stores", apitest.JSON{"name": "stall a"}).RequireError(http.StatusConflict, api.ErrorCodeDuplicateKey)
}

func TestStoreRejectsUnknownTimeZone(t *testing.T) {
	t.Parallel()

	response := apitest.NewShop(t).Post("/stores", apitest.JSON{"name": "Stall B", "timezone": "Asia/Nowhere"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestConcurrentDeactivationsLeaveOneActiveStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	stores := []api.Store{shop.Store, createStore(shop, "Stall B")}

	responses := apitest.SendConcurrently(len(stores), func(index int) *apitest.Response {
		return shop.Patch("/stores/"+stores[index].ID.String(), apitest.JSON{"active": false})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}

func TestClerkSeesOnlyAccessibleStores(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createStore(shop, "Stall B")
	clerk := addClerk(shop)

	assert.Equal(t, []api.Store{shop.Store}, apitest.Decode[api.StoreList](clerk.Get("/stores")).Items)
	assert.Equal(t, []api.Store{shop.Store}, apitest.Decode[api.Profile](clerk.Get("/me")).Stores)
}

func TestTransfersPermissionListsEveryStore(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	secondStore := createStore(shop, "Stall B")

	stores := apitest.Decode[api.StoreList](addClerk(shop, api.PermissionTransfers).Get("/stores"))

	assert.Equal(t, []api.Store{shop.Store, secondStore}, stores.Items)
}
