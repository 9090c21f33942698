package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
)

// OpenRedis returns a client that connects on first use, so the server starts while Redis is down.
func (c Config) OpenRedis() (*redis.Client, error) {
	options, err := redis.ParseURL(c.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// GetRedisNamespace returns the prefix of every Redis key, channel and queue. The instances of one
// deployment have the same JWT secret and database name, so they agree on it, and other deployments
// on the same Redis do not.
func (c Config) GetRedisNamespace() string {
	digest := hmac.New(sha256.New, []byte(c.JWTSecret))
	if connection, err := pgconn.ParseConfig(c.DatabaseURL); err == nil {
		digest.Write([]byte(connection.Database))
	}
	return fmt.Sprintf("sizerun:%.8x", digest.Sum(nil))
}
