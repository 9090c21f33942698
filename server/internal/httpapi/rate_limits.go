package httpapi

import (
	"math"
	"net/netip"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/ratelimit"
)

// The limits by client network are generous, because a whole market hall shares one address.
var (
	signUpLimit        = ratelimit.Limit{Name: "sign-ups", MaxCount: 60, Window: time.Minute}
	clientFailureLimit = ratelimit.Limit{Name: "failed attempts from this network", MaxCount: 60, Window: time.Minute}
	clientResetLimit   = ratelimit.Limit{Name: "reset codes from this network", MaxCount: 60, Window: time.Hour}
)

// The limits by account or business.
var (
	passwordFailureLimit = ratelimit.Limit{Name: "wrong passwords", MaxCount: 10, Window: 5 * time.Minute}
	codeAttemptLimit     = ratelimit.Limit{Name: "code attempts", MaxCount: 10, Window: 5 * time.Minute}
	resetCodeLimit       = ratelimit.Limit{Name: "reset codes", MaxCount: 5, Window: time.Hour}
	inviteLimit          = ratelimit.Limit{Name: "invites", MaxCount: 60, Window: time.Hour}
	feedbackLimit        = ratelimit.Limit{Name: "feedback messages", MaxCount: 20, Window: time.Hour}
)

// checkRateLimit counts an attempt by subject. Past the limit it renders 429 and returns false.
func (s *Server) checkRateLimit(c *gin.Context, limit ratelimit.Limit, subject string) bool {
	isAllowed, retryAfter := s.limiter.Allow(c.Request.Context(), limit, subject)
	if !isAllowed {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(retryAfter.Seconds()))))
		renderError(c, apperror.New(api.ErrorCodeRateLimited, "the limit is %d %s in %s", limit.MaxCount, limit.Name, limit.Window))
	}
	return isAllowed
}

// getClientNetwork returns the client's IPv4 address, or its IPv6 /64, since one host controls that.
func getClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
