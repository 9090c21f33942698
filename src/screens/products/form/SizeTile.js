import { Text, Touchable } from '../../../components';
import { makeStyles, radii, sizes, spacing } from '../../../theme';

export function SizeTile({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text
        variant="bodySmall"
        weight="semibold"
        color={isSelected ? 'onInverse' : 'primaryText'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
