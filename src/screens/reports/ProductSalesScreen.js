import { useNavigation } from '@react-navigation/native';
import { groupBy, sumBy, union } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  ColorSwatch,
  Column,
  ListCard,
  ListItem,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useVariantSales } from '../../queries/reports';
import { spacing } from '../../theme';
import { sumAmounts } from '../../utils/money';
import { ProductThumbnail } from '../products/ProductThumbnail';
import { RangeReportScreen } from './RangeReportScreen';

/** Units sold for each value of `option`, in the product's order, the unsold values included. */
function OptionBreakdown({ title, option, orderedValues = [], variants }) {
  const { formatNumber } = useFormat();
  const variantsByValue = groupBy(variants, option);
  const rows = union(orderedValues, Object.keys(variantsByValue))
    .filter(Boolean)
    .map(value => ({ value, unitCount: sumBy(variantsByValue[value], 'units_sold') }));
  if (rows.length === 0) {
    return null;
  }
  const topUnitCount = Math.max(...rows.map(row => row.unitCount));

  return (
    <Card gap={spacing.md} testID={`sales-by-${option}`}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {rows.map(({ value, unitCount }) => (
        <Row key={value} accessible gap={spacing.md}>
          <Row style={styles.label}>
            {option === 'color' ? <ColorSwatch name={value} size={14} /> : null}
            <Text numberOfLines={1} style={styles.labelText}>
              {value}
            </Text>
          </Row>
          <Column flex>
            <ProgressBar progress={unitCount / topUnitCount} height={10} />
          </Column>
          <Text weight="semibold" align="right" isNumeric style={styles.count}>
            {formatNumber(unitCount)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export const ProductSales = observer(function ProductSales({ productId, scope }) {
  const navigation = useNavigation();
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormat();
  const product = useStores().catalog.getProduct(productId);
  const query = useVariantSales(scope, productId);
  const variants = query.data?.variants ?? [];

  return (
    <RangeReportScreen
      title={t('productSales.title')}
      scope={scope}
      query={query}
      isEmpty={variants.length === 0}
      isScrollable
    >
      <ListCard>
        <ListItem
          leading={<ProductThumbnail productId={productId} size={56} />}
          title={product?.name}
          subtitle={product?.code}
          value={t('common:pieceCount', { count: sumBy(variants, 'units_sold') })}
          valueCaption={formatMoney(sumAmounts(variants.map(variant => variant.revenue)))}
          hasChevron
          onPress={() => navigation.navigate('StockDetail', { productId })}
        />
      </ListCard>
      <OptionBreakdown
        title={t('productSales.bySize')}
        option="size"
        orderedValues={product?.sizes}
        variants={variants}
      />
      <OptionBreakdown
        title={t('productSales.byColor')}
        option="color"
        orderedValues={product?.colors}
        variants={variants}
      />
    </RangeReportScreen>
  );
});

export function ProductSalesScreen({ route }) {
  const { productId, ...scope } = route.params;
  return <ProductSales productId={productId} scope={scope} />;
}

const styles = StyleSheet.create({
  label: { width: 96 },
  labelText: { flexShrink: 1 },
  count: { minWidth: 36 },
});
