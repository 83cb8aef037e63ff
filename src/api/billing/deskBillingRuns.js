/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { BillingPreview, BillingRunRequest, BillingRunResponse } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import { BULK_REQUEST_TIMEOUT_MS } from '../client/httpClient';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { BILLING_PREVIEWS_KEY } from './queryKeys';

const POLL_INTERVAL_MS = 700;

/**
 * @param {BillingRunRequest} data
 * @returns {Query<BillingPreview>}
 */
export function useBillingPreview(data) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEWS_KEY, 'run', data],
    request: {
      method: 'POST',
      url: '/desk/billing-runs/preview',
      data,
      timeoutMs: BULK_REQUEST_TIMEOUT_MS,
    },
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<BillingRunResponse, BillingRunRequest>} */
export function useStartBillingRun() {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: '/desk/billing-runs',
    data,
    timeoutMs: BULK_REQUEST_TIMEOUT_MS,
  }));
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

/** @returns {Mutation<void, string>} */
export function useDismissSuggestion() {
  return useApiMutation('company:changed', key => ({
    method: 'POST',
    url: '/desk/billing-runs/dismissals',
    data: { key },
  }));
}
