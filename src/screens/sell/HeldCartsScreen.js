import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  EmptyState,
  Row,
  Screen,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { describeCartSize } from './cartText';
import { CartThumbnails } from './CartThumbnails';

const HeldCartCard = observer(function HeldCartCard({ heldCart, onResume, onDiscard }) {
  const { t } = useTranslation('sell');
  const { formatMoney, formatRelativeDateTime } = useFormat();
  const name = heldCart.customer?.name ?? t('common:walkIn');

  return (
    <Card gap={spacing.md}>
      <Row gap={spacing.md} align="flex-start">
        <Column flex gap={1}>
          <Text variant="title" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {`${formatRelativeDateTime(heldCart.heldAt)} · ${describeCartSize(heldCart, t)}`}
          </Text>
          {heldCart.note ? (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {heldCart.note}
            </Text>
          ) : null}
        </Column>
        <Text variant="title" weight="bold" isNumeric>
          {formatMoney(heldCart.totals.total)}
        </Text>
      </Row>
      <Row>
        <Column flex>
          <CartThumbnails cart={heldCart} ringColor="surface" />
        </Column>
        <Button
          isCompact
          variant="text"
          isDestructive
          label={t('held.discard')}
          onPress={onDiscard}
        />
        <Button
          isCompact
          variant="tonal"
          icon="play"
          label={t('held.resume')}
          accessibilityLabel={`${t('held.resume')}, ${name}`}
          onPress={onResume}
        />
      </Row>
    </Card>
  );
});

export const HeldCartsScreen = observer(function HeldCartsScreen({ navigation }) {
  const { t } = useTranslation('sell');
  const { cart } = useStores();
  const [discardedUuid, setDiscardedUuid] = useState(null);

  const resumeCart = clientUuid => {
    navigation.goBack();
    cart.resume(clientUuid);
  };

  const discardCart = () => {
    cart.discardHeld(discardedUuid);
    setDiscardedUuid(null);
  };

  return (
    <Screen title={t('held.title')}>
      {cart.held.length === 0 ? (
        <EmptyState
          icon="pause-circle-outline"
          title={t('held.emptyTitle')}
          message={t('held.emptyMessage')}
        />
      ) : null}
      {cart.held.map(heldCart => (
        <HeldCartCard
          key={heldCart.clientUuid}
          heldCart={heldCart}
          onResume={() => resumeCart(heldCart.clientUuid)}
          onDiscard={() => setDiscardedUuid(heldCart.clientUuid)}
        />
      ))}
      {cart.held.length > 0 && !cart.current.isEmpty ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('held.swapHint')}
        </Text>
      ) : null}
      <ConfirmDialog
        isVisible={discardedUuid !== null}
        title={t('held.discardTitle')}
        message={t('held.discardMessage')}
        confirmLabel={t('held.discard')}
        isDestructive
        onConfirm={discardCart}
        onCancel={() => setDiscardedUuid(null)}
      />
    </Screen>
  );
});
