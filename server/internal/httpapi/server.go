// Package httpapi serves the HTTP API. A handler binds its request, calls one operation, publishes
// a live event and renders the result.
package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"sizerun.app/server/internal/account"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/mail"
	"sizerun.app/server/internal/ratelimit"
	"sizerun.app/server/internal/realtime"
)

// Server implements api.ServerInterface.
type Server struct {
	Config config.Config
	DB     *gorm.DB
	Broker *realtime.Broker
	// Clock is time.Now outside tests.
	Clock func() time.Time

	limiter *ratelimit.Limiter
	outbox  mail.Outbox
}

// NewServer returns a server whose live events reach other instances once its Broker runs.
func NewServer(settings config.Config, db *gorm.DB, redisClient *redis.Client, clock func() time.Time) *Server {
	namespace := settings.GetRedisNamespace()
	return &Server{
		Config: settings, DB: db, Clock: clock,
		Broker:  realtime.NewBroker(redisClient, namespace),
		limiter: ratelimit.NewLimiter(redisClient, namespace),
		outbox:  mail.NewOutbox(settings),
	}
}

// getDB returns the database handle that is cancelled with the request.
func (s *Server) getDB(c *gin.Context) *gorm.DB { return s.DB.WithContext(c.Request.Context()) }

// getTime returns the current time at PostgreSQL's precision.
func (s *Server) getTime() time.Time { return s.Clock().UTC().Truncate(time.Microsecond) }

func (s *Server) getTokenSigner() account.TokenSigner {
	return account.TokenSigner{Secret: []byte(s.Config.JWTSecret)}
}

// serveQuery validates params, and renders what the read operation returns for them.
func serveQuery[Params, Result any](s *Server, c *gin.Context, params Params, read func(*gorm.DB, authz.Actor, Params) (Result, error)) {
	if !bindParams(c, params) {
		return
	}
	result, err := read(s.getDB(c), getActor(c), params)
	renderResult(c, http.StatusOK, result, err)
}
