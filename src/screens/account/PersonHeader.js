import { StyleSheet } from 'react-native';

import { Avatar, Column, Row, Text } from '../../components';
import { spacing } from '../../theme';

/** `person` is a user or a staff member. A person without a name is shown by their login. */
export function PersonHeader({ person, caption }) {
  const details = [person.name && person.login_identifier, caption].filter(Boolean);

  return (
    <Row gap={spacing.md} style={styles.header}>
      <Avatar name={person.name} size={56} />
      <Column flex>
        <Text role="heading" variant="titleLarge">
          {person.name || person.login_identifier}
        </Text>
        {details.map(detail => (
          <Text key={detail} variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.xs } });
