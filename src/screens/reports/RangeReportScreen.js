import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChipRow, DateRangeChip, EmptyState, Screen } from '../../components';
import { ReportState } from './ReportState';
import { useScopeName } from './useScopeName';

/** The frame of a report over `scope`, which lives in the route's params. */
export function RangeReportScreen({ title, scope, query, isEmpty, isScrollable, children }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return (
    <Screen
      title={title}
      subtitle={useScopeName(scope.storeId)}
      isScrollable={Boolean(isScrollable) && query.data !== undefined}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
      toolbar={
        <ChipRow>
          <DateRangeChip
            value={{ startDate: scope.startDate, endDate: scope.endDate }}
            onChange={range => navigation.setParams(range)}
          />
        </ChipRow>
      }
    >
      <ReportState
        query={query}
        isEmpty={isEmpty}
        empty={
          <EmptyState icon="chart-bar" title={t('noSales.title')} message={t('noSales.message')} />
        }
      >
        {children}
      </ReportState>
    </Screen>
  );
}
