import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text, Touchable, useScreenInsets } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { makeStyles, radii, spacing } from '../../theme';
import { describeCartSize } from './cartText';
import { CartThumbnails } from './CartThumbnails';

/** The floating summary of the cart that leads to the checkout. Hidden while the cart is empty. */
export const CartBar = observer(function CartBar({ onPress }) {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const insets = useScreenInsets();
  const { formatMoney } = useFormat();
  const { current } = useStores().cart;
  if (current.isEmpty) {
    return null;
  }

  const total = formatMoney(current.totals.total);
  const size = describeCartSize(current, t);

  return (
    <Touchable
      aria-label={`${t('checkout')}, ${total}, ${size}`}
      onPress={onPress}
      testID="cart-bar"
      style={[styles.bar, { bottom: spacing.sm + insets.bottom }]}
    >
      <CartThumbnails cart={current} ringColor="primary" />
      <Column flex>
        <Text
          variant="title"
          weight="bold"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
          isNumeric
        >
          {total}
        </Text>
        <Text variant="caption" weight="medium" color="onPrimary" numberOfLines={1}>
          {size}
        </Text>
      </Column>
      <Row gap={0}>
        <Text variant="button" color="onPrimary">
          {t('checkout')}
        </Text>
        <Icon name="chevron-right" color="onPrimary" />
      </Row>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
}));
