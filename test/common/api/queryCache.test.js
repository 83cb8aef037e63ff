import { MutationObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../../../src/api/client/queryCache';
import { HOME_KEY } from '../../../src/api/dashboards/queryKeys';
import { buildStaffHome } from '../../factories/home';

const FORBIDDEN_ERROR = { status: 403, code: 'permission_required' };

function sendRefusedRequest() {
  return Promise.reject(FORBIDDEN_ERROR);
}

it.each([
  [
    'query',
    queryClient =>
      queryClient.fetchQuery({
        queryKey: ['invoices'],
        queryFn: sendRefusedRequest,
      }),
  ],
  [
    'mutation',
    queryClient =>
      new MutationObserver(queryClient, {
        mutationFn: sendRefusedRequest,
      }).mutate(),
  ],
])('reloads the member after a %s gets a 403', async (_, startRequest) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(HOME_KEY, buildStaffHome());

  await expect(startRequest(queryClient)).rejects.toBe(FORBIDDEN_ERROR);

  await waitFor(() =>
    expect(queryClient.getQueryState(HOME_KEY).isInvalidated).toBe(true),
  );
});
