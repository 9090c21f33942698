package property

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/test/apitest"
)

// wholeRun is a date range that holds every step.
const wholeRun = "start_date=2027-01-01&end_date=2027-01-31"

func toCents(amount money.Amount) int64 {
	return lo.Must(strconv.ParseInt(strings.Replace(amount.String(), ".", "", 1), 10, 64))
}

func (s *simulation) listActiveOrders() []*order {
	return lo.Reject(s.orders, func(order *order, _ int) bool { return order.isVoided })
}

func (s *simulation) listSaleEvents() []saleEvent {
	return lo.FlatMap(s.listActiveOrders(), func(order *order, _ int) []saleEvent { return order.events })
}

func (s *simulation) checkOrders() {
	for _, expected := range s.listActiveOrders() {
		actual := apitest.Decode[api.Order](s.shop.Get("/orders/%s", expected.id))
		assert.Equal(s.t, expected.total, toCents(actual.Total), "total of %s", actual.Number)
		assert.Equal(s.t, expected.paid, toCents(actual.Paid), "paid of %s", actual.Number)
	}
}

func (s *simulation) checkCustomers() {
	for _, expected := range s.customers {
		statement := apitest.Decode[api.Statement](s.shop.Get("/customers/%s/statement?%s", expected.id, wholeRun))
		entrySum := money.Sum(statement.Entries, func(entry api.CustomerEntry) money.Amount { return entry.Amount })
		assert.Equal(s.t, expected.getBalance(), toCents(statement.Customer.Balance), "balance")
		assert.Equal(s.t, expected.getBalance(), toCents(statement.ClosingBalance), "closing balance")
		assert.Equal(s.t, expected.getBalance(), toCents(statement.OpeningBalance.Add(entrySum)), "sum of entries")
	}
	debts := apitest.Decode[api.DebtSummary](s.shop.Get("/reports/debts"))
	assert.Equal(s.t, lo.SumBy(s.customers, (*customer).getBalance), toCents(debts.Balance), "all debts")
}

type dailyFigures struct {
	Sales, Returns, Profit, Payments, Refunds, Expenses, NetCash int64
	OrderCount, UnitCount                                        int
}

func (s *simulation) computeDailyFigures(day storeDay) dailyFigures {
	figures := dailyFigures{OrderCount: lo.CountBy(s.listActiveOrders(), func(order *order) bool { return order.day == day })}
	for _, event := range lo.Filter(s.listSaleEvents(), func(event saleEvent, _ int) bool { return event.day == day }) {
		figures.Sales += max(event.value, 0)
		figures.Returns += max(-event.value, 0)
		figures.Profit += event.value - int64(event.qty)*event.variant.cost
		figures.UnitCount += event.qty
	}
	cashByKind := map[api.CashEntryKind]int64{}
	for _, event := range lo.Filter(s.cashEvents, func(event *cashEvent, _ int) bool { return event.day == day }) {
		cashByKind[event.kind] += event.amount
		figures.NetCash += event.amount
	}
	figures.Payments = cashByKind[api.CashEntryKindSalePayment] + cashByKind[api.CashEntryKindDebtPayment]
	figures.Refunds, figures.Expenses = -cashByKind[api.CashEntryKindRefund], -cashByKind[api.CashEntryKindExpense]
	return figures
}

func (s *simulation) checkDailyReports() {
	for _, storeID := range s.storeIDs {
		trend := apitest.Decode[api.SalesTrend](s.shop.Get("/reports/trend?store=%s&%s", storeID, wholeRun))
		for _, point := range trend.Points {
			day := storeDay{storeID, point.StartDate.Format(time.DateOnly)}
			expected := s.computeDailyFigures(day)
			report := apitest.Decode[api.SalesReport](s.shop.Get("/reports/daily?store=%s&date=%s", storeID, day.date))
			assert.Equal(s.t, expected, dailyFigures{
				Sales: toCents(report.SalesAmount), Returns: toCents(report.ReturnsAmount), Profit: toCents(*report.GrossProfit),
				Payments: toCents(report.PaymentsAmount), Refunds: toCents(report.RefundsAmount),
				Expenses: toCents(report.ExpensesAmount), NetCash: toCents(report.NetCash),
				OrderCount: report.OrderCount, UnitCount: report.UnitsSold,
			}, day.date)
			assert.Equal(s.t, expected.Sales-expected.Returns, toCents(point.NetSales), "trend on %s", day.date)
		}
	}
}

func (s *simulation) checkBestSellers() {
	eventsByProductID := lo.GroupBy(s.listSaleEvents(), func(event saleEvent) uuid.UUID { return event.variant.productID })
	bestSellers := apitest.Decode[api.BestSellerList](s.shop.Get("/reports/best-sellers?%s", wholeRun)).Items
	assert.Len(s.t, bestSellers, len(eventsByProductID))
	for _, item := range bestSellers {
		events := eventsByProductID[item.ProductID]
		assert.Equal(s.t, lo.SumBy(events, func(event saleEvent) int { return event.qty }), item.UnitsSold)
		assert.Equal(s.t, lo.SumBy(events, func(event saleEvent) int64 { return event.value }), toCents(item.Revenue))
	}
}

func (s *simulation) checkCashJournals() {
	for _, storeID := range s.storeIDs {
		events := lo.Filter(s.cashEvents, func(event *cashEvent, _ int) bool { return event.day.storeID == storeID })
		latestEntry := apitest.Decode[api.CashEntryList](s.shop.Get("/cash-entries?store=%s&limit=1", storeID)).Items[0]
		assert.Equal(s.t, lo.SumBy(events, func(event *cashEvent) int64 { return event.amount }), toCents(*latestEntry.RunningBalance))
	}
}

func (s *simulation) checkStock() {
	expectedValue := lo.SumBy(s.transfers, func(sent transfer) int64 { return int64(sent.qty) * sent.variant.cost })
	for _, storeID := range s.storeIDs {
		levels := apitest.Decode[api.StockLevelList](s.shop.Get("/stock-levels?store=%s", storeID)).Items
		qtyByVariantID := lo.Associate(levels, func(level api.StockLevel) (uuid.UUID, int) { return level.VariantID, level.Qty })
		for _, variant := range s.variants {
			expectedQty := s.stock[stockKey{storeID, variant.id}]
			assert.Equal(s.t, expectedQty, qtyByVariantID[variant.id], "stock")
			expectedValue += int64(max(expectedQty, 0)) * variant.cost
		}
	}
	report := apitest.Decode[api.StockValueReport](s.shop.Get("/reports/stock-value"))
	assert.Equal(s.t, expectedValue, toCents(*report.StockValue), "stock value")
}

func (s *simulation) checkSupplier() {
	supplier := apitest.Decode[api.Supplier](s.shop.Get("/suppliers/%s", s.supplierID))
	assert.Equal(s.t, s.supplierBalance, toCents(*supplier.Balance))
}
