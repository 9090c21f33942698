package test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func listCustomerNames(shop *apitest.Shop, query string) []string {
	names := []string{}
	for cursorQuery := ""; ; {
		page := apitest.Decode[api.CustomerList](shop.Get("/customers?limit=2&%s%s", query, cursorQuery))
		names = append(names, lo.Map(page.Items, func(customer api.Customer, _ int) string { return customer.Name })...)
		if page.NextCursor == nil {
			return names
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

func TestOpeningBalanceBecomesTheCustomersBalance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	customer := createCustomer(shop, apitest.JSON{"opening_balance": "500", "opening_balance_date": "2026-11-01"})

	assert.Equal(t, "500.00", customer.Balance.String())
	assert.Equal(t, "2026-11-01", customer.OldestDebtDate.String())
}

func TestRepeatedCustomerIDRecordsTheOpeningBalanceOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customerID := uuid.New()
	request := apitest.JSON{"id": customerID, "name": "Maya", "tier": "wholesale", "opening_balance": "500"}

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return shop.Post("/customers", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 3}, apitest.CountStatuses(responses))
	assert.Equal(t, "500.00", getCustomerBalance(shop, customerID))
}

func TestCustomerIDOfAnotherBusinessIsNotARepeat(t *testing.T) {
	t.Parallel()
	otherCustomer := createCustomer(apitest.NewShop(t))

	response := apitest.NewShop(t).Post("/customers", apitest.JSON{"id": otherCustomer.ID, "name": "Lee", "tier": "retail"})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOpeningBalanceCannotBeDatedAfterToday(t *testing.T) {
	t.Parallel()
	request := apitest.JSON{"name": "Maya", "tier": "retail", "opening_balance": "5", "opening_balance_date": "2027-01-16"}

	refusal := apitest.NewShop(t).Post("/customers", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, []api.ErrorDetail{{Field: new("opening_balance_date")}}, refusal.Details)
}

func TestCustomerPatchChangesOnlyTheNamedFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expected := createCustomer(shop, apitest.JSON{"phone": "555 0142", "note": "Gate 3", "credit_limit": "900", "opening_balance": "5"})
	expected.Name = "Maya & Co"

	updated := apitest.Decode[api.Customer](shop.Patch("/customers/"+expected.ID.String(), apitest.JSON{"name": " Maya & Co "}))

	assert.Equal(t, expected, updated)
}

func TestCustomerPhoneAndCreditLimitCanBeRemoved(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"phone": "555 0142", "credit_limit": "900"})

	updated := apitest.Decode[api.Customer](shop.Patch("/customers/"+customer.ID.String(),
		apitest.JSON{"phone": "", "remove_credit_limit": true}))

	assert.Nil(t, updated.Phone)
	assert.Nil(t, updated.CreditLimit)
}

func TestMistypedOpeningBalanceCanBeCorrected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"opening_balance": "5000", "opening_balance_date": "2026-11-01"})

	updated := apitest.Decode[api.Customer](shop.Patch("/customers/"+customer.ID.String(), apitest.JSON{"opening_balance": "500"}))

	assert.Equal(t, "500.00", updated.Balance.String())
	assert.Equal(t, "2026-11-01", updated.OpeningBalanceDate.String())
}

func TestCustomerSearchIgnoresCaseAccentsAndPhoneSpacing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createCustomer(shop, apitest.JSON{"name": "Chị Đào", "phone": "090 555-0142"})
	createCustomer(shop, apitest.JSON{"name": "Lee"})

	for _, search := range []string{"CHI DAO", "Đào", "555-01", "0905550"} {
		assert.Equal(t, []string{"Chị Đào"}, listCustomerNames(shop, "search="+url.QueryEscape(search)), search)
	}
}

func TestCustomerListOrders(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createCustomer(shop, apitest.JSON{"name": "Dana", "opening_balance": "30", "opening_balance_date": "2026-10-01"})
	createCustomer(shop, apitest.JSON{"name": "ben"})
	createCustomer(shop, apitest.JSON{"name": "Cai", "opening_balance": "100", "opening_balance_date": "2026-12-01"})
	createCustomer(shop, apitest.JSON{"name": "Ánh", "opening_balance": "9", "opening_balance_date": "2026-11-01"})

	for query, expectedNames := range map[string][]string{
		"sort=name":         {"Ánh", "ben", "Cai", "Dana"},
		"sort=balance":      {"Cai", "Dana", "Ánh", "ben"},
		"sort=oldest_debt":  {"Dana", "Ánh", "Cai"},
		"debtors_only=true": {"Ánh", "Cai", "Dana"},
	} {
		assert.Equal(t, expectedNames, listCustomerNames(shop, query), query)
	}
}

func TestCustomerSyncReturnsOnlyWhatChanged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	createCustomer(shop, apitest.JSON{"name": "Lee"})
	customer := createCustomer(shop)
	fullCopy := apitest.Decode[api.CustomerChanges](shop.Get("/sync/customers"))
	require.Len(t, fullCopy.Items, 2)
	updated := apitest.Decode[api.Customer](shop.Patch("/customers/"+customer.ID.String(), apitest.JSON{"tier": "retail"}))

	changes := apitest.Decode[api.CustomerChanges](shop.Get("/sync/customers?cursor=%s", fullCopy.NextCursor))

	assert.Equal(t, []api.Customer{updated}, changes.Items)
}

func TestPartlySettledOpeningBalanceCannotBeChanged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := createCustomer(shop, apitest.JSON{"opening_balance": "500"})
	payDebt(shop, customer.ID, "1")

	response := shop.Patch("/customers/"+customer.ID.String(), apitest.JSON{"opening_balance": "50"})

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestClerkCannotSetAnOpeningBalanceOrACreditLimit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk, customerPath := addClerk(shop), "/customers/"+createCustomer(shop).ID.String()

	for _, field := range []string{"opening_balance", "credit_limit"} {
		request := apitest.JSON{"name": "Lee", "tier": "retail", field: "50"}
		clerk.Post("/customers", request).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
		clerk.Patch(customerPath, request).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
	assert.Equal(t, []string{"Maya Boutique"}, listCustomerNames(shop, ""))
}
