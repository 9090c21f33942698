import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Column, Icon, Row, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { makeStyles, radii, spacing } from '../../../theme';
import { isPositiveAmount, ZERO_AMOUNT } from '../../../utils/money';

function ChangeDue({ amount }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const styles = useStyles();

  return (
    <Row accessible gap={spacing.md} style={styles.changeDue} testID="change-due">
      <Icon name="check-circle" size={28} color="success" />
      <Column flex>
        <Text weight="semibold" color="success">
          {t('notice.changeDue')}
        </Text>
        <Text variant="bodySmall" color="success">
          {t('notice.saved')}
        </Text>
      </Column>
      <Text variant="headline" color="success" isNumeric>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

/** What just happened to the order, and whether it has reached the server. */
export function OrderNotice({
  order,
  entry,
  isNewSale,
  changeDue = ZERO_AMOUNT,
  debtPaid = ZERO_AMOUNT,
}) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isJustSaved = isNewSale && !order.void && order.returns.length === 0;
  const hasChangeDue = isJustSaved && isPositiveAmount(changeDue);
  const hasDebtPayment = isJustSaved && isPositiveAmount(debtPaid);

  if (entry?.error) {
    return (
      <Banner
        tone="error"
        message={t('notice.rejected')}
        actionLabel={t('queue:review')}
        onAction={() => navigation.navigate('QueueEntry', { clientUuid: entry.clientUuid })}
      />
    );
  }
  return (
    <>
      {hasChangeDue ? <ChangeDue amount={changeDue} /> : null}
      {entry ? <Banner icon="cloud-upload-outline" message={t('notice.waiting')} /> : null}
      {isJustSaved && !hasChangeDue && !hasDebtPayment && !entry ? (
        <Banner tone="success" title={t('notice.saved')} />
      ) : null}
      {hasDebtPayment ? (
        <Banner tone="success" title={t('notice.debtPaid', { amount: formatMoney(debtPaid) })} />
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  changeDue: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.successContainer,
  },
}));
