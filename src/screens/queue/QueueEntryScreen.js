import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Screen } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useHasRoute } from '../../hooks/useHasRoute';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getShortReference } from '../../utils/text';
import { QueuedCustomer, isCustomerComplete } from './QueuedCustomer';
import { describeRejection } from './describeRejection';
import { EntryActions } from './EntryActions';
import { EntrySummary } from './EntrySummary';
import { QueuedOrder } from './QueuedOrder';
import { isPaymentComplete, QueuedPayment } from './QueuedPayment';

const DETAILS_BY_KIND = {
  order: { Details: QueuedOrder, isComplete: () => true },
  debt_payment: { Details: QueuedPayment, isComplete: isPaymentComplete },
  customer: { Details: QueuedCustomer, isComplete: isCustomerComplete },
};

const EntryDetail = observer(function EntryDetail({ entry }) {
  const { t } = useTranslation('queue');
  const { catalog, queue } = useStores();
  const { formatRelativeDateTime } = useFormat();
  const [correctedRequest, setCorrectedRequest] = useState(null);
  useUnsavedChangesGuard(correctedRequest !== null);
  const { Details, isComplete } = DETAILS_BY_KIND[entry.kind];
  const request = correctedRequest ?? entry.request;
  const canSubmit = queue.canSubmit(entry);
  const canAdjustStock = useHasRoute('StockAdjustment');
  const needsStockCorrection = entry.error?.code === 'insufficient_stock' && !canAdjustStock;
  const hint = t(needsStockCorrection ? 'askForStockHint' : 'rejectedHint');

  return (
    <Screen
      title={t(`entryTitle.${entry.kind}`, { reference: getShortReference(entry.clientUuid) })}
      subtitle={`${formatRelativeDateTime(entry.createdAt)} · ${entry.memberName}`}
      footer={
        canSubmit && (
          <EntryActions
            entry={entry}
            correctedRequest={correctedRequest}
            isRetryDisabled={!isComplete(request)}
            onRetried={() => setCorrectedRequest(null)}
          />
        )
      }
    >
      <EntrySummary entry={entry} />
      {entry.error && (
        <Banner
          tone="error"
          title={describeRejection(entry, catalog)}
          message={canSubmit ? hint : undefined}
        />
      )}
      {!canSubmit && (
        <Banner tone="neutral" message={t('otherMember', { name: entry.memberName })} />
      )}
      <Details
        entry={entry}
        request={request}
        isEditable={canSubmit && entry.status === 'rejected'}
        onChange={setCorrectedRequest}
      />
    </Screen>
  );
});

/** One entry of the queue: why it has not synced, and the means to correct, retry or discard it. */
export const QueueEntryScreen = observer(function QueueEntryScreen({ route, navigation }) {
  const { t } = useTranslation('queue');
  const { queue } = useStores();
  const { clientUuid } = route.params;
  const entry = queue.getEntry(clientUuid);
  if (entry) {
    return <EntryDetail entry={entry} />;
  }
  const isSynced = queue.getResult(clientUuid) !== undefined;

  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={isSynced ? 'cloud-check-outline' : 'delete-outline'}
        title={t(isSynced ? 'synced.title' : 'discarded.title')}
        message={t(isSynced ? 'synced.message' : 'discarded.message')}
        actionLabel={t('common:done')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
});
