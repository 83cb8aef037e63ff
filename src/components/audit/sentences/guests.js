import { buildMemberLink } from '../recordLinks';

export const GUEST_SENTENCES = {
  check_in_undone: event =>
    describeGuest('undid the check-in of a guest of', event),
  guest_checked_in: event => describeGuest('checked in a guest of', event),
};

function describeGuest(text, event) {
  return { text, name: event.memberName, link: buildMemberLink(event) };
}
