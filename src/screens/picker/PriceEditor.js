import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AmountField, Column, Divider, Row, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';

/**
 * The unit price above a quantity grid; read-only without `onChange`. Only valid amounts are
 * reported, and blank or invalid text reverts to `price` when the field loses the focus.
 */
export function PriceEditor({ label, caption, price, onChange, children }) {
  const { formatMoney } = useFormat();
  const [invalidEntry, setInvalidEntry] = useState(null);

  const changeAmount = amount => {
    setInvalidEntry(amount ? null : { amount });
    if (amount) {
      onChange(amount);
    }
  };

  return (
    <Column gap={spacing.md}>
      <Row>
        <Column flex>
          <Row align="baseline" isWrapping gap={0}>
            <Text weight="semibold" style={styles.label}>
              {label}
            </Text>
            {caption ? (
              <Text variant="bodySmall" color="textSecondary">
                {caption}
              </Text>
            ) : null}
          </Row>
          {children}
        </Column>
        {onChange ? (
          <AmountField
            isInline
            accessibilityLabel={label}
            value={invalidEntry ? invalidEntry.amount : price}
            onChange={changeAmount}
            onBlur={() => setInvalidEntry(null)}
            style={{ width: Math.max(84, 24 + 10 * formatMoney(price || 0).length) }}
            testID="unit-price"
          />
        ) : (
          <Text variant="button" isNumeric>
            {formatMoney(price)}
          </Text>
        )}
      </Row>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { marginRight: 6 } });
