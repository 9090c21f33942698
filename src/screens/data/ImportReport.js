import { sumBy } from 'lodash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  CardList,
  Column,
  Divider,
  FilterChip,
  MetricRow,
  Row,
  SummaryRow,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { RowErrorItem } from './RowErrorItem';

function ImportCounts({ kind, report, storeName }) {
  const { t } = useTranslation('data');
  const { formatMoney, formatNumber } = useFormat();
  const recordCount = report.product_count ?? report.customer_count;
  const newCount = report.new_product_count ?? report.new_customer_count;
  const metrics =
    kind === 'products'
      ? [
          { label: t('report.styles'), value: formatNumber(recordCount) },
          { label: t('report.variants'), value: formatNumber(report.variant_count) },
          { label: t('common:pieces'), value: formatNumber(report.unit_count) },
        ]
      : [
          { label: t('kind.customers'), value: formatNumber(recordCount) },
          { label: t('report.owed'), value: formatMoney(report.balance_total) },
        ];

  return (
    <Card gap={10}>
      <MetricRow metrics={metrics} />
      <Divider />
      <SummaryRow label={t('report.new')} value={formatNumber(newCount)} />
      <SummaryRow label={t('report.existing')} value={formatNumber(recordCount - newCount)} />
      <SummaryRow
        label={t('report.skipped')}
        value={formatNumber(report.skipped_row_count)}
        valueColor={report.skipped_row_count > 0 ? 'error' : undefined}
      />
      {kind === 'products' ? <SummaryRow label={t('report.stockStore')} value={storeName} /> : null}
    </Card>
  );
}

/** The counts and row errors of a preview, or of a finished import when `isSaved`. */
export function ImportReport({ kind, report, storeName, isSaved }) {
  const { t } = useTranslation('data');
  const { formatNumber } = useFormat();
  const [code, setCode] = useState(null);
  const matchesFilter = item => !code || item.code === code;
  const rowErrors = report.row_errors.filter(matchesFilter);
  const errorCount = sumBy(report.row_error_counts.filter(matchesFilter), 'count');
  const forbiddenColumns = report.layout.columns.filter(column => column.is_forbidden);
  const codeOptions = report.row_error_counts.map(item => ({
    value: item.code,
    label: `${t(`rowError.${item.code}.title`)} (${formatNumber(item.count)})`,
  }));

  const header = (
    <Column gap={12}>
      {isSaved ? (
        <Banner tone="success" message={t(`report.saved.${kind}`)} />
      ) : (
        <Banner message={t('report.notSaved')} />
      )}
      <ImportCounts kind={kind} report={report} storeName={storeName} />
      {forbiddenColumns.length > 0 ? (
        <Banner
          tone="warning"
          message={t('report.forbidden', {
            names: forbiddenColumns.map(column => column.header).join(', '),
          })}
        />
      ) : null}
      {errorCount > 0 ? (
        <Row justify="space-between" isWrapping>
          <Text variant="title">{t('report.problemCount', { count: errorCount })}</Text>
          <FilterChip
            label={t('report.problemType')}
            value={code}
            options={codeOptions}
            onChange={setCode}
          />
        </Row>
      ) : null}
      {errorCount === 0 && !isSaved ? (
        <Banner tone="success" message={t('report.noProblems')} />
      ) : null}
    </Column>
  );

  return (
    <CardList
      header={header}
      data={rowErrors.map((rowError, index) => ({ ...rowError, id: String(index) }))}
      renderItem={({ item }) => <RowErrorItem rowError={item} />}
      footer={
        errorCount > rowErrors.length ? (
          <Banner
            tone="neutral"
            message={t('report.unlisted', { number: formatNumber(errorCount - rowErrors.length) })}
          />
        ) : null
      }
    />
  );
}
