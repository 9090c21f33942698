import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { Sheet } from '../Modal/Sheet';

/** A sheet around a short form. `submission` is the result of `useFormSubmit`. */
export function FormSheet({ submission, submitLabel, isDestructive, children, ...sheetProps }) {
  const { t } = useTranslation('common');

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={submitLabel ?? t('save')}
          isDestructive={isDestructive}
          isLoading={submission.isSubmitting}
          onPress={submission.submit}
        />
      }
    >
      {children}
      {submission.errorMessage ? <Banner tone="error" message={submission.errorMessage} /> : null}
    </Sheet>
  );
}
