import { isZeroAmount, negateAmount } from './money';

/** Returns the signed `{key, amount}` parts of a SalesReport that add up to its net cash. */
export function getNetCashParts(report) {
  const parts = [
    { key: 'salePayments', amount: report.sale_payments_amount },
    { key: 'debtPayments', amount: report.debt_payments_amount },
    { key: 'refunds', amount: negateAmount(report.refunds_amount) },
    { key: 'expenses', amount: negateAmount(report.expenses_amount) },
  ];
  return isZeroAmount(report.supplier_payments_amount)
    ? parts
    : [
        ...parts,
        { key: 'supplierPayments', amount: negateAmount(report.supplier_payments_amount) },
      ];
}
