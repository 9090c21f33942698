import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { getTierPrice } from '../../utils/prices';
import { LastPriceHint } from './LastPriceHint';

/** Returns the props that bind a ProductPicker or ProductQuantitySheet to the current cart. */
export function useCartPickerProps() {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { cart, session } = useStores();
  const { current } = cart;

  return {
    stockRule: session.store?.allow_negative_stock ? 'show' : 'limit',
    quantities: current.quantities,
    onChange: (changes, product) => current.setQuantities(product.id, changes),
    getPrice: current.getPrice,
    onPriceChange: (product, price) => current.setPrice(product.id, price),
    getPriceCaption: product =>
      t(`tierPrice.${current.tier}`, { price: formatMoney(getTierPrice(product, current.tier)) }),
    renderPriceHint: product => <LastPriceHint product={product} />,
  };
}
