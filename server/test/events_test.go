package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/config"
	"sizerun.app/server/test/apitest"
)

// publishMarker causes an event that every member receives, and returns it. If it is a stream's
// next event, no earlier one was delivered.
func publishMarker(shop *apitest.Shop) api.Event {
	return api.Event{Kind: api.DocumentTypeProduct, ID: createProduct(shop, nil).ID}
}

// openSecondInstance returns a client with the same token on another server.
func openSecondInstance(client *apitest.Client, options ...func(*config.Config)) *apitest.Client {
	return apitest.NewServer(client.T, options...).NewClient(client.Token)
}

// openSubscribedStream returns a stream on a second instance that has subscribed to Redis.
func openSubscribedStream(client *apitest.Client) *apitest.EventStream {
	redis := apitest.NewProxy(client.T, apitest.RedisURL)
	redis.SetDown(true)
	stream := openSecondInstance(client, withRedisURL(redis.URL)).OpenEvents()
	redis.SetDown(false)
	require.True(client.T, stream.ReadMessage().Ready, "the stream reports ready again when Redis returns")
	return stream
}

func TestSaleReachesAnotherInstance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID := createStockedVariant(shop, 5)
	stream := openSubscribedStream(shop.Client)

	order := sellVariant(shop, variantID, 1, "50.00")

	// The events of the stock's creation can still be on their way through Redis.
	event := stream.ReadEvent()
	for event.Kind != api.DocumentTypeOrder {
		event = stream.ReadEvent()
	}
	assert.Equal(t, api.Event{Kind: api.DocumentTypeOrder, ID: order.ID, StoreID: &shop.Store.ID}, event)
}

func TestSaleReachesTheSameInstanceWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redis := apitest.NewProxy(t, apitest.RedisURL)
	shop := apitest.NewServer(t, withRedisURL(redis.URL)).NewShop("USD", "UTC")
	variantID := createStockedVariant(shop, 5)
	stream := shop.OpenEvents()
	redis.SetDown(true)

	order := sellVariant(shop, variantID, 1, "50.00")

	assert.Equal(t, order.ID, stream.ReadEvent().ID)
}

func TestEventsStayWithinTheirBusiness(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	stream := shop.OpenEvents()

	createProduct(shop.Server.NewShop("USD", "UTC"), nil)

	assert.Equal(t, publishMarker(shop), stream.ReadEvent())
}

func TestEventsOfAStoreWithoutAccessAreWithheld(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, secondStore := createProduct(shop, nil).Variants[0].ID, createStore(shop, "Stall B")
	stream := addClerk(shop).OpenEvents()

	adjustStock(shop, secondStore.ID, variantID, 3)

	assert.Equal(t, publishMarker(shop), stream.ReadEvent())
}

func TestStaffEventsAreWithheldFromAClerk(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	stream := addClerk(shop).OpenEvents()

	inviteClerk(shop, shop.Client, generatePhoneNumber())

	assert.Equal(t, publishMarker(shop), stream.ReadEvent())
}

func TestAccessChangeAppliesToAnOpenStream(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	variantID, secondStore, clerk := createProduct(shop, nil).Variants[0].ID, createStore(shop, "Stall B"), addClerk(shop)
	stream := clerk.OpenEvents()

	updateMember(shop.Client, clerk.Member, apitest.JSON{"store_ids": []uuid.UUID{secondStore.ID}})
	adjustStock(shop, shop.Store.ID, variantID, 3)

	assert.Equal(t, api.Event{Kind: api.DocumentTypeMember, ID: clerk.Member.ID}, stream.ReadEvent())
	assert.Equal(t, publishMarker(shop), stream.ReadEvent())
}

func TestDeactivationClosesTheStreamBeforeAnyLaterEvent(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	clerk := addClerk(shop)
	stream := clerk.OpenEvents()

	deactivateMember(shop, clerk.Member)
	publishMarker(shop)

	assert.Equal(t, websocket.ClosePolicyViolation, stream.ReadCloseCode())
}

func TestSignOutClosesTheStreamOnAnotherInstance(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	stream := openSubscribedStream(shop.Client)

	shop.Post("/auth/logout", nil)

	assert.Equal(t, websocket.ClosePolicyViolation, stream.ReadCloseCode())
}

func TestStreamRequiresAMembersToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nonMember, _ := server.SignUp()

	for _, client := range []*apitest.Client{server.NewClient(""), server.NewClient("not a token"), nonMember} {
		assert.Equal(t, websocket.ClosePolicyViolation, client.DialEvents().ReadCloseCode())
	}
}

func TestStreamRefusesAnUnlistedOrigin(t *testing.T) {
	t.Parallel()

	_, response, err := websocket.DefaultDialer.Dial(apitest.NewServer(t).Listen(), http.Header{"Origin": {"https://other.example"}})

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	assert.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusForbidden, response.StatusCode)
}
