import { sumBy } from 'lodash';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ListCard,
  ListItem,
  ProductPhoto,
  Sheet,
  SummaryRow,
} from '../../../components';
import { formatVariantName } from '../../../utils/text';

/** Asks what to do with the `recount` of useCountEntry. */
export function RecountSheet({ recount, onResolve }) {
  const { t } = useTranslation('stocktakes');
  const { product, quantities, earlierQuantities } = recount;
  const variants = product.variants.filter(({ id }) => id in quantities);
  const earlierTotal = sumBy(variants, ({ id }) => earlierQuantities[id]);
  const newTotal = sumBy(variants, ({ id }) => quantities[id]);

  return (
    <Sheet
      isVisible={recount.isVisible}
      onClose={() => onResolve('keep')}
      title={t('recount.title')}
      subtitle={product.name}
      leading={<ProductPhoto path={product.thumbnail_paths[0]} size={56} />}
      footer={<Button variant="text" label={t('recount.keep')} onPress={() => onResolve('keep')} />}
    >
      <Column>
        {variants.map(variant => (
          <SummaryRow
            key={variant.id}
            label={formatVariantName(variant) || product.name}
            value={t('recount.comparison', {
              earlierQty: earlierQuantities[variant.id],
              qty: quantities[variant.id],
            })}
          />
        ))}
      </Column>
      <ListCard>
        <ListItem
          icon="plus"
          iconTone="primary"
          title={t('recount.add')}
          subtitle={t('recount.addHint')}
          value={t('common:pieceCount', { count: earlierTotal + newTotal })}
          onPress={() => onResolve('add')}
        />
        <ListItem
          icon="swap-horizontal"
          iconTone="primary"
          title={t('recount.replace')}
          subtitle={t('recount.replaceHint')}
          value={t('common:pieceCount', { count: newTotal })}
          onPress={() => onResolve('replace')}
        />
      </ListCard>
    </Sheet>
  );
}
