import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { getErrorMessage } from '../../utils/errors';

/**
 * A form's buttons under the error of its `submission`. While the outcome is unknown, the only
 * action is a retry, because the unanswered request must be sent again unchanged.
 */
export function SubmitActions({ submission, children }) {
  const { t } = useTranslation('documentLines');
  const { error, isRequestFrozen, isSubmitting, retry } = submission;

  if (isRequestFrozen) {
    return (
      <>
        <Banner tone="warning" message={t('unconfirmed')} />
        <Button icon="refresh" label={t('common:retry')} isLoading={isSubmitting} onPress={retry} />
      </>
    );
  }
  return (
    <>
      {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
      {children}
    </>
  );
}
