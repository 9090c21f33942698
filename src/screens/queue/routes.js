import { QueueEntryScreen } from './QueueEntryScreen';
import { QueueScreen } from './QueueScreen';

export const routes = [
  { name: 'Queue', component: QueueScreen },
  { name: 'QueueEntry', component: QueueEntryScreen },
];
