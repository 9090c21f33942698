import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Screen, SegmentedControl, TopTabs } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { TabHeader } from '../../navigation/TabHeader';
import { useDashboard } from '../../queries/reports';
import { spacing, useLayout } from '../../theme';
import { Dashboard } from './Dashboard';
import { DashboardSkeleton } from './DashboardSkeleton';
import { PERIOD_KINDS, createPeriod, getComparisonRange, getTrendScope } from './period';
import { PeriodStepper } from './PeriodStepper';
import { ReportState } from './ReportState';

export const ReportsScreen = observer(function ReportsScreen() {
  const { t } = useTranslation('reports');
  const { session } = useStores();
  const { isWide } = useLayout();
  const today = useFormat().getToday();
  const [isAllStores, setIsAllStores] = useState(false);
  // Without dates the selection means the current period, so it follows the calendar overnight.
  const [selection, setSelection] = useState({ kind: 'day' });

  const period = selection.startDate ? selection : createPeriod(selection.kind, today);
  const storeId = isAllStores ? undefined : session.storeId;
  const range = { startDate: period.startDate, endDate: period.endDate };
  const query = useDashboard({
    storeId,
    range,
    previousRange: getComparisonRange(period, today),
    ...getTrendScope(period, isWide ? 13 : 6),
  });

  const kindProps = {
    options: PERIOD_KINDS.map(kind => ({ value: kind, label: t(`period.${kind}`) })),
    value: period.kind,
    onChange: kind => setSelection({ kind }),
  };

  return (
    <Screen
      isFullWidth
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
      header={
        <>
          <TabHeader hasBanner={false} isAllStores={isAllStores} onAllStoresChange={setIsAllStores}>
            <Row gap={spacing.md}>
              {isWide ? <SegmentedControl {...kindProps} style={styles.kinds} /> : null}
              <PeriodStepper period={period} onChange={setSelection} />
            </Row>
          </TabHeader>
          {isWide ? null : <TopTabs {...kindProps} style={styles.tabs} />}
        </>
      }
    >
      <ReportState query={query} skeleton={<DashboardSkeleton />}>
        {data => <Dashboard data={data} period={period} scope={{ storeId, ...range }} />}
      </ReportState>
    </Screen>
  );
});

const styles = StyleSheet.create({
  kinds: { width: 300 },
  tabs: { marginBottom: spacing.sm },
});
