import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../context/FormatContext';
import { AgeingBar } from '../../customers/AgeingBar';
import { CardLink, ReportCard } from './ReportCard';

export function DebtsCard({ debts }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();

  return (
    <ReportCard
      title={t('debts.title')}
      amount={formatMoney(debts.balance)}
      subtitle={t('debts.debtorCount', { count: debts.debtor_count })}
      footer={<CardLink label={t('debts.customers')} routeName="Customers" />}
    >
      <AgeingBar ageing={debts.ageing} />
    </ReportCard>
  );
}
