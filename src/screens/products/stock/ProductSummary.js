import { sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { useProduct } from '../../../queries/products';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { ProductHeading } from '../ProductHeading';

export const ProductSummary = observer(function ProductSummary({ product, stores }) {
  const { t } = useTranslation('products');
  const { formatMoney, formatNumber } = useFormat();
  // The device's copy holds no costs.
  const canViewCost = useStores().session.hasPermission('view_cost');
  const { data } = useProduct(product.id, { enabled: canViewCost });

  const totalText = t('stock.inAllStores', { qty: formatNumber(sumBy(stores, 'qty')) });
  const subtitle = [product.code, product.category, stores.length > 1 && totalText];
  const prices = [
    { label: t('common:tier.retail'), amount: product.retail_price },
    { label: t('common:tier.wholesale'), amount: product.wholesale_price },
    { label: t('form.cost'), amount: canViewCost && data?.cost },
  ].filter(price => price.amount);

  return (
    <ProductHeading product={product} photoSize={80} subtitle={joinDetails(...subtitle)}>
      <View style={styles.prices}>
        {prices.map(({ label, amount }) => (
          <Text key={label} variant="bodySmall" color="textSecondary">
            {label}{' '}
            <Text variant="bodySmall" weight="semibold" isNumeric>
              {formatMoney(amount)}
            </Text>
          </Text>
        ))}
      </View>
      {product.archived ? <StatusBadge label={t('archived')} icon="archive-outline" /> : null}
    </ProductHeading>
  );
});

const styles = StyleSheet.create({
  prices: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
