package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sizerun.app/server/internal/money"
)

// Product is a style. Colors and Sizes keep the order in which they were entered.
type Product struct {
	ID             uuid.UUID
	BusinessID     uuid.UUID
	Code           string
	CodeKey        string
	Name           string
	Category       string
	SearchText     string
	Colors         pq.StringArray `gorm:"type:text[]"`
	Sizes          pq.StringArray `gorm:"type:text[]"`
	PhotoPaths     pq.StringArray `gorm:"type:text[]"`
	Cost           money.Amount
	RetailPrice    money.Amount
	WholesalePrice money.Amount
	Archived       bool
	CreatedAt      time.Time
}

// Variant is one colour and size of a product.
type Variant struct {
	ID           uuid.UUID
	BusinessID   uuid.UUID
	ProductID    uuid.UUID
	Color        string
	Size         string
	Barcode      *string
	ReorderPoint int
	Archived     bool
}
