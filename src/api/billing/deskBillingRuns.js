/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { BillingPreview, BillingRunRequest, BillingRunResponse } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { INVOICES_KEY } from './invoices';

export const BILLING_PREVIEW_KEY = ['billing-preview'];
const POLL_INTERVAL_MS = 700;

function addListItems(preview) {
  const items = preview.exceptions.map(item => ({
    ...item,
    id: item.member.id,
  }));
  if (preview.unchanged.length > 0) items.push({ id: 'unchanged' });
  return { ...preview, items };
}

/**
 * The data's `items` are its exceptions, then one item without a `member` that stands for all the others.
 * @param {BillingRunRequest} data
 * @returns {Query<BillingPreview>}
 */
export function useBillingPreview(data) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEW_KEY, data],
    request: { method: 'POST', url: '/desk/billing-runs/preview', data },
    select: addListItems,
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<BillingRunResponse, BillingRunRequest>} */
export function useStartBillingRun() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/desk/billing-runs', data }),
    invalidatedKeys: [INVOICES_KEY],
  });
}

/**
 * Polls until the run has finished.
 * @returns {Query<BillingRunResponse>}
 */
export function useBillingRun(runId) {
  return useApiQuery({
    queryKey: ['billing-run', runId],
    request: { url: `/desk/billing-runs/${runId}` },
    refetchInterval: ({ state }) => !state.data?.finishedAt && POLL_INTERVAL_MS,
    ...TRANSIENT_QUERY,
  });
}
