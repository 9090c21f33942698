import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../components';
import { useLayout } from '../../theme';
import { BestSellersCard } from './cards/BestSellersCard';
import { DebtsCard } from './cards/DebtsCard';
import { HeroCard } from './cards/HeroCard';
import { MoreReportsCard } from './cards/MoreReportsCard';
import { NetCashCard } from './cards/NetCashCard';
import { PaymentsCard } from './cards/PaymentsCard';
import { StockValueCard } from './cards/StockValueCard';
import { TrendCard } from './cards/TrendCard';
import { PrintButtons } from './PrintButtons';

/** Lays `cells` side by side at one height. `weights` are their relative widths. */
function CardRow({ cells, weights = [] }) {
  const { gap } = useLayout();

  return (
    <Row gap={gap} align="stretch">
      {cells.map((cell, index) => {
        const weight = weights[index] ?? 1;
        // A cell that spans several columns also spans the gaps between them.
        const size = { flexGrow: weight, flexBasis: (weight - 1) * gap };
        return (
          <View key={index} style={[styles.cell, size]}>
            {cell}
          </View>
        );
      })}
    </Row>
  );
}

export function Dashboard({ data, period, scope }) {
  const { isPhone, isWide, gap } = useLayout();
  const { report, previousReport, trend, bestSellers } = data;

  const hero = <HeroCard report={report} previousReport={previousReport} period={period} />;
  const chart = <TrendCard key={JSON.stringify(period)} points={trend.points} />;
  const netCash = <NetCashCard report={report} />;
  const payments = <PaymentsCard report={report} />;
  const sellers = <BestSellersCard items={bestSellers.slice(0, isWide ? 7 : 3)} scope={scope} />;
  const stockValue = <StockValueCard stock={data.stockValue} storeId={scope.storeId} />;
  const debts = <DebtsCard debts={data.debts} />;

  const wideRows = [
    { cells: [hero, chart], weights: [1, 2] },
    {
      cells: [
        <Column key="money" gap={gap} style={styles.grow}>
          <CardRow cells={[netCash, payments]} />
          <CardRow cells={[debts, stockValue]} />
        </Column>,
        sellers,
      ],
      weights: [2, 1],
    },
  ];
  const tabletRows = [
    { cells: [hero, chart] },
    { cells: [netCash, payments] },
    { cells: [sellers] },
    { cells: [debts, stockValue] },
  ];
  const phoneRows = [hero, chart, netCash, payments, sellers, stockValue, debts].map(card => ({
    cells: [card],
  }));
  const rows = (isWide && wideRows) || (isPhone ? phoneRows : tabletRows);

  return (
    <>
      {rows.map((row, index) => (
        <CardRow key={index} {...row} />
      ))}
      <MoreReportsCard scope={scope} />
      <PrintButtons report={report} bestSellers={bestSellers} scope={scope} />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 0 },
  grow: { flexGrow: 1 },
});
