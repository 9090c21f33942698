import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row, Sheet, Stepper, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { ProductThumbnail } from '../../products/ProductThumbnail';

/** Replaces the count of one `line`. `onSave` receives the count, or null to clear it. */
export function EditCountSheet({ line, onSave, onHidden }) {
  const { t } = useTranslation('stocktakes');
  const [isVisible, setIsVisible] = useState(true);
  const [counted, setCounted] = useState(line.counted);
  const isBlank = line.counted === null;

  const save = value => {
    // Saving an unchanged count would date it now, after the sales that have followed it.
    if (value !== line.counted) {
      onSave(value);
    }
    setIsVisible(false);
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onModalHide={onHidden}
      title={line.product_name}
      subtitle={joinDetails(line.product_code, line.color, line.size)}
      leading={<ProductThumbnail productId={line.product_id} size={56} />}
      footer={
        <Row>
          <Button
            flex
            variant="tonal"
            label={t(isBlank ? 'zero.action' : 'edit.clear')}
            onPress={() => save(isBlank ? 0 : null)}
          />
          <Button flex label={t('common:save')} onPress={() => save(counted)} />
        </Row>
      }
    >
      <Row>
        <Column flex>
          <Text weight="semibold">{t('review.counted')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('edit.hint')}
          </Text>
        </Column>
        <Stepper label={t('review.counted')} value={counted} onChange={setCounted} allowsBlank />
      </Row>
    </Sheet>
  );
}
