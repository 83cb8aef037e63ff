import { useHasPermission } from '../../../hooks/usePermissions';

/**
 * What the signed-in staff member may change about `member`. `canEdit` covers the name, the phone
 * number and the invitation; `canManage` covers everything else except the role and permissions.
 */
export function useAccountRights(member) {
  const isAdmin = useHasPermission('admin');
  const hasBilling = useHasPermission('billing');
  const canEdit = isAdmin || member.role !== 'staff';
  return { canEdit, canManage: canEdit && hasBilling };
}
