package authz

import (
	"time"

	"sizerun.app/server/internal/apperror"
)

// earliestDate rejects a mistyped year, such as 0027, on a backdated record.
var earliestDate = time.Date(1970, time.January, 1, 0, 0, 0, 0, time.UTC)

// CheckPastDate returns a 400 that names field unless date is the store's date at now, or earlier.
func (s Store) CheckPastDate(field string, date, now time.Time) error {
	today := s.GetDate(now)
	if date.Before(earliestDate) || date.After(today) {
		return apperror.InvalidField(field, "%s must be from %s to %s; got %s", field,
			earliestDate.Format(time.DateOnly), today.Format(time.DateOnly), date.Format(time.DateOnly))
	}
	return nil
}
