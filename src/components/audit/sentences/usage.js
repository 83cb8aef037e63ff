import { formatQuantityWithUnit } from '../../usage/services';
import { listAllowanceChanges } from '../auditFields';
import { buildCompanyLink, buildMemberLink } from '../recordLinks';

export const USAGE_SENTENCES = {
  monthly_item_created: (event, format) =>
    describePricedItem('added the monthly item', event, format),
  pending_item_created: (event, format) =>
    describePricedItem('added the charge', event, format),
  pending_item_deleted: (event, format) =>
    describePricedItem('deleted the charge', event, format),
  pending_item_updated: event => describeItem('changed the charge', event),
  plan_created: (event, format) => ({
    ...describePlan('added the', event),
    details: [`${format.money(event.newValues.monthlyFee)} a month`],
  }),
  plan_updated: (event, format) => ({
    ...describePlan(getPlanEditText(event), event),
    details: listAllowanceChanges(event, format),
  }),
  subscription_removed: (event, format) =>
    describePricedItem('removed', event, format),
  subscription_updated: event => describeItem('changed the dates of', event),
  usage_deleted: event => describeUsage('deleted', 'of', event),
  usage_recorded: event => describeUsage('recorded', 'for', event),
};

function describeItem(verb, event) {
  return {
    text: `${verb} “${event.newValues.description}” for`,
    name: event.companyName,
    link: buildCompanyLink(event),
  };
}

function describePricedItem(verb, event, format) {
  const { quantity, unitPrice } = event.newValues;
  return {
    ...describeItem(verb, event),
    details: [`${Number(quantity)} × ${format.money(unitPrice)}`],
  };
}

function describePlan(text, { newValues, recordId }) {
  return {
    text,
    name: newValues.name,
    suffix: ' plan',
    link: {
      routeName: 'PlanEditor',
      params: { planId: recordId },
      permission: 'billing',
    },
  };
}

function getPlanEditText({ oldValues, newValues }) {
  if (!('archived' in oldValues)) return 'changed the';
  return newValues.archived ? 'archived the' : 'restored the';
}

function describeUsage(verb, preposition, event) {
  const { serviceCode, quantity } = event.newValues;
  const usage = formatQuantityWithUnit({
    serviceCode,
    quantity: Number(quantity),
  });
  return {
    text: `${verb} ${usage} ${preposition}`,
    name: event.memberName,
    link: buildMemberLink(event),
  };
}
