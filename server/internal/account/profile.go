package account

import (
	"fmt"

	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// GetProfile returns what a device needs to know about its user.
func GetProfile(db *gorm.DB, actor authz.Actor) (api.Profile, error) {
	user, err := getOwnUser(db, actor)
	if err != nil {
		return api.Profile{}, err
	}
	profile := api.Profile{
		User: toUserResponse(user), Member: toOwnMemberResponse(actor), Stores: []api.Store{}, ServerTime: actor.RequestTime,
	}
	if !actor.IsMember() {
		return profile, nil
	}
	business, err := GetBusiness(db, actor, actor.BusinessID)
	if err != nil {
		return api.Profile{}, err
	}
	profile.Business = &business
	profile.Stores, err = loadStores(db, actor, actor.StoreIDs)
	return profile, err
}

// UpdateUser changes the caller's name.
func UpdateUser(db *gorm.DB, actor authz.Actor, request api.UpdateUserRequest) (api.User, error) {
	return updateOwnUser(db, actor, map[string]any{"name": text.Normalize(request.Name)})
}

func updateOwnUser(db *gorm.DB, actor authz.Actor, columns map[string]any) (api.User, error) {
	if err := db.Model(&model.User{}).Where("id = ?", actor.UserID).Updates(columns).Error; err != nil {
		return api.User{}, fmt.Errorf("update user: %w", err)
	}
	user, err := getOwnUser(db, actor)
	return toUserResponse(user), err
}

func getOwnUser(db *gorm.DB, actor authz.Actor) (model.User, error) {
	return database.TakeRow[model.User](db.Where("id = ?", actor.UserID), "user", actor.UserID)
}

func toUserResponse(user model.User) api.User {
	return api.User{ID: user.ID, LoginIdentifier: user.LoginIdentifier, Name: user.Name, RecoveryEmail: user.RecoveryEmail}
}

// toOwnMemberResponse returns nil for a user without an active membership.
func toOwnMemberResponse(actor authz.Actor) *api.Member {
	if !actor.IsMember() {
		return nil
	}
	return &api.Member{
		ID: actor.MemberID, BusinessID: actor.BusinessID, UserID: actor.UserID, Role: actor.Role,
		StoreIDs: actor.StoreIDs, Permissions: actor.Permissions, Active: true,
	}
}
