package apitest

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/httpapi"
)

// StartTime is where each server's clock starts: a Friday noon, so no test runs across midnight.
var StartTime = time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC)

// Server is one instance of the API, with its own clock and photo directory.
type Server struct {
	Handler http.Handler
	Config  config.Config
	Redis   *redis.Client
	t       *testing.T
	// clockMicroseconds advances by one on each reading, so that requests have distinct times.
	clockMicroseconds atomic.Int64
	statements        statementCounter
}

// NewServer returns a server on DB. Each option may change its configuration.
func NewServer(t *testing.T, options ...func(*config.Config)) *Server {
	t.Helper()
	server := &Server{t: t, Config: config.Config{
		Database:       config.Database{DatabaseURL: DatabaseURL},
		RedisURL:       RedisURL,
		JWTSecret:      "a signing key used only by these tests",
		PhotoDirectory: t.TempDir(),
	}}
	for _, applyOption := range options {
		applyOption(&server.Config)
	}
	server.SetTime(StartTime)

	var err error
	server.Redis, err = server.Config.OpenRedis()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Redis.Close()) })
	server.statements.Interface = logger.Discard
	db := DB.Session(&gorm.Session{Logger: &server.statements})
	apiServer := httpapi.NewServer(server.Config, db, server.Redis, server.Now)
	go apiServer.Broker.Run(t.Context())

	server.Handler, err = httpapi.NewRouter(apiServer)
	require.NoError(t, err)
	return server
}

// Now reads the server's clock.
func (s *Server) Now() time.Time { return time.UnixMicro(s.clockMicroseconds.Add(1)).UTC() }

// SetTime moves the server's clock. A token expires 30 days after it was issued, so start a longer
// scenario by setting its last date, signing up, and then moving back.
func (s *Server) SetTime(instant time.Time) { s.clockMicroseconds.Store(instant.UnixMicro()) }

// AdvanceTime moves the server's clock forward.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.clockMicroseconds.Add(duration.Microseconds())
}
