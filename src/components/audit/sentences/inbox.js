import { buildMemberLink, buildRecordLink } from '../recordLinks';

const MAIL_NOUNS = {
  letter: 'a letter',
  package: 'a package',
  certified: 'certified mail',
};
const REQUEST_VERBS = {
  scan: 'scanned',
  forward: 'forwarded',
  discard: 'discarded',
};

export const INBOX_SENTENCES = {
  call_deleted: event => describeCall('deleted a call for', event),
  call_logged: event => describeCall('logged a call for', event),
  call_updated: event => ({
    ...describeCall('corrected a call for', event),
    ...describeReassignment('a call', event),
  }),
  mail_collected: event => describeMail('handed over', event),
  mail_deleted: event => describeMail('deleted', event),
  mail_logged: event => describeMail('logged', event),
  mail_photos_changed: event => describeMail('changed the photos of', event),
  mail_reopened: event => ({
    ...describeMail('put', event),
    suffix: ' back on the waiting list',
  }),
  mail_request_completed: event =>
    describeMail(REQUEST_VERBS[event.newValues.requestedAction], event),
  mail_updated: event => ({
    ...describeMail('corrected', event),
    ...describeReassignment(MAIL_NOUNS[event.newValues.type], event),
  }),
  reply_completed: event => describeCall('handled the call reply of', event),
  reply_reopened: event => describeCall('reopened the call reply of', event),
  tracking_number_changed: event =>
    describeMail('changed the tracking number of', event),
};

function describeReassignment(noun, { previousMemberName }) {
  return previousMemberName
    ? {
        text: `reassigned ${noun} to`,
        details: [`Was for ${previousMemberName}`],
      }
    : null;
}

function describeCall(text, event) {
  return { text, name: event.memberName, link: buildMemberLink(event) };
}

function describeMail(verb, event) {
  return {
    text: `${verb} ${MAIL_NOUNS[event.newValues.type]} for`,
    name: event.memberName,
    link: buildRecordLink(event, {
      routeName: 'DeskMailNotice',
      params: { noticeId: event.recordId },
    }),
  };
}
