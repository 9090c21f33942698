import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { makeStyles, radii } from '../../theme';
import { Text } from '../Text/Text';

const TEXT_COLORS = {
  empty: { label: 'text', qty: 'textSecondary', caption: 'textSecondary' },
  soldOut: { label: 'textSecondary', qty: 'textSecondary', caption: 'textSecondary' },
  filled: { label: 'primaryText', qty: 'primaryText', caption: 'primaryText' },
  focused: { label: 'onPrimary', qty: 'onPrimary', caption: 'onPrimary' },
  overLimit: { label: 'error', qty: 'error', caption: 'error' },
  focusedOverLimit: { label: 'onError', qty: 'onError', caption: 'onError' },
};

function getCellState({ qty, limit, isFocused }) {
  if (qty > 0 && qty > limit) {
    return isFocused ? 'focusedOverLimit' : 'overLimit';
  }
  if (isFocused) {
    return 'focused';
  }
  if (qty !== null) {
    return 'filled';
  }
  return limit <= 0 ? 'soldOut' : 'empty';
}

/** `qty` is null in a blank cell. Every prop is a primitive or stable, so that `memo` applies. */
export const QuantityCell = memo(function QuantityCell({
  id,
  label,
  name,
  qty,
  limit,
  caption,
  isFocused,
  onAdd,
  onFocus,
}) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const state = getCellState({ qty, limit, isFocused });
  const colors = TEXT_COLORS[state];
  const limitCaption = limit > 0 ? t('stock.left', { count: limit }) : t('stock.soldOut');
  const captionText = caption ?? (limit === undefined ? null : limitCaption);
  const blankSign = limit <= 0 ? '–' : '+';
  const quantityLabel = qty === null ? null : t('common:pieceCount', { count: qty });

  return (
    <Pressable
      role="button"
      aria-label={[name, quantityLabel, captionText].filter(Boolean).join(', ')}
      accessibilityHint={t('grid.tapHint')}
      testID={`cell-${name}`}
      onPress={() => onAdd(id)}
      onLongPress={() => onFocus(id)}
      style={({ pressed }) => [styles.cell, styles[state], pressed && styles.pressed]}
    >
      <Text variant="caption" weight="semibold" color={colors.label} numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant="titleLarge"
        weight={qty === null ? 'regular' : 'bold'}
        color={colors.qty}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
        style={styles.qty}
      >
        {qty ?? blankSign}
      </Text>
      {captionText ? (
        <Text variant="micro" color={colors.caption} align="center" numberOfLines={2}>
          {captionText}
        </Text>
      ) : null}
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.control,
  },
  empty: { backgroundColor: colors.surfaceMuted },
  soldOut: { borderStyle: 'dashed', borderColor: colors.outline },
  filled: { backgroundColor: colors.primaryContainer },
  focused: { backgroundColor: colors.primary },
  overLimit: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  focusedOverLimit: { backgroundColor: colors.error },
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  qty: { lineHeight: 24 },
}));
