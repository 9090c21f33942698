package authz

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/internal/apperror"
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

// RequireActive returns a 409 for a deactivated store. Call it after the idempotency check, so
// that a repeat of an accepted request still succeeds.
func (s Store) RequireActive() error {
	if !s.Active {
		return apperror.InvalidState("store %s is deactivated", s.ID)
	}
	return nil
}

// GetDate returns the store's calendar date at instant, as midnight UTC like an API date.
func (s Store) GetDate(instant time.Time) time.Time {
	year, month, day := instant.In(s.Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDayStart returns the instant at which the calendar date begins in the store.
func (s Store) GetDayStart(date time.Time) time.Time {
	dayStart := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, s.Location)
	if dayStart.Day() != date.Day() {
		// Daylight saving time skips midnight, so the day begins at the transition.
		_, dayStart = dayStart.ZoneBounds()
	}
	return dayStart
}

// GetDayEnd returns the instant at which the day after date begins: the exclusive end of a range.
func (s Store) GetDayEnd(date time.Time) time.Time { return s.GetDayStart(date.AddDate(0, 0, 1)) }

// CheckDateRange returns a 400 when endDate precedes startDate.
func CheckDateRange(startDate, endDate time.Time) error {
	if endDate.Before(startDate) {
		return apperror.InvalidField("end_date", "end_date %s is before start_date %s",
			endDate.Format(time.DateOnly), startDate.Format(time.DateOnly))
	}
	return nil
}
