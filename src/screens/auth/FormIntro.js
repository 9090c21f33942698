import { StyleSheet } from 'react-native';

import { Column, IconContainer, Text } from '../../components';
import { spacing } from '../../theme';

/** The icon, heading and explanation at the top of a short form. */
export function FormIntro({ icon, heading, message }) {
  return (
    <Column gap={spacing.sm} style={styles.intro}>
      <IconContainer icon={icon} size={52} />
      <Text role="heading" variant="headline" style={styles.heading}>
        {heading}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.md },
  heading: { marginTop: spacing.sm },
});
