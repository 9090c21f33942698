/** @returns {Promise<import('./schema').AuditEntryList>} */
export const listAuditEntries = (client, params) => client.get('/audit-entries', params);
