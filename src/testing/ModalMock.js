import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Replaces the Jest preset's Modal, which never calls `onDismiss` as iOS does. */
export default function ModalMock({ visible, onDismiss, children }) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && Platform.OS === 'ios') {
      onDismiss?.();
    }
  });

  return visible ? <View>{children}</View> : null;
}
