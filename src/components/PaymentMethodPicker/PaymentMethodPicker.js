import { useTranslation } from 'react-i18next';

import { PAYMENT_METHODS } from '../../constants/domain';
import { makeStyles, radii } from '../../theme';
import { FieldFrame } from '../Field/FieldFrame';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

const PAYMENT_METHOD_ICONS = {
  cash: 'cash',
  transfer: 'bank-outline',
  card: 'credit-card-outline',
  other: 'dots-horizontal',
};

/** `isCompact` draws a SegmentedControl instead of four tiles. */
export function PaymentMethodPicker({ label, value, onChange, isCompact, style }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const options = PAYMENT_METHODS.map(method => ({
    value: method,
    label: t(`method.${method}`),
  }));

  if (isCompact) {
    return (
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={style}
      />
    );
  }
  return (
    <FieldFrame label={label} style={style}>
      <Row role="radiogroup" align="stretch">
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primaryText' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.method, isSelected && styles.selected]}
            >
              <Icon name={PAYMENT_METHOD_ICONS[option.value]} size={22} color={color} />
              <Text
                variant="bodySmall"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                align="center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  method: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
}));
