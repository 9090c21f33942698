package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/internal/text"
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

// SetContact sets Name, Phone and the SearchText derived from them. A blank phone removes it.
// SearchText also holds the phone's digits alone, so that a search needs no spaces or dashes.
func (c *Customer) SetContact(name, phone string) {
	c.Name, c.Phone = text.Normalize(name), lo.EmptyableToPtr(text.Normalize(phone))
	c.SearchText = text.BuildSearchText(name, phone, text.ExtractDigits(phone))
}
