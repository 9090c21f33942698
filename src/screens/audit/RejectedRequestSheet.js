import { compact } from 'lodash';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, ListItem, Sheet } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { getErrorMessage } from '../../utils/errors';
import { formatVariantName, getShortReference, joinDetails } from '../../utils/text';

const AMOUNT_PATTERN = /^\d+(\.\d+)?$/;

function RejectedContent({ details }) {
  const { t } = useTranslation('audit');
  const { formatMoney, formatNumber } = useFormat();
  // A malformed amount can be why the request was rejected, so it is shown as it was sent.
  const formatSentAmount = amount => (AMOUNT_PATTERN.test(amount) ? formatMoney(amount) : amount);

  const lineRows = details.lines.map(line => ({
    title: line.product_name || t('rejected.unknownProduct'),
    subtitle: joinDetails(line.product_code, formatVariantName(line)),
    value: compact([formatNumber(line.qty), formatSentAmount(line.unit_price)]).join(' × '),
  }));
  const discountRows =
    Number(details.discount) > 0
      ? [{ title: t('common:discount'), value: formatSentAmount(details.discount) }]
      : [];
  const paymentRows = details.payments.map(payment => ({
    title: t(`common:method.${payment.method}`),
    value: formatSentAmount(payment.amount),
  }));

  return (
    <CardList
      header={
        <Banner
          tone="error"
          title={getErrorMessage({ code: details.error_code })}
          message={t('rejected.hint')}
        />
      }
      sections={[
        { key: 'lines', data: [...lineRows, ...discountRows] },
        { key: 'payments', title: t('rejected.payments'), data: paymentRows },
      ]}
      keyExtractor={(_, index) => index}
      renderItem={({ item }) => <ListItem {...item} />}
    />
  );
}

/** Shows what a rejected entry of a device's queue held, since it has no document. */
export function RejectedRequestSheet({ entry, ...sheetProps }) {
  const { t } = useTranslation('audit');
  const { formatDateTime } = useFormat();
  if (!entry) {
    return null;
  }
  const { details } = entry;
  const subtitleParts = [
    getShortReference(entry.ref_id),
    details.customer_name,
    formatDateTime(details.entered_at ?? entry.occurred_at),
  ];

  return (
    <Sheet
      {...sheetProps}
      isTall
      isScrollable={false}
      title={t('action.request_rejected')}
      subtitle={joinDetails(...subtitleParts)}
    >
      <RejectedContent details={details} />
    </Sheet>
  );
}
