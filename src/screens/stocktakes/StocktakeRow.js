import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, ProgressBar, StatusBadge, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatProgress, getScopeName } from './stocktakeText';

const STYLES_BY_STATUS = {
  counting: { icon: 'clipboard-edit-outline', tone: 'primary' },
  posted: { icon: 'clipboard-check-outline', tone: 'success' },
  cancelled: { icon: 'clipboard-remove-outline', tone: 'neutral' },
};

function describeBadge({ stocktake, counts }, t) {
  if (counts?.rejectedCounts.length > 0) {
    return { label: t('list.needsAttention'), tone: 'error' };
  }
  if (counts?.pendingCounts.length > 0) {
    return { label: t('pendingCount', { count: counts.pendingCounts.length }), tone: 'warning' };
  }
  return { label: t(`status.${stocktake.status}`), tone: STYLES_BY_STATUS[stocktake.status].tone };
}

export const StocktakeRow = observer(function StocktakeRow({ stocktake, isSelected, onPress }) {
  const { t } = useTranslation('stocktakes');
  const { formatRelativeDateTime } = useFormat();
  const stores = useStores();
  const counts = stores.counts.stocktakesById[stocktake.id] && stores.counts.getCounts(stocktake);
  const { icon, tone } = STYLES_BY_STATUS[stocktake.status];
  const countedCount = counts?.pendingCounts.length ? counts.countedCount : stocktake.counted_count;
  const progressText = formatProgress(countedCount, stocktake.variant_count);

  return (
    <ListItem
      icon={icon}
      iconTone={tone}
      title={getScopeName(stocktake)}
      subtitle={joinDetails(
        stocktake.number,
        formatRelativeDateTime(stocktake.closed_at ?? stocktake.started_at),
      )}
      trailing={
        <Column align="flex-end" gap={2}>
          <StatusBadge {...describeBadge({ stocktake, counts }, t)} />
          {stocktake.status === 'posted' ? (
            <Text variant="caption" color="textSecondary">
              {t('differenceCount', { count: stocktake.difference_count })}
            </Text>
          ) : null}
        </Column>
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      {stocktake.status === 'counting' ? (
        <Column gap={spacing.xs}>
          <ProgressBar progress={countedCount / stocktake.variant_count} label={progressText} />
          <Text variant="caption" color="textSecondary" isNumeric>
            {progressText}
          </Text>
        </Column>
      ) : null}
    </ListItem>
  );
});
