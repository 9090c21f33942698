import { chunk, range } from 'lodash';
import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { CountBadge } from '../Badge/CountBadge';
import { Card } from '../Card/Card';
import { IconContainer } from '../Icon/IconContainer';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function MenuTile({ icon, label, count, onPress, testID }) {
  return (
    <Card
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      testID={testID}
      style={styles.tile}
    >
      <IconContainer icon={icon} size={40} />
      <Text variant="bodySmall" weight="medium" align="center" numberOfLines={2}>
        {label}
      </Text>
      {count ? <CountBadge count={count} tone="warning" style={styles.count} /> : null}
    </Card>
  );
}

/** Lays MenuTiles out in equal columns; a short last row keeps the column width. */
export function MenuGrid({ columnCount = 3, children }) {
  const rows = chunk(Children.toArray(children), columnCount);

  return (
    <Column gap={spacing.sm}>
      {rows.map(tiles => (
        <Row key={tiles[0].key} align="stretch">
          {range(columnCount).map(index => (
            <Column key={index} flex>
              {tiles[index]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  count: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
