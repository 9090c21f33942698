package test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// createCustomer adds a wholesale customer who owes nothing, unless overrides say otherwise.
func createCustomer(shop *apitest.Shop, overrides ...apitest.JSON) api.Customer {
	request := lo.Assign(apitest.JSON{"name": "Maya Boutique", "tier": "wholesale"}, lo.Assign(overrides...))
	return apitest.Decode[api.Customer](shop.Post("/customers", request))
}

func getCustomer(shop *apitest.Shop, customerID uuid.UUID) api.Customer {
	return apitest.Decode[api.Customer](shop.Get("/customers/%s", customerID))
}

func getCustomerBalance(shop *apitest.Shop, customerID uuid.UUID) string {
	return getCustomer(shop, customerID).Balance.String()
}
