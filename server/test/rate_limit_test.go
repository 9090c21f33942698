package test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

func sendWrongPasswords(server *apitest.Server, loginIdentifier string, attemptCount int) map[int]int {
	return lo.CountValues(lo.Times(attemptCount, func(int) int { return signIn(server, loginIdentifier, "wrong password").Status }))
}

func TestWrongPasswordsAreLimitedAcrossInstances(t *testing.T) {
	t.Parallel()
	firstServer, secondServer := apitest.NewServer(t), apitest.NewServer(t)
	_, user := firstServer.SignUp()
	sendWrongPasswords(firstServer, user.LoginIdentifier, 10)

	response := signIn(secondServer, user.LoginIdentifier, apitest.Password)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestWrongPasswordsAreLimitedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redis := apitest.NewProxy(t, apitest.RedisURL)
	redis.SetDown(true)

	statusCounts := sendWrongPasswords(apitest.NewServer(t, withRedisURL(redis.URL)), generatePhoneNumber(), 11)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 1}, statusCounts)
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, user := server.SignUp()

	for range 11 {
		signIn(server, user.LoginIdentifier, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestOneAddressMayAttemptSixtySignUpsAMinute(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	// A malformed identifier is counted too, and spares the test 60 password hashes.
	statuses := lo.Times(61, func(int) int {
		return client.Post("/auth/signup", apitest.JSON{"login_identifier": "ana", "password": apitest.Password}).Status
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 60, http.StatusTooManyRequests: 1}, lo.CountValues(statuses))
}

func TestResetCodeRequestsAreLimitedForAnUnknownAccountToo(t *testing.T) {
	t.Parallel()
	server, request := apitest.NewServer(t), apitest.JSON{"login_identifier": generatePhoneNumber()}

	statuses := lo.Times(6, func(int) int { return server.NewClient("").Post("/auth/reset-code", request).Status })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 1}, lo.CountValues(statuses))
}
