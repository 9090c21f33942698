import { useNavigation } from '@react-navigation/native';
import { groupBy, partition, sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CartLine,
  LineProblem,
  ListCard,
  ListItem,
  QuantitySheet,
  SectionHeader,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useHasRoute } from '../../hooks/useHasRoute';
import { getSubtotal } from '../../models/queueEntry';
import { formatVariantName } from '../../utils/text';
import { changeLineQuantities, correctOrderRequest } from './correctOrderRequest';
import { describeShortage, findShortages } from './describeRejection';
import { OrderTotals } from './OrderTotals';

export const isOrderComplete = ({ lines }) => lines.length > 0;

const getQuantities = lines => Object.fromEntries(lines.map(line => [line.variant_id, line.qty]));

function ProductLines({ product, lines, shortages, canAdjustStock, onPress, onChangeQuantities }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const failingVariantIds = shortages.map(({ line }) => line.variant_id);
  const getName = variantId =>
    formatVariantName(product.variants.find(variant => variant.id === variantId)) || product.name;

  return (
    <CartLine
      product={product}
      quantities={getQuantities(lines)}
      caption={`${product.code} · ${t('common:pieceCount', { count: sumBy(lines, 'qty') })}`}
      amount={formatMoney(getSubtotal({ lines }))}
      failingVariantIds={failingVariantIds}
      onPress={onPress}
    >
      {shortages.map(({ line, availableQty }) => (
        <LineProblem
          key={line.id}
          message={describeShortage(getName(line.variant_id), availableQty)}
          actionLabel={onPress && t('setQty', { qty: availableQty })}
          onAction={() => onChangeQuantities({ [line.variant_id]: availableQty })}
        />
      ))}
      {canAdjustStock && shortages.length > 0 && (
        <Button
          variant="outlined"
          isCompact
          icon="package-variant"
          label={t('adjustStock')}
          onPress={() =>
            navigation.navigate('StockAdjustment', {
              productId: product.id,
              variantId: failingVariantIds[0],
            })
          }
        />
      )}
    </CartLine>
  );
}

/** A queued order's lines and totals. Read-only without `onChange`. */
export const OrderCorrection = observer(function OrderCorrection({ entry, request, onChange }) {
  const { t } = useTranslation('queue');
  const { catalog, session } = useStores();
  const canAdjustStock = useHasRoute('StockAdjustment') && entry.storeId === session.storeId;
  const [editedProduct, setEditedProduct] = useState(null);
  const findProduct = line => catalog.getVariant(line.variant_id)?.product;
  const [knownLines, unknownLines] = partition(request.lines, findProduct);
  const linesByProductId = groupBy(knownLines, line => findProduct(line).id);
  const shortages = findShortages(request, entry.error);

  // Each correction starts from the stored request, so raising a quantity again restores what the
  // customer paid.
  const changeLines = lines => onChange(correctOrderRequest(entry.request, lines));

  function changeQuantities(product, changes) {
    const storedLine = entry.request.lines.find(line => findProduct(line)?.id === product.id);
    changeLines(changeLineQuantities(request.lines, changes, storedLine.unit_price));
  }

  return (
    <>
      <SectionHeader
        title={t('common:pieceCount', { count: sumBy(request.lines, 'qty') })}
        trailing={onChange && t('tapToEdit')}
      />
      <ListCard>
        {Object.entries(linesByProductId).map(([productId, lines]) => {
          const product = catalog.getProduct(productId);
          return (
            <ProductLines
              key={productId}
              product={product}
              lines={lines}
              shortages={shortages.filter(({ line }) => lines.includes(line))}
              canAdjustStock={canAdjustStock}
              onPress={onChange && (() => setEditedProduct(product))}
              onChangeQuantities={changes => changeQuantities(product, changes)}
            />
          );
        })}
        {unknownLines.length > 0 && (
          <ListItem
            icon="hanger"
            title={t('unknownStyles')}
            subtitle={t('common:pieceCount', { count: sumBy(unknownLines, 'qty') })}
            trailing={
              onChange && (
                <Button
                  variant="outlined"
                  isCompact
                  isDestructive
                  label={t('common:remove')}
                  onPress={() => changeLines(knownLines)}
                />
              )
            }
          />
        )}
        {request.lines.length === 0 && <ListItem icon="hanger" title={t('noLines')} />}
      </ListCard>
      <OrderTotals request={request} storedRequest={entry.request} />
      <QuantitySheet
        isVisible={editedProduct !== null}
        onClose={() => setEditedProduct(null)}
        product={editedProduct}
        quantities={getQuantities(request.lines)}
        onChange={changes => changeQuantities(editedProduct, changes)}
      />
    </>
  );
});
