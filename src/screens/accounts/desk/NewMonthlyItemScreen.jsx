import { useCreateMonthlyItem } from '../../../api/accounts/deskCharges';
import EffectPreview from '../../../components/accounts/charges/EffectPreview';
import ItemFields from '../../../components/accounts/charges/ItemFields';
import SubscriptionDateFields, {
  subscriptionDatesSchema,
} from '../../../components/accounts/charges/SubscriptionDateFields';
import { useChangePrice } from '../../../components/accounts/charges/useChangePrice';
import CompanyHeader from '../../../components/accounts/companies/CompanyHeader';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import {
  EMPTY_LINE,
  lineSchema,
} from '../../../components/billing/invoices/InvoiceLineFields';
import FormScreen from '../../../components/layout/FormScreen';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { useValidValues } from '../../../hooks/useValidValues';

const schema = lineSchema.and(subscriptionDatesSchema);

export default function NewMonthlyItemScreen({ route }) {
  return (
    <CompanyLoader companyId={route.params.companyId}>
      {company => <MonthlyItemForm company={company} />}
    </CompanyLoader>
  );
}

function MonthlyItemForm({ company }) {
  const today = useToday();
  const createItem = useCreateMonthlyItem(company.id);
  const form = useApiForm({
    schema,
    defaultValues: { ...EMPTY_LINE, startDate: today, endDate: null },
    onSubmit: saveItem,
  });
  const price = useChangePrice(form, {
    kind: 'monthlyItem',
    id: company.id,
    data: useValidValues(form, schema),
  });

  async function saveItem(values) {
    await createItem.mutateAsync(values);
    return `${values.description} added`;
  }

  return (
    <FormScreen form={form} submitTitle="Add monthly item" price={price}>
      <CompanyHeader company={company} />
      <ItemFields placeholder="Parking, locker, discount" />
      <SubscriptionDateFields />
      <EffectPreview price={price} />
    </FormScreen>
  );
}
