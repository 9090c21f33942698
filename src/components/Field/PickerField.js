import { makeStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { FieldFrame } from './FieldFrame';

/** A button drawn like a TextField, for a value that is chosen in a sheet or a system picker. */
export function PickerField({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  error,
  helper,
  disabled,
  flex,
  style,
  testID,
}) {
  const styles = useStyles();

  return (
    <FieldFrame label={label} error={error} helper={helper} flex={flex} style={style}>
      <Touchable
        aria-label={[label, text || placeholder].filter(Boolean).join(', ')}
        onPress={onPress}
        disabled={disabled}
        testID={testID}
        style={[styles.field, error && styles.invalid, disabled && styles.disabled]}
      >
        <Text
          variant="button"
          weight="regular"
          color={text && !disabled ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
}));
