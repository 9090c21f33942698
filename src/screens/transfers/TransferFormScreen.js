import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, LoadedScreen, Row, Screen, showToast } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useBusinessStores } from '../../queries/stores';
import { useSaveTransfer, useTransfer } from '../../queries/transfers';
import { LineEditor } from '../documentLines/LineEditor';
import { NoteField } from '../documentLines/NoteField';
import { SubmitActions } from '../documentLines/SubmitActions';
import { useEditableLines } from '../documentLines/useEditableLines';
import { useSubmission } from '../documentLines/useSubmission';
import { SingleStoreState } from './SingleStoreState';
import { getOnlyDestinationId, StoreFields } from './StoreFields';

const toRequestLine = line => ({ id: line.id, variant_id: line.variant_id, qty: line.qty });

const TransferForm = observer(function TransferForm({
  navigation,
  transfer,
  activeStores,
  productId,
}) {
  const { t } = useTranslation('transfers');
  const { session } = useStores();
  const form = useForm({
    defaultValues: {
      from_store: transfer?.from_store ?? session.storeId,
      to_store: transfer?.to_store ?? getOnlyDestinationId(activeStores, session.storeId),
      note: transfer?.note ?? '',
    },
  });
  const sourceId = useWatch({ control: form.control, name: 'from_store' });
  const [pendingStatus, setPendingStatus] = useState(null);
  const submission = useSubmission(useSaveTransfer(transfer?.id), finishSaving);
  const editor = useEditableLines(transfer?.lines ?? [], submission.clearError);
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty || editor.isDirty);
  const destinationError = form.formState.errors.to_store;

  function finishSaving(savedTransfer) {
    showToast(t(savedTransfer.status === 'draft' ? 'common:saved' : 'sent'));
    if (transfer) {
      leaveScreen();
    } else {
      leaveScreen(() => navigation.replace('TransferDetail', { transferId: savedTransfer.id }));
    }
  }

  function buildRequest({ from_store: fromStore, ...fields }, status) {
    const request = { ...fields, lines: editor.filledLines.map(toRequestLine) };
    return transfer ? request : { ...request, from_store: fromStore, status };
  }

  const getButtonProps = status => ({
    isLoading: submission.isSubmitting && pendingStatus === status,
    disabled: !editor.canSave || (submission.isSubmitting && pendingStatus !== status),
    onPress() {
      setPendingStatus(status);
      form.handleSubmit(values => submission.submit(() => buildRequest(values, status)))();
    },
  });

  const buttons = transfer ? (
    <Button {...getButtonProps('draft')} label={t('common:save')} />
  ) : (
    <Row>
      <Button
        {...getButtonProps('draft')}
        flex
        variant="tonal"
        label={t('documentLines:saveDraft')}
      />
      <Button
        {...getButtonProps('sent')}
        flex
        label={editor.canSave ? t('sendUnits', { count: editor.unitCount }) : t('send')}
      />
    </Row>
  );

  return (
    <Screen
      title={transfer ? t('form.editTitle', { number: transfer.number }) : t('newTransfer')}
      backIcon="close"
      isScrollable={false}
      footer={
        <SubmitActions submission={submission}>
          {destinationError ? <Banner tone="error" message={destinationError.message} /> : null}
          {buttons}
        </SubmitActions>
      }
    >
      <LineEditor
        editor={editor}
        storeId={sourceId}
        stockRule={session.getStore(sourceId)?.allow_negative_stock ? 'show' : 'limit'}
        initialProductId={productId}
        error={submission.error}
        isDisabled={submission.isLocked}
        header={
          <StoreFields
            form={form}
            sourceStores={session.stores}
            activeStores={activeStores}
            isSourceFixed={Boolean(transfer)}
            isDisabled={submission.isLocked}
          />
        }
        footer={<NoteField control={form.control} isDisabled={submission.isLocked} />}
      />
    </Screen>
  );
});

export function TransferFormScreen({ navigation, route }) {
  const { transferId, productId } = route.params ?? {};
  const { t } = useTranslation('transfers');
  const storesQuery = useBusinessStores();
  const transferQuery = useTransfer(transferId);
  const activeStores = storesQuery.data?.items.filter(store => store.active);
  const isTransferMissing = Boolean(transferId) && !transferQuery.data;

  if (activeStores?.length === 1) {
    return (
      <Screen title={t('newTransfer')} backIcon="close" isScrollable={false}>
        <SingleStoreState />
      </Screen>
    );
  }
  return (
    <LoadedScreen
      query={isTransferMissing ? transferQuery : storesQuery}
      title={t('transfer')}
      backIcon="close"
    >
      {() => (
        <TransferForm
          navigation={navigation}
          transfer={transferQuery.data}
          activeStores={activeStores}
          productId={productId}
        />
      )}
    </LoadedScreen>
  );
}
