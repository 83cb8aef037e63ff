import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { TAP_GUARD_MS } from '../../src/stores/tapGuardStore';
import { buildDeskMember } from '../factories/accounts';
import { buildPage } from '../factories/page';
import { mockResponse } from './mockApi';

/** Presses a control, then advances the timers past TAP_GUARD_MS. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_MS));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

/** Picks a member in a Desk form's member field, and returns that member. */
export async function chooseMember(label = 'Member') {
  const member = buildDeskMember();
  mockResponse('GET /desk/members', buildPage([member]));
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(member.name);
  return member;
}

/** Picks a day of February 2027 in the date field with `label`. */
export async function chooseDate(label, dayOfMonth) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(new RegExp(` ${dayOfMonth} February 2027`));
}
