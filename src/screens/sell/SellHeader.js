import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Inset, Row } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useHasRoute } from '../../hooks/useHasRoute';
import { TabHeader } from '../../navigation/TabHeader';
import { spacing, useLayout } from '../../theme';
import { CustomerTierRow } from './CustomerSelect';

// Narrower than this, the grid beside the cart pane has no room for the search in the top row.
const INLINE_SEARCH_MIN_WIDTH = 1160;

const OrderLinks = observer(function OrderLinks() {
  const { t } = useTranslation('sell');
  const navigation = useNavigation();
  const heldCount = useStores().cart.held.length;
  const hasOrders = useHasRoute('Orders');

  return (
    <Row>
      {heldCount > 0 ? (
        <Button
          isCompact
          variant="tonal"
          icon="pause-circle-outline"
          label={String(heldCount)}
          accessibilityLabel={t('held.open', { count: heldCount })}
          onPress={() => navigation.navigate('HeldCarts')}
        />
      ) : null}
      {hasOrders ? (
        <Button
          isCompact
          variant="outlined"
          icon="receipt-text-outline"
          label={t('orders')}
          onPress={() => navigation.navigate('Orders')}
        />
      ) : null}
    </Row>
  );
});

/** Everything above the Sell tab's categories. `searchBar` is null while there are no products. */
export function SellHeader({ searchBar, onQuickAdd }) {
  const { t } = useTranslation('picker');
  const { isWide, width } = useLayout();
  const isSearchInline = width >= INLINE_SEARCH_MIN_WIDTH;

  const searchRow = searchBar && (
    <Row flex={isSearchInline} style={isSearchInline && styles.inlineSearch}>
      {searchBar}
      {onQuickAdd ? (
        <IconButton icon="plus" variant="tonal" label={t('addStyle')} onPress={onQuickAdd} />
      ) : null}
    </Row>
  );

  return (
    <>
      <TabHeader>
        {isSearchInline ? searchRow : null}
        <OrderLinks />
      </TabHeader>
      {searchBar && !isSearchInline ? (
        <Inset style={styles.toolbar}>
          {searchRow}
          {isWide ? null : <CustomerTierRow />}
        </Inset>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  inlineSearch: { minWidth: 280, marginLeft: spacing.lg },
  toolbar: { paddingTop: spacing.xs },
});
