import { CashJournalScreen } from './CashJournalScreen';
import { DayCloseScreen } from './DayCloseScreen';

export const routes = [
  { name: 'CashJournal', component: CashJournalScreen, access: ['view_reports'] },
  { name: 'DayClose', component: DayCloseScreen, access: ['expenses'] },
];
