/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { DeskReportPage, ReportResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { REPORTS_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskReportPage>} */
export function useDeskReports(status) {
  return usePagedQuery({
    queryKey: [...REPORTS_KEY, status],
    request: { url: '/desk/reports', params: { status } },
  });
}

/** @returns {Mutation<ReportResponse, string>} */
export function useResolveReport() {
  return useApiMutation('report:changed', reportId => ({
    method: 'POST',
    url: `/desk/reports/${reportId}/resolve`,
  }));
}

/** @returns {Mutation<ReportResponse, string>} */
export function useReopenReport() {
  return useApiMutation('report:changed', reportId => ({
    method: 'POST',
    url: `/desk/reports/${reportId}/reopen`,
  }));
}
