import { useTranslation } from 'react-i18next';

import { StackedBar } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../theme';
import { AGEING_PERIODS } from '../../utils/customerEntries';

export function AgeingBar({ ageing }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const { colors } = useTheme();
  const segments = AGEING_PERIODS.map((period, index) => ({
    key: period,
    label: t(`ageing.${period}`),
    value: Number(ageing[period]),
    formattedValue: formatMoney(ageing[period]),
    color: colors.ageingColors[index],
  }));
  return <StackedBar segments={segments} />;
}
