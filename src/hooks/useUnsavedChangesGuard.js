import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useRef } from 'react';

import { DiscardDialogContext } from '../context/DiscardDialogContext';

/**
 * Asks before the back button or gesture closes a screen with unsaved changes. After a save,
 * `leaveScreen(navigate)` closes it without asking; `navigate` defaults to going back.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useContext(DiscardDialogContext);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) {
      leave();
    } else {
      confirmDiscard(leave);
    }
  });

  return {
    leaveScreen(navigate = navigation.goBack) {
      // If the user left during a slow save, `navigate` would close or replace another screen.
      if (navigation.isFocused()) {
        isLeaveAllowed.current = true;
        navigate();
      }
    },
  };
}
