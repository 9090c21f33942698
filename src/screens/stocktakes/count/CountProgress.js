import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, StatusBadge, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatProgress } from '../stocktakeText';

export const CountProgress = observer(function CountProgress({ stocktake, counts }) {
  const { t } = useTranslation('stocktakes');
  const { countedCount, pendingCounts } = counts;
  // A style added since the start joins `variant_count` only when its count is uploaded.
  const variantCount = Math.max(stocktake.variant_count, countedCount);
  const progressText = formatProgress(countedCount, variantCount);
  const badge =
    pendingCounts.length > 0
      ? { icon: 'cloud-upload-outline', label: t('pendingCount', { count: pendingCounts.length }) }
      : { icon: 'check', label: t('common:saved'), tone: 'success' };

  return (
    <Column gap={spacing.sm} testID="count-progress">
      <Row justify="space-between" isWrapping>
        <Text weight="semibold" isNumeric>
          {progressText}
        </Text>
        {countedCount > 0 || pendingCounts.length > 0 ? (
          <StatusBadge {...badge} />
        ) : (
          <StatusBadge label={t('count.hint')} />
        )}
      </Row>
      <ProgressBar progress={countedCount / variantCount} label={progressText} />
    </Column>
  );
});
