import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Column, Row, StatusBadge, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { makeStyles, radii, spacing, useTheme } from '../../../theme';
import { isPositiveAmount } from '../../../utils/money';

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
      <Text variant="bodySmall" color="onPrimary" style={styles.breakdown}>
        {t('hero.breakdown', {
          sales: formatMoney(report.sales_amount),
          returns: formatMoney(report.returns_amount),
        })}
      </Text>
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
  breakdown: { flexGrow: 1 },
  divider: {
    height: 1,
    marginVertical: spacing.md,
    opacity: 0.25,
    backgroundColor: colors.onPrimary,
  },
  metrics: { paddingRight: spacing.xl },
}));
