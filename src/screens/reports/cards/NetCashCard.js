import { useTranslation } from 'react-i18next';

import { Column, SummaryRow, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { getNetCashParts } from '../../../utils/netCash';
import { CardLink, ReportCard } from './ReportCard';

export function NetCashCard({ report }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();

  return (
    <ReportCard
      testID="net-cash"
      title={t('netCash.title')}
      amount={formatMoney(report.net_cash)}
      footer={
        <>
          <Column flex>
            <Text variant="bodySmall" color="textSecondary">
              {t('netCash.cashOnly')}{' '}
              <Text variant="bodySmall" weight="semibold" isNumeric>
                {formatMoney(report.net_cash_by_method.cash)}
              </Text>
            </Text>
          </Column>
          <CardLink label={t('netCash.journal')} routeName="CashJournal" />
        </>
      }
    >
      {getNetCashParts(report).map(({ key, amount }) => (
        <SummaryRow key={key} label={t(`netCash.${key}`)} value={formatMoney(amount)} />
      ))}
    </ReportCard>
  );
}
