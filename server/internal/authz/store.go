package authz

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/database"
)

// Store holds the settings of a store that operations depend on.
type Store struct {
	ID                 uuid.UUID
	Name               string
	OrderPrefix        string
	Location           *time.Location
	AllowNegativeStock bool
	Active             bool
}

// GetBusinessStore returns a store of the business, whether or not the member may access it.
func (a Actor) GetBusinessStore(storeID uuid.UUID) (Store, error) {
	store, isFound := lo.Find(a.BusinessStores, func(store Store) bool { return store.ID == storeID })
	if !isFound {
		return Store{}, apperror.NotFound("store", storeID)
	}
	return store, nil
}

// GetFirstStore returns the business's oldest store, whose time zone dates what spans stores, such
// as a customer's balance.
func (a Actor) GetFirstStore() Store { return a.BusinessStores[0] }

// CanAccessStore reports whether the member may access the store.
func (a Actor) CanAccessStore(storeID uuid.UUID) bool { return slices.Contains(a.StoreIDs, storeID) }

// GetStore returns a store to read from: 404 if it is not the business's, 403 without access.
func (a Actor) GetStore(storeID uuid.UUID) (Store, error) {
	store, err := a.GetBusinessStore(storeID)
	if err != nil {
		return Store{}, err
	}
	if !a.CanAccessStore(storeID) {
		return Store{}, apperror.Forbidden("member has no access to store %s", storeID)
	}
	return store, nil
}

// GetStores returns the store storeID, or every accessible store when storeID is nil.
func (a Actor) GetStores(storeID *uuid.UUID) ([]Store, error) {
	if storeID == nil {
		return lo.Filter(a.BusinessStores, func(store Store, _ int) bool { return a.CanAccessStore(store.ID) }), nil
	}
	store, err := a.GetStore(*storeID)
	if err != nil {
		return nil, err
	}
	return []Store{store}, nil
}

// GetStoreIDs returns the IDs of GetStores.
func (a Actor) GetStoreIDs(storeID *uuid.UUID) (database.UUIDArray, error) {
	stores, err := a.GetStores(storeID)
	return ListStoreIDs(stores), err
}

// ListStoreIDs returns the ID of each of stores.
func ListStoreIDs(stores []Store) database.UUIDArray {
	return lo.Map(stores, func(store Store, _ int) uuid.UUID { return store.ID })
}

// RequireActive returns a 409 for a deactivated store. Call it after the idempotency check, so
// that a repeat of an accepted request still succeeds.
func (s Store) RequireActive() error {
	if !s.Active {
		return apperror.InvalidState("store %s is deactivated", s.ID)
	}
	return nil
}
