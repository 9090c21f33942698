import { useRef, useState } from 'react';

/**
 * `submit(buildRequest)` sends the result of `buildRequest()` through `mutation`, then calls
 * `onSuccess(result)`. `buildRequest` may be asynchronous, and returns null to send nothing.
 */
export function useSubmission(mutation, onSuccess) {
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the button is drawn as loading.
  const isRunning = useRef(false);

  async function submit(buildRequest) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setError(null);
    setIsSubmitting(true);
    try {
      const request = await buildRequest();
      if (request) {
        onSuccess(await mutation.mutateAsync(request));
      }
    } catch (submitError) {
      setError(submitError);
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    submit,
    error,
    isSubmitting,
    isRequestFrozen: Boolean(mutation.isRequestFrozen),
    isLocked: isSubmitting || Boolean(mutation.isRequestFrozen),
    clearError: () => setError(null),
    // A frozen mutation resends its first request, whatever it is given.
    retry: () => submit(() => ({})),
  };
}
