import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  Banner,
  Button,
  DetailSkeleton,
  EmptyState,
  QueryState,
  Row,
  Screen,
  StatusBadge,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { usePrinter } from '../../hooks/usePrinter';
import { usePayment } from '../../queries/payments';
import { buildPaymentPrintout } from '../../services/print/paymentReceipt';
import { getErrorMessage } from '../../utils/errors';
import { EntryStatusBadge } from '../queue/EntryStatusBadge';
import { PaymentSummary } from './PaymentSummary';
import { toQueuedPayment } from './toQueuedPayment';
import { VoidPaymentDialog } from './VoidPaymentDialog';

const ReceiptActions = observer(function ReceiptActions({ payment }) {
  const { t } = useTranslation('customers');
  const format = useFormat();
  const { session } = useStores();
  const { print, sharePdf, isBusy } = usePrinter();
  const store = session.getStore(payment.store_id) ?? session.store;
  const buildPrintout = () =>
    buildPaymentPrintout(payment, { business: session.business, store, format });

  return (
    <Row>
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t('common:share')}
        disabled={isBusy}
        onPress={() => sharePdf(buildPrintout())}
      />
      <Button
        flex
        icon="printer-outline"
        label={t('payment.printReceipt')}
        isLoading={isBusy}
        onPress={() => print(buildPrintout())}
      />
    </Row>
  );
});

function PaymentStatusBadge({ payment, entry }) {
  const { t } = useTranslation('customers');
  if (entry) {
    return <EntryStatusBadge status={entry.status} />;
  }
  return payment.voided ? (
    <StatusBadge tone="error" icon="cancel" label={t('payment.voided')} />
  ) : (
    <StatusBadge tone="success" icon="check" label={t('payment.recorded')} />
  );
}

/** Takes `paymentId`, or the `clientUuid` of a payment that this device queued. */
export const PaymentDetailScreen = observer(function PaymentDetailScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { queue } = useStores();
  const [isVoiding, setIsVoiding] = useState(false);
  const { clientUuid } = route.params;
  const entry = queue.getEntry(clientUuid);
  const acceptedPayment = queue.getResult(clientUuid);
  const paymentId = route.params.paymentId ?? acceptedPayment?.id;
  const query = usePayment(paymentId, { enabled: Boolean(paymentId) });
  const payment = query.data ?? acceptedPayment ?? (entry && toQueuedPayment(entry));

  if (!payment) {
    return (
      <Screen title={t('entry.payment')} isScrollable={false}>
        {paymentId ? (
          <QueryState query={query} skeleton={<DetailSkeleton isInset />} />
        ) : (
          <EmptyState icon="cash-remove" message={t('errors:not_found')} />
        )}
      </Screen>
    );
  }
  const isWriteOff = payment.kind === 'write_off';

  return (
    <Screen
      title={isWriteOff ? t('entry.write_off') : t('entry.payment')}
      action={
        payment.is_voidable ? (
          <AppBarAction isDestructive label={t('void.open')} onPress={() => setIsVoiding(true)} />
        ) : null
      }
      footer={!isWriteOff && !entry?.error && <ReceiptActions payment={payment} />}
      onRefresh={paymentId && query.refresh}
      isRefreshing={query.isRefreshing}
    >
      {entry?.error ? (
        <Banner
          tone="error"
          message={getErrorMessage(entry.error)}
          actionLabel={t('payment.review')}
          onAction={() => navigation.replace('QueueEntry', { clientUuid })}
        />
      ) : null}
      <PaymentSummary
        payment={payment}
        badge={<PaymentStatusBadge payment={payment} entry={entry} />}
      />
      <VoidPaymentDialog
        payment={payment}
        isVisible={isVoiding}
        onClose={() => setIsVoiding(false)}
      />
    </Screen>
  );
});
