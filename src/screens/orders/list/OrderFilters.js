import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ChipRow, DateRangeChip, FilterChip } from '../../../components';
import { useStores } from '../../../context/StoresContext';
import { useMemberNames } from '../../../queries/staff';

const STATUSES = ['open', 'paid', 'voided'];

/** `onChange` receives the changed fields of `filter`. */
export const OrderFilters = observer(function OrderFilters({ filter, onChange }) {
  const { t } = useTranslation('orders');
  const { customers, session } = useStores();
  const currentMember = { id: session.member.id, name: session.user.name };
  const members = useMemberNames().data?.items ?? [currentMember];

  return (
    <ChipRow>
      <DateRangeChip
        value={filter.dateRange}
        onChange={dateRange => onChange({ dateRange })}
        isClearable
        testID="date-filter"
      />
      <FilterChip
        label={t('common:customer')}
        value={filter.customerId}
        options={customers.all.map(({ id, name, phone }) => ({
          value: id,
          label: name,
          description: phone,
        }))}
        onChange={customerId => onChange({ customerId })}
        isSearchable
        testID="customer-filter"
      />
      <FilterChip
        label={t('filter.status')}
        value={filter.status}
        options={STATUSES.map(status => ({ value: status, label: t(`status.${status}`) }))}
        onChange={status => onChange({ status })}
        testID="status-filter"
      />
      <FilterChip
        label={t('filter.clerk')}
        value={filter.clerkId}
        options={members.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={clerkId => onChange({ clerkId })}
        testID="clerk-filter"
      />
    </ChipRow>
  );
});
