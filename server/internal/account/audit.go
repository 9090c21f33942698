package account

// The actions that this package records in the audit log.
const (
	actionStoreCreated        = "store_created"
	actionStoreUpdated        = "store_updated"
	actionMemberInvited       = "member_invited"
	actionInviteRevoked       = "invite_revoked"
	actionMemberJoined        = "member_joined"
	actionMemberAccessChanged = "member_access_changed"
	actionMemberDeactivated   = "member_deactivated"
	actionMemberReactivated   = "member_reactivated"
	actionAccountDeleted      = "account_deleted"
	actionResetCodeIssued     = "reset_code_issued"
)
