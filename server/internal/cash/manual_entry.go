package cash

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/text"
)

// CreateManualEntry records a cash in or a cash out. A repeat changes nothing and returns false.
func CreateManualEntry(db *gorm.DB, actor authz.Actor, request api.CreateCashEntryRequest) (api.CashEntry, bool, error) {
	store, err := actor.GetStore(request.StoreID)
	if err != nil {
		return api.CashEntry{}, false, err
	}
	entry := ledger.CashEntry{
		ID: database.NewID(), Kind: api.CashEntryKindCashIn, Method: request.Method,
		Amount: request.Amount, Note: text.Normalize(lo.FromPtr(request.Note)),
	}
	if request.Kind == api.ManualCashEntryKindCashOut {
		entry.Kind, entry.Amount = api.CashEntryKindCashOut, request.Amount.Neg()
	}
	key := actor.BuildIdempotencyKey(&request.ClientUUID, "create_cash_entry")
	entryID, isCreated, err := database.RunOnce(db, key, entry.ID, func(tx *gorm.DB) error {
		if err := store.RequireActive(); err != nil {
			return err
		}
		source := ledger.Source{Type: api.DocumentTypeCashEntry, ID: entry.ID, OccurredAt: actor.RequestTime}
		return ledger.RecordCashEntries(tx, actor, store.ID, source, entry)
	})
	if err != nil {
		return api.CashEntry{}, false, fmt.Errorf("create cash entry: %w", err)
	}
	entries, err := loadLabelledEntries(db, actor, database.UUIDArray{entryID})
	return lo.FirstOrEmpty(entries), isCreated, err
}
