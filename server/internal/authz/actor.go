// Package authz describes who makes a request and what they may access.
package authz

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/money"
)

// AllPermissions lists what an owner holds.
var AllPermissions = []api.Permission{
	api.PermissionViewCost, api.PermissionViewReports, api.PermissionVoidOrder,
	api.PermissionEditProducts, api.PermissionPurchases, api.PermissionTransfers,
	api.PermissionStocktake, api.PermissionExpenses, api.PermissionManageStaff,
}

// Actor is the signed-in user of one request, read from the database for that request.
type Actor struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	UserName  string
	// RequestTime is the one timestamp of everything that the request writes.
	RequestTime time.Time

	// The remaining fields are zero when the user has no active membership.
	MemberID    uuid.UUID
	BusinessID  uuid.UUID
	Role        api.Role
	Permissions []api.Permission
	Currency    money.Currency
	// StoreIDs lists the stores that the member may access.
	StoreIDs []uuid.UUID
	// BusinessStores lists every store of the business, oldest first.
	BusinessStores []Store
}

// IsMember reports whether the user has an active membership.
func (a Actor) IsMember() bool { return a.MemberID != uuid.Nil }

// IsOwner reports whether the member owns the business.
func (a Actor) IsOwner() bool { return a.Role == api.RoleOwner }

// IsOwnerOrManager reports whether the member has one of those two roles.
func (a Actor) IsOwnerOrManager() bool { return a.IsOwner() || a.Role == api.RoleManager }

// HasPermission reports whether the member holds permission.
func (a Actor) HasPermission(permission api.Permission) bool {
	return slices.Contains(a.Permissions, permission)
}

// RequirePermission returns a 403 unless the member holds permission.
func (a Actor) RequirePermission(permission api.Permission) error {
	if !a.HasPermission(permission) {
		return apperror.Forbidden("permission %s is required", permission)
	}
	return nil
}

// FilterCost returns amount for a response, or nil when the member lacks view_cost.
func (a Actor) FilterCost(amount money.Amount) *money.Amount {
	if !a.HasPermission(api.PermissionViewCost) {
		return nil
	}
	return &amount
}

// ResolveDeviceTime returns a time reported by a device, or RequestTime when deviceTime is nil or
// in the future.
func (a Actor) ResolveDeviceTime(deviceTime *time.Time) time.Time {
	if deviceTime == nil || deviceTime.After(a.RequestTime) {
		return a.RequestTime
	}
	return deviceTime.UTC().Truncate(time.Microsecond)
}
