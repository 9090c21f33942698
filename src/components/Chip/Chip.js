import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { makeStyles, radii, spacing, useLayout } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

// Extends the 36-point chip to the 44-point touch target.
const HIT_SLOP = { top: 4, bottom: 4 };

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  iconColor = 'textSecondary',
  leading,
  hasMenu,
  onRemove,
  testID,
}) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const foreground = isSelected ? 'onInverse' : 'text';

  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      <Touchable
        aria-label={label}
        aria-selected={Boolean(isSelected)}
        onPress={() => onPress?.()}
        hitSlop={HIT_SLOP}
        testID={testID}
        style={[styles.content, (hasMenu || onRemove) && styles.contentBeforeIcon]}
      >
        {leading}
        {icon ? <Icon name={icon} size={16} color={isSelected ? foreground : iconColor} /> : null}
        <Text
          variant="bodySmall"
          weight={isSelected ? 'semibold' : 'medium'}
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu ? <Icon name="chevron-down" size={18} color={foreground} /> : null}
      </Touchable>
      {onRemove ? (
        <Touchable
          aria-label={t('remove', { name: label })}
          onPress={() => onRemove()}
          hitSlop={spacing.md}
          style={styles.remove}
        >
          <Icon name="close" size={16} color={isSelected ? foreground : 'textSecondary'} />
        </Touchable>
      ) : null}
    </View>
  );
}

/** Chips in one row that scrolls from edge to edge, or in several rows when `isWrapping`. */
export function ChipRow({ isWrapping, margin, style, children }) {
  const styles = useStyles();
  const layout = useLayout();

  if (isWrapping) {
    return (
      <Row isWrapping style={style}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.row, { paddingHorizontal: margin ?? layout.margin }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  content: {
    minWidth: 42,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
  },
  contentBeforeIcon: { paddingRight: 6 },
  label: { maxWidth: 200 },
  remove: { paddingRight: 10 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
}));
