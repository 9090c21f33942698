import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadedScreen, Screen, SegmentedControl } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useChangeTransferStatus, useTransfer } from '../../queries/transfers';
import { joinDetails } from '../../utils/text';
import { LineList } from '../documentLines/LineList';
import { ProductLines } from '../documentLines/ProductLines';
import { DraftActions } from './DraftActions';
import { TransferOverview } from './TransferOverview';

const QTY_FIELDS_BY_VIEW = { sent: 'qty', received: 'qty_received', short: 'shortage' };

const TransferContent = observer(function TransferContent({ transfer, onRefresh, isRefreshing }) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormat();
  const { session } = useStores();
  const sending = useChangeTransferStatus(transfer.id, 'send');
  const [view, setView] = useState('sent');
  const canSend = transfer.status === 'draft' && Boolean(session.getStore(transfer.from_store));
  const canReceive = transfer.status === 'sent' && Boolean(session.getStore(transfer.to_store));
  const lines = transfer.lines
    .map(line => ({ ...line, qty: line[QTY_FIELDS_BY_VIEW[view]] }))
    .filter(line => line.qty > 0);

  const receiveButton = canReceive && (
    <Button
      icon="package-variant"
      label={t('receive.action', { name: transfer.to_store_name })}
      onPress={() => navigation.navigate('ReceiveTransfer', { transferId: transfer.id })}
    />
  );

  const header = (
    <>
      <TransferOverview transfer={transfer} />
      {transfer.shortage > 0 ? (
        <SegmentedControl
          options={Object.keys(QTY_FIELDS_BY_VIEW).map(value => ({
            value,
            label: t(`view.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title={t('detailTitle', { number: transfer.number })}
      subtitle={joinDetails(formatRelativeDateTime(transfer.created_at), transfer.created_by_name)}
      footer={canSend ? <DraftActions transfer={transfer} sending={sending} /> : receiveButton}
      isScrollable={false}
    >
      <LineList
        lines={lines}
        renderLines={productLines => (
          <ProductLines lines={productLines} error={canSend ? sending.error : null} />
        )}
        header={header}
        onRefresh={onRefresh}
        isRefreshing={isRefreshing}
      />
    </Screen>
  );
});

export function TransferDetail({ transferId }) {
  const { t } = useTranslation('transfers');
  const query = useTransfer(transferId);

  return (
    <LoadedScreen query={query} title={t('transfer')}>
      {transfer => (
        <TransferContent
          transfer={transfer}
          onRefresh={query.refresh}
          isRefreshing={query.isRefreshing}
        />
      )}
    </LoadedScreen>
  );
}

export function TransferDetailScreen({ route }) {
  const { transferId } = route.params;
  return <TransferDetail key={transferId} transferId={transferId} />;
}
