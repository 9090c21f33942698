import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { sizes, useLayout } from '../../theme';
import { ProductPicker } from '../picker';
import { QuickAddSheet } from '../products/QuickAddSheet';
import { CartBar } from './CartBar';
import { CartPane } from './CartPane';
import { SellHeader } from './SellHeader';
import { useCartPickerProps } from './useCartPickerProps';

// Only this component observes the quantities, so the props from SellScreen keep their identity.
const CartPicker = observer(function CartPicker({ pickerRef, ...pickerProps }) {
  return <ProductPicker {...useCartPickerProps()} {...pickerProps} ref={pickerRef} />;
});

export const SellScreen = observer(function SellScreen({ navigation }) {
  const { cart, catalog, customers, session } = useStores();
  const { isWide } = useLayout();
  const pickerRef = useRef(null);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const canAddProducts = session.hasPermission('edit_products');
  const hasCartPane = isWide && !(catalog.isLoaded && catalog.products.length === 0);
  const { customerId, clientUuid } = cart.current;

  useEffect(() => {
    if (customerId) {
      customers.loadLastPrices(customerId);
    }
  }, [customers, customerId, clientUuid]);

  return (
    <Screen isScrollable={false} isFullWidth>
      <View style={[styles.panes, cart.isSaving && styles.locked]}>
        <View style={styles.picker}>
          <CartPicker
            addsSingleVariant
            bottomPadding={sizes.floatingClearance}
            renderHeader={searchBar => (
              <SellHeader
                searchBar={searchBar}
                onQuickAdd={canAddProducts ? () => setIsQuickAddOpen(true) : undefined}
              />
            )}
            pickerRef={pickerRef}
            onAddProduct={canAddProducts ? () => navigation.navigate('ProductForm') : undefined}
          />
          {isWide ? null : <CartBar onPress={() => navigation.navigate('Checkout')} />}
        </View>
        {hasCartPane ? <CartPane /> : null}
      </View>
      {canAddProducts ? (
        <QuickAddSheet
          isVisible={isQuickAddOpen}
          onClose={() => setIsQuickAddOpen(false)}
          onCreated={product => pickerRef.current.openProduct(product)}
        />
      ) : null}
    </Screen>
  );
});

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  picker: { flex: 1 },
  // A change made while the order is being saved would be cleared with it.
  locked: { pointerEvents: 'none' },
});
