import { View } from 'react-native';

import { makeStyles, radii, tones, useTheme } from '../../theme';
import { Garment } from '../Artwork/Garment';
import { Icon } from '../Icon/Icon';

const CHART_BAR_HEIGHTS = [32, 52, 40, 72];

export function GarmentsIllustration() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.garments}>
      <Garment name="dress" size={104} radius={20} style={styles.leftGarment} />
      <Garment name="jeans" size={104} radius={20} style={styles.rightGarment} />
      <Garment name="tee" size={136} radius={28} style={styles.frontGarment} />
    </View>
  );
}

function Disc({ badgeIcon, badgeTone, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.disc}>
      {children}
      {badgeIcon ? (
        <View style={[styles.badge, { backgroundColor: colors[tones[badgeTone].background] }]}>
          <Icon name={badgeIcon} size={26} color={tones[badgeTone].foreground} />
        </View>
      ) : null}
    </View>
  );
}

export function IconIllustration({ icon }) {
  const styles = useStyles();

  return (
    <Disc>
      <View style={styles.iconTile}>
        <Icon name={icon} size={44} color="accent" />
      </View>
    </Disc>
  );
}

export function ErrorIllustration() {
  return (
    <Disc badgeIcon="alert-circle-outline" badgeTone="error">
      <Garment name="shirt" size={124} isMuted />
    </Disc>
  );
}

export function OfflineIllustration() {
  const styles = useStyles();

  return (
    <Disc badgeIcon="cloud-off-outline" badgeTone="inverse">
      <View style={styles.chart}>
        {CHART_BAR_HEIGHTS.map(height => (
          <View key={height} style={[styles.chartBar, { height }]} />
        ))}
      </View>
    </Disc>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  garments: { width: 320, height: 160, alignItems: 'center', justifyContent: 'center' },
  frontGarment: { borderWidth: 4, borderColor: colors.background },
  leftGarment: { position: 'absolute', left: 2, top: 38, transform: [{ rotate: '-9deg' }] },
  rightGarment: { position: 'absolute', right: 2, top: 38, transform: [{ rotate: '9deg' }] },
  disc: {
    width: 160,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -4,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radii.full,
  },
  iconTile: {
    ...shadows.segment,
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginBottom: 4 },
  chartBar: { width: 18, borderRadius: radii.badge, backgroundColor: colors.illustration },
}));
