import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardList,
  DetailSkeleton,
  EmptyState,
  Figure,
  ListDetail,
  QueryState,
  Screen,
  SectionHeader,
  showErrorToast,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useRefresh } from '../../hooks/useRefresh';
import { useDebtorStatements, useDebtSummary } from '../../queries/statements';
import { spacing } from '../../theme';
import { getMonthRange } from '../../utils/dates';
import { AgeingBar } from './AgeingBar';
import { CustomerDetail } from './CustomerDetailScreen';
import { CustomerRow } from './CustomerRow';
import { isDebtor, sortCustomers } from './sortCustomers';
import { StatementOptions } from './StatementOptions';
import { UnsyncedNotice } from './UnsyncedNotice';
import { useStatementPrinter } from './useStatementPrinter';

const PrintAllActions = observer(function PrintAllActions({ debtorCount }) {
  const { t } = useTranslation('customers');
  const { getToday } = useFormat();
  const [range, setRange] = useState(() => ({ ...getMonthRange(getToday()), endDate: getToday() }));
  const statementsQuery = useDebtorStatements(range);
  const printer = useStatementPrinter();

  async function printStatements() {
    const { data: statements, error } = await statementsQuery.refetch();
    if (error) {
      showErrorToast(error);
    } else if (statements.length > 0) {
      await printer.print(statements);
    }
  }

  return (
    <>
      <StatementOptions range={range} onRangeChange={setRange} printer={printer} margin={0} />
      <Button
        icon="printer-outline"
        label={t('collection.print', { count: debtorCount })}
        isLoading={statementsQuery.isFetching || printer.isBusy}
        onPress={printStatements}
      />
    </>
  );
});

function CollectionHeader({ summary }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();

  return (
    <>
      <UnsyncedNotice isRelevant={entry => entry.customerId} />
      <Card gap={spacing.sm}>
        <Figure
          label={t('debtorCount', { count: summary.debtor_count })}
          value={formatMoney(summary.balance)}
        />
        <AgeingBar ageing={summary.ageing} />
      </Card>
      <SectionHeader title={t('collection.oldestFirst')} />
    </>
  );
}

/** Month-end collection: every debtor, oldest debt first, and all their statements in one job. */
export const CollectionScreen = observer(function CollectionScreen() {
  const { t } = useTranslation('customers');
  const { customers, synchronize } = useStores();
  const { selectedId, open } = useDetailSelection('CustomerDetail', 'customerId');
  const query = useDebtSummary();
  const { refresh, isRefreshing } = useRefresh(() => Promise.all([synchronize(), query.refetch()]));
  const debtorCount = query.data?.debtor_count;

  const list = (
    <Screen
      title={t('collection.title')}
      isScrollable={false}
      footer={debtorCount > 0 && <PrintAllActions debtorCount={debtorCount} />}
    >
      <QueryState
        query={query}
        skeleton={<DetailSkeleton isInset />}
        isEmpty={debtorCount === 0}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('collection.emptyTitle')}
            message={t('collection.emptyMessage')}
          />
        }
      >
        <CardList
          data={sortCustomers(customers.all.filter(isDebtor), 'oldest_debt')}
          header={<CollectionHeader summary={query.data} />}
          renderItem={({ item }) => (
            <CustomerRow
              customer={item}
              isSelected={item.id === selectedId}
              onPress={() => open(item.id)}
            />
          )}
          onRefresh={refresh}
          isRefreshing={isRefreshing}
        />
      </QueryState>
    </Screen>
  );

  return (
    <ListDetail
      list={list}
      detail={selectedId && <CustomerDetail key={selectedId} customerId={selectedId} />}
      placeholder={t('list.placeholder')}
    />
  );
});
