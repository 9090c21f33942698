package cash

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

type dayCloseRow struct {
	model.DayClose
	CreatedByName string
}

var newestDayCloseKeyset = database.Keyset[dayCloseRow]{
	Columns: []string{"day_closes.created_at", "day_closes.id"}, IsDescending: true,
	GetKey: func(row dayCloseRow) []any { return []any{row.CreatedAt, row.ID} },
}

// CreateDayClose records the counted cash and a cash_variance entry for any difference, after
// which the cash balance equals the count. A repeat changes nothing and returns false.
func CreateDayClose(db *gorm.DB, actor authz.Actor, request api.CreateDayCloseRequest) (api.DayClose, bool, error) {
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.DayClose{}, false, err
	}
	dayClose := model.DayClose{
		ID: database.NewID(), StoreID: store.ID, CountedCash: request.CountedCash,
		Note: text.Normalize(lo.FromPtr(request.Note)), CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "create_day_close").WithTarget(store.ID)
	dayCloseID, isCreated, err := database.RunOnce(db, key, dayClose.ID, func(tx *gorm.DB) error {
		if err := store.RequireActive(); err != nil {
			return err
		}
		balances, err := ledger.LockCashBalances(tx, store.ID)
		if err != nil {
			return err
		}
		dayClose.ExpectedCash = balances[api.PaymentMethodCash]
		if request.ExpectedCash != nil && !request.ExpectedCash.Equal(dayClose.ExpectedCash) {
			return apperror.InvalidState("expected_cash is now %s, not %s", dayClose.ExpectedCash, request.ExpectedCash).
				WithField("expected_cash")
		}
		return recordDayClose(tx, actor, dayClose)
	})
	if err != nil {
		return api.DayClose{}, false, fmt.Errorf("create day close: %w", err)
	}
	row, err := database.TakeRow[dayCloseRow](selectDayCloses(db).Where("day_closes.id = ?", dayCloseID), "day close", dayCloseID)
	return toDayCloseResponse(row), isCreated, err
}

// ListDayCloses returns one page of a store's day closes, newest first.
func ListDayCloses(db *gorm.DB, actor authz.Actor, params api.ListDayClosesParams) (api.DayCloseList, error) {
	if _, err := actor.GetStore(params.Store); err != nil {
		return api.DayCloseList{}, err
	}
	query := selectDayCloses(db).Where("store_id = ?", params.Store)
	rows, nextCursor, err := database.ListPage(query, newestDayCloseKeyset, params.Limit, params.Cursor)
	items := lo.Map(rows, func(row dayCloseRow, _ int) api.DayClose { return toDayCloseResponse(row) })
	return api.DayCloseList{Items: items, NextCursor: nextCursor}, err
}

func recordDayClose(tx *gorm.DB, actor authz.Actor, dayClose model.DayClose) error {
	if err := tx.Create(&dayClose).Error; err != nil {
		return err
	}
	source := ledger.Source{Type: api.DocumentTypeDayClose, ID: dayClose.ID, OccurredAt: dayClose.CreatedAt}
	return ledger.RecordCashEntries(tx, actor, dayClose.StoreID, source, ledger.CashEntry{
		Kind: api.CashEntryKindCashVariance, Method: api.PaymentMethodCash,
		Amount: dayClose.CountedCash.Sub(dayClose.ExpectedCash), Note: dayClose.Note,
	})
}

func selectDayCloses(db *gorm.DB) *gorm.DB {
	return db.Table("day_closes").Select("*", database.SelectMemberName("created_by", "created_by_name"))
}

func toDayCloseResponse(row dayCloseRow) api.DayClose {
	return api.DayClose{
		ID: row.ID, StoreID: row.StoreID, ExpectedCash: row.ExpectedCash, CountedCash: row.CountedCash,
		Variance: row.CountedCash.Sub(row.ExpectedCash), Note: row.Note,
		CreatedAt: row.CreatedAt, CreatedBy: row.CreatedBy, CreatedByName: row.CreatedByName,
	}
}
