import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useDraft } from '../../src/api/chatOutbox';
import { createQueryClient } from '../../src/api/queryCache';

it.each([
  ['member-2', 'Coffee?'],
  ['member-3', ''],
])(
  'after leaving a draft for member-2, opens %s with "%s"',
  (partnerId, expectedText) => {
    const queryClient = createQueryClient();
    const wrapper = props => (
      <QueryClientProvider client={queryClient} {...props} />
    );
    const firstVisit = renderHook(() => useDraft('member-2'), { wrapper });
    const [, setDraft] = firstVisit.result.current;
    act(() => setDraft('Coffee?'));
    firstVisit.unmount();

    const [draft] = renderHook(() => useDraft(partnerId), { wrapper }).result
      .current;

    expect(draft).toBe(expectedText);
  },
);
