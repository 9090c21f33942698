import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CartLine,
  countUnits,
  ListCard,
  QuantitySheet,
  SectionHeader,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { selectEveryUnit } from './returnSelection';

/** Picks the units that come back. `products` is from `listReturnableProducts`. */
export function ReturnedProducts({ products, quantities, onChange }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const [openProductId, setOpenProductId] = useState(null);
  const openProduct = products.find(product => product.id === openProductId);

  const getCount = product =>
    t('return.pickedCount', {
      picked: countUnits(product.variants, quantities),
      total: product.returnableQty,
    });

  return (
    <>
      <SectionHeader title={t('return.comingBack')} trailing={t('return.tapHint')} />
      <ListCard>
        {products.map(product => (
          <CartLine
            key={product.id}
            product={product}
            quantities={quantities}
            caption={`${product.code} · ${formatMoney(product.unitPrice)}`}
            amount={getCount(product)}
            onPress={() => setOpenProductId(product.id)}
            testID={`return-line-${product.code}`}
          />
        ))}
        <Button
          variant="text"
          label={t('return.selectAll')}
          onPress={() => onChange(selectEveryUnit(products))}
        />
      </ListCard>
      <QuantitySheet
        isVisible={Boolean(openProduct)}
        onClose={() => setOpenProductId(null)}
        product={openProduct}
        quantities={quantities}
        onChange={onChange}
        getLimit={variant => variant.returnableQty}
        getCaption={variant => t('return.ofCount', { total: variant.returnableQty })}
        isLimitStrict
      />
    </>
  );
}
