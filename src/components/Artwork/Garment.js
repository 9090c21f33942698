import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { garments } from '../../assets/garments';
import { radii, useTheme } from '../../theme';

const BACKGROUND_PATTERN = /<rect id="background"[^>]*>/;

/** A garment illustration on its tint. `isMuted` draws it in grey with no tint. */
export function Garment({ name, size, radius = radii.card, isMuted, style }) {
  const { colors } = useTheme();
  const xml = isMuted ? garments[name].replace(BACKGROUND_PATTERN, '') : garments[name];
  const colorOverride = isMuted ? { color: colors.illustration } : {};

  return (
    <View aria-hidden style={[styles.frame, { borderRadius: radius }, style]}>
      <SvgXml xml={xml} width={size} height={size} {...colorOverride} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
