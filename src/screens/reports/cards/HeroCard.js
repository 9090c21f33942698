import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Column, Row, StatusBadge, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { makeStyles, radii, spacing, useLayout, useTheme } from '../../../theme';
import { isPositiveAmount, negateAmount } from '../../../utils/money';

function Gradient() {
  const [startColor, endColor] = useTheme().colors.heroGradient;
  const gradientId = useId();

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" rx={radii.card} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function ChangeBadge({ netSales, previousNetSales, periodKind }) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormat();
  if (!isPositiveAmount(previousNetSales)) {
    return null;
  }
  const change = Number(netSales) / Number(previousNetSales) - 1;
  const percentage = formatNumber(Math.round(Math.abs(change) * 100));

  return (
    <StatusBadge
      icon={change >= 0 ? 'arrow-up' : 'arrow-down'}
      tone={change >= 0 ? 'success' : 'warning'}
      label={t(`hero.change.${periodKind}`, { percentage })}
    />
  );
}

function SalesBreakdown({ report }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();
  const sales = formatMoney(report.sales_amount);

  if (useLayout().isPhone) {
    return (
      <Text variant="bodySmall" color="onPrimary">
        {t('hero.breakdown', { sales, returns: formatMoney(report.returns_amount) })}
      </Text>
    );
  }
  const rows = [
    { label: t('hero.sales'), value: sales },
    { label: t('hero.returns'), value: formatMoney(negateAmount(report.returns_amount)) },
  ];
  return rows.map(({ label, value }) => (
    <Row key={label} accessible justify="space-between">
      <Text color="onPrimary">{label}</Text>
      <Text weight="medium" color="onPrimary" isNumeric>
        {value}
      </Text>
    </Row>
  ));
}

function Metric({ label, value }) {
  return (
    <Column accessible>
      <Text variant="caption" color="onPrimary">
        {label}
      </Text>
      <Text variant="title" color="onPrimary" isNumeric>
        {value}
      </Text>
    </Column>
  );
}

export function HeroCard({ report, previousReport, period }) {
  const { t } = useTranslation('reports');
  const { formatMoney, formatNumber, getToday } = useFormat();
  const styles = useStyles();
  const isToday = period.kind === 'day' && period.startDate === getToday();
  const netSales = formatMoney(report.net_sales);

  return (
    <View style={styles.card} testID="net-sales">
      <Gradient />
      <Row justify="space-between" isWrapping>
        <Text weight="medium" color="onPrimary">
          {isToday ? t('hero.netSalesToday') : t('hero.netSales')}
        </Text>
        <ChangeBadge
          netSales={report.net_sales}
          previousNetSales={previousReport.net_sales}
          periodKind={period.kind}
        />
      </Row>
      <Text variant={netSales.length > 13 ? 'headline' : 'display'} color="onPrimary" isNumeric>
        {netSales}
      </Text>
      <View style={styles.breakdown}>
        <SalesBreakdown report={report} />
      </View>
      <View style={styles.divider} />
      <Row justify="space-between" isWrapping style={styles.metrics}>
        <Metric label={t('hero.orders')} value={formatNumber(report.order_count)} />
        <Metric label={t('hero.unitsSold')} value={formatNumber(report.units_sold)} />
        {report.gross_profit ? (
          <Metric label={t('hero.grossProfit')} value={formatMoney(report.gross_profit)} />
        ) : null}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    ...shadows.floating,
    flexGrow: 1,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.heroGradient[0],
  },
  breakdown: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  divider: {
    height: 1,
    marginVertical: spacing.md,
    opacity: 0.25,
    backgroundColor: colors.onPrimary,
  },
  metrics: { paddingRight: spacing.xl },
}));
