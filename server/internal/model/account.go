// Package model declares the database rows. They are never serialized to a client.
package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/database"
)

// User is a person who can sign in.
type User struct {
	ID              uuid.UUID
	LoginIdentifier string
	Name            string
	PasswordHash    string
	RecoveryEmail   *string
	CreatedAt       time.Time
	AnonymizedAt    *time.Time
}

// Session is one sign-in. Deleting it revokes its tokens.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Business owns every other record.
type Business struct {
	ID                   uuid.UUID
	Name                 string
	OwnerID              uuid.UUID
	Currency             string
	CurrencyDecimalCount int
	CreatedAt            time.Time
}

// Store is a stall or shop with its own stock and cash.
type Store struct {
	ID                 uuid.UUID
	BusinessID         uuid.UUID
	Name               string
	Timezone           string
	OrderPrefix        string
	AllowNegativeStock bool
	Active             bool
	ReceiptHeader      string
	ReceiptFooter      string
	CreatedAt          time.Time
}

// Access is what a member holds, or what an invite grants.
type Access struct {
	Role        api.Role
	StoreIDs    database.UUIDArray `gorm:"column:store_ids;type:uuid[]"`
	Permissions pq.StringArray     `gorm:"type:text[]"`
}

// Member is a user's role and access in a business.
type Member struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	UserID     uuid.UUID
	Access
	Active       bool
	LastSyncedAt time.Time
	CreatedAt    time.Time
}

// OneTimeCode is the stored form of an invite code or a reset code.
type OneTimeCode struct {
	CodeHash           []byte
	FailedAttemptCount int
	ExpiresAt          time.Time
}

// Invite offers a membership to the holder of a phone number or e-mail address.
type Invite struct {
	ID              uuid.UUID
	BusinessID      uuid.UUID
	LoginIdentifier string
	Access
	OneTimeCode
	CreatedAt time.Time
	CreatedBy uuid.UUID
}

// ResetCode lets a user set a new password. A user has at most one.
type ResetCode struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	OneTimeCode
}

// Feedback is a user's message to support.
type Feedback struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Text      string
	CreatedAt time.Time
}

// TableName overrides GORM's plural.
func (Feedback) TableName() string { return "feedback" }
