package authz

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"sizerun.app/server/internal/apperror"
)

// earliestDate rejects a mistyped year, such as 0027, on a backdated record.
var earliestDate = time.Date(1970, time.January, 1, 0, 0, 0, 0, time.UTC)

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

// GetRecentStart returns the instant at which the dayCount dates that end with the date of now begin.
func (s Store) GetRecentStart(now time.Time, dayCount int) time.Time {
	return s.GetDayStart(s.GetDate(now).AddDate(0, 0, 1-dayCount))
}

// CheckPastDate returns a 400 that names field unless date is the store's date at now, or earlier.
func (s Store) CheckPastDate(field string, date, now time.Time) error {
	today := s.GetDate(now)
	if date.Before(earliestDate) || date.After(today) {
		return apperror.InvalidField(field, "%s must be from %s to %s; got %s", field,
			earliestDate.Format(time.DateOnly), today.Format(time.DateOnly), date.Format(time.DateOnly))
	}
	return nil
}

// CheckDateRange returns a 400 when endDate precedes startDate.
func CheckDateRange(startDate, endDate time.Time) error {
	if endDate.Before(startDate) {
		return apperror.InvalidField("end_date", "end_date %s is before start_date %s",
			endDate.Format(time.DateOnly), startDate.Format(time.DateOnly))
	}
	return nil
}

// CheckOptionalDateRange is CheckDateRange for a filter whose dates may each be nil.
func CheckOptionalDateRange(startDate, endDate *types.Date) error {
	if startDate == nil || endDate == nil {
		return nil
	}
	return CheckDateRange(startDate.Time, endDate.Time)
}
