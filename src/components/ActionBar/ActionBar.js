import { View } from 'react-native';

import { makeStyles, sizes, spacing } from '../../theme';
import { useScreenInsets } from '../Screen/useScreenInsets';

/** The pinned footer that holds a screen's or a sheet's actions. */
export function ActionBar({ children }) {
  const styles = useStyles();
  const insets = useScreenInsets();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(spacing.md, insets.bottom) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth - 2 * spacing.xl,
    alignSelf: 'center',
    gap: spacing.sm,
  },
}));
