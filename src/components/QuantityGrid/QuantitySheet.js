import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Modal/Sheet';
import { ProductPhoto } from '../ProductPhoto/ProductPhoto';
import { countUnits } from './gridSections';
import { QuantityGrid } from './QuantityGrid';

/**
 * A QuantityGrid in a Sheet. Changes apply at once, so Done only closes it. If `product` becomes
 * null, the previous product stays on screen during the closing animation.
 */
export function QuantitySheet({
  isVisible,
  onClose,
  onModalHide,
  product,
  subtitle,
  amount,
  onRemove,
  ...gridProps
}) {
  const { t } = useTranslation('components');
  const [shownProduct, setShownProduct] = useState(product);
  if (product && product !== shownProduct) {
    setShownProduct(product);
  }
  if (!shownProduct) {
    return null;
  }

  const unitCount = countUnits(shownProduct.variants, gridProps.quantities);
  const doneLabel = unitCount > 0 ? t('grid.done', { count: unitCount }) : t('common:done');

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={onModalHide}
      isScrollable={false}
      title={shownProduct.name}
      subtitle={subtitle ?? shownProduct.code}
      leading={<ProductPhoto path={shownProduct.thumbnail_paths?.[0]} size={56} />}
      footer={
        <Row>
          {onRemove ? (
            <Button
              variant="outlined"
              isDestructive
              label={t('common:remove')}
              onPress={onRemove}
            />
          ) : null}
          <Button
            flex
            label={doneLabel}
            amount={unitCount > 0 ? amount : undefined}
            onPress={onClose}
            testID="grid-done"
          />
        </Row>
      }
    >
      <QuantityGrid key={shownProduct.id} {...gridProps} product={shownProduct} isScrollable />
    </Sheet>
  );
}
