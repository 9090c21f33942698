import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { makeStyles, radii, sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

// Clears the tab bar with the cart bar above it, and an ActionBar with two rows.
const BOTTOM_OFFSET = 140;

const TONE_ICONS = {
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

export function showToast(message, { tone = 'success' } = {}) {
  const visibilityTime = tone === 'success' ? 2500 : 5000;
  Toast.show({ type: 'message', text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showErrorToast = error => showToast(getErrorMessage(error), { tone: 'error' });

function ToastMessage({ message, tone }) {
  const styles = useStyles();

  return (
    <Row style={styles.toast}>
      <Icon name={TONE_ICONS[tone] ?? 'information'} size={20} color="onInverse" />
      <Text weight="medium" color="onInverse" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const toastConfig = {
  message: ({ text1, props }) => <ToastMessage message={text1} tone={props.tone} />,
};

/**
 * Draws the messages of `showToast`; the host that mounted last gets them. A modal covers the one
 * above the navigator, so a sheet that stays open after a message renders its own.
 */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A hidden toast waits below the window's edge.
  host: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    pointerEvents: 'none',
    maxWidth: sizes.dialogWidth,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
