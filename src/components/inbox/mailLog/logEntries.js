import { isRefused } from '../../../api/client/httpClient';
import { formatCount } from '../../../lib/text';
import { MAIL_TYPES } from '../mail/mailLabels';

/**
 * One tap on a recipient.
 * @typedef {object} LogEntry
 * @property {object} attempt Identifies the entry, and holds its Idempotency-Key.
 * @property {number} createdAtMs
 * @property {'sending' | 'logged' | 'failed'} status
 * @property {import('../../../api/schema').MailRecipient} member
 * @property {string} type
 * @property {number} count
 * @property {string} sender
 * @property {object | null} photo
 * @property {object} [notice] The first notice, once logged.
 * @property {Error} [error]
 */

// How long the server recognizes an Idempotency-Key.
const KEY_RETENTION_MS = 24 * 60 * 60_000;

/** The fields of a draft that describe one delivery. The type outlasts them. */
export const BLANK_DETAILS = { count: 1, sender: '', photo: null };

export function hasDetails({ count, sender, photo }) {
  return count > 1 || sender.trim() !== '' || photo !== null;
}

export function countItems(entries) {
  return entries.reduce((sum, entry) => sum + entry.count, 0);
}

export function describeItems({ type, count }) {
  const { noun } = MAIL_TYPES[type];
  return count === 1 ? noun : formatCount(count, noun);
}

export function describeEntry(entry) {
  return `${describeItems(entry)} for ${entry.member.name}`;
}

export function describeFailure({ attempt }) {
  return attempt.mayHaveSucceeded ? 'Not confirmed' : 'Not logged';
}

/** True if a retry of this failed entry could log it twice. */
export function isEntryExpired({ attempt, createdAtMs }, nowMs) {
  return attempt.mayHaveSucceeded && nowMs - createdAtMs >= KEY_RETENTION_MS;
}

export function canRetryEntry(entry, nowMs) {
  return !isRefused(entry.error) && !isEntryExpired(entry, nowMs);
}
