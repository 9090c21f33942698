package property

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
)

// The model restates the business rules in integer cents, sharing no code with the server.

// debt is an order's or an opening balance's total and what has been paid on it.
type debt struct {
	total, paid int64
	// paidByDebtPayments is known only while isCreditMoved is false.
	paidByDebtPayments int64
	isCreditMoved      bool
	// reversalCount counts returns and voids, after which earlier payments cannot be voided.
	reversalCount int
}

func (d *debt) getOwed() int64 { return d.total - d.paid }

type customer struct {
	id uuid.UUID
	// debts holds the opening balance and then the orders, oldest first.
	debts []*debt
}

func (c *customer) getBalance() int64 { return lo.SumBy(c.debts, (*debt).getOwed) }

type allocation struct {
	debt          *debt
	amount        int64
	reversalCount int
}

// settleOldestDebts pays amount into the customer's debts, oldest first.
func (c *customer) settleOldestDebts(amount int64) []allocation {
	var allocations []allocation
	for _, debt := range c.debts {
		if share := min(amount, debt.getOwed()); share > 0 {
			debt.paid += share
			amount -= share
			allocations = append(allocations, allocation{debt, share, debt.reversalCount})
		}
	}
	return allocations
}

// moveCredit settles other debts with up to amount that a return or void set free, and returns how
// much they took.
func (c *customer) moveCredit(amount int64) int64 {
	if c == nil {
		return 0
	}
	return lo.SumBy(c.settleOldestDebts(amount), func(allocation allocation) int64 {
		allocation.debt.isCreditMoved = true
		return allocation.amount
	})
}

type variant struct {
	id, productID uuid.UUID
	cost          int64
}

type orderLine struct {
	id                             uuid.UUID
	variant                        variant
	qty, returnedQty               int
	price, discount, returnedValue int64
}

func (l *orderLine) getValue() int64 { return int64(l.qty) * l.price }

// takeReturn returns the value of qty more returned units.
func (l *orderLine) takeReturn(qty int) int64 {
	l.returnedQty += qty
	numerator, denominator := (l.getValue()-l.discount)*int64(l.returnedQty), int64(l.qty)
	value := (2*numerator+denominator)/(2*denominator) - l.returnedValue
	l.returnedValue += value
	return value
}

func allocateDiscount(lines []*orderLine, discount int64) {
	subtotal, unallocated := lo.SumBy(lines, (*orderLine).getValue), discount
	for _, line := range lines {
		line.discount = discount * line.getValue() / subtotal
		unallocated -= line.discount
	}
	byRemainder := slices.SortedStableFunc(slices.Values(lines), func(a, b *orderLine) int {
		return cmp.Compare(discount*b.getValue()%subtotal, discount*a.getValue()%subtotal)
	})
	for _, line := range byRemainder[:unallocated] {
		line.discount++
	}
}

// storeDay identifies one daily report.
type storeDay struct {
	storeID uuid.UUID
	date    string
}

// saleEvent is a sold (positive) or returned (negative) quantity.
type saleEvent struct {
	day     storeDay
	variant variant
	qty     int
	value   int64
}

type order struct {
	debt
	id       uuid.UUID
	day      storeDay
	customer *customer
	lines    []*orderLine
	events   []saleEvent
	isVoided bool
}

type cashEvent struct {
	day    storeDay
	kind   api.CashEntryKind
	amount int64
}

type expense struct {
	id    uuid.UUID
	event *cashEvent
}

type debtPayment struct {
	id          uuid.UUID
	storeID     uuid.UUID
	allocations []allocation
}

type stockKey struct{ storeID, variantID uuid.UUID }

type transfer struct {
	id, lineID  uuid.UUID
	destination stockKey
	variant     variant
	qty         int
}

type stocktake struct {
	id uuid.UUID
	// deltas holds counted minus the stock at the time of the count.
	deltas map[stockKey]int
}

type shopModel struct {
	storeIDs        []uuid.UUID
	variants        []variant
	customers       []*customer
	orders          []*order
	debtPayments    []debtPayment
	cashEvents      []*cashEvent
	expenses        []expense
	stock           map[stockKey]int
	transfers       []transfer
	stocktakes      map[uuid.UUID]*stocktake
	supplierID      uuid.UUID
	supplierBalance int64
}
