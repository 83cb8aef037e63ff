import { z } from 'zod/v3';
import { useUpdateCompany } from '../../../api/accounts/deskCompanies';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import FormScreen from '../../../components/layout/FormScreen';
import SectionLabel from '../../../components/ui/SectionLabel';
import TextField, { EMAIL_INPUT_PROPS } from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useHasPermission } from '../../../hooks/usePermissions';
import {
  MAX_LONG_TEXT_LENGTH,
  buildOptionalText,
  buildRequiredText,
  buildTextValues,
  optionalEmailSchema,
} from '../../../lib/validation';

const schema = z.object({
  name: buildRequiredText("Enter the company's name"),
  officeNumber: buildOptionalText(),
  greeting: buildOptionalText(),
  note: buildOptionalText(MAX_LONG_TEXT_LENGTH),
  billingAddress: buildOptionalText(MAX_LONG_TEXT_LENGTH),
  taxId: buildOptionalText(),
  purchaseOrder: buildOptionalText(),
  billingEmail: optionalEmailSchema,
});

export default function EditCompanyScreen({ route }) {
  return (
    <CompanyLoader companyId={route.params.companyId}>
      {company => <EditCompanyForm company={company} />}
    </CompanyLoader>
  );
}

function EditCompanyForm({ company }) {
  const updateCompany = useUpdateCompany(company.id);
  const hasBilling = useHasPermission('billing');
  const form = useApiForm({
    schema,
    defaultValues: buildTextValues(schema, company),
    version: company.version,
    onSubmit: saveCompany,
  });

  async function saveCompany(values) {
    await updateCompany.mutateAsync(values);
    return 'Changes saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save changes">
      {hasBilling && (
        <TextField
          name="name"
          label="Company name"
          autoCapitalize="words"
          nextField="officeNumber"
        />
      )}
      <TextField
        name="officeNumber"
        label="Office number"
        optional
        autoCorrect={false}
        nextField="greeting"
      />
      <TextField
        name="greeting"
        label="Phone greeting"
        optional
        hint="How reception answers their calls."
        nextField="note"
      />
      <TextField
        name="note"
        label="Staff note"
        optional
        hint="Only staff see this."
        multiline
      />
      {hasBilling && <BillingFields />}
    </FormScreen>
  );
}

function BillingFields() {
  return (
    <>
      <SectionLabel title="On new invoices" />
      <TextField
        name="billingAddress"
        label="Billing address"
        optional
        multiline
      />
      <TextField
        name="taxId"
        label="Tax ID"
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="purchaseOrder"
      />
      <TextField
        name="purchaseOrder"
        label="Purchase order"
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="billingEmail"
      />
      <TextField
        name="billingEmail"
        label="Billing e-mail"
        optional
        hint="Gets a copy of each invoice."
        {...EMAIL_INPUT_PROPS}
        returnKeyType="done"
      />
    </>
  );
}
