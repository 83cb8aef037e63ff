import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCenter } from '../../../api/dashboards/home';
import { usePlan, useSavePlan } from '../../../api/usage/deskPlans';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import Callout from '../../../components/ui/Callout';
import Column from '../../../components/ui/Column';
import SectionLabel from '../../../components/ui/SectionLabel';
import SwitchField from '../../../components/ui/SwitchField';
import TextField from '../../../components/ui/TextField';
import AllowanceFields from '../../../components/usage/AllowanceFields';
import { SERVICES } from '../../../components/usage/services';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { formatMonthName } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import {
  MAX_QUANTITY,
  amountSchema,
  buildRequiredText,
  decimalSchema,
} from '../../../lib/validation';

const SERVICE_CODES = Object.keys(SERVICES);
const EMPTY_PLAN = {
  name: '',
  monthlyFee: '',
  archived: false,
  allowances: SERVICE_CODES.map(serviceCode => ({
    serviceCode,
    included: '',
    unitPrice: '',
  })),
};

function rejectNegative(numberSchema) {
  return numberSchema.refine(text => Number(text) >= 0, "Can't be negative");
}

function defaultToZero(numberSchema) {
  return z.preprocess(text => text.trim() || '0', numberSchema);
}

const priceSchema = rejectNegative(amountSchema);
const includedSchema = rejectNegative(decimalSchema).refine(
  text => Number(text) <= MAX_QUANTITY,
  'Must be under 100,000',
);

const allowanceSchema = z
  .object({
    serviceCode: z.string(),
    included: defaultToZero(includedSchema),
    unitPrice: defaultToZero(priceSchema),
  })
  .refine(
    ({ serviceCode, included }) =>
      serviceCode === 'room_hours' || Number.isInteger(Number(included)),
    {
      path: ['included'],
      message: 'Enter a whole number',
    },
  );

const schema = z.object({
  name: buildRequiredText('Name the plan'),
  monthlyFee: priceSchema,
  archived: z.boolean(),
  allowances: z.array(allowanceSchema),
});

function buildFormValues({ name, monthlyFee, archived, allowances }) {
  return {
    name,
    monthlyFee,
    archived,
    allowances: allowances.map(allowance => ({
      ...allowance,
      included: String(allowance.included),
    })),
  };
}

function describeAffectedMembers({ memberCount }, today) {
  const monthName = formatMonthName(today);
  return {
    title:
      memberCount > 0
        ? `${formatCount(memberCount, 'member is', 'members are')} on this plan`
        : 'No active member is on this plan',
    message: `Changes apply from ${monthName} 1. A company that is already invoiced for ${monthName} or later gets them after its last invoiced month.`,
  };
}

function describeArchived(isArchived) {
  return isArchived
    ? 'No longer offered. Members who have it keep it.'
    : 'Offered when you invite someone or change a plan';
}

/** Edits the plan with `planId`, or creates one if there is no id. */
export default function PlanEditorScreen({ route }) {
  const planId = route.params?.planId;
  const planQuery = usePlan(planId);
  if (!planId) return <PlanForm />;
  return (
    <QueryScreen query={planQuery}>
      {plan => <PlanForm plan={plan} />}
    </QueryScreen>
  );
}

function PlanForm({ plan }) {
  const { currency } = useCenter();
  const today = useToday();
  const savePlan = useSavePlan(plan?.id);
  const form = useApiForm({
    schema,
    defaultValues: buildFormValues(plan ?? EMPTY_PLAN),
    version: plan?.version,
    onSubmit: submitPlan,
  });
  const feeText = useWatch({ control: form.control, name: 'monthlyFee' });
  const newFee = schema.shape.monthlyFee.safeParse(feeText).data;
  const isRepriced =
    plan?.memberCount > 0 &&
    newFee &&
    Number(newFee) !== Number(plan.monthlyFee);
  const confirmation = isRepriced && {
    title: `Charge ${formatCount(plan.memberCount, 'member')} ${formatMoney(newFee, currency)} a month?`,
    message: `The fee is ${formatMoney(plan.monthlyFee, currency)} now. ${describeAffectedMembers(plan, today).message}`,
    confirmTitle: 'Change the fee',
  };
  useScreenTitle(plan && 'Edit plan');

  async function submitPlan(values) {
    await savePlan.mutateAsync(values);
    return `${values.name} saved`;
  }

  return (
    <FormScreen form={form} submitTitle="Save plan" confirmation={confirmation}>
      {plan && (
        <Callout tone="info" {...describeAffectedMembers(plan, today)} />
      )}
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        nextField="monthlyFee"
      />
      <TextField
        name="monthlyFee"
        label="Monthly fee"
        hint={`Prices are in ${currency}, before tax.`}
        inputMode="decimal"
        nextField="allowances.0.included"
      />
      <Column gap="md">
        <SectionLabel title="Each month" />
        {SERVICE_CODES.map((serviceCode, index) => (
          <AllowanceFields
            key={serviceCode}
            serviceCode={serviceCode}
            index={index}
          />
        ))}
      </Column>
      {plan && (
        <SwitchField
          name="archived"
          label="Archived"
          describeValue={describeArchived}
        />
      )}
    </FormScreen>
  );
}
