import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Icon,
  ListItem,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from '../../components';
import { TIERS } from '../../constants/domain';
import { useStores } from '../../context/StoresContext';
import { makeStyles, radii, sizes, spacing } from '../../theme';
import { CustomerSheet } from './CustomerSheet';
import { CustomerSummary } from './CustomerSummary';

/** Renders `renderTrigger({customer, name, open})` and the sheet that sets the cart's customer. */
const CartCustomerPicker = observer(function CartCustomerPicker({ renderTrigger }) {
  const { t } = useTranslation('common');
  const { current } = useStores().cart;
  const [isOpen, setIsOpen] = useState(false);
  const { customer } = current;

  return (
    <>
      {renderTrigger({
        customer,
        name: customer?.name ?? t('walkIn'),
        open: () => setIsOpen(true),
      })}
      <CustomerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedId={customer?.id}
        onSelect={current.setCustomer}
      />
    </>
  );
});

/** The compact customer button beside the price tier. */
export const CustomerTierRow = observer(function CustomerTierRow() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { current } = useStores().cart;

  return (
    <Row>
      <CartCustomerPicker
        renderTrigger={({ customer, name, open }) => (
          <Touchable
            aria-label={`${t('customer')}, ${name}`}
            onPress={open}
            testID="customer-select"
            style={styles.select}
          >
            <Avatar name={customer?.name} size={28} />
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        )}
      />
      <SegmentedControl
        isCompact
        options={TIERS.map(tier => ({ value: tier, label: t(`tier.${tier}`) }))}
        value={current.tier}
        onChange={current.setTier}
      />
    </Row>
  );
});

/** The customer card at the top of the checkout. */
export const CustomerCard = observer(function CustomerCard() {
  const { tier } = useStores().cart.current;

  return (
    <CartCustomerPicker
      renderTrigger={({ customer, name, open }) => (
        <Card isPadded={false}>
          <ListItem
            leading={<Avatar name={customer?.name} />}
            title={name}
            subtitle={<CustomerSummary tier={tier} balance={customer?.balance} />}
            hasChevron
            onPress={open}
            testID="customer-select"
          />
        </Card>
      )}
    />
  );
});

const useStyles = makeStyles(({ colors }) => ({
  select: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}));
