package account

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/model"
)

var roleRanks = map[api.Role]int{api.RoleClerk: 1, api.RoleManager: 2, api.RoleOwner: 3}

func getDefaultPermissions(role api.Role) []api.Permission {
	if role == api.RoleManager {
		return lo.Without(authz.AllPermissions, api.PermissionManageStaff)
	}
	return nil
}

func getEffectivePermissions(access model.Access) []api.Permission {
	if access.Role == api.RoleOwner {
		return authz.AllPermissions
	}
	return lo.Map(access.Permissions, func(name string, _ int) api.Permission { return api.Permission(name) })
}

func toPermissionNames(permissions []api.Permission) pq.StringArray {
	return lo.Map(permissions, func(permission api.Permission, _ int) string { return string(permission) })
}

func getActorAccess(actor authz.Actor) model.Access {
	return model.Access{Role: actor.Role, StoreIDs: actor.StoreIDs, Permissions: toPermissionNames(actor.Permissions)}
}

// includesAccess reports whether holder has the role, every store and every permission of other.
func includesAccess(holder, other model.Access) bool {
	return holder.Role == api.RoleOwner || roleRanks[holder.Role] >= roleRanks[other.Role] &&
		lo.Every(holder.StoreIDs, other.StoreIDs) && lo.Every(holder.Permissions, other.Permissions)
}

// checkCanGrant returns a 404 for a store of another business, and a 403 if actor lacks any of access.
func checkCanGrant(actor authz.Actor, access model.Access) error {
	for _, storeID := range access.StoreIDs {
		if _, err := actor.GetBusinessStore(storeID); err != nil {
			return err
		}
	}
	if !includesAccess(getActorAccess(actor), access) {
		return apperror.Forbidden("a member cannot manage a role, store or permission that they lack")
	}
	return nil
}

// describeAccessChange returns the audit details of a change, with store names in place of IDs.
func describeAccessChange(actor authz.Actor, oldAccess, newAccess model.Access) map[string]any {
	getStoreNames := func(storeIDs []uuid.UUID) []string {
		return lo.FilterMap(actor.BusinessStores, func(store authz.Store, _ int) (string, bool) {
			return store.Name, lo.Contains(storeIDs, store.ID)
		})
	}
	removedStoreIDs, addedStoreIDs := lo.Difference(oldAccess.StoreIDs, newAccess.StoreIDs)
	removedPermissions, addedPermissions := lo.Difference(oldAccess.Permissions, newAccess.Permissions)
	return map[string]any{
		"old_role": oldAccess.Role, "role": newAccess.Role,
		"added_stores": getStoreNames(addedStoreIDs), "removed_stores": getStoreNames(removedStoreIDs),
		"added_permissions": addedPermissions, "removed_permissions": removedPermissions,
	}
}
