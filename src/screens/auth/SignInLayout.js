import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Logo, Row, Screen, Text } from '../../components';
import { spacing, useLayout } from '../../theme';
import { GarmentCollage } from './GarmentCollage';

const TILE_SIZE = 92;
const WIDE_TILE_SIZE = 168;
/** Below this window height the collage has one row, so that the form needs no scrolling. */
const TWO_ROW_MIN_HEIGHT = 830;

// An odd count puts a whole column in the centre.
const countColumns = (width, tileSize) => 2 * Math.ceil(width / tileSize / 2 - 0.5) + 1;

function Brand() {
  const { t } = useTranslation('auth');
  return (
    <Column align="center" gap={spacing.sm}>
      <Row gap={spacing.md}>
        <Logo size={44} />
        <Text role="heading" variant="display" style={styles.wordmark}>
          Sizerun
        </Text>
      </Row>
      <Text color="textSecondary" align="center">
        {t('tagline')}
      </Text>
    </Column>
  );
}

/** Puts the garment collage above the form, or beside it in a wide window. */
export function SignInLayout({ children }) {
  const { width, height, margin, isWide } = useLayout();

  return (
    <View style={styles.panes}>
      {isWide ? (
        <GarmentCollage
          columnCount={countColumns(width / 2, WIDE_TILE_SIZE)}
          rowCount={Math.ceil(height / WIDE_TILE_SIZE) + 1}
          tileSize={WIDE_TILE_SIZE}
          style={styles.sideCollage}
        />
      ) : null}
      <View style={styles.pane}>
        <Screen isFullWidth>
          {isWide ? null : (
            <GarmentCollage
              columnCount={countColumns(width, TILE_SIZE)}
              rowCount={height < TWO_ROW_MIN_HEIGHT ? 1 : 2}
              tileSize={TILE_SIZE}
              style={{ marginHorizontal: -margin }}
            />
          )}
          <Column gap={spacing.xl} justify="center" style={styles.form}>
            <Brand />
            {children}
          </Column>
        </Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  sideCollage: { flex: 1, marginTop: -WIDE_TILE_SIZE / 2 },
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
  },
  wordmark: { fontSize: 32 },
});
