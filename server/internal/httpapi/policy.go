package httpapi

import (
	"cmp"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/goccy/go-yaml"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
)

const (
	defaultMaxBodyBytes = 2 << 20
	actorKey            = "actor"
)

// routePolicy holds an operation's extensions from the contract.
type routePolicy struct {
	// Access is a level such as "member", or a list of permissions.
	Access       any   `yaml:"x-access"`
	MaxBodyBytes int64 `yaml:"x-max-body-bytes"`
}

// loadRoutePolicies returns the policies keyed by method and Gin path, such as "GET /orders/:id".
var loadRoutePolicies = sync.OnceValues(func() (map[string]routePolicy, error) {
	var spec struct {
		Paths map[string]map[string]routePolicy `yaml:"paths"`
	}
	if err := yaml.Unmarshal(api.Spec, &spec); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "").Replace
	policies := map[string]routePolicy{}
	for path, operations := range spec.Paths {
		for method, policy := range operations {
			policies[strings.ToUpper(method)+" "+toGinPath(path)] = policy
		}
	}
	return policies, nil
})

// enforceRoutePolicy limits the body, authenticates and authorizes before any parameter is parsed.
func (s *Server) enforceRoutePolicy(policies map[string]routePolicy) gin.HandlerFunc {
	return func(c *gin.Context) {
		policy := policies[c.Request.Method+" "+c.FullPath()]
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, cmp.Or(policy.MaxBodyBytes, defaultMaxBodyBytes))
		if policy.Access == "public" {
			return
		}
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		actor, err := account.Authenticate(s.getDB(c), s.getTokenSigner(), token, s.getTime())
		if err == nil {
			err = checkAccess(actor, policy.Access)
		}
		if err != nil {
			renderError(c, err)
			return
		}
		c.Set(actorKey, actor)
	}
}

// checkAccess denies a route whose access is absent or unknown.
func checkAccess(actor authz.Actor, access any) error {
	if permissions, isList := access.([]any); isList && actor.IsMember() {
		for _, permission := range permissions {
			if err := actor.RequirePermission(api.Permission(fmt.Sprint(permission))); err != nil {
				return err
			}
		}
		return nil
	}
	switch {
	case access == "user",
		access == "member" && actor.IsMember(),
		access == "manager" && actor.IsOwnerOrManager(),
		access == "owner" && actor.IsOwner():
		return nil
	default:
		return apperror.Forbidden("this route requires an active membership with access %v", access)
	}
}

// getActor returns the request's actor, which is the zero value on a public route.
func getActor(c *gin.Context) authz.Actor {
	value, _ := c.Get(actorKey)
	actor, _ := value.(authz.Actor)
	return actor
}
