import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** The label above a control, and its error or helper text below it. */
export function FieldFrame({ label, error, helper, flex, style, children }) {
  return (
    <Column gap={6} flex={flex} style={style}>
      {label ? (
        <Text variant="bodySmall" weight="medium" color="textSecondary" numberOfLines={2}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="bodySmall" weight="medium" color="error">
          {error}
        </Text>
      ) : null}
      {helper && !error ? (
        <Text variant="caption" color="textSecondary">
          {helper}
        </Text>
      ) : null}
    </Column>
  );
}
