import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as NativeTextInput, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { fonts, makeStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { FieldFrame } from './FieldFrame';

/**
 * An outlined text input under its label. With `isInline` the label is drawn inside the outline
 * and the value is right-aligned. `accessibilityLabel` names a field that shows no label, and
 * `isQuiet` gives an optional field the border of a card.
 */
export function TextField({
  label,
  value,
  placeholder,
  error,
  helper,
  icon,
  trailing,
  isPassword,
  isInline,
  isQuiet,
  multiline,
  flex,
  style,
  inputStyle,
  accessibilityLabel = label,
  ...inputProps
}) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  const renderInput = nativeProps => (
    <View style={styles.row}>
      {icon ? <Icon name={icon} size={20} color="textSecondary" style={styles.icon} /> : null}
      {isInline && label ? (
        <Text
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={1}
          style={styles.inlineLabel}
        >
          {label}
        </Text>
      ) : null}
      <NativeTextInput
        {...nativeProps}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        style={[
          nativeProps.style,
          styles.input,
          icon && styles.inputAfterIcon,
          isInline && styles.inlineInput,
          multiline && styles.multilineInput,
          inputStyle,
        ]}
      />
      {isPassword ? (
        <IconButton
          icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
          iconSize={22}
          color="textSecondary"
          label={t(isPasswordShown ? 'field.hidePassword' : 'field.showPassword')}
          onPress={() => setIsPasswordShown(!isPasswordShown)}
        />
      ) : null}
      {trailing}
    </View>
  );

  return (
    <FieldFrame
      label={isInline ? null : label}
      error={error}
      helper={helper}
      flex={flex}
      style={style}
    >
      <PaperTextInput
        {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        dense
        mode="outlined"
        aria-label={accessibilityLabel}
        value={value ?? ''}
        error={Boolean(error)}
        multiline={multiline}
        secureTextEntry={isPassword && !isPasswordShown}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        outlineColor={isQuiet ? colors.divider : colors.outline}
        activeOutlineColor={colors.accent}
        outlineStyle={[styles.outline, isQuiet && styles.quietOutline]}
        style={[styles.field, isInline && styles.inlineField]}
        render={renderInput}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { fontSize: 16, backgroundColor: colors.surface },
  inlineField: { height: sizes.touchTarget },
  outline: { borderRadius: radii.control },
  quietOutline: { borderRadius: radii.card },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: spacing.md },
  inlineLabel: { maxWidth: '55%', marginLeft: spacing.md },
  input: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    height: 'auto',
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  inlineInput: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    fontFamily: fonts.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  multilineInput: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
