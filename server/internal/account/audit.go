package account

// The actions that this package records in the audit log.
const (
	auditActionStoreCreated        = "store_created"
	auditActionStoreUpdated        = "store_updated"
	auditActionMemberInvited       = "member_invited"
	auditActionInviteRevoked       = "invite_revoked"
	auditActionMemberJoined        = "member_joined"
	auditActionMemberAccessChanged = "member_access_changed"
	auditActionMemberDeactivated   = "member_deactivated"
	auditActionMemberReactivated   = "member_reactivated"
	auditActionAccountDeleted      = "account_deleted"
	auditActionResetCodeIssued     = "reset_code_issued"
)
