import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useLayout } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { DetailPaneContext } from '../ListDetail/DetailPaneContext';
import { Text } from '../Text/Text';

/** The bar of a stack screen. `onBack` defaults to `navigation.goBack`; null hides the button. */
export function AppBar({ title, subtitle, action, backIcon = 'chevron-left', onBack }) {
  const { t } = useTranslation('common');
  const { margin, isTablet } = useLayout();
  const navigation = useContext(NavigationContext);
  const isDetailPane = useContext(DetailPaneContext);
  const [actionWidth, setActionWidth] = useState(0);
  const hasBackButton = onBack !== null && !isDetailPane;
  const isCloseButton = backIcon === 'close';

  return (
    <View
      style={[styles.bar, isTablet && styles.tabletBar, { paddingHorizontal: margin - spacing.md }]}
    >
      <View style={[styles.back, { flexBasis: actionWidth }]}>
        {hasBackButton ? (
          <IconButton
            icon={backIcon}
            iconSize={isCloseButton ? 24 : 28}
            label={t(isCloseButton ? 'close' : 'back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        ) : null}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1} align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1} align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row
        gap={0}
        justify="flex-end"
        style={styles.action}
        onLayout={event => setActionWidth(event.nativeEvent.layout.width)}
      >
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  tabletBar: { marginTop: spacing.lg, marginBottom: spacing.xs },
  // The back side mirrors the action's width to centre the title, and shrinks before the title does.
  back: { minWidth: sizes.touchTarget, flexShrink: 10000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: sizes.touchTarget },
});
