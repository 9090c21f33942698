// Package ratelimit counts attempts in fixed windows, in Redis or, while it is down, in the process.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"maps"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	redisTimeout  = 500 * time.Millisecond
	pruneInterval = time.Minute
)

// addScript adds ARGV[1] to a counter that expires ARGV[2] milliseconds after it was created, and
// returns the count and the milliseconds left.
var addScript = redis.NewScript(`
	local count = redis.call("INCRBY", KEYS[1], ARGV[1])
	if redis.call("PTTL", KEYS[1]) < 0 then redis.call("PEXPIRE", KEYS[1], ARGV[2]) end
	return {count, redis.call("PTTL", KEYS[1])}`)

// Limit allows each subject MaxCount attempts in a Window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

type counter struct {
	count     int
	expiresAt time.Time
}

// Limiter is safe for concurrent use.
type Limiter struct {
	client    *redis.Client
	namespace string

	mutex         sync.Mutex
	localCounters map[string]counter
	prunedAt      time.Time
}

// NewLimiter returns a limiter whose Redis keys start with namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{client: client, namespace: namespace, localCounters: map[string]counter{}}
}

// Allow counts one attempt by subject. If that exceeds limit, retryAfter is the rest of the window.
func (l *Limiter) Allow(ctx context.Context, limit Limit, subject string) (isAllowed bool, retryAfter time.Duration) {
	current := l.add(ctx, limit, subject, 1)
	return current.count <= limit.MaxCount, time.Until(current.expiresAt)
}

// Refund takes back one attempt. Counting first and refunding a success limits only failures,
// without letting concurrent guesses pass before any of them is counted.
func (l *Limiter) Refund(ctx context.Context, limit Limit, subject string) {
	l.add(ctx, limit, subject, -1)
}

func (l *Limiter) add(ctx context.Context, limit Limit, subject string, delta int) counter {
	// The subject is hashed, so that Redis holds no phone number or address.
	key := fmt.Sprintf("%s:rate:%s:%.16x", l.namespace, limit.Name, sha256.Sum256([]byte(subject)))
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := addScript.Run(ctx, l.client, []string{key}, delta, limit.Window.Milliseconds()).Int64Slice()
	if err != nil {
		slog.Warn("count attempt in Redis", "limit", limit.Name, "error", err)
		return l.addLocally(key, limit.Window, delta)
	}
	return counter{count: int(result[0]), expiresAt: time.Now().Add(time.Duration(result[1]) * time.Millisecond)}
}

func (l *Limiter) addLocally(key string, window time.Duration, delta int) counter {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := time.Now()
	if now.Sub(l.prunedAt) > pruneInterval {
		maps.DeleteFunc(l.localCounters, func(_ string, old counter) bool { return now.After(old.expiresAt) })
		l.prunedAt = now
	}
	current := l.localCounters[key]
	if now.After(current.expiresAt) {
		current = counter{expiresAt: now.Add(window)}
	}
	current.count += delta
	l.localCounters[key] = current
	return current
}
