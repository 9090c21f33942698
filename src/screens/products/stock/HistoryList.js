import { groupBy, map } from 'lodash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CardList,
  Column,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { radii, spacing } from '../../../theme';
import { getErrorMessage, isOfflineError } from '../../../utils/errors';
import { HistoryRow } from './HistoryRow';

const getEntryKey = entry => `${entry.occurred_at}/${entry.ref_id}/${entry.reason}`;

/** The stock above stays usable, so the history's states are compact and not full-screen. */
function HistoryState({ history }) {
  const { t } = useTranslation('products');

  if (history.error) {
    const isOffline = isOfflineError(history.error);
    return (
      <Banner
        tone={isOffline ? 'neutral' : 'error'}
        icon={isOffline ? 'cloud-off-outline' : undefined}
        message={getErrorMessage(history.error)}
        actionLabel={t('common:retry')}
        onAction={() => history.refetch()}
      />
    );
  }
  if (history.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton width="100%" height={168} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return <Banner tone="neutral" icon="history" message={t('history.empty')} />;
}

/** The entries of the paged query `history` by day, below the list's `header`. */
export function HistoryList({ history, product, title, ...listProps }) {
  const { formatRelativeDate, toStoreDate } = useFormat();

  const sections = useMemo(() => {
    const entriesByDate = groupBy(history.items, entry => toStoreDate(entry.occurred_at));
    return map(Object.entries(entriesByDate), ([date, data], index) => ({
      key: date,
      data,
      title: index === 0 ? title : formatRelativeDate(date),
      trailing: index === 0 ? formatRelativeDate(date) : undefined,
    }));
  }, [history.items, title, formatRelativeDate, toStoreDate]);

  return (
    <CardList
      pagedQuery={history}
      {...listProps}
      sections={sections}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => <HistoryRow entry={item} product={product} />}
      empty={
        <Column gap={spacing.md}>
          <SectionHeader title={title} />
          <HistoryState history={history} />
        </Column>
      }
    />
  );
}
