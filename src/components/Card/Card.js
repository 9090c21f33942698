import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '../../theme';
import { Divider } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';

export function Card({ isPadded = true, gap, onPress, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.clipped, { gap }, style];

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

/** A card of a few rows with dividers between them. Long lists use CardList. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card {...cardProps} isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    ...shadows.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
