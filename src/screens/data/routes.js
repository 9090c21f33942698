import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const routes = [
  { name: 'Import', component: ImportScreen, access: ['edit_products'] },
  { name: 'Export', component: ExportScreen, access: ['view_reports'] },
];
