// Package property runs seeded random trade through the API and compares it with a simple model.
package property

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/test/apitest"
)

const (
	seedCount    = 8
	stepCount    = 250
	stepDuration = 25 * time.Minute
)

func TestMain(m *testing.M) { apitest.Run(m) }

func TestRandomTradeAgreesWithTheModel(t *testing.T) {
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := newSimulation(t, seed)
			actions := []func(){
				s.sell, s.sell, s.sell, s.sell, s.returnUnits, s.returnUnits, s.voidOrder, s.payOrder,
				s.payDebt, s.voidDebtPayment, s.addExpense, s.changeExpense,
				s.receiveGoods, s.receiveGoods, s.paySupplier, s.sendTransfer, s.receiveTransfer,
				s.countStock, s.postStocktake,
			}
			for range stepCount {
				s.shop.Server.AdvanceTime(stepDuration)
				pickItem(s, actions)()
			}

			s.checkOrders()
			s.checkCustomers()
			s.checkDailyReports()
			s.checkBestSellers()
			s.checkCashJournals()
			s.checkStock()
			s.checkSupplier()
		})
	}
}

// simulation applies each action to both the server and the model.
type simulation struct {
	shopModel
	t      *testing.T
	shop   *apitest.Shop
	random *rand.Rand
}

func newSimulation(t *testing.T, seed uint64) *simulation {
	shop := apitest.NewServer(t).NewShop("USD", "Asia/Ho_Chi_Minh")
	s := &simulation{t: t, shop: shop, random: rand.New(rand.NewPCG(seed, seed))}
	s.stock, s.stocktakes = map[stockKey]int{}, map[uuid.UUID]*stocktake{}

	secondStore := apitest.Decode[api.Store](shop.Post("/stores", apitest.JSON{"name": "High Street", "timezone": shop.Store.Timezone}))
	s.storeIDs = []uuid.UUID{shop.Store.ID, secondStore.ID}
	s.supplierID = apitest.Decode[api.Supplier](shop.Post("/suppliers", apitest.JSON{"name": "Harbour Knits"})).ID
	for index, cost := range []int64{1333, 2750} {
		product := apitest.Decode[api.Product](shop.Post("/products", apitest.JSON{
			"code": fmt.Sprint("P", index), "name": "Style", "cost": money.FromCents(cost), "retail_price": "50",
			"colors": []string{"Black"}, "sizes": []string{"S", "M"},
		}))
		for _, productVariant := range product.Variants {
			s.variants = append(s.variants, variant{productVariant.ID, product.ID, cost})
		}
	}
	for _, openingBalance := range []int64{0, 0, 12345} {
		created := apitest.Decode[api.Customer](shop.Post("/customers", apitest.JSON{
			"name": "Maya", "tier": "wholesale", "opening_balance": money.FromCents(openingBalance),
		}))
		s.customers = append(s.customers, &customer{id: created.ID, debts: []*debt{{total: openingBalance}}})
	}
	for range 12 {
		s.receiveGoods()
	}
	return s
}

func pickItem[Item any](s *simulation, items []Item) Item { return items[s.random.IntN(len(items))] }

// takeItem removes a random item from items, which must not be empty.
func takeItem[Item any](s *simulation, items *[]Item) Item {
	index := s.random.IntN(len(*items))
	item := (*items)[index]
	*items = slices.Delete(*items, index, index+1)
	return item
}

func (s *simulation) pickMethod() api.PaymentMethod {
	return pickItem(s, []api.PaymentMethod{api.PaymentMethodCash, api.PaymentMethodTransfer, api.PaymentMethodCard})
}

// pickPayment returns a positive amount that is usually within limit and sometimes above it.
func (s *simulation) pickPayment(limit int64) int64 { return 1 + s.random.Int64N(limit+limit/4+1) }

var storeZone = time.FixedZone("UTC+7", 7*60*60)

func (s *simulation) getToday(storeID uuid.UUID) storeDay {
	return storeDay{storeID, s.shop.Server.Now().In(storeZone).Format(time.DateOnly)}
}

func (s *simulation) recordCash(storeID uuid.UUID, kind api.CashEntryKind, amount int64) *cashEvent {
	event := &cashEvent{s.getToday(storeID), kind, amount}
	s.cashEvents = append(s.cashEvents, event)
	return event
}

// postTwice sends a request and then repeats it, as a device does after a lost response.
func (s *simulation) postTwice(path string, body apitest.JSON) *apitest.Response {
	s.shop.Post(path, body)
	return s.shop.Post(path, body)
}
