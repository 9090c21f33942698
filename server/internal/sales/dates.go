package sales

import (
	"time"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
)

// maxBackdating is how old a sale or payment from a member other than the owner may be.
const maxBackdating = 7 * 24 * time.Hour

// isEarlierDay reports whether instant precedes the store's current calendar date.
func isEarlierDay(actor authz.Actor, store authz.Store, instant time.Time) bool {
	return store.GetDate(instant).Before(store.GetDate(actor.RequestTime))
}

// checkBackdating refuses a device time, from the request field `field`, that is too old.
func checkBackdating(actor authz.Actor, field string, instant time.Time) error {
	if !actor.IsOwner() && actor.RequestTime.Sub(instant) > maxBackdating {
		return apperror.New(api.ErrorCodeSoldAtOutOfRange,
			"%s %s is over 7 days old, which only the owner may send", field, instant.Format(time.RFC3339)).WithField(field)
	}
	return nil
}

// checkSameDayRule refuses to void what happened at instant on an earlier day, except to the owner.
func checkSameDayRule(actor authz.Actor, store authz.Store, instant time.Time) error {
	if !actor.IsOwner() && isEarlierDay(actor, store, instant) {
		return apperror.Forbidden("only the owner may void a record of %s", store.GetDate(instant).Format(time.DateOnly))
	}
	return nil
}
