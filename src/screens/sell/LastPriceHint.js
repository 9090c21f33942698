import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';

/** The price that the cart's customer last paid for `product`. A tap applies it. */
export const LastPriceHint = observer(function LastPriceHint({ product }) {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { cart, customers } = useStores();
  const price = customers.getLastPrice(cart.current.customerId, product.id)?.unit_price;
  if (!price) {
    return null;
  }

  return (
    <Touchable
      onPress={() => cart.current.setPrice(product.id, price)}
      accessibilityHint={t('lastPriceHint')}
      hitSlop={{ top: spacing.lg, bottom: spacing.md }}
      style={styles.hint}
    >
      <Icon name="history" size={16} color="primaryText" />
      <Text variant="bodySmall" weight="medium" color="primaryText" style={styles.text}>
        {t('lastPrice', { price: formatMoney(price) })}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  text: { flexShrink: 1 },
});
