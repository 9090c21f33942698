import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, StatusBadge, Text, Touchable } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { makeStyles, radii, sizes, spacing, useLayout } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { ProductThumbnail } from '../../products/ProductThumbnail';

// Below this window width the photo gives its room to the name.
const MIN_WIDTH_WITH_PHOTO = 375;

export function ReviewLineHeadings() {
  const { t } = useTranslation('stocktakes');
  const styles = useStyles();
  const textProps = { variant: 'caption', weight: 'medium', color: 'textSecondary' };

  return (
    <Row gap={spacing.xs} style={styles.headings}>
      <Text {...textProps} style={styles.name}>
        {t('review.item')}
      </Text>
      <Text {...textProps} align="center" style={styles.number}>
        {t('review.expected')}
      </Text>
      <Text {...textProps} align="center" style={styles.number}>
        {t('review.counted')}
      </Text>
      <Text {...textProps} align="right" style={styles.delta}>
        {t('review.delta')}
      </Text>
    </Row>
  );
}

function DeltaBadge({ delta }) {
  const { formatNumber } = useFormat();

  if (delta === undefined) {
    return null;
  }
  return delta === 0 ? (
    <Icon name="check" size={20} color="success" />
  ) : (
    <StatusBadge
      label={formatNumber(delta, { signed: true })}
      tone={delta < 0 ? 'error' : 'success'}
    />
  );
}

/** Shows a count that waits to upload in place of the server's, whose difference is then unknown. */
function applyLocalCount(line, localCount) {
  return localCount && !localCount.isRejected
    ? { ...line, counted: localCount.counted, delta: undefined }
    : line;
}

/** With `onEdit`, the count is a button. */
export const ReviewLine = observer(function ReviewLine({ line: serverLine, counts, onEdit }) {
  const { t } = useTranslation('stocktakes');
  const { formatNumber } = useFormat();
  const { width } = useLayout();
  const styles = useStyles();
  const line = applyLocalCount(serverLine, counts.localCountsById[serverLine.variant_id]);
  const variantName = joinDetails(line.color, line.size);
  const countedText = line.counted === null ? '–' : formatNumber(line.counted);
  const counted = (
    <Text variant="button" align="center" numberOfLines={1} adjustsFontSizeToFit isNumeric>
      {countedText}
    </Text>
  );

  return (
    <Row gap={spacing.xs} style={styles.line} testID="stocktake-line">
      <Row style={styles.name}>
        {width >= MIN_WIDTH_WITH_PHOTO ? (
          <ProductThumbnail productId={line.product_id} size={40} />
        ) : null}
        <Column flex>
          <Text weight="medium" numberOfLines={2}>
            {line.product_name}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {variantName || line.product_code}
          </Text>
        </Column>
      </Row>
      <Text
        color="textSecondary"
        align="center"
        aria-label={`${t('review.expected')} ${formatNumber(line.expected)}`}
        isNumeric
        style={styles.number}
      >
        {formatNumber(line.expected)}
      </Text>
      {onEdit ? (
        <Touchable
          aria-label={joinDetails(t('edit.title'), line.product_name, variantName, countedText)}
          onPress={() => onEdit(line)}
          style={[styles.number, styles.editableCount]}
        >
          {counted}
        </Touchable>
      ) : (
        <View style={styles.number}>{counted}</View>
      )}
      <Row justify="flex-end" style={styles.delta}>
        <DeltaBadge delta={line.delta} />
      </Row>
    </Row>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  headings: { paddingHorizontal: spacing.md + 1, marginBottom: -spacing.xs },
  line: { minHeight: 60, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  name: { flex: 1 },
  number: { width: 56 },
  delta: { minWidth: 40 },
  editableCount: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
}));
