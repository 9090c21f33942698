import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row, Text } from '../../../components';
import { makeStyles, radii, spacing, useTheme } from '../../../theme';
import { buildBarcodeShape } from '../../../utils/barcode';

/** Keeps the colours of paper in dark mode. */
export function LabelPreview({ label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const shape = label.barcode && buildBarcodeShape(label.barcode);

  return (
    <View style={styles.label}>
      <Text color="onPhotoLabel" variant="bodySmall" weight="bold" numberOfLines={1}>
        {label.name}
      </Text>
      <Row>
        <Text color="onPhotoLabel" variant="bodySmall" numberOfLines={1} style={styles.detail}>
          {label.detail}
        </Text>
        <Text color="onPhotoLabel" variant="title" weight="bold" isNumeric>
          {label.price}
        </Text>
      </Row>
      {shape ? (
        <Svg width="100%" height={48} viewBox={shape.viewBox} preserveAspectRatio="none">
          <Path d={shape.path} fill={colors.onPhotoLabel} />
        </Svg>
      ) : null}
      {label.barcode ? (
        <Text color="onPhotoLabel" variant="micro" align="center" isNumeric numberOfLines={1}>
          {label.barcode}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  label: {
    ...shadows.card,
    width: 248,
    minHeight: 136,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.badge,
    backgroundColor: colors.photoLabel,
  },
  detail: { flex: 1 },
}));
