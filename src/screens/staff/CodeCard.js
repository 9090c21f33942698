import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, showToast, Text } from '../../components';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { spacing } from '../../theme';

/** Splits a code in two, so that it is easy to read out. The server ignores the separator. */
const formatCode = code => `${code.slice(0, 5)}-${code.slice(5)}`;

/** Shows a one-time code. `getShareText` receives the code as it is shown. */
export function CodeCard({ code, getShareText }) {
  const { t } = useTranslation('common');
  const { sharing } = useDeviceAdapters();

  const share = () =>
    sharing
      .shareText(getShareText(formatCode(code)))
      .catch(() => showToast(t('errors:share_failed'), { tone: 'error' }));

  return (
    <Card gap={spacing.lg} style={styles.card}>
      <Text selectable variant="headline" align="center" testID="one-time-code" style={styles.code}>
        {formatCode(code)}
      </Text>
      <Button variant="tonal" icon="share-variant-outline" label={t('share')} onPress={share} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  code: { paddingTop: spacing.sm, letterSpacing: 3 },
});
