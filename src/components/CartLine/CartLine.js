import { Pressable, View } from 'react-native';

import { makeStyles, spacing } from '../../theme';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { ProductPhoto } from '../ProductPhoto/ProductPhoto';
import { Text } from '../Text/Text';
import { SizeTable } from './SizeTable';

const MAX_INLINE_AMOUNT_LENGTH = 12;

/** A long formatted amount goes under a line's caption, so that it does not squeeze the name. */
export const isLongAmount = amount => amount?.length > MAX_INLINE_AMOUNT_LENGTH;

/** One product of a document with its size table. `failingVariantIds` highlights the line. */
export function CartLine({
  product,
  quantities,
  caption,
  amount,
  onPress,
  failingVariantIds = [],
  onLayout,
  testID,
  children,
}) {
  const styles = useStyles();

  const isAmountLong = isLongAmount(amount);
  const amountText = amount ? (
    <Text weight="semibold" isNumeric>
      {amount}
    </Text>
  ) : null;

  const content = (
    <>
      <Row gap={spacing.md}>
        <ProductPhoto path={product.thumbnail_paths?.[0]} size={44} />
        <Column flex>
          <Text weight="semibold" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {caption ?? product.code}
          </Text>
          {isAmountLong ? amountText : null}
        </Column>
        {isAmountLong ? null : amountText}
      </Row>
      <SizeTable product={product} quantities={quantities} failingVariantIds={failingVariantIds} />
    </>
  );

  return (
    <View
      onLayout={onLayout}
      testID={testID}
      style={[styles.line, failingVariantIds.length > 0 && styles.failing]}
    >
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

/** What is wrong with a CartLine, and the button that fixes it. */
export function LineProblem({ message, actionLabel, onAction }) {
  const styles = useStyles();

  return (
    <Row>
      <Icon name="alert-circle" size={20} color="error" />
      <Text role="alert" variant="bodySmall" weight="semibold" color="error" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Button variant="outlined" isCompact isDestructive label={actionLabel} onPress={onAction} />
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { gap: spacing.sm, paddingVertical: 14, paddingHorizontal: spacing.lg },
  failing: { backgroundColor: colors.errorContainer },
  content: { gap: spacing.sm },
  pressed: { opacity: 0.6 },
  message: { flex: 1 },
}));
