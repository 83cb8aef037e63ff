import { buildCallInstructions } from './inbox';

export function buildKnownCaller(overrides) {
  return {
    name: 'Marcus Webb',
    number: '+1 202 555 0147',
    callCount: 3,
    lastCalledAt: '2027-02-09T10:00:00-05:00',
    ...overrides,
  };
}

export function buildCallContext(overrides) {
  return {
    greeting: null,
    instructions: buildCallInstructions(),
    phone: null,
    location: null,
    colleagues: [],
    callers: [],
    ...overrides,
  };
}
