package httpapi

import (
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
)

// publishEvent tells the business's devices that a document changed. storeID limits the event to
// members with access to that store; nil sends it to all. Call it after the operation succeeded.
func (s *Server) publishEvent(c *gin.Context, kind api.DocumentType, id uuid.UUID, storeID *uuid.UUID) {
	s.Broker.Publish(getActor(c).BusinessID, api.Event{Kind: kind, ID: id, StoreID: storeID})
}

// StreamEvents is a public route because a browser cannot set a WebSocket's headers. The token is
// the connection's first message.
func (s *Server) StreamEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		CheckOrigin: s.isOriginAllowed,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			code := api.ErrorCodeInvalidRequest
			if status == http.StatusForbidden {
				code = api.ErrorCodeForbidden
			}
			renderError(c, apperror.New(code, "%v", reason))
		},
	}
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	s.Broker.Serve(socket, func(token string) (authz.Actor, error) {
		return account.Authenticate(s.getDB(c), s.getTokenSigner(), token, s.getTime())
	})
}

// isOriginAllowed accepts React Native, whose Origin is absent or is derived from the socket's URL.
func (s *Server) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(s.Config.AllowedOrigins, origin) {
		return true
	}
	address, err := url.Parse(origin)
	return err == nil && strings.EqualFold(address.Host, request.Host)
}
