import { noop } from 'lodash';

import { useStores } from '../context/StoresContext';
import { useApiMutation } from './useApiMutation';

/** Like `useApiMutation`, for a write that changes the user, business or stores of the session. */
export function useProfileMutation(sendRequest) {
  const { session } = useStores();
  // The write has succeeded, so a failed refresh must not report it as failed.
  return useApiMutation(sendRequest, { onSuccess: () => session.refresh().catch(noop) });
}
