import { AuditLogScreen } from './AuditLogScreen';

export const routes = [{ name: 'AuditLog', component: AuditLogScreen, access: ['view_reports'] }];
