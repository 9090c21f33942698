import { ReceiveTransferScreen } from './ReceiveTransferScreen';
import { TransferDetailScreen } from './TransferDetailScreen';
import { TransferFormScreen } from './TransferFormScreen';
import { TransfersScreen } from './TransfersScreen';

const access = ['transfers'];

export const routes = [
  { name: 'Transfers', component: TransfersScreen, access },
  { name: 'TransferDetail', component: TransferDetailScreen, access },
  { name: 'TransferForm', component: TransferFormScreen, access },
  { name: 'ReceiveTransfer', component: ReceiveTransferScreen, access },
];
