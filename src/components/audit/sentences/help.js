import { buildRecordLink } from '../recordLinks';

export const HELP_SENTENCES = {
  announcement_created: event => describeAnnouncement('announced', event),
  announcement_ended: event =>
    describeAnnouncement('ended the announcement', event),
  ticket_answered: event => describeTicket('answered', event),
  ticket_reopened: event => describeTicket('reopened', event),
  ticket_resolved: event => describeTicket('resolved', event),
};

function describeAnnouncement(text, { newValues }) {
  return {
    text,
    name: newValues.title,
    link: { routeName: 'DeskAnnouncements' },
  };
}

function describeTicket(verb, event) {
  const { invoiceNumber, memberName, recordId: ticketId } = event;
  const topic = invoiceNumber
    ? `question about ${invoiceNumber}`
    : 'help request';
  return {
    text: `${verb} a ${topic} from`,
    name: memberName,
    link: buildRecordLink(event, {
      routeName: 'DeskTicket',
      params: { ticketId },
    }),
  };
}
