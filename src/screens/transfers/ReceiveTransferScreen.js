import { sumBy } from 'lodash';
import { useTranslation } from 'react-i18next';

import { Banner, LoadedScreen } from '../../components';
import { useReceiveTransfer, useTransfer } from '../../queries/transfers';
import { LineCountForm } from '../documentLines/LineCountForm';

function ShortageBanner({ shortage }) {
  const { t } = useTranslation('transfers');

  return shortage > 0 ? (
    <Banner tone="warning" message={t('receive.shortage', { count: shortage })} />
  ) : (
    <Banner message={t('receive.hint')} />
  );
}

export function ReceiveTransferScreen({ route }) {
  const { transferId } = route.params;
  const { t } = useTranslation('transfers');
  const query = useTransfer(transferId);
  const receipt = useReceiveTransfer(transferId);

  return (
    <LoadedScreen query={query} title={t('receive.title')} backIcon="close">
      {transfer => (
        <LineCountForm
          title={t('receive.title')}
          subtitle={`${transfer.number} · ${t('fromStore', { name: transfer.from_store_name })}`}
          lines={transfer.lines.map(line => ({ ...line, sentQty: line.qty }))}
          getLimit={line => line.sentQty}
          startsFull
          allowsZero
          mutation={receipt}
          buildRequest={lines => ({
            lines: lines.map(line => ({ line_id: line.id, qty: line.qty })),
          })}
          getSubmitLabel={count => t('documentLines:receiveUnits', { count })}
          successMessage={t('documentLines:stockReceived')}
          renderHeader={lines => <ShortageBanner shortage={transfer.qty - sumBy(lines, 'qty')} />}
        />
      )}
    </LoadedScreen>
  );
}
