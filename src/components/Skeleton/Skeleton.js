import { range } from 'lodash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useLayout, useTheme } from '../../theme';
import { Card, ListCard } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';

const TITLE_WIDTHS = ['62%', '74%', '54%', '68%'];

/** A placeholder shape. Wrap several in a SkeletonGroup to animate them together. */
export function Skeleton({ width, height = 14, radius = radii.badge, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}

export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation('components');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      testID="skeleton"
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonRows({ rowCount, hasPhoto }) {
  const leadingSize = hasPhoto ? 56 : 36;

  return (
    <ListCard>
      {range(rowCount).map(index => (
        <Row key={index} gap={spacing.md} style={hasPhoto ? styles.photoRow : styles.row}>
          <Skeleton width={leadingSize} height={leadingSize} radius={radii.thumbnail} />
          <Column flex gap={spacing.sm}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="42%" height={10} />
          </Column>
          <Skeleton width={56} />
        </Row>
      ))}
    </ListCard>
  );
}

/** `isInset={false}` omits the screen margin, for use inside padded content. */
export function ListSkeleton({ rowCount = 8, hasPhoto, isInset = true }) {
  const { margin } = useLayout();

  return (
    <SkeletonGroup style={isInset && { paddingHorizontal: margin }}>
      <SkeletonRows rowCount={rowCount} hasPhoto={hasPhoto} />
    </SkeletonGroup>
  );
}

export function DetailSkeleton({ isInset }) {
  const { margin } = useLayout();

  return (
    <SkeletonGroup style={isInset && { paddingHorizontal: margin }}>
      <Card gap={spacing.md}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="55%" height={28} />
        <Skeleton width="100%" height={8} />
      </Card>
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, gap: spacing.md, paddingTop: spacing.xs, overflow: 'hidden' },
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  photoRow: { padding: spacing.sm, paddingRight: spacing.lg },
});
