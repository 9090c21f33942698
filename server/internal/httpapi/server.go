// Package httpapi serves the HTTP API. A handler binds its request, calls one operation, publishes
// a live event and renders the result.
package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"sizerun.app/server/internal/account"
	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/realtime"
)

// Server implements api.ServerInterface.
type Server struct {
	Config config.Config
	DB     *gorm.DB
	Broker *realtime.Broker
	// Clock is time.Now outside tests.
	Clock func() time.Time
}

// getDB returns the database handle that is cancelled with the request.
func (s *Server) getDB(c *gin.Context) *gorm.DB { return s.DB.WithContext(c.Request.Context()) }

// getTime returns the current time at PostgreSQL's precision.
func (s *Server) getTime() time.Time { return s.Clock().UTC().Truncate(time.Microsecond) }

func (s *Server) getTokenSigner() account.TokenSigner {
	return account.TokenSigner{Secret: []byte(s.Config.JWTSecret)}
}
