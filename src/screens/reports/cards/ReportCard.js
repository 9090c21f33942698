import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Row, Text, Touchable } from '../../../components';
import { useHasRoute } from '../../../hooks/useHasRoute';
import { sizes, spacing } from '../../../theme';

/** A link to `routeName`, left out when the member has no such route. */
export function CardLink({ label, routeName, params }) {
  const navigation = useNavigation();

  return useHasRoute(routeName) ? (
    <Touchable hitSlop={12} onPress={() => navigation.navigate(routeName, params)}>
      <Row gap={0}>
        <Text weight="semibold" color="primaryText">
          {label}
        </Text>
        <Icon name="chevron-right" size={20} color="primaryText" style={styles.chevron} />
      </Row>
    </Touchable>
  ) : null;
}

/** A dashboard card: `title` with `amount` or `trailing` beside it, and an optional `footer` row. */
export function ReportCard({ title, amount, trailing, subtitle, footer, testID, children }) {
  return (
    <Card gap={spacing.sm} style={styles.card} testID={testID}>
      <Row justify="space-between" isWrapping>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {amount ? (
          <Text variant="titleLarge" isNumeric>
            {amount}
          </Text>
        ) : null}
        {trailing}
      </Row>
      {subtitle ? (
        <Text variant="bodySmall" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <>
          <Divider />
          <Row justify="space-between" style={styles.footer}>
            {footer}
          </Row>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  subtitle: { marginTop: -spacing.xs },
  content: { flexGrow: 1 },
  footer: { minHeight: sizes.touchTarget, marginTop: -spacing.sm, marginBottom: -spacing.md },
  chevron: { marginRight: -6 },
});
