import { useCurrentMember } from '../api/dashboards/home';

/** @param {import('../api/schema').Permission} permission */
export function useHasPermission(permission) {
  return useCurrentMember().permissions.includes(permission);
}

/** Omits each of `items` whose `permission` the signed-in member lacks. */
export function usePermittedItems(items) {
  return filterPermittedItems(items, useCurrentMember());
}

export function filterPermittedItems(items, member) {
  return items.filter(item => isPermitted(item, member));
}

export function isPermitted({ permission }, member) {
  return !permission || member.permissions.includes(permission);
}
