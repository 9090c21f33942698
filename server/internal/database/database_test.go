package database_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/test/apitest"
)

func TestMain(m *testing.M) { apitest.Run(m) }

var customerSource = database.ChangeSource{Table: "customers", IDColumn: "id", ScopeColumn: "business_id", PageSize: 2}

func insertCustomer(t *testing.T, db *gorm.DB, businessID uuid.UUID) uuid.UUID {
	t.Helper()
	customer := model.Customer{ID: database.NewID(), BusinessID: businessID, Tier: "retail", CreatedAt: apitest.StartTime}
	require.NoError(t, db.Create(&customer).Error)
	return customer.ID
}

func readAllChanges(t *testing.T, businessID uuid.UUID, cursor *string) ([]uuid.UUID, *string) {
	t.Helper()
	var changedIDs []uuid.UUID
	for {
		changes, err := database.ReadChanges(apitest.DB, customerSource, businessID, cursor)
		require.NoError(t, err)
		changedIDs, cursor = append(changedIDs, changes.ChangedIDs...), &changes.NextCursor
		if !changes.HasMore {
			return changedIDs, cursor
		}
	}
}

func TestReadChangesCopiesEveryRowAcrossPages(t *testing.T) {
	businessID := apitest.NewShop(t).Business.ID
	var expectedIDs []uuid.UUID
	for range 5 {
		expectedIDs = append(expectedIDs, insertCustomer(t, apitest.DB, businessID))
	}

	changedIDs, _ := readAllChanges(t, businessID, nil)

	assert.Equal(t, expectedIDs, changedIDs)
}

func TestReadChangesReturnsARowThatCommitsAfterALaterOne(t *testing.T) {
	businessID := apitest.NewShop(t).Business.ID
	slowTransaction := apitest.DB.Begin()
	slowID := insertCustomer(t, slowTransaction, businessID)
	insertCustomer(t, apitest.DB, businessID)
	_, cursor := readAllChanges(t, businessID, nil)
	require.NoError(t, slowTransaction.Commit().Error)

	changedIDs, _ := readAllChanges(t, businessID, cursor)

	assert.Equal(t, []uuid.UUID{slowID}, changedIDs)
}

func TestListPageContinuesAfterRowsWithEqualTimes(t *testing.T) {
	businessID := apitest.NewShop(t).Business.ID
	oldestID := insertCustomer(t, apitest.DB, businessID)
	insertCustomer(t, apitest.DB, businessID)
	listCustomers := func(cursor *string) ([]model.Customer, *string, error) {
		return database.ListPage(apitest.DB.Where("business_id = ?", businessID), database.Keyset[model.Customer]{
			Columns: []string{"created_at", "id"}, IsDescending: true,
			GetKey: func(customer model.Customer) []any { return []any{customer.CreatedAt, customer.ID} },
		}, new(1), cursor)
	}
	_, cursor, err := listCustomers(nil)
	require.NoError(t, err)

	customers, lastCursor, err := listCustomers(cursor)

	require.NoError(t, err)
	assert.Equal(t, oldestID, customers[0].ID)
	assert.Nil(t, lastCursor)
}

func TestRunOnceKeepsTheKeyOfAFailedRequestUsable(t *testing.T) {
	key := database.IdempotencyKey{BusinessID: apitest.NewShop(t).Business.ID, ClientUUID: uuid.New(), Operation: "test"}
	_, _, err := database.RunOnce(apitest.DB, key, uuid.New(), func(*gorm.DB) error { return errors.New("refused") })
	require.Error(t, err)

	_, isApplied, err := database.RunOnce(apitest.DB, key, uuid.New(), func(*gorm.DB) error { return nil })

	require.NoError(t, err)
	assert.True(t, isApplied)
}
