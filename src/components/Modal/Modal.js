import { KeyboardAvoidingView, Platform, View } from 'react-native';
import ReactNativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, sizes, spacing, useLayout, useTheme } from '../../theme';

const ANIMATION_MS = 250;
const SCRIM_OPACITY = 0.52;

/**
 * The only importer of react-native-modal: a panel at the bottom of the window, or in its centre
 * when `isCentered`. The scrim and the Android back button call `onClose`. On iOS, open another
 * modal or a system picker only from `onModalHide`.
 */
export function Modal({
  isVisible,
  onClose,
  onModalHide,
  isCentered,
  isTall,
  maxWidth = sizes.dialogWidth,
  testID,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const isFading = useReducedMotion() || isCentered;
  // react-native-modal's `onModalHide` precedes the dismissal of the native view controller, during
  // which iOS refuses to present another. React Native's `onDismiss` follows it, on iOS only.
  const hideProps = Platform.OS === 'ios' ? { onDismiss: onModalHide } : { onModalHide };
  // The second tap of a double tap lands on the closing modal, and must neither repeat nor cancel.
  const closeIfVisible = () => isVisible && onClose();

  return (
    <ReactNativeModal
      isVisible={Boolean(isVisible)}
      onBackdropPress={closeIfVisible}
      onBackButtonPress={closeIfVisible}
      {...hideProps}
      animationIn={isFading ? 'fadeIn' : 'slideInUp'}
      animationOut={isFading ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={SCRIM_OPACITY}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        <View style={[styles.frame, isCentered ? styles.centeredFrame : styles.bottomFrame]}>
          <View
            testID={testID}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isCentered ? [styles.centeredPanel, { maxWidth }] : styles.bottomPanel,
              isTall && styles.tallPanel,
              !isVisible && styles.closingPanel,
            ]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  modal: { margin: 0 },
  frame: { flex: 1, pointerEvents: 'box-none' },
  bottomFrame: { justifyContent: 'flex-end' },
  centeredFrame: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  panel: { width: '100%', maxHeight: '90%', overflow: 'hidden', backgroundColor: colors.surface },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  centeredPanel: { borderWidth: 1, borderColor: colors.divider, borderRadius: radii.sheet },
  tallPanel: { height: '90%' },
  closingPanel: { pointerEvents: 'none' },
}));
