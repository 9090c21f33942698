package test

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// setServerTime moves the shop's clock to an RFC 3339 instant.
func setServerTime(shop *apitest.Shop, instant string) {
	shop.Server.SetTime(lo.Must(time.Parse(time.RFC3339, instant)))
}

func buildCashEntryRequest(shop *apitest.Shop, kind api.ManualCashEntryKind, amount string, overrides ...apitest.JSON) apitest.JSON {
	request := apitest.JSON{"client_uuid": uuid.New(), "store_id": shop.Store.ID, "kind": kind, "amount": amount, "method": "cash"}
	return lo.Assign(request, lo.Assign(overrides...))
}

func putCashIn(shop *apitest.Shop, amount string, overrides ...apitest.JSON) api.CashEntry {
	request := buildCashEntryRequest(shop, api.ManualCashEntryKindCashIn, amount, overrides...)
	return apitest.Decode[api.CashEntry](shop.Post("/cash-entries", request))
}

// listCashJournal reads the first store's journal, newest first, in pages of 2.
func listCashJournal(shop *apitest.Shop, query string) []api.CashEntry {
	var entries []api.CashEntry
	for cursorQuery := ""; ; {
		page := apitest.Decode[api.CashEntryList](shop.Get("/cash-entries?store=%s&limit=2&%s%s", shop.Store.ID, query, cursorQuery))
		entries = append(entries, page.Items...)
		if page.NextCursor == nil {
			return entries
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

// describeCashJournal returns each entry's kind, amount and running balance, such as
// "expense -30.00 = 70.00".
func describeCashJournal(shop *apitest.Shop, query string) []string {
	return lo.Map(listCashJournal(shop, query), func(entry api.CashEntry, _ int) string {
		return fmt.Sprintf("%s %s = %s", entry.Kind, entry.Amount, entry.RunningBalance)
	})
}

func getExpectedCash(shop *apitest.Shop, storeID uuid.UUID) string {
	return apitest.Decode[api.CashDrawer](shop.Get("/cash-drawer?store=%s", storeID)).ExpectedCash.String()
}
