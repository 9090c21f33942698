package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/ledger"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse battery"

// Shop is a new business with one store. The embedded client is its owner's.
type Shop struct {
	*Client
	Owner    api.User
	Member   api.Member
	Business api.Business
	Store    api.Store
}

// SignUp creates a user with a random e-mail address and no membership.
func (s *Server) SignUp() (*Client, api.User) {
	s.t.Helper()
	session := Decode[api.Session](s.NewClient("").Post("/auth/signup", JSON{
		"login_identifier": uuid.NewString() + "@shop.example", "password": Password, "name": "Ana Rivera",
	}))
	return s.NewClient(session.Token), session.User
}

// NewShop returns a USD shop in UTC on a server of its own.
func NewShop(t *testing.T) *Shop {
	t.Helper()
	return NewServer(t).NewShop("USD", "UTC")
}

// NewShop creates a business whose ledgers are verified when the test ends.
func (s *Server) NewShop(currency, timezone string) *Shop {
	s.t.Helper()
	client, owner := s.SignUp()
	return client.CreateShop(owner, currency, timezone)
}

// CreateShop is NewShop for owner, the user who is signed in on c.
func (c *Client) CreateShop(owner api.User, currency, timezone string) *Shop {
	c.T.Helper()
	created := Decode[api.CreatedBusiness](c.Post("/businesses", JSON{
		"name": "Juniper Apparel", "store_name": "Stall A", "currency": currency, "timezone": timezone,
	}))
	c.T.Cleanup(func() {
		differences, err := ledger.Verify(DB, created.Business.ID)
		require.NoError(c.T, err)
		assert.Empty(c.T, differences)
	})
	return &Shop{Client: c, Owner: owner, Member: created.Member, Business: created.Business, Store: created.Store}
}
