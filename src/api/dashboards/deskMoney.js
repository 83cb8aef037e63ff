/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { BilledEntryPage, BookedTimePage, DebtorPage, MoneyEntryPage, MoneyOverview, MonthBreakdown } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery, usePagedQuery } from '../client/requestHooks';
import { DESK_MONEY_KEY, DESK_MONTH_KEY } from './queryKeys';

/** @returns {Query<MoneyOverview>} */
export function useMoneyOverview(lastMonth) {
  return useApiQuery({
    ...buildOptions(DESK_MONEY_KEY, '/desk/money', { lastMonth }),
    placeholderData: keepPreviousData,
  });
}

/** @returns {Query<MonthBreakdown>} */
export function useMonthBreakdown(month) {
  return useApiQuery(
    buildOptions(DESK_MONTH_KEY, '/desk/money/breakdown', { month }),
  );
}

/** @returns {PagedQuery<DebtorPage>} */
export function useDebtors(age) {
  return usePagedQuery(
    buildOptions(DESK_MONEY_KEY, '/desk/money/debtors', { age }),
  );
}

/** @returns {PagedQuery<BilledEntryPage>} */
export function useBilledEntries(figure, month) {
  return usePagedQuery(
    buildOptions(DESK_MONEY_KEY, '/desk/money/billed-entries', {
      figure,
      month,
    }),
  );
}

/** @returns {PagedQuery<MoneyEntryPage>} */
export function useMoneyEntries(figure, month) {
  return usePagedQuery(
    buildOptions(DESK_MONEY_KEY, '/desk/money/entries', { figure, month }),
  );
}

/** @returns {PagedQuery<BookedTimePage>} */
export function useBookedTimes(roomId, month) {
  return usePagedQuery(
    buildOptions(DESK_MONTH_KEY, '/desk/money/booked-times', { roomId, month }),
  );
}

function buildOptions(parentKey, url, params) {
  return { queryKey: [...parentKey, url, params], request: { url, params } };
}
