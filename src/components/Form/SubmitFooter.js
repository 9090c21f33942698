import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';

/** A form's submit button under the message of a failed `submission` from `useFormSubmit`. */
export function SubmitFooter({ submission, ...buttonProps }) {
  return (
    <>
      {submission.errorMessage ? <Banner tone="error" message={submission.errorMessage} /> : null}
      <Button {...buttonProps} isLoading={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}
