import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Text } from '../../components';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { spacing } from '../../theme';

/** Splits a code in two, so that it is easy to read out. The server ignores the separator. */
const formatCode = code => `${code.slice(0, 5)}-${code.slice(5)}`;

/** Shows a one-time code. `getShareText` receives the code as it is shown. */
export function CodeCard({ code, getShareText }) {
  const { t } = useTranslation('common');
  const { sharing } = useDeviceAdapters();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareCode() {
    setHasShareFailed(false);
    sharing.shareText(getShareText(formatCode(code))).catch(() => setHasShareFailed(true));
  }

  return (
    <Card gap={spacing.lg} style={styles.card}>
      <Text selectable variant="headline" align="center" testID="one-time-code" style={styles.code}>
        {formatCode(code)}
      </Text>
      <Button variant="tonal" icon="share-variant-outline" label={t('share')} onPress={shareCode} />
      {hasShareFailed ? <Banner tone="error" message={t('errors:share_failed')} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  code: { paddingTop: spacing.sm, letterSpacing: 3 },
});
