package authz

import (
	"github.com/google/uuid"

	"sizerun.app/server/internal/database"
)

// BuildIdempotencyKey scopes clientUUID to the actor's business. A request whose optional
// client_uuid is nil gets a new key, so it is never taken for a repeat.
func (a Actor) BuildIdempotencyKey(clientUUID *uuid.UUID, operation string) database.IdempotencyKey {
	if clientUUID == nil {
		clientUUID = new(database.NewID())
	}
	return database.IdempotencyKey{BusinessID: a.BusinessID, ClientUUID: *clientUUID, Operation: operation}
}
