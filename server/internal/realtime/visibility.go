package realtime

import (
	"slices"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
)

// permissionsByKind lists the permissions of which a member needs one to receive an event. Kinds
// that change stock, products or customers are absent, because every member caches those.
var permissionsByKind = map[api.DocumentType][]api.Permission{
	api.DocumentTypeExpense:   {api.PermissionExpenses, api.PermissionViewReports},
	api.DocumentTypeCashEntry: {api.PermissionExpenses, api.PermissionViewReports},
	api.DocumentTypeDayClose:  {api.PermissionExpenses, api.PermissionViewReports},
	api.DocumentTypeMember:    {api.PermissionManageStaff, api.PermissionViewReports},
}

func isEventVisible(actor authz.Actor, event api.Event) bool {
	if event.StoreID != nil && !actor.CanAccessStore(*event.StoreID) {
		return false
	}
	permissions, isRestricted := permissionsByKind[event.Kind]
	return !isRestricted || event.ID == actor.MemberID || slices.ContainsFunc(permissions, actor.HasPermission)
}

// mayChangeAccess reports whether a connection must read its member's access again.
func mayChangeAccess(event *api.Event) bool {
	return event == nil || event.Kind == api.DocumentTypeMember || event.Kind == api.DocumentTypeStore
}
