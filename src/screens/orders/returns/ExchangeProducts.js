import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CartLine,
  countUnits,
  LineProblem,
  ListCard,
  ListItem,
  SectionHeader,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { getErrorMessage, getFailingLines } from '../../../utils/errors';
import { multiplyAmount } from '../../../utils/money';
import { ProductPickerSheet, ProductQuantitySheet } from '../../picker';

function ExchangeLine({ product, pickerProps: { quantities, getPrice }, error, onPress }) {
  const { formatMoney } = useFormat();
  const unitCount = countUnits(product.variants, quantities);
  const failingLines = getFailingLines(error);
  const failingVariantIds = product.variants
    .filter(variant => quantities[variant.id] > failingLines[variant.id]?.available_qty)
    .map(variant => variant.id);

  return (
    <CartLine
      product={product}
      quantities={quantities}
      caption={`${product.code} · ${unitCount} × ${formatMoney(getPrice(product))}`}
      amount={formatMoney(multiplyAmount(getPrice(product), unitCount))}
      failingVariantIds={failingVariantIds}
      onPress={onPress}
    >
      {failingVariantIds.length > 0 ? <LineProblem message={getErrorMessage(error)} /> : null}
    </CartLine>
  );
}

/** Picks what the customer takes instead. `exchange` is from `useExchangeItems`. */
export function ExchangeProducts({ exchange: { products, pickerProps }, error }) {
  const { t } = useTranslation('orders');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openProduct, setOpenProduct] = useState(null);
  const hasProducts = products.length > 0;

  return (
    <>
      {hasProducts ? <SectionHeader title={t('exchange.takingInstead')} /> : null}
      <ListCard>
        {products.map(product => (
          <ExchangeLine
            key={product.id}
            product={product}
            pickerProps={pickerProps}
            error={error}
            onPress={() => setOpenProduct(product)}
          />
        ))}
        <ListItem
          icon={hasProducts ? 'plus' : 'swap-horizontal'}
          iconTone="primary"
          title={t(hasProducts ? 'exchange.addMore' : 'exchange.start')}
          subtitle={hasProducts ? undefined : t('exchange.startHint')}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
          testID="add-exchange-items"
        />
      </ListCard>
      <ProductPickerSheet
        {...pickerProps}
        title={t('exchange.takingInstead')}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
      <ProductQuantitySheet
        {...pickerProps}
        product={openProduct}
        onClose={() => setOpenProduct(null)}
      />
    </>
  );
}
