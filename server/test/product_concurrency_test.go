package test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// changeProductDuringSales alternates requests of sendChange with sales of every variant of a
// product that has history, each in another line order, and returns the statuses of all of them.
func changeProductDuringSales(t *testing.T, sendChange func(shop *apitest.Shop, productPath string) *apitest.Response) map[int]int {
	shop := apitest.NewShop(t)
	shop.Patch("/stores/"+shop.Store.ID.String(), apitest.JSON{"allow_negative_stock": true}).RequireStatus(http.StatusOK)
	product := createProductWithVariants(shop, 20, 10)
	buildLines := func() []api.OrderLineRequest {
		return lo.Map(lo.Samples(product.Variants, len(product.Variants)), func(variant api.Variant, _ int) api.OrderLineRequest {
			return buildOrderLine(variant.ID, 1, "50")
		})
	}
	createOrder(shop, buildLines())

	return apitest.CountStatuses(apitest.SendConcurrently(12, func(index int) *apitest.Response {
		if index%2 == 0 {
			return shop.Post("/orders", buildOrderRequest(shop, buildLines()))
		}
		return sendChange(shop, "/products/"+product.ID.String())
	}))
}

func TestProductEditsAndSalesDoNotDeadlock(t *testing.T) {
	t.Parallel()

	statuses := changeProductDuringSales(t, func(shop *apitest.Shop, productPath string) *apitest.Response {
		return shop.Patch(productPath, apitest.JSON{"retail_price": "90"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 6, http.StatusOK: 6}, statuses)
}

func TestProductDeletionsAndSalesDoNotDeadlock(t *testing.T) {
	t.Parallel()

	statuses := changeProductDuringSales(t, func(shop *apitest.Shop, productPath string) *apitest.Response {
		return shop.Delete(productPath)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 6, http.StatusOK: 6}, statuses)
}
