import { Pressable, View } from 'react-native';

import { makeStyles, radii, sizes, spacing } from '../../theme';
import { FieldFrame } from '../Field/FieldFrame';
import { Text } from '../Text/Text';

/** `options` are `{value, label}`. With `isCompact` each segment is as wide as its label. */
export function SegmentedControl({ label, options, value, onChange, isCompact, style, testID }) {
  const styles = useStyles();

  return (
    <FieldFrame label={label} style={style}>
      <View role="radiogroup" aria-label={label} testID={testID} style={styles.track}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              hitSlop={{ top: 3, bottom: 3 }}
              style={({ pressed }) => [
                styles.segment,
                !isCompact && styles.equalWidth,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="bodySmall"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onSelectedSegment' : 'textSecondary'}
                align="center"
                numberOfLines={2}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { justifyContent: 'center', paddingHorizontal: 10, borderRadius: 9 },
  equalWidth: { flex: 1, paddingHorizontal: spacing.xs },
  selected: { ...shadows.segment, backgroundColor: colors.selectedSegment },
  pressed: { opacity: 0.7 },
}));
