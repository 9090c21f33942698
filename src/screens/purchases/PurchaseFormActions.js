import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';

/** `onSave(status)` saves the form, and `pendingStatus` is the status being saved, if any. */
export function PurchaseFormActions({ isNew, amount, canSave, isSaving, pendingStatus, onSave }) {
  const { t } = useTranslation('purchases');
  const getButtonProps = status => ({
    isLoading: isSaving && pendingStatus === status,
    disabled: !canSave || (isSaving && pendingStatus !== status),
    onPress: () => onSave(status),
  });

  if (!isNew) {
    return <Button {...getButtonProps(undefined)} label={t('common:save')} amount={amount} />;
  }
  return (
    <>
      <Row>
        <Button
          {...getButtonProps('draft')}
          flex
          isCompact
          variant="outlined"
          icon="content-save-outline"
          label={t('documentLines:saveDraft')}
        />
        <Button
          {...getButtonProps('received')}
          flex
          isCompact
          variant="outlined"
          icon="package-variant"
          label={t('form.receiveNow')}
        />
      </Row>
      <Button {...getButtonProps('ordered')} label={t('placeOrder')} amount={amount} />
    </>
  );
}
