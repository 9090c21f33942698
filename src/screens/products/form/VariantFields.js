import { range, uniqBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../../components';
import { MAX_VARIANT_COUNT } from '../../../constants/limits';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { OptionField } from './OptionField';
import { getNameKey } from './options';
import { countVariants } from './productValues';

const RECENT_PRODUCT_COUNT = 20;
const MAX_COLOR_SUGGESTION_COUNT = 16;

const SIZE_PRESETS = [
  ['S', 'M', 'L', 'XL'],
  ['XS', 'S', 'M', 'L', 'XL'],
  ['M', 'L', 'XL', '2XL', '3XL'],
  range(26, 33),
  range(35, 41),
  range(39, 45),
  range(90, 150, 10),
].map(sizes => ({ label: `${sizes[0]}–${sizes[sizes.length - 1]}`, names: sizes.map(String) }));

/** The colours, the sizes and the number of variants that they give. */
export const VariantFields = observer(function VariantFields({ editor }) {
  const { t } = useTranslation('products');
  const { formatNumber } = useFormat();
  const { catalog } = useStores();
  const [colors, sizes] = useWatch({ control: editor.form.control, name: ['colors', 'sizes'] });

  const recentColors = catalog.products
    .slice(0, RECENT_PRODUCT_COUNT)
    .flatMap(product => product.colors);
  const colorSuggestions = uniqBy(
    [...recentColors, ...t('options.colors.common').split(',')],
    getNameKey,
  )
    .slice(0, MAX_COLOR_SUGGESTION_COUNT)
    .map(label => ({ label, names: [label] }));
  const validateCount = (_, values) =>
    countVariants(values) <= MAX_VARIANT_COUNT ||
    t('form.errors.tooManyVariants', { max: formatNumber(MAX_VARIANT_COUNT) });
  const factors = [
    colors.length > 0 && t('options.colorCount', { count: colors.length }),
    sizes.length > 0 && t('options.sizeCount', { count: sizes.length }),
  ].filter(Boolean);

  return (
    <>
      <OptionField editor={editor} name="colors" suggestions={colorSuggestions} />
      <OptionField
        editor={editor}
        name="sizes"
        suggestions={SIZE_PRESETS}
        validate={{ validateCount }}
      />
      <Row>
        <Icon name="grid" size={18} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary" style={styles.summary}>
          {factors.length > 0 ? factors.join(' × ') : t('options.none')}
          {' = '}
          <Text variant="bodySmall" weight="semibold">
            {t('options.variantCount', { count: countVariants({ colors, sizes }) })}
          </Text>
        </Text>
      </Row>
      {factors.length > 0 ? (
        <Text variant="caption" color="textSecondary">
          {t('options.editHint')}
        </Text>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1 } });
