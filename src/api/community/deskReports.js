/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { DeskReportPage, ReportRequest, ReportResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';

const REPORTS_KEY = ['reports'];
export const REPORT_AFFECTED_KEYS = [REPORTS_KEY, DESK_SUMMARY_KEY];

/** @returns {Mutation<ReportResponse, ReportRequest>} */
export function useReportMessage(messageId) {
  return useApiMutation({
    buildRequest: data => ({
      method: 'POST',
      url: `/chat-messages/${messageId}/reports`,
      data,
    }),
  });
}

/** @returns {PagedQuery<DeskReportPage>} */
export function useDeskReports(status) {
  return usePagedQuery({
    queryKey: [...REPORTS_KEY, status],
    request: { url: '/desk/reports', params: { status } },
  });
}

/** @returns {Mutation<ReportResponse, string>} */
export function useResolveReport() {
  return useApiMutation({
    buildRequest: reportId => ({
      method: 'POST',
      url: `/desk/reports/${reportId}/resolve`,
    }),
    invalidatedKeys: REPORT_AFFECTED_KEYS,
  });
}
