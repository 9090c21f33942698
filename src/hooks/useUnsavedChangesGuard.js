import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useRef } from 'react';

import { DiscardDialogContext } from '../context/DiscardDialogContext';

/**
 * Asks before the back button or gesture closes a screen with unsaved changes. After a save, call
 * `allowLeave` before navigating.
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
    allowLeave() {
      isLeaveAllowed.current = true;
    },
  };
}
