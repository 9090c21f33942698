import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { ProductPhoto, Row } from '../../components';
import { useTheme } from '../../theme';

const MAX_THUMBNAIL_COUNT = 3;

/** The last products of `cart`, overlapping. `ringColor` is the colour token behind them. */
export const CartThumbnails = observer(function CartThumbnails({ cart, ringColor }) {
  const { colors } = useTheme();

  return (
    <Row gap={0} aria-hidden>
      {cart.filledItems.slice(-MAX_THUMBNAIL_COUNT).map(({ product }, index) => (
        <ProductPhoto
          key={product.id}
          path={product.thumbnail_paths[0]}
          size={40}
          style={[
            styles.photo,
            index > 0 && styles.overlapping,
            { borderColor: colors[ringColor] },
          ]}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  photo: { borderWidth: 2 },
  overlapping: { marginLeft: -16 },
});
