import { usePagedQuery } from '../hooks/usePagedQuery';
import { listAuditEntries } from '../services/api/audit';

export const useAuditEntries = filter =>
  usePagedQuery(['auditEntries', filter], (client, cursor) =>
    listAuditEntries(client, { ...filter, cursor }),
  );
