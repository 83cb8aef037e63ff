import { screen, waitFor } from '@testing-library/react-native';
import PendingItemEditorScreen from '../../../src/screens/accounts/desk/PendingItemEditorScreen';
import { buildPendingItem } from '../../factories/companies';
import { mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import {
  chooseMenuAction,
  fillFields,
  pressButton,
} from '../../support/userActions';

const CREATE_ROUTE = 'POST /desk/companies/{companyId}/pending-items';
const ITEM_PATH = '/desk/pending-items/{pendingItemId}';

function renderForm(params) {
  mockCompany();
  return renderLoadedDeskScreen(PendingItemEditorScreen, {
    params: { companyId: 'company-1', ...params },
  });
}

it('adds a discount', async () => {
  const requests = mockResponse(CREATE_ROUTE, buildPendingItem());
  await renderForm();
  fillFields({ Description: 'Goodwill', 'Unit price': '-12,50' });

  await pressButton('Add to next invoice');

  await screen.findByText('Goodwill added');
  expect(requests[0].body).toEqual({
    description: 'Goodwill',
    quantity: '1',
    unitPrice: '-12.50',
  });
});

it('starts from a suggestion and sends its key', async () => {
  const suggestion = {
    suggestionKey: 'key-1',
    description: 'Postage',
    quantity: 2,
    unitPrice: null,
  };
  const requests = mockResponse(CREATE_ROUTE, buildPendingItem());
  await renderForm(suggestion);
  fillFields({ 'Unit price': '4.20' });

  await pressButton('Add to next invoice');

  await screen.findByText('Postage added');
  expect(requests[0].body).toEqual({
    ...suggestion,
    quantity: '2',
    unitPrice: '4.20',
  });
});

it('sends an edit with its version', async () => {
  const requests = mockResponse(`PUT ${ITEM_PATH}`, buildPendingItem());
  await renderForm({ itemId: 'item-1' });
  fillFields({ Quantity: '3' });

  await pressButton('Save charge');

  await screen.findByText('Postage saved');
  expect(requests[0].body).toEqual({
    description: 'Postage',
    quantity: '3',
    unitPrice: '4.20',
    version: 1,
  });
});

it('deletes an item once confirmed', async () => {
  const requests = mockResponse(`DELETE ${ITEM_PATH}`);
  const { isScreenOpen } = await renderForm({ itemId: 'item-1' });
  await chooseMenuAction('Delete charge');

  await pressButton('Delete for good');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests).toMatchObject([{ params: { pendingItemId: 'item-1' } }]);
});

it('has no form for an item that is no longer pending', async () => {
  await renderForm({ itemId: 'item-9' });

  expect(screen.getByText('Nothing here now')).toBeOnTheScreen();
});
