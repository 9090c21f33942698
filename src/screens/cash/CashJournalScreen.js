import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardList,
  ChipRow,
  DateRangeChip,
  DetailSkeleton,
  EmptyState,
  FilterChip,
  ListDetail,
  QueryState,
  Row,
  Screen,
  Sheet,
} from '../../components';
import { PAYMENT_METHODS } from '../../constants/domain';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { useHasRoute } from '../../hooks/useHasRoute';
import { useRefresh } from '../../hooks/useRefresh';
import { useCashEntries, useCashSummary } from '../../queries/cash';
import { useLayout } from '../../theme';
import { addDays } from '../../utils/dates';
import { groupIntoDateSections } from '../../utils/dateSections';
import { ConnectionBanner } from '../queue/ConnectionBanner';
import { CashEntryDetails } from './CashEntryDetails';
import { CashEntryRow } from './CashEntryRow';
import { CashMovementButton } from './CashMovementButton';
import { CashSummaryCard } from './CashSummaryCard';
import { getCashEntryTitle } from './describeCashEntry';

function CashEntryPane({ entry, onOpenDocument }) {
  const { t } = useTranslation('cash');

  return (
    <Screen title={getCashEntryTitle(entry)}>
      <Card>
        <CashEntryDetails entry={entry} />
      </Card>
      {onOpenDocument ? (
        <Button
          variant="tonal"
          label={t(`entry.open.${entry.ref_type}`)}
          onPress={onOpenDocument}
        />
      ) : null}
    </Screen>
  );
}

export const CashJournalScreen = observer(function CashJournalScreen({ navigation }) {
  const { t } = useTranslation('cash');
  const { formatRelativeDate, getToday } = useFormat();
  const { storeId, store } = useStores().session;
  const { isWide } = useLayout();
  const getDocumentLink = useDocumentLink();
  const canMoveCash = useHasRoute('DayClose');
  const [range, setRange] = useState(() => ({
    startDate: addDays(getToday(), -6),
    endDate: getToday(),
  }));
  const [method, setMethod] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useCashEntries({ storeId, range, method });
  const summaryQuery = useCashSummary({ storeId, range, method });
  const { refresh, isRefreshing } = useRefresh(() =>
    Promise.all([query.refetch(), summaryQuery.refetch()]),
  );
  const selectedEntry = query.items.find(entry => entry.id === selectedId);
  const getEntryLink = entry => getDocumentLink(entry.ref_type, entry.ref_id);

  function openEntry(entry) {
    const openDocument = getEntryLink(entry);
    if (!isWide && openDocument) {
      openDocument();
    } else {
      setSelectedId(entry.id);
      setIsSheetOpen(!isWide);
    }
  }

  const filters = (
    <>
      <ConnectionBanner />
      <ChipRow>
        <DateRangeChip value={range} onChange={setRange} />
        <FilterChip
          label={t('method')}
          value={method}
          options={PAYMENT_METHODS.map(value => ({ value, label: t(`common:method.${value}`) }))}
          onChange={setMethod}
        />
      </ChipRow>
    </>
  );

  const footer = canMoveCash && (
    <Row>
      <CashMovementButton flex />
      <Button flex label={t('dayClose.title')} onPress={() => navigation.navigate('DayClose')} />
    </Row>
  );

  const list = (
    <Screen
      title={t('journal.title')}
      subtitle={store.name}
      isScrollable={false}
      toolbar={filters}
      footer={footer}
    >
      <QueryState query={query} skeleton={<DetailSkeleton isInset />}>
        <CardList
          pagedQuery={query}
          sections={groupIntoDateSections(query.items, formatRelativeDate)}
          header={
            summaryQuery.data && (
              <CashSummaryCard summary={summaryQuery.data} range={range} method={method} />
            )
          }
          renderItem={({ item }) => (
            <CashEntryRow
              entry={item}
              isSelected={isWide && item.id === selectedId}
              onPress={() => openEntry(item)}
            />
          )}
          empty={
            <EmptyState
              icon="book-open-outline"
              title={t('journal.emptyTitle')}
              message={t('journal.emptyMessage')}
            />
          }
          onRefresh={refresh}
          isRefreshing={isRefreshing}
        />
      </QueryState>
      {selectedEntry ? (
        <Sheet
          isVisible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={getCashEntryTitle(selectedEntry)}
        >
          <CashEntryDetails entry={selectedEntry} />
        </Sheet>
      ) : null}
    </Screen>
  );

  const detail = selectedEntry && (
    <CashEntryPane entry={selectedEntry} onOpenDocument={getEntryLink(selectedEntry)} />
  );

  return <ListDetail list={list} detail={detail} placeholder={t('journal.placeholder')} />;
});
