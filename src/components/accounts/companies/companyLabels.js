import { countDaysBetween, formatDate } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';

export function formatOffice({ officeNumber }) {
  return officeNumber && `Office ${officeNumber}`;
}

export function formatMemberCount({ memberCount }) {
  return memberCount > 0
    ? formatCount(memberCount, 'person', 'people')
    : 'Nobody active';
}

/** Distinguishes companies in a list, where names need not be unique. */
export function describeCompany(company) {
  const { name, memberCount, contactName, contactPlanName } = company;
  if (memberCount !== 1)
    return joinDetails(formatMemberCount(company), formatOffice(company));
  return joinDetails(
    contactName !== name && contactName,
    formatOffice(company) ?? contactPlanName ?? 'No plan',
  );
}

export function describeDueDate({ nextDueDate }, today) {
  if (!nextDueDate) return 'Nothing due';
  const lateDayCount = countDaysBetween(nextDueDate, today);
  return lateDayCount > 0
    ? `${formatCount(lateDayCount, 'day')} late`
    : `Due ${formatDate(nextDueDate)}`;
}
