import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** The leading amount of a card, under its `label`. `badge` goes at the end of the label's row. */
export function Figure({ label, value, color, badge, testID }) {
  return (
    <Column>
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" weight="medium" color="textSecondary">
          {label}
        </Text>
        {badge}
      </Row>
      <Text
        variant="display"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
        testID={testID}
      >
        {value}
      </Text>
    </Column>
  );
}
