// Package faults runs the real server binary through crashes and outages, and sends every route
// malformed input.
package faults

import (
	"fmt"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
	"sizerun.app/server/test/serverprocess"
)

const openingQty = 100_000

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory := lo.Must(os.MkdirTemp("", "sizerun-faults"))
	defer func() { lo.Must0(os.RemoveAll(outputDirectory)) }()
	binaryPath = lo.Must(serverprocess.Build(outputDirectory))
	apitest.Run(m)
}

// startProcess runs a server until the test ends, and then runs `sizerun verify-ledgers`.
func startProcess(t *testing.T, databaseURL, redisURL string) (*serverprocess.Process, *apitest.Server) {
	t.Helper()
	process := &serverprocess.Process{BinaryPath: binaryPath, DatabaseURL: databaseURL, RedisURL: redisURL, PhotoDirectory: t.TempDir()}
	require.NoError(t, process.Start())
	t.Cleanup(func() {
		assert.NoError(t, process.Stop())
		assert.NoError(t, process.Run("verify-ledgers"))
	})
	return process, apitest.NewRemoteServer(t, process.GetURL())
}

// stockedShop is a shop with one customer and one product in stock.
type stockedShop struct {
	*apitest.Shop
	product  api.Product
	customer api.Customer
}

func newStockedShop(server *apitest.Server) stockedShop {
	shop := stockedShop{Shop: server.NewShop("USD", "UTC")}
	shop.customer = apitest.Decode[api.Customer](shop.Post("/customers", apitest.JSON{"name": "Maya", "tier": "retail"}))
	shop.product = apitest.Decode[api.Product](shop.Post("/products", apitest.JSON{
		"code": "TS-1", "name": "Tee", "retail_price": "50", "colors": []string{}, "sizes": []string{},
	}))
	apitest.Decode[any](shop.Post("/stock-adjustments", apitest.JSON{
		"client_uuid": uuid.New(), "store_id": shop.Store.ID, "reason": "opening_stock",
		"lines": []apitest.JSON{{"id": uuid.New(), "variant_id": shop.product.Variants[0].ID, "delta": openingQty}},
	}))
	return shop
}

// buildSale describes a partly paid sale of qty units, which writes to all three ledgers.
func (s stockedShop) buildSale(qty int) apitest.JSON {
	return apitest.JSON{
		"client_uuid": uuid.New(), "store_id": s.Store.ID, "customer_id": s.customer.ID, "tier": "retail",
		"lines":    []apitest.JSON{{"id": uuid.New(), "variant_id": s.product.Variants[0].ID, "qty": qty, "unit_price": "50"}},
		"payments": []apitest.JSON{{"amount": "20", "method": "cash"}},
	}
}

// requireStoredOnce checks that the acknowledged one-unit orders, and no others, were stored with
// consecutive numbers.
func (s stockedShop) requireStoredOnce(acknowledgedOrders []api.Order) {
	s.T.Helper()
	var storedIDs []uuid.UUID
	require.NoError(s.T, apitest.DB.Table("sales_orders").Where("store_id = ?", s.Store.ID).Pluck("id", &storedIDs).Error)
	require.ElementsMatch(s.T, lo.Map(acknowledgedOrders, func(order api.Order, _ int) uuid.UUID { return order.ID }), storedIDs)
	require.ElementsMatch(s.T,
		lo.Times(len(acknowledgedOrders), func(index int) string { return fmt.Sprint("A-", index+1) }),
		lo.Map(acknowledgedOrders, func(order api.Order, _ int) string { return order.Number }))
	levels := apitest.Decode[api.StockLevelList](s.Get("/stock-levels?store=%s", s.Store.ID)).Items
	require.Equal(s.T, openingQty-len(acknowledgedOrders), levels[0].Qty)
}
