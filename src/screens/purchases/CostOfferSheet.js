import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListItem, ProductPhoto, Row, Sheet, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';

const MAX_SHOWN_OFFER_COUNT = 50;

/** Offers the moving average costs of a receipt. Its props come from useCostOffer. */
export const CostOfferSheet = observer(function CostOfferSheet({ isVisible, offers, onAnswer }) {
  const { t } = useTranslation('purchases');
  const { formatMoney } = useFormat();
  const { catalog } = useStores();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => onAnswer(null)}
      title={t('costOffer.title')}
      subtitle={t('common:styleCount', { count: offers.length })}
      footer={
        <Row>
          <Button
            flex
            variant="outlined"
            label={t('costOffer.keep')}
            onPress={() => onAnswer(false)}
          />
          <Button flex label={t('costOffer.update')} onPress={() => onAnswer(true)} />
        </Row>
      }
    >
      <Text color="textSecondary">{t('costOffer.message')}</Text>
      <ListCard>
        {offers.slice(0, MAX_SHOWN_OFFER_COUNT).map(offer => (
          <ListItem
            key={offer.product_id}
            leading={
              <ProductPhoto
                path={catalog.getProduct(offer.product_id)?.thumbnail_paths[0]}
                size={44}
              />
            }
            title={offer.product_name}
            subtitle={t('costOffer.receivedAt', { amount: formatMoney(offer.received_cost) })}
            value={formatMoney(offer.average_cost)}
            valueCaption={t('costOffer.was', { amount: formatMoney(offer.current_cost) })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
});
