import { listChanges } from './auditFields';
import { ACCOUNT_SENTENCES } from './sentences/accounts';
import { BILLING_SENTENCES } from './sentences/billing';
import { BOOKING_SENTENCES } from './sentences/bookings';
import { COMMUNITY_SENTENCES } from './sentences/community';
import { GUEST_SENTENCES } from './sentences/guests';
import { HELP_SENTENCES } from './sentences/help';
import { INBOX_SENTENCES } from './sentences/inbox';
import { USAGE_SENTENCES } from './sentences/usage';

/**
 * What follows the actor's name: `text`, a space, the highlighted `name`, then `suffix`.
 * @typedef {object} Sentence
 * @property {string} text
 * @property {string} [name] The record's name.
 * @property {string} [suffix] Starts with its own space or punctuation.
 * @property {string[]} [details] Such as a reason. They follow the time, before the changed fields.
 * @property {string} [statedField] A changed field that the sentence states, so the details omit it.
 * @property {{ routeName: string, params?: object, permission?: string } | null} [link]
 */

/** Each area maps its actions to `(event, format) => Sentence`. `format` has `money` and `date`. */
export const SENTENCES_BY_ACTION = {
  ...ACCOUNT_SENTENCES,
  ...BILLING_SENTENCES,
  ...BOOKING_SENTENCES,
  ...COMMUNITY_SENTENCES,
  ...GUEST_SENTENCES,
  ...HELP_SENTENCES,
  ...INBOX_SENTENCES,
  ...USAGE_SENTENCES,
};

/**
 * @param {import('../../api/schema').AuditEventResponse} event
 * @returns {Sentence} With the changed fields appended to `details`.
 */
export function describeEvent(event, format) {
  const buildSentence =
    SENTENCES_BY_ACTION[event.action] ?? describeUnknownAction;
  const sentence = buildSentence(event, format);
  const changes = listChanges(event, format, sentence.statedField);
  return { ...sentence, details: [...(sentence.details ?? []), ...changes] };
}

// A newer server can have actions that this build lacks.
function describeUnknownAction({ invoiceNumber, memberName, companyName }) {
  const name = invoiceNumber ?? memberName ?? companyName;
  return name ? { text: 'made a change for', name } : { text: 'made a change' };
}
