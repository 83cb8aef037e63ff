import Trash from 'lucide-react-native/icons/trash';
import {
  useRemoveSubscription,
  useSubscription,
  useUpdateSubscription,
} from '../../../api/accounts/deskCharges';
import { formatSubscriptionName } from '../../../components/accounts/charges/chargeLabels';
import EffectConfirmation from '../../../components/accounts/charges/EffectConfirmation';
import EffectPreview from '../../../components/accounts/charges/EffectPreview';
import SubscriptionDateFields, {
  subscriptionDatesSchema,
} from '../../../components/accounts/charges/SubscriptionDateFields';
import SubscriptionRow from '../../../components/accounts/charges/SubscriptionRow';
import { useChangePrice } from '../../../components/accounts/charges/useChangePrice';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import ScreenMenu from '../../../components/layout/ScreenMenu';
import Callout from '../../../components/ui/Callout';
import RowGroup from '../../../components/ui/RowGroup';
import { useApiForm } from '../../../hooks/useApiForm';
import { useValidValues } from '../../../hooks/useValidValues';
import { formatDate } from '../../../lib/dates';

export default function EditSubscriptionScreen({ route }) {
  const { companyId, subscriptionId } = route.params;
  return (
    <QueryScreen query={useSubscription(companyId, subscriptionId)}>
      {subscription => <SubscriptionForm subscription={subscription} />}
    </QueryScreen>
  );
}

function SubscriptionForm({ subscription }) {
  const { id, startDate, endDate, effectiveEndDate, version } = subscription;
  const updateSubscription = useUpdateSubscription(id);
  const form = useApiForm({
    schema: subscriptionDatesSchema,
    defaultValues: { startDate, endDate },
    version,
    onSubmit: saveDates,
  });
  const price = useChangePrice(form, {
    kind: 'subscriptionUpdate',
    id,
    data: useValidValues(form, subscriptionDatesSchema),
  });

  async function saveDates(values) {
    await updateSubscription.mutateAsync(values);
    return 'Dates saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save dates" price={price}>
      <RowGroup>
        <SubscriptionRow subscription={subscription} />
      </RowGroup>
      {effectiveEndDate !== endDate && (
        <Callout
          tone="info"
          message={`It isn't charged after ${formatDate(effectiveEndDate, 'MMM d, yyyy')}, because of a last day or a deactivation.`}
        />
      )}
      <SubscriptionDateFields />
      <EffectPreview price={price} />
      <SubscriptionMenu
        subscription={subscription}
        disabled={form.isPending}
        onRemoved={() => form.closeScreen()}
      />
    </FormScreen>
  );
}

function SubscriptionMenu({ subscription, disabled, onRemoved }) {
  const name = formatSubscriptionName(subscription);
  const confirmation = {
    message:
      'Everything invoiced for it is credited, as if it had never started. To stop it from now on, set an end date instead.',
    change: { kind: 'subscriptionRemoval', id: subscription.id },
    mutation: useRemoveSubscription(subscription.id),
    confirmTitle: 'Remove for good',
    confirmVariant: 'danger',
    successMessage: `${name} removed`,
    onSuccess: onRemoved,
  };
  const removeAction = {
    title: subscription.memberId ? 'Remove plan' : 'Remove item',
    icon: Trash,
    tone: 'error',
    disabled,
    step: {
      title: `Remove ${name}?`,
      renderContent: closeSheet => (
        <EffectConfirmation {...confirmation} onClose={closeSheet} />
      ),
    },
  };
  return <ScreenMenu title={name} actions={[removeAction]} />;
}
