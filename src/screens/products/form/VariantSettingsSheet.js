import { omit } from 'lodash';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  ColorSwatch,
  QuantityField,
  renderFormScrollView,
  Row,
  Sheet,
  Text,
  TextField,
} from '../../../components';
import { MAX_LINE_QTY } from '../../../constants/limits';
import { spacing } from '../../../theme';
import { formatVariantName } from '../../../utils/text';

function ColumnTitle({ style, children }) {
  return (
    <Text variant="caption" weight="medium" color="textSecondary" style={style}>
      {children}
    </Text>
  );
}

/** The barcode and reorder point of each variant of `draftProduct`. Changes apply at once. */
export function VariantSettingsSheet({ control, draftProduct, isVisible, onClose }) {
  const { t } = useTranslation('products');
  const barcodes = useController({ control, name: 'barcodes' }).field;
  const reorderPoints = useController({ control, name: 'reorderPoints' }).field;
  const defaultReorderPoint = useWatch({ control, name: 'reorderPoint' });

  const changeReorderPoint = (id, qty) =>
    reorderPoints.onChange(
      qty === null ? omit(reorderPoints.value, [id]) : { ...reorderPoints.value, [id]: qty },
    );

  const renderVariant = ({ item: variant }) => {
    const name = formatVariantName(variant) || draftProduct.name;
    return (
      <Row>
        <Row gap={6} style={styles.name}>
          <ColorSwatch name={variant.color} size={14} />
          <Text variant="bodySmall" weight="medium" numberOfLines={3} style={styles.fill}>
            {name}
          </Text>
        </Row>
        <TextField
          flex
          accessibilityLabel={`${t('variants.barcode')}, ${name}`}
          value={barcodes.value[variant.id]}
          onChangeText={text => barcodes.onChange({ ...barcodes.value, [variant.id]: text })}
          maxLength={64}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
        <QuantityField
          accessibilityLabel={`${t('variants.reorderPoint')}, ${name}`}
          value={reorderPoints.value[variant.id]}
          placeholder={String(defaultReorderPoint ?? 0)}
          onChange={qty => changeReorderPoint(variant.id, qty)}
          max={MAX_LINE_QTY}
          style={styles.reorderPoint}
        />
      </Row>
    );
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('variants.title')}
      subtitle={t('variants.hint')}
      isScrollable={false}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <FlatList
        data={draftProduct.variants}
        extraData={[barcodes.value, reorderPoints.value]}
        renderItem={renderVariant}
        renderScrollComponent={renderFormScrollView}
        // Android closes the keyboard when it detaches a focused row.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Row align="flex-end">
            <ColumnTitle style={styles.name}>{t('variants.variant')}</ColumnTitle>
            <ColumnTitle style={styles.fill}>{t('variants.barcode')}</ColumnTitle>
            <ColumnTitle style={styles.reorderPoint}>{t('variants.reorderAt')}</ColumnTitle>
          </Row>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  name: { width: 88 },
  reorderPoint: { width: 68 },
  fill: { flex: 1 },
});
