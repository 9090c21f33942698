package account

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/text"
)

// CreateBusiness creates a business, its first store and the caller's owner membership.
func CreateBusiness(db *gorm.DB, actor authz.Actor, request api.CreateBusinessRequest) (api.CreatedBusiness, error) {
	currency, err := money.ParseCurrency(request.Currency)
	if err != nil {
		return api.CreatedBusiness{}, apperror.InvalidField("currency", "%v", err)
	}
	business := model.Business{
		ID: database.NewID(), Name: text.Normalize(request.Name), OwnerID: actor.UserID,
		Currency: currency.Code, CurrencyDecimalCount: currency.DecimalCount, CreatedAt: actor.RequestTime,
	}
	store := model.Store{
		ID: database.NewID(), BusinessID: business.ID, Name: text.Normalize(request.StoreName),
		Timezone: request.Timezone, OrderPrefix: getOrderPrefix(0), Active: true, CreatedAt: actor.RequestTime,
	}
	member := model.Member{
		ID: database.NewID(), BusinessID: business.ID, UserID: actor.UserID,
		Access: model.Access{Role: api.RoleOwner, StoreIDs: database.UUIDArray{store.ID}, Permissions: pq.StringArray{}},
		Active: true, LastSyncedAt: actor.RequestTime, CreatedAt: actor.RequestTime,
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		for _, row := range []any{&business, &store, &member} {
			if err := tx.Create(row).Error; err != nil {
				return toMemberWriteError(err)
			}
		}
		return nil
	})
	if err != nil {
		return api.CreatedBusiness{}, fmt.Errorf("create business: %w", err)
	}
	storeResponse, err := toStoreResponse(store, currency, actor.RequestTime)
	return api.CreatedBusiness{Business: toBusinessResponse(business), Store: storeResponse, Member: toMemberResponse(member)}, err
}

// GetBusiness returns the caller's business, which businessID must identify.
func GetBusiness(db *gorm.DB, actor authz.Actor, businessID uuid.UUID) (api.Business, error) {
	query := db.Where("id = ? AND id = ?", businessID, actor.BusinessID)
	business, err := database.TakeRow[model.Business](query, "business", businessID)
	return toBusinessResponse(business), err
}

// UpdateBusiness renames the caller's business.
func UpdateBusiness(db *gorm.DB, actor authz.Actor, businessID uuid.UUID, request api.UpdateBusinessRequest) (api.Business, error) {
	business, err := GetBusiness(db, actor, businessID)
	if err != nil {
		return api.Business{}, err
	}
	business.Name = text.Normalize(request.Name)
	return business, db.Model(&model.Business{}).Where("id = ?", business.ID).Update("name", business.Name).Error
}

// lockBusiness serializes the changes to the stores, members and invites of a business.
func lockBusiness(tx *gorm.DB, businessID uuid.UUID) (model.Business, error) {
	return database.TakeRow[model.Business](tx.Clauses(database.ForUpdate).Where("id = ?", businessID), "business", businessID)
}

func toBusinessResponse(business model.Business) api.Business {
	return api.Business{
		ID: business.ID, Name: business.Name, OwnerID: business.OwnerID, Currency: business.Currency,
		CurrencyDecimalCount: business.CurrencyDecimalCount, CreatedAt: business.CreatedAt,
	}
}
