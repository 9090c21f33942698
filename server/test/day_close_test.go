package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func buildDayCloseRequest(shop *apitest.Shop, countedCash string, overrides ...apitest.JSON) apitest.JSON {
	request := apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID, "counted_cash": countedCash}
	return lo.Assign(request, lo.Assign(overrides...))
}

func closeDay(shop *apitest.Shop, countedCash string) api.DayClose {
	return apitest.Decode[api.DayClose](shop.Post("/day-closes", buildDayCloseRequest(shop, countedCash)))
}

func TestDayCloseRecordsTheDifferenceFromTheCashBalance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	putCashIn(shop, "100")
	putCashIn(shop, "900", apitest.JSON{"method": "transfer"})

	dayClose := closeDay(shop, "95")

	assert.Equal(t, "100.00", dayClose.ExpectedCash.String())
	assert.Equal(t, "-5.00", dayClose.Variance.String())
	assert.Equal(t, "cash_variance -5.00 = 95.00", describeCashJournal(shop, "method=cash")[0])
}

func TestDayCloseThatMatchesWritesNoCashEntry(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	putCashIn(shop, "100")

	closeDay(shop, "100")

	assert.Equal(t, []string{"cash_in 100.00 = 100.00"}, describeCashJournal(shop, ""))
}

func TestDayCloseIsRefusedWhenTheCashChangedDuringTheCount(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	putCashIn(shop, "130")

	response := shop.Post("/day-closes", buildDayCloseRequest(shop, "100", apitest.JSON{"expected_cash": "100.00"}))

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
	assert.Equal(t, "130.00", getExpectedCash(shop, shop.Store.ID))
}

func TestRepeatedDayCloseLeavesLaterCashAlone(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	request := buildDayCloseRequest(shop, "10", apitest.JSON{"expected_cash": "0.00"})
	shop.Post("/day-closes", request).RequireStatus(http.StatusCreated)
	putCashIn(shop, "5")

	shop.Post("/day-closes", request).RequireStatus(http.StatusOK)

	assert.Equal(t, "15.00", getExpectedCash(shop, shop.Store.ID))
}

func TestConcurrentDayClosesRecordTheDifferenceOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	apitest.SendConcurrently(4, func(int) *apitest.Response { return shop.Post("/day-closes", buildDayCloseRequest(shop, "70")) })

	assert.Equal(t, []string{"cash_variance 70.00 = 70.00"}, describeCashJournal(shop, ""))
}

func TestDayClosesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	first, second := closeDay(shop, "10"), closeDay(shop, "0")

	list := apitest.Decode[api.DayCloseList](shop.Get("/day-closes?store=%s", shop.Store.ID))

	assert.Equal(t, []api.DayClose{second, first}, list.Items)
}
