/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { CreditEntryPage, MoneyMovementPage, MoneyMovementResponse } from '../schema' */
import { useApiQuery, usePagedQuery } from '../client/requestHooks';
import { PAYMENTS_KEY } from './queryKeys';

/** @returns {Query<MoneyMovementResponse>} */
export function useMovement(movementId) {
  return useApiQuery({
    queryKey: [...PAYMENTS_KEY, 'movement', movementId],
    request: { url: `/money-movements/${movementId}` },
    enabled: Boolean(movementId),
  });
}

/**
 * Without a `companyId`, the list is that of the member's own company.
 * @param {'payments' | 'credit' | 'deposit'} group
 * @returns {PagedQuery<MoneyMovementPage | CreditEntryPage>}
 */
export function useLedger(group, companyId) {
  const prefix = companyId ? `/desk/companies/${companyId}` : '';
  return usePagedQuery({
    queryKey: [...PAYMENTS_KEY, 'ledger', { group, companyId }],
    request:
      group === 'credit'
        ? { url: `${prefix}/credit-entries` }
        : { url: `${prefix}/money-movements`, params: { group } },
  });
}
