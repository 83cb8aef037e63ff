import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import Building2 from 'lucide-react-native/icons/building-2';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Reply from 'lucide-react-native/icons/reply';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { formatCount, joinDetails, truncateText } from '../../../lib/text';
import { REPORT_REASON_LABELS } from '../../community/reportReasons';
import {
  MAIL_ACTIONS,
  MAIL_TYPES,
  describeStandingAction,
} from '../../inbox/mail/mailLabels';
import DialButton from '../../inbox/phoneMessages/DialButton';
import MarkReplyDoneButton from '../../inbox/phoneMessages/MarkReplyDoneButton';

const MAX_TICKET_TITLE_LENGTH = 60;
const REVIEW_LABELS_BY_REASON = {
  end_date_passed: 'A last day has passed',
  plan_holder_deleted: 'A plan holder deleted their account',
  no_billing_contact: 'No active billing contact',
};

/**
 * For each kind, maps a DeskTodo and its formatted age to
 * `{ icon, tone?, title, subtitle, routeName, params?, action? }`.
 * `action` is a button that acts in place.
 */
export const TODO_DESCRIBERS = {
  certified_mail: describeCertifiedMail,
  reply: describeReply,
  changed_reply: describeReply,
  scan: describeMailRequests,
  forward: describeMailRequests,
  discard: describeMailRequests,
  ticket: describeTicket,
  unread_ticket: describeTicket,
  report: describeReport,
  stalled_payment: describeCardPayment,
  contradicted_payment: describeCardPayment,
  company_review: describeCompanyReview,
};

function describeCertifiedMail({ recordId, name, phone, subject }, age) {
  const dialUrl = buildDialUrl(phone);
  return {
    icon: BadgeAlert,
    tone: 'error',
    title: 'Unread certified letter',
    subtitle: joinDetails(age, name, subject),
    routeName: 'DeskMailNotice',
    params: { noticeId: recordId },
    action: dialUrl && (
      <DialButton
        title="Call"
        aria-label={`Call ${name}`}
        variant="tonal"
        compact
        dialUrl={dialUrl}
      />
    ),
  };
}

function describeReply({ kind, recordId, memberId, name, subject, text }) {
  const isChanged = kind === 'changed_reply';
  return {
    icon: Reply,
    tone: isChanged ? 'warning' : 'info',
    title: `Tell ${subject}`,
    subtitle: `${name}${isChanged ? ' now says' : ''}: “${text}”`,
    routeName: 'DeskPhoneMessages',
    params: { status: 'replied', memberId },
    action: (
      <MarkReplyDoneButton
        title="Done"
        aria-label={`Done: tell ${subject}`}
        variant="tonal"
        messageId={recordId}
        replyText={text}
        isChanged={isChanged}
      />
    ),
  };
}

function describeMailRequests(todo, age) {
  const { icon, label } = MAIL_ACTIONS[todo.kind];
  const noun = MAIL_TYPES[todo.subject]?.noun ?? 'item';
  const link =
    todo.recordCount === 1
      ? { routeName: 'DeskMailNotice', params: { noticeId: todo.recordId } }
      : {
          routeName: 'DeskMailNotices',
          params: { status: 'requested', memberId: todo.memberId },
        };
  return {
    icon,
    tone: 'warning',
    title: `${label} ${formatCount(todo.recordCount, noun)}`,
    subtitle: joinDetails(
      todo.name,
      todo.isStandingRequest
        ? describeStandingAction({ standingMailAction: todo.kind })
        : `${age} ago`,
    ),
    ...link,
  };
}

function describeTicket({ kind, recordId, name, subject, text }, age) {
  const isUnread = kind === 'unread_ticket';
  return {
    icon: LifeBuoy,
    tone: isUnread ? 'primary' : 'neutral',
    title: subject
      ? `Question about ${subject}`
      : truncateText(text.replace(/\s+/g, ' '), MAX_TICKET_TITLE_LENGTH),
    subtitle: joinDetails(isUnread && 'New', name, `${age} ago`),
    routeName: 'DeskTicket',
    params: { ticketId: recordId },
  };
}

function describeReport({ name, subject }) {
  return {
    icon: Flag,
    tone: 'error',
    title: 'Review a reported message',
    subtitle: `From ${name} · ${REPORT_REASON_LABELS[subject]}`,
    routeName: 'DeskReports',
  };
}

function describeCardPayment({ kind, recordId, name, subject }, age) {
  return {
    icon: CreditCard,
    tone: 'warning',
    title:
      kind === 'stalled_payment'
        ? 'Check a card payment'
        : 'Reverse a failed card payment',
    subtitle: joinDetails(name, subject, `${age} ago`),
    routeName: 'DeskInvoice',
    params: { invoiceId: recordId },
  };
}

function describeCompanyReview({ name, subject }) {
  return {
    icon: Building2,
    title: `Review ${name}`,
    subtitle: REVIEW_LABELS_BY_REASON[subject],
    routeName: 'CompanyTodos',
  };
}
