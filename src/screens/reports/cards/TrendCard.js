import { findLastIndex } from 'lodash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { BarChart } from './BarChart';
import { ReportCard } from './ReportCard';

const DAYS_PER_WEEK = 7;

export function TrendCard({ points }) {
  const { t } = useTranslation('reports');
  const { formatDate, formatDateRange, formatMoney, getToday } = useFormat();
  const [tappedIndex, setTappedIndex] = useState(null);

  const isMonthly = points.some(point => point.start_date !== point.end_date);
  const latestIndex = findLastIndex(points, point => point.start_date <= getToday());
  const getLabel = date => {
    if (isMonthly) {
      return formatDate(date, 'monthShort');
    }
    return points.length > DAYS_PER_WEEK
      ? String(Number(date.slice(-2)))
      : formatDate(date, 'weekdayShort');
  };
  const bars = points.map(point => ({
    label: getLabel(point.start_date),
    description: formatDate(point.start_date, isMonthly ? 'month' : 'weekday'),
    value: Number(point.net_sales),
    formattedValue: formatMoney(point.net_sales),
  }));

  return (
    <ReportCard
      title={t('trend')}
      trailing={
        <Text variant="bodySmall" color="textSecondary">
          {formatDateRange(points[0].start_date, points[points.length - 1].end_date)}
        </Text>
      }
    >
      <BarChart
        bars={bars}
        selectedIndex={bars[tappedIndex] ? tappedIndex : Math.max(latestIndex, 0)}
        onSelect={setTappedIndex}
      />
    </ReportCard>
  );
}
