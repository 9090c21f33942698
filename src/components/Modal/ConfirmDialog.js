import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Modal } from './Modal';

/** `error` is the message of a failed confirmation; the dialog stays open to show it. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  onModalHide,
  testID,
  children,
}) {
  const { t } = useTranslation('common');

  return (
    <Modal
      isCentered
      isVisible={isVisible}
      onClose={onCancel}
      onModalHide={onModalHide}
      testID={testID}
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        {children}
        {error ? <Banner tone="error" message={error} /> : null}
      </FormScrollView>
      <Row isWrapping style={styles.actions}>
        <Button
          variant="outlined"
          label={cancelLabel ?? t('cancel')}
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          label={confirmLabel}
          onPress={onConfirm}
          isDestructive={isDestructive}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          style={styles.action}
        />
      </Row>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { padding: spacing.xl, paddingTop: spacing.lg },
  action: { flexGrow: 1, minWidth: '40%' },
});
