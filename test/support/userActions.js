import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { TAP_GUARD_MS } from '../../src/stores/tapGuardStore';
import { buildDeskMember, buildMemberPage } from '../factories/accounts';
import { mockResponse } from './mockApi';

/** Presses a control, then advances the timers past TAP_GUARD_MS. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_MS));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Chooses an action from the screen's menu, or from that of the row titled `rowTitle`. */
export async function chooseMenuAction(name, rowTitle) {
  await pressButton(rowTitle ? `More actions for ${rowTitle}` : 'More actions');
  await pressButton(name);
}

export function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

/** Picks a member in a Desk form's member field, and returns that member. */
export async function chooseMember(label = 'Member') {
  const member = buildDeskMember();
  mockResponse('GET /desk/members', buildMemberPage([member]));
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(member.name);
  return member;
}

/** Picks a day of February 2027 in the date field with `label`. */
export async function chooseDate(label, dayOfMonth) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(new RegExp(` ${dayOfMonth} February 2027`));
}
