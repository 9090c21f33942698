package authz_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/internal/authz"
)

func TestDayStartsAtTransitionWhenMidnightIsSkipped(t *testing.T) {
	location, err := time.LoadLocation("America/Santiago")
	require.NoError(t, err)
	store := authz.Store{Location: location}

	dayStart := store.GetDayStart(time.Date(2024, time.September, 8, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, "2024-09-08T01:00:00-03:00", dayStart.Format(time.RFC3339))
}
