import { useTranslation } from 'react-i18next';

import { makeStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Stepper } from '../Stepper/Stepper';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

/** The "+1 size run" button of a colour. Once used (`runCount` is not null) it is a Stepper. */
export function SizeRunControl({ color, runCount, onChange }) {
  const { t } = useTranslation('components');
  const styles = useStyles();

  if (runCount !== null) {
    return (
      <Row gap={6}>
        <Text variant="caption" weight="medium" color="primaryText">
          {t('grid.sizeRunsShort')}
        </Text>
        <Stepper
          isTonal
          label={t('grid.sizeRuns', { color }).trim()}
          value={runCount}
          onChange={onChange}
        />
      </Row>
    );
  }
  return (
    <Touchable
      aria-label={t('grid.addSizeRun', { color }).trim()}
      onPress={() => onChange(1)}
      hitSlop={spacing.xs}
      style={styles.button}
    >
      <Icon name="plus" size={16} color="primaryText" />
      <Text variant="bodySmall" weight="semibold" color="primaryText">
        {t('grid.oneSizeRun')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 9,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.control,
  },
}));
