import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, spacing, useLayout } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { Column, Row } from '../Layout/Layout';
import { HasFooterContext } from '../Screen/useScreenInsets';
import { Text } from '../Text/Text';
import { Modal } from './Modal';

const SWIPE_START_DISTANCE = 8;
const SWIPE_CLOSE_DISTANCE = 48;

// Only the header is swipeable, so that the gesture never competes with the content's scrolling.
function SheetHeader({ title, subtitle, leading, hasHandle, onClose }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, gesture) => gesture.dy > SWIPE_START_DISTANCE,
        onPanResponderRelease: (_, gesture) => gesture.dy > SWIPE_CLOSE_DISTANCE && onClose(),
      }),
    [onClose],
  );

  return (
    <View {...panHandlers} style={hasHandle ? styles.sheetHeader : styles.dialogHeader}>
      {hasHandle ? <View style={styles.handle} /> : null}
      <Row gap={spacing.md}>
        {leading}
        <Column flex>
          <Text role="heading" variant="titleLarge" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="close"
          iconSize={20}
          variant="muted"
          label={t('close')}
          onPress={onClose}
        />
      </Row>
    </View>
  );
}

/**
 * A bottom sheet on a phone and a dialog on a tablet. Scrollable content is padded and spaced;
 * with `isScrollable={false}` the children lay themselves out, filling the panel when `isTall`.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  isScrollable = true,
  children,
  ...modalProps
}) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = isPhone ? insets.bottom : 0;

  return (
    <Modal {...modalProps} isCentered={!isPhone}>
      <SheetHeader
        title={title}
        subtitle={subtitle}
        leading={leading}
        hasHandle={isPhone}
        onClose={modalProps.onClose}
      />
      <HasFooterContext.Provider value={true}>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={modalProps.isTall ? styles.fill : styles.shrinkable}>{children}</View>
        )}
      </HasFooterContext.Provider>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
          {footer}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheetHeader: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  dialogHeader: { padding: spacing.lg, paddingBottom: spacing.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.illustration,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
