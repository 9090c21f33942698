import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { makeStyles, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';

/**
 * A hardware barcode scanner types its code and Enter, which calls `onSubmit(text)`. The field
 * then keeps the focus for the next scan.
 */
export function SearchBar({
  value,
  onChangeText,
  placeholder,
  onSubmit,
  onFocus,
  autoFocus,
  flex,
  style,
  testID,
}) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const label = placeholder ?? t('common:search');

  return (
    <Row flex={flex} gap={0} style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.(value)}
        onFocus={() => onFocus?.()}
        blurOnSubmit={!onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        testID={testID}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
