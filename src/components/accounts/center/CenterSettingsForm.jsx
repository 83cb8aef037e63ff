import Lock from 'lucide-react-native/icons/lock';
import {
  useSetCenterLogo,
  useUpdateCenter,
} from '../../../api/accounts/deskCenter';
import { useCenter } from '../../../api/dashboards/home';
import { useApiForm } from '../../../hooks/useApiForm';
import { runWrite } from '../../../hooks/useWrite';
import { buildTextValues } from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import CellRow from '../../ui/CellRow';
import SectionLabel from '../../ui/SectionLabel';
import SelectField from '../../ui/SelectField';
import TextField, { EMAIL_INPUT_PROPS } from '../../ui/TextField';
import { centerSchema } from './centerSchema';
import ClosedWeekdaysField from './ClosedWeekdaysField';
import LogoField from './LogoField';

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
  const setLogo = useSetCenterLogo();
  const form = useApiForm({
    schema: centerSchema,
    defaultValues: {
      ...buildTextValues(centerSchema, center),
      closedWeekdays: center.closedWeekdays,
      logo: center.logoUrl,
    },
    version: center.version,
    onSubmit: saveSettings,
  });

  async function saveSettings({ logo, ...settings }) {
    const isLogoEdited = form.getFieldState('logo').isDirty;
    await updateCenter.mutateAsync(settings);
    // A write of its own, because the settings are saved even if this fails.
    if (isLogoEdited)
      await runWrite({
        title: 'Save logo',
        send: () => setLogo.mutateAsync(logo),
      });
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
      <ClosedWeekdaysField />
      <TextField
        name="privacyUrl"
        label="Your own privacy page"
        hint="Members see it instead of Portico's page."
        placeholder="https://"
        optional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SectionLabel title="On new invoices" />
      <LogoField />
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
