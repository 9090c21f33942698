import { sumBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { CartLine, LineProblem } from '../../components';
import { useStores } from '../../context/StoresContext';
import { getFailingLines } from '../../utils/errors';
import { formatVariantName } from '../../utils/text';
import { buildLineProduct, sumByVariant } from './lines';

const MAX_PROBLEM_COUNT = 3;

/**
 * The lines of one product, as a size table of their `qty`. Lines that the refusal `error` names
 * are highlighted, and `onFix(changes, product)` offers to set one to the available quantity.
 */
export const ProductLines = observer(function ProductLines({
  lines,
  caption,
  amount,
  error,
  onPress,
  onFix,
  children,
}) {
  const { t } = useTranslation('documentLines');
  const { catalog } = useStores();
  const product = buildLineProduct(lines, catalog.getProduct);
  const detailsByLineId = getFailingLines(error);
  const failingLines = lines.filter(line => detailsByLineId[line.id]);
  const unitCountText = t('common:pieceCount', { count: sumBy(lines, 'qty') });

  const renderProblem = line => {
    const availableQty = detailsByLineId[line.id].available_qty;
    const canFix = onFix && availableQty !== undefined;
    return (
      <LineProblem
        key={line.id}
        message={t([`problem.${error.code}`, 'problem.other'], {
          name: formatVariantName(line) || product.name,
          qty: availableQty,
        })}
        actionLabel={canFix ? t('problem.setTo', { qty: availableQty }) : undefined}
        onAction={() => onFix({ [line.variant_id]: availableQty }, product)}
      />
    );
  };

  return (
    <CartLine
      product={product}
      quantities={sumByVariant(lines)}
      caption={`${product.code} · ${caption ?? unitCountText}`}
      amount={amount}
      failingVariantIds={failingLines.map(line => line.variant_id)}
      onPress={onPress && (() => onPress(product))}
      testID={`line-${product.code}`}
    >
      {failingLines.slice(0, MAX_PROBLEM_COUNT).map(renderProblem)}
      {children}
    </CartLine>
  );
});
