/** @import { Query } from '../client/requestHooks' */
/** @import { MoneyMovementResponse } from '../schema' */
import { useApiQuery } from '../client/requestHooks';
import { PAYMENTS_KEY } from './queryKeys';

/** @returns {Query<MoneyMovementResponse>} */
export function useMovement(movementId) {
  return useApiQuery({
    queryKey: [...PAYMENTS_KEY, 'movement', movementId],
    request: { url: `/money-movements/${movementId}` },
    enabled: Boolean(movementId),
  });
}
