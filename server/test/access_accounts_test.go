package test

import (
	"sizerun.app/server/api"
)

func init() {
	addRoute(anyone, inBusiness, "GET /healthz", "")
	addRoute(anyone, inBusiness, "GET /readyz", "")
	addRoute(anyone, inBusiness, "GET /events", "")
	addRoute(anyone, inBusiness, "POST /auth/signup", "")
	addRoute(anyone, inBusiness, "POST /auth/login", "")
	addRoute(anyone, inBusiness, "POST /auth/reset-code", "")
	addRoute(anyone, inBusiness, "POST /auth/reset-password", "")

	addRoute(anyUser, inBusiness, "POST /auth/logout", "")
	addRoute(anyUser, inBusiness, "POST /auth/refresh", "")
	addRoute(anyUser, inBusiness, "GET /me", "")
	addRoute(anyUser, inBusiness, "PATCH /me", "")
	addRoute(anyUser, inBusiness, "POST /me/password", "")
	addRoute(anyUser, inBusiness, "PUT /me/recovery-email", "")
	addRoute(anyUser, inBusiness, "POST /me/delete", "")
	addRoute(anyUser, inBusiness, "POST /businesses", "")
	addRoute(anyUser, inBusiness, "POST /invites/accept", "")
	addRoute(anyUser, inBusiness, "POST /feedback", "")

	addRoute(anyMember, inBusiness, "GET /businesses/{business}", "")
	addRoute(onlyOwner, inBusiness, "PATCH /businesses/{business}", `{"name": "Renamed"}`)
	addRoute(anyMember, inBusiness, "GET /stores", "")
	addRoute(onlyOwner, inBusiness, "POST /stores", `{"name": "{name}"}`)
	addRoute(anyMember, inStore, "GET /stores/{store}", "")
	addRoute(onlyOwner, inStore, "PATCH /stores/{store}", `{"receipt_footer": "Thank you"}`)

	const invite = `{"login_identifier": "{name}@shop.example", "role": "clerk", "store_ids": ["{store}"]}`
	manageStaff := memberWith(api.PermissionManageStaff)
	addRecord("invite", "POST /staff/invite", invite)
	addRoute(anyMember, inBusiness, "GET /members", "")
	addRoute(manageStaff, inBusiness, "GET /staff", "")
	addRoute(manageStaff, inBusiness, "GET /staff/{member}", "")
	addRoute(manageStaff, inStore, "PATCH /staff/{member}", `{"store_ids": ["{store}"]}`)
	addRoute(onlyOwner, inStore, "POST /staff/{member}/reset-code", "")
	addRoute(manageStaff, inStore, "POST /staff/invite", invite)
	addRoute(manageStaff, inBusiness, "GET /invites", "")
	addRoute(manageStaff, inStore, "DELETE /invites/{invite}", "")

	addRoute(memberWith(api.PermissionViewReports), inStore, "GET /audit-entries?store={store}", "")
	addRoute(memberWith(api.PermissionViewReports), inBusiness, "GET /audit-entries?member={member}", "")
	// Losing access to the store is one cause of a rejection, and the owner must still learn of it.
	addRoute(anyMember, inBusiness, "POST /rejected-requests",
		`{"client_uuid": "{new}", "store_id": "{store}", "kind": "order", "error_code": "forbidden", "request": {}}`)
}
