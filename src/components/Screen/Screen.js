import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';

import { makeStyles, sizes, spacing, useLayout, useTheme } from '../../theme';
import { ActionBar } from '../ActionBar/ActionBar';
import { AppBar } from '../AppBar/AppBar';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { Divider } from '../Layout/Layout';
import { HasFooterContext, InsideScreenContext, useScreenInsets } from './useScreenInsets';

/**
 * The frame of every screen. `title` draws the stack AppBar, and `header` replaces it.
 * `toolbar` and `footer` stay pinned while the children scroll.
 */
export function Screen({
  title,
  subtitle,
  action,
  backIcon,
  onBack,
  header,
  toolbar,
  footer,
  fab,
  isScrollable = true,
  isFullWidth,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  testID,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { margin, gap } = useLayout();
  const insets = useScreenInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const widthStyle = !isFullWidth && styles.centered;
  const bottomPadding = (fab ? sizes.floatingClearance : spacing.lg) + (footer ? 0 : insets.bottom);

  const content = isScrollable ? (
    <FormScrollView
      ref={scrollRef}
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.textSecondary}
            colors={[colors.primary]}
          />
        )
      }
      contentContainerStyle={[
        styles.scrollContent,
        widthStyle,
        { gap, paddingHorizontal: margin, paddingBottom: bottomPadding },
      ]}
    >
      {children}
    </FormScrollView>
  ) : (
    <View style={[styles.fill, widthStyle]}>{children}</View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header ??
        (title === undefined ? null : (
          <AppBar
            title={title}
            subtitle={subtitle}
            action={action}
            backIcon={backIcon}
            onBack={onBack}
          />
        ))}
      {toolbar ? <View style={[styles.toolbar, widthStyle]}>{toolbar}</View> : null}
      <InsideScreenContext.Provider value={true}>
        <HasFooterContext.Provider value={Boolean(footer)}>
          <View style={styles.fill}>
            {content}
            {isScrolled && title ? <Divider style={styles.scrollEdge} /> : null}
            {fab}
          </View>
        </HasFooterContext.Provider>
      </InsideScreenContext.Provider>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  centered: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  toolbar: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  scrollEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollContent: { flexGrow: 1, paddingTop: spacing.xs },
}));
