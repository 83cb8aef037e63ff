import { z } from 'zod/v3';
import { useRecordMovement } from '../../../api/billing/deskMovements';
import { useCenter } from '../../../api/dashboards/home';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import CompanyRow from '../../../components/accounts/companies/CompanyRow';
import { getDuplicateConfirmation } from '../../../components/billing/duplicateConfirmation';
import MovementFields, {
  MANUAL_METHODS,
} from '../../../components/billing/movements/MovementFields';
import {
  describeDebt,
  getDefaultAmount,
} from '../../../components/billing/movements/movementLabels';
import FormScreen from '../../../components/layout/FormScreen';
import AmountField from '../../../components/ui/AmountField';
import Footnote from '../../../components/ui/Footnote';
import RowGroup from '../../../components/ui/RowGroup';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { useValidValues } from '../../../hooks/useValidValues';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import {
  buildOptionalText,
  positiveDecimalSchema,
} from '../../../lib/validation';

const baseSchema = z.object({ amount: positiveDecimalSchema });
const transferSchema = baseSchema.extend({
  method: z.string(),
  reference: buildOptionalText(),
});

// `figureName` is the company's figure that the movement changes. `fields` are MovementFields' props.
const FORMS_BY_KIND = {
  deposit: {
    title: 'Hold a deposit',
    amountLabel: 'Deposit received',
    verb: 'Hold',
    outcome: 'held as a deposit',
    figureName: 'deposit',
    schema: transferSchema.extend({ receivedOn: z.string() }),
    fields: { methods: MANUAL_METHODS, dateName: 'receivedOn' },
    note: "A deposit isn't a sale and has no tax. It pays no invoice until you release it.",
  },
  deposit_release: {
    title: 'Release deposit',
    amountLabel: 'Amount to release',
    verb: 'Release',
    outcome: 'released as credit',
    figureName: 'deposit',
    schema: baseSchema,
    note: 'It becomes credit, which pays open invoices at once. You can then refund what is left.',
  },
  refund: {
    title: 'Refund credit',
    amountLabel: 'Amount paid back',
    verb: 'Record',
    outcome: 'recorded as refunded',
    figureName: 'credit',
    schema: transferSchema.extend({ paidOn: z.string() }),
    fields: { methods: [...MANUAL_METHODS, 'card'], dateName: 'paidOn' },
    note: 'This sends no money. Pay it back first, then record it here.',
  },
};

/** Records a deposit, its release or a refund, by the route's `kind`. */
export default function RecordMovementScreen({ route }) {
  const { companyId, kind } = route.params;
  useScreenTitle(FORMS_BY_KIND[kind].title);
  return (
    <CompanyLoader companyId={companyId}>
      {company => <MovementForm company={company} kind={kind} />}
    </CompanyLoader>
  );
}

function MovementForm({ company, kind }) {
  const {
    title,
    amountLabel,
    verb,
    outcome,
    figureName,
    schema,
    fields,
    note,
  } = FORMS_BY_KIND[kind];
  const today = useToday();
  const { currency } = useCenter();
  const recordMovement = useRecordMovement(company.id, kind);
  const form = useApiForm({
    schema,
    defaultValues: {
      amount: kind === 'deposit' ? '' : getDefaultAmount(company[figureName]),
      method: 'transfer',
      receivedOn: today,
      paidOn: today,
      reference: '',
    },
    onSubmit: saveMovement,
  });
  const amount = useValidValues(form, baseSchema)?.amount;
  const confirmation = getDuplicateConfirmation(recordMovement, { amount });

  async function saveMovement(values) {
    const movement = await recordMovement.mutateAsync({
      ...values,
      refuseDuplicate: !confirmation,
    });
    return `${formatMoney(movement.amount, movement.currency)} ${outcome}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle={amount ? `${verb} ${formatMoney(amount, currency)}` : title}
      confirmation={confirmation}
    >
      <RowGroup>
        <CompanyRow
          company={company}
          subtitle={joinDetails(
            `${formatMoney(company[figureName], currency)} ${figureName}`,
            describeDebt(company.balance, currency),
          )}
        />
      </RowGroup>
      <AmountField name="amount" label={amountLabel} currency={currency} />
      {fields && <MovementFields {...fields} />}
      <Footnote>{note}</Footnote>
    </FormScreen>
  );
}
