import { formatCount } from '../../../lib/text';
import { getStaffLevel } from '../../accounts/staff/staffLevels';
import { buildCompanyLink, buildMemberLink } from '../recordLinks';

const CENTER_LINK = { routeName: 'CenterSettings', permission: 'admin' };

export const ACCOUNT_SENTENCES = {
  center_logo_changed: () => describeCenter("changed the center's", 'logo'),
  center_logo_removed: () => describeCenter("removed the center's", 'logo'),
  center_updated: () => describeCenter('changed the', 'center settings'),
  company_reviewed: event => describeCompany(event, { text: 'reviewed' }),
  company_updated: (event, format) =>
    describeCompany(event, describeCompanyEdit(event, format)),
  invitation_resent: event =>
    describeMember(event, { text: 'invited', suffix: ' again' }),
  member_invited: event => describeMember(event, describeInvitation(event)),
  member_signed_out: event =>
    describeMember(event, { text: 'signed', suffix: ' out on every phone' }),
  member_updated: (event, format) =>
    describeMember(event, describeMemberEdit(event, format)),
  members_imported: ({ newValues }, format) => ({
    text: 'imported',
    name: formatCount(newValues.newMemberCount, 'member'),
    details: [
      newValues.openingBalanceCount > 0 &&
        `Opening balances ${format.money(newValues.openingBalanceTotal)}`,
    ],
  }),
  sign_in_unlocked: event =>
    describeMember(event, { text: 'unlocked sign-in for' }),
};

function describeCenter(text, name) {
  return { text, name, link: CENTER_LINK };
}

function describeCompany(event, sentence) {
  return {
    name: event.companyName,
    link: buildCompanyLink(event),
    ...sentence,
  };
}

function describeMember(event, sentence) {
  return { name: event.memberName, link: buildMemberLink(event), ...sentence };
}

function describeInvitation({ companyName, newValues }) {
  return newValues.role === 'staff'
    ? { text: 'invited', suffix: ` as ${getStaffLevel(newValues).noun}` }
    : { text: 'invited', details: [companyName, newValues.planName] };
}

function describeCompanyEdit({ oldValues, newValues }, format) {
  if ('endDate' in oldValues) return describeEndDate(newValues, format);
  return { text: 'name' in oldValues ? 'renamed' : 'edited' };
}

/** States the most consequential change. */
function describeMemberEdit(event, format) {
  const { oldValues, newValues, companyName, previousCompanyName } = event;
  if ('role' in oldValues || 'permissions' in oldValues)
    return describeRightsChange(oldValues, newValues);
  if ('active' in oldValues)
    return { text: newValues.active ? 'reactivated' : 'deactivated' };
  if (previousCompanyName)
    return {
      text: 'moved',
      suffix: ` from ${previousCompanyName} to ${companyName}`,
    };
  if ('endDate' in oldValues) return describeEndDate(newValues, format);
  if ('planName' in oldValues || 'planStartDate' in oldValues)
    return describePlanChange(oldValues, newValues, format);
  if ('isBillingContact' in oldValues) return describeContactChange(newValues);
  return { text: 'edited' };
}

function describeRightsChange(oldValues, newValues) {
  const oldMember = { ...newValues, ...oldValues };
  const details = [
    oldMember.role === 'staff' && `Was ${getStaffLevel(oldMember).noun}`,
  ];
  return newValues.role === 'staff'
    ? { text: 'made', suffix: ` ${getStaffLevel(newValues).noun}`, details }
    : { text: 'removed', suffix: ' from the staff', details };
}

function describeEndDate({ endDate }, format) {
  const sentence = endDate
    ? { text: 'set', suffix: ` to leave on ${format.date(endDate)}` }
    : { text: 'removed the last day of' };
  return { ...sentence, statedField: 'endDate' };
}

function describePlanChange(oldValues, { planName, planStartDate }, format) {
  return {
    text: 'put',
    suffix: ` on the ${planName} plan`,
    statedField: 'planName',
    details: [
      planStartDate && `From ${format.date(planStartDate)}`,
      oldValues.planName && `Was ${oldValues.planName}`,
    ],
  };
}

function describeContactChange({ isBillingContact }) {
  const sentence = isBillingContact
    ? { text: 'made', suffix: ' a billing contact' }
    : { text: 'removed', suffix: ' as a billing contact' };
  return { ...sentence, statedField: 'isBillingContact' };
}
