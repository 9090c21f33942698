import { useForm } from 'react-hook-form';

import { FormSheet } from '../../components';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { NameField } from '../auth/CredentialFields';

/** Edits `name`. `onSave` receives `{name}` and returns a promise. */
export function RenameSheet({ name, onSave, ...sheetProps }) {
  const form = useForm({ values: { name } });
  const submission = useFormSubmit(form, async values => {
    await onSave(values);
    sheetProps.onClose();
  });

  return (
    <FormSheet {...sheetProps} submission={submission} onModalHide={() => form.reset()}>
      <NameField
        control={form.control}
        accessibilityLabel={sheetProps.title}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
