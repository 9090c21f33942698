import { useState } from 'react';

import { getErrorMessage } from '../utils/errors';

/**
 * Validates a react-hook-form `form` and passes its values to `sendValues`. A refusal is shown
 * beside a field when `fieldMessages[field][error.code]` exists; any other is `errorMessage`.
 */
export function useFormSubmit(form, sendValues, fieldMessages = {}) {
  const [errorMessage, setErrorMessage] = useState(null);
  const { isSubmitting } = form.formState;

  const validateAndSend = form.handleSubmit(async values => {
    setErrorMessage(null);
    try {
      await sendValues(values);
    } catch (error) {
      const field = error.details?.[0]?.field;
      const message = fieldMessages[field]?.[error.code];
      if (message) {
        form.setError(field, { type: 'server', message }, { shouldFocus: true });
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
  });

  // The keyboard's return key can submit while the button is still loading.
  const submit = () => (isSubmitting ? undefined : validateAndSend());

  return { submit, isSubmitting, errorMessage };
}
