package faults

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
	"sizerun.app/server/test/serverprocess"
)

const (
	clientCount        = 8
	saleCountPerClient = 25
	retryInterval      = 20 * time.Millisecond
)

// postUntilAnswered repeats a sale while it gets 503, as the device's queue does.
func postUntilAnswered(client *apitest.Client, sale apitest.JSON) *apitest.Response {
	deadline := time.Now().Add(apitest.Timeout)
	for {
		response := client.Post("/orders", sale)
		if response.Status != http.StatusServiceUnavailable || time.Now().After(deadline) {
			return response
		}
		time.Sleep(retryInterval)
	}
}

// sellConcurrently makes clientCount clients sell at once. causeFault runs three times, each while
// the other clients have sales in flight.
func sellConcurrently(shop stockedShop, clients []*apitest.Client, causeFault func()) []api.Order {
	responses := parallel.Times(clientCount, func(clientIndex int) []*apitest.Response {
		return lo.Times(saleCountPerClient, func(saleIndex int) *apitest.Response {
			if clientIndex == 0 && saleIndex%8 == 4 {
				causeFault()
			}
			return postUntilAnswered(clients[clientIndex%len(clients)], shop.buildSale(1))
		})
	})
	return lo.Map(lo.Flatten(responses), func(response *apitest.Response, _ int) api.Order { return apitest.Decode[api.Order](response) })
}

func TestEverySaleExistsOnceAfterTheServerIsKilled(t *testing.T) {
	process, server := startProcess(t, apitest.DatabaseURL, apitest.RedisURL)
	shop := newStockedShop(server)

	orders := sellConcurrently(shop, []*apitest.Client{shop.Client}, func() {
		process.Kill()
		assert.NoError(t, process.Start())
	})

	shop.requireStoredOnce(orders)
}

func TestEverySaleExistsOnceAfterDatabaseConnectionsDrop(t *testing.T) {
	databaseProxy := apitest.NewProxy(t, apitest.DatabaseURL)
	_, server := startProcess(t, databaseProxy.URL, apitest.RedisURL)
	shop := newStockedShop(server)

	orders := sellConcurrently(shop, []*apitest.Client{shop.Client}, func() { databaseProxy.SetDown(false) })

	shop.requireStoredOnce(orders)
}

// A PostgreSQL shutdown ends each session with the same error as pg_terminate_backend.
func TestEverySaleExistsOnceAfterPostgreSQLEndsItsSessions(t *testing.T) {
	_, server := startProcess(t, apitest.DatabaseURL, apitest.RedisURL)
	shop := newStockedShop(server)

	orders := sellConcurrently(shop, []*apitest.Client{shop.Client}, func() {
		assert.NoError(t, apitest.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = ?`, serverprocess.ApplicationName).Error)
	})

	shop.requireStoredOnce(orders)
}

func TestRequestsGet503WhileTheDatabaseIsDownAndThenRecover(t *testing.T) {
	databaseProxy := apitest.NewProxy(t, apitest.DatabaseURL)
	_, server := startProcess(t, databaseProxy.URL, apitest.RedisURL)
	shop := newStockedShop(server)
	sale := shop.buildSale(1)

	databaseProxy.SetDown(true)
	shop.Post("/orders", sale).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	shop.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	shop.Get("/healthz").RequireStatus(http.StatusOK)

	databaseProxy.SetDown(false)
	postUntilAnswered(shop.Client, sale).RequireStatus(http.StatusCreated)
}

func TestServerStartsAndSellsWhileRedisIsDown(t *testing.T) {
	redisProxy := apitest.NewProxy(t, apitest.RedisURL)
	redisProxy.SetDown(true)
	_, server := startProcess(t, apitest.DatabaseURL, redisProxy.URL)
	shop := newStockedShop(server)

	orders := sellConcurrently(shop, []*apitest.Client{shop.Client}, func() {})

	shop.requireStoredOnce(orders)
}

func TestTwoInstancesNumberOrdersConsecutively(t *testing.T) {
	_, firstServer := startProcess(t, apitest.DatabaseURL, apitest.RedisURL)
	_, secondServer := startProcess(t, apitest.DatabaseURL, apitest.RedisURL)
	shop := newStockedShop(firstServer)

	orders := sellConcurrently(shop, []*apitest.Client{shop.Client, secondServer.NewClient(shop.Token)}, func() {})

	shop.requireStoredOnce(orders)
}

func TestVerifyLedgersFailsOnADifference(t *testing.T) {
	process, server := startProcess(t, apitest.DatabaseURL, apitest.RedisURL)
	shop := newStockedShop(server)
	changeStockLevel := func(delta int) {
		require.NoError(t, apitest.DB.Exec("UPDATE stock_levels SET qty = qty + ? WHERE store_id = ?", delta, shop.Store.ID).Error)
	}
	changeStockLevel(1)
	defer changeStockLevel(-1)

	assert.ErrorContains(t, process.Run("verify-ledgers"), "stored 100001, recomputed 100000")
}
