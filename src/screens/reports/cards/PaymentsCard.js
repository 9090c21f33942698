import { useTranslation } from 'react-i18next';

import { StackedBar } from '../../../components';
import { PAYMENT_METHODS } from '../../../constants/domain';
import { useFormat } from '../../../context/FormatContext';
import { useLayout, useTheme } from '../../../theme';
import { ReportCard } from './ReportCard';

export function PaymentsCard({ report }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();
  const { colors } = useTheme();
  const { isTablet } = useLayout();

  const segments = PAYMENT_METHODS.map(method => ({
    key: method,
    label: t(`common:method.${method}`),
    value: Number(report.payments_by_method[method]),
    formattedValue: formatMoney(report.payments_by_method[method]),
    color: colors.methodColors[method],
  }));

  return (
    <ReportCard title={t('payments.title')} amount={formatMoney(report.payments_amount)}>
      <StackedBar segments={segments} legend={isTablet ? 'rows' : 'grid'} />
    </ReportCard>
  );
}
