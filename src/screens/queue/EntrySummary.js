import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { EntryStatusBadge } from './EntryStatusBadge';

export function EntrySummary({ entry }) {
  const { t } = useTranslation('queue');
  const { formatMoney } = useFormat();
  const customerName = entry.customerName ?? t('common:walkIn');
  const hasAmount = entry.kind !== 'customer';

  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Column flex>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {hasAmount ? customerName : t('common:customer')}
            </Text>
          </Column>
          <EntryStatusBadge status={entry.status} />
        </Row>
        <Text variant="headline" isNumeric={hasAmount}>
          {hasAmount ? formatMoney(entry.amount) : customerName}
        </Text>
      </Column>
    </Card>
  );
}
