import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, showToast } from '../../components';
import { useChangeTransferStatus } from '../../queries/transfers';
import { getErrorMessage } from '../../utils/errors';
import { ConfirmedAction } from '../documentLines/ConfirmedAction';

/** `sending` is the send mutation. The screen owns it, because its error highlights lines. */
export function DraftActions({ transfer, sending }) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const cancellation = useChangeTransferStatus(transfer.id, 'cancel');

  const editDraft = () => {
    sending.reset();
    navigation.navigate('TransferForm', { transferId: transfer.id });
  };

  return (
    <>
      {sending.error ? <Banner tone="error" message={getErrorMessage(sending.error)} /> : null}
      <Row>
        <Button
          flex
          isCompact
          variant="outlined"
          icon="pencil-outline"
          label={t('common:edit')}
          onPress={editDraft}
        />
        <ConfirmedAction
          mutation={cancellation}
          icon="cancel"
          isDestructive
          label={t('cancel.action')}
          title={t('cancel.title', { number: transfer.number })}
          message={t('cancel.message')}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
        />
      </Row>
      <Button
        icon="truck-outline"
        label={t('sendUnits', { count: transfer.qty })}
        isLoading={sending.isPending}
        onPress={() => sending.mutate(undefined, { onSuccess: () => showToast(t('sent')) })}
      />
    </>
  );
}
