import { sum } from 'lodash';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet, ToastHost } from '../../components';
import { spacing, useLayout } from '../../theme';
import { ProductPicker } from './ProductPicker';

const DIALOG_MAX_WIDTH = 760;

/** A ProductPicker over a form. Changes apply at once, so Done only closes it. */
export function ProductPickerSheet({ isVisible, onClose, onModalHide, title, ...pickerProps }) {
  const { t } = useTranslation('picker');
  const { isPhone } = useLayout();
  const unitCount = sum(Object.values(pickerProps.quantities)) ?? 0;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={onModalHide}
      title={title ?? t('title')}
      isTall
      isScrollable={false}
      maxWidth={DIALOG_MAX_WIDTH}
      footer={
        <Row>
          {pickerProps.onAddProduct ? (
            <Button
              variant="tonal"
              icon="plus"
              label={t('newStyle')}
              onPress={pickerProps.onAddProduct}
              flex={!isPhone}
            />
          ) : null}
          <Button
            flex
            label={
              unitCount > 0 ? t('components:grid.done', { count: unitCount }) : t('common:done')
            }
            onPress={onClose}
            testID="picker-done"
          />
        </Row>
      }
    >
      <ProductPicker {...pickerProps} margin={spacing.lg} />
      <ToastHost />
    </Sheet>
  );
}
