import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  Fieldset,
  Figure,
  FormAmountField,
  FormNoteField,
  Row,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { subtractAmounts } from '../../utils/money';
import { VarianceBadge } from './VarianceBadge';

export function DrawerCountCard({ control, expectedCash, isDisabled }) {
  const { t } = useTranslation('cash');
  const { formatMoney } = useFormat();
  const countedCash = useWatch({ control, name: 'counted_cash' });

  return (
    <Card gap={spacing.md}>
      <Figure
        label={t('dayClose.expected')}
        value={formatMoney(expectedCash)}
        testID="expected-cash"
      />
      <Divider />
      <Fieldset isDisabled={isDisabled}>
        <FormAmountField
          control={control}
          name="counted_cash"
          label={t('dayClose.counted')}
          helper={t('dayClose.countedHelp')}
          rules={{ required: t('dayClose.countedRequired') }}
        />
        {countedCash ? (
          <Row justify="space-between" aria-live="polite">
            <Text weight="medium">{t('dayClose.variance')}</Text>
            <VarianceBadge variance={subtractAmounts(countedCash, expectedCash)} />
          </Row>
        ) : null}
        <FormNoteField control={control} />
      </Fieldset>
    </Card>
  );
}
