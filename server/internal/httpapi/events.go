package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sizerun.app/server/api"
)

// publishEvent tells the business's devices that a document changed. storeID limits the event to
// members with access to that store; nil sends it to all. Call it after the operation succeeded.
func (s *Server) publishEvent(c *gin.Context, kind api.DocumentType, id uuid.UUID, storeID *uuid.UUID) {
	s.Broker.Publish(getActor(c).BusinessID, api.Event{Kind: kind, ID: id, StoreID: storeID})
}
