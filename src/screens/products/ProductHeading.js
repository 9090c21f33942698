import { Column, ProductPhoto, Row, Text } from '../../components';
import { spacing } from '../../theme';

/** The cover photo and name of a product, above `subtitle` and `children`. */
export function ProductHeading({ product, subtitle = product.code, photoSize = 56, children }) {
  return (
    <Row gap={spacing.lg}>
      <ProductPhoto path={product.thumbnail_paths[0]} size={photoSize} />
      <Column flex gap={2} align="flex-start">
        <Text role="heading" variant="titleLarge" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
