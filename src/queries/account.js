import { useApiMutation } from '../hooks/useApiMutation';
import { useProfileMutation } from '../hooks/useProfileMutation';
import {
  changePassword,
  createFeedback,
  deleteAccount,
  resetPassword,
  sendResetCode,
  setRecoveryEmail,
  updateUser,
} from '../services/api/account';
import { useStores } from '../context/StoresContext';

export const useUpdateUser = () => useProfileMutation(updateUser);

export const useSetRecoveryEmail = () => useProfileMutation(setRecoveryEmail);

export const useChangePassword = () => useApiMutation(changePassword);

export const useSendResetCode = () => useApiMutation(sendResetCode);

export const useCreateFeedback = () => useApiMutation(createFeedback);

/** Sets the new password and signs in with it. */
export function useResetPassword() {
  const { session } = useStores();
  return useApiMutation(async (client, request) => {
    const { token } = await resetPassword(client, request);
    await session.startSession(token);
  });
}

/** Signs out at once, so that no later request mistakes the revoked token for an expired one. */
export function useDeleteAccount() {
  const { session } = useStores();
  return useApiMutation(async (client, request) => {
    await deleteAccount(client, request);
    session.signOut();
  });
}
