package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
)

// Stocktake is a count of one store. Category is nil when it covers every category.
type Stocktake struct {
	ID              uuid.UUID
	StoreID         uuid.UUID
	Number          string
	Category        *string
	Status          api.StocktakeStatus
	VariantCount    int
	CountedCount    int
	DifferenceCount *int
	StartedAt       time.Time
	StartedBy       uuid.UUID
	ClosedAt        *time.Time
	ClosedBy        *uuid.UUID
}
