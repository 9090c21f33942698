package model

import (
	"time"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
)

// Customer is a buyer who may carry a debt.
type Customer struct {
	ID          uuid.UUID
	BusinessID  uuid.UUID
	Name        string
	Phone       *string
	SearchText  string
	Tier        api.Tier
	Note        string
	CreditLimit *money.Amount
	// Balance is read-only for GORM: only ledger.RecordCustomerEntries changes it.
	Balance            money.Amount `gorm:"->"`
	OpeningBalance     money.Amount
	OpeningBalancePaid money.Amount
	OpeningBalanceAt   *time.Time
	CreatedAt          time.Time
}
