import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, Screen, showToast, SubmitFooter } from '../../components';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCreateFeedback } from '../../queries/account';
import { NOT_BLANK } from '../auth/CredentialFields';
import { FormIntro } from '../auth/FormIntro';

const MAX_TEXT_LENGTH = 5000;

export function FeedbackScreen() {
  const { t } = useTranslation('feedback');
  const createFeedback = useCreateFeedback();
  const form = useForm({ defaultValues: { text: '' } });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async values => {
    await createFeedback.mutateAsync(values);
    showToast(t('sent'));
    leaveScreen();
  });

  return (
    <Screen
      title={t('title')}
      footer={<SubmitFooter submission={submission} label={t('submit')} icon="send-outline" />}
    >
      <FormIntro icon="message-text-outline" heading={t('heading')} message={t('message')} />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('text')}
        rules={NOT_BLANK}
        maxLength={MAX_TEXT_LENGTH}
        inputStyle={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
