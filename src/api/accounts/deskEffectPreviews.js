/** @import { Query } from '../client/requestHooks' */
/** @import { ChangePreview } from '../schema' */
import { TRANSIENT_QUERY, useApiQuery } from '../client/requestHooks';
import { EFFECT_PREVIEWS_KEY } from './queryKeys';

const URL_BUILDERS_BY_KIND = {
  invitation: () => '/desk/members/preview',
  memberUpdate: memberId => `/desk/members/${memberId}/preview`,
  companyUpdate: companyId => `/desk/companies/${companyId}/preview`,
  monthlyItem: companyId =>
    `/desk/companies/${companyId}/subscriptions/preview`,
  subscriptionUpdate: subscriptionId =>
    `/desk/subscriptions/${subscriptionId}/preview`,
  subscriptionRemoval: subscriptionId =>
    `/desk/subscriptions/${subscriptionId}/removal/preview`,
};

/**
 * Previews a write. `kind` is a key of URL_BUILDERS_BY_KIND, `id` the argument of that builder, and `data` the write's body.
 * @returns {Query<ChangePreview>}
 */
export function useChangePreview({ kind, id, data }, { enabled }) {
  return useApiQuery({
    queryKey: [...EFFECT_PREVIEWS_KEY, kind, id, data],
    request: { method: 'POST', url: URL_BUILDERS_BY_KIND[kind](id), data },
    enabled,
    ...TRANSIENT_QUERY,
  });
}
