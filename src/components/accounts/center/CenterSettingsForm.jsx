import Lock from 'lucide-react-native/icons/lock';
import { useUpdateCenter } from '../../../api/accounts/deskCenter';
import { useCenter } from '../../../api/dashboards/home';
import { useApiForm } from '../../../hooks/useApiForm';
import FormScreen from '../../layout/FormScreen';
import CellRow from '../../ui/CellRow';
import SectionLabel from '../../ui/SectionLabel';
import SelectField from '../../ui/SelectField';
import TextField, { EMAIL_INPUT_PROPS } from '../../ui/TextField';
import { buildCenterFormValues, centerSchema } from './centerFormValues';

function buildTimeZoneOption(timeZone) {
  const parts = timeZone.replaceAll('_', ' ').split('/');
  const city = parts.pop();
  return { value: timeZone, label: city, subtitle: parts.join(', ') };
}

function buildCurrencyOption([code, name]) {
  return { value: code, label: code, subtitle: name };
}

export default function CenterSettingsForm({ choices }) {
  const center = useCenter();
  const updateCenter = useUpdateCenter();
  const form = useApiForm({
    schema: centerSchema,
    defaultValues: buildCenterFormValues(center),
    version: center.version,
    onSubmit: saveSettings,
  });

  async function saveSettings(values) {
    await updateCenter.mutateAsync(values);
    return 'Settings saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save settings">
      <TextField
        name="name"
        label="Center name"
        autoCapitalize="words"
        nextField="contactEmail"
      />
      <TextField
        name="contactEmail"
        label="Contact e-mail"
        optional
        {...EMAIL_INPUT_PROPS}
        nextField="contactPhone"
      />
      <TextField
        name="contactPhone"
        label="Contact phone"
        optional
        inputMode="tel"
      />
      <SelectField
        name="timeZone"
        label="Time zone"
        placeholder={center.timeZone}
        hint="Opening hours and billing dates follow it."
        searchPlaceholder="Nearest large city"
        options={choices.timeZones.map(buildTimeZoneOption)}
      />
      <SectionLabel title="On new invoices" />
      <TextField name="legalAddress" label="Legal address" optional multiline />
      <TextField
        name="taxId"
        label="Tax ID"
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="taxPercent"
      />
      <CellRow>
        <TextField
          name="taxPercent"
          label="Tax (%)"
          inputMode="decimal"
          nextField="paymentTermsDays"
        />
        <TextField
          name="paymentTermsDays"
          label="Days to pay"
          inputMode="numeric"
        />
      </CellRow>
      {choices.isCurrencyFixed ? (
        <TextField
          name="currency"
          label="Currency"
          hint="Fixed, because invoices have been issued in it."
          icon={Lock}
          readOnly
        />
      ) : (
        <SelectField
          name="currency"
          label="Currency"
          hint="It can't change after the first invoice."
          searchPlaceholder="Currency name or code"
          options={Object.entries(choices.currencyNames).map(
            buildCurrencyOption,
          )}
        />
      )}
      <TextField
        name="transferInstructions"
        label="Bank transfer instructions"
        hint="Members see these on open invoices."
        optional
        multiline
      />
    </FormScreen>
  );
}
