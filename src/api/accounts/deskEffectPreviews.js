/** @import { Query } from '../client/requestHooks' */
/** @import { ChangePreview } from '../schema' */
import { usePreviewQuery } from '../client/usePreviewQuery';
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
export function useChangePreview({ kind, id, data }, options) {
  const url = URL_BUILDERS_BY_KIND[kind](id);
  return usePreviewQuery(EFFECT_PREVIEWS_KEY, url, data, options);
}
