import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardList,
  Column,
  DetailSkeleton,
  Divider,
  EmptyState,
  Figure,
  QueryState,
  Row,
  Screen,
  SummaryRow,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useStatement } from '../../queries/statements';
import { spacing } from '../../theme';
import { sumEntriesByKind } from '../../utils/customerEntries';
import { getMonthRange } from '../../utils/dates';
import { CustomerEntryRow } from './CustomerEntryRow';
import { StatementOptions } from './StatementOptions';
import { UnsyncedNotice } from './UnsyncedNotice';
import { useStatementPrinter } from './useStatementPrinter';

/** Starts in the month of the oldest debt, so that the statement lists every unpaid order. */
function getDefaultRange(customer, today) {
  const { startDate } = getMonthRange(customer?.oldest_debt_date ?? today);
  return { startDate, endDate: today };
}

function StatementTotals({ statement }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatDate } = useFormat();

  return (
    <Card gap={spacing.sm}>
      <Figure
        label={t('statement.closingBalanceOn', { date: formatDate(statement.end_date) })}
        value={formatMoney(statement.closing_balance)}
        testID="closing-balance"
      />
      <Divider />
      <Column>
        <SummaryRow
          label={t('statement.openingBalance')}
          value={formatMoney(statement.opening_balance)}
        />
        {sumEntriesByKind(statement.entries).map(({ kind, label, amount }) => (
          <SummaryRow key={kind} label={label} value={formatMoney(amount, { signed: true })} />
        ))}
      </Column>
    </Card>
  );
}

export const StatementScreen = observer(function StatementScreen({ route }) {
  const { t } = useTranslation('customers');
  const { getToday } = useFormat();
  const { customers } = useStores();
  const { customerId } = route.params;
  const customer = customers.getCustomer(customerId);
  const [range, setRange] = useState(() => getDefaultRange(customer, getToday()));
  const query = useStatement(customerId, range);
  const printer = useStatementPrinter();
  // Cached figures are not printed while they are being refreshed, or could not be.
  const isPrintable = query.isSuccess && !query.isFetching && !printer.isBusy;

  const footer = (
    <Row>
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t('statement.sharePdf')}
        disabled={!isPrintable}
        onPress={() => printer.sharePdf([query.data])}
      />
      <Button
        flex
        icon="printer-outline"
        label={t('common:print')}
        disabled={!isPrintable}
        onPress={() => printer.print([query.data])}
      />
    </Row>
  );

  return (
    <Screen
      title={t('statement.title')}
      subtitle={customer?.name}
      toolbar={<StatementOptions range={range} onRangeChange={setRange} printer={printer} />}
      footer={footer}
      isScrollable={false}
    >
      <QueryState
        query={query.error ? { ...query, data: undefined } : query}
        skeleton={<DetailSkeleton isInset />}
      >
        {statement => (
          <CardList
            data={statement.entries}
            renderItem={({ item }) => <CustomerEntryRow entry={item} />}
            header={
              <>
                <UnsyncedNotice isRelevant={entry => entry.customerId === customerId} />
                <StatementTotals statement={statement} />
              </>
            }
            empty={<EmptyState icon="calendar-blank-outline" message={t('statement.empty')} />}
            onRefresh={query.refresh}
            isRefreshing={query.isRefreshing}
          />
        )}
      </QueryState>
    </Screen>
  );
});
