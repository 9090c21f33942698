import { useRef, useState } from 'react';

import { createUuid } from '../utils/ids';
import { useApiMutation } from './useApiMutation';

/**
 * `useApiMutation` for a write that moves money or stock. It adds a key under `idField`, and until
 * the server has accepted or rejected that request, every `mutate` sends the same one again,
 * whatever it is given. Disable the form's fields while `isRequestFrozen` is true.
 */
export function useIdempotentMutation(sendRequest, { idField = 'client_uuid', ...options } = {}) {
  const unansweredRequest = useRef(null);
  const [isRequestFrozen, setIsRequestFrozen] = useState(false);

  function releaseRequest() {
    unansweredRequest.current = null;
    setIsRequestFrozen(false);
  }

  const mutation = useApiMutation(async (client, request) => {
    const isFirstAttempt = unansweredRequest.current === null;
    if (isFirstAttempt) {
      unansweredRequest.current = { ...request, [idField]: createUuid() };
    }
    try {
      const result = await sendRequest(client, unansweredRequest.current);
      releaseRequest();
      return result;
    } catch (error) {
      // An `offline` or 429 on a retry says nothing about the attempt before it.
      if (isFirstAttempt ? error.isOutcomeUnknown : error.isTransient) {
        setIsRequestFrozen(true);
      } else {
        releaseRequest();
      }
      throw error;
    }
  }, options);

  return { ...mutation, isRequestFrozen };
}
