package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/text"
)

// maxStoreCount bounds the rows that Authenticate reads on every request.
const maxStoreCount = 100

// ListStores returns the accessible stores. A member who may send transfers gets every store,
// because any of them can be a destination.
func ListStores(db *gorm.DB, actor authz.Actor) (api.StoreList, error) {
	storeIDs := actor.StoreIDs
	if actor.HasPermission(api.PermissionTransfers) {
		storeIDs = authz.ListStoreIDs(actor.BusinessStores)
	}
	stores, err := loadStores(db, actor, storeIDs)
	return api.StoreList{Items: stores}, err
}

// GetStore returns an accessible store.
func GetStore(db *gorm.DB, actor authz.Actor, storeID uuid.UUID) (api.Store, error) {
	if _, err := actor.GetStore(storeID); err != nil {
		return api.Store{}, err
	}
	store, err := database.TakeRow[model.Store](db.Where("id = ?", storeID), "store", storeID)
	if err != nil {
		return api.Store{}, err
	}
	return toStoreResponse(store, actor.Currency, actor.RequestTime)
}

// CreateStore adds a store with the next order prefix.
func CreateStore(db *gorm.DB, actor authz.Actor, request api.CreateStoreRequest) (api.Store, error) {
	store := model.Store{
		ID: database.NewID(), BusinessID: actor.BusinessID, Name: text.Normalize(request.Name),
		Timezone:           lo.FromPtrOr(request.Timezone, actor.GetFirstStore().Location.String()),
		AllowNegativeStock: lo.FromPtr(request.AllowNegativeStock), Active: true,
		ReceiptHeader: text.Normalize(lo.FromPtr(request.ReceiptHeader)),
		ReceiptFooter: text.Normalize(lo.FromPtr(request.ReceiptFooter)), CreatedAt: actor.RequestTime,
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		stores, err := lockStores(tx, actor.BusinessID)
		if err != nil {
			return err
		}
		if len(stores) >= maxStoreCount {
			return apperror.InvalidState("a business may have at most %d stores", maxStoreCount)
		}
		if err := checkStoreNameIsUnique(stores, store); err != nil {
			return err
		}
		store.OrderPrefix = getOrderPrefix(len(stores))
		if err := tx.Create(&store).Error; err != nil {
			return fmt.Errorf("create store: %w", err)
		}
		return recordStoreAction(tx, actor, auditActionStoreCreated, store)
	})
	if err != nil {
		return api.Store{}, err
	}
	return toStoreResponse(store, actor.Currency, actor.RequestTime)
}

// UpdateStore changes the fields that request names. A business keeps at least one active store.
func UpdateStore(db *gorm.DB, actor authz.Actor, storeID uuid.UUID, request api.UpdateStoreRequest) (api.Store, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		stores, err := lockStores(tx, actor.BusinessID)
		if err != nil {
			return err
		}
		oldStore, index, isFound := lo.FindIndexOf(stores, func(store model.Store) bool { return store.ID == storeID })
		if !isFound {
			return apperror.NotFound("store", storeID)
		}
		store := applyStoreChanges(oldStore, request)
		if store == oldStore {
			return nil
		}
		stores[index] = store
		if !lo.SomeBy(stores, func(store model.Store) bool { return store.Active }) {
			return apperror.InvalidState("the last active store cannot be deactivated").WithField("active")
		}
		if err := checkStoreNameIsUnique(stores, store); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&store).Error; err != nil {
			return fmt.Errorf("update store: %w", err)
		}
		return recordStoreAction(tx, actor, auditActionStoreUpdated, store)
	})
	if err != nil {
		return api.Store{}, err
	}
	return GetStore(db, actor, storeID)
}

func applyStoreChanges(store model.Store, request api.UpdateStoreRequest) model.Store {
	store.Name = text.Normalize(lo.FromPtrOr(request.Name, store.Name))
	store.Timezone = lo.FromPtrOr(request.Timezone, store.Timezone)
	store.AllowNegativeStock = lo.FromPtrOr(request.AllowNegativeStock, store.AllowNegativeStock)
	store.Active = lo.FromPtrOr(request.Active, store.Active)
	store.ReceiptHeader = text.Normalize(lo.FromPtrOr(request.ReceiptHeader, store.ReceiptHeader))
	store.ReceiptFooter = text.Normalize(lo.FromPtrOr(request.ReceiptFooter, store.ReceiptFooter))
	return store
}

// checkStoreNameIsUnique also keeps a retried request from adding a store twice.
func checkStoreNameIsUnique(stores []model.Store, store model.Store) error {
	for _, other := range stores {
		if other.ID != store.ID && text.FoldCase(other.Name) == text.FoldCase(store.Name) {
			return apperror.New(api.ErrorCodeDuplicateKey, "a store is already named %q", other.Name).WithField("name")
		}
	}
	return nil
}

func recordStoreAction(tx *gorm.DB, actor authz.Actor, action string, store model.Store) error {
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: action, StoreID: &store.ID, RefType: api.DocumentTypeStore, RefID: store.ID,
		Details: map[string]any{"name": store.Name, "active": store.Active, "allow_negative_stock": store.AllowNegativeStock},
	})
}

// getOrderPrefix returns A to Z, and then AA, AB and so on.
func getOrderPrefix(storeIndex int) string {
	const letterCount = 26
	lastLetter := string(rune('A' + storeIndex%letterCount))
	if storeIndex < letterCount {
		return lastLetter
	}
	return getOrderPrefix(storeIndex/letterCount-1) + lastLetter
}

func lockStores(tx *gorm.DB, businessID uuid.UUID) ([]model.Store, error) {
	if _, err := lockBusiness(tx, businessID); err != nil {
		return nil, err
	}
	var stores []model.Store
	err := tx.Where("business_id = ?", businessID).Find(&stores).Error
	return stores, err
}

func loadStores(db *gorm.DB, actor authz.Actor, storeIDs []uuid.UUID) ([]api.Store, error) {
	var stores []model.Store
	if err := db.Where("id = ANY(?)", database.UUIDArray(storeIDs)).Order("id").Find(&stores).Error; err != nil {
		return nil, fmt.Errorf("list stores: %w", err)
	}
	return lo.MapErr(stores, func(store model.Store, _ int) (api.Store, error) {
		return toStoreResponse(store, actor.Currency, actor.RequestTime)
	})
}

func toStoreResponse(store model.Store, currency money.Currency, now time.Time) (api.Store, error) {
	location, err := loadLocation(store.Timezone)
	if err != nil {
		return api.Store{}, err
	}
	return api.Store{
		ID: store.ID, BusinessID: store.BusinessID, Name: store.Name,
		Currency: currency.Code, CurrencyDecimalCount: currency.DecimalCount,
		Timezone: store.Timezone, UTCOffset: now.In(location).Format("-07:00"), OrderPrefix: store.OrderPrefix,
		AllowNegativeStock: store.AllowNegativeStock, Active: store.Active,
		ReceiptHeader: store.ReceiptHeader, ReceiptFooter: store.ReceiptFooter,
	}, nil
}
