package account

import (
	"fmt"
	"time"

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
		Timezone: request.Timezone, OrderPrefix: "A", Active: true, CreatedAt: actor.RequestTime,
	}
	member := model.Member{
		ID: database.NewID(), BusinessID: business.ID, UserID: actor.UserID, Role: api.RoleOwner,
		StoreIDs: database.UUIDArray{store.ID}, Permissions: pq.StringArray{}, Active: true, CreatedAt: actor.RequestTime,
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		for _, row := range []any{&business, &store, &member} {
			if err := tx.Create(row).Error; err != nil {
				return err
			}
		}
		return nil
	})
	if database.IsConstraintViolation(err, "members_active_user_key") {
		return api.CreatedBusiness{}, apperror.InvalidState("user %s already has an active membership", actor.UserID)
	}
	if err != nil {
		return api.CreatedBusiness{}, fmt.Errorf("create business: %w", err)
	}
	storeResponse, err := toStoreResponse(store, currency, actor.RequestTime)
	return api.CreatedBusiness{Business: toBusinessResponse(business), Store: storeResponse, Member: toMemberResponse(member)}, err
}

func toBusinessResponse(business model.Business) api.Business {
	return api.Business{
		ID: business.ID, Name: business.Name, OwnerID: business.OwnerID, Currency: business.Currency,
		CurrencyDecimalCount: business.CurrencyDecimalCount, CreatedAt: business.CreatedAt,
	}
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

func toMemberResponse(member model.Member) api.Member {
	return api.Member{
		ID: member.ID, BusinessID: member.BusinessID, UserID: member.UserID, Role: member.Role,
		StoreIDs: member.StoreIDs, Permissions: getEffectivePermissions(member.Role, member.Permissions), Active: member.Active,
	}
}
