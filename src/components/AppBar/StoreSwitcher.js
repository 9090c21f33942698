import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon/Icon';
import { IconContainer } from '../Icon/IconContainer';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

export function StoreSwitcher({ name, onPress, testID }) {
  const { t } = useTranslation('components');

  return (
    <Touchable
      aria-label={t('switchStore', { name })}
      onPress={onPress}
      disabled={!onPress}
      testID={testID}
      style={styles.switcher}
    >
      <IconContainer icon="storefront-outline" />
      <Text variant="titleLarge" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {onPress ? (
        <Icon name="chevron-down" size={22} color="textSecondary" style={styles.chevron} />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switcher: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.xs },
});
