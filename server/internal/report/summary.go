package report

import (
	"fmt"

	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// GetSalesReport returns the sales and money figures of a date range.
func GetSalesReport(db *gorm.DB, actor authz.Actor, params api.GetRangeReportParams) (api.SalesReport, error) {
	period, err := newPeriod(actor, params.Store, params.StartDate.Time, params.EndDate.Time)
	if err != nil {
		return api.SalesReport{}, err
	}
	return database.ReadSnapshot(db, func(tx *gorm.DB) (report api.SalesReport, err error) {
		if err = addSalesFigures(tx, actor, period, &report); err == nil {
			err = addMoneyFigures(tx, period, &report)
		}
		return report, err
	})
}

func addSalesFigures(tx *gorm.DB, actor authz.Actor, period period, report *api.SalesReport) error {
	var cost money.Amount
	err := period.selectLines(tx).Select(`
		coalesce(sum(amount) FILTER (WHERE qty > 0), 0), coalesce(-sum(amount) FILTER (WHERE qty < 0), 0),
		coalesce(sum(qty), 0), coalesce(sum(qty * unit_cost), 0),
		(SELECT count(*) FROM sales_orders WHERE status <> 'voided' AND ?)`, period.buildCondition("sales_orders", "sold_at")).
		Row().Scan(&report.SalesAmount, &report.ReturnsAmount, &report.UnitsSold, &cost, &report.OrderCount)
	if err != nil {
		return fmt.Errorf("sum order lines: %w", err)
	}
	report.NetSales = report.SalesAmount.Sub(report.ReturnsAmount)
	report.GrossProfit = actor.FilterCost(report.NetSales.Sub(cost))
	return nil
}

func addMoneyFigures(tx *gorm.DB, period period, report *api.SalesReport) error {
	var totals []struct {
		Kind   api.CashEntryKind
		Method api.PaymentMethod
		Amount money.Amount
	}
	// The owner's own cash in and out, and the variance of a day close, are not trade.
	err := tx.Raw(`
		SELECT kind, method, sum(amount) AS amount FROM cash_entries
		WHERE ? AND kind NOT IN ('cash_in', 'cash_out', 'cash_variance') GROUP BY kind, method`,
		period.buildCondition("cash_entries", "occurred_at")).Scan(&totals).Error
	if err != nil {
		return fmt.Errorf("sum cash entries: %w", err)
	}

	amountByKind := map[api.CashEntryKind]money.Amount{}
	for _, total := range totals {
		amountByKind[total.Kind] = amountByKind[total.Kind].Add(total.Amount)
		report.NetCash = report.NetCash.Add(total.Amount)
		addToMethod(&report.NetCashByMethod, total.Method, total.Amount)
		if total.Kind == api.CashEntryKindSalePayment || total.Kind == api.CashEntryKindDebtPayment {
			addToMethod(&report.PaymentsByMethod, total.Method, total.Amount)
		}
	}
	report.SalePaymentsAmount = amountByKind[api.CashEntryKindSalePayment]
	report.DebtPaymentsAmount = amountByKind[api.CashEntryKindDebtPayment]
	report.PaymentsAmount = report.SalePaymentsAmount.Add(report.DebtPaymentsAmount)
	report.RefundsAmount = amountByKind[api.CashEntryKindRefund].Neg()
	report.ExpensesAmount = amountByKind[api.CashEntryKindExpense].Neg()
	report.SupplierPaymentsAmount = amountByKind[api.CashEntryKindSupplierPayment].Neg()
	return nil
}

func addToMethod(amounts *api.AmountsByMethod, method api.PaymentMethod, amount money.Amount) {
	total := map[api.PaymentMethod]*money.Amount{
		api.PaymentMethodCash: &amounts.Cash, api.PaymentMethodTransfer: &amounts.Transfer,
		api.PaymentMethodCard: &amounts.Card, api.PaymentMethodOther: &amounts.Other,
	}[method]
	*total = total.Add(amount)
}
