import { observer } from 'mobx-react-lite';
import { Fragment, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components';
import { useStores } from '../../context/StoresContext';
import { ProductQuantitySheet } from '../picker';
import { CartItemLine } from './CartItemLine';
import { useCartPickerProps } from './useCartPickerProps';

const EditSheet = observer(function EditSheet({ product, onClose }) {
  const { cart } = useStores();
  const pickerProps = useCartPickerProps();

  const removeProduct = ({ id }) => {
    cart.current.removeProduct(id);
    onClose();
  };

  return (
    <ProductQuantitySheet
      {...pickerProps}
      product={product}
      onClose={onClose}
      onRemove={removeProduct}
    />
  );
});

/**
 * Returns the sheet that edits one product of the cart, and the function that opens it. Render
 * the sheet outside CartLines, which is unmounted when the last quantity is set to 0.
 */
export function useCartItemEditor() {
  const [product, setProduct] = useState(null);
  return {
    editProduct: setProduct,
    editSheet: <EditSheet product={product} onClose={() => setProduct(null)} />,
  };
}

/** The current cart's products. It scrolls `scrollRef` to the first one that exceeds the stock. */
export const CartLines = observer(function CartLines({ scrollRef, onEdit }) {
  const { cart } = useStores();
  const items = cart.current.filledItems;
  const firstFailingItem = items.find(item => cart.getShortages(item).length > 0);
  const scrollToLine = useCallback(y => scrollRef.current?.scrollTo({ y }), [scrollRef]);

  return (
    <View>
      {items.map((item, index) => (
        <Fragment key={item.productId}>
          {index > 0 ? <Divider /> : null}
          <CartItemLine
            item={item}
            onPress={onEdit}
            onFailingLayout={item === firstFailingItem ? scrollToLine : undefined}
          />
        </Fragment>
      ))}
    </View>
  );
});
