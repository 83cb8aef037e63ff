/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { PendingItemResponse, PendingItemUpdate, SubscriptionRequest, SubscriptionResponse, SubscriptionUpdate } from '../schema' */
import { useApiMutation, useListItem } from '../client/requestHooks';
import { buildCompanyQuery } from './deskCompanies';

/** @returns {Query<SubscriptionResponse>} */
export function useSubscription(companyId, subscriptionId) {
  return useListItem(
    buildCompanyQuery(companyId),
    subscriptionId,
    'subscriptions',
  );
}

/** @returns {Mutation<SubscriptionResponse, SubscriptionRequest>} */
export function useCreateMonthlyItem(companyId) {
  return useApiMutation('company:changed', data => ({
    method: 'POST',
    url: `/desk/companies/${companyId}/subscriptions`,
    data,
  }));
}

/** @returns {Mutation<SubscriptionResponse, SubscriptionUpdate>} */
export function useUpdateSubscription(subscriptionId) {
  return useApiMutation('company:changed', data => ({
    method: 'PATCH',
    url: `/desk/subscriptions/${subscriptionId}`,
    data,
  }));
}

/** @returns {Mutation<void, void>} */
export function useRemoveSubscription(subscriptionId) {
  return useApiMutation('company:changed', () => ({
    method: 'DELETE',
    url: `/desk/subscriptions/${subscriptionId}`,
  }));
}

/** @returns {Query<PendingItemResponse>} */
export function usePendingItem(companyId, itemId) {
  return useListItem(buildCompanyQuery(companyId), itemId, 'pendingItems');
}

/**
 * Creates an item if there is no `itemId`.
 * @returns {Mutation<PendingItemResponse, PendingItemUpdate>}
 */
export function useSavePendingItem(companyId, itemId) {
  return useApiMutation('company:changed', data =>
    itemId
      ? { method: 'PUT', url: `/desk/pending-items/${itemId}`, data }
      : {
          method: 'POST',
          url: `/desk/companies/${companyId}/pending-items`,
          data,
        },
  );
}

/** @returns {Mutation<void, void>} */
export function useDeletePendingItem(itemId) {
  return useApiMutation('company:changed', () => ({
    method: 'DELETE',
    url: `/desk/pending-items/${itemId}`,
  }));
}
