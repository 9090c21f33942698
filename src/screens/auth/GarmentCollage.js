import { range } from 'lodash';
import { StyleSheet, View } from 'react-native';

import { Garment } from '../../components';
import { radii, spacing } from '../../theme';

const GARMENT_NAMES = [
  'jacket',
  'shirt',
  'dress',
  'sneaker',
  'hoodie',
  'tee',
  'skirt',
  'jeans',
  'tote',
  'cap',
  'suitcase',
];
const STAGGER_RATIO = 0.22;

/** Staggered columns of garments, centred and clipped to the space that `style` gives. */
export function GarmentCollage({ columnCount, rowCount, tileSize, style }) {
  return (
    <View aria-hidden style={[styles.collage, style]}>
      {range(columnCount).map(columnIndex => (
        <View
          key={columnIndex}
          style={[styles.column, { paddingTop: (columnIndex % 2) * tileSize * STAGGER_RATIO }]}
        >
          {range(rowCount).map(rowIndex => (
            <Garment
              key={rowIndex}
              name={GARMENT_NAMES[(columnIndex * rowCount + rowIndex) % GARMENT_NAMES.length]}
              size={tileSize}
              radius={radii.card}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  column: { gap: spacing.sm },
});
