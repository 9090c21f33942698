import { sumBy } from 'lodash';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components';
import { groupByProduct } from './lines';

/** A CardList of `lines` under their totals. `renderLines` draws the lines of one product. */
export function LineList({ lines, hint, renderLines, ...listProps }) {
  const { t } = useTranslation('common');
  const groups = groupByProduct(lines);
  const title = [
    t('styleCount', { count: groups.length }),
    t('pieceCount', { count: sumBy(lines, 'qty') }),
  ].join(' · ');

  return (
    <CardList
      {...listProps}
      sections={[{ key: 'lines', title, trailing: hint, data: groups }]}
      renderItem={({ item }) => renderLines(item.lines)}
    />
  );
}
