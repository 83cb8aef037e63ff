/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { AuditActorPage, AuditEventPage } from '../schema' */
import { useApiQuery, usePagedQuery } from '../client/requestHooks';
import { AUDIT_EVENTS_KEY } from './queryKeys';

function buildAuditQuery(url, params) {
  return {
    queryKey: [...AUDIT_EVENTS_KEY, url, params],
    request: { url, params },
  };
}

/**
 * A null `kind` or `actorId` matches every event.
 * @returns {PagedQuery<AuditEventPage>}
 */
export function useAuditEvents({ kind, actorId }) {
  return usePagedQuery(
    buildAuditQuery('/desk/audit-events', { kind, actorId }),
  );
}

/** @returns {Query<AuditActorPage>} */
export function useAuditActors() {
  return useApiQuery(buildAuditQuery('/desk/audit-events/actors', {}));
}

/**
 * Lists the events of the invoice with `invoiceId`, or else of the company with `companyId`.
 * @returns {PagedQuery<AuditEventPage>}
 */
export function useRecordHistory({ invoiceId, companyId }) {
  const path = invoiceId ? `invoices/${invoiceId}` : `companies/${companyId}`;
  return usePagedQuery(buildAuditQuery(`/desk/${path}/audit-events`, {}));
}
