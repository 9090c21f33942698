import { makeStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon/Icon';
import { useScreenInsets } from '../Screen/useScreenInsets';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

/** An extended floating action button at the bottom right of its parent. */
export function Fab({ label, icon = 'plus', onPress, testID }) {
  const styles = useStyles();
  const insets = useScreenInsets();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.fab, { bottom: spacing.lg + insets.bottom }]}
    >
      <Icon name={icon} size={22} color="onPrimary" />
      <Text variant="button" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  fab: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
}));
