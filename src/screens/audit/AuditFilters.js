import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ChipRow, DateRangeChip, FilterChip } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useMemberNames } from '../../queries/staff';

const SUBJECTS = [
  'order',
  'payment',
  'customer',
  'product',
  'adjustment',
  'stocktake',
  'transfer',
  'purchase',
  'supplier',
  'expense',
  'member',
  'store',
];

const toOption = ({ id, name }) => ({ value: id, label: name });

/** `filter` is `{dateRange, subject, memberId, storeId}`, each null for all. */
export const AuditFilters = observer(function AuditFilters({ filter, onChange }) {
  const { t } = useTranslation('audit');
  const { session } = useStores();
  const members = useMemberNames().data?.items ?? [];
  const getChipProps = key => ({
    value: filter[key],
    onChange: value => onChange({ ...filter, [key]: value }),
  });

  return (
    <ChipRow>
      <DateRangeChip isClearable {...getChipProps('dateRange')} />
      <FilterChip
        label={t('filter.subject')}
        options={SUBJECTS.map(value => ({ value, label: t(`subject.${value}`) }))}
        {...getChipProps('subject')}
      />
      <FilterChip
        label={t('filter.member')}
        options={members.map(toOption)}
        {...getChipProps('memberId')}
      />
      {session.stores.length > 1 ? (
        <FilterChip
          label={t('common:store')}
          options={session.stores.map(toOption)}
          {...getChipProps('storeId')}
        />
      ) : null}
    </ChipRow>
  );
});
