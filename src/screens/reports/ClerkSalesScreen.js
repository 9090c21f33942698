import { useTranslation } from 'react-i18next';

import { Avatar, Column, Divider, ListCard, ListItem, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useClerkSales } from '../../queries/reports';
import { isZeroAmount } from '../../utils/money';
import { RangeReportScreen } from './RangeReportScreen';

function ClerkCard({ clerk }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();
  const rows = [
    { label: t('clerkSales.priceCuts'), amount: clerk.price_cuts_amount },
    { label: t('clerkSales.discounts'), amount: clerk.discounts_amount },
    { label: t('hero.returns'), amount: clerk.returns_amount },
    { label: t('netCash.refunds'), amount: clerk.refunds_amount },
    { label: t('clerkSales.voids', { voidCount: clerk.void_count }), amount: clerk.voids_amount },
  ];

  return (
    <ListCard>
      <ListItem
        leading={<Avatar name={clerk.name} />}
        title={clerk.name || t('clerkSales.formerStaff')}
        subtitle={t('common:orderCount', { count: clerk.order_count })}
        value={formatMoney(clerk.sales_amount)}
      >
        <Divider />
        <Column>
          {rows.map(({ label, amount }) => (
            <SummaryRow
              key={label}
              label={label}
              value={formatMoney(amount)}
              valueColor={isZeroAmount(amount) ? 'textSecondary' : 'text'}
            />
          ))}
        </Column>
      </ListItem>
    </ListCard>
  );
}

export function ClerkSalesScreen({ route: { params: scope } }) {
  const { t } = useTranslation('reports');
  const query = useClerkSales(scope);
  const clerks = query.data?.clerks ?? [];

  return (
    <RangeReportScreen
      title={t('clerkSales.title')}
      scope={scope}
      query={query}
      isEmpty={clerks.length === 0}
      isScrollable
    >
      {clerks.map(clerk => (
        <ClerkCard key={clerk.member_id} clerk={clerk} />
      ))}
    </RangeReportScreen>
  );
}
