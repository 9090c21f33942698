import { View } from 'react-native';

import { makeStyles, radii } from '../../theme';
import { findSwatchColor } from './findSwatchColor';

/** A dot in the colour called `name`. An unknown name renders nothing. */
export function ColorSwatch({ name, size = 20 }) {
  const styles = useStyles();
  const backgroundColor = findSwatchColor(name ?? '');

  return backgroundColor ? (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor }]} />
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  swatch: { borderWidth: 1, borderColor: colors.swatchBorder, borderRadius: radii.full },
}));
