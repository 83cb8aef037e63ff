import { useState } from 'react';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import { formatCount } from '../../../lib/text';
import Button from '../../ui/Button';
import MutationDialog from '../../ui/MutationDialog';

function describeAction({ active, futureBookingCount }) {
  if (!active) {
    return {
      title: 'Reactivate',
      variant: 'tonal',
      message:
        'They can sign in again, and monthly billing includes them if they have a plan.',
      active: true,
    };
  }
  const cancellation =
    futureBookingCount > 0
      ? ` This cancels ${formatCount(futureBookingCount, 'upcoming booking')}.`
      : '';
  return {
    title: 'Deactivate',
    variant: 'danger',
    message: `They are signed out, and their plan fee stops.${cancellation} Their invoices stay.`,
    active: false,
  };
}

export default function ActivationButton({ overview }) {
  // Captured when the dialog opens, so a refetch cannot reverse what is being confirmed.
  const [pendingAction, setPendingAction] = useState(null);
  const action = describeAction(overview);
  return (
    <>
      <Button
        title={`${action.title} account`}
        variant={action.variant}
        requiresConnection
        onPress={() => setPendingAction(action)}
      />
      {pendingAction && (
        <ActivationDialog
          member={overview}
          action={pendingAction}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

function ActivationDialog({ member, action, onClose }) {
  const updateMember = useUpdateMember(member.id);
  const { title, variant, message, active } = action;

  return (
    <MutationDialog
      title={`${title} ${member.name}?`}
      message={message}
      mutation={updateMember}
      variables={{ active }}
      confirmTitle={title}
      confirmVariant={variant}
      successMessage={`${member.name} is ${active ? 'active' : 'deactivated'}`}
      closeTitle="Not now"
      onClose={onClose}
    />
  );
}
