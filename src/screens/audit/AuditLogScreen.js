import { groupBy, map } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, QueryState, Screen } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useAuditEntries } from '../../queries/audit';
import { AuditFilters } from './AuditFilters';
import { AuditRow } from './AuditRow';
import { RejectedRequestSheet } from './RejectedRequestSheet';

const NO_FILTER = { dateRange: null, subject: null, memberId: null, storeId: null };

function groupByDay(entries, format) {
  const entriesByDate = groupBy(entries, entry => format.toStoreDate(entry.occurred_at));
  return map(entriesByDate, (data, date) => ({
    key: date,
    title: format.formatRelativeDate(date),
    data,
  }));
}

export const AuditLogScreen = observer(function AuditLogScreen() {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const { session } = useStores();
  const [filter, setFilter] = useState(NO_FILTER);
  const [rejectedSheet, setRejectedSheet] = useState({ isVisible: false });
  const query = useAuditEntries({
    start_date: filter.dateRange?.startDate,
    end_date: filter.dateRange?.endDate,
    ref_type: filter.subject,
    member: filter.memberId,
    store: filter.storeId,
  });
  const sections = useMemo(() => groupByDay(query.items, format), [query.items, format]);
  const hasSeveralStores = session.stores.length > 1;

  const renderEntry = ({ item: entry }) => (
    <AuditRow
      entry={entry}
      storeName={hasSeveralStores && session.getStore(entry.store_id)?.name}
      onPress={
        entry.action === 'request_rejected'
          ? () => setRejectedSheet({ isVisible: true, entry })
          : undefined
      }
    />
  );

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="filter-outline"
      title={t('noMatches')}
      actionLabel={t('common:clear')}
      onAction={() => setFilter(NO_FILTER)}
    />
  ) : (
    <EmptyState icon="history" title={t('empty.title')} message={t('empty.message')} />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={<AuditFilters filter={filter} onChange={setFilter} />}
    >
      <QueryState query={query} isEmpty={query.items.length === 0} empty={empty}>
        <CardList pagedQuery={query} sections={sections} renderItem={renderEntry} />
      </QueryState>
      <RejectedRequestSheet
        {...rejectedSheet}
        onClose={() => setRejectedSheet({ ...rejectedSheet, isVisible: false })}
      />
    </Screen>
  );
});
