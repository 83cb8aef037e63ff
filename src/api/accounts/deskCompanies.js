/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { CompanyPage, CompanyResponse, CompanyTodoPage, CompanyUpdate } from '../schema' */
import {
  buildSearchOptions,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { COMPANIES_KEY } from './queryKeys';

export function buildCompanyQuery(companyId) {
  return {
    queryKey: [...COMPANIES_KEY, companyId],
    request: { url: `/desk/companies/${companyId}` },
  };
}

/**
 * @param {string} searchText
 * @param {'active' | 'overdue' | 'leaving' | 'former' | 'all'} group
 * @returns {PagedQuery<CompanyPage>}
 */
export function useCompanies(searchText, group) {
  return usePagedQuery({
    queryKey: [...COMPANIES_KEY, group, searchText],
    request: { url: '/desk/companies', params: { group, query: searchText } },
    ...buildSearchOptions(searchText),
  });
}

/**
 * Disabled without a `companyId`.
 * @returns {Query<CompanyResponse>}
 */
export function useCompany(companyId) {
  return useApiQuery({
    ...buildCompanyQuery(companyId),
    enabled: Boolean(companyId),
  });
}

/** @returns {Mutation<CompanyResponse, CompanyUpdate>} */
export function useUpdateCompany(companyId) {
  return useApiMutation('company:changed', data => ({
    method: 'PATCH',
    url: `/desk/companies/${companyId}`,
    data,
  }));
}

/** @returns {PagedQuery<CompanyTodoPage>} */
export function useCompanyTodos() {
  return usePagedQuery({
    queryKey: [...COMPANIES_KEY, 'todos'],
    request: { url: '/desk/company-todos' },
  });
}

/** @returns {Mutation<void, string>} */
export function useCompleteCompanyTodos() {
  return useApiMutation('company:changed', companyId => ({
    method: 'DELETE',
    url: `/desk/companies/${companyId}/todos`,
  }));
}
