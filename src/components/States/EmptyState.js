import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import {
  ErrorIllustration,
  GarmentsIllustration,
  IconIllustration,
  OfflineIllustration,
} from './Illustrations';

function StateMessage({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  style,
  testID,
  children,
}) {
  return (
    <View testID={testID} style={[styles.state, style]}>
      {illustration}
      <View style={styles.texts}>
        {title ? (
          <Text role="heading" variant="titleLarge" align="center">
            {title.replace(' – ', ' –\n')}
          </Text>
        ) : null}
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {actionLabel && onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}

/** Shows `icon` on a disc, or three garments when there is none. */
export function EmptyState({ icon, ...messageProps }) {
  const illustration = icon ? <IconIllustration icon={icon} /> : <GarmentsIllustration />;
  return <StateMessage {...messageProps} illustration={illustration} />;
}

export function ErrorState({ title, message, onRetry, testID }) {
  const { t } = useTranslation('components');

  return (
    <StateMessage
      illustration={<ErrorIllustration />}
      title={title ?? t('state.errorTitle')}
      message={message}
      actionLabel={t('common:retry')}
      actionIcon="refresh"
      onAction={onRetry}
      testID={testID}
    />
  );
}

export function OfflineState({ message, onRetry, testID }) {
  const { t } = useTranslation('components');

  return (
    <StateMessage
      illustration={<OfflineIllustration />}
      title={t('state.offlineTitle')}
      message={message ?? t('state.offlineMessage')}
      actionLabel={t('common:retry')}
      actionIcon="refresh"
      onAction={onRetry}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  texts: { maxWidth: 320, alignItems: 'center', gap: spacing.sm },
  action: { minWidth: 220 },
});
