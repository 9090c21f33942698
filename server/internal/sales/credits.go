package sales

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// credit is a part of one payment.
type credit struct {
	PaymentID uuid.UUID
	Kind      api.PaymentKind
	// Method is empty for a write-off.
	Method api.PaymentMethod
	// IsSalePayment is true when the payment was taken for the order that it is on.
	IsSalePayment bool
	PaidAt        time.Time
	Amount        money.Amount
}

func isWriteOff(credit credit) bool { return credit.Kind == api.PaymentKindWriteOff }

func isMoney(credit credit) bool { return !isWriteOff(credit) }

// isDebtPayment also covers money that a return or a void moved here from another order.
func isDebtPayment(credit credit) bool { return isMoney(credit) && !credit.IsSalePayment }

func sumCredits(credits []credit) money.Amount {
	return money.Sum(credits, func(credit credit) money.Amount { return credit.Amount })
}

// orderCredits is what each payment has on one order, in the order taken. It adds up to paid.
type orderCredits []credit

func loadOrderCredits(tx *gorm.DB, orderID uuid.UUID) (orderCredits, error) {
	var credits []credit
	err := tx.Raw(`
		SELECT payments.id AS payment_id, kind, coalesce(method, '') AS method, paid_at, sum(allocation.amount) AS amount,
			payments.order_id IS NOT DISTINCT FROM allocation.order_id AS is_sale_payment
		FROM payment_allocations AS allocation JOIN payments ON payments.id = payment_id
		WHERE allocation.order_id = ?
		GROUP BY payments.id, allocation.order_id HAVING sum(allocation.amount) > 0
		ORDER BY paid_at, payments.id`, orderID).Scan(&credits).Error
	if err != nil {
		return nil, fmt.Errorf("load order credits: %w", err)
	}
	return credits, nil
}

// take removes and returns up to limit from the credits that match. It starts with the latest, so
// that what stays on the order is its payments in the order taken.
func (c orderCredits) take(limit money.Amount, isMatch func(credit) bool) []credit {
	var taken []credit
	for index, available := range slices.Backward(c) {
		amount := money.Min(limit, available.Amount)
		if !isMatch(available) || amount.IsZero() {
			continue
		}
		c[index].Amount, limit = available.Amount.Sub(amount), limit.Sub(amount)
		available.Amount = amount
		taken = slices.Insert(taken, 0, available)
	}
	return taken
}

// releaseCredits returns the allocations that take credits off an order.
func releaseCredits(orderID uuid.UUID, credits []credit) []model.PaymentAllocation {
	return lo.Map(credits, func(credit credit, _ int) model.PaymentAllocation {
		return newAllocation(credit.PaymentID, &orderID, credit.Amount.Neg())
	})
}
