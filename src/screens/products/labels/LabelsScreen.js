import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  countUnits,
  FieldFrame,
  getActiveVariants,
  QuantityGrid,
  Screen,
  SegmentedControl,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { usePrinter } from '../../../hooks/usePrinter';
import { buildLabelPrintout } from '../../../services/print/labels';
import { isRollPaper } from '../../../services/print/paper';
import { spacing } from '../../../theme';
import { formatVariantName } from '../../../utils/text';
import { CachedProduct } from '../CachedProduct';
import { LabelPreview } from './LabelPreview';
import { MissingBarcodesBanner } from './MissingBarcodesBanner';

// A phone's print preview lays out every page at once.
const MAX_LABEL_COUNT = 1000;
const FORMATS = ['sheet', 'roll', 'sticker'];

/** Uses the paper size of the settings when it is of the kind that `format` needs. */
function getPaperSize(format, preferredSize) {
  if (format === 'roll') {
    return isRollPaper(preferredSize) ? preferredSize : '58mm';
  }
  return isRollPaper(preferredSize) ? 'a4' : preferredSize;
}

const LabelForm = observer(function LabelForm({ product }) {
  const { t } = useTranslation('products');
  const { formatMoney, formatNumber } = useFormat();
  const { settings, stock } = useStores();
  const { print, isBusy } = usePrinter();
  const variants = getActiveVariants(product);
  const mapVariants = getCount => Object.fromEntries(variants.map(({ id }) => [id, getCount(id)]));
  const getStockQty = id => Math.max(stock.getVariantQty(product.id, id), 0);
  const [copyCounts, setCopyCounts] = useState(() => mapVariants(() => 1));
  const [tier, setTier] = useState('retail');
  const [format, setFormat] = useState('sheet');

  const prices = { retail: product.retail_price, wholesale: product.wholesale_price };
  const labels = variants.map(variant => ({
    name: product.name === product.code ? product.name : `${product.code} ${product.name}`,
    detail: formatVariantName(variant),
    price: tier === 'none' ? '' : formatMoney(prices[tier]),
    barcode: variant.barcode,
    copyCount: copyCounts[variant.id] ?? 0,
  }));
  const labelCount = countUnits(variants, copyCounts);

  const printLabels = () =>
    print(
      buildLabelPrintout({
        title: `${t('labels.title')} ${product.code}`,
        labels,
        paperSize: getPaperSize(format, settings.paperSize),
        isSticker: format === 'sticker',
      }),
    );

  const footer = (
    <>
      {labelCount > MAX_LABEL_COUNT ? (
        <Banner
          tone="error"
          message={t('labels.tooMany', { max: formatNumber(MAX_LABEL_COUNT) })}
        />
      ) : null}
      <Button
        icon="printer-outline"
        label={t('labels.print', { count: labelCount })}
        disabled={labelCount === 0 || labelCount > MAX_LABEL_COUNT}
        isLoading={isBusy}
        onPress={printLabels}
      />
    </>
  );

  return (
    <Screen title={t('labels.title')} subtitle={product.name} footer={footer}>
      <LabelPreview label={labels.find(label => label.copyCount > 0) ?? labels[0]} />
      <MissingBarcodesBanner product={product} />
      <Card gap={spacing.md}>
        <FieldFrame label={t('labels.price')}>
          <SegmentedControl
            options={[
              { value: 'retail', label: t('common:tier.retail') },
              { value: 'wholesale', label: t('common:tier.wholesale') },
              { value: 'none', label: t('labels.noPrice') },
            ]}
            value={tier}
            onChange={setTier}
          />
        </FieldFrame>
        <FieldFrame label={t('labels.paper')} helper={t(`labels.formatHints.${format}`)}>
          <SegmentedControl
            options={FORMATS.map(value => ({ value, label: t(`labels.formats.${value}`) }))}
            value={format}
            onChange={setFormat}
          />
        </FieldFrame>
      </Card>
      <Card gap={spacing.sm}>
        <FieldFrame label={t('labels.copies')}>
          <ChipRow isWrapping>
            <Chip label={t('labels.oneEach')} onPress={() => setCopyCounts(mapVariants(() => 1))} />
            <Chip
              label={t('labels.matchStock')}
              onPress={() => setCopyCounts(mapVariants(getStockQty))}
            />
            <Chip label={t('common:clear')} onPress={() => setCopyCounts({})} />
          </ChipRow>
        </FieldFrame>
        <QuantityGrid
          product={product}
          quantities={copyCounts}
          onChange={changes => setCopyCounts(current => ({ ...current, ...changes }))}
          getCaption={({ id }) => t('history.remaining', { qty: formatNumber(getStockQty(id)) })}
          hasSizeRuns={false}
        />
      </Card>
    </Screen>
  );
});

export function LabelsScreen({ route }) {
  const { t } = useTranslation('products');
  return (
    <CachedProduct productId={route.params.productId} title={t('labels.title')}>
      {product => <LabelForm product={product} />}
    </CachedProduct>
  );
}
