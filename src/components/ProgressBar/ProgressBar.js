import { clamp } from 'lodash';
import { View } from 'react-native';

import { makeStyles, radii } from '../../theme';

/** `progress` ranges from 0 to 1. */
export function ProgressBar({ progress, height = 6, label, style }) {
  const styles = useStyles();
  const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percentage}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accent },
}));
