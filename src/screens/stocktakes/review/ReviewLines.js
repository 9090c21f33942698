import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  CardList,
  EmptyState,
  ListSkeleton,
  MetricRow,
  QueryState,
  SegmentedControl,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStocktakeLines } from '../../../queries/stocktakes';
import { ReviewLine, ReviewLineHeadings } from './ReviewLine';

const TOTAL_FIELDS_BY_RESULT = {
  different: 'difference_count',
  matching: 'matching_count',
  not_counted: 'not_counted_count',
};

function TotalsCard({ totals }) {
  const { t } = useTranslation('stocktakes');
  const { formatMoney, formatNumber } = useFormat();
  const { missing_qty: missingQty, extra_qty: extraQty, net_value: netValue } = totals;
  const formatDelta = delta => formatNumber(delta, { signed: true });

  return (
    <Card>
      <MetricRow
        testID="stocktake-totals"
        metrics={[
          {
            label: t('review.missing'),
            value: formatDelta(0 - missingQty),
            color: missingQty > 0 ? 'error' : 'text',
          },
          {
            label: t('review.extra'),
            value: formatDelta(extraQty),
            color: extraQty > 0 ? 'success' : 'text',
          },
          netValue === undefined
            ? { label: t('review.net'), value: formatDelta(extraQty - missingQty) }
            : { label: t('review.netValue'), value: formatMoney(netValue, { signed: true }) },
        ]}
      />
    </Card>
  );
}

/** The totals and the lines of one result. Without `onEdit` and `onZeroUncounted` it is read-only. */
export function ReviewLines({
  stocktakeId,
  counts,
  totalsQuery,
  notices,
  onEdit,
  onZeroUncounted,
}) {
  const { t } = useTranslation('stocktakes');
  const { formatNumber } = useFormat();
  const [result, setResult] = useState('different');
  const lines = useStocktakeLines(stocktakeId, result);
  const { refresh, isRefreshing } = useRefresh(() =>
    Promise.all([lines.refetch(), totalsQuery.refetch()]),
  );
  const totals = totalsQuery.data;
  const hasLines = lines.items.length > 0;

  const options = Object.entries(TOTAL_FIELDS_BY_RESULT).map(([value, field]) => ({
    value,
    label: `${t(`result.${value}`)}\n${formatNumber(totals[field])}`,
  }));

  return (
    <CardList
      pagedQuery={lines}
      keyExtractor={line => line.variant_id}
      renderItem={({ item }) => <ReviewLine line={item} counts={counts} onEdit={onEdit} />}
      extraData={onEdit}
      header={
        <>
          {notices}
          <TotalsCard totals={totals} />
          <SegmentedControl options={options} value={result} onChange={setResult} />
          {onZeroUncounted && result === 'not_counted' && hasLines ? (
            <Banner
              tone="warning"
              message={t('zero.hint')}
              actionLabel={t('zero.action')}
              onAction={onZeroUncounted}
            />
          ) : null}
          {hasLines ? <ReviewLineHeadings /> : null}
        </>
      }
      empty={
        <QueryState query={lines} skeleton={<ListSkeleton hasPhoto isInset={false} />}>
          <EmptyState icon="clipboard-check-outline" message={t(`review.empty.${result}`)} />
        </QueryState>
      }
      footer={onEdit && hasLines && <Banner message={t('review.salesNote')} />}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    />
  );
}
