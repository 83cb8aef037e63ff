import { screen } from '@testing-library/react-native';
import HistorySection from '../../../src/components/audit/HistorySection';
import { buildAuditEvent } from '../../factories/audit';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const record = { invoiceId: 'invoice-1' };

function renderHistory(eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) =>
    buildAuditEvent({ id: `event-${index}` }),
  );
  mockResponse(
    'GET /desk/invoices/{invoiceId}/audit-events',
    buildPage(events),
  );
  return renderDeskScreen(() => <HistorySection record={record} />);
}

it('does not open the record on which it is shown', async () => {
  renderHistory(1);

  expect(
    await screen.findByText('Today, 09:32 · Wrong period'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /voided/ }),
  ).not.toBeOnTheScreen();
});

it('opens the whole of a long history', async () => {
  const { navigations } = renderHistory(4);

  await pressButton('See all history');

  expect(navigations).toEqual([{ name: 'History', params: record }]);
});
